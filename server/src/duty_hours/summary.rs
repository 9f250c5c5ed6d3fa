use actix_web::get;
use actix_web::web::{Data, Json, Query};
use chrono::{NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::history::load_history;
use super::rules::{DutyRules, WindowTotals, get_current_window};
use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::users::directory::authorize_record_owner;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DutySummary {
    #[serde(flatten)]
    totals: WindowTotals,
    required_free_day_count: i32,
    /// The violations that hold and end on or after `windowStart`, reviewed or not.
    violation_count: i64,
    rules: DutyRules,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct DutySummaryQuery {
    /// The caller by default.
    user_id: Option<Uuid>,
}

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(get_duty_summary);
}

/// Returns the weekly average and the free days of the window that ends today.
#[utoipa::path(
    tag = "duty-hours",
    params(DutySummaryQuery),
    responses((status = OK, body = DutySummary), ApiError)
)]
#[get("/duty-summary")]
async fn get_duty_summary(
    user: CurrentUser,
    database: Data<Database>,
    query: Query<DutySummaryQuery>,
) -> ApiResult<Json<DutySummary>> {
    let mut connection = database.pool.acquire().await?;
    let owner_id = query.user_id.unwrap_or(user.id);
    authorize_record_owner(&mut *connection, &user, owner_id).await?;

    let history = load_history(&mut connection, &user, owner_id).await?;
    let totals = get_current_window(&history, Utc::now());
    Ok(Json(DutySummary {
        violation_count: count_violations(&mut connection, owner_id, totals.window_start).await?,
        required_free_day_count: history.rules.get_min_free_day_count(),
        rules: history.rules,
        totals,
    }))
}

async fn count_violations(
    connection: &mut PgConnection,
    user_id: Uuid,
    window_start: NaiveDate,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM violations
           WHERE user_id = $1 AND NOT is_resolved AND period_end >= $2"#,
        user_id,
        window_start
    )
    .fetch_one(connection)
    .await
}
