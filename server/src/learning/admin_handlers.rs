//! How administrators write and assign learning materials, and see who has finished.

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, put};
use uuid::Uuid;

use super::models::{LearningMaterial, LearningMaterialSummary, SaveLearningMaterialRequest};
use super::{assignments, materials};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::{Audience, Resource};
use crate::config::Config;
use crate::database::{Database, Transaction};
use crate::documents::attachments::replace_attachments;
use crate::documents::storage::remove_files;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_learning_materials)
        .add_route(get_learning_material)
        .add_route(save_learning_material)
        .add_route(delete_learning_material);
}

/// Lists the program's learning materials, latest due date first.
#[utoipa::path(
    tag = "learning",
    params(PageQuery),
    responses((status = OK, body = Page<LearningMaterialSummary>), ApiError)
)]
#[get("/admin/learning-materials")]
async fn list_learning_materials(
    admin: AdminUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<LearningMaterialSummary>> {
    Ok(materials::list_materials(&database.pool, &admin, &page.parse()?).await?)
}

/// Returns a learning material with each learner's progress.
#[utoipa::path(tag = "learning", responses((status = OK, body = LearningMaterial), ApiError))]
#[get("/admin/learning-materials/{id}")]
async fn get_learning_material(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<LearningMaterial>> {
    let mut connection = database.pool.acquire().await?;
    Ok(Json(materials::load_material(&mut connection, &admin, *id).await?))
}

/// Creates or replaces a learning material. The client chooses a new one's id, so that a retry
/// assigns nothing twice.
#[utoipa::path(
    tag = "learning",
    request_body = SaveLearningMaterialRequest,
    responses((status = OK, body = LearningMaterial), ApiError)
)]
#[put("/admin/learning-materials/{id}")]
async fn save_learning_material(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
    request: ValidJson<SaveLearningMaterialRequest>,
) -> ApiResult<Json<LearningMaterial>> {
    let mut transaction = database.begin().await?;
    let is_new =
        materials::insert_material(&mut transaction, admin.program_id, *id, &request).await?;
    if !is_new {
        let revision = materials::lock_material(&mut transaction, admin.program_id, *id).await?;
        validate_revision(request.revision, revision)?;
        materials::update_material(&mut transaction, *id, &request).await?;
    }

    let previous_learner_ids = assignments::list_learner_ids(&mut transaction, *id).await?;
    let kept_user_ids = [request.user_ids.as_slice(), &[admin.id]].concat();
    assignments::delete_unfinished(&mut transaction, *id, &kept_user_ids).await?;
    assignments::assign_new_learners(&mut transaction, &admin, *id, &request).await?;
    let deleted_document_ids =
        replace_attachments(&mut transaction, &admin, *id, &request.attachment_ids).await?;

    let action =
        if is_new { Action::CreateLearningMaterial } else { Action::UpdateLearningMaterial };
    audit::insert_event(&mut transaction, &admin, action, *id).await?;
    let learner_ids = [previous_learner_ids.as_slice(), &request.user_ids].concat();
    publish_change(&mut transaction, admin.program_id, &learner_ids);
    let material = materials::load_material(&mut transaction, &admin, *id).await?;
    transaction.commit().await?;

    remove_files(&config, &deleted_document_ids).await;
    Ok(Json(material))
}

/// Deletes a learning material that nobody has completed.
#[utoipa::path(tag = "learning", responses((status = NO_CONTENT), ApiError))]
#[delete("/admin/learning-materials/{id}")]
async fn delete_learning_material(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    materials::lock_material(&mut transaction, admin.program_id, *id).await?;
    let learner_ids = assignments::list_learner_ids(&mut transaction, *id).await?;

    // Checked after the deletion, which waits for a concurrent completion and then skips it.
    assignments::delete_unfinished(&mut transaction, *id, &[]).await?;
    if !assignments::list_learner_ids(&mut transaction, *id).await?.is_empty() {
        return Err(ApiError::new(
            ErrorCode::RecordLocked,
            "Someone has completed this assignment, so it can’t be deleted",
            format!("learning material {id} has completed assignments"),
        ));
    }

    let deleted_document_ids = replace_attachments(&mut transaction, &admin, *id, &[]).await?;
    materials::delete_material(&mut transaction, *id).await?;
    audit::insert_event(&mut transaction, &admin, Action::DeleteLearningMaterial, *id).await?;
    publish_change(&mut transaction, admin.program_id, &learner_ids);
    transaction.commit().await?;

    remove_files(&config, &deleted_document_ids).await;
    Ok(HttpResponse::NoContent().finish())
}

/// A save replaces the attachments and learners, so a stale form would delete a colleague's work.
fn validate_revision(edited_revision: Option<i32>, stored_revision: i32) -> ApiResult<()> {
    if edited_revision.is_none_or(|revision| revision == stored_revision) {
        return Ok(());
    }

    Err(ApiError::new(
        ErrorCode::RevisionConflict,
        "This assignment changed while you were editing. Save again to replace those changes.",
        format!("revision is not the stored revision {stored_revision}"),
    )
    .with_current_revision(stored_revision))
}

fn publish_change(transaction: &mut Transaction, program_id: Uuid, learner_ids: &[Uuid]) {
    let administrators = Audience::Administrators { program_id, excluded_user_id: None };
    transaction.publish_change(Resource::LearningAssignments, administrators);
    transaction.publish_change_to_users(Resource::LearningAssignments, learner_ids);
}
