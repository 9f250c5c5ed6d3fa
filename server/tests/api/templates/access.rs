use serde_json::json;

use super::fixtures::build_template_body;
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
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
