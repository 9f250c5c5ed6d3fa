//! A program's duty entries, grouped by person and week.

use std::collections::HashMap;

use actix_web::get;
use actix_web::web::{Data, Query};
use chrono::NaiveDate;
use garde::Validate;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::models::DutyEntry;
use super::queries;
use crate::auth::AdminUser;
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::numbers::convert_to_hours;
use crate::pagination::{Page, PageQuery, PageRequest};
use crate::validation::{validate_date, validate_request};
use crate::verification::VerificationStatus;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DutyWeek {
    user_id: Uuid,
    user_name: String,
    pgy_level: Option<i32>,
    /// A Monday in the program's time zone.
    week_start: NaiveDate,
    /// The sum of the entries that are not rejected.
    total_hours: f64,
    has_violation: bool,
    /// Every entry that starts in the week, of any status, oldest first.
    entries: Vec<DutyEntry>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct DutyWeekFilter {
    /// Keeps the weeks that have an entry of this status.
    status: Option<VerificationStatus>,
    user_id: Option<Uuid>,
    /// Leaves out the weeks that start after this date.
    #[garde(inner(custom(validate_date)))]
    until: Option<NaiveDate>,
}

struct WeekRow {
    user_id: Uuid,
    user_name: String,
    pgy_level: Option<i32>,
    week_start: NaiveDate,
    has_violation: bool,
    entry_ids: Vec<Uuid>,
}

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(list_duty_weeks);
}

/// Lists the logged weeks of everyone else in the program, by name and then newest first.
#[utoipa::path(
    tag = "duty-hours",
    params(DutyWeekFilter, PageQuery),
    responses((status = OK, body = Page<DutyWeek>), ApiError)
)]
#[get("/admin/duty-weeks")]
async fn list_duty_weeks(
    admin: AdminUser,
    database: Data<Database>,
    filter: Query<DutyWeekFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<DutyWeek>> {
    validate_request(&*filter)?;
    let page = page.parse()?;

    let rows = list_week_rows(&database.pool, &admin, &filter, &page).await?;
    let weeks = page.build_page(rows, |row| (row.user_name.clone(), row.user_id, row.week_start));

    let entry_ids = weeks.items.iter().flat_map(|row| &row.entry_ids).copied().collect_vec();
    let entries = queries::find_entries(&database.pool, &admin, &entry_ids).await?;
    let mut entries_by_id = entries.into_iter().map(|entry| (entry.id, entry)).collect();
    Ok(weeks.map(|row| build_week(row, &mut entries_by_id)))
}

fn build_week(row: WeekRow, entries_by_id: &mut HashMap<Uuid, DutyEntry>) -> DutyWeek {
    let entries = row.entry_ids.iter().filter_map(|id| entries_by_id.remove(id)).collect_vec();
    let total_duration = entries
        .iter()
        .filter(|entry| entry.status != VerificationStatus::Rejected)
        .map(|entry| entry.end - entry.start)
        .sum();

    DutyWeek {
        user_id: row.user_id,
        user_name: row.user_name,
        pgy_level: row.pgy_level,
        week_start: row.week_start,
        total_hours: convert_to_hours(total_duration),
        has_violation: row.has_violation,
        entries,
    }
}

/// Sorts the users first, so that only the histories that fill the page are read. Pending entries
/// have their own branch, so that the filter `pending` reads only their index.
async fn list_week_rows(
    pool: &Pool,
    admin: &AdminUser,
    filter: &DutyWeekFilter,
    page: &PageRequest<(String, Uuid, NaiveDate)>,
) -> sqlx::Result<Vec<WeekRow>> {
    let (cursor_name, cursor_user_id, cursor_week_start) = page.cursor.clone().unwrap_or_default();
    sqlx::query_as!(
        WeekRow,
        r#"WITH weeks AS (
               SELECT users.id AS user_id, users.display_name, users.pgy_level, week.local_start,
                      week.local_start AT TIME ZONE $3 AS start_at,
                      (week.local_start + interval '7 days') AT TIME ZONE $3 AS end_at
               FROM (
                   SELECT id, display_name, pgy_level
                   FROM users
                   WHERE program_id = $1 AND id <> $2 AND coalesce(id = $5, true)
                     AND (display_name, id) >= ($7, $8)
                   ORDER BY display_name, id
               ) AS users
               CROSS JOIN LATERAL (
                   SELECT DISTINCT date_trunc('week', start_at AT TIME ZONE $3) AS local_start
                   FROM (
                       SELECT * FROM duty_entries WHERE status = 'pending'
                       UNION ALL
                       SELECT * FROM duty_entries
                       WHERE status <> 'pending' AND $4::verification_status IS DISTINCT FROM 'pending'
                   ) AS entry
                   WHERE user_id = users.id AND coalesce(status = $4, true)
               ) AS week
               WHERE coalesce(week.local_start <= $6::date, true)
                 AND (users.id <> $8 OR week.local_start < $9::date)
               ORDER BY users.display_name, users.id, week.local_start DESC
               LIMIT $10
           )
           SELECT user_id, display_name AS user_name, pgy_level, local_start::date AS "week_start!",
                  EXISTS (
                      SELECT FROM violations
                      WHERE user_id = weeks.user_id AND NOT is_resolved
                        AND start_at < weeks.end_at AND end_at > weeks.start_at
                  ) AS "has_violation!",
                  ARRAY(
                      SELECT id FROM duty_entries
                      WHERE user_id = weeks.user_id
                        AND start_at >= weeks.start_at AND start_at < weeks.end_at
                      ORDER BY start_at, id
                  ) AS "entry_ids!"
           FROM weeks
           ORDER BY display_name, user_id, local_start DESC"#,
        admin.program_id,
        admin.id,
        admin.time_zone.name(),
        filter.status as Option<VerificationStatus>,
        filter.user_id,
        filter.until,
        cursor_name,
        cursor_user_id,
        cursor_week_start,
        page.row_limit
    )
    .fetch_all(pool)
    .await
}
