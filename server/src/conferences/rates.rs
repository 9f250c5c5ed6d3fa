use actix_web::get;
use actix_web::web::{Data, Json, Query};
use chrono::Utc;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::check_in_window::CHECK_IN_DURATION_AFTER_START;
use crate::auth::AdminUser;
use crate::database::Database;
use crate::date_ranges::{DateRangeQuery, TimeBounds};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::users::Role;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AttendanceRateFilter {
    role: Option<Role>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceRate {
    user_id: Uuid,
    display_name: String,
    roles: Vec<Role>,
    pgy_level: Option<i32>,
    pub attended_count: i64,
    /// The conferences that the person attended, or missed and whose check-in has closed.
    pub expected_count: i64,
}

/// Lists how many of the program's conferences each member other than the caller attended.
#[utoipa::path(
    tag = "conferences",
    params(DateRangeQuery, AttendanceRateFilter, PageQuery),
    responses((status = OK, body = Page<AttendanceRate>), ApiError)
)]
#[get("/admin/attendance-rates")]
pub async fn list_attendance_rates(
    admin: AdminUser,
    database: Data<Database>,
    dates: Query<DateRangeQuery>,
    filter: Query<AttendanceRateFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<AttendanceRate>>> {
    let bounds = dates.parse(admin.time_zone)?;
    let page = page.parse::<(String, Uuid)>()?;

    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    let member_ids = sqlx::query_scalar!(
        "SELECT id
         FROM users
         WHERE program_id = $1 AND id <> $2 AND is_active
           AND ($3::user_role IS NULL OR $3 = ANY(roles))
           AND (display_name, id) > ($4, $5)
         ORDER BY display_name, id
         LIMIT $6",
        admin.program_id,
        admin.id,
        filter.role as Option<Role>,
        after_name,
        after_id,
        page.row_limit
    )
    .fetch_all(&database.pool)
    .await?;

    let rates = load_attendance_rates(&database.pool, &member_ids, bounds).await?;
    Ok(Json(page.build_page(rates, |rate| (rate.display_name.clone(), rate.user_id))))
}

/// Counts the conferences of each user's own program that start within `bounds`.
pub async fn load_attendance_rates(
    executor: impl PgExecutor<'_>,
    user_ids: &[Uuid],
    bounds: TimeBounds,
) -> sqlx::Result<Vec<AttendanceRate>> {
    sqlx::query_as!(
        AttendanceRate,
        r#"SELECT id AS user_id, display_name, roles AS "roles: Vec<Role>", pgy_level,
                  attended_count AS "attended_count!", expected_count AS "expected_count!"
           FROM users,
           LATERAL (
               SELECT count(*) FILTER (WHERE is_attended) AS attended_count, count(*) AS expected_count
               FROM expected_attendance
               WHERE user_id = users.id AND (is_attended OR start_at < $2)
                 AND coalesce(start_at >= $3, true) AND coalesce(start_at < $4, true)
           ) AS counts
           WHERE id = ANY($1)
           ORDER BY display_name, id"#,
        user_ids,
        Utc::now() - CHECK_IN_DURATION_AFTER_START,
        bounds.start,
        bounds.end
    )
    .fetch_all(executor)
    .await
}
