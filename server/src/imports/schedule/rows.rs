//! The columns of a schedule, and the entry that one row describes.

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use uuid::Uuid;

use crate::imports::people::PERSON_COLUMNS;
use crate::imports::reader::{Column, Layout, Row, RowError, RowResult, Table};
use crate::imports::values::date_times::{DateTimeCell, parse_date_cell, parse_time_cell};
use crate::imports::values::dates::DateOrder;
use crate::imports::values::text::{build_title_key, fold_text, parse_name, quote_text};
use crate::schedules::{ScheduleKind, get_rotation_instants, validate_time_range};
use crate::time_zones::resolve_local_time;
use crate::validation::validate_date_order;

const KIND: Column = Column {
    label: "Kind",
    aliases: &["kind", "type", "entrytype", "shifttype", "assignmenttype", "category"],
};
pub const TITLE: Column = Column {
    label: "Title",
    aliases: &[
        "title",
        "assignment",
        "assignmentname",
        "activity",
        "shift",
        "service",
        "description",
    ],
};
/// A file of rotations alone needs no kind column.
const ROTATION: Column = Column { label: "Rotation", aliases: &["rotation", "rotationname"] };
const START_DATE: Column = Column {
    label: "Start date",
    aliases: &["startdate", "begindate", "fromdate", "firstday", "date"],
};
const START_TIME: Column = Column {
    label: "Start time",
    aliases: &["starttime", "begintime", "timein", "start", "starts", "begin", "from"],
};
const END_DATE: Column =
    Column { label: "End date", aliases: &["enddate", "stopdate", "todate", "lastday"] };
const END_TIME: Column = Column {
    label: "End time",
    aliases: &["endtime", "stoptime", "timeout", "end", "ends", "stop", "finish", "until", "to"],
};
const LOCATION: Column = Column { label: "Location", aliases: &["location", "site", "room"] };

pub const DATE_COLUMNS: [Column; 4] = [START_DATE, START_TIME, END_DATE, END_TIME];

pub const LAYOUT: Layout = Layout {
    required_groups: &[
        PERSON_COLUMNS,
        &[KIND, ROTATION],
        &[START_DATE, START_TIME],
        &[END_TIME, END_DATE],
    ],
    optional_columns: &[TITLE, LOCATION],
};

#[derive(Serialize)]
pub struct Entry {
    /// Absent for a new entry.
    pub id: Option<Uuid>,
    pub user_id: Uuid,
    pub kind: ScheduleKind,
    pub title: String,
    pub location: Option<String>,
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
    /// Set for a rotation, like `end_date`.
    pub start_date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
    pub is_imported: bool,
}

pub type EntryKey = (Uuid, ScheduleKind, String, DateTime<Utc>, DateTime<Utc>);

impl Entry {
    pub fn build_key(&self) -> EntryKey {
        (self.user_id, self.kind, build_title_key(&self.title), self.start_at, self.end_at)
    }
}

pub struct EntryParser<'table> {
    pub table: &'table Table,
    pub date_order: DateOrder,
    pub time_zone: Tz,
}

