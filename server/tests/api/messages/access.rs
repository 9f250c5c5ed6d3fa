use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

fn build_participant_statuses(status: u16) -> ExpectedStatuses {
    let others = ExpectedStatuses::for_signed_in(404);
    ExpectedStatuses { admin: status, trainee: status, peer: status, ..others }
}

pub fn list_access_rows() -> Vec<AccessRow> {
    vec![
        AccessRow::new(
            "POST /admin/threads",
            ExpectedStatuses { other_program_admin: 200, ..ExpectedStatuses::for_admins(200, 422) },
            async |app| TestRequest::post("/admin/threads", build_thread_body(&[&app.trainee])),
        ),
        AccessRow::without_input("GET /threads", ExpectedStatuses::for_signed_in(200)),
        AccessRow::new("GET /threads/{id}", build_participant_statuses(200), async |app| {
            TestRequest::get(&create_thread(app).await.get_path(""))
        }),
        AccessRow::new(
            "GET /threads/{id}/messages",
            build_participant_statuses(200),
            async |app| TestRequest::get(&create_thread(app).await.get_path("/messages")),
        ),
        AccessRow::new(
            "POST /threads/{id}/messages",
            build_participant_statuses(200),
            async |app| {
                let path = create_thread(app).await.get_path("/messages");
                TestRequest::post(&path, build_reply_body(json!({})))
            },
        ),
        AccessRow::new("POST /threads/{id}/read", build_participant_statuses(204), async |app| {
            let path = create_thread(app).await.get_path("/read");
            TestRequest::post(&path, json!({ "lastMessageId": Uuid::new_v4() }))
        }),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
