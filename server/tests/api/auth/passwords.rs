use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn a_setup_code_ignores_case_spaces_and_hyphens() {
    let app = TestApp::start().await;
    let account = invite_account(&app).await;
    let typed_code = account.setup_code.to_lowercase().replace('-', " ");

    let response = app
        .send_signed_out(build_set_password_request(&account.username, &typed_code, PASSWORD))
        .await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn a_setup_code_works_for_one_of_two_concurrent_requests() {
    let app = TestApp::start().await;
    let account = invite_account(&app).await;
    let send_code = || {
        app.send_signed_out(build_set_password_request(
            &account.username,
            &account.setup_code,
            PASSWORD,
        ))
    };

    let (first, second) = tokio::join!(send_code(), send_code());

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [200, 401]);
}

#[actix_web::test]
async fn a_setup_code_expires() {
    let app = TestApp::start().await;
    let account = invite_account(&app).await;
    app.execute_sql("UPDATE setup_codes SET expires_at = now()").await;

    let response = app
        .send_signed_out(build_set_password_request(
            &account.username,
            &account.setup_code,
            PASSWORD,
        ))
        .await;

    response.assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn throttles_the_correct_setup_code_after_five_failures() {
    let app = TestApp::start().await;
    let account = invite_account(&app).await;
    for _ in 0..5 {
        app.send_signed_out(build_set_password_request(&account.username, "WRONG", PASSWORD)).await;
    }

    let response = app
        .send_signed_out(build_set_password_request(
            &account.username,
            &account.setup_code,
            PASSWORD,
        ))
        .await;

    response.assert_error(429, "too_many_attempts");
}

#[actix_web::test]
async fn refuses_a_password_of_nine_characters() {
    let app = TestApp::start().await;
    let account = invite_account(&app).await;

    let response = app
        .send_signed_out(build_set_password_request(
            &account.username,
            &account.setup_code,
            "123456789",
        ))
        .await;

    response.assert_invalid_field("password");
}

#[actix_web::test]
async fn changing_the_password_needs_the_current_one() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;

    let response = account.user.send(build_change_password_request("wrong")).await;

    response.assert_invalid_field("currentPassword");
}

#[actix_web::test]
async fn changing_the_password_ends_only_the_other_sessions() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    let other_session = app
        .send_signed_out(build_sign_in_request(&account.username, PASSWORD))
        .await
        .expect_success();

    account.user.send(build_change_password_request(PASSWORD)).await.expect_success();

    assert_eq!(account.user.get("/me").await.status, 200);
    assert_eq!(get_session_user(&app, &other_session).get("/me").await.status, 401);
}

#[actix_web::test]
async fn the_previous_password_stops_working_after_a_change() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    account.user.send(build_change_password_request(PASSWORD)).await.expect_success();

    let response = app.send_signed_out(build_sign_in_request(&account.username, PASSWORD)).await;

    assert_eq!(response.status, 401);
}
