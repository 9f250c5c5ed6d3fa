use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::models::ScheduleKind;
use crate::validation::{
    validate_date, validate_ids, validate_instant, validate_name, validate_optional_name,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ProgramScheduleFilter {
    pub user_id: Option<Uuid>,
    pub kind: Option<ScheduleKind>,
    pub rotation_id: Option<Uuid>,
}

/// Clinic and call take `title`, `start` and `end`. A rotation takes `rotationId`, `startDate`
/// and `endDate`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ScheduleEntryRequest {
    pub kind: ScheduleKind,
    #[garde(inner(custom(validate_name)))]
    pub title: Option<String>,
    #[garde(inner(custom(validate_optional_name)))]
    pub location: Option<String>,
    #[garde(inner(custom(validate_instant)))]
    pub start: Option<DateTime<Utc>>,
    #[garde(inner(custom(validate_instant)))]
    pub end: Option<DateTime<Utc>>,
    pub rotation_id: Option<Uuid>,
    #[garde(inner(custom(validate_date)))]
    pub start_date: Option<NaiveDate>,
    /// Inclusive.
    #[garde(inner(custom(validate_date)))]
    pub end_date: Option<NaiveDate>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateScheduleEntriesRequest {
    #[garde(custom(validate_ids))]
    pub user_ids: Vec<Uuid>,
    // The handler validates it, because `dive` would prefix each error's field with "entry.".
    #[garde(skip)]
    #[serde(flatten)]
    pub entry: ScheduleEntryRequest,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct RotationRequest {
    #[garde(custom(validate_name))]
    pub name: String,
}
