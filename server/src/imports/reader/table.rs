//! The data rows of a file, and access to their cells by column.

use super::header::{Column, Header};
use super::{SourceRow, build_file_error, build_limit_error};
use crate::error::ApiResult;

pub const MAX_ROW_COUNT: usize = 20_000;

/// Leaves room for empty rows between `MAX_ROW_COUNT` data rows.
const MAX_ROW_NUMBER: u32 = 100_000;

/// What people type in a cell that has no value.
const BLANK_MARKERS: [&str; 4] = ["-", "–", "—", "n/a"];

const FORMULA_ERRORS: [&str; 7] =
    ["#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"];

pub struct Table {
    header: Header,
    pub rows: Vec<Row>,
}

pub struct Row {
    pub number: u32,
    cells: Box<[(&'static str, String)]>,
}

pub struct RowError {
    pub column: Column,
    /// Shown to the user.
    pub message: String,
}

pub type RowResult<T> = Result<T, RowError>;

impl RowError {
    pub fn new(column: Column, message: impl Into<String>) -> Self {
        Self { column, message: message.into() }
    }

    pub fn for_blank_cell(column: Column) -> Self {
        Self::new(column, "This can’t be blank")
    }
}

impl Table {
    /// Collects the rows below `header`. Repeats of the header, as on printed pages, are skipped.
    pub(super) fn from_rows(
        header: Header,
        source_rows: impl Iterator<Item = ApiResult<SourceRow>>,
    ) -> ApiResult<Self> {
        let mut rows = Vec::new();

        for source_row in source_rows {
            let source_row = source_row?;
            validate_extent(&source_row, &header)?;

            let row = Row::from_source(source_row, &header);
            let is_header =
                row.list_values().eq(header.headings.iter().map(|heading| &heading.text));
            if !row.cells.is_empty() && !is_header {
                rows.push(row);
            }
            if rows.len() > MAX_ROW_COUNT {
                return Err(build_limit_error(
                    "This file has too many rows. The limit is 20,000 rows.",
                    format!("file has more than {MAX_ROW_COUNT} data rows"),
                ));
            }
        }
        Ok(Self { header, rows })
    }

    pub fn has_column(&self, column: Column) -> bool {
        self.header.find_heading(column).is_some()
    }

    /// Returns the column's heading as the file spells it.
    pub fn get_heading(&self, column: Column) -> &str {
        self.header.find_heading(column).map_or(column.label, |heading| &heading.text)
    }
}

fn validate_extent(row: &SourceRow, header: &Header) -> ApiResult<()> {
    let row_number = row.number;
    if row_number > MAX_ROW_NUMBER {
        return Err(build_limit_error(
            format!("This file reaches down to row {row_number}. The limit is 20,000 rows."),
            format!("row {row_number} has a value; the last allowed row is {MAX_ROW_NUMBER}"),
        ));
    }

    // An unquoted delimiter shifts every later value into the wrong column.
    if let Some(field_count) = header.field_count
        && row.cells.iter().any(|(column_index, _)| *column_index >= field_count)
    {
        return Err(build_file_error(
            format!(
                "Row {row_number} has more values than the header has columns. Put quotation \
                 marks around a value that contains a comma or semicolon."
            ),
            format!("row {row_number} has a value after field {field_count}"),
        ));
    }
    Ok(())
}

impl Row {
    fn from_source(source_row: SourceRow, header: &Header) -> Self {
        let cells = source_row
            .cells
            .into_iter()
            .filter(|(_, text)| {
                !BLANK_MARKERS.iter().any(|marker| text.eq_ignore_ascii_case(marker))
            })
            .filter_map(|(column_index, text)| {
                let heading =
                    header.headings.iter().find(|heading| heading.column_index == column_index)?;
                Some((heading.column.label, text))
            })
            .collect();
        Self { number: source_row.number, cells }
    }

    pub fn list_values(&self) -> impl Iterator<Item = &String> {
        self.cells.iter().map(|(_, text)| text)
    }

    pub fn get_text(&self, column: Column) -> Option<&str> {
        self.cells.iter().find(|(label, _)| *label == column.label).map(|(_, text)| text.as_str())
    }

    /// Parses the cell unless it is blank. `parse` fails with a message for the user.
    pub fn parse_optional<T>(
        &self,
        column: Column,
        parse: impl FnOnce(&str) -> Result<T, String>,
    ) -> RowResult<Option<T>> {
        let Some(text) = self.get_text(column) else { return Ok(None) };
        if FORMULA_ERRORS.contains(&text) {
            return Err(RowError::new(column, format!("The formula here gives the error {text}")));
        }
        parse(text).map(Some).map_err(|message| RowError::new(column, message))
    }

    pub fn parse_required<T>(
        &self,
        column: Column,
        parse: impl FnOnce(&str) -> Result<T, String>,
    ) -> RowResult<T> {
        self.parse_optional(column, parse)?.ok_or_else(|| RowError::for_blank_cell(column))
    }
}
