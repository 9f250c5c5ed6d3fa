//! Turns the bytes of a CSV, TSV or XLSX file into rows of named columns.

mod delimited;
mod header;
mod table;
#[cfg(test)]
mod tests;
mod workbook;

pub use header::{Column, Layout};
pub use table::{MAX_ROW_COUNT, Row, RowError, RowResult, Table};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::multipart::FILE_FIELD;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";

/// A row of the file that has at least one value.
struct SourceRow {
    /// As a spreadsheet shows it: from 1, and counting empty rows.
    number: u32,
    /// The non-empty cells, each with its column index.
    cells: Vec<(usize, String)>,
    /// The number of delimited fields, empty ones included. Absent in a workbook.
    field_count: Option<usize>,
}

pub fn read_table(bytes: &[u8], layout: &Layout) -> ApiResult<Table> {
    let table = if bytes.starts_with(ZIP_SIGNATURE) {
        workbook::read_table(bytes, layout)?
    } else {
        delimited::read_table(bytes, layout)?
    };

    if table.rows.is_empty() {
        return Err(build_file_error(
            "The file has no rows below its header",
            "file has 0 data rows",
        ));
    }
    Ok(table)
}

pub fn build_file_error(message: impl Into<String>, detail: impl Into<String>) -> ApiError {
    ApiError::validation_failed(FILE_FIELD, message, detail)
}

pub fn build_unreadable_file_error(cause: impl std::fmt::Display) -> ApiError {
    build_file_error("Save the file as CSV UTF-8 or XLSX", format!("file is unreadable: {cause}"))
}

fn build_limit_error(message: impl Into<String>, detail: String) -> ApiError {
    ApiError::new(ErrorCode::PayloadTooLarge, message, detail).with_field(FILE_FIELD)
}
