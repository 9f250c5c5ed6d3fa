//! The private address at which calendar apps read a user's schedule.

use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use chrono::{TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::calendar::format_calendar;
use super::own_schedule::list_entries;
use crate::audit::{self, Action};
use crate::auth::CurrentUser;
use crate::auth::secrets::generate_token;
use crate::changes::Resource;
use crate::config::Config;
use crate::database::{Database, Transaction};
use crate::date_ranges::TimeBounds;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::PageRequest;

const HISTORY_DURATION: TimeDelta = TimeDelta::days(365);
const MAX_EVENT_COUNT: i64 = 5_000;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(get_calendar_feed)
        .add_route(create_calendar_feed)
        .add_route(revoke_calendar_feed)
        .add_route(download_calendar);
}

#[derive(Serialize, ToSchema)]
struct CalendarFeed {
    /// Null while the feed is off.
    url: Option<String>,
}

impl CalendarFeed {
    fn new(config: &Config, token: Option<String>) -> Self {
        let public_url = config.get_public_url();
        Self { url: token.map(|token| format!("{public_url}/calendars/{token}/schedule.ics")) }
    }
}

/// Returns the address of the caller's feed.
#[utoipa::path(tag = "schedules", responses((status = OK, body = CalendarFeed), ApiError))]
#[get("/calendar-feed")]
async fn get_calendar_feed(
    user: CurrentUser,
    database: Data<Database>,
    config: Data<Config>,
) -> ApiResult<Json<CalendarFeed>> {
    let token = sqlx::query_scalar!(
        "SELECT token
         FROM calendar_feeds
         WHERE user_id = $1",
        user.id
    )
    .fetch_optional(&database.pool)
    .await?;
    Ok(Json(CalendarFeed::new(&config, token)))
}

/// Turns the caller's feed on, at a new address. An earlier address stops working.
#[utoipa::path(tag = "schedules", responses((status = OK, body = CalendarFeed), ApiError))]
#[post("/calendar-feed")]
async fn create_calendar_feed(
    user: CurrentUser,
    database: Data<Database>,
    config: Data<Config>,
) -> ApiResult<Json<CalendarFeed>> {
    let token = generate_token();

    let mut transaction = database.begin().await?;
    sqlx::query!(
        "INSERT INTO calendar_feeds (user_id, token)
         VALUES ($1, $2)
         ON CONFLICT (user_id) DO UPDATE
         SET token = excluded.token",
        user.id,
        token
    )
    .execute(&mut *transaction)
    .await?;

    commit_change(transaction, &user, Action::CreateCalendarFeed).await?;
    Ok(Json(CalendarFeed::new(&config, Some(token))))
}

/// Turns the caller's feed off.
#[utoipa::path(tag = "schedules", responses((status = NO_CONTENT), ApiError))]
#[delete("/calendar-feed")]
async fn revoke_calendar_feed(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    sqlx::query!(
        "DELETE FROM calendar_feeds
         WHERE user_id = $1",
        user.id
    )
    .execute(&mut *transaction)
    .await?;

    commit_change(transaction, &user, Action::RevokeCalendarFeed).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns a schedule in the iCalendar format. The token in the path is the only credential.
#[utoipa::path(
    tag = "schedules",
    security(()),
    responses((status = OK, body = String, content_type = "text/calendar"), ApiError)
)]
#[get("/calendars/{token}/schedule.ics")]
async fn download_calendar(
    database: Data<Database>,
    token: Path<String>,
) -> ApiResult<HttpResponse> {
    let owner = sqlx::query!(
        "SELECT users.id, users.program_id
         FROM calendar_feeds
         JOIN users ON users.id = user_id
         WHERE token = $1 AND users.is_active",
        token.as_str()
    )
    .fetch_optional(&database.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("calendar feed", "token"))?;

    let bounds = TimeBounds { start: Some(Utc::now() - HISTORY_DURATION), end: None };
    let page = PageRequest { cursor: None, row_limit: MAX_EVENT_COUNT };
    let entries = list_entries(&database.pool, owner.id, owner.program_id, bounds, &page).await?;
    Ok(HttpResponse::Ok()
        .content_type("text/calendar; charset=utf-8")
        .body(format_calendar(&entries)))
}

async fn commit_change(
    mut transaction: Transaction,
    user: &CurrentUser,
    action: Action,
) -> sqlx::Result<()> {
    audit::insert_event(&mut transaction, user, action, user.id).await?;
    transaction.publish_change_to_users(Resource::ScheduleEntries, &[user.id]);
    transaction.commit().await
}
