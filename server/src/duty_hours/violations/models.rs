use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::duty_hours::rules::{DutyRule, Finding};
use crate::validation::validate_optional_text;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Violation {
    pub id: Uuid,
    pub user_id: Uuid,
    pub user_name: String,
    pub pgy_level: Option<i32>,
    #[serde(flatten)]
    pub finding: Finding,
    pub detail: String,
    pub explanation: Option<String>,
    pub reviewed: bool,
    pub reviewer_name: Option<String>,
    pub reviewed_at: Option<DateTime<Utc>>,
    /// `measuredValue` at the review. A worse value reopens the violation.
    pub reviewed_value: Option<f64>,
    /// A reviewed violation that no longer holds.
    pub is_resolved: bool,
}

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ViolationFilter {
    pub user_id: Option<Uuid>,
    pub rule: Option<DutyRule>,
    pub reviewed: Option<bool>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ViolationExplanationRequest {
    /// Blank text removes the explanation.
    #[garde(custom(validate_optional_text))]
    pub explanation: String,
}

/// A finding to store under `id`, which is new or the id of the violation that it continues.
pub struct ViolationWrite {
    pub id: Uuid,
    pub finding: Finding,
    /// Set for a new or reopened violation.
    pub requires_review: bool,
}
