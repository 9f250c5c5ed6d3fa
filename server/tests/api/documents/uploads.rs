use precepta_server::users::Role;
use reqwest::Method;
use reqwest::multipart::Form;
use rust_xlsxwriter::Workbook;
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use super::fixtures::*;
use crate::support::{TestApp, TestRequest, parse_id};

const MAX_FILE_BYTES: usize = 25 * 1024 * 1024;
const PNG_CONTENT: &[u8] = b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR";
const JPEG_CONTENT: &[u8] = b"\xFF\xD8\xFF\xE0\0\x10JFIF\0";
const COMPOUND_FILE_CONTENT: &[u8] = b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\0\0";

fn build_workbook() -> Vec<u8> {
    Workbook::new().save_to_buffer().unwrap()
}

fn build_pdf_of_size(byte_count: usize) -> Vec<u8> {
    [PDF_CONTENT, &vec![b' '; byte_count - PDF_CONTENT.len()]].concat()
}

#[actix_web::test]
async fn accepts_each_supported_type() {
    let app = TestApp::start().await;
    let workbook = build_workbook();
    let multibyte_text = "≥ 65 µg €".repeat(10_000);

    for (file_name, content, expected_type) in [
        ("Slides.PDF", PDF_CONTENT, "application/pdf"),
        ("Pathway.png", PNG_CONTENT, "image/png"),
        ("Photo.jpeg", JPEG_CONTENT, "image/jpeg"),
        ("Notes.txt", multibyte_text.as_bytes(), "text/plain"),
        (
            "Doses.xlsx",
            &workbook,
            "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
        ),
        ("Letter.doc", COMPOUND_FILE_CONTENT, "application/msword"),
    ] {
        let document = upload_file(&app, file_name, content).await.expect_success();

        assert_eq!(document["mimeType"], expected_type);
        assert_eq!(document["byteCount"], content.len());
    }
}

#[actix_web::test]
async fn refuses_other_types_and_mismatched_content_and_keeps_no_file() {
    let app = TestApp::start().await;
    let workbook = build_workbook();

    for (file_name, content) in [
        ("Page.html", b"<html></html>".as_slice()),
        ("Drawing.svg", b"<svg></svg>"),
        ("Page.pdf", b"<html></html>"),
        ("Slides.png", PDF_CONTENT),
        ("Pathway.txt", PNG_CONTENT),
        ("Truncated.txt", b"caf\xC3"),
        ("Doses.docx", &workbook),
        ("Letter.doc", PDF_CONTENT),
    ] {
        upload_file(&app, file_name, content).await.assert_error(415, "unsupported_media_type");
    }

    assert_eq!(count_stored_files(&app), 0);
}

#[actix_web::test]
async fn adds_the_extension_of_the_declared_type_to_a_name_without_one() {
    let app = TestApp::start().await;
    let part = build_part("Letter from Dr. Chen", PDF_CONTENT).mime_str("application/pdf").unwrap();

    let document =
        app.admin.send(TestRequest::upload(ATTACHMENTS_PATH, part)).await.expect_success();

    assert_eq!(document["name"], "Letter from Dr. Chen.pdf");
}

#[actix_web::test]
async fn drops_directories_from_the_name() {
    let app = TestApp::start().await;

    let document = upload_file(&app, "scans/2027/Letter.pdf", PDF_CONTENT).await.expect_success();

    assert_eq!(document["name"], "Letter.pdf");
}

#[actix_web::test]
async fn refuses_an_empty_file() {
    let app = TestApp::start().await;

    upload_file(&app, "Notes.txt", b"").await.assert_invalid_field("file");
}

#[actix_web::test]
async fn refuses_a_name_over_200_characters() {
    let app = TestApp::start().await;

    let response = upload_file(&app, &format!("{}.pdf", "a".repeat(197)), PDF_CONTENT).await;

    response.assert_invalid_field("name");
}

#[actix_web::test]
async fn accepts_a_file_of_exactly_25_mib() {
    let app = TestApp::start().await;

    let response = upload_file(&app, "Atlas.pdf", &build_pdf_of_size(MAX_FILE_BYTES)).await;

    assert_eq!(response.expect_success()["byteCount"], MAX_FILE_BYTES);
}

#[actix_web::test]
async fn refuses_one_byte_over_25_mib_and_keeps_no_file() {
    let app = TestApp::start().await;

    let response = upload_file(&app, "Atlas.pdf", &build_pdf_of_size(MAX_FILE_BYTES + 1)).await;

    response.assert_error(413, "payload_too_large");
    assert_eq!(response.body["message"], "This file is too large. The limit is 25 MiB.");
    assert_eq!(count_stored_files(&app), 0);
}

#[actix_web::test]
async fn refuses_an_oversized_content_length_before_the_body_is_sent() {
    let app = TestApp::start().await;
    let address = app.base_url.trim_start_matches("http://");
    let headers = format!(
        "POST {ATTACHMENTS_PATH} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=part\r\nContent-Length: {}\r\n\r\n",
        app.admin.access_token,
        2 * MAX_FILE_BYTES
    );
    let mut connection = BufReader::new(TcpStream::connect(address).await.unwrap());

    connection.write_all(headers.as_bytes()).await.unwrap();

    let status_line = connection.lines().next_line().await.unwrap().unwrap();
    assert!(status_line.starts_with("HTTP/1.1 413"), "{status_line}");
}

#[actix_web::test]
async fn refuses_a_truncated_form_and_keeps_no_file() {
    let app = TestApp::start().await;
    let body = "--part\r\nContent-Disposition: form-data; name=\"file\"; filename=\"Slides.pdf\"\r\n\r\n%PDF-1.7";
    let request = TestRequest::new(Method::POST, ATTACHMENTS_PATH)
        .with_bytes("multipart/form-data; boundary=part", body.into());

    app.admin.send(request).await.assert_error(400, "malformed_request");

    assert_eq!(count_stored_files(&app), 0);
}

#[actix_web::test]
async fn refuses_a_form_without_a_file() {
    let app = TestApp::start().await;
    let form = Form::new().text("comment", "none");

    let response =
        app.admin.send(TestRequest::new(Method::POST, ATTACHMENTS_PATH).with_multipart(form)).await;

    response.assert_invalid_field("file");
}

#[actix_web::test]
async fn refuses_a_json_body() {
    let app = TestApp::start().await;

    app.admin.post(ATTACHMENTS_PATH, json!({})).await.assert_error(415, "unsupported_media_type");
}

#[actix_web::test]
async fn keeps_the_portfolio_of_an_administrator_read_only_for_them() {
    let app = TestApp::start().await;
    let director = app.program.add_user("Maya Chen", &[Role::Admin]).await;
    let path = get_portfolio_path(&director);
    let document = app.admin.send(build_pdf_upload(&path)).await.expect_success();

    director.send(build_pdf_upload(&path)).await.assert_error(403, "forbidden");
    let response = director.delete(&format!("/admin/documents/{}", parse_id(&document))).await;
    response.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn audits_each_change() {
    let app = TestApp::start().await;
    let id = parse_id(&upload_portfolio_document(&app).await);

    app.admin.delete(&format!("/admin/documents/{id}")).await.expect_success();

    assert_eq!(app.list_audit_actions(id).await, ["upload_document", "delete_document"]);
}
