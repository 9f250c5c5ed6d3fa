use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::duty_hours::ShiftType;
use crate::validation::{require, validate_ids, validate_instant, validate_text};
use crate::verification::VerificationStatus;

pub const MAX_ENTRY_DURATION: TimeDelta = TimeDelta::hours(36);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DutyEntry {
    pub id: Uuid,
    pub user_id: Uuid,
    pub revision: i32,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub shift_type: ShiftType,
    pub status: VerificationStatus,
    pub rejection_reason: Option<String>,
    pub reviewer_name: Option<String>,
    pub reviewed_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SaveDutyEntryRequest {
    pub id: Uuid,
    pub write_id: Uuid,
    pub revision: i32,
    #[garde(custom(validate_instant))]
    pub start: DateTime<Utc>,
    /// After `start`, by at most 36 hours.
    #[garde(custom(validate_instant))]
    pub end: DateTime<Utc>,
    pub shift_type: ShiftType,
}

impl SaveDutyEntryRequest {
    pub fn validate_duration(&self) -> garde::Result {
        validate_end_after_start(self.start, self.end)?;
        require(self.end - self.start <= MAX_ENTRY_DURATION, "A shift can’t be longer than 36 h")
    }
}

/// Compares milliseconds, because instants that differ by nanoseconds are equal once stored.
fn validate_end_after_start(start: DateTime<Utc>, end: DateTime<Utc>) -> garde::Result {
    require(end.timestamp_millis() > start.timestamp_millis(), "The end must be after the start")
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct DutyEntryFilter {
    pub status: Option<VerificationStatus>,
    pub shift_type: Option<ShiftType>,
}

#[derive(Deserialize, ToSchema)]
pub struct DutyEntryReference {
    pub id: Uuid,
    /// The revision that the administrator read.
    pub revision: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ReviewDutyEntriesRequest {
    #[garde(custom(validate_ids))]
    pub entries: Vec<DutyEntryReference>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct RejectDutyEntryRequest {
    /// The revision that the administrator read.
    pub revision: i32,
    #[garde(custom(validate_text))]
    pub reason: String,
}
