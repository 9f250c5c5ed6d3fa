//! CSV as Excel reads it, and the cell formats that exports share.

use std::borrow::Cow;

use chrono::{DateTime, Timelike, Utc};
use chrono_tz::Tz;
use csv::{Terminator, WriterBuilder};

use crate::error::{ApiError, ApiResult};

/// Without it, Excel reads the file in the system's legacy encoding.
pub const BYTE_ORDER_MARK: &str = "\u{feff}";

const FORMULA_PREFIXES: [char; 6] = ['=', '+', '-', '@', '\t', '\r'];

pub type Cells = Vec<String>;

/// Encodes a whole file, or the start of one.
pub fn encode_file(rows: &[Cells]) -> ApiResult<Vec<u8>> {
    Ok([BYTE_ORDER_MARK.as_bytes(), &encode_rows(rows)?].concat())
}

/// Encodes rows that continue a file.
pub fn encode_rows(rows: &[Cells]) -> ApiResult<Vec<u8>> {
    let mut writer = WriterBuilder::new().terminator(Terminator::CRLF).from_writer(Vec::new());
    for cells in rows {
        writer
            .write_record(cells.iter().map(|cell| escape_formula(cell)))
            .map_err(ApiError::internal)?;
    }
    writer.into_inner().map_err(ApiError::internal)
}

fn escape_formula(cell: &str) -> Cow<'_, [u8]> {
    if cell.starts_with(FORMULA_PREFIXES) {
        return format!("'{cell}").into_bytes().into();
    }
    cell.as_bytes().into()
}

/// Excel parses this form as a date and time in every locale. `None` gives an empty cell.
pub fn format_local_time(instant: impl Into<Option<DateTime<Utc>>>, time_zone: Tz) -> String {
    let local_time = instant.into().map(|instant| instant.with_timezone(&time_zone).naive_local());
    local_time
        .map(|time| format!("{} {:02}:{:02}", time.date(), time.hour(), time.minute()))
        .unwrap_or_default()
}

pub fn format_yes_no(value: bool) -> String {
    if value { "Yes" } else { "No" }.to_owned()
}

/// Converts a stored enum value to words: `operating_room` to "Operating room".
pub fn format_label(value: &str) -> String {
    let words = match value {
        "under_1" => "Under 1 year",
        // Excel would read a bare range, such as 1-11, as a date.
        "1_11" => "1 to 11 years",
        "12_17" => "12 to 17 years",
        "18_64" => "18 to 64 years",
        "65_plus" => "65 years and over",
        "icu" => "ICU",
        "qr" => "QR code",
        "admin" => "Administrator",
        _ => value,
    };

    let mut label = words.replace('_', " ");
    if let Some(initial) = label.get_mut(..1) {
        initial.make_ascii_uppercase();
    }
    label
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_every_formula_prefix_as_text() {
        let cells = ["=1", "+1", "-1", "@a", "\ta", "\ra", "a=1"].map(str::to_owned).to_vec();

        assert_eq!(encode_rows(&[cells]).unwrap(), b"'=1,'+1,'-1,'@a,'\ta,\"'\ra\",a=1\r\n");
    }
}
