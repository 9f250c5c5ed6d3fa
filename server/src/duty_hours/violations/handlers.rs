use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, post, put};
use uuid::Uuid;

use super::models::{Violation, ViolationExplanationRequest, ViolationFilter};
use super::queries;
use crate::audit::{self, Action};
use crate::auth::{AdminUser, CurrentUser};
use crate::changes::Resource;
use crate::database::{Database, Transaction};
use crate::duty_hours::locks::lock_user_history;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::{ValidJson, trim_optional_text};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_own_violations)
        .add_route(get_violation)
        .add_route(explain_violation)
        .add_route(list_program_violations)
        .add_route(review_violation);
}

/// Lists the caller's violations, newest first.
#[utoipa::path(
    tag = "duty-hours",
    params(PageQuery),
    responses((status = OK, body = Page<Violation>), ApiError)
)]
#[get("/violations")]
async fn list_own_violations(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Violation>> {
    let filter = ViolationFilter { user_id: Some(user.id), ..Default::default() };
    load_page(&database, &user, None, &filter, &page).await
}

/// Lists the program's violations, except the caller's own, newest first.
#[utoipa::path(
    tag = "duty-hours",
    params(ViolationFilter, PageQuery),
    responses((status = OK, body = Page<Violation>), ApiError)
)]
#[get("/admin/violations")]
async fn list_program_violations(
    admin: AdminUser,
    database: Data<Database>,
    filter: Query<ViolationFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Violation>> {
    load_page(&database, &admin, Some(admin.id), &filter, &page).await
}

/// Returns a violation to its owner or their administrator.
#[utoipa::path(tag = "duty-hours", responses((status = OK, body = Violation), ApiError))]
#[get("/violations/{id}")]
async fn get_violation(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<Violation>> {
    Ok(Json(queries::get_violation(&database.pool, &user, *id).await?))
}

/// Sets the owner's explanation of a violation.
#[utoipa::path(
    tag = "duty-hours",
    request_body = ViolationExplanationRequest,
    responses((status = OK, body = Violation), ApiError)
)]
#[put("/violations/{id}/explanation")]
async fn explain_violation(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<ViolationExplanationRequest>,
) -> ApiResult<Json<Violation>> {
    let mut transaction = database.begin().await?;
    let violation = lock_violation(&mut transaction, &user, *id).await?;
    if violation.user_id != user.id {
        return Err(ApiError::forbidden(format!("violation {id} belongs to another user")));
    }

    let explanation = trim_optional_text(Some(&request.explanation));
    queries::set_explanation(&mut transaction, *id, explanation).await?;
    commit_change(transaction, &user, *id).await
}

/// Marks a violation as reviewed. Repeating it keeps the first review.
#[utoipa::path(tag = "duty-hours", responses((status = OK, body = Violation), ApiError))]
#[post("/admin/violations/{id}/review")]
async fn review_violation(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<Violation>> {
    let mut transaction = database.begin().await?;
    let violation = lock_violation(&mut transaction, &admin, *id).await?;
    if violation.user_id == admin.id {
        return Err(ApiError::forbidden(format!("violation {id} belongs to the caller")));
    }

    if !violation.reviewed {
        queries::mark_reviewed(&mut transaction, *id, admin.id).await?;
        audit::insert_event(&mut transaction, &admin, Action::ReviewViolation, *id).await?;
    }
    commit_change(transaction, &admin, *id).await
}

async fn load_page(
    database: &Database,
    caller: &CurrentUser,
    excluded_user_id: Option<Uuid>,
    filter: &ViolationFilter,
    page: &PageQuery,
) -> ApiResult<Page<Violation>> {
    let page = page.parse()?;
    let mut connection = database.pool.acquire().await?;
    let violations =
        queries::list_violations(&mut connection, caller, excluded_user_id, filter, &page).await?;
    Ok(page.build_page(violations, |item| (item.finding.period_start, item.id)))
}

/// Reads the violation again under the lock, since a recomputation may have changed or removed it.
async fn lock_violation(
    transaction: &mut Transaction,
    caller: &CurrentUser,
    id: Uuid,
) -> ApiResult<Violation> {
    let owner_id = queries::get_violation(&mut **transaction, caller, id).await?.user_id;
    lock_user_history(transaction, caller.program_id, owner_id).await?;
    queries::get_violation(&mut **transaction, caller, id).await
}

async fn commit_change(
    mut transaction: Transaction,
    caller: &CurrentUser,
    id: Uuid,
) -> ApiResult<Json<Violation>> {
    let violation = queries::get_violation(&mut *transaction, caller, id).await?;
    transaction.publish_owned_change(Resource::Violations, violation.user_id, caller.program_id);
    transaction.commit().await?;
    Ok(Json(violation))
}
