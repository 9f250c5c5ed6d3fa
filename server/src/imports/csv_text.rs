use std::iter;

use itertools::Itertools;

use crate::error::{ApiError, ApiResult};
use crate::exports::csv_format::encode_file;

/// Returns a CSV file as a string, for a JSON response.
pub fn format_csv<'cell, const COLUMN_COUNT: usize>(
    headings: [&'cell str; COLUMN_COUNT],
    rows: impl IntoIterator<Item = [&'cell str; COLUMN_COUNT]>,
) -> ApiResult<String> {
    let rows = iter::once(headings).chain(rows).map(|row| row.map(str::to_owned).into());
    String::from_utf8(encode_file(&rows.collect_vec())?).map_err(ApiError::internal)
}
