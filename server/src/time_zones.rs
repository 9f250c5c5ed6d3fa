//! Conversions between instants and a program's calendar.

use chrono::{
    DateTime, Days, NaiveDate, NaiveDateTime, NaiveTime, Offset, TimeDelta, TimeZone, Utc,
};
use chrono_tz::Tz;

use crate::error::{ApiError, ApiResult};

/// Parses a `programs.time_zone` value, which was validated when it was stored.
pub fn parse_stored_time_zone(name: &str) -> ApiResult<Tz> {
    name.parse().map_err(ApiError::internal)
}

pub fn get_local_date(instant: DateTime<Utc>, time_zone: Tz) -> NaiveDate {
    instant.with_timezone(&time_zone).date_naive()
}

/// A time that occurs twice is its first occurrence. A skipped time moves on with the clock.
pub fn resolve_local_time(local_time: NaiveDateTime, time_zone: Tz) -> DateTime<Utc> {
    if let Some(instant) = time_zone.from_local_datetime(&local_time).earliest() {
        return instant.to_utc();
    }

    let previous_offset =
        time_zone.offset_from_utc_datetime(&(local_time - TimeDelta::days(1))).fix();
    (local_time - previous_offset).and_utc()
}

pub fn get_start_of_day(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    resolve_local_time(date.and_time(NaiveTime::MIN), time_zone)
}

/// Returns the midnight that follows `date`.
pub fn get_end_of_day(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    get_start_of_day(date + Days::new(1), time_zone)
}

#[cfg(test)]
mod tests {
    use chrono_tz::America::New_York;

    use super::*;

    #[test]
    fn resolves_a_repeated_time_to_its_first_occurrence() {
        let instant = resolve_local_time("2026-11-01T01:30:00".parse().unwrap(), New_York);

        assert_eq!(instant.to_rfc3339(), "2026-11-01T05:30:00+00:00");
    }

    #[test]
    fn moves_a_skipped_time_on_with_the_clock() {
        let instant = resolve_local_time("2027-03-14T02:30:00".parse().unwrap(), New_York);

        assert_eq!(instant.to_rfc3339(), "2027-03-14T07:30:00+00:00");
    }
}
