//! XLSX workbooks. Cells are streamed, because calamine's `Range` allocates every empty cell.

use std::io::{self, Cursor, Read};
use std::iter;

use calamine::{Cell, Data, DataRef, ExcelDateTime, Reader, SheetType, SheetVisible, Xlsx};
use chrono::{NaiveTime, SubsecRound};
use itertools::Itertools;
use zip::ZipArchive;

use super::header::{Header, Layout, find_header};
use super::{SourceRow, Table, build_file_error, build_limit_error, build_unreadable_file_error};
use crate::error::ApiResult;
use crate::imports::values::text::clean_cell;
use crate::multipart::BYTES_PER_MIB;

const MAX_UNPACKED_BYTES: usize = 50 * BYTES_PER_MIB;
const MAX_SHEET_COUNT: usize = 30;

/// Excel's serial number of December 31, 9999.
const MAX_DATE_SERIAL: f64 = 2_958_465.0;

/// Serial numbers below this are times without a date; Excel stores 24:00 as 1.
const MIN_DATE_SERIAL: f64 = 2.0;

type Workbook<'bytes> = Xlsx<Cursor<&'bytes [u8]>>;

/// Reads the one visible sheet that has data under the columns of `layout`.
pub fn read_table(bytes: &[u8], layout: &Layout) -> ApiResult<Table> {
    validate_archive(bytes)?;
    let mut workbook = Workbook::new(Cursor::new(bytes)).map_err(build_unreadable_file_error)?;

    let mut text_byte_count = 0;
    let mut closest_header = Header::default();
    let mut data_sheet: Option<(String, Table)> = None;
    for sheet_name in list_sheet_names(&workbook)? {
        let mut cell_reader =
            workbook.worksheet_cells_reader(&sheet_name).map_err(build_unreadable_file_error)?;
        let cells = iter::from_fn(|| {
            cell_reader.next_cell().map_err(build_unreadable_file_error).transpose()
        });
        let mut rows = group_cells(cells, &mut text_byte_count).peekable();

        let header = find_header(&mut rows, layout)?;
        if !header.list_missing_labels(layout).is_empty() || rows.peek().is_none() {
            closest_header =
                std::cmp::max_by_key(header, closest_header, |header| header.headings.len());
            continue;
        }
        if let Some((first_name, _)) = data_sheet {
            return Err(build_file_error(
                format!(
                    "The sheets “{first_name}” and “{sheet_name}” could both be imported. Save \
                     each as a file of its own."
                ),
                format!("sheets {first_name:?} and {sheet_name:?} both have the required columns"),
            ));
        }
        header.validate_columns(layout)?;
        data_sheet = Some((sheet_name, Table::from_rows(header, rows)?));
    }

    if let Some((_, table)) = data_sheet {
        return Ok(table);
    }
    closest_header.validate_columns(layout)?;
    Table::from_rows(closest_header, iter::empty())
}

/// Inflates every entry without storing it, since the sizes that an archive declares can be false.
fn validate_archive(bytes: &[u8]) -> ApiResult<()> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(build_unreadable_file_error)?;

    let mut byte_count = 0;
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(build_unreadable_file_error)?;
        let read_limit = (MAX_UNPACKED_BYTES - byte_count + 1) as u64;
        byte_count += io::copy(&mut entry.take(read_limit), &mut io::sink())
            .map_err(build_unreadable_file_error)? as usize;
        validate_unpacked_size(byte_count)?;
    }
    Ok(())
}

fn validate_unpacked_size(byte_count: usize) -> ApiResult<()> {
    if byte_count > MAX_UNPACKED_BYTES {
        return Err(build_limit_error(
            "This workbook is too large. The limit is 50 MiB unpacked.",
            format!("workbook content exceeds {MAX_UNPACKED_BYTES} bytes"),
        ));
    }
    Ok(())
}

fn list_sheet_names(workbook: &Workbook) -> ApiResult<Vec<String>> {
    let sheet_names = (workbook.sheets_metadata().iter())
        .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .collect_vec();

    if sheet_names.len() > MAX_SHEET_COUNT {
        return Err(build_limit_error(
            format!("This workbook has too many sheets. The limit is {MAX_SHEET_COUNT}."),
            format!("workbook has {} visible sheets", sheet_names.len()),
        ));
    }
    Ok(sheet_names)
}

/// Any number of cells can refer to one long shared string, so their text is limited too.
/// `text_byte_count` is its total over the sheets that were read so far.
fn group_cells<'strings>(
    cells: impl Iterator<Item = ApiResult<Cell<DataRef<'strings>>>>,
    text_byte_count: &mut usize,
) -> impl Iterator<Item = ApiResult<SourceRow>> {
    // calamine fails if it is asked for a cell after the last one.
    cells
        .fuse()
        .filter_ok(|cell| *cell.get_value() != DataRef::Empty)
        .map(move |cell| {
            let cell = cell?;
            let text = format_value(cell.get_value());
            *text_byte_count += text.len();
            validate_unpacked_size(*text_byte_count)?;

            let (row_index, column_index) = cell.get_position();
            let cells = vec![(column_index as usize, clean_cell(&text))];
            Ok(SourceRow { number: row_index.saturating_add(1), cells, field_count: None })
        })
        .filter_ok(|row| !row.cells[0].1.is_empty())
        .peekable()
        .batching(|single_cell_rows| {
            Some(single_cell_rows.next()?.map(|mut row| {
                let row_number = row.number;
                let later_cells = single_cell_rows.peeking_take_while(|next| {
                    next.as_ref().is_ok_and(|next| next.number == row_number)
                });
                row.cells.extend(later_cells.flatten().flat_map(|next| next.cells));
                row
            }))
        })
}

/// Returns the text that a CSV file would hold, with dates in the unambiguous ISO form.
fn format_value(value: &DataRef) -> String {
    match value {
        DataRef::DateTime(serial) => {
            format_date_time(serial).unwrap_or_else(|| serial.as_f64().to_string())
        }
        other => Data::from(other.clone()).to_string(),
    }
}

fn format_date_time(serial: &ExcelDateTime) -> Option<String> {
    if !(0.0..=MAX_DATE_SERIAL).contains(&serial.as_f64()) {
        return None;
    }

    let date_time = serial.as_datetime()?.round_subsecs(0);
    if serial.as_f64() < MIN_DATE_SERIAL {
        return Some(date_time.time().to_string());
    }
    if date_time.time() == NaiveTime::MIN {
        return Some(date_time.date().to_string());
    }
    Some(date_time.to_string())
}
