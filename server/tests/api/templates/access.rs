use reqwest::Method;
use serde_json::json;

use super::fixtures::{build_template_body, create_template, get_template_path};
use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    vec![
        AccessRow::without_input("GET /admin/templates", ExpectedStatuses::for_admins(200, 200)),
        AccessRow::new(
            "POST /admin/templates",
            ExpectedStatuses::for_admins(200, 200),
            async |_| TestRequest::post("/admin/templates", build_template_body(json!({}))),
        ),
        build_template_row("GET /admin/templates/{id}", Method::GET, ""),
        build_template_row("PUT /admin/templates/{id}", Method::PUT, ""),
        build_template_row("POST /admin/templates/{id}/archive", Method::POST, "/archive"),
        build_template_row("POST /admin/templates/{id}/restore", Method::POST, "/restore"),
    ]
}

fn build_template_row(operation: &'static str, method: Method, suffix: &'static str) -> AccessRow {
    AccessRow::new(operation, ExpectedStatuses::for_admins(200, 404), async move |app| {
        let path = get_template_path(&create_template(app, json!({})).await) + suffix;
        TestRequest::new(method.clone(), &path).with_json(build_template_body(json!({})))
    })
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
