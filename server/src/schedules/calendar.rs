//! Writes a schedule in the iCalendar format (RFC 5545).

use chrono::{Days, TimeDelta};
use icalendar::{Calendar, Component, Event, EventLike};

use super::models::ScheduleEntry;

const CALENDAR_NAME: &str = "Precepta";
const REFRESH_INTERVAL: TimeDelta = TimeDelta::hours(1);

/// Leaves cancelled conferences out, because some calendar apps ignore `STATUS:CANCELLED`.
pub fn format_calendar(entries: &[ScheduleEntry]) -> String {
    let mut calendar = Calendar::new();
    calendar.name(CALENDAR_NAME).ttl(&REFRESH_INTERVAL);
    calendar.extend(entries.iter().filter(|entry| !entry.is_cancelled).map(build_event));
    calendar.to_string()
}

fn build_event(entry: &ScheduleEntry) -> Event {
    let mut event = Event::new();
    event.uid(&entry.id.to_string()).summary(&entry.title);
    if let Some(location) = &entry.location {
        event.location(location);
    }

    match entry.start_date.zip(entry.end_date) {
        // DTEND is exclusive. TRANSPARENT keeps a rotation from marking whole weeks as busy.
        Some((start_date, end_date)) => event
            .starts(start_date)
            .ends(end_date + Days::new(1))
            .add_property("TRANSP", "TRANSPARENT")
            .done(),
        None => event.starts(entry.start).ends(entry.end).done(),
    }
}
