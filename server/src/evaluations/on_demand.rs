//! Evaluations that no administrator assigned: started by the evaluator, or requested by a trainee.

use chrono::{NaiveDate, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::assignment::{
    Assignment, NewEvaluation, build_evaluation, format_title, insert_evaluations,
};
use super::models::EvaluationOrigin;
use super::requests::SaveEvaluationRequest;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::templates::FormTemplate;
use crate::templates::queries::find_templates;
use crate::time_zones::get_local_date;
use crate::users::Role;
use crate::users::directory::resolve_person;
use crate::validation::{check_field, require, validate_request};

const DURATION_UNTIL_DUE: TimeDelta = TimeDelta::days(14);

/// Creates the evaluation `evaluation_id` with `user` as its evaluator.
pub async fn start_evaluation(
    connection: &mut PgConnection,
    user: &CurrentUser,
    evaluation_id: Uuid,
    template_id: Uuid,
    request: &SaveEvaluationRequest,
) -> ApiResult<()> {
    if user.has_role(Role::Trainee) {
        return Err(ApiError::forbidden("a trainee cannot start an on-demand evaluation"));
    }
    validate_request(request)?;
    let subject_id = request.subject_id.ok_or_else(|| {
        ApiError::validation_failed(
            "subjectId",
            "Choose a trainee",
            "templateId requires subjectId",
        )
    })?;

    let evaluator = resolve_person(&mut *connection, user, "evaluatorId", user.id).await?;
    let subject = resolve_person(&mut *connection, user, "subjectId", subject_id).await?;
    check_field("subjectId", require(subject.has_role(Role::Trainee), "Choose a trainee"))?;
    let template = resolve_on_demand_template(
        connection,
        subject.program_id,
        template_id,
        request.question_set_id,
    )
    .await?;

    let title = format_title(&template, request.topic.as_deref());
    let assignment =
        build_assignment(user, &template, &title, EvaluationOrigin::Evaluator, request.observed_on);
    let evaluation = NewEvaluation {
        id: evaluation_id,
        ..build_evaluation(&template, &evaluator, Some(&subject))?
    };
    insert_evaluations(connection, &assignment, &[evaluation]).await?;
    Ok(())
}

pub fn build_assignment<'a>(
    user: &CurrentUser,
    template: &'a FormTemplate,
    title: &'a str,
    origin: EvaluationOrigin,
    observed_on: Option<NaiveDate>,
) -> Assignment<'a> {
    let now = Utc::now();
    Assignment {
        template,
        title,
        origin,
        due_at: now + DURATION_UNTIL_DUE,
        observed_on: observed_on.unwrap_or(get_local_date(now, user.time_zone)),
        conference_id: None,
    }
}

/// Without `question_set_id`, the template must be on demand now. With it, the template must have
/// offered that question set on demand at some time, and may have been edited or archived since.
pub async fn resolve_on_demand_template(
    connection: &mut PgConnection,
    program_id: Uuid,
    template_id: Uuid,
    question_set_id: Option<Uuid>,
) -> ApiResult<FormTemplate> {
    let offered_set_id = sqlx::query_scalar!(
        "SELECT offered.question_set_id
         FROM on_demand_question_sets AS offered
         JOIN templates ON templates.id = offered.template_id
         WHERE templates.id = $1 AND templates.program_id = $2
           AND offered.question_set_id =
               coalesce($3, (SELECT question_set_id FROM on_demand_templates WHERE id = $1))",
        template_id,
        program_id,
        question_set_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::validation_failed(
            "templateId",
            "This form isn’t available for feedback",
            format!("templateId {template_id} with questionSetId {question_set_id:?} is not on demand in program {program_id}"),
        )
    })?;

    Ok(FormTemplate {
        question_set_id: offered_set_id,
        is_anonymous: false,
        ..find_templates(connection, &[template_id]).await?.remove(0)
    })
}
