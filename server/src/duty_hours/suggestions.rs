//! Suggested hours: a trainee's past scheduled shifts that have no duty entry.

use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, put};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::entries::MAX_ENTRY_DURATION;
use super::{ScheduledShiftKind, ShiftType};
use crate::auth::CurrentUser;
use crate::changes::{Audience, Resource};
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::Page;
use crate::users::Role;

const LOOKBACK_DURATION: TimeDelta = TimeDelta::days(28);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DutySuggestion {
    /// The id of the schedule entry.
    id: Uuid,
    title: String,
    start: DateTime<Utc>,
    end: DateTime<Utc>,
    shift_type: ShiftType,
}

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_duty_suggestions)
        .add_route(dismiss_duty_suggestion)
        .add_route(restore_duty_suggestion);
}

/// Lists a trainee's unlogged clinic and call of the last 28 days, oldest first.
#[utoipa::path(tag = "duty-hours", responses((status = OK, body = Page<DutySuggestion>), ApiError))]
#[get("/duty-suggestions")]
async fn list_duty_suggestions(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<Page<DutySuggestion>> {
    if !user.has_role(Role::Trainee) {
        return Ok(Page::from(Vec::new()));
    }

    let shifts = list_unlogged_shifts(&database.pool, &user).await?;
    Ok(Page::from(trim_to_valid_entries(shifts)))
}

/// Stops suggesting a scheduled shift.
#[utoipa::path(tag = "duty-hours", responses((status = NO_CONTENT), ApiError))]
#[put("/duty-suggestions/{id}/dismissal")]
async fn dismiss_duty_suggestion(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    change_dismissal(&database, &user, *id, insert_dismissal).await
}

/// Suggests a dismissed shift again.
#[utoipa::path(tag = "duty-hours", responses((status = NO_CONTENT), ApiError))]
#[delete("/duty-suggestions/{id}/dismissal")]
async fn restore_duty_suggestion(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    change_dismissal(&database, &user, *id, delete_dismissal).await
}

async fn change_dismissal(
    database: &Database,
    user: &CurrentUser,
    id: Uuid,
    write_dismissal: impl AsyncFnOnce(&mut PgConnection, Uuid) -> sqlx::Result<()>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    sqlx::query_scalar!(
        "SELECT id
         FROM schedule_entries
         WHERE id = $1 AND user_id = $2 AND kind IN ('clinic', 'call')
         FOR KEY SHARE",
        id,
        user.id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("suggestion", id))?;

    write_dismissal(&mut transaction, id).await?;
    transaction.publish_change(Resource::DutyEntries, Audience::User(user.id));
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn insert_dismissal(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO dismissed_duty_suggestions (schedule_entry_id)
         VALUES ($1)
         ON CONFLICT (schedule_entry_id) DO NOTHING",
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_dismissal(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM dismissed_duty_suggestions
         WHERE schedule_entry_id = $1",
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Shortens `shifts`, which are ordered by start, so that all of them can be logged as they are.
fn trim_to_valid_entries(shifts: Vec<DutySuggestion>) -> Vec<DutySuggestion> {
    let mut suggestions: Vec<DutySuggestion> = Vec::new();
    for shift in shifts {
        let start = suggestions.last().map_or(shift.start, |last| last.end.max(shift.start));
        let end = shift.end.min(start + MAX_ENTRY_DURATION);
        if start < end {
            suggestions.push(DutySuggestion { start, end, ..shift });
        }
    }
    suggestions
}

/// A rejected entry hides a shift too: its owner corrects that entry instead of logging another.
async fn list_unlogged_shifts(
    pool: &Pool,
    user: &CurrentUser,
) -> sqlx::Result<Vec<DutySuggestion>> {
    sqlx::query!(
        r#"SELECT id, title, start_at, end_at, kind::text AS "kind!: ScheduledShiftKind"
           FROM schedule_entries AS shift
           WHERE user_id = $1 AND kind IN ('clinic', 'call') AND end_at > $2 AND end_at <= now()
             AND NOT EXISTS (
                 SELECT FROM dismissed_duty_suggestions WHERE schedule_entry_id = shift.id
             )
             AND NOT EXISTS (
                 SELECT FROM duty_entries
                 WHERE user_id = $1 AND start_at > shift.start_at - $3::interval
                   AND start_at < shift.end_at AND end_at > shift.start_at
             )
             AND NOT EXISTS (
                 SELECT FROM leave_periods
                 WHERE user_id = $1
                   AND (shift.start_at AT TIME ZONE $4)::date BETWEEN start_date AND end_date
             )
           ORDER BY start_at, end_at DESC, id"#,
        user.id,
        Utc::now() - LOOKBACK_DURATION,
        MAX_ENTRY_DURATION as TimeDelta,
        user.time_zone.name()
    )
    .map(|row| DutySuggestion {
        id: row.id,
        title: row.title,
        start: row.start_at,
        end: row.end_at,
        shift_type: row.kind.into(),
    })
    .fetch_all(pool)
    .await
}
