//! A user's own schedule: their entries, merged with the conferences of their program.

use actix_web::get;
use actix_web::web::{Data, Query};
use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{ScheduleEntry, ScheduleKind};
use crate::auth::CurrentUser;
use crate::conferences::check_in_window::{
    CHECK_IN_DURATION_AFTER_START, CHECK_IN_DURATION_BEFORE_START, CheckInWindow,
};
use crate::database::Database;
use crate::date_ranges::{DateRangeQuery, TimeBounds};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{InstantKey, Page, PageQuery, PageRequest};
use crate::time_zones::{get_end_of_day, get_local_date, get_start_of_day};

const MAX_TODAY_ENTRY_COUNT: i64 = 200;

pub struct Today {
    pub entries: Vec<ScheduleEntry>,
    pub open_check_in: Option<ScheduleEntry>,
}

/// Lists the caller's entries and their program's conferences that touch the dates, by start.
#[utoipa::path(
    tag = "schedules",
    params(DateRangeQuery, PageQuery),
    responses((status = OK, body = Page<ScheduleEntry>), ApiError)
)]
#[get("/schedule-entries")]
pub async fn list_own_schedule_entries(
    user: CurrentUser,
    database: Data<Database>,
    dates: Query<DateRangeQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Page<ScheduleEntry>> {
    let bounds = dates.parse(user.time_zone)?;
    let page = page.parse()?;

    let entries = list_entries(&database.pool, user.id, user.program_id, bounds, &page).await?;
    Ok(page.build_page(entries, |entry| (entry.start, entry.id)))
}

pub async fn load_today(connection: &mut PgConnection, user: &CurrentUser) -> sqlx::Result<Today> {
    let now = Utc::now();
    let date = get_local_date(now, user.time_zone);
    let day_start = get_start_of_day(date, user.time_zone);
    let day_end = get_end_of_day(date, user.time_zone);

    // A check-in window can cross midnight, so the query reaches beyond the day on both sides.
    let bounds = TimeBounds {
        start: Some(day_start - CHECK_IN_DURATION_AFTER_START),
        end: Some(day_end + CHECK_IN_DURATION_BEFORE_START),
    };
    let page = PageRequest { cursor: None, row_limit: MAX_TODAY_ENTRY_COUNT };
    let mut entries = list_entries(connection, user.id, user.program_id, bounds, &page).await?;

    let open_check_in = entries
        .iter()
        .filter(|entry| can_check_in(entry, now))
        .min_by_key(|entry| (entry.start - now).abs())
        .cloned();
    entries.retain(|entry| entry.start < day_end && entry.end > day_start);
    Ok(Today { entries, open_check_in })
}

fn can_check_in(entry: &ScheduleEntry, now: DateTime<Utc>) -> bool {
    let is_open = entry.check_in_window.is_some_and(|window| window.contains(now));
    is_open && !entry.is_cancelled && entry.attended_at.is_none()
}

pub async fn list_entries(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    program_id: Uuid,
    bounds: TimeBounds,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<ScheduleEntry>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query!(
        r#"SELECT id AS "id!", kind AS "kind!: ScheduleKind", title AS "title!", location,
                  start_at AS "start_at!", end_at AS "end_at!", start_date, end_date,
                  attended_at, is_cancelled AS "is_cancelled!"
           FROM (
               SELECT id, kind, title, location, start_at, end_at, start_date, end_date,
                      NULL::timestamptz AS attended_at, false AS is_cancelled
               FROM schedule_entries
               WHERE user_id = $1
               UNION ALL
               SELECT conferences.id, 'conference'::schedule_kind, title, location, start_at, end_at,
                      NULL::date, NULL::date, attendance.recorded_at, is_cancelled
               FROM conferences
               LEFT JOIN attendance ON conference_id = conferences.id AND user_id = $1
               WHERE program_id = $2
           ) AS entry
           WHERE end_at > coalesce($3::timestamptz, '-infinity')
             AND start_at < coalesce($4::timestamptz, 'infinity')
             AND ($5::timestamptz IS NULL OR (start_at, id) > ($5, $6))
           ORDER BY start_at, id
           LIMIT $7"#,
        user_id,
        program_id,
        bounds.start,
        bounds.end,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .map(|row| {
        let is_conference = row.kind == ScheduleKind::Conference;
        ScheduleEntry {
            id: row.id,
            user_id,
            kind: row.kind,
            title: row.title,
            location: row.location,
            start: row.start_at,
            end: row.end_at,
            start_date: row.start_date,
            end_date: row.end_date,
            session_id: is_conference.then_some(row.id),
            check_in_window: is_conference.then(|| CheckInWindow::from_start(row.start_at)),
            attended_at: row.attended_at,
            is_cancelled: row.is_cancelled,
        }
    })
    .fetch_all(executor)
    .await
}
