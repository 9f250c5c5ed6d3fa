//! Releases anonymous answers to their subject in batches.
//!
//! A batch holds one evaluation each from three evaluators, and an evaluation joins at most one
//! batch, ever. Two states of a summary therefore differ by whole batches only.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::EvaluationSummary;

pub const MIN_BATCH_EVALUATOR_COUNT: usize = 3;

/// Forms a batch if the just submitted `evaluation` completes one.
pub async fn pool_submission(
    connection: &mut PgConnection,
    evaluation: &EvaluationSummary,
) -> sqlx::Result<()> {
    let Some(subject_id) = evaluation.subject_id.filter(|_| evaluation.is_anonymous) else {
        return Ok(());
    };

    // Without the lock, concurrent submissions would not see each other and no batch would form.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        format!("pooled_answers:{subject_id}")
    )
    .execute(&mut *connection)
    .await?;

    sqlx::query!(
        "WITH unpooled AS (
             SELECT DISTINCT ON (evaluator_id) id, answers
             FROM evaluations
             WHERE subject_id = $1 AND template_id = $2 AND is_anonymous
               AND status IN ('submitted', 'acknowledged')
               AND NOT EXISTS (SELECT FROM pooled_answers WHERE evaluation_id = evaluations.id)
             ORDER BY evaluator_id, submitted_at
         )
         INSERT INTO pooled_answers (evaluation_id, batch_id, answers)
         SELECT id, $3, answers
         FROM unpooled
         WHERE (SELECT count(*) FROM unpooled) >= $4",
        subject_id,
        evaluation.template_id,
        Uuid::new_v4(),
        MIN_BATCH_EVALUATOR_COUNT as i64
    )
    .execute(connection)
    .await?;
    Ok(())
}
