//! Keeps CME evaluations in step with attendance.

use chrono::{TimeDelta, Utc};
use itertools::Itertools;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::Conference;
use super::queries;
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::Resource;
use crate::database::Transaction;
use crate::error::ApiResult;
use crate::evaluations::EvaluationOrigin;
use crate::evaluations::assignment::{Assignment, assign_evaluations, build_evaluation};
use crate::templates::queries::{find_templates, resolve_template};
use crate::templates::questions::TemplateKind;
use crate::time_zones::{get_local_date, parse_stored_time_zone};
use crate::users::Role;
use crate::users::directory::{Person, find_people};
use crate::validation::{check_field, require};

const DURATION_UNTIL_DUE: TimeDelta = TimeDelta::days(14);

pub async fn validate_template(
    executor: impl PgExecutor<'_>,
    admin: &AdminUser,
    template_id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(template_id) = template_id else {
        return Ok(());
    };
    let template =
        resolve_template(executor, admin.program_id, "cmeTemplateId", template_id).await?;
    check_field("cmeTemplateId", require(template.kind == TemplateKind::Cme, "Choose a CME form"))
}

/// Assigns the conference's CME evaluation, once, to each attendee who is not a trainee.
pub async fn assign_to_attendees(
    transaction: &mut Transaction,
    conference: &Conference,
    attendees: &[Person],
) -> ApiResult<()> {
    let evaluators = attendees
        .iter()
        .filter(|person| person.is_active && !person.has_role(Role::Trainee))
        .collect_vec();
    let Some(template_id) = conference.cme_template_id.filter(|_| !evaluators.is_empty()) else {
        return Ok(());
    };

    let template = find_templates(&mut **transaction, &[template_id]).await?.remove(0);
    let evaluations: Vec<_> = evaluators
        .into_iter()
        .map(|evaluator| build_evaluation(&template, evaluator, None))
        .try_collect()?;
    let assignment = Assignment {
        template: &template,
        title: &conference.title,
        origin: EvaluationOrigin::Attendance,
        due_at: conference.end.max(Utc::now()) + DURATION_UNTIL_DUE,
        observed_on: get_local_date(
            conference.start,
            parse_stored_time_zone(&conference.time_zone)?,
        ),
        conference_id: Some(conference.id),
    };
    assign_evaluations(transaction, &assignment, &evaluations).await?;
    Ok(())
}

/// After a change of template: replaces unfinished evaluations, and leaves submitted ones.
pub async fn reassign_evaluations(
    transaction: &mut Transaction,
    admin: &AdminUser,
    conference_id: Uuid,
) -> ApiResult<()> {
    let reason = "The conference’s CME form was changed";
    void_obsolete_evaluations(transaction, admin, &[conference_id], reason).await?;

    let attendee_ids = sqlx::query_scalar!(
        "SELECT user_id
         FROM attendance
         WHERE conference_id = $1",
        conference_id
    )
    .fetch_all(&mut **transaction)
    .await?;
    let attendees = find_people(&mut **transaction, admin, &attendee_ids).await?;
    let conference = queries::load_conference(&mut **transaction, admin, conference_id).await?;
    assign_to_attendees(transaction, &conference, &attendees).await
}

/// Voids the unfinished evaluations whose conference is cancelled, whose template is no longer the
/// conference's, or whose evaluator has no attendance. Users read `reason`.
pub async fn void_obsolete_evaluations(
    transaction: &mut Transaction,
    admin: &AdminUser,
    conference_ids: &[Uuid],
    reason: &str,
) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        "UPDATE evaluations
         SET status = 'voided', void_reason = $2
         FROM conferences
         WHERE conferences.id = evaluations.conference_id AND conferences.id = ANY($1)
           AND status IN ('assigned', 'draft', 'returned')
           AND (is_cancelled
                OR template_id IS DISTINCT FROM cme_template_id
                OR NOT EXISTS (
                    SELECT FROM attendance
                    WHERE attendance.conference_id = conferences.id AND user_id = evaluator_id
                ))
         RETURNING evaluations.id, evaluator_id",
        conference_ids,
        reason
    )
    .fetch_all(&mut **transaction)
    .await?;

    for row in &rows {
        transaction.publish_owned_change(Resource::Evaluations, row.evaluator_id, admin.program_id);
    }
    let voided_ids = rows.iter().map(|row| row.id).collect_vec();
    audit::insert_events(transaction, admin, Action::VoidEvaluation, &voided_ids).await
}
