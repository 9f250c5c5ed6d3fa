use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::validation::validate_range;

pub const DAYS_PER_WEEK: usize = 7;

const WEEKLY_HOURS_RANGE: RangeInclusive<i32> = 1..=168;
const AVERAGING_WEEKS_RANGE: RangeInclusive<i32> = 1..=26;
const SHIFT_HOURS_RANGE: RangeInclusive<i32> = 1..=72;
const REST_HOURS_RANGE: RangeInclusive<i32> = 0..=72;
const DAYS_OFF_RANGE: RangeInclusive<i32> = 0..=6;
const CALL_INTERVAL_RANGE: RangeInclusive<i32> = 1..=14;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "shift_type", rename_all = "snake_case")]
pub enum ShiftType {
    Regular,
    Call,
    Moonlighting,
}

/// A program's limits.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DutyRules {
    #[garde(custom(validate_range(WEEKLY_HOURS_RANGE)))]
    pub max_weekly_avg: i32,
    #[garde(custom(validate_range(AVERAGING_WEEKS_RANGE)))]
    pub avg_weeks: i32,
    #[garde(custom(validate_range(SHIFT_HOURS_RANGE)))]
    pub max_shift_hours: i32,
    #[garde(custom(validate_range(REST_HOURS_RANGE)))]
    pub min_rest_hours: i32,
    #[garde(custom(validate_range(DAYS_OFF_RANGE)))]
    pub days_off_per_7: i32,
    #[garde(custom(validate_range(REST_HOURS_RANGE)))]
    pub min_post_call_rest_hours: i32,
    /// 3 allows call every third night, averaged over the window.
    #[garde(custom(validate_range(CALL_INTERVAL_RANGE)))]
    pub call_interval_nights: i32,
    #[garde(skip)]
    pub is_intern_moonlighting_allowed: bool,
}

impl DutyRules {
    pub fn get_window_length(&self) -> usize {
        self.avg_weeks as usize * DAYS_PER_WEEK
    }

    pub fn get_min_free_day_count(&self) -> i32 {
        self.days_off_per_7 * self.avg_weeks
    }

    pub fn get_max_call_count(&self) -> i32 {
        self.get_window_length().div_ceil(self.call_interval_nights as usize) as i32
    }
}

/// What the rules need of a duty entry.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Shift {
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub shift_type: ShiftType,
    pub pgy_level: Option<i32>,
}

/// Everything that decides one user's violations.
#[derive(Clone, Debug)]
pub struct DutyHistory {
    /// In any order. No two may overlap.
    pub shifts: Vec<Shift>,
    /// In any order. They may overlap.
    pub leave_periods: Vec<RangeInclusive<NaiveDate>>,
    pub rules: DutyRules,
    pub time_zone: Tz,
}
