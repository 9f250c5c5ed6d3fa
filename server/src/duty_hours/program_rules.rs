//! A program's duty-hour limits.

use actix_web::web::{Data, Json};
use actix_web::{get, put};
use sqlx::PgConnection;
use uuid::Uuid;

use super::history::load_rules;
use super::locks::lock_program_histories;
use super::rules::DutyRules;
use super::violations::reconcile_violations;
use crate::audit::{self, Action};
use crate::auth::{AdminUser, CurrentUser};
use crate::changes::{Audience, Resource};
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(get_duty_rules).add_route(update_duty_rules);
}

/// Returns the limits of the caller's program.
#[utoipa::path(tag = "duty-hours", responses((status = OK, body = DutyRules), ApiError))]
#[get("/duty-rules")]
async fn get_duty_rules(user: CurrentUser, database: Data<Database>) -> ApiResult<Json<DutyRules>> {
    let mut connection = database.pool.acquire().await?;
    Ok(Json(load_rules(&mut connection, user.program_id).await?))
}

/// Replaces the program's limits, and recomputes the violations of all its members.
#[utoipa::path(
    tag = "duty-hours",
    request_body = DutyRules,
    responses((status = OK, body = DutyRules), ApiError)
)]
#[put("/admin/duty-rules")]
async fn update_duty_rules(
    admin: AdminUser,
    database: Data<Database>,
    rules: ValidJson<DutyRules>,
) -> ApiResult<Json<DutyRules>> {
    let mut transaction = database.begin().await?;
    lock_program_histories(&mut transaction, admin.program_id).await?;

    store_rules(&mut transaction, admin.program_id, &rules).await?;
    for user_id in list_members_with_entries(&mut transaction, admin.program_id).await? {
        reconcile_violations(&mut transaction, &admin, user_id).await?;
    }

    audit::insert_event(&mut transaction, &admin, Action::UpdateDutyRules, admin.program_id)
        .await?;
    transaction.publish_change(Resource::DutyRules, Audience::Program(admin.program_id));
    transaction.commit().await?;
    Ok(Json(*rules))
}

async fn store_rules(
    connection: &mut PgConnection,
    program_id: Uuid,
    rules: &DutyRules,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE programs
         SET max_weekly_avg = $2, avg_weeks = $3, max_shift_hours = $4, min_rest_hours = $5,
             days_off_per_7 = $6, min_post_call_rest_hours = $7, call_interval_nights = $8,
             is_intern_moonlighting_allowed = $9
         WHERE id = $1",
        program_id,
        rules.max_weekly_avg,
        rules.avg_weeks,
        rules.max_shift_hours,
        rules.min_rest_hours,
        rules.days_off_per_7,
        rules.min_post_call_rest_hours,
        rules.call_interval_nights,
        rules.is_intern_moonlighting_allowed
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn list_members_with_entries(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM users
         WHERE program_id = $1 AND EXISTS (SELECT FROM duty_entries WHERE user_id = users.id)",
        program_id
    )
    .fetch_all(connection)
    .await
}
