//! Creates evaluations from a template, and fixes their anonymity and need for a signature.

use chrono::{DateTime, NaiveDate, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{EvaluationOrigin, EvaluationSummary};
use super::{events, queries};
use crate::audit::{self, Action};
use crate::auth::CurrentUser;
use crate::database::Transaction;
use crate::error::ApiResult;
use crate::milestones::resolve_question_set_id;
use crate::templates::FormTemplate;
use crate::templates::questions::TemplateKind;
use crate::users::Role;
use crate::users::directory::Person;
use crate::validation::{check_field, require, trim_optional_text};

/// What the evaluations of one assignment share.
pub struct Assignment<'a> {
    pub template: &'a FormTemplate,
    pub title: &'a str,
    pub origin: EvaluationOrigin,
    pub due_at: DateTime<Utc>,
    pub observed_on: NaiveDate,
    pub conference_id: Option<Uuid>,
}

pub struct NewEvaluation {
    pub id: Uuid,
    pub evaluator_id: Uuid,
    pub subject_id: Option<Uuid>,
    pub is_anonymous: bool,
    pub requires_subject_signature: bool,
}

/// `topic` says what the evaluation covers, such as a procedure or a rotation.
pub fn format_title(template: &FormTemplate, topic: Option<&str>) -> String {
    match trim_optional_text(topic) {
        Some(topic) => format!("{}: {topic}", template.name),
        None => template.name.clone(),
    }
}

pub fn build_evaluation(
    template: &FormTemplate,
    evaluator: &Person,
    subject: Option<&Person>,
) -> ApiResult<NewEvaluation> {
    check_field(
        "templateId",
        require(template.kind != TemplateKind::Quiz, "Choose an evaluation form, not a quiz"),
    )?;

    let is_self_assessment = template.kind == TemplateKind::SelfAssessment;
    let subject = if is_self_assessment { Some(evaluator) } else { subject };
    let subject_id = subject.map(|subject| subject.id);
    check_field(
        "evaluatorIds",
        require(
            is_self_assessment || subject_id != Some(evaluator.id),
            "People can’t evaluate themselves with this form",
        ),
    )?;
    check_field(
        if is_self_assessment { "evaluatorIds" } else { "subjectId" },
        require(
            subject.is_none_or(|subject| subject.program_id == template.program_id),
            "The person evaluated must be in the form’s program",
        ),
    )?;

    let is_about_faculty = subject
        .is_some_and(|subject| subject.has_role(Role::Faculty) && !subject.has_role(Role::Trainee));
    let is_upward = is_about_faculty && evaluator.has_role(Role::Trainee);
    let is_anonymous = !is_self_assessment && (template.is_anonymous || is_upward);
    let can_be_signed = subject.is_some() && !is_self_assessment && !is_anonymous;

    Ok(NewEvaluation {
        id: Uuid::new_v4(),
        evaluator_id: evaluator.id,
        subject_id,
        is_anonymous,
        requires_subject_signature: template.requires_subject_signature && can_be_signed,
    })
}

/// Creates those of the evaluations that do not exist yet, and notifies their evaluators.
/// Returns the ids of the created ones.
pub async fn assign_evaluations(
    transaction: &mut Transaction,
    assignment: &Assignment<'_>,
    evaluations: &[NewEvaluation],
) -> sqlx::Result<Vec<Uuid>> {
    let created_ids = insert_evaluations(transaction, assignment, evaluations).await?;

    let created_evaluations = queries::load_summaries(&mut **transaction, &created_ids).await?;
    events::notify_assignments(transaction, &created_evaluations).await?;
    for evaluation in &created_evaluations {
        events::publish_change(transaction, evaluation);
    }
    Ok(created_ids)
}

/// Assigns and audits. Returns the evaluations that `admin` can read, new and existing ones alike,
/// so that a repeated request gets the same response.
pub async fn assign_as_admin(
    transaction: &mut Transaction,
    admin: &CurrentUser,
    assignment: &Assignment<'_>,
    evaluations: &[NewEvaluation],
) -> sqlx::Result<Vec<EvaluationSummary>> {
    let created_ids = assign_evaluations(transaction, assignment, evaluations).await?;
    audit::insert_events(transaction, admin, Action::AssignEvaluation, &created_ids).await?;

    let assigned_ids = list_assigned_ids(transaction, assignment, evaluations).await?;
    queries::find_summaries(&mut **transaction, admin, &assigned_ids).await
}

/// Skips an evaluation that a unique index identifies as a duplicate.
pub async fn insert_evaluations(
    connection: &mut PgConnection,
    assignment: &Assignment<'_>,
    evaluations: &[NewEvaluation],
) -> sqlx::Result<Vec<Uuid>> {
    let template = assignment.template;
    let question_set_id = resolve_question_set_id(connection, template).await?;
    sqlx::query_scalar!(
        "INSERT INTO evaluations (
             program_id, template_id, kind, question_set_id, title, origin, due_at, observed_on,
             conference_id, id, evaluator_id, subject_id, is_anonymous, requires_subject_signature
         )
         SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, item.*
         FROM unnest($10::uuid[], $11::uuid[], $12::uuid[], $13::boolean[], $14::boolean[])
             AS item (id, evaluator_id, subject_id, is_anonymous, requires_subject_signature)
         ORDER BY item.evaluator_id, item.subject_id
         ON CONFLICT DO NOTHING
         RETURNING id",
        template.program_id,
        template.id,
        template.kind as TemplateKind,
        question_set_id,
        assignment.title,
        assignment.origin as EvaluationOrigin,
        assignment.due_at,
        assignment.observed_on,
        assignment.conference_id,
        &evaluations.iter().map(|item| item.id).collect_vec(),
        &evaluations.iter().map(|item| item.evaluator_id).collect_vec(),
        evaluations.iter().map(|item| item.subject_id).collect_vec() as _,
        &evaluations.iter().map(|item| item.is_anonymous).collect_vec(),
        &evaluations.iter().map(|item| item.requires_subject_signature).collect_vec()
    )
    .fetch_all(connection)
    .await
}

async fn list_assigned_ids(
    connection: &mut PgConnection,
    assignment: &Assignment<'_>,
    evaluations: &[NewEvaluation],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT evaluations.id
         FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS pair (evaluator_id, subject_id, position)
         JOIN evaluations ON evaluations.evaluator_id = pair.evaluator_id
                         AND evaluations.subject_id IS NOT DISTINCT FROM pair.subject_id
         WHERE template_id = $3 AND due_at = $4 AND observed_on = $5
           AND origin = 'assignment' AND status <> 'voided'
         ORDER BY pair.position",
        &evaluations.iter().map(|item| item.evaluator_id).collect_vec(),
        evaluations.iter().map(|item| item.subject_id).collect_vec() as _,
        assignment.template.id,
        assignment.due_at,
        assignment.observed_on
    )
    .fetch_all(connection)
    .await
}
