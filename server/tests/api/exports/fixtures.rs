use std::collections::HashMap;

use crate::support::TestUser;

/// Cells by column name.
pub type Row = HashMap<String, String>;

pub async fn export_rows(user: &TestUser, path: &str) -> Vec<Row> {
    let response = user.get(path).await;
    assert_eq!(response.status, 200, "{path}");
    csv::Reader::from_reader(response.bytes.as_slice()).deserialize().map(Result::unwrap).collect()
}

pub async fn export_column(user: &TestUser, path: &str, column_name: &str) -> Vec<String> {
    export_rows(user, path).await.iter().map(|row| row[column_name].clone()).collect()
}

pub fn get_cells<'a, const COUNT: usize>(
    row: &'a Row,
    column_names: [&str; COUNT],
) -> [&'a str; COUNT] {
    column_names.map(|name| row[name].as_str())
}
