use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::json;

use crate::support::{TestApp, TestRequest};

fn build_raw_request(body: impl Into<Vec<u8>>) -> TestRequest {
    TestRequest::new(Method::POST, "/admin/users").with_bytes("application/json", body.into())
}

#[actix_web::test]
async fn refuses_malformed_json() {
    let app = TestApp::start().await;

    app.admin.send(build_raw_request("{")).await.assert_error(400, "malformed_request");
}

#[actix_web::test]
async fn refuses_a_json_body_over_one_mebibyte() {
    let app = TestApp::start().await;

    let response = app.admin.send(build_raw_request(" ".repeat(1024 * 1024 + 1))).await;

    response.assert_error(413, "payload_too_large");
}

#[actix_web::test]
async fn refuses_a_body_that_is_not_json() {
    let app = TestApp::start().await;
    let request = TestRequest::new(Method::POST, "/admin/users").with_multipart(Form::new());

    app.admin.send(request).await.assert_error(415, "unsupported_media_type");
}

#[actix_web::test]
async fn asks_for_the_file_of_a_form_whose_only_part_has_an_empty_name() {
    let app = TestApp::start().await;

    for path in ["/admin/users/import", "/admin/learning-attachments"] {
        let request =
            TestRequest::new(Method::POST, path).with_multipart(Form::new().text("", "a"));

        app.admin.send(request).await.assert_invalid_field("file");
    }
}

#[actix_web::test]
async fn checks_the_admin_role_before_the_body() {
    let app = TestApp::start().await;

    app.trainee.send(build_raw_request("{")).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn answers_an_unknown_operation_with_the_error_body() {
    let app = TestApp::start().await;

    app.trainee.get("/missing").await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn names_the_field_whose_text_has_a_nul() {
    let app = TestApp::start().await;
    let body = json!({ "username": "sam", "displayName": "Sam\u{0}", "roles": ["staff"] });

    app.admin.post("/admin/users", body).await.assert_invalid_field("displayName");
}

#[actix_web::test]
async fn names_the_limit_of_a_name_that_is_too_long() {
    let app = TestApp::start().await;
    let body = json!({ "username": "sam", "displayName": "é".repeat(201), "roles": ["staff"] });

    let response = app.admin.post("/admin/users", body).await;

    assert_eq!(response.body["message"], "Use at most 200 characters");
}
