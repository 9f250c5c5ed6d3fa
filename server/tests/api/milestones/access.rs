use reqwest::Method;
use serde_json::json;

use super::fixtures::{build_subcompetency_body, create_subcompetency, get_subcompetency_path};
use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    let any_admin = ExpectedStatuses::for_admins(200, 200);

    vec![
        AccessRow::new(
            "GET /milestones",
            ExpectedStatuses { trainee: 200, admin: 200, ..ExpectedStatuses::for_signed_in(404) },
            async |app| TestRequest::get(&format!("/milestones?userId={}", app.trainee.id)),
        ),
        AccessRow::new(
            "POST /self-assessments",
            ExpectedStatuses { trainee: 200, peer: 200, ..ExpectedStatuses::for_signed_in(403) },
            async |app| {
                create_subcompetency(&app.admin, json!({})).await;
                TestRequest::new(Method::POST, "/self-assessments")
            },
        ),
        AccessRow::without_input("GET /admin/subcompetencies", any_admin),
        AccessRow::new("POST /admin/subcompetencies", any_admin, async |_| {
            TestRequest::post("/admin/subcompetencies", build_subcompetency_body(json!({})))
        }),
        AccessRow::new(
            "PUT /admin/subcompetencies/{id}",
            ExpectedStatuses::for_admins(200, 404),
            async |app| {
                let subcompetency = create_subcompetency(&app.admin, json!({})).await;
                TestRequest::new(Method::PUT, &get_subcompetency_path(&subcompetency))
                    .with_json(subcompetency)
            },
        ),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
