use reqwest::Method;
use serde_json::json;

use super::fixtures::*;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};
use crate::support::{TestApp, TestRequest};

pub fn list_access_rows() -> Vec<AccessRow> {
    let signed_in = ExpectedStatuses::for_signed_in(200);
    let any_admin = ExpectedStatuses::for_admins(200, 200);
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);

    vec![
        AccessRow::without_input("GET /conferences", signed_in),
        AccessRow::new(
            "GET /conferences/{id}",
            ExpectedStatuses { other_institution_admin: 404, ..signed_in },
            async |app| TestRequest::get(&create_conference(app, json!({})).await.get_path()),
        ),
        AccessRow::new(
            "POST /attendance",
            ExpectedStatuses { other_institution_admin: 422, ..signed_in },
            async |app| {
                let conference = create_conference(app, json!({})).await;
                TestRequest::post("/attendance", conference.build_scan_body())
            },
        ),
        build_history_row("GET /attendance"),
        build_history_row("GET /cme-credits"),
        build_history_row("GET /cme-totals"),
        AccessRow::without_input("GET /admin/attendance-rates", any_admin),
        AccessRow::without_input("GET /admin/conferences", any_admin),
        AccessRow::new("POST /admin/conferences", any_admin, async |_| {
            TestRequest::post(CONFERENCES_PATH, build_conference_body(json!({})))
        }),
        AccessRow::new("GET /admin/conferences/{id}", own_admin_only, async |app| {
            build_admin_request(app, Method::GET, "").await
        }),
        AccessRow::new("PUT /admin/conferences/{id}", own_admin_only, async |app| {
            build_admin_request(app, Method::PUT, "")
                .await
                .with_json(build_conference_body(json!({})))
        }),
        AccessRow::new("POST /admin/conferences/{id}/cancel", own_admin_only, async |app| {
            build_admin_request(app, Method::POST, "/cancel").await.with_json(json!({}))
        }),
        AccessRow::new("GET /admin/conferences/{id}/attendance", own_admin_only, async |app| {
            build_admin_request(app, Method::GET, "/attendance").await
        }),
        AccessRow::new("POST /admin/conferences/{id}/attendance", own_admin_only, async |app| {
            let body = json!({ "userIds": [app.peer.id] });
            build_admin_request(app, Method::POST, "/attendance").await.with_json(body)
        }),
        AccessRow::new(
            "DELETE /admin/conferences/{id}/attendance/{userId}",
            ExpectedStatuses::for_admins(204, 404),
            async |app| {
                let suffix = format!("/attendance/{}", app.trainee.id);
                build_admin_request(app, Method::DELETE, &suffix).await
            },
        ),
    ]
}

/// Targets a new conference that `app.trainee` has checked in to.
async fn build_admin_request(app: &TestApp, method: Method, suffix: &str) -> TestRequest {
    let conference = create_conference(app, json!({})).await;
    conference.scan_code(&app.trainee).await.expect_success();
    TestRequest::new(method, &conference.get_admin_path(suffix))
}

fn build_history_row(operation: &'static str) -> AccessRow {
    let expected =
        ExpectedStatuses { faculty: 200, admin: 200, ..ExpectedStatuses::for_signed_in(404) };
    let path = operation.trim_start_matches("GET ");
    AccessRow::new(operation, expected, async move |app| {
        TestRequest::get(&format!("{path}?userId={}", app.faculty.id))
    })
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
