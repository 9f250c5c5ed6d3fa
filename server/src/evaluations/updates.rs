//! One statement per state change. Callers hold the row lock and have checked `rules`.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::EvaluationStatus;
use crate::templates::questions::Answers;

pub async fn store_answers(
    connection: &mut PgConnection,
    evaluation_id: Uuid,
    revision: i32,
    answers: &Answers,
    status: EvaluationStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE evaluations
         SET revision = $2, answers = $3, status = $4,
             submitted_at = CASE WHEN $4::evaluation_status = 'submitted' THEN now() END
         WHERE id = $1",
        evaluation_id,
        revision,
        Json(answers) as _,
        status as EvaluationStatus
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_declined(
    connection: &mut PgConnection,
    evaluation_id: Uuid,
    revision: i32,
    reason: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE evaluations
         SET status = 'declined', revision = $2, decline_reason = $3
         WHERE id = $1",
        evaluation_id,
        revision,
        reason
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_evaluation(
    connection: &mut PgConnection,
    evaluation_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM evaluations
         WHERE id = $1",
        evaluation_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_signed(
    connection: &mut PgConnection,
    evaluation_id: Uuid,
    comment: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE evaluations
         SET status = 'signed', signed_at = now(), signature_comment = $2
         WHERE id = $1",
        evaluation_id,
        comment
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_acknowledged(
    connection: &mut PgConnection,
    evaluation_ids: &[Uuid],
    admin_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE evaluations
         SET status = 'acknowledged', acknowledged_at = now(), acknowledged_by = $2
         WHERE id = ANY($1)",
        evaluation_ids,
        admin_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_returned(
    connection: &mut PgConnection,
    evaluation_id: Uuid,
    comment: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE evaluations
         SET status = 'returned', submitted_at = NULL, review_comment = $2
         WHERE id = $1",
        evaluation_id,
        comment
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_voided(
    connection: &mut PgConnection,
    evaluation_id: Uuid,
    reason: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE evaluations
         SET status = 'voided', void_reason = $2
         WHERE id = $1",
        evaluation_id,
        reason
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_flag_comment(
    connection: &mut PgConnection,
    evaluation_id: Uuid,
    comment: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE evaluations
         SET flag_comment = $2
         WHERE id = $1",
        evaluation_id,
        comment
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_due_date(
    connection: &mut PgConnection,
    evaluation_id: Uuid,
    due_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE evaluations
         SET due_at = $2
         WHERE id = $1",
        evaluation_id,
        due_at
    )
    .execute(connection)
    .await?;
    Ok(())
}
