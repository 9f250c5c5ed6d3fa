//! When people can check themselves in to a conference.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

pub const CHECK_IN_DURATION_BEFORE_START: TimeDelta = TimeDelta::minutes(30);
pub const CHECK_IN_DURATION_AFTER_START: TimeDelta = TimeDelta::minutes(60);

/// Both ends are inclusive.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckInWindow {
    pub opens_at: DateTime<Utc>,
    pub closes_at: DateTime<Utc>,
}

impl CheckInWindow {
    pub fn from_start(start: DateTime<Utc>) -> Self {
        Self {
            opens_at: start - CHECK_IN_DURATION_BEFORE_START,
            closes_at: start + CHECK_IN_DURATION_AFTER_START,
        }
    }

    pub fn contains(&self, instant: DateTime<Utc>) -> bool {
        (self.opens_at..=self.closes_at).contains(&instant)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_open_for_noon_start(time: &str) -> bool {
        let window = CheckInWindow::from_start("2027-01-08T12:00:00Z".parse().unwrap());
        window.contains(format!("2027-01-08T{time}Z").parse().unwrap())
    }

    #[test]
    fn opens_exactly_30_minutes_before_the_start() {
        assert!(!is_open_for_noon_start("11:29:59.999999"));
        assert!(is_open_for_noon_start("11:30:00"));
    }

    #[test]
    fn closes_exactly_60_minutes_after_the_start() {
        assert!(is_open_for_noon_start("13:00:00"));
        assert!(!is_open_for_noon_start("13:00:00.000001"));
    }
}
