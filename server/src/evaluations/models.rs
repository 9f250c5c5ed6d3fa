use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::templates::questions::{Answer, Answers, Question, TemplateKind};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "evaluation_status", rename_all = "snake_case")]
pub enum EvaluationStatus {
    Assigned,
    Draft,
    Returned,
    Submitted,
    Signed,
    Acknowledged,
    Declined,
    Voided,
}

impl EvaluationStatus {
    pub const UNFINISHED: [Self; 3] = [Self::Assigned, Self::Draft, Self::Returned];
    pub const COMPLETED: [Self; 3] = [Self::Submitted, Self::Signed, Self::Acknowledged];
    pub const WITHDRAWN: [Self; 2] = [Self::Declined, Self::Voided];

    pub fn is_unfinished(self) -> bool {
        Self::UNFINISHED.contains(&self)
    }

    pub fn is_completed(self) -> bool {
        Self::COMPLETED.contains(&self)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "evaluation_origin", rename_all = "snake_case")]
pub enum EvaluationOrigin {
    Assignment,
    Request,
    Evaluator,
    Attendance,
}

/// An evaluation without its questions and answers.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EvaluationSummary {
    pub id: Uuid,
    pub program_id: Uuid,
    pub template_id: Option<Uuid>,
    pub title: String,
    pub kind: TemplateKind,
    pub origin: EvaluationOrigin,
    pub requires_subject_signature: bool,
    pub is_anonymous: bool,
    pub evaluator_id: Uuid,
    pub evaluator_name: String,
    pub subject_id: Option<Uuid>,
    pub subject_name: Option<String>,
    pub subject_pgy_level: Option<i32>,
    pub status: EvaluationStatus,
    pub revision: i32,
    pub due_at: DateTime<Utc>,
    pub observed_on: NaiveDate,
    pub created_at: DateTime<Utc>,
    pub submitted_at: Option<DateTime<Utc>>,
    pub signed_at: Option<DateTime<Utc>>,
    pub signature_comment: Option<String>,
    pub acknowledged_at: Option<DateTime<Utc>>,
    pub acknowledged_by_name: Option<String>,
    /// Why an administrator returned it. Not shown to the subject.
    pub review_comment: Option<String>,
    /// Set while the evaluation is flagged. Shown to administrators only.
    pub flag_comment: Option<String>,
    pub decline_reason: Option<String>,
    pub void_reason: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct Evaluation {
    #[serde(flatten)]
    pub summary: EvaluationSummary,
    pub questions: Vec<Question>,
    /// By question id. Until submission, empty for everyone but the evaluator.
    #[schema(value_type = HashMap<String, Answer>)]
    pub answers: Answers,
}
