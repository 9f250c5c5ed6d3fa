//! Leave periods: the date ranges that the averaged rules skip.

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post};
use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::locks::lock_user_history;
use super::violations::reconcile_violations;
use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery, PageRequest};
use crate::sync::{self, DeleteQuery, SavedRecord, SyncWrite};
use crate::validation::{check_field, validate_date, validate_date_order, validate_request};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LeavePeriod {
    id: Uuid,
    user_id: Uuid,
    revision: i32,
    start_date: NaiveDate,
    /// Inclusive.
    end_date: NaiveDate,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct SaveLeavePeriodRequest {
    id: Uuid,
    write_id: Uuid,
    revision: i32,
    #[garde(custom(validate_date))]
    start_date: NaiveDate,
    /// Inclusive.
    #[garde(custom(validate_date))]
    end_date: NaiveDate,
}

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_leave_periods)
        .add_route(get_leave_period)
        .add_route(save_leave_period)
        .add_route(delete_leave_period);
}

/// Lists the caller's leave periods, newest first.
#[utoipa::path(
    tag = "duty-hours",
    params(PageQuery),
    responses((status = OK, body = Page<LeavePeriod>), ApiError)
)]
#[get("/leave-periods")]
async fn list_leave_periods(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<LeavePeriod>> {
    let page = page.parse()?;
    let periods = list_own_periods(&database.pool, user.id, &page).await?;
    Ok(page.build_page(periods, |period| (period.start_date, period.id)))
}

/// Returns a leave period to its owner or their administrator.
#[utoipa::path(tag = "duty-hours", responses((status = OK, body = LeavePeriod), ApiError))]
#[get("/leave-periods/{id}")]
async fn get_leave_period(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<LeavePeriod>> {
    let period = find_period(&database.pool, &user, *id).await?;
    period.map(Json).ok_or_else(|| ApiError::not_found("leave period", id))
}

/// Creates or edits a leave period, and recomputes the caller's violations.
#[utoipa::path(
    tag = "duty-hours",
    responses(
        (status = OK, body = LeavePeriod),
        (status = NO_CONTENT, description = "A repeated write of a period that was deleted since"),
        ApiError
    )
)]
#[post("/leave-periods")]
async fn save_leave_period(
    user: CurrentUser,
    database: Data<Database>,
    request: Json<SaveLeavePeriodRequest>,
) -> ApiResult<SavedRecord<LeavePeriod>> {
    let write = SyncWrite {
        resource: Resource::LeavePeriods,
        user_id: user.id,
        record_id: request.id,
        write_id: request.write_id,
        revision: request.revision,
    };
    sync::apply_save(
        &database,
        write,
        async |transaction| {
            validate_period(&request)?;

            lock_user_history(transaction, user.program_id, user.id).await?;
            let period = upsert_period(transaction, user.id, &request)
                .await?
                .ok_or_else(|| sync::build_not_found(write))?;
            record_change(transaction, &user).await?;
            Ok(period)
        },
        async |connection| Ok(find_period(connection, &user, request.id).await?),
    )
    .await
}

/// Deletes a leave period, and recomputes the caller's violations.
#[utoipa::path(tag = "duty-hours", params(DeleteQuery), responses((status = NO_CONTENT), ApiError))]
#[delete("/leave-periods/{id}")]
async fn delete_leave_period(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    query: Query<DeleteQuery>,
) -> ApiResult<HttpResponse> {
    let write = query.to_write(Resource::LeavePeriods, user.id, *id);
    sync::apply_delete(&database, write, async |transaction| {
        lock_user_history(transaction, user.program_id, user.id).await?;
        delete_period(transaction, user.id, *id).await?;
        Ok(record_change(transaction, &user).await?)
    })
    .await
}

fn validate_period(request: &SaveLeavePeriodRequest) -> ApiResult<()> {
    validate_request(request)?;
    check_field("endDate", validate_date_order(request.start_date, request.end_date))
}

async fn record_change(transaction: &mut Transaction, user: &CurrentUser) -> sqlx::Result<()> {
    transaction.publish_owned_change(Resource::LeavePeriods, user.id, user.program_id);
    reconcile_violations(transaction, user, user.id).await
}

async fn list_own_periods(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    page: &PageRequest<(NaiveDate, Uuid)>,
) -> sqlx::Result<Vec<LeavePeriod>> {
    let (cursor_date, cursor_id) = page.cursor.unzip();
    sqlx::query_as!(
        LeavePeriod,
        "SELECT id, user_id, revision, start_date, end_date
         FROM leave_periods
         WHERE user_id = $1 AND ($2::date IS NULL OR (start_date, id) < ($2, $3))
         ORDER BY start_date DESC, id DESC
         LIMIT $4",
        user_id,
        cursor_date,
        cursor_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

async fn find_period(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    id: Uuid,
) -> sqlx::Result<Option<LeavePeriod>> {
    sqlx::query_as!(
        LeavePeriod,
        "SELECT period.id, period.user_id, period.revision, period.start_date, period.end_date
         FROM leave_periods AS period
         JOIN users AS owner ON owner.id = period.user_id
         WHERE period.id = $1 AND (owner.id = $2 OR owner.program_id = $3)",
        id,
        caller.id,
        caller.get_administered_program_id()
    )
    .fetch_optional(executor)
    .await
}

/// Returns `None` if the id is another user's.
async fn upsert_period(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &SaveLeavePeriodRequest,
) -> sqlx::Result<Option<LeavePeriod>> {
    sqlx::query_as!(
        LeavePeriod,
        "INSERT INTO leave_periods AS stored (id, user_id, revision, start_date, end_date)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO UPDATE
         SET revision = excluded.revision, start_date = excluded.start_date,
             end_date = excluded.end_date
         WHERE stored.user_id = excluded.user_id
         RETURNING id, user_id, revision, start_date, end_date",
        request.id,
        user_id,
        request.revision,
        request.start_date,
        request.end_date
    )
    .fetch_optional(connection)
    .await
}

async fn delete_period(connection: &mut PgConnection, user_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM leave_periods
         WHERE id = $1 AND user_id = $2",
        id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
