//! Runs the duty-hour rules over a history that is extended by scheduled shifts.

use std::cmp::Reverse;
use std::collections::BTreeMap;
use std::ops::Range;

use chrono::{DateTime, Utc};
use itertools::Itertools;

use super::models::{ScheduledShift, ScheduledShiftKind};
use crate::duty_hours::rules::{
    DutyHistory, DutyRule, Finding, Shift, find_violations, match_findings,
};

/// The starts of disjoint intervals, keyed by their ends.
type IntervalSet = BTreeMap<DateTime<Utc>, DateTime<Utc>>;

/// Tells whether `history` would break any rule once `baseline_shifts` and `shifts` are worked.
pub fn has_violation(
    mut history: DutyHistory,
    baseline_shifts: &[ScheduledShift],
    shifts: &[ScheduledShift],
) -> bool {
    add_shifts(&mut history, baseline_shifts);
    add_shifts(&mut history, shifts);
    !find_violations(&history).is_empty()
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
