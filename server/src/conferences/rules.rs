use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::Tz;

use super::models::Conference;
use super::requests::ConferenceDetails;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::schedules::validate_time_range;
use crate::time_zones::{get_local_date, resolve_local_time};
use crate::validation::{check_field, require, validate_request};

const MAX_REPEAT_WEEK_COUNT: i64 = 52;

pub fn validate_details(details: &ConferenceDetails) -> ApiResult<()> {
    validate_request(details)?;
    validate_time_range(details.start, details.end)?;

    let has_template = details.cme_template_id.is_some();
    let has_credit = details.cme_credit_hours.is_some();
    check_field("cmeTemplateId", require(has_template || !has_credit, "Choose a CME form"))?;
    check_field("cmeCreditHours", require(has_credit || !has_template, "Enter the credit hours"))
}

pub fn validate_not_cancelled(conference: &Conference) -> ApiResult<()> {
    if conference.is_cancelled {
        let detail = format!("conference {} is cancelled", conference.id);
        return Err(ApiError::new(
            ErrorCode::RecordLocked,
            "This conference was cancelled",
            detail,
        ));
    }
    Ok(())
}

pub fn validate_check_in(conference: &Conference, now: DateTime<Utc>) -> ApiResult<()> {
    if conference.attended_at.is_some() {
        return Err(build_already_checked_in_error(conference));
    }
    if conference.is_cancelled || !conference.check_in_window.contains(now) {
        let detail = format!("check-in to conference {} is closed at {now}", conference.id);
        return Err(ApiError::new(ErrorCode::CheckInNotOpen, "Check-in is not open", detail));
    }
    Ok(())
}

pub fn build_already_checked_in_error(conference: &Conference) -> ApiError {
    let detail = format!("the caller's attendance at conference {} exists", conference.id);
    ApiError::new(ErrorCode::AlreadyCheckedIn, "Already checked in", detail)
}

/// Returns `first_start`, and the same local time in each later week up to `repeat_until`.
pub fn list_weekly_starts(
    first_start: DateTime<Utc>,
    repeat_until: Option<NaiveDate>,
    time_zone: Tz,
) -> ApiResult<Vec<DateTime<Utc>>> {
    let first_date = get_local_date(first_start, time_zone);
    let last_date = repeat_until.unwrap_or(first_date);
    let week_count = (last_date - first_date).num_weeks();
    check_field(
        "repeatUntil",
        require(
            last_date >= first_date && week_count <= MAX_REPEAT_WEEK_COUNT,
            "Choose a date within a year after the first conference",
        ),
    )?;

    let later_starts = (1..=week_count).map(|week_offset| {
        move_to_date(first_start, first_date + TimeDelta::weeks(week_offset), time_zone)
    });
    Ok(std::iter::once(first_start).chain(later_starts).collect())
}

/// When a conference moves from `previous_start` to `new_start`, returns where the later one at
/// `following_start` goes: as many days on, at the new local time.
pub fn get_moved_start(
    following_start: DateTime<Utc>,
    previous_start: DateTime<Utc>,
    new_start: DateTime<Utc>,
    time_zone: Tz,
) -> DateTime<Utc> {
    let date_offset =
        get_local_date(new_start, time_zone) - get_local_date(previous_start, time_zone);
    move_to_date(new_start, get_local_date(following_start, time_zone) + date_offset, time_zone)
}

fn move_to_date(instant: DateTime<Utc>, date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    resolve_local_time(date.and_time(instant.with_timezone(&time_zone).time()), time_zone)
}
