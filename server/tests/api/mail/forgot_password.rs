use super::fixtures::*;
use crate::auth::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn mails_a_code_that_sets_a_new_password() {
    let (app, smtp_server) = start_app_with_mail().await;

    request_password_reset(&app, " Ana.Rivera ").await;

    let mail = smtp_server.receive_mail().await;
    let request = build_set_password_request("ana.rivera", mail.get_setup_code(), PASSWORD);
    app.send_signed_out(request).await.expect_success();
}

#[actix_web::test]
async fn gives_the_same_answer_for_an_unknown_account() {
    let (app, _smtp_server) = start_app_with_mail().await;

    let known_answer = request_password_reset(&app, "ana.rivera").await;

    assert_eq!(request_password_reset(&app, "nobody").await, known_answer);
}

#[actix_web::test]
async fn reports_that_mail_is_not_configured() {
    let app = TestApp::start().await;

    assert_eq!(request_password_reset(&app, "ana.rivera").await["isMailEnabled"], false);
}

#[actix_web::test]
async fn keeps_the_current_password_and_sessions() {
    let (app, smtp_server) = start_app_with_mail().await;
    let account = activate_account(&app).await;
    app.execute_sql("UPDATE users SET email = 'sam@example.org' WHERE email IS NULL").await;

    request_password_reset(&app, &account.username).await;
    smtp_server.receive_mail().await;

    account.user.get("/home").await.expect_success();
    app.send_signed_out(build_sign_in_request(&account.username, PASSWORD)).await.expect_success();
}

#[actix_web::test]
async fn keeps_the_setup_code_of_an_account_without_an_address() {
    let (app, _smtp_server) = start_app_with_mail().await;
    let account = invite_account(&app).await;

    request_password_reset(&app, &account.username).await;

    let request = build_set_password_request(&account.username, &account.setup_code, PASSWORD);
    app.send_signed_out(request).await.expect_success();
}

#[actix_web::test]
async fn ignores_an_immediate_second_request() {
    let (app, _smtp_server) = start_app_with_mail().await;
    let request_reset = || request_password_reset(&app, "ana.rivera");

    tokio::join!(request_reset(), request_reset());

    assert_eq!(app.list_audit_actions(app.trainee.id).await, ["request_password_reset"]);
}

#[actix_web::test]
async fn ignores_requests_after_the_third_of_a_day() {
    let (app, _smtp_server) = start_app_with_mail().await;

    for _ in 0..4 {
        request_password_reset(&app, "ana.rivera").await;
        app.execute_sql("UPDATE password_reset_requests SET requested_at = now() - interval '1h'")
            .await;
    }

    assert_eq!(app.list_audit_actions(app.trainee.id).await, ["request_password_reset"; 3]);
}
