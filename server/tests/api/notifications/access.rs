use serde_json::json;

use super::fixtures::*;
use crate::messages::fixtures::create_thread;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};
use crate::support::{TestRequest, parse_id};

pub fn list_access_rows() -> Vec<AccessRow> {
    let ok_statuses = ExpectedStatuses::for_signed_in(200);
    let no_content_statuses = ExpectedStatuses::for_signed_in(204);

    vec![
        AccessRow::without_input("GET /notifications", ok_statuses),
        AccessRow::without_input("GET /notifications/unread-count", ok_statuses),
        AccessRow::without_input("POST /notifications/read", no_content_statuses),
        AccessRow::new(
            "POST /notifications/{id}/read",
            ExpectedStatuses { trainee: 204, ..ExpectedStatuses::for_signed_in(404) },
            async |app| {
                create_thread(app).await;
                let id = parse_id(&app.trainee.get("/notifications").await.expect_items()[0]);
                TestRequest::post(&format!("/notifications/{id}/read"), json!({}))
            },
        ),
        AccessRow::without_input("GET /notification-preferences", ok_statuses),
        AccessRow::new("PUT /notification-preferences", ok_statuses, async |_| {
            build_preferences_request(json!({}))
        }),
        AccessRow::new("PUT /device-token", no_content_statuses, async |_| {
            build_device_token_request("phone")
        }),
        AccessRow::new(
            "POST /admin/reminders",
            ExpectedStatuses::for_admins(200, 200),
            async |_| TestRequest::post("/admin/reminders", json!({})),
        ),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
