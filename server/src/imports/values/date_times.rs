//! Cells that hold a date, a time or both, and the order of day and month in a file.

use chrono::{DateTime, FixedOffset, NaiveDate, NaiveTime, TimeDelta};

use super::dates::{DateOrder, parse_date};
use super::text::{parse_integer, quote_text};
use super::times::parse_time;
use crate::error::{ApiError, ApiResult};
use crate::imports::reader::{Column, Table, build_file_error};
use crate::validation::validate_date;

/// Bounds the search for the boundary between date and time.
const MAX_TEXT_BYTES: usize = 64;

#[derive(Clone, Copy, Default)]
pub struct DateTimeCell {
    pub date: Option<NaiveDate>,
    /// The time since midnight.
    pub time: Option<TimeDelta>,
    /// Present only in an RFC 3339 timestamp.
    pub utc_offset: Option<FixedOffset>,
}

/// Parses a cell of a date column, which may also hold a time.
pub fn parse_date_cell(text: &str, date_order: DateOrder) -> Result<DateTimeCell, String> {
    let cell =
        split_cell(text, date_order).filter(|cell| cell.date.is_some()).ok_or_else(|| {
            let advice = match parse_integer(text) {
                Some(_) => "Format the column as dates, and save the file again.",
                None => "Write it like Jan 31, 2027.",
            };
            format!("{} isn’t a date. {advice}", quote_text(text))
        })?;
    validate_cell(cell)
}

/// Parses a cell of a "Start" or "End" column, which may hold a time, a date or both.
pub fn parse_time_cell(text: &str, date_order: DateOrder) -> Result<DateTimeCell, String> {
    let cell = split_cell(text, date_order).ok_or_else(|| {
        format!("{} isn’t a time or date. Write it like 7:00 PM or Jan 31, 2027.", quote_text(text))
    })?;
    validate_cell(cell)
}

fn validate_cell(cell: DateTimeCell) -> Result<DateTimeCell, String> {
    if let Some(date) = cell.date {
        validate_date(&date, &()).map_err(|error| error.to_string())?;
    }
    Ok(cell)
}

fn split_cell(text: &str, date_order: DateOrder) -> Option<DateTimeCell> {
    if text.len() > MAX_TEXT_BYTES {
        return None;
    }
    if let Some(date) = parse_date(text, date_order) {
        return Some(DateTimeCell { date: Some(date), ..Default::default() });
    }
    if let Some(time) = parse_time(text) {
        return Some(DateTimeCell { time: Some(time), ..Default::default() });
    }
    if let Ok(instant) = DateTime::parse_from_rfc3339(text) {
        return Some(DateTimeCell {
            date: Some(instant.date_naive()),
            time: Some(instant.time() - NaiveTime::MIN),
            utc_offset: Some(*instant.offset()),
        });
    }

    text.match_indices([' ', 'T']).find_map(|(offset, separator)| {
        let date = parse_date(&text[..offset], date_order)?;
        let time = parse_time(&text[offset + separator.len()..])?;
        Some(DateTimeCell { date: Some(date), time: Some(time), utc_offset: None })
    })
}

/// Returns `requested_order`, or else the only order in which the dates of `columns` are valid.
///
/// Fails on the field `dateOrder` if both orders are valid and give different dates.
pub fn resolve_date_order(
    table: &Table,
    columns: &[Column],
    requested_order: Option<DateOrder>,
) -> ApiResult<DateOrder> {
    if let Some(date_order) = requested_order {
        return Ok(date_order);
    }

    let (mut month_first_cell, mut day_first_cell, mut question) = (None, None, None);
    for (row, column) in itertools::iproduct!(&table.rows, columns) {
        let Some(text) = row.get_text(*column) else { continue };
        let read_date = |date_order| split_cell(text, date_order)?.date;
        let describe_cell =
            || format!("{} (row {}, {})", quote_text(text), row.number, table.get_heading(*column));

        match (read_date(DateOrder::MonthFirst), read_date(DateOrder::DayFirst)) {
            (Some(_), None) if month_first_cell.is_none() => {
                month_first_cell = Some(describe_cell())
            }
            (None, Some(_)) if day_first_cell.is_none() => day_first_cell = Some(describe_cell()),
            (Some(first), Some(second)) if first != second && question.is_none() => {
                let [first, second] = [first, second].map(|date| date.format("%B %-d"));
                question = Some(format!("Is {} {first} or {second}?", describe_cell()));
            }
            _ => {}
        }
    }

    match (month_first_cell, day_first_cell, question) {
        (Some(month_first_cell), Some(day_first_cell), _) => Err(build_file_error(
            format!(
                "{month_first_cell} has the month first, but {day_first_cell} has the day first. \
                 Write every date the same way."
            ),
            "file mixes month_first and day_first dates",
        )),
        (None, None, Some(question)) => Err(ApiError::validation_failed(
            "dateOrder",
            question,
            "dateOrder is required: the dates are valid as month_first and as day_first",
        )),
        (None, Some(_), _) => Ok(DateOrder::DayFirst),
        _ => Ok(DateOrder::MonthFirst),
    }
}
