use std::path::Path;

use chrono::TimeDelta;
use reqwest::multipart::Part;
use serde_json::Value;
use uuid::Uuid;

use crate::conferences::fixtures::{build_times, create_conference};
use crate::support::{TestApp, TestRequest, TestResponse, TestUser};

pub const PDF_CONTENT: &[u8] = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n";
pub const ATTACHMENTS_PATH: &str = "/admin/learning-attachments";

pub fn build_part(file_name: &str, content: &[u8]) -> Part {
    Part::bytes(content.to_vec()).file_name(file_name.to_owned())
}

pub fn build_pdf_upload(path: &str) -> TestRequest {
    TestRequest::upload(path, build_part("Slides.pdf", PDF_CONTENT))
}

pub fn get_portfolio_path(owner: &TestUser) -> String {
    format!("/admin/users/{}/documents", owner.id)
}

pub fn get_handouts_path(conference_id: Uuid) -> String {
    format!("/admin/conferences/{conference_id}/handouts")
}

pub fn get_content_path(document: &Value) -> &str {
    document["url"].as_str().unwrap()
}

/// Uploads to the portfolio of `app.trainee`.
pub async fn upload_file(app: &TestApp, file_name: &str, content: &[u8]) -> TestResponse {
    let part = build_part(file_name, content);
    app.admin.send(TestRequest::upload(&get_portfolio_path(&app.trainee), part)).await
}

pub async fn upload_portfolio_document(app: &TestApp) -> Value {
    upload_file(app, "Certificate.pdf", PDF_CONTENT).await.expect_success()
}

pub async fn upload_handout(app: &TestApp, conference_id: Uuid) -> Value {
    app.admin.send(build_pdf_upload(&get_handouts_path(conference_id))).await.expect_success()
}

pub async fn upload_attachment(admin: &TestUser) -> Value {
    admin.send(build_pdf_upload(ATTACHMENTS_PATH)).await.expect_success()
}

pub async fn schedule_conference(app: &TestApp, days_from_now: i64) -> Uuid {
    create_conference(app, build_times(TimeDelta::days(days_from_now).num_minutes())).await.id
}

/// Counts temporary files too.
pub fn count_stored_files(app: &TestApp) -> usize {
    count_files(&app.config.documents_directory)
}

fn count_files(path: &Path) -> usize {
    if path.is_file() {
        return 1;
    }
    path.read_dir().unwrap().map(|entry| count_files(&entry.unwrap().path())).sum()
}
