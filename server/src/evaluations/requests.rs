use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::templates::questions::{Answer, RequestAnswers};
use crate::validation::{
    validate_date, validate_ids, validate_instant, validate_optional_name, validate_optional_text,
    validate_text,
};

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SaveStatus {
    Draft,
    Submitted,
    Declined,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SaveEvaluationRequest {
    pub write_id: Uuid,
    pub revision: i32,
    #[schema(value_type = HashMap<String, Answer>)]
    pub answers: RequestAnswers,
    pub status: SaveStatus,
    /// Required with the status `declined`.
    pub decline_reason: Option<String>,
    /// With `subjectId`, starts an on-demand evaluation if the id is new.
    pub template_id: Option<Uuid>,
    pub subject_id: Option<Uuid>,
    /// The version of the template that was answered. Defaults to the current one.
    pub question_set_id: Option<Uuid>,
    /// What was observed, such as a procedure. It is appended to the title.
    #[garde(inner(custom(validate_optional_name)))]
    pub topic: Option<String>,
    /// Defaults to today.
    #[garde(inner(custom(validate_date)))]
    pub observed_on: Option<NaiveDate>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct SignRequest {
    /// The revision that the subject read.
    pub revision: i32,
    #[garde(inner(custom(validate_optional_text)))]
    pub comment: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct AssignEvaluationsRequest {
    pub template_id: Uuid,
    #[garde(custom(validate_ids))]
    pub evaluator_ids: Vec<Uuid>,
    pub subject_id: Option<Uuid>,
    #[garde(custom(validate_instant))]
    pub due_at: DateTime<Utc>,
    /// Decides the review period. Defaults to the due date.
    #[garde(inner(custom(validate_date)))]
    pub observed_on: Option<NaiveDate>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DueDateRequest {
    #[garde(custom(validate_instant))]
    pub due_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ReviewCommentRequest {
    #[garde(custom(validate_text))]
    pub comment: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct AcknowledgeEvaluationsRequest {
    #[garde(custom(validate_ids))]
    pub ids: Vec<Uuid>,
}
