//! Comma-, semicolon- and tab-separated text.

use csv::{ReaderBuilder, StringRecord};

use super::header::{Layout, find_header};
use super::{SourceRow, Table, build_file_error, build_limit_error, build_unreadable_file_error};
use crate::error::ApiResult;
use crate::imports::values::text::clean_cell;

const DELIMITERS: [u8; 3] = *b",;\t";
const LINE_BREAKS: [char; 2] = ['\r', '\n'];

/// The width of an Excel worksheet.
const MAX_FIELD_COUNT: usize = 16_384;

pub fn read_table(bytes: &[u8], layout: &Layout) -> ApiResult<Table> {
    let (text, encoding, is_malformed) = encoding_rs::UTF_8.decode(bytes);
    if is_malformed || text.contains('\0') {
        return Err(build_unreadable_file_error(format!("not valid {} text", encoding.name())));
    }

    let mut rows = RowReader::new(&text, select_delimiter(&text, layout));
    let header = find_header(&mut rows, layout)?;
    header.validate_columns(layout)?;
    Table::from_rows(header, rows)
}

/// Returns the delimiter that splits the header into the most known headings.
fn select_delimiter(text: &str, layout: &Layout) -> u8 {
    let count_headings = |delimiter: &u8| {
        find_header(&mut RowReader::new(text, *delimiter), layout)
            .map_or(0, |header| header.headings.len())
    };
    DELIMITERS.into_iter().rev().max_by_key(count_headings).unwrap_or(DELIMITERS[0])
}

struct RowReader<'text> {
    text: &'text str,
    reader: csv::Reader<&'text [u8]>,
    record: StringRecord,
    row_number: u32,
}

impl<'text> RowReader<'text> {
    fn new(text: &'text str, delimiter: u8) -> Self {
        let reader = ReaderBuilder::new()
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .from_reader(text.as_bytes());
        Self { text, reader, record: StringRecord::new(), row_number: 0 }
    }

    fn read_row(&mut self) -> ApiResult<Option<SourceRow>> {
        loop {
            let start_offset = self.reader.position().byte() as usize;
            if !self.reader.read_record(&mut self.record).map_err(build_unreadable_file_error)? {
                return Ok(None);
            }
            self.row_number += count_empty_lines(self.text, start_offset) + 1;
            self.validate_record(&self.text[start_offset..self.reader.position().byte() as usize])?;

            let cells: Vec<_> = (self.record.iter().map(clean_cell).enumerate())
                .filter(|(_, text)| !text.is_empty())
                .collect();
            if !cells.is_empty() {
                let field_count = Some(self.record.len());
                return Ok(Some(SourceRow { number: self.row_number, cells, field_count }));
            }
        }
    }

    fn validate_record(&self, record_text: &str) -> ApiResult<()> {
        let row_number = self.row_number;
        if self.record.len() > MAX_FIELD_COUNT {
            return Err(build_limit_error(
                format!("Row {row_number} has too many columns. The limit is 16,384."),
                format!("row {row_number} has more than {MAX_FIELD_COUNT} fields"),
            ));
        }

        // The csv crate accepts an unclosed quote, and reads all later rows into that one field.
        let has_unpaired_quote = !record_text.matches('"').count().is_multiple_of(2);
        if has_unpaired_quote && self.record.as_slice().contains(LINE_BREAKS) {
            return Err(build_file_error(
                format!("Row {row_number} has a quotation mark that is never closed"),
                format!("row {row_number} has an unterminated quoted field"),
            ));
        }
        Ok(())
    }
}

impl Iterator for RowReader<'_> {
    type Item = ApiResult<SourceRow>;

    fn next(&mut self) -> Option<Self::Item> {
        self.read_row().transpose()
    }
}

/// Counts the empty lines at `offset`, which the csv crate skips and a spreadsheet numbers.
fn count_empty_lines(text: &str, offset: usize) -> u32 {
    let (before, after) = text.split_at(offset);
    let line_breaks = &after[..after.len() - after.trim_start_matches(LINE_BREAKS).len()];
    let is_inside_crlf = before.ends_with('\r') && line_breaks.starts_with('\n');

    (line_breaks.len() - line_breaks.matches("\r\n").count() - usize::from(is_inside_crlf)) as u32
}
