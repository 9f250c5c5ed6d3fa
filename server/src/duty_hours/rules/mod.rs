//! The duty-hour rules. Nothing here reads the database or the clock.

mod calendar;
mod findings;
mod models;
mod windows;
mod work_periods;

pub use findings::{DutyRule, Finding, match_findings};
pub use models::{DutyHistory, DutyRules, Shift, ShiftType};
pub use windows::{ViolatingWindow, WindowTotals, get_current_window};

/// Applies all seven rules. The findings are ordered by their start.
pub fn find_violations(history: &DutyHistory) -> Vec<Finding> {
    let work_periods = work_periods::build_work_periods(&history.shifts);
    let days = calendar::build_calendar(history, &work_periods, None);

    let mut findings = work_periods::find_period_violations(history, &work_periods);
    findings.extend(windows::find_window_violations(&history.rules, &days));
    findings.sort_by_key(|finding| finding.start);
    findings
}

/// Lists the windows from which `find_violations` selects the findings of the averaged rules.
pub fn list_violating_windows(history: &DutyHistory) -> Vec<ViolatingWindow> {
    let work_periods = work_periods::build_work_periods(&history.shifts);
    let days = calendar::build_calendar(history, &work_periods, None);
    windows::list_violating_windows(&history.rules, &days)
}
