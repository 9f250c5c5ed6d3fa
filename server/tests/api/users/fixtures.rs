use serde_json::{Value, json};
use uuid::Uuid;

use crate::auth::fixtures::{PASSWORD, build_set_password_request, get_session_user};
use crate::support::{TestApp, TestResponse, TestUser, merge_json};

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
    let [username, setup_code] = [username, setup_code].map(|value| value.as_str().unwrap());
    app.send_signed_out(build_set_password_request(username, setup_code, PASSWORD)).await
}

/// Creates a user who has set `PASSWORD` and is signed in.
pub async fn create_activated_user(app: &TestApp, overrides: Value) -> TestUser {
    let user = create_user(app, overrides).await;
    let session = set_password(app, &user["username"], &user["setupCode"]).await.expect_success();
    get_session_user(app, &session)
}

pub async fn get_member(app: &TestApp, user_id: Uuid) -> Value {
    app.admin.get(&build_user_path(user_id)).await.expect_success()
}

pub async fn update_member(app: &TestApp, user_id: Uuid, changes: Value) -> TestResponse {
    app.admin.patch(&build_user_path(user_id), changes).await
}
