//! What administrators read about their program's quizzes. Their own attempts are left out.

use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::{QuizAttemptFilter, QuizQuestionResult, QuizTotals};
use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::pagination::PageRequest;
use crate::templates::FormTemplate;

/// Ordered by the learner's name.
pub async fn list_program_attempt_ids(
    executor: impl PgExecutor<'_>,
    admin: &CurrentUser,
    filter: &QuizAttemptFilter,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<Uuid>> {
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    sqlx::query_scalar!(
        "SELECT attempt.id
         FROM quiz_attempts AS attempt
         JOIN users ON users.id = user_id
         WHERE attempt.program_id = $1 AND user_id <> $2
           AND (template_id = $3 OR $3 IS NULL)
           AND (user_id = $4 OR $4 IS NULL)
           AND ((submitted_at IS NOT NULL) = $5 OR $5 IS NULL)
           AND (display_name, attempt.id) > ($6, $7)
         ORDER BY display_name, attempt.id
         LIMIT $8",
        admin.program_id,
        admin.id,
        filter.template_id,
        filter.user_id,
        filter.is_submitted,
        after_name,
        after_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// Lists the quiz templates that are active or have been assigned, by name.
pub async fn list_quiz_template_ids(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<Uuid>> {
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    sqlx::query_scalar!(
        "SELECT id
         FROM templates
         WHERE program_id = $1 AND kind = 'quiz' AND (name, id) > ($2, $3)
           AND (NOT is_archived
                OR EXISTS (SELECT FROM quiz_attempts WHERE program_id = $1 AND template_id = templates.id))
         ORDER BY name, id
         LIMIT $4",
        program_id,
        after_name,
        after_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// Returns the totals in the order of the templates' names.
pub async fn load_totals(
    executor: impl PgExecutor<'_>,
    admin: &CurrentUser,
    template_ids: &[Uuid],
) -> sqlx::Result<Vec<QuizTotals>> {
    sqlx::query_as!(
        QuizTotals,
        r#"SELECT templates.id AS template_id, name AS title, is_archived,
                  count(attempt.id) AS "assigned_count!", count(submitted_at) AS "submitted_count!",
                  count(*) FILTER (WHERE submitted_at IS NULL AND due_at < now()) AS "overdue_count!",
                  avg(score) AS mean_score
           FROM templates
           LEFT JOIN quiz_attempts AS attempt
               ON attempt.program_id = $2 AND template_id = templates.id AND user_id <> $3
           WHERE templates.id = ANY($1)
           GROUP BY templates.id
           ORDER BY name, templates.id"#,
        template_ids,
        admin.program_id,
        admin.id
    )
    .fetch_all(executor)
    .await
}

pub async fn list_question_results(
    pool: &Pool,
    admin: &CurrentUser,
    template: &FormTemplate,
) -> sqlx::Result<Vec<QuizQuestionResult>> {
    let counts = sqlx::query!(
        r#"WITH attempt AS (
               SELECT question_set_id, answers
               FROM quiz_attempts
               WHERE program_id = $1 AND template_id = $2 AND user_id <> $3
                 AND submitted_at IS NOT NULL
           ), question AS MATERIALIZED (
               SELECT question_sets.id AS question_set_id, item.id, item."correctOption"
               FROM question_sets
               CROSS JOIN jsonb_to_recordset(questions) AS item (id text, "correctOption" jsonb)
               WHERE question_sets.id IN (SELECT question_set_id FROM attempt)
           )
           SELECT question.id::uuid AS "question_id!", count(*) AS "attempt_count!",
                  count(*) FILTER (WHERE answers -> question.id = "correctOption") AS "correct_count!"
           FROM question
           JOIN attempt USING (question_set_id)
           GROUP BY question.id"#,
        admin.program_id,
        template.id,
        admin.id
    )
    .fetch_all(pool)
    .await?;

    Ok(template
        .questions
        .iter()
        .filter(|question| question.correct_option.is_some())
        .map(|question| {
            let row = counts.iter().find(|row| row.question_id == question.id);
            QuizQuestionResult {
                id: question.id,
                text: question.text.clone(),
                attempt_count: row.map_or(0, |row| row.attempt_count),
                correct_count: row.map_or(0, |row| row.correct_count),
            }
        })
        .collect())
}
