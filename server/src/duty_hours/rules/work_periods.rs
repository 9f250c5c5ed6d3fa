//! Work periods, and the rules about one stretch of work or of rest.

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;

use super::{DutyHistory, DutyRule, Finding, Shift, ShiftType};
use crate::numbers::convert_to_hours;
use crate::time_zones::get_local_date;

const MAX_BREAK_DURATION: TimeDelta = TimeDelta::minutes(60);
const MIN_DURATION_FOR_POST_CALL_REST: TimeDelta = TimeDelta::hours(24);
/// Call of up to this length is night float, which the call frequency does not count.
const MAX_NIGHT_FLOAT_DURATION: TimeDelta = TimeDelta::hours(16);
const INTERN_PGY_LEVEL: i32 = 1;

/// A run of shifts with no gap above `MAX_BREAK_DURATION`.
pub struct WorkPeriod {
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    has_call: bool,
}

impl WorkPeriod {
    pub fn is_call_night(&self) -> bool {
        self.has_call && self.end - self.start > MAX_NIGHT_FLOAT_DURATION
    }

    fn requires_post_call_rest(&self) -> bool {
        self.has_call && self.end - self.start >= MIN_DURATION_FOR_POST_CALL_REST
    }
}

pub fn build_work_periods(shifts: &[Shift]) -> Vec<WorkPeriod> {
    let mut work_periods: Vec<WorkPeriod> = Vec::new();
    for shift in shifts.iter().sorted_by_key(|shift| shift.start) {
        let has_call = shift.shift_type == ShiftType::Call;
        match work_periods.last_mut() {
            Some(period) if shift.start - period.end <= MAX_BREAK_DURATION => {
                period.end = shift.end;
                period.has_call |= has_call;
            }
            _ => work_periods.push(WorkPeriod { start: shift.start, end: shift.end, has_call }),
        }
    }
    work_periods
}

pub fn find_period_violations(history: &DutyHistory, work_periods: &[WorkPeriod]) -> Vec<Finding> {
    let rules = history.rules;
    let check_duration =
        |rule: DutyRule, start: DateTime<Utc>, end: DateTime<Utc>, limit_hours: i32| {
            let measured_value = convert_to_hours(end - start);
            let limit_value = f64::from(limit_hours);
            rule.is_worse(measured_value, limit_value).then(|| Finding {
                rule,
                period_start: get_local_date(start, history.time_zone),
                period_end: get_local_date(end, history.time_zone),
                start,
                end,
                measured_value,
                limit_value,
            })
        };

    let long_shifts = work_periods.iter().filter_map(|period| {
        check_duration(DutyRule::ShiftLength, period.start, period.end, rules.max_shift_hours)
    });

    let short_rests = work_periods.iter().tuple_windows().filter_map(|(period, next_period)| {
        let check_rest = |rule, hours| check_duration(rule, period.end, next_period.start, hours);
        check_rest(DutyRule::ShortRest, rules.min_rest_hours).or_else(|| {
            check_rest(DutyRule::PostCallRest, rules.min_post_call_rest_hours)
                .filter(|_| period.requires_post_call_rest())
        })
    });

    let moonlighting_shifts = history
        .shifts
        .iter()
        .filter(|shift| !rules.is_intern_moonlighting_allowed && is_intern_moonlighting(shift))
        .filter_map(|shift| {
            check_duration(DutyRule::InternMoonlighting, shift.start, shift.end, 0)
        });

    long_shifts.chain(short_rests).chain(moonlighting_shifts).collect()
}

fn is_intern_moonlighting(shift: &Shift) -> bool {
    shift.shift_type == ShiftType::Moonlighting && shift.pgy_level == Some(INTERN_PGY_LEVEL)
}
