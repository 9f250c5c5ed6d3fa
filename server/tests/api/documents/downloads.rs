use reqwest::header::{HeaderName, IF_MATCH, RANGE};

use super::fixtures::*;
use crate::support::{TestApp, TestRequest, TestResponse, parse_id};

async fn download_with_header(name: HeaderName, value: &str) -> TestResponse {
    let app = TestApp::start().await;
    let document = upload_portfolio_document(&app).await;
    app.trainee.send(TestRequest::get(get_content_path(&document)).with_header(name, value)).await
}

#[actix_web::test]
async fn sends_the_uploaded_bytes() {
    let app = TestApp::start().await;
    let document = upload_portfolio_document(&app).await;

    let response = app.trainee.get(get_content_path(&document)).await;

    assert_eq!(response.bytes, PDF_CONTENT);
    assert_eq!(response.headers["content-type"], "application/pdf");
}

#[actix_web::test]
async fn sends_text_with_markup_as_plain_text() {
    let app = TestApp::start().await;
    let document = upload_file(&app, "Notes.txt", b"<h1>Notes</h1>").await.expect_success();

    let response = app.trainee.get(get_content_path(&document)).await;

    assert_eq!(response.headers["content-type"], "text/plain; charset=utf-8");
    assert_eq!(response.headers["x-content-type-options"], "nosniff");
}

#[actix_web::test]
async fn encodes_the_name_in_the_disposition_header() {
    let app = TestApp::start().await;
    let path = format!("{ATTACHMENTS_PATH}?name=Mu%C3%B1oz%22%3B%0D%0A.pdf");
    let document = app.admin.send(build_pdf_upload(&path)).await.expect_success();

    let response = app.admin.get(get_content_path(&document)).await;

    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"Mu_oz__.pdf\"; filename*=UTF-8''Mu%C3%B1oz%22%3B.pdf"
    );
}

#[actix_web::test]
async fn reports_a_missing_file_as_unavailable_storage() {
    let app = TestApp::start().await;
    let document = upload_portfolio_document(&app).await;
    let path = app.config.documents_directory.join(parse_id(&document).to_string());
    std::fs::remove_file(path).unwrap();

    let response = app.trainee.get(get_content_path(&document)).await;

    response.assert_error(503, "service_unavailable");
}

#[actix_web::test]
async fn sends_the_requested_range() {
    let response = download_with_header(RANGE, "bytes=1-3").await;

    assert_eq!((response.status, response.bytes.as_slice()), (206, &PDF_CONTENT[1..=3]));
}

#[actix_web::test]
async fn answers_a_refused_range_or_precondition_with_the_error_body() {
    for (name, value, expected_status) in [
        (RANGE, "bytes=5000-", 416),
        (RANGE, "bytes=first", 416),
        (RANGE, "bytes=é", 400),
        (IF_MATCH, "\"other\"", 412),
    ] {
        download_with_header(name, value).await.assert_error(expected_status, "malformed_request");
    }
}

#[actix_web::test]
async fn states_the_length_when_a_range_is_unsatisfiable() {
    let response = download_with_header(RANGE, "bytes=5000-").await;

    assert_eq!(response.headers["content-range"], format!("bytes */{}", PDF_CONTENT.len()));
}
