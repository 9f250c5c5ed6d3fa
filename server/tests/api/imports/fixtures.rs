use reqwest::multipart::Part;
use serde_json::Value;

use crate::support::{TestApp, TestRequest, TestResponse};

pub const ROSTER_PATH: &str = "/admin/users/import";
pub const SCHEDULE_PATH: &str = "/admin/schedule-entries/import";
pub const SUBCOMPETENCIES_PATH: &str = "/admin/subcompetencies/import";
pub const PROCEDURES_PATH: &str = "/admin/procedure-logs/import";

pub const CLEAN_ROSTER: &[u8] = include_bytes!("../../fixtures/roster.csv");

pub fn build_upload(path: &str, file: impl Into<Vec<u8>>) -> TestRequest {
    TestRequest::upload(path, Part::bytes(file.into()).file_name("upload"))
}

pub async fn import_file(app: &TestApp, path: &str, file: impl Into<Vec<u8>>) -> TestResponse {
    app.admin.send(build_upload(path, file)).await
}

pub async fn preview_file(app: &TestApp, path: &str, file: impl Into<Vec<u8>>) -> TestResponse {
    import_file(app, &format!("{path}?dryRun=true"), file).await
}

#[track_caller]
pub fn list_actions(response: TestResponse) -> Vec<Value> {
    let result = response.expect_success();
    result["rows"].as_array().unwrap().iter().map(|row| row["action"].clone()).collect()
}

/// Previews `cases` under `header`. Each is a line, and its error's column and part of its message.
pub async fn assert_row_errors(
    app: &TestApp,
    path: &str,
    header: &str,
    cases: &[(&str, &str, &str)],
) {
    let lines: Vec<&str> = cases.iter().map(|(line, ..)| *line).collect();
    let result =
        preview_file(app, path, format!("{header}\n{}", lines.join("\n"))).await.expect_success();

    for (index, (_, expected_column, expected_text)) in cases.iter().enumerate() {
        let row = &result["rows"][index];
        assert_eq!(row["action"], "error", "{row}");
        assert_eq!(row["rowNumber"], index + 2, "{row}");
        assert_eq!(row["column"], *expected_column, "{row}");
        assert_message_contains(row, expected_text);
    }
}

#[track_caller]
pub fn assert_message_contains(object: &Value, expected_text: &str) {
    assert!(object["message"].as_str().unwrap().contains(expected_text), "{object}");
}
