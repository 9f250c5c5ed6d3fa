//! What administrators read about their program's quizzes. Their own attempts are left out.

use itertools::Itertools;
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{QuizAttemptFilter, QuizQuestionResult, QuizTotals};
use super::rules::is_correct;
use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::pagination::PageRequest;
use crate::templates::FormTemplate;
use crate::templates::question_sets::load_question_sets;
use crate::templates::questions::Answers;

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
    let attempts = sqlx::query!(
        r#"SELECT question_set_id, answers AS "answers: Json<Answers>"
           FROM quiz_attempts
           WHERE program_id = $1 AND template_id = $2 AND user_id <> $3 AND submitted_at IS NOT NULL"#,
        admin.program_id,
        template.id,
        admin.id
    )
    .fetch_all(pool)
    .await?;
    let question_sets =
        load_question_sets(pool, attempts.iter().map(|attempt| attempt.question_set_id)).await?;

    let outcomes_by_question_id = attempts
        .iter()
        .flat_map(|attempt| {
            let questions = question_sets[&attempt.question_set_id].iter();
            questions.map(|question| (question.id, is_correct(question, &attempt.answers)))
        })
        .into_group_map();

    Ok(template
        .questions
        .iter()
        .filter(|question| question.correct_option.is_some())
        .map(|question| {
            let outcomes =
                outcomes_by_question_id.get(&question.id).map(Vec::as_slice).unwrap_or_default();
            QuizQuestionResult {
                id: question.id,
                text: question.text.clone(),
                attempt_count: outcomes.len() as i64,
                correct_count: outcomes.iter().filter(|is_correct| **is_correct).count() as i64,
            }
        })
        .collect())
}
