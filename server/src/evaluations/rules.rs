//! The state flow: assigned, draft, submitted, signed where required, acknowledged.

use super::EvaluationStatus::*;
use super::models::{EvaluationOrigin, EvaluationSummary};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};

pub fn validate_save(evaluation: &EvaluationSummary) -> ApiResult<()> {
    if !evaluation.status.is_unfinished() {
        return Err(build_state_error(ErrorCode::RecordLocked, evaluation, "save"));
    }
    Ok(())
}

/// Only a draft that the evaluator started, and that nobody else has read, can be deleted.
pub fn validate_discard(evaluation: &EvaluationSummary) -> ApiResult<()> {
    validate_save(evaluation)?;

    if evaluation.origin != EvaluationOrigin::Evaluator || evaluation.review_comment.is_some() {
        return Err(ApiError::new(
            ErrorCode::InvalidTransition,
            "This evaluation can be declined, but not discarded",
            format!("evaluation {} was assigned, requested or returned", evaluation.id),
        ));
    }
    Ok(())
}

pub fn validate_signature(
    evaluation: &EvaluationSummary,
    user: &CurrentUser,
    read_revision: i32,
) -> ApiResult<()> {
    if evaluation.subject_id != Some(user.id) {
        return Err(ApiError::forbidden(format!(
            "only the subject can sign evaluation {}",
            evaluation.id
        )));
    }
    validate_transition(evaluation, "sign", is_awaiting_signature(evaluation))?;

    if read_revision != evaluation.revision {
        return Err(ApiError::new(
            ErrorCode::RevisionConflict,
            "This evaluation has changed. Read it again before you sign.",
            format!("revision {read_revision} is not the stored revision {}", evaluation.revision),
        ));
    }
    Ok(())
}

pub fn validate_acknowledgement(evaluation: &EvaluationSummary) -> ApiResult<()> {
    let is_ready =
        matches!(evaluation.status, Submitted | Signed) && !is_awaiting_signature(evaluation);
    validate_transition(evaluation, "acknowledge", is_ready)
}

pub fn validate_return(evaluation: &EvaluationSummary) -> ApiResult<()> {
    validate_transition(evaluation, "return", evaluation.status == Submitted)
}

pub fn validate_flag(evaluation: &EvaluationSummary) -> ApiResult<()> {
    validate_transition(evaluation, "flag", evaluation.status.is_completed())
}

pub fn validate_void(evaluation: &EvaluationSummary) -> ApiResult<()> {
    validate_transition(evaluation, "void", evaluation.status != Voided)
}

pub fn validate_due_date_change(evaluation: &EvaluationSummary) -> ApiResult<()> {
    validate_transition(evaluation, "reschedule", evaluation.status.is_unfinished())
}

fn is_awaiting_signature(evaluation: &EvaluationSummary) -> bool {
    evaluation.status == Submitted && evaluation.requires_subject_signature
}

fn validate_transition(
    evaluation: &EvaluationSummary,
    action: &str,
    is_allowed: bool,
) -> ApiResult<()> {
    if is_allowed {
        Ok(())
    } else {
        Err(build_state_error(ErrorCode::InvalidTransition, evaluation, action))
    }
}

fn build_state_error(code: ErrorCode, evaluation: &EvaluationSummary, action: &str) -> ApiError {
    let message = match evaluation.status {
        Assigned | Draft => "This evaluation hasn’t been submitted yet",
        Returned => "This evaluation was returned to its evaluator",
        Submitted if is_awaiting_signature(evaluation) => {
            "This evaluation is submitted and waiting for a signature"
        }
        Submitted => "This evaluation has already been submitted",
        Signed => "This evaluation has already been signed",
        Acknowledged => "This evaluation has already been acknowledged",
        Declined => "This evaluation was declined",
        Voided => "This evaluation was voided",
    };
    let detail =
        format!("cannot {action} evaluation {} in status {:?}", evaluation.id, evaluation.status);
    ApiError::new(code, message, detail)
}
