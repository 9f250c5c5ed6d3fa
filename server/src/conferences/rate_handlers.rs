use actix_web::get;
use actix_web::web::{Data, Query};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::rates::{AttendanceRate, load_attendance_rates};
use crate::auth::AdminUser;
use crate::database::Database;
use crate::date_ranges::DateRangeQuery;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::users::Role;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AttendanceRateFilter {
    role: Option<Role>,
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
) -> ApiResult<Page<AttendanceRate>> {
    let bounds = dates.parse(admin.time_zone)?;
    let page = page.parse::<(String, Uuid)>()?;

    let mut connection = database.pool.acquire().await?;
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
    .fetch_all(&mut *connection)
    .await?;

    let rates =
        load_attendance_rates(&mut connection, admin.program_id, &member_ids, bounds).await?;
    Ok(page.build_page(rates, |rate| (rate.display_name.clone(), rate.user_id)))
}
