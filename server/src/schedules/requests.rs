use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::models::ScheduleKind;
use super::rules::{get_end_of_day, validate_date_order};
use crate::error::ApiResult;
use crate::time_zones::get_start_of_day;
use crate::validation::{
    validate_date, validate_ids, validate_instant, validate_name, validate_optional_name,
    validate_request,
};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DateRangeQuery {
    /// The first date, in the program's time zone.
    #[garde(inner(custom(validate_date)))]
    pub from: Option<NaiveDate>,
    /// The last date, inclusive.
    #[garde(inner(custom(validate_date)))]
    pub to: Option<NaiveDate>,
}

/// A half-open range. An absent end is unbounded.
#[derive(Clone, Copy)]
pub struct TimeBounds {
    pub start: Option<DateTime<Utc>>,
    pub end: Option<DateTime<Utc>>,
}

impl DateRangeQuery {
    pub fn parse(&self, time_zone: Tz) -> ApiResult<TimeBounds> {
        validate_request(self)?;
        if let (Some(from), Some(to)) = (self.from, self.to) {
            validate_date_order("to", from, to)?;
        }

        Ok(TimeBounds {
            start: self.from.map(|date| get_start_of_day(date, time_zone)),
            end: self.to.map(|date| get_end_of_day(date, time_zone)),
        })
    }
}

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
