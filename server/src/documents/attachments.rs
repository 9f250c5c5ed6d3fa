//! Attachments are uploaded first, and join their learning material when it is saved.

use chrono::{TimeDelta, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::Document;
use super::queries::load_documents;
use crate::audit::{self, Action};
use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::error::{ApiError, ApiResult};

const MAX_UNATTACHED_AGE: TimeDelta = TimeDelta::days(7);

pub async fn list_attachments(
    connection: &mut PgConnection,
    material_id: Uuid,
) -> sqlx::Result<Vec<Document>> {
    let ids = sqlx::query_scalar!(
        "SELECT id
         FROM documents
         WHERE learning_material_id = $1",
        material_id
    )
    .fetch_all(&mut *connection)
    .await?;

    load_documents(connection, &ids).await
}

/// Makes `attachment_ids` the material's only attachments. Returns the ids of the deleted ones,
/// whose files the caller removes after the commit.
pub async fn replace_attachments(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    material_id: Uuid,
    attachment_ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    let attached_ids = sqlx::query_scalar!(
        "UPDATE documents
         SET learning_material_id = $1
         WHERE id = ANY($2) AND program_id = $3 AND kind = 'attachment'
           AND (learning_material_id IS NULL OR learning_material_id = $1)
         RETURNING id",
        material_id,
        attachment_ids,
        admin.program_id
    )
    .fetch_all(&mut *connection)
    .await?;

    let unknown_ids = attachment_ids.iter().filter(|id| !attached_ids.contains(id)).join(", ");
    if !unknown_ids.is_empty() {
        return Err(ApiError::validation_failed(
            "attachmentIds",
            "An attachment is no longer available. Remove it and add it again.",
            format!("attachmentIds names no available attachment of the program: {unknown_ids}"),
        ));
    }

    let deleted_ids = sqlx::query_scalar!(
        "DELETE FROM documents
         WHERE learning_material_id = $1 AND id <> ALL($2)
         RETURNING id",
        material_id,
        attachment_ids
    )
    .fetch_all(&mut *connection)
    .await?;

    audit::insert_events(connection, admin, Action::DeleteDocument, &deleted_ids).await?;
    Ok(deleted_ids)
}

/// Deletes the uploads of forms that were never saved, and returns their ids.
pub async fn delete_expired_uploads(pool: &Pool) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM documents
         WHERE kind = 'attachment' AND learning_material_id IS NULL AND created_at < $1
         RETURNING id",
        Utc::now() - MAX_UNATTACHED_AGE
    )
    .fetch_all(pool)
    .await
}
