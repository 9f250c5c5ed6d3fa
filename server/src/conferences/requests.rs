use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::validation::{
    validate_date, validate_ids, validate_instant, validate_name, validate_optional_name,
    validate_range,
};

const CME_CREDIT_HOURS_RANGE: RangeInclusive<f64> = 0.25..=100.0;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ConferenceDetails {
    #[garde(custom(validate_name))]
    pub title: String,
    #[garde(inner(custom(validate_optional_name)))]
    pub topic: Option<String>,
    #[garde(inner(custom(validate_optional_name)))]
    pub speaker: Option<String>,
    #[garde(custom(validate_name))]
    pub location: String,
    #[garde(custom(validate_instant))]
    pub start: DateTime<Utc>,
    #[garde(custom(validate_instant))]
    pub end: DateTime<Utc>,
    /// A template of kind `cme`. Give it together with `cmeCreditHours`, or neither.
    pub cme_template_id: Option<Uuid>,
    #[garde(inner(custom(validate_range(CME_CREDIT_HOURS_RANGE))))]
    pub cme_credit_hours: Option<f64>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateConferenceRequest {
    // The handler validates it, because `dive` would prefix each error's field with "details.".
    #[garde(skip)]
    #[serde(flatten)]
    pub details: ConferenceDetails,
    /// Repeats the conference weekly up to this date, inclusive.
    #[garde(inner(custom(validate_date)))]
    pub repeat_until: Option<NaiveDate>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateConferenceRequest {
    #[serde(flatten)]
    pub details: ConferenceDetails,
    /// Also changes the later conferences of the series, except their topics and speakers.
    #[serde(default)]
    pub includes_following: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancelConferenceRequest {
    /// Also cancels the later conferences of the series.
    #[serde(default)]
    pub includes_following: bool,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConferencePeriod {
    /// Not over yet, or still open for check-in; earliest first.
    Upcoming,
    /// Check-in has opened; latest first.
    Held,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ConferencePeriodQuery {
    /// Without it, every conference, latest first.
    #[param(inline)]
    pub period: Option<ConferencePeriod>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct AttendeeQuery {
    /// The caller by default. Administrators can name a member of their program.
    pub user_id: Option<Uuid>,
}

/// Either `sessionId` and `qrToken` from the QR code, or the typed `code`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CheckInRequest {
    pub session_id: Option<Uuid>,
    #[garde(inner(custom(validate_optional_name)))]
    pub qr_token: Option<String>,
    #[garde(inner(custom(validate_optional_name)))]
    pub code: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordAttendanceRequest {
    #[garde(custom(validate_ids))]
    pub user_ids: Vec<Uuid>,
}
