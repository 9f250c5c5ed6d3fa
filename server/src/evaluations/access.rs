//! Who can read an evaluation, and which of its parts.

use super::models::{Evaluation, EvaluationOrigin, EvaluationStatus, EvaluationSummary};
use crate::auth::CurrentUser;

/// On an evaluation about themselves, an administrator has only a subject's rights.
pub fn can_review(user: &CurrentUser, evaluation: &EvaluationSummary) -> bool {
    user.get_administered_program_id() == Some(evaluation.program_id)
        && evaluation.subject_id != Some(user.id)
}

pub fn can_read(user: &CurrentUser, evaluation: &EvaluationSummary) -> bool {
    let is_declined_request = evaluation.origin == EvaluationOrigin::Request
        && evaluation.status == EvaluationStatus::Declined;
    let is_open_to_subject =
        (evaluation.status.is_completed() || is_declined_request) && !evaluation.is_anonymous;

    evaluation.evaluator_id == user.id
        || can_review(user, evaluation)
        || (evaluation.subject_id == Some(user.id) && is_open_to_subject)
}

pub fn redact_summary(user: &CurrentUser, mut evaluation: EvaluationSummary) -> EvaluationSummary {
    if can_review(user, &evaluation) {
        return evaluation;
    }

    evaluation.flag_comment = None;
    if evaluation.evaluator_id != user.id {
        evaluation.review_comment = None;
    }
    evaluation
}

pub fn redact_answers(user: &CurrentUser, mut evaluation: Evaluation) -> Evaluation {
    if evaluation.summary.submitted_at.is_none() && evaluation.summary.evaluator_id != user.id {
        evaluation.answers.clear();
    }
    evaluation
}
