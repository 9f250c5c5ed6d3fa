use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    INSTITUTION_CODE, TestApp, TestRequest, TestResponse, TestUser, merge_json, parse_id,
};

pub const PASSWORD: &str = "a long test password";

pub fn build_user_path(user_id: Uuid) -> String {
    format!("/admin/users/{user_id}")
}

/// Returns the new user with their `setupCode`.
pub async fn create_user(app: &TestApp, overrides: Value) -> Value {
    let defaults = json!({
        "username": "sokafor",
        "displayName": "Sam Okafor",
        "email": "sokafor@example.org",
        "roles": ["trainee"],
    });
    app.admin.post("/admin/users", merge_json(defaults, overrides)).await.expect_success()
}

pub async fn set_password(app: &TestApp, username: &Value, setup_code: &Value) -> TestResponse {
    let body = json!({
        "institutionCode": INSTITUTION_CODE,
        "username": username,
        "setupCode": setup_code,
        "password": PASSWORD,
    });
    app.send_signed_out(TestRequest::post("/auth/set-password", body)).await
}

/// Creates a user who has set `PASSWORD` and is signed in.
pub async fn create_activated_user(app: &TestApp, overrides: Value) -> TestUser {
    let user = create_user(app, overrides).await;
    let session = set_password(app, &user["username"], &user["setupCode"]).await.expect_success();
    TestUser {
        id: parse_id(&user),
        access_token: session["accessToken"].as_str().unwrap().to_owned(),
        program: app.program.clone(),
    }
}

pub async fn get_member(app: &TestApp, user_id: Uuid) -> Value {
    app.admin.get(&build_user_path(user_id)).await.expect_success()
}

pub async fn update_member(app: &TestApp, user_id: Uuid, changes: Value) -> TestResponse {
    app.admin.patch(&build_user_path(user_id), changes).await
}
