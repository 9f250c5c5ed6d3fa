//! Queries for who is assigned a material, and who has finished it.

use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{LearningAssignment, LearningStatus, SaveLearningMaterialRequest};
use crate::auth::CurrentUser;
use crate::database::Transaction;
use crate::documents::attachments::list_attachments;
use crate::error::{ApiError, ApiResult};
use crate::notifications::{NewNotification, NotificationKind, insert_notifications};
use crate::users::directory::resolve_program_members;

/// Fails with 404 unless `user` is the learner or one of the learner's administrators.
pub async fn load_assignment(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<LearningAssignment> {
    let row = sqlx::query!(
        "SELECT user_id, material_id, title, body, due_at, note, completed_at
         FROM learning_assignments AS assignment
         JOIN learning_materials AS material ON material.id = material_id
         WHERE assignment.id = $1 AND (user_id = $2 OR program_id = $3)",
        id,
        user.id,
        user.get_administered_program_id()
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("learning assignment", id))?;

    let attachments = list_attachments(connection, row.material_id).await?;
    Ok(LearningAssignment {
        id,
        user_id: row.user_id,
        title: row.title,
        body: row.body,
        due_at: row.due_at,
        attachment_ids: attachments.iter().map(|attachment| attachment.id).collect(),
        attachments,
        status: match row.completed_at {
            Some(_) => LearningStatus::Complete,
            None => LearningStatus::Assigned,
        },
        note: row.note,
        completed_at: row.completed_at,
    })
}

/// Changes nothing unless the assignment is unfinished and belongs to `user_id`.
pub async fn mark_complete(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    note: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE learning_assignments
         SET completed_at = now(), note = $3
         WHERE id = $1 AND user_id = $2 AND completed_at IS NULL",
        id,
        user_id,
        note
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_learner_ids(
    connection: &mut PgConnection,
    material_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id
         FROM learning_assignments
         WHERE material_id = $1",
        material_id
    )
    .fetch_all(connection)
    .await
}

/// Assigns the material to the request's people who do not have it yet, and notifies them.
pub async fn assign_new_learners(
    transaction: &mut Transaction,
    admin: &CurrentUser,
    material_id: Uuid,
    request: &SaveLearningMaterialRequest,
) -> ApiResult<()> {
    let current_ids = list_learner_ids(transaction, material_id).await?;
    let new_ids = request
        .user_ids
        .iter()
        .copied()
        .filter(|id| !current_ids.contains(id))
        .unique()
        .collect_vec();
    resolve_program_members(&mut **transaction, admin, "userIds", &new_ids).await?;

    let notifications = sqlx::query!(
        "INSERT INTO learning_assignments (material_id, user_id)
         SELECT $1, unnest($2::uuid[])
         RETURNING id, user_id",
        material_id,
        &new_ids
    )
    .map(|assignment| NewNotification {
        user_id: assignment.user_id,
        kind: NotificationKind::LearningAssigned,
        record_id: assignment.id,
        title: "New learning assignment".to_owned(),
        body: request.title.trim().to_owned(),
    })
    .fetch_all(&mut **transaction)
    .await?;

    Ok(insert_notifications(transaction, notifications).await?)
}

/// Withdraws the material from everyone who has not finished it, except `kept_user_ids`.
pub async fn delete_unfinished(
    connection: &mut PgConnection,
    material_id: Uuid,
    kept_user_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM learning_assignments
         WHERE material_id = $1 AND completed_at IS NULL AND user_id <> ALL($2)",
        material_id,
        kept_user_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
