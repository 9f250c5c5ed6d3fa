//! A history as totals per date of the program's time zone, with whole weeks of leave cut out.

use chrono::{DateTime, Days, NaiveDate, TimeDelta, Utc};
use itertools::Itertools;

use super::DutyHistory;
use super::models::DAYS_PER_WEEK;
use super::work_periods::WorkPeriod;
use crate::time_zones::{get_local_date, get_start_of_day};

const FREE_DAY_DURATION: TimeDelta = TimeDelta::hours(24);
const FREE_DAY_MIDPOINT: TimeDelta = TimeDelta::hours(12);

#[derive(Clone, Copy, Default)]
pub struct CalendarDay {
    pub date: NaiveDate,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub work_duration: TimeDelta,
    pub free_day_count: i64,
    pub call_count: i64,
    is_leave: bool,
}

impl CalendarDay {
    pub fn has_work(&self) -> bool {
        !self.work_duration.is_zero()
    }

    fn is_leave_without_work(&self) -> bool {
        self.is_leave && !self.has_work()
    }
}

/// Covers the dates from the first work period to a full window after the last one. With a
/// `cutoff`, it also covers that instant, and counts no free day that ends after it.
pub fn build_calendar(
    history: &DutyHistory,
    work_periods: &[WorkPeriod],
    cutoff: Option<DateTime<Utc>>,
) -> Vec<CalendarDay> {
    let (Some(first_period), Some(last_period)) = (work_periods.first(), work_periods.last())
    else {
        return Vec::new();
    };

    let end = cutoff.map_or(last_period.end, |cutoff| cutoff.max(last_period.end));
    let mut days = build_empty_days(history, first_period.start, end);
    add_work(&mut days, history);
    add_call_nights(&mut days, work_periods);
    add_free_days(&mut days, work_periods, cutoff.unwrap_or(DateTime::<Utc>::MAX_UTC));
    mark_leave(&mut days, history);
    cut_leave_weeks(&days)
}

fn build_empty_days(
    history: &DutyHistory,
    first_instant: DateTime<Utc>,
    last_instant: DateTime<Utc>,
) -> Vec<CalendarDay> {
    let time_zone = history.time_zone;
    let last_logged_date = history
        .leave_periods
        .iter()
        .map(|period| *period.end())
        .fold(get_local_date(last_instant, time_zone), NaiveDate::max);
    let last_date = last_logged_date + Days::new(history.rules.get_window_length() as u64);

    get_local_date(first_instant, time_zone)
        .iter_days()
        .map(|date| (date, get_start_of_day(date, time_zone)))
        .tuple_windows()
        .map(|((date, start), (_, end))| CalendarDay { date, start, end, ..Default::default() })
        .take_while(|day| day.date <= last_date)
        .collect()
}

fn find_day_index(days: &[CalendarDay], instant: DateTime<Utc>) -> usize {
    days.partition_point(|day| day.end <= instant)
}

fn add_work(days: &mut [CalendarDay], history: &DutyHistory) {
    for shift in &history.shifts {
        let first_index = find_day_index(days, shift.start);
        for day in days[first_index..].iter_mut().take_while(|day| day.start < shift.end) {
            day.work_duration += shift.end.min(day.end) - shift.start.max(day.start);
        }
    }
}

fn add_call_nights(days: &mut [CalendarDay], work_periods: &[WorkPeriod]) {
    for period in work_periods.iter().filter(|period| period.is_call_night()) {
        days[find_day_index(days, period.start)].call_count += 1;
    }
}

fn add_free_days(days: &mut [CalendarDay], work_periods: &[WorkPeriod], cutoff: DateTime<Utc>) {
    let calendar_end = days.last().map(|day| day.end);
    let rest_ends = work_periods.iter().skip(1).map(|period| period.start).chain(calendar_end);

    for (period, rest_end) in work_periods.iter().zip(rest_ends) {
        let mut free_day_start = period.end;
        while free_day_start + FREE_DAY_DURATION <= rest_end.min(cutoff) {
            days[find_day_index(days, free_day_start + FREE_DAY_MIDPOINT)].free_day_count += 1;
            free_day_start += FREE_DAY_DURATION;
        }
    }
}

fn mark_leave(days: &mut [CalendarDay], history: &DutyHistory) {
    for period in &history.leave_periods {
        let first_index = days.partition_point(|day| day.date < *period.start());
        for day in days[first_index..].iter_mut().take_while(|day| period.contains(&day.date)) {
            day.is_leave = true;
        }
    }
}

/// The remainder of a run stays in the calendar: cutting part of a week would flag legal schedules.
fn cut_leave_weeks(days: &[CalendarDay]) -> Vec<CalendarDay> {
    days.chunk_by(|day, next_day| day.is_leave_without_work() && next_day.is_leave_without_work())
        .flat_map(|run| run.chunks_exact(DAYS_PER_WEEK).remainder())
        .copied()
        .collect()
}