impl EntryParser<'_> {
    pub fn parse_entry(&self, row: &Row, user_id: Uuid) -> RowResult<Entry> {
        let kind = if self.table.has_column(KIND) {
            row.parse_required(KIND, parse_kind)?
        } else {
            ScheduleKind::Rotation
        };
        let title = parse_title(row, kind)?;
        let start = self.parse_boundary(row, START_DATE, START_TIME)?;
        let end = self.parse_boundary(row, END_DATE, END_TIME)?;
        let start_date = start.date.ok_or_else(|| RowError::for_blank_cell(START_DATE))?;

        let is_rotation = kind == ScheduleKind::Rotation;
        let (start_at, end_at) = if is_rotation {
            self.resolve_rotation(start_date, end.date)?
        } else {
            self.resolve_shift(start_date, start, end)?
        };
        Ok(Entry {
            id: None,
            user_id,
            kind,
            title,
            location: row.parse_optional(LOCATION, parse_name)?,
            start_at,
            end_at,
            start_date: start.date.filter(|_| is_rotation),
            end_date: end.date.filter(|_| is_rotation),
            is_imported: true,
        })
    }

    /// Either column can hold the date, the time or both.
    fn parse_boundary(
        &self,
        row: &Row,
        date_column: Column,
        time_column: Column,
    ) -> RowResult<DateTimeCell> {
        let date_cell = row
            .parse_optional(date_column, |text| parse_date_cell(text, self.date_order))?
            .unwrap_or_default();
        let time_cell = row
            .parse_optional(time_column, |text| parse_time_cell(text, self.date_order))?
            .unwrap_or_default();

        if date_cell.date.zip(time_cell.date).is_some_and(|(first, second)| first != second) {
            let message =
                format!("This date differs from “{}”", self.table.get_heading(date_column));
            return Err(RowError::new(time_column, message));
        }
        let timed_cell = if time_cell.time.is_some() { time_cell } else { date_cell };
        Ok(DateTimeCell { date: date_cell.date.or(time_cell.date), ..timed_cell })
    }

    fn resolve_rotation(
        &self,
        start_date: NaiveDate,
        end_date: Option<NaiveDate>,
    ) -> RowResult<(DateTime<Utc>, DateTime<Utc>)> {
        let end_date =
            end_date.ok_or_else(|| RowError::new(END_DATE, "A rotation needs its last day"))?;
        validate_date_order(start_date, end_date)
            .map_err(|error| RowError::new(END_DATE, error.message()))?;
        Ok(get_rotation_instants(start_date, end_date, self.time_zone))
    }

    fn resolve_shift(
        &self,
        start_date: NaiveDate,
        start: DateTimeCell,
        end: DateTimeCell,
    ) -> RowResult<(DateTime<Utc>, DateTime<Utc>)> {
        let is_overnight = end.time <= start.time;
        let end_date = end.date.unwrap_or(start_date + Days::new(is_overnight.into()));

        let start_at = self.resolve_instant(start_date, start, START_TIME)?;
        let end_at = self.resolve_instant(end_date, end, END_TIME)?;
        validate_time_range(start_at, end_at)
            .map_err(|error| RowError::new(END_TIME, error.message))?;
        Ok((start_at, end_at))
    }

    fn resolve_instant(
        &self,
        date: NaiveDate,
        cell: DateTimeCell,
        column: Column,
    ) -> RowResult<DateTime<Utc>> {
        let time = cell.time.ok_or_else(|| RowError::new(column, "Clinic and call need a time"))?;
        let local_time = date.and_time(NaiveTime::MIN) + time;
        Ok(match cell.utc_offset {
            Some(utc_offset) => (local_time - utc_offset).and_utc(),
            None => resolve_local_time(local_time, self.time_zone),
        })
    }
}

pub fn get_kind_label(kind: ScheduleKind) -> &'static str {
    match kind {
        ScheduleKind::Rotation => "Rotation",
        ScheduleKind::Clinic => "Clinic",
        ScheduleKind::Call => "Call",
        ScheduleKind::Conference => "Conference",
    }
}

fn parse_title(row: &Row, kind: ScheduleKind) -> RowResult<String> {
    let title = row.parse_optional(TITLE, parse_name)?;
    if kind != ScheduleKind::Rotation {
        return Ok(title.unwrap_or_else(|| get_kind_label(kind).to_owned()));
    }

    let rotation_name = row.parse_optional(ROTATION, parse_name)?.or(title);
    rotation_name.ok_or_else(|| RowError::new(TITLE, "A rotation needs its name"))
}

fn parse_kind(text: &str) -> Result<ScheduleKind, String> {
    match fold_text(text).trim_end_matches('s') {
        "rotation" | "block" => Ok(ScheduleKind::Rotation),
        "clinic" => Ok(ScheduleKind::Clinic),
        "call" | "oncall" => Ok(ScheduleKind::Call),
        "conference" => Err("Add a conference under Conferences".to_owned()),
        _ => Err(format!(
            "{} isn’t a kind of entry. Use Rotation, Clinic or Call.",
            quote_text(text)
        )),
    }
}
