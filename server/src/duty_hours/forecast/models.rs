use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::duty_hours::rules::{Finding, ShiftType};
use crate::users::directory::Person;
use crate::validation::{validate_ids, validate_instant};

/// The kinds of schedule entry that carry hours.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ScheduledShiftKind {
    Clinic,
    Call,
}

impl From<ScheduledShiftKind> for ShiftType {
    fn from(kind: ScheduledShiftKind) -> Self {
        match kind {
            ScheduledShiftKind::Clinic => Self::Regular,
            ScheduledShiftKind::Call => Self::Call,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduledShift {
    pub user_id: Uuid,
    pub kind: ScheduledShiftKind,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
}

/// A violation that would appear, or get worse, if the schedule were worked.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForecastWarning {
    pub user_id: Uuid,
    pub user_name: String,
    pub pgy_level: Option<i32>,
    #[serde(flatten)]
    pub finding: Finding,
    pub detail: String,
    /// The last scheduled shift that contributes to it.
    pub shift: ScheduledShift,
}

impl ForecastWarning {
    pub fn new(trainee: &Person, finding: Finding, shift: ScheduledShift) -> Self {
        Self {
            user_id: trainee.id,
            user_name: trainee.display_name.clone(),
            pgy_level: trainee.pgy_level,
            detail: finding.rule.format_detail(finding.measured_value, finding.limit_value),
            finding,
            shift,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ForecastPreviewRequest {
    #[garde(custom(validate_ids))]
    pub user_ids: Vec<Uuid>,
    pub kind: ScheduledShiftKind,
    #[garde(custom(validate_instant))]
    pub start: DateTime<Utc>,
    #[garde(custom(validate_instant))]
    pub end: DateTime<Utc>,
    /// The schedule entry that is being edited.
    pub excluded_entry_id: Option<Uuid>,
}
