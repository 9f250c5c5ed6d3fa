//! Runs the duty-hour rules over a history that is extended by scheduled shifts.

use std::cmp::Reverse;
use std::collections::BTreeMap;
use std::ops::Range;

use chrono::{DateTime, Utc};
use itertools::Itertools;

use super::models::{ScheduledShift, ScheduledShiftKind};
use crate::duty_hours::rules::{
    DutyHistory, DutyRule, Finding, Shift, find_violations, list_violating_windows, match_findings,
};

/// The starts of disjoint intervals, keyed by their ends.
type IntervalSet = BTreeMap<DateTime<Utc>, DateTime<Utc>>;

/// Like `project_findings`, from the recent part of a history. Returns `None` if `shifts` change a
/// violating window, because which of the overlapping ones is reported can depend on any earlier one.
pub fn project_recent_findings(
    mut history: DutyHistory,
    baseline_shifts: &[ScheduledShift],
    shifts: &[ScheduledShift],
) -> Option<Vec<(Finding, ScheduledShift)>> {
    add_shifts(&mut history, baseline_shifts);
    let mut projected_history = history.clone();
    add_shifts(&mut projected_history, shifts);

    if find_violations(&projected_history).is_empty() {
        return Some(Vec::new());
    }
    (list_violating_windows(&history) == list_violating_windows(&projected_history))
        .then(|| project_findings(history, &[], shifts))
}

/// Returns the findings that `shifts` would add or make worse, compared with `history` and
/// `baseline_shifts` alone. Each comes with the shift that causes it.
pub fn project_findings(
    mut history: DutyHistory,
    baseline_shifts: &[ScheduledShift],
    shifts: &[ScheduledShift],
) -> Vec<(Finding, ScheduledShift)> {
    add_shifts(&mut history, baseline_shifts);
    let baseline = find_violations(&history);
    let added_shifts = add_shifts(&mut history, shifts);
    let projected = find_violations(&history);

    match_findings(&baseline, &projected)
        .into_iter()
        .zip(projected)
        .filter(|(baseline_index, finding)| {
            baseline_index.is_none_or(|index| {
                finding.rule.is_worse(finding.measured_value, baseline[index].measured_value)
            })
        })
        .filter_map(|(_, finding)| Some((finding, *find_cause(&finding, &added_shifts)?)))
        .collect()
}

/// Adds the time of `shifts` that `history` does not cover yet, so that no hour counts twice.
/// Returns the shifts that added time, ordered by start.
fn add_shifts(history: &mut DutyHistory, shifts: &[ScheduledShift]) -> Vec<ScheduledShift> {
    let Some(first_start) = shifts.iter().map(|shift| shift.start).min() else {
        return Vec::new();
    };
    let mut covered: IntervalSet = history
        .shifts
        .iter()
        .filter(|shift| shift.end >= first_start)
        .map(|shift| (shift.end, shift.start))
        .collect();

    let mut added_shifts = Vec::new();
    for shift in shifts.iter().sorted_by_key(|shift| (shift.start, Reverse(shift.end))) {
        let gaps = find_gaps(&covered, shift);
        if !gaps.is_empty() {
            added_shifts.push(*shift);
        }

        let shift_type = shift.kind.into();
        for Range { start, end } in gaps {
            covered.insert(end, start);
            history.shifts.push(Shift { start, end, shift_type, pgy_level: None });
        }
    }
    added_shifts
}

fn find_gaps(covered: &IntervalSet, shift: &ScheduledShift) -> Vec<Range<DateTime<Utc>>> {
    let mut gaps = Vec::new();
    let mut gap_start = shift.start;
    for (end, start) in covered.range(shift.start..).take_while(|(_, start)| **start < shift.end) {
        gaps.push(gap_start..*start);
        gap_start = *end;
    }
    gaps.push(gap_start..shift.end);

    gaps.retain(|gap| !gap.is_empty());
    gaps
}

/// A shift can move a reported window and so expose an earlier one, which holds no scheduled
/// shift. That finding is attributed to the first of `shifts`.
fn find_cause<'a>(finding: &Finding, shifts: &'a [ScheduledShift]) -> Option<&'a ScheduledShift> {
    let is_call_required = finding.rule == DutyRule::CallFrequency;
    shifts[..shifts.partition_point(|shift| shift.start <= finding.end)]
        .iter()
        .rfind(|shift| !is_call_required || shift.kind == ScheduledShiftKind::Call)
        .or(shifts.first())
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;
    use proptest::prelude::*;
    use proptest::sample::select;
    use proptest::test_runner::RngSeed;
    use uuid::Uuid;

    use super::*;
    use crate::duty_hours::rules::DutyRules;

    const RULES: DutyRules = DutyRules {
        max_weekly_avg: 80,
        avg_weeks: 1,
        max_shift_hours: 28,
        min_rest_hours: 8,
        days_off_per_7: 1,
        min_post_call_rest_hours: 14,
        call_interval_nights: 3,
        is_intern_moonlighting_allowed: false,
    };

    /// Each step is the hours of rest before a shift, its hours and its kind.
    fn build_shifts(steps: Vec<(i64, i64, ScheduledShiftKind)>) -> Vec<ScheduledShift> {
        let mut end: DateTime<Utc> = "2027-02-01T00:00:00Z".parse().unwrap();
        let shifts = steps.into_iter().map(|(rest_hours, work_hours, kind)| {
            let start = end + TimeDelta::hours(rest_hours);
            end = start + TimeDelta::hours(work_hours);
            ScheduledShift { user_id: Uuid::nil(), kind, start, end }
        });
        shifts.collect()
    }

    fn generate_shifts() -> impl Strategy<Value = Vec<ScheduledShift>> {
        let rest_hours = prop_oneof![30 => 0..45_i64, 1 => 0..400_i64];
        let kind = select(vec![ScheduledShiftKind::Clinic, ScheduledShiftKind::Call]);
        prop::collection::vec((rest_hours, 4..30_i64, kind), 40).prop_map(build_shifts)
    }

    fn build_history(logged_shifts: &[ScheduledShift]) -> DutyHistory {
        let mut history = DutyHistory {
            shifts: Vec::new(),
            leave_periods: Vec::new(),
            rules: RULES,
            time_zone: chrono_tz::America::New_York,
        };
        add_shifts(&mut history, logged_shifts);
        history
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            rng_seed: RngSeed::Fixed(80),
            failure_persistence: None,
            ..ProptestConfig::default()
        })]

        #[test]
        fn the_recent_history_gives_the_findings_of_the_full_one(
            shifts in generate_shifts(),
            logged_count in 36..40_usize,
        ) {
            let (logged_shifts, added_shifts) = shifts.split_at(logged_count);
            let cutoff = added_shifts[0].start - TimeDelta::weeks(2);
            let first_index = shifts.partition_point(|shift| shift.start < cutoff).saturating_sub(1);
            let recent_history = build_history(&logged_shifts[first_index..]);
            let full_history = build_history(logged_shifts);

            let recent_findings = project_recent_findings(recent_history, &[], added_shifts);

            prop_assume!(recent_findings.is_some());
            prop_assert_eq!(recent_findings, Some(project_findings(full_history, &[], added_shifts)));
        }
    }
}
