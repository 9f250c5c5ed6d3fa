//! The audit rows, change events and notifications that follow a change to an evaluation.

use uuid::Uuid;

use super::models::{EvaluationOrigin, EvaluationSummary};
use crate::audit::{self, Action};
use crate::auth::CurrentUser;
use crate::changes::{Audience, Resource};
use crate::database::Transaction;
use crate::notifications::{
    NewNotification, NotificationKind, insert_notification, insert_notifications,
};
use crate::templates::questions::TemplateKind;
use crate::users::directory::list_administrator_ids;

/// Audits `action` in the evaluation's program and publishes the change.
pub async fn record_action(
    transaction: &mut Transaction,
    actor: &CurrentUser,
    action: Action,
    evaluation: &EvaluationSummary,
) -> sqlx::Result<()> {
    publish_change(transaction, evaluation);
    audit::insert_program_events(
        transaction,
        evaluation.program_id,
        Some(actor.id),
        action,
        &[evaluation.id],
    )
    .await
}

/// The subject gets no event for an anonymous evaluation: its timing could identify the author.
pub fn publish_change(transaction: &mut Transaction, evaluation: &EvaluationSummary) {
    let administrators = Audience::Administrators {
        program_id: evaluation.program_id,
        excluded_user_id: evaluation.subject_id,
    };
    transaction.publish_change(Resource::Evaluations, administrators);
    transaction.publish_change(Resource::Evaluations, Audience::User(evaluation.evaluator_id));

    if let Some(subject_id) = get_informed_subject_id(evaluation) {
        transaction.publish_change(Resource::Evaluations, Audience::User(subject_id));
    }
}

pub async fn notify_assignments(
    transaction: &mut Transaction,
    evaluations: &[EvaluationSummary],
) -> sqlx::Result<()> {
    let notifications = evaluations.iter().map(|evaluation| {
        let (kind, title) = match (evaluation.kind, evaluation.origin) {
            (TemplateKind::Cme, _) => (NotificationKind::CmeAssigned, "CME evaluation to complete"),
            (_, EvaluationOrigin::Request) => {
                (NotificationKind::EvaluationRequested, "Feedback requested")
            }
            _ => (NotificationKind::EvaluationAssigned, "Evaluation to complete"),
        };
        build_notification(evaluation, evaluation.evaluator_id, kind, title)
    });
    insert_notifications(transaction, notifications.collect()).await
}

pub async fn notify_submission(
    transaction: &mut Transaction,
    evaluation: &EvaluationSummary,
) -> sqlx::Result<()> {
    let mut notifications: Vec<_> = list_reviewer_ids(transaction, evaluation)
        .await?
        .into_iter()
        .map(|id| {
            build_notification(
                evaluation,
                id,
                NotificationKind::EvaluationCompleted,
                "Evaluation completed",
            )
        })
        .collect();

    if let Some(subject_id) = get_informed_subject_id(evaluation) {
        let (kind, title) = if evaluation.requires_subject_signature {
            (NotificationKind::EvaluationReadyToSign, "Evaluation ready to sign")
        } else {
            (NotificationKind::EvaluationReceived, "New feedback for you")
        };
        notifications.push(build_notification(evaluation, subject_id, kind, title));
    }
    insert_notifications(transaction, notifications).await
}

pub async fn notify_return(
    transaction: &mut Transaction,
    evaluation: &EvaluationSummary,
) -> sqlx::Result<()> {
    let kind = NotificationKind::EvaluationReturned;
    let notification =
        build_notification(evaluation, evaluation.evaluator_id, kind, "Evaluation returned to you");
    insert_notification(transaction, notification).await
}

/// Tells whoever asked for the evaluation: its subject, or the administrators.
pub async fn notify_decline(
    transaction: &mut Transaction,
    evaluation: &EvaluationSummary,
) -> sqlx::Result<()> {
    let (recipient_ids, title) = match evaluation.origin {
        EvaluationOrigin::Request => {
            (Vec::from_iter(evaluation.subject_id), "Feedback request declined")
        }
        EvaluationOrigin::Assignment => {
            (list_reviewer_ids(transaction, evaluation).await?, "Evaluation declined")
        }
        EvaluationOrigin::Evaluator | EvaluationOrigin::Attendance => return Ok(()),
    };

    let notifications = recipient_ids
        .into_iter()
        .map(|id| build_notification(evaluation, id, NotificationKind::EvaluationDeclined, title));
    insert_notifications(transaction, notifications.collect()).await
}

/// Lists the program's administrators, without the evaluation's subject and evaluator.
async fn list_reviewer_ids(
    transaction: &mut Transaction,
    evaluation: &EvaluationSummary,
) -> sqlx::Result<Vec<Uuid>> {
    let mut administrator_ids =
        list_administrator_ids(&mut **transaction, evaluation.program_id, evaluation.subject_id)
            .await?;
    administrator_ids.retain(|id| *id != evaluation.evaluator_id);
    Ok(administrator_ids)
}

fn get_informed_subject_id(evaluation: &EvaluationSummary) -> Option<Uuid> {
    evaluation.subject_id.filter(|id| !evaluation.is_anonymous && *id != evaluation.evaluator_id)
}

fn build_notification(
    evaluation: &EvaluationSummary,
    user_id: Uuid,
    kind: NotificationKind,
    title: &str,
) -> NewNotification {
    let other_name = if evaluation.subject_id == Some(user_id) {
        Some(&evaluation.evaluator_name).filter(|_| evaluation.evaluator_id != user_id)
    } else {
        evaluation.subject_name.as_ref()
    };
    let body = match other_name {
        Some(name) => format!("{} · {name}", evaluation.title),
        None => evaluation.title.clone(),
    };
    NewNotification { user_id, kind, record_id: evaluation.id, title: title.to_owned(), body }
}
