//! What an import would do, worked out before anything is written.

use std::collections::HashMap;
use std::hash::Hash;

use itertools::Itertools;

use super::models::{ImportAction, ImportResult, ImportRow};
use super::reader::{Column, Row, RowError, RowResult, Table, build_file_error};
use super::values::text::truncate_text;
use crate::error::ApiResult;

pub const DETAIL_SEPARATOR: &str = " · ";

pub struct Plan<Record> {
    pub rows: Vec<ImportRow>,
    /// One for each row that creates or updates, in the order of `rows`.
    pub records: Vec<Record>,
}

impl<Record> Plan<Record> {
    pub fn from_table<'table>(
        table: &'table Table,
        mut plan_row: impl FnMut(&'table Row) -> RowResult<(ImportRow, Record)>,
    ) -> Self {
        Self::from_inputs(table, std::iter::repeat(()), |row, ()| plan_row(row))
    }

    /// Like `from_table`, with the item of `inputs` at each row's index.
    pub fn from_inputs<'table, Input>(
        table: &'table Table,
        inputs: impl IntoIterator<Item = Input>,
        mut plan_row: impl FnMut(&'table Row, Input) -> RowResult<(ImportRow, Record)>,
    ) -> Self {
        let row_count = table.rows.len();
        let mut plan =
            Self { rows: Vec::with_capacity(row_count), records: Vec::with_capacity(row_count) };

        for (row, input) in table.rows.iter().zip(inputs) {
            match plan_row(row, input) {
                Ok((import_row, record)) => {
                    if import_row.action != ImportAction::Unchanged {
                        plan.records.push(record);
                    }
                    plan.rows.push(ImportRow { row_number: Some(row.number), ..import_row });
                }
                Err(error) => plan.rows.push(build_error_row(table, row, error)),
            }
        }
        plan
    }

    /// Fails with the first row error, if there is one.
    pub fn validate_rows(&self) -> ApiResult<()> {
        let error_rows =
            self.rows.iter().filter(|row| row.action == ImportAction::Error).collect_vec();
        let Some(ImportRow {
            row_number: Some(row_number),
            column: Some(column),
            message: Some(message),
            ..
        }) = error_rows.first()
        else {
            return Ok(());
        };

        Err(build_file_error(
            format!("Nothing was imported. Row {row_number}, {column}: {message}"),
            format!("invalid rows: {}; the first is row {row_number}", error_rows.len()),
        ))
    }
}

impl<Record> From<Plan<Record>> for ImportResult {
    fn from(plan: Plan<Record>) -> Self {
        Self { rows: plan.rows, ..Default::default() }
    }
}

pub fn build_error_row(table: &Table, row: &Row, error: RowError) -> ImportRow {
    ImportRow {
        row_number: Some(row.number),
        action: ImportAction::Error,
        title: truncate_text(&row.list_values().join(DETAIL_SEPARATOR)),
        column: Some(table.get_heading(error.column).to_owned()),
        message: Some(error.message),
        ..Default::default()
    }
}

impl ImportRow {
    pub fn into_unchanged(self, reason: impl Into<String>) -> Self {
        Self { action: ImportAction::Unchanged, message: Some(reason.into()), ..self }
    }

    pub fn into_duplicate(self, first_row_number: u32) -> Self {
        self.into_unchanged(format!("Same as row {first_row_number}"))
    }
}

/// Finds rows of one file that describe the same record.
pub struct DuplicateDetector<Key, Values> {
    first_rows: HashMap<Key, (u32, Values)>,
}

impl<Key: Eq + Hash, Values: Clone + PartialEq> DuplicateDetector<Key, Values> {
    pub fn new(table: &Table) -> Self {
        Self { first_rows: HashMap::with_capacity(table.rows.len()) }
    }

    /// Returns the number of an earlier row with `key`. Fails on `column` if its values differ.
    pub fn find_earlier_row(
        &mut self,
        row: &Row,
        column: Column,
        key: Key,
        values: &Values,
    ) -> RowResult<Option<u32>> {
        let (first_number, first_values) =
            self.first_rows.entry(key).or_insert_with(|| (row.number, values.clone()));
        if first_values != values {
            let message = format!("Row {first_number} has this too, with other details. Keep one.");
            return Err(RowError::new(column, message));
        }
        Ok((*first_number != row.number).then_some(*first_number))
    }
}
