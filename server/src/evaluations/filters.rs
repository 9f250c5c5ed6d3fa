//! The query parameters of evaluation lists.

use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::models::EvaluationStatus;

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Relation {
    Evaluator,
    Subject,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OwnEvaluationFilter {
    /// The caller's part in the evaluations; both by default.
    #[param(inline)]
    pub relation: Option<Relation>,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReviewQueue {
    /// Ready to acknowledge.
    Inbox,
    AwaitingSignature,
    /// Not submitted yet. Ordered by due date; every other list is newest first.
    Outstanding,
    Flagged,
    Completed,
    /// Declined or voided.
    Withdrawn,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ProgramEvaluationFilter {
    #[param(inline)]
    pub queue: Option<ReviewQueue>,
    pub status: Option<EvaluationStatus>,
    pub subject_id: Option<Uuid>,
}

impl ProgramEvaluationFilter {
    pub fn list_statuses(&self) -> Vec<EvaluationStatus> {
        use EvaluationStatus as Status;

        let mut statuses = match self.queue {
            Some(ReviewQueue::Inbox) => vec![Status::Submitted, Status::Signed],
            Some(ReviewQueue::AwaitingSignature) => vec![Status::Submitted],
            Some(ReviewQueue::Outstanding) => Status::UNFINISHED.to_vec(),
            Some(ReviewQueue::Flagged | ReviewQueue::Completed) => Status::COMPLETED.to_vec(),
            Some(ReviewQueue::Withdrawn) => Status::WITHDRAWN.to_vec(),
            None => {
                [Status::UNFINISHED.as_slice(), &Status::COMPLETED, &Status::WITHDRAWN].concat()
            }
        };
        statuses.retain(|status| self.status.is_none_or(|requested| requested == *status));
        statuses
    }

    pub fn get_awaiting_signature_filter(&self) -> Option<bool> {
        match self.queue {
            Some(ReviewQueue::Inbox) => Some(false),
            Some(ReviewQueue::AwaitingSignature) => Some(true),
            _ => None,
        }
    }
}
