use serde_json::json;
use uuid::Uuid;

use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    vec![
        AccessRow::without_input("GET /me", ExpectedStatuses::for_signed_in(200)),
        AccessRow::without_input("GET /people", ExpectedStatuses::for_signed_in(200)),
        AccessRow::new("POST /admin/users", ExpectedStatuses::for_admins(200, 200), async |_| {
            let body = json!({ "username": Uuid::new_v4(), "displayName": "Sam Okafor", "roles": ["trainee"] });
            TestRequest::post("/admin/users", body)
        }),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
