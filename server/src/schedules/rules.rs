use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::Tz;

use super::models::{EntryContent, Rotation};
use super::requests::ScheduleEntryRequest;
use crate::error::{ApiError, ApiResult};
use crate::time_zones::{get_end_of_day, get_start_of_day};
use crate::validation::{check_field, require, trim_optional_text, validate_date_order};

/// Allows a block of home call, and refuses a mistyped month or year.
const MAX_DURATION_DAYS: i64 = 14;

/// Returns a rotation's `start_at` and `end_at`. `end_date` is inclusive.
pub fn get_rotation_instants(
    start_date: NaiveDate,
    end_date: NaiveDate,
    time_zone: Tz,
) -> (DateTime<Utc>, DateTime<Utc>) {
    (get_start_of_day(start_date, time_zone), get_end_of_day(end_date, time_zone))
}

/// Checks the times of a clinic, call or conference, and reports a failure on the field `end`.
pub fn validate_time_range(start: DateTime<Utc>, end: DateTime<Utc>) -> ApiResult<()> {
    let duration = end - start;
    // PostgreSQL drops nanoseconds, so instants that differ only in those would be stored equal.
    check_field("end", require(duration.num_seconds() > 0, "The end must be after the start"))?;

    let message = format!("The end must be within {MAX_DURATION_DAYS} days of the start");
    check_field("end", require(duration <= TimeDelta::days(MAX_DURATION_DAYS), &message))
}

/// Unwraps a field that the entry's `kind` makes mandatory.
pub fn require_value<T>(field: &str, value: Option<T>) -> ApiResult<T> {
    value.ok_or_else(|| {
        let detail = format!("{field} is required for this kind of entry");
        ApiError::validation_failed(field, "This can’t be blank", detail)
    })
}

pub fn build_shift_content(request: &ScheduleEntryRequest) -> ApiResult<EntryContent> {
    let title = require_value("title", request.title.as_deref())?;
    let start = require_value("start", request.start)?;
    let end = require_value("end", request.end)?;
    validate_time_range(start, end)?;

    Ok(EntryContent {
        kind: request.kind,
        title: title.trim().to_owned(),
        location: get_location(request),
        start,
        end,
        rotation_id: None,
        start_date: None,
        end_date: None,
    })
}

pub fn build_rotation_content(
    request: &ScheduleEntryRequest,
    rotation: Rotation,
    time_zone: Tz,
) -> ApiResult<EntryContent> {
    let start_date = require_value("startDate", request.start_date)?;
    let end_date = require_value("endDate", request.end_date)?;
    check_field("endDate", validate_date_order(start_date, end_date))?;

    let (start, end) = get_rotation_instants(start_date, end_date, time_zone);
    Ok(EntryContent {
        kind: request.kind,
        title: rotation.name,
        location: get_location(request),
        start,
        end,
        rotation_id: Some(rotation.id),
        start_date: Some(start_date),
        end_date: Some(end_date),
    })
}

fn get_location(request: &ScheduleEntryRequest) -> Option<String> {
    trim_optional_text(request.location.as_deref()).map(str::to_owned)
}
