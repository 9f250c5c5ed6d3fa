use actix_web::web::Data;
use actix_web::{get, post};
use itertools::Itertools;

use super::models::{ForecastPreviewRequest, ForecastWarning, ScheduledShift};
use super::queries;
use super::warnings::{forecast_proposed_shifts, forecast_schedule};
use crate::auth::{AdminUser, CurrentUser};
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::Page;
use crate::schedules::validate_time_range;
use crate::users::directory::resolve_people;
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(get_duty_forecast)
        .add_route(get_program_duty_forecast)
        .add_route(preview_duty_forecast);
}

/// Lists the violations that a trainee's next 28 days of clinic and call would cause.
#[utoipa::path(tag = "duty-hours", responses((status = OK, body = Page<ForecastWarning>), ApiError))]
#[get("/duty-forecast")]
async fn get_duty_forecast(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<Page<ForecastWarning>> {
    let mut connection = database.pool.acquire().await?;
    Ok(Page::from(forecast_schedule(&mut connection, &user, &[user.id]).await?))
}

/// Lists the forecast warnings of the program's active trainees, except the caller's own.
#[utoipa::path(tag = "duty-hours", responses((status = OK, body = Page<ForecastWarning>), ApiError))]
#[get("/admin/duty-forecast")]
async fn get_program_duty_forecast(
    admin: AdminUser,
    database: Data<Database>,
) -> ApiResult<Page<ForecastWarning>> {
    let mut connection = database.pool.acquire().await?;
    let trainee_ids = queries::list_other_trainee_ids(&mut connection, &admin).await?;
    Ok(Page::from(forecast_schedule(&mut connection, &admin, &trainee_ids).await?))
}

/// Lists the warnings that a schedule entry would cause for the program's trainees. Stores nothing.
#[utoipa::path(
    tag = "duty-hours",
    request_body = ForecastPreviewRequest,
    responses((status = OK, body = Page<ForecastWarning>), ApiError)
)]
#[post("/admin/duty-forecast/preview")]
async fn preview_duty_forecast(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<ForecastPreviewRequest>,
) -> ApiResult<Page<ForecastWarning>> {
    let ForecastPreviewRequest { kind, start, end, excluded_entry_id, .. } = *request;
    validate_time_range(start, end)?;

    let mut connection = database.pool.acquire().await?;
    let people = resolve_people(&mut *connection, &admin, "userIds", &request.user_ids).await?;
    let shifts = people
        .iter()
        .map(|person| ScheduledShift { user_id: person.id, kind, start, end })
        .collect_vec();

    let warnings =
        forecast_proposed_shifts(&mut connection, &admin, &shifts, excluded_entry_id.as_slice())
            .await?;
    Ok(Page::from(warnings))
}
