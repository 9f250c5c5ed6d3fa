use actix_web::get;
use actix_web::web::{Data, Query};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AdminUser;
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery, PageRequest};
use crate::time_zones::get_local_date;

const LOOKBACK_DURATION: TimeDelta = TimeDelta::days(7);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TraineeWithoutHours {
    id: Uuid,
    display_name: String,
    pgy_level: Option<i32>,
    last_entry_end: Option<DateTime<Utc>>,
    /// Whether a leave period covers today.
    is_on_leave: bool,
}

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(list_trainees_without_hours);
}

/// Lists the program's active trainees who logged no hours for the last seven days, by name.
#[utoipa::path(
    tag = "duty-hours",
    params(PageQuery),
    responses((status = OK, body = Page<TraineeWithoutHours>), ApiError)
)]
#[get("/admin/missing-duty-hours")]
async fn list_trainees_without_hours(
    admin: AdminUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<TraineeWithoutHours>> {
    let page = page.parse()?;
    let trainees = find_trainees(&database.pool, &admin, &page).await?;
    Ok(page.build_page(trainees, |trainee| (trainee.display_name.clone(), trainee.id)))
}

async fn find_trainees(
    pool: &Pool,
    admin: &AdminUser,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<TraineeWithoutHours>> {
    let now = Utc::now();
    let (cursor_name, cursor_id) = page.cursor.clone().unwrap_or_default();
    sqlx::query_as!(
        TraineeWithoutHours,
        r#"SELECT users.id, users.display_name, users.pgy_level, last_entry.end_at AS "last_entry_end?",
                  EXISTS (
                      SELECT FROM leave_periods
                      WHERE user_id = users.id AND $3 BETWEEN start_date AND end_date
                  ) AS "is_on_leave!"
           FROM users
           LEFT JOIN LATERAL (
               SELECT end_at
               FROM duty_entries
               WHERE user_id = users.id AND status <> 'rejected' AND start_at <= now()
               ORDER BY start_at DESC
               LIMIT 1
           ) AS last_entry ON true
           WHERE users.program_id = $1 AND users.id <> $2
             AND users.is_active AND 'trainee' = ANY(users.roles)
             AND (last_entry.end_at IS NULL OR last_entry.end_at <= $4)
             AND (users.display_name, users.id) > ($5, $6)
           ORDER BY users.display_name, users.id
           LIMIT $7"#,
        admin.program_id,
        admin.id,
        get_local_date(now, admin.time_zone),
        now - LOOKBACK_DURATION,
        cursor_name,
        cursor_id,
        page.row_limit
    )
    .fetch_all(pool)
    .await
}
