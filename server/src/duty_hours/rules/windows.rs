//! The rules that are averaged over a window of consecutive dates.

use std::iter::once;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use itertools::{Itertools, chain};
use serde::Serialize;
use utoipa::ToSchema;

use super::calendar::{CalendarDay, build_calendar};
use super::work_periods::build_work_periods;
use super::{DutyHistory, DutyRule, DutyRules, Finding};
use crate::numbers::convert_to_hours;
use crate::time_zones::get_local_date;

/// A window that breaks `rule`. Unlike findings, these may overlap.
#[derive(PartialEq)]
pub struct ViolatingWindow {
    first_index: usize,
    finding: Finding,
}

/// Ordered by rule, and then by start.
pub fn list_violating_windows(rules: &DutyRules, days: &[CalendarDay]) -> Vec<ViolatingWindow> {
    let windows = Windows { days, length: rules.get_window_length() };

    let weekly_averages = windows
        .sum_each(|day| day.work_duration.num_milliseconds())
        .map(|total| get_weekly_average(rules, TimeDelta::milliseconds(total)));
    let free_day_counts = windows.sum_each(|day| day.free_day_count).map(|total| total as f64);
    let call_counts = windows.sum_each(|day| day.call_count).map(|total| total as f64);

    chain!(
        windows.filter_violating(DutyRule::WeeklyAverage, weekly_averages, rules.max_weekly_avg),
        windows.filter_violating(
            DutyRule::DaysOff,
            free_day_counts,
            rules.get_min_free_day_count()
        ),
        windows.filter_violating(DutyRule::CallFrequency, call_counts, rules.get_max_call_count()),
    )
    .collect()
}

pub fn find_window_violations(rules: &DutyRules, days: &[CalendarDay]) -> Vec<Finding> {
    list_violating_windows(rules, days)
        .chunk_by(|window, next_window| window.finding.rule == next_window.finding.rule)
        .flat_map(|windows| select_worst(windows, rules.get_window_length(), days.len()))
        .collect()
}

/// Reports the worst of `windows` (the earliest on a tie), drops those that overlap it, and repeats.
fn select_worst(windows: &[ViolatingWindow], length: usize, day_count: usize) -> Vec<Finding> {
    let get_severity = |ViolatingWindow { finding, .. }: &ViolatingWindow| {
        (finding.measured_value - finding.limit_value).abs()
    };
    let sorted_windows =
        windows.iter().sorted_by(|left, right| get_severity(right).total_cmp(&get_severity(left)));

    let mut is_reported = vec![false; day_count];
    let mut findings = Vec::new();
    for &ViolatingWindow { first_index, finding } in sorted_windows {
        // Windows have one length, so an overlap always covers the first or the last day.
        let last_index = first_index + length - 1;
        if !is_reported[first_index] && !is_reported[last_index] {
            is_reported[first_index..=last_index].fill(true);
            findings.push(finding);
        }
    }
    findings
}

fn get_weekly_average(rules: &DutyRules, work_duration: TimeDelta) -> f64 {
    convert_to_hours(work_duration) / f64::from(rules.avg_weeks)
}

/// One window of `length` days starts on each of `days`, up to the last day with work.
struct Windows<'a> {
    days: &'a [CalendarDay],
    length: usize,
}

impl Windows<'_> {
    /// Sums integers, so that equal windows tie exactly.
    fn sum_each(&self, get_amount: fn(&CalendarDay) -> i64) -> impl Iterator<Item = i64> {
        let running_totals = self.days.iter().scan(0, |total, day| {
            *total += get_amount(day);
            Some(*total)
        });
        let prefix_sums = once(0).chain(running_totals).collect_vec();

        let window_count =
            self.days.iter().rposition(CalendarDay::has_work).map_or(0, |index| index + 1);
        (0..window_count).map(move |index| prefix_sums[index + self.length] - prefix_sums[index])
    }

    fn filter_violating(
        &self,
        rule: DutyRule,
        values: impl Iterator<Item = f64>,
        limit: i32,
    ) -> impl Iterator<Item = ViolatingWindow> {
        let limit_value = f64::from(limit);
        values.enumerate().filter(move |(_, value)| rule.is_worse(*value, limit_value)).map(
            move |(first_index, measured_value)| {
                let first_day = self.days[first_index];
                let last_day = self.days[first_index + self.length - 1];
                let finding = Finding {
                    rule,
                    period_start: first_day.date,
                    period_end: last_day.date,
                    start: first_day.start,
                    end: last_day.end,
                    measured_value,
                    limit_value,
                };
                ViolatingWindow { first_index, finding }
            },
        )
    }
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WindowTotals {
    /// Never before the first entry. The window ends today.
    pub window_start: NaiveDate,
    pub weekly_average: f64,
    /// Counts only the free days that are over.
    pub free_day_count: i64,
}

/// Returns the totals of the window that ends on the date of `now`.
pub fn get_current_window(history: &DutyHistory, now: DateTime<Utc>) -> WindowTotals {
    let today = get_local_date(now, history.time_zone);
    let days = build_calendar(history, &build_work_periods(&history.shifts), Some(now));

    let end_index = days.partition_point(|day| day.date <= today);
    let window = &days[end_index.saturating_sub(history.rules.get_window_length())..end_index];
    let work_duration = window.iter().map(|day| day.work_duration).sum();

    WindowTotals {
        window_start: window.first().map_or(today, |day| day.date),
        weekly_average: get_weekly_average(&history.rules, work_duration),
        free_day_count: window.iter().map(|day| day.free_day_count).sum(),
    }
}
