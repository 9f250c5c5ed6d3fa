//! A self-assessment is an evaluation of kind `self` with a question for every subcompetency.

use chrono::{TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::periods::ReviewPeriod;
use super::subcompetencies::{Subcompetency, list_program_subcompetencies};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::templates::FormTemplate;
use crate::templates::question_sets::insert_question_set;
use crate::templates::questions::{Question, QuestionType, SubcompetencySnapshot, TemplateKind};
use crate::time_zones::get_local_date;

const UNASSIGNED_TITLE: &str = "Self-assessment";
const UNASSIGNED_DUE_INTERVAL: TimeDelta = TimeDelta::days(14);

/// Returns the question set for a new assignment of `template`. A `self` template gets a new set
/// that also rates each subcompetency that its own questions leave out.
pub async fn resolve_question_set_id(
    connection: &mut PgConnection,
    template: &FormTemplate,
) -> sqlx::Result<Uuid> {
    if template.kind != TemplateKind::SelfAssessment {
        return Ok(template.question_set_id);
    }

    let mut questions = build_milestone_questions(connection, template.program_id).await?;
    questions.retain(|question| {
        template.questions.iter().all(|other| other.subcompetency_id != question.subcompetency_id)
    });
    questions.extend_from_slice(&template.questions);
    insert_question_set(connection, &questions).await
}

async fn build_milestone_questions(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<Vec<Question>> {
    Ok(list_program_subcompetencies(connection, program_id)
        .await?
        .into_iter()
        .filter(|subcompetency| !subcompetency.is_archived)
        .map(build_milestone_question)
        .collect())
}

fn build_milestone_question(subcompetency: Subcompetency) -> Question {
    let Subcompetency { id, code, title, competency, level_descriptions, .. } = subcompetency;

    Question {
        id: Uuid::new_v4(),
        question_type: QuestionType::Milestone,
        text: title.clone(),
        required: true,
        options: None,
        correct_option: None,
        subcompetency_id: Some(id),
        subcompetency: Some(SubcompetencySnapshot { code, title, competency, level_descriptions }),
    }
}

/// Finds the unfinished self-assessment that is due first, ignoring those of later periods.
pub async fn find_unfinished_id(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    current_period: ReviewPeriod,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM evaluations
         WHERE evaluator_id = $1 AND status IN ('assigned', 'draft', 'returned')
           AND kind = 'self' AND observed_on <= $2
         ORDER BY due_at, id
         LIMIT 1",
        user_id,
        current_period.end_date
    )
    .fetch_optional(executor)
    .await
}

/// Serializes concurrent starts by one user until the transaction ends.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query_scalar!(
        "SELECT id
         FROM users
         WHERE id = $1
         FOR NO KEY UPDATE",
        user_id
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}

pub async fn insert_unassigned(
    connection: &mut PgConnection,
    user: &CurrentUser,
) -> ApiResult<Uuid> {
    let questions = build_milestone_questions(connection, user.program_id).await?;
    if questions.is_empty() {
        return Err(ApiError::new(
            ErrorCode::InvalidTransition,
            "Your program hasn’t set up its milestones yet",
            format!("program {} has no active subcompetency", user.program_id),
        ));
    }

    let question_set_id = insert_question_set(connection, &questions).await?;
    let now = Utc::now();
    Ok(sqlx::query_scalar!(
        "INSERT INTO evaluations (
             program_id, title, kind, question_set_id, requires_subject_signature, is_anonymous,
             origin, evaluator_id, subject_id, due_at, observed_on
         )
         VALUES ($1, $2, 'self', $3, false, false, 'evaluator', $4, $4, $5, $6)
         RETURNING id",
        user.program_id,
        UNASSIGNED_TITLE,
        question_set_id,
        user.id,
        now + UNASSIGNED_DUE_INTERVAL,
        get_local_date(now, user.time_zone)
    )
    .fetch_one(connection)
    .await?)
}
