use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::{build_user_path, create_activated_user};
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
        AccessRow::without_input("GET /admin/users", ExpectedStatuses::for_admins(200, 200)),
        AccessRow::new(
            "GET /admin/users/{id}",
            ExpectedStatuses::for_admins(200, 404),
            async |app| TestRequest::get(&build_user_path(app.trainee.id)),
        ),
        AccessRow::new(
            "PATCH /admin/users/{id}",
            ExpectedStatuses::for_admins(200, 404),
            async |app| {
                TestRequest::new(Method::PATCH, &build_user_path(app.trainee.id))
                    .with_json(json!({ "pgyLevel": 3 }))
            },
        ),
        AccessRow::new(
            "POST /admin/users/{id}/invite",
            ExpectedStatuses::for_admins(200, 404),
            async |app| {
                TestRequest::post(&format!("{}/invite", build_user_path(app.trainee.id)), json!({}))
            },
        ),
        AccessRow::new(
            "POST /admin/users/{id}/reset-password",
            ExpectedStatuses::for_admins(200, 404),
            async |app| {
                let user = create_activated_user(app, json!({ "username": Uuid::new_v4() })).await;
                TestRequest::post(
                    &format!("{}/reset-password", build_user_path(user.id)),
                    json!({}),
                )
            },
        ),
        // The test users have no password, so each reaches the handler and fails its confirmation.
        AccessRow::new("PUT /me/email", ExpectedStatuses::for_signed_in(422), async |_| {
            let body = json!({ "email": "new@example.org", "currentPassword": "not the password" });
            TestRequest::new(Method::PUT, "/me/email").with_json(body)
        }),
        AccessRow::without_input(
            "GET /admin/academic-year",
            ExpectedStatuses::for_admins(200, 200),
        ),
        AccessRow::new(
            "POST /admin/academic-year/advance",
            ExpectedStatuses::for_admins(200, 409),
            async |app| {
                let decision = json!({ "userId": app.trainee.id, "pgyLevel": 2, "action": "hold" });
                TestRequest::post(
                    "/admin/academic-year/advance",
                    json!({ "id": Uuid::new_v4(), "decisions": [decision] }),
                )
            },
        ),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
