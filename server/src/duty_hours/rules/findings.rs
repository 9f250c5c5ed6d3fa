//! The output of the rules, and how two computations of it correspond.

use std::cmp::Reverse;
use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::numbers::format_number;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "duty_rule", rename_all = "snake_case")]
pub enum DutyRule {
    WeeklyAverage,
    ShiftLength,
    ShortRest,
    DaysOff,
    PostCallRest,
    CallFrequency,
    InternMoonlighting,
}

impl DutyRule {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::WeeklyAverage => "Weekly average",
            Self::ShiftLength => "Long shift",
            Self::ShortRest => "Short rest",
            Self::DaysOff => "Days off",
            Self::PostCallRest => "Post-call rest",
            Self::CallFrequency => "Call frequency",
            Self::InternMoonlighting => "PGY-1 moonlighting",
        }
    }

    /// States a measured value and its limit in the user's words.
    pub fn format_detail(self, measured_value: f64, limit: f64) -> String {
        let value = format_number(measured_value);
        match self {
            Self::WeeklyAverage => format!("{value} h a week (limit {limit})"),
            Self::ShiftLength => format!("{value} h in one shift (limit {limit})"),
            Self::ShortRest => format!("{value} h of rest (minimum {limit})"),
            Self::DaysOff => format!("Free days: {value} (minimum {limit})"),
            Self::PostCallRest => format!("{value} h of rest after call (minimum {limit})"),
            Self::CallFrequency => format!("{value} call nights (limit {limit})"),
            Self::InternMoonlighting => format!("{value} h of moonlighting as a PGY-1"),
        }
    }

    /// Tells whether `value` is on the violating side of `reference_value`.
    pub fn is_worse(self, value: f64, reference_value: f64) -> bool {
        match self {
            Self::ShortRest | Self::DaysOff | Self::PostCallRest => value < reference_value,
            Self::WeeklyAverage
            | Self::ShiftLength
            | Self::CallFrequency
            | Self::InternMoonlighting => value > reference_value,
        }
    }
}

/// One breach of one rule.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Finding {
    pub rule: DutyRule,
    pub period_start: NaiveDate,
    /// Inclusive.
    pub period_end: NaiveDate,
    /// The start of the window, work period or rest.
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub measured_value: f64,
    pub limit_value: f64,
}

impl Finding {
    fn get_overlap(&self, other: &Self) -> Option<TimeDelta> {
        let overlap = self.end.min(other.end) - self.start.max(other.start);
        (self.rule == other.rule && overlap > TimeDelta::zero()).then_some(overlap)
    }
}

/// Returns, for each of `current`, the index of the finding in `previous` that it continues: one
/// with the same rule and an overlapping period. An index is used once; the longest overlap wins.
pub fn match_findings(previous: &[Finding], current: &[Finding]) -> Vec<Option<usize>> {
    let get_key = |finding: &Finding| (finding.rule, finding.start, finding.end);

    // Most periods are unchanged. Matching them by key leaves few for the pairwise comparison.
    let indexes_by_key: HashMap<_, _> = previous.iter().map(get_key).zip(0..).collect();
    let mut matches: Vec<Option<usize>> =
        current.iter().map(|finding| indexes_by_key.get(&get_key(finding)).copied()).collect();
    let mut is_matched = vec![false; previous.len()];
    for previous_index in matches.iter().flatten() {
        is_matched[*previous_index] = true;
    }

    let unmatched_indexes = is_matched.iter().positions(|is_matched| !is_matched).collect_vec();
    let candidates = matches
        .iter()
        .positions(Option::is_none)
        .cartesian_product(unmatched_indexes)
        .filter_map(|(current_index, previous_index)| {
            let overlap = current[current_index].get_overlap(&previous[previous_index])?;
            Some((Reverse(overlap), current_index, previous_index))
        })
        .sorted();
    for (_, current_index, previous_index) in candidates {
        if matches[current_index].is_none() && !is_matched[previous_index] {
            matches[current_index] = Some(previous_index);
            is_matched[previous_index] = true;
        }
    }
    matches
}
