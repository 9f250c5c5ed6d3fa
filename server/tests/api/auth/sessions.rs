use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, TestRequest};

#[actix_web::test]
async fn refresh_returns_a_working_access_token() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;

    let session =
        app.send_signed_out(build_refresh_request(&account.refresh_token)).await.expect_success();

    assert_eq!(get_session_user(&app, &session).get("/me").await.status, 200);
}

#[actix_web::test]
async fn a_refresh_token_works_again_after_a_lost_response() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    app.send_signed_out(build_refresh_request(&account.refresh_token)).await.expect_success();

    let response = app.send_signed_out(build_refresh_request(&account.refresh_token)).await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn a_refresh_token_stops_working_once_its_successor_is_used() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    let session =
        app.send_signed_out(build_refresh_request(&account.refresh_token)).await.expect_success();
    app.send_signed_out(build_refresh_request(&session["refreshToken"])).await.expect_success();

    let response = app.send_signed_out(build_refresh_request(&account.refresh_token)).await;

    response.assert_error(401, "invalid_token");
}

#[actix_web::test]
async fn an_idle_session_cannot_be_refreshed() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    app.execute_sql("UPDATE sessions SET expires_at = now()").await;

    let response = app.send_signed_out(build_refresh_request(&account.refresh_token)).await;

    response.assert_error(401, "invalid_token");
}

#[actix_web::test]
async fn sign_out_applies_to_the_next_request() {
    let app = TestApp::start().await;

    app.trainee.post("/auth/sign-out", json!({})).await.expect_success();

    app.trainee.get("/me").await.assert_error(401, "invalid_token");
}

#[actix_web::test]
async fn a_session_works_on_every_server_process() {
    let app = TestApp::start().await;
    let second_base_url = app.start_second_server().await;

    let response =
        TestRequest::get("/me").send(&second_base_url, Some(&app.trainee.access_token)).await;

    assert_eq!(response.status, 200);
}
