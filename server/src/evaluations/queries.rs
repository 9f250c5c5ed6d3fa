//! Loads evaluations on behalf of a caller, with the access rules applied.

use itertools::Itertools;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::access;
use super::models::{Evaluation, EvaluationSummary};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::templates::questions::{Answers, Question};

/// Returns unredacted summaries in the order of `evaluation_ids`.
pub async fn load_summaries(
    executor: impl PgExecutor<'_>,
    evaluation_ids: &[Uuid],
) -> sqlx::Result<Vec<EvaluationSummary>> {
    sqlx::query_as!(
        EvaluationSummary,
        r#"SELECT evaluations.id, evaluations.program_id, template_id, title, kind AS "kind: _",
                  origin AS "origin: _", requires_subject_signature, is_anonymous,
                  evaluator_id, evaluator.display_name AS evaluator_name,
                  subject_id, subject.display_name AS "subject_name?",
                  subject.pgy_level AS subject_pgy_level,
                  status AS "status: _", revision, due_at, observed_on, evaluations.created_at,
                  submitted_at, signed_at, signature_comment,
                  acknowledged_at, acknowledger.display_name AS "acknowledged_by_name?",
                  review_comment, flag_comment, decline_reason, void_reason
           FROM evaluations
           JOIN users AS evaluator ON evaluator.id = evaluator_id
           LEFT JOIN users AS subject ON subject.id = subject_id
           LEFT JOIN users AS acknowledger ON acknowledger.id = acknowledged_by
           WHERE evaluations.id = ANY($1)
           ORDER BY array_position($1, evaluations.id)"#,
        evaluation_ids
    )
    .fetch_all(executor)
    .await
}

/// Returns those of the evaluations that `user` can read, redacted for them.
pub async fn find_summaries(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    evaluation_ids: &[Uuid],
) -> sqlx::Result<Vec<EvaluationSummary>> {
    let summaries = load_summaries(executor, evaluation_ids).await?;
    Ok(summaries
        .into_iter()
        .filter(|summary| access::can_read(user, summary))
        .map(|summary| access::redact_summary(user, summary))
        .collect())
}

/// Returns the evaluation as `user` may see it. Call it in a transaction: the share lock keeps
/// the answers and the revision from two different writes from being paired.
pub async fn find_evaluation(
    connection: &mut PgConnection,
    user: &CurrentUser,
    evaluation_id: Uuid,
) -> ApiResult<Option<Evaluation>> {
    let content = sqlx::query!(
        r#"SELECT questions AS "questions: Json<Vec<Question>>", answers AS "answers: Json<Answers>"
           FROM evaluations
           JOIN question_sets ON question_sets.id = question_set_id
           WHERE evaluations.id = $1
           FOR SHARE OF evaluations"#,
        evaluation_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let summary = find_summaries(connection, user, &[evaluation_id]).await?.pop();

    Ok(summary.zip(content).map(|(summary, content)| {
        let evaluation =
            Evaluation { summary, questions: content.questions.0, answers: content.answers.0 };
        access::redact_answers(user, evaluation)
    }))
}

pub async fn get_evaluation(
    connection: &mut PgConnection,
    user: &CurrentUser,
    evaluation_id: Uuid,
) -> ApiResult<Evaluation> {
    find_evaluation(connection, user, evaluation_id)
        .await?
        .ok_or_else(|| ApiError::not_found("evaluation", evaluation_id))
}

/// Locks in id order, so that two bulk actions cannot deadlock. Returns the ids that exist.
pub async fn lock_evaluations(
    connection: &mut PgConnection,
    evaluation_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM evaluations
         WHERE id = ANY($1)
         ORDER BY id
         FOR UPDATE",
        evaluation_ids
    )
    .fetch_all(connection)
    .await
}

/// Locks the evaluations, and fails with 404 unless `admin` can review each of them.
pub async fn lock_all_for_review(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    evaluation_ids: &[Uuid],
) -> ApiResult<Vec<EvaluationSummary>> {
    lock_evaluations(connection, evaluation_ids).await?;
    let mut summaries = load_summaries(connection, evaluation_ids).await?;
    summaries.retain(|summary| access::can_review(admin, summary));

    match evaluation_ids.iter().find(|id| !summaries.iter().map(|summary| &summary.id).contains(id))
    {
        Some(missing_id) => Err(ApiError::not_found("evaluation", missing_id)),
        None => Ok(summaries),
    }
}

pub async fn lock_for_review(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    evaluation_id: Uuid,
) -> ApiResult<EvaluationSummary> {
    Ok(lock_all_for_review(connection, admin, &[evaluation_id]).await?.remove(0))
}
