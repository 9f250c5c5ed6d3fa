use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post, put};
use uuid::Uuid;

use super::models::{Rotation, RotationSummary};
use super::requests::RotationRequest;
use super::rotations;
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::{Audience, Resource};
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_rotations)
        .add_route(create_rotation)
        .add_route(rename_rotation)
        .add_route(delete_rotation);
}

/// Lists the program's rotations by name.
#[utoipa::path(
    tag = "schedules",
    params(PageQuery),
    responses((status = OK, body = Page<RotationSummary>), ApiError)
)]
#[get("/admin/rotations")]
async fn list_rotations(
    admin: AdminUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<RotationSummary>> {
    let page = page.parse()?;
    let rows = rotations::list_rotations(&database.pool, admin.program_id, &page).await?;
    Ok(page.build_page(rows, |rotation| (rotation.name.clone(), rotation.id)))
}

/// Adds a rotation to the program's list.
#[utoipa::path(
    tag = "schedules",
    request_body = RotationRequest,
    responses((status = OK, body = Rotation), ApiError)
)]
#[post("/admin/rotations")]
async fn create_rotation(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<RotationRequest>,
) -> ApiResult<Json<Rotation>> {
    let mut transaction = database.begin().await?;
    let rotation =
        rotations::insert_rotation(&mut transaction, admin.program_id, request.name.trim()).await?;

    commit_change(transaction, &admin, Action::CreateRotation, rotation.id).await?;
    Ok(Json(rotation))
}

/// Renames a rotation, on every schedule too.
#[utoipa::path(
    tag = "schedules",
    request_body = RotationRequest,
    responses((status = OK, body = Rotation), ApiError)
)]
#[put("/admin/rotations/{id}")]
async fn rename_rotation(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<RotationRequest>,
) -> ApiResult<Json<Rotation>> {
    let mut transaction = database.begin().await?;
    let mut rotation = lock_own_rotation(&mut transaction, &admin, *id).await?;

    rotation.name = request.name.trim().to_owned();
    let user_ids = rotations::rename_rotation(&mut transaction, &rotation).await?;

    transaction.publish_change_to_users(Resource::ScheduleEntries, &user_ids);
    commit_change(transaction, &admin, Action::UpdateRotation, rotation.id).await?;
    Ok(Json(rotation))
}

/// Deletes a rotation that is on nobody's schedule.
#[utoipa::path(tag = "schedules", responses((status = NO_CONTENT), ApiError))]
#[delete("/admin/rotations/{id}")]
async fn delete_rotation(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    let rotation = lock_own_rotation(&mut transaction, &admin, *id).await?;

    rotations::delete_rotation(&mut transaction, rotation.id).await?;
    commit_change(transaction, &admin, Action::DeleteRotation, rotation.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn lock_own_rotation(
    transaction: &mut Transaction,
    admin: &AdminUser,
    rotation_id: Uuid,
) -> ApiResult<Rotation> {
    rotations::lock_rotation(transaction, admin.program_id, rotation_id)
        .await?
        .ok_or_else(|| ApiError::not_found("rotation", rotation_id))
}

async fn commit_change(
    mut transaction: Transaction,
    admin: &AdminUser,
    action: Action,
    rotation_id: Uuid,
) -> sqlx::Result<()> {
    audit::insert_event(&mut transaction, admin, action, rotation_id).await?;

    let administrators =
        Audience::Administrators { program_id: admin.program_id, excluded_user_id: None };
    transaction.publish_change(Resource::ScheduleEntries, administrators);
    transaction.commit().await
}
