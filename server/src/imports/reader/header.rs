//! Finds the header row, and the column that each heading stands for.

use itertools::Itertools;

use super::{SourceRow, build_file_error};
use crate::error::{ApiError, ApiResult};
use crate::imports::values::text::fold_text;
use crate::validation::MAX_NAME_LENGTH;

/// The header must be among this many first non-empty rows.
const HEADER_SEARCH_ROW_COUNT: usize = 50;

#[derive(Clone, Copy, Debug)]
pub struct Column {
    pub label: &'static str,
    /// Accepted headings in `fold_text` form. If a file has several, the earliest here is read.
    pub aliases: &'static [&'static str],
}

/// The columns of one kind of import.
pub struct Layout {
    /// A header has at least one column of each group.
    pub required_groups: &'static [&'static [Column]],
    pub optional_columns: &'static [Column],
}

pub struct Heading {
    pub column: Column,
    pub column_index: usize,
    pub text: String,
    is_repeated: bool,
}

#[derive(Default)]
pub struct Header {
    pub row_number: u32,
    pub headings: Vec<Heading>,
    pub field_count: Option<usize>,
}

impl Header {
    /// Reads `row` as a header, keeping the headings that `layout` knows.
    fn from_row(row: &SourceRow, layout: &Layout) -> Self {
        let candidates = row
            .cells
            .iter()
            .filter(|(_, text)| text.len() <= MAX_NAME_LENGTH)
            .into_group_map_by(|(_, text)| fold_heading(text));

        let columns = layout.required_groups.iter().copied().flatten();
        let headings = columns
            .chain(layout.optional_columns)
            .filter_map(|column| {
                let cells = column.aliases.iter().find_map(|alias| candidates.get(*alias))?;
                let (column_index, text) = cells[0].clone();
                Some(Heading { column: *column, column_index, text, is_repeated: cells.len() > 1 })
            })
            .sorted_by_key(|heading| heading.column_index)
            .collect();
        Self { row_number: row.number, headings, field_count: row.field_count }
    }

    pub fn find_heading(&self, column: Column) -> Option<&Heading> {
        self.headings.iter().find(|heading| heading.column.label == column.label)
    }

    pub fn list_missing_labels(&self, layout: &Layout) -> Vec<&'static str> {
        layout
            .required_groups
            .iter()
            .filter(|group| group.iter().all(|column| self.find_heading(*column).is_none()))
            .map(|group| group[0].label)
            .collect()
    }

    pub fn validate_columns(&self, layout: &Layout) -> ApiResult<()> {
        let missing_labels = self.list_missing_labels(layout);
        if !missing_labels.is_empty() {
            return Err(self.build_missing_columns_error(&missing_labels.join(", ")));
        }

        match self.headings.iter().find(|heading| heading.is_repeated) {
            Some(Heading { text, .. }) => Err(build_file_error(
                format!("Row {} has two “{text}” columns. Remove or rename one.", self.row_number),
                format!("heading {text:?} is repeated"),
            )),
            None => Ok(()),
        }
    }

    fn build_missing_columns_error(&self, labels: &str) -> ApiError {
        let message = if self.headings.is_empty() {
            format!("The file needs a header row with these columns: {labels}")
        } else {
            format!("The header in row {} also needs these columns: {labels}", self.row_number)
        };
        build_file_error(message, format!("required columns are missing: {labels}"))
    }
}

/// Consumes `rows` through the first complete header. Without one, returns the closest match.
pub(super) fn find_header(
    rows: &mut impl Iterator<Item = ApiResult<SourceRow>>,
    layout: &Layout,
) -> ApiResult<Header> {
    let mut closest_header = Header::default();

    for row in rows.take(HEADER_SEARCH_ROW_COUNT) {
        let header = Header::from_row(&row?, layout);
        if header.list_missing_labels(layout).is_empty() {
            return Ok(header);
        }
        if header.headings.len() > closest_header.headings.len() {
            closest_header = header;
        }
    }
    Ok(closest_header)
}

/// Ignores a remark in parentheses, as in "Email (work)" or "Role(s)".
fn fold_heading(text: &str) -> String {
    fold_text(text.split_once('(').map_or(text, |(name, _)| name))
}
