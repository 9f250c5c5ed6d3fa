use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{INSTITUTION_CODE, TestApp, TestRequest, TestUser, parse_id};

pub const PASSWORD: &str = "correct horse battery";

pub struct InvitedAccount {
    pub username: String,
    pub setup_code: String,
}

pub struct ActiveAccount {
    pub username: String,
    pub refresh_token: Value,
    pub user: TestUser,
}

pub async fn invite_account(app: &TestApp) -> InvitedAccount {
    let username = format!("user-{}", Uuid::new_v4());
    let body = json!({ "username": username, "displayName": "Sam Okafor", "roles": ["trainee"] });
    let user = app.admin.post("/admin/users", body).await.expect_success();
    InvitedAccount { username, setup_code: user["setupCode"].as_str().unwrap().to_owned() }
}

/// Creates an account whose password is `PASSWORD`.
pub async fn activate_account(app: &TestApp) -> ActiveAccount {
    let account = invite_account(app).await;
    let request = build_set_password_request(&account.username, &account.setup_code, PASSWORD);
    let session = app.send_signed_out(request).await.expect_success();

    ActiveAccount {
        username: account.username,
        refresh_token: session["refreshToken"].clone(),
        user: get_session_user(app, &session),
    }
}

pub fn get_session_user(app: &TestApp, session: &Value) -> TestUser {
    TestUser {
        id: parse_id(&session["user"]),
        access_token: session["accessToken"].as_str().unwrap().to_owned(),
        program: app.program.clone(),
    }
}

pub fn build_sign_in_request(username: &str, password: &str) -> TestRequest {
    let body =
        json!({ "institutionCode": INSTITUTION_CODE, "username": username, "password": password });
    TestRequest::post("/auth/sign-in", body)
}

pub fn build_refresh_request(refresh_token: &Value) -> TestRequest {
    TestRequest::post("/auth/refresh", json!({ "refreshToken": refresh_token }))
}

pub fn build_set_password_request(username: &str, setup_code: &str, password: &str) -> TestRequest {
    let body = json!({
        "institutionCode": INSTITUTION_CODE,
        "username": username,
        "setupCode": setup_code,
        "password": password,
    });
    TestRequest::post("/auth/set-password", body)
}

pub fn build_change_password_request(current_password: &str) -> TestRequest {
    let body =
        json!({ "currentPassword": current_password, "newPassword": "a different password" });
    TestRequest::post("/auth/change-password", body)
}
