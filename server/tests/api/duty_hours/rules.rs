//! The pure rules, without a server.

use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::{America, Australia, Pacific};
use itertools::Itertools;
use precepta_server::duty_hours::rules::{
    DutyHistory, DutyRule, Shift, ShiftType, find_violations, get_current_window, match_findings,
};
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use super::fixtures::*;

fn parse_value<T: DeserializeOwned>(value: &Value) -> T {
    serde_json::from_value(value.clone()).unwrap()
}

fn build_case_history(case: &Value) -> DutyHistory {
    let shifts = case["entries"].as_array().unwrap().iter().map(|entry| Shift {
        start: parse_value(&entry["start"]),
        end: parse_value(&entry["end"]),
        shift_type: parse_value(&entry["shiftType"]),
        pgy_level: parse_value(&case["pgyLevel"]),
    });
    let leave_periods = case["leavePeriods"]
        .as_array()
        .into_iter()
        .flatten()
        .map(|period| parse_value(&period["startDate"])..=parse_value(&period["endDate"]));

    DutyHistory {
        shifts: shifts.collect(),
        leave_periods: leave_periods.collect(),
        rules: parse_value(&build_default_rules()),
        time_zone: parse_value(&case["timeZone"]),
    }
}

fn load_case_history(name: &str) -> DutyHistory {
    build_case_history(load_worked_cases().iter().find(|case| case["name"] == name).unwrap())
}

fn summarize_history(history: &DutyHistory) -> Vec<String> {
    summarize_findings(json!(find_violations(history)).as_array().unwrap())
}

/// Lays shifts end to end from `start`. Each step is minutes of rest, minutes of work and a type.
fn build_shifts(start: DateTime<Utc>, steps: Vec<(i64, i64, ShiftType)>) -> Vec<Shift> {
    let mut end = start;
    let shifts = steps.into_iter().map(|(rest_minutes, work_minutes, shift_type)| {
        let start = end + TimeDelta::minutes(rest_minutes);
        end = start + TimeDelta::minutes(work_minutes);
        Shift { start, end, shift_type, pgy_level: Some(2) }
    });
    shifts.collect()
}

/// Histories of up to five months, which cross a clock change in each of the time zones.
fn generate_history() -> impl Strategy<Value = DutyHistory> {
    let shift_type = select(vec![ShiftType::Regular, ShiftType::Call, ShiftType::Moonlighting]);
    let steps = prop::collection::vec((0..30 * 60_i64, 2..36 * 60_i64, shift_type), 1..100);
    let leave_offsets = prop::collection::vec((0..150_i64, 0..20_i64), 0..3);
    let time_zone =
        select(vec![America::New_York, America::Santiago, Pacific::Auckland, Australia::Lord_Howe]);

    (steps, leave_offsets, time_zone).prop_map(|(steps, leave_offsets, time_zone)| {
        let get_date = |days| get_fixed_instant(0).date_naive() + TimeDelta::days(days);
        let leave_periods = leave_offsets
            .into_iter()
            .map(|(offset, length)| get_date(offset)..=get_date(offset + length))
            .collect_vec();

        let mut shifts = build_shifts(get_fixed_instant(-72), steps);
        shifts.retain(|shift| {
            !leave_periods.iter().any(|period| period.contains(&shift.start.date_naive()))
        });
        DutyHistory { shifts, leave_periods, rules: parse_value(&build_default_rules()), time_zone }
    })
}

#[test]
fn gives_exactly_the_violations_of_each_worked_case() {
    for case in load_worked_cases() {
        let expected = summarize_findings(case["expectedViolations"].as_array().unwrap());

        assert_eq!(summarize_history(&build_case_history(&case)), expected, "{}", case["name"]);
    }
}

#[test]
fn keeps_six_days_of_leave_in_the_calendar() {
    let mut history = load_case_history("a week of leave does not lower the average");

    history.leave_periods = vec!["2026-08-10".parse().unwrap()..="2026-08-15".parse().unwrap()];

    assert_eq!(find_violations(&history), []);
}

#[test]
fn joins_adjacent_leave_periods_into_one_week() {
    let mut history = load_case_history("a week of leave does not lower the average");

    history.leave_periods = vec![
        "2026-08-13".parse().unwrap()..="2026-08-16".parse().unwrap(),
        "2026-08-10".parse().unwrap()..="2026-08-12".parse().unwrap(),
    ];

    assert_eq!(summarize_history(&history), ["weekly_average 2026-08-03 90"]);
}

#[test]
fn counts_the_hours_that_are_worked_during_leave() {
    let mut history = load_case_history("340 h in four weeks");

    history.leave_periods = vec!["2026-08-01".parse().unwrap()..="2026-08-31".parse().unwrap()];

    assert_eq!(summarize_history(&history), ["weekly_average 2026-08-03 85"]);
}

#[test]
fn allows_intern_moonlighting_where_the_program_does() {
    let mut history = load_case_history("a PGY-1 moonlights");

    history.rules.is_intern_moonlighting_allowed = true;

    assert_eq!(find_violations(&history), []);
}

#[test]
fn matches_a_finding_to_the_period_that_it_overlaps_most() {
    let history = load_case_history("eight heavy weeks give one violation per window");
    let current = find_violations(&history);
    let mut previous = current[1];
    previous.start -= TimeDelta::days(3);
    previous.end -= TimeDelta::days(3);

    assert_eq!(match_findings(&[previous], &current), [None, Some(0)]);
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(80),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn ignores_the_order_of_arrival(
        (history, shifts) in generate_history().prop_flat_map(|history| {
            (Just(history.clone()), Just(history.shifts).prop_shuffle())
        })
    ) {
        let shuffled_history = DutyHistory { shifts, ..history.clone() };

        prop_assert_eq!(find_violations(&shuffled_history), find_violations(&history));
    }

    #[test]
    fn keeps_every_total_when_an_entry_is_split(history in generate_history(), index: Index) {
        let mut split_history = history.clone();
        let first_half = index.get_mut(&mut split_history.shifts);
        let midpoint = first_half.start + (first_half.end - first_half.start) / 2;
        let second_half = Shift { start: midpoint, ..*first_half };
        first_half.end = midpoint;
        split_history.shifts.push(second_half);

        prop_assert_eq!(find_violations(&split_history), find_violations(&history));
        prop_assert_eq!(
            get_current_window(&split_history, midpoint),
            get_current_window(&history, midpoint)
        );
    }

    #[test]
    fn reports_the_average_of_the_entries_clipped_to_the_window(history in generate_history()) {
        let findings = find_violations(&history);

        for window in findings.iter().filter(|finding| finding.rule == DutyRule::WeeklyAverage) {
            let clipped_minutes: i64 = history
                .shifts
                .iter()
                .map(|shift| shift.end.min(window.end) - shift.start.max(window.start))
                .map(|duration| duration.num_minutes().max(0))
                .sum();
            prop_assert_eq!((window.measured_value * 4.0 * 60.0).round() as i64, clipped_minutes);
        }
    }

    #[test]
    fn never_reports_overlapping_periods_for_one_rule(history in generate_history()) {
        let findings = find_violations(&history);

        for (earlier, later) in findings.iter().tuple_combinations() {
            prop_assert!(earlier.rule != later.rule || earlier.end <= later.start);
        }
    }
}
