use futures_util::future::join_all;
use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, TestRequest};

const END_DELAY_SQL: &str = "UPDATE throttle_counters SET blocked_until = now()";

async fn fail_sign_ins(app: &TestApp, username: &str, failure_count: usize) {
    for _ in 0..failure_count {
        let response = app.send_signed_out(build_sign_in_request(username, "wrong")).await;
        response.assert_error(401, "invalid_credentials");
    }
}

#[actix_web::test]
async fn ignores_case_and_surrounding_spaces_in_the_names() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    let username = format!(" {} ", account.username.to_uppercase());
    let body =
        json!({ "institutionCode": " LAKESIDE ", "username": username, "password": PASSWORD });

    let session =
        app.send_signed_out(TestRequest::post("/auth/sign-in", body)).await.expect_success();

    assert_eq!(session["user"]["username"], account.username);
}

#[actix_web::test]
async fn answers_an_unknown_user_like_a_wrong_password() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;

    let wrong_password =
        app.send_signed_out(build_sign_in_request(&account.username, "wrong")).await;
    let unknown_user = app.send_signed_out(build_sign_in_request("nobody", "wrong")).await;

    assert_eq!(wrong_password.body["message"], "Username or password not recognised");
    assert_eq!(unknown_user.body, wrong_password.body);
}

#[actix_web::test]
async fn refuses_a_deactivated_user() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    app.execute_sql("UPDATE users SET is_active = false").await;

    let response = app.send_signed_out(build_sign_in_request(&account.username, PASSWORD)).await;

    response.assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn audits_a_sign_in() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;

    app.send_signed_out(build_sign_in_request(&account.username, PASSWORD)).await.expect_success();

    assert_eq!(app.list_audit_actions(account.user.id).await.last().unwrap(), "sign_in");
}

#[actix_web::test]
async fn throttles_the_correct_password_after_five_failures() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    fail_sign_ins(&app, &account.username, 5).await;

    let response = app.send_signed_out(build_sign_in_request(&account.username, PASSWORD)).await;

    response.assert_error(429, "too_many_attempts");
}

#[actix_web::test]
async fn answers_only_five_of_many_parallel_guesses() {
    let app = TestApp::start().await;

    let guesses = (0..12).map(|_| app.send_signed_out(build_sign_in_request("nobody", "wrong")));
    let responses = join_all(guesses).await;

    assert_eq!(responses.iter().filter(|response| response.status == 401).count(), 5);
}

#[actix_web::test]
async fn doubles_the_delay_with_each_further_failure() {
    let app = TestApp::start().await;
    fail_sign_ins(&app, "nobody", 5).await;
    app.execute_sql(END_DELAY_SQL).await;
    fail_sign_ins(&app, "nobody", 1).await;

    let response = app.send_signed_out(build_sign_in_request("nobody", "wrong")).await;

    let retry_after: u32 = response.headers["retry-after"].to_str().unwrap().parse().unwrap();
    assert!((31..=60).contains(&retry_after), "Retry-After: {retry_after}");
}

#[actix_web::test]
async fn clears_the_failure_count_on_success() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    fail_sign_ins(&app, &account.username, 4).await;
    app.send_signed_out(build_sign_in_request(&account.username, PASSWORD)).await.expect_success();
    fail_sign_ins(&app, &account.username, 4).await;

    let response = app.send_signed_out(build_sign_in_request(&account.username, PASSWORD)).await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn clears_the_failure_count_after_24_idle_hours() {
    let app = TestApp::start().await;
    fail_sign_ins(&app, "nobody", 4).await;
    app.execute_sql("UPDATE throttle_counters SET expires_at = now()").await;
    fail_sign_ins(&app, "nobody", 1).await;

    let response = app.send_signed_out(build_sign_in_request("nobody", "wrong")).await;

    assert_eq!(response.status, 401);
}
