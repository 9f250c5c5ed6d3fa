use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};
use crate::support::{TestApp, TestRequest};

pub fn list_access_rows() -> Vec<AccessRow> {
    let signed_in = ExpectedStatuses::for_signed_in(200);
    let any_admin = ExpectedStatuses::for_admins(200, 200);
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);
    let own_admin_deletes = ExpectedStatuses::for_admins(204, 404);

    vec![
        AccessRow::without_input("GET /schedule-entries", signed_in),
        AccessRow::without_input("GET /admin/schedule-entries", any_admin),
        AccessRow::new(
            "POST /admin/schedule-entries",
            ExpectedStatuses { other_institution_admin: 422, ..any_admin },
            async |app| TestRequest::post(ENTRIES_PATH, build_call_body(app, json!({}))),
        ),
        AccessRow::new("GET /admin/schedule-entries/{id}", own_admin_only, async |app| {
            build_entry_request(app, Method::GET).await
        }),
        AccessRow::new("PUT /admin/schedule-entries/{id}", own_admin_only, async |app| {
            build_entry_request(app, Method::PUT).await.with_json(build_call_body(app, json!({})))
        }),
        AccessRow::new("DELETE /admin/schedule-entries/{id}", own_admin_deletes, async |app| {
            build_entry_request(app, Method::DELETE).await
        }),
        AccessRow::without_input("GET /admin/rotations", any_admin),
        AccessRow::new("POST /admin/rotations", any_admin, async |_| {
            TestRequest::post("/admin/rotations", json!({ "name": "Wards" }))
        }),
        AccessRow::new("PUT /admin/rotations/{id}", own_admin_only, async |app| {
            build_rotation_request(app, Method::PUT).await.with_json(json!({ "name": "Wards" }))
        }),
        AccessRow::new("DELETE /admin/rotations/{id}", own_admin_deletes, async |app| {
            build_rotation_request(app, Method::DELETE).await
        }),
        AccessRow::without_input("GET /calendar-feed", signed_in),
        AccessRow::without_input("POST /calendar-feed", signed_in),
        AccessRow::without_input("DELETE /calendar-feed", ExpectedStatuses::for_signed_in(204)),
        AccessRow::new(
            "GET /calendars/{token}/schedule.ics",
            ExpectedStatuses::for_everyone(200),
            async |app| TestRequest::get(&create_feed_path(app).await),
        ),
    ]
}

async fn build_entry_request(app: &TestApp, method: Method) -> TestRequest {
    TestRequest::new(method, &get_entry_path(&create_call(app, json!({})).await))
}

async fn build_rotation_request(app: &TestApp, method: Method) -> TestRequest {
    let rotation_id = create_rotation(&app.admin, &Uuid::new_v4().to_string()).await;
    TestRequest::new(method, &format!("/admin/rotations/{rotation_id}"))
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
