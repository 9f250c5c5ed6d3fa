use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{AssignQuizRequest, QuizAttempt, QuizAttemptSummary};
use crate::error::{ApiError, ApiResult};
use crate::pagination::PageRequest;
use crate::templates::FormTemplate;
use crate::templates::questions::{Answers, Question};

/// Returns the summaries in the order of `attempt_ids`.
pub async fn load_summaries(
    executor: impl PgExecutor<'_>,
    attempt_ids: &[Uuid],
) -> sqlx::Result<Vec<QuizAttemptSummary>> {
    sqlx::query_as!(
        QuizAttemptSummary,
        "SELECT attempt.id, attempt.program_id, template_id, title, user_id,
                display_name AS user_name, question_count, due_at, score, submitted_at
         FROM quiz_attempts AS attempt
         JOIN users ON users.id = user_id
         JOIN question_sets ON question_sets.id = question_set_id
         WHERE attempt.id = ANY($1)
         ORDER BY array_position($1, attempt.id)",
        attempt_ids
    )
    .fetch_all(executor)
    .await
}

/// Returns the attempt with its correct options, or fails with 404 unless `is_permitted` holds.
pub async fn lock_attempt(
    connection: &mut PgConnection,
    attempt_id: Uuid,
    is_permitted: impl Fn(&QuizAttemptSummary) -> bool,
) -> ApiResult<QuizAttempt> {
    let content = sqlx::query!(
        r#"SELECT questions AS "questions: Json<Vec<Question>>", answers AS "answers: Json<Answers>"
           FROM quiz_attempts
           JOIN question_sets ON question_sets.id = question_set_id
           WHERE quiz_attempts.id = $1
           FOR UPDATE OF quiz_attempts"#,
        attempt_id
    )
    .fetch_optional(&mut *connection)
    .await?;

    load_summaries(connection, &[attempt_id])
        .await?
        .pop()
        .filter(is_permitted)
        .zip(content)
        .map(|(summary, row)| QuizAttempt {
            summary,
            questions: row.questions.0,
            answers: row.answers.0,
        })
        .ok_or_else(|| ApiError::not_found("quiz attempt", attempt_id))
}

/// Unsubmitted attempts come first, then the latest due date.
pub async fn list_own_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    page: &PageRequest<(bool, DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Vec<Uuid>> {
    let (is_unsubmitted, due_at, id) = page.cursor.unwrap_or_default();
    sqlx::query_scalar!(
        "SELECT id
         FROM quiz_attempts
         WHERE user_id = $1 AND ($2 OR (submitted_at IS NULL, due_at, id) < ($3, $4, $5))
         ORDER BY submitted_at IS NULL DESC, due_at DESC, id DESC
         LIMIT $6",
        user_id,
        page.cursor.is_none(),
        is_unsubmitted,
        due_at,
        id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// Skips people who already have the quiz with this due date. Returns the ids of the new attempts.
pub async fn insert_attempts(
    connection: &mut PgConnection,
    template: &FormTemplate,
    request: &AssignQuizRequest,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO quiz_attempts (program_id, template_id, title, question_set_id, due_at, user_id)
         SELECT $1, $2, $3, $4, $5, user_id
         FROM unnest($6::uuid[]) AS user_id
         ORDER BY user_id
         ON CONFLICT (user_id, template_id, due_at) DO NOTHING
         RETURNING id",
        template.program_id,
        template.id,
        template.name,
        template.question_set_id,
        request.due_at,
        &request.user_ids
    )
    .fetch_all(connection)
    .await
}

pub async fn list_assigned_ids(
    connection: &mut PgConnection,
    request: &AssignQuizRequest,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM quiz_attempts
         WHERE user_id = ANY($1) AND template_id = $2 AND due_at = $3
         ORDER BY array_position($1, user_id)",
        &request.user_ids,
        request.template_id,
        request.due_at
    )
    .fetch_all(connection)
    .await
}

pub async fn store_submission(
    connection: &mut PgConnection,
    attempt_id: Uuid,
    answers: &Answers,
    score: f64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quiz_attempts
         SET answers = $2, score = $3, submitted_at = now()
         WHERE id = $1",
        attempt_id,
        Json(answers) as _,
        score
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_attempt(connection: &mut PgConnection, attempt_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM quiz_attempts
         WHERE id = $1",
        attempt_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
