//! The date ranges of a rotation for which an administrator can assign evaluations.

use actix_web::get;
use actix_web::web::{Data, Query};
use chrono::{NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::auth::AdminUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::Page;
use crate::time_zones::get_local_date;

const MAX_BLOCK_COUNT: i64 = 4;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct RotationBlockFilter {
    rotation_id: Uuid,
}

/// Dates for which trainees are scheduled on a rotation.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RotationBlock {
    start_date: NaiveDate,
    end_date: NaiveDate,
}

/// Lists the latest few blocks of a rotation that have begun, newest first.
#[utoipa::path(
    tag = "evaluations",
    params(RotationBlockFilter),
    responses((status = OK, body = Page<RotationBlock>), ApiError)
)]
#[get("/admin/rotation-blocks")]
pub async fn list_rotation_blocks(
    admin: AdminUser,
    database: Data<Database>,
    filter: Query<RotationBlockFilter>,
) -> ApiResult<Page<RotationBlock>> {
    let blocks = sqlx::query_as!(
        RotationBlock,
        r#"SELECT start_date AS "start_date!", end_date AS "end_date!"
           FROM schedule_entries
           WHERE rotation_id = (SELECT id FROM rotations WHERE program_id = $1 AND id = $2)
             AND start_date <= $3 AND (SELECT 'trainee' = ANY(roles) FROM users WHERE id = user_id)
           GROUP BY end_date, start_date
           ORDER BY end_date DESC, start_date
           LIMIT $4"#,
        admin.program_id,
        filter.rotation_id,
        get_local_date(Utc::now(), admin.time_zone),
        MAX_BLOCK_COUNT
    )
    .fetch_all(&database.pool)
    .await?;
    Ok(Page::from(blocks))
}
