//! Queries for the materials that administrators write.
//!
//! Progress leaves out deactivated people who had not finished, since they never will, and the
//! administrator who asks, who has only a learner's rights on their own assignment.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    LearnerProgress, LearningMaterial, LearningMaterialSummary, SaveLearningMaterialRequest,
};
use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::documents::attachments::list_attachments;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{InstantKey, Page, PageRequest};

pub async fn list_materials(
    pool: &Pool,
    admin: &CurrentUser,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Page<LearningMaterialSummary>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    let materials = sqlx::query_as!(
        LearningMaterialSummary,
        r#"SELECT material.id, title, due_at,
                  assigned_count AS "assigned_count!", completed_count AS "completed_count!"
           FROM learning_materials AS material
           CROSS JOIN LATERAL (
               SELECT count(*) AS assigned_count, count(completed_at) AS completed_count
               FROM learning_assignments
               WHERE material_id = material.id AND user_id <> $5
                 AND (completed_at IS NOT NULL OR (SELECT is_active FROM users WHERE id = user_id))
           ) AS progress
           WHERE material.program_id = $1
             AND ($2::timestamptz IS NULL OR (due_at, material.id) < ($2, $3))
           ORDER BY due_at DESC, material.id DESC
           LIMIT $4"#,
        admin.program_id,
        cursor_at,
        cursor_id,
        page.row_limit,
        admin.id
    )
    .fetch_all(pool)
    .await?;

    Ok(page.build_page(materials, |material| (material.due_at, material.id)))
}

pub async fn load_material(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    id: Uuid,
) -> ApiResult<LearningMaterial> {
    let material = sqlx::query!(
        "SELECT revision, title, body, due_at
         FROM learning_materials
         WHERE id = $1 AND program_id = $2",
        id,
        admin.program_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| build_not_found_error(id))?;

    Ok(LearningMaterial {
        id,
        revision: material.revision,
        title: material.title,
        body: material.body,
        due_at: material.due_at,
        attachments: list_attachments(connection, id).await?,
        learners: list_learners(connection, id, admin.id).await?,
    })
}

async fn list_learners(
    connection: &mut PgConnection,
    material_id: Uuid,
    excluded_user_id: Uuid,
) -> sqlx::Result<Vec<LearnerProgress>> {
    sqlx::query_as!(
        LearnerProgress,
        "SELECT assignment.id AS assignment_id, user_id, display_name, note, completed_at
         FROM learning_assignments AS assignment
         JOIN users ON users.id = user_id
         WHERE material_id = $1 AND user_id <> $2 AND (users.is_active OR completed_at IS NOT NULL)
         ORDER BY completed_at IS NOT NULL, display_name, user_id",
        material_id,
        excluded_user_id
    )
    .fetch_all(connection)
    .await
}

/// Returns false, and changes nothing, if a material with this `id` exists.
pub async fn insert_material(
    connection: &mut PgConnection,
    program_id: Uuid,
    id: Uuid,
    request: &SaveLearningMaterialRequest,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO learning_materials (id, program_id, title, body, due_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO NOTHING",
        id,
        program_id,
        request.title.trim(),
        request.body.trim(),
        request.due_at
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Returns the material's revision. Fails with 404 unless it belongs to `program_id`.
pub async fn lock_material(
    connection: &mut PgConnection,
    program_id: Uuid,
    id: Uuid,
) -> ApiResult<i32> {
    sqlx::query_scalar!(
        "SELECT revision
         FROM learning_materials
         WHERE id = $1 AND program_id = $2
         FOR UPDATE",
        id,
        program_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| build_not_found_error(id))
}

pub async fn update_material(
    connection: &mut PgConnection,
    id: Uuid,
    request: &SaveLearningMaterialRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE learning_materials
         SET title = $2, body = $3, due_at = $4, revision = revision + 1
         WHERE id = $1",
        id,
        request.title.trim(),
        request.body.trim(),
        request.due_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_material(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM learning_materials WHERE id = $1", id).execute(connection).await?;
    Ok(())
}

fn build_not_found_error(id: Uuid) -> ApiError {
    ApiError::not_found("learning material", id)
}
