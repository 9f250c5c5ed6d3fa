//! How administrators upload and delete documents.

use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, post};
use uuid::Uuid;

use super::models::{Document, UploadTarget};
use super::upload::{DocumentForm, Upload, UploadQuery};
use super::{attachments, queries, storage};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::{Audience, Resource};
use crate::config::Config;
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::users::directory::authorize_record_owner;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(upload_portfolio_document)
        .add_route(upload_handout)
        .add_route(upload_learning_attachment)
        .add_route(delete_document);
}

/// Adds a document to the portfolio of another member of the program.
#[utoipa::path(
    tag = "documents",
    params(UploadQuery),
    request_body(content = DocumentForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Document), ApiError)
)]
#[post("/admin/users/{id}/documents")]
async fn upload_portfolio_document(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
    upload: Upload,
) -> ApiResult<Json<Document>> {
    authorize_record_owner(&database.pool, &admin, *id).await?;
    reject_own_portfolio(&admin, Some(*id))?;

    let target = UploadTarget::Portfolio { owner_id: *id };
    store_upload(&admin, &database, &config, target, upload).await
}

/// Adds a handout to one of the program's conferences.
#[utoipa::path(
    tag = "documents",
    params(UploadQuery),
    request_body(content = DocumentForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Document), ApiError)
)]
#[post("/admin/conferences/{id}/handouts")]
async fn upload_handout(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
    upload: Upload,
) -> ApiResult<Json<Document>> {
    let program_id = queries::load_conference_program_id(&database.pool, &admin, *id).await?;
    if program_id != admin.program_id {
        return Err(ApiError::not_found("conference", *id));
    }

    let target = UploadTarget::Handout { conference_id: *id };
    store_upload(&admin, &database, &config, target, upload).await
}

/// Stores a file for a learning material's `attachmentIds`. An unused one expires after a week.
#[utoipa::path(
    tag = "documents",
    params(UploadQuery),
    request_body(content = DocumentForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Document), ApiError)
)]
#[post("/admin/learning-attachments")]
async fn upload_learning_attachment(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    upload: Upload,
) -> ApiResult<Json<Document>> {
    let expired_ids = attachments::delete_expired_uploads(&database.pool).await?;
    storage::remove_files(&config, &expired_ids).await;

    store_upload(&admin, &database, &config, UploadTarget::Attachment, upload).await
}

/// Deletes a handout or a portfolio document.
#[utoipa::path(tag = "documents", responses((status = NO_CONTENT), ApiError))]
#[delete("/admin/documents/{id}")]
async fn delete_document(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    let document = queries::load_readable_document(&mut transaction, &admin, *id).await?;
    reject_own_portfolio(&admin, document.owner_id)?;

    queries::delete_document(&mut transaction, admin.program_id, *id).await?;
    audit::insert_event(&mut transaction, &admin, Action::DeleteDocument, *id).await?;
    publish_change(&mut transaction, &admin, &document);
    transaction.commit().await?;

    storage::remove_files(&config, &[*id]).await;
    Ok(HttpResponse::NoContent().finish())
}

fn reject_own_portfolio(admin: &AdminUser, owner_id: Option<Uuid>) -> ApiResult<()> {
    if owner_id == Some(admin.id) {
        return Err(ApiError::forbidden("a portfolio is read-only for its owner"));
    }
    Ok(())
}

/// The transaction begins after the last byte, so a slow upload holds no connection. The file is
/// in place before the commit, so a visible row always has its content.
async fn store_upload(
    admin: &AdminUser,
    database: &Database,
    config: &Config,
    target: UploadTarget,
    upload: Upload,
) -> ApiResult<Json<Document>> {
    let file = upload.receive_file(config).await?;

    let mut transaction = database.begin().await?;
    let id = queries::insert_document(&mut transaction, admin.program_id, target, &file).await?;
    let document = queries::load_readable_document(&mut transaction, admin, id).await?;
    audit::insert_event(&mut transaction, admin, Action::UploadDocument, id).await?;
    publish_change(&mut transaction, admin, &document);

    storage::persist_file(config, file.temporary_path, id).await?;
    if let Err(error) = transaction.commit().await.map_err(ApiError::from) {
        // If the connection was lost, the row may have been committed.
        if error.code != ErrorCode::ServiceUnavailable {
            storage::remove_files(config, &[id]).await;
        }
        return Err(error);
    }
    Ok(Json(document))
}

/// An attachment appears in no list until its learning material is saved.
fn publish_change(transaction: &mut Transaction, admin: &AdminUser, document: &Document) {
    if let Some(owner_id) = document.owner_id {
        transaction.publish_owned_change(Resource::Documents, owner_id, admin.program_id);
    }
    if document.conference_id.is_some() {
        let program = Audience::Program(admin.program_id);
        transaction.publish_change(Resource::Documents, program);
        transaction.publish_change(Resource::Conferences, program);
    }
}
