use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{
    build_user_path, create_activated_user, create_user, set_password, update_member,
};
use crate::mail::fixtures::start_app_with_mail;
use crate::support::{TestApp, TestResponse, parse_id};

async fn invite_user(app: &TestApp, user_id: Uuid) -> TestResponse {
    app.admin.post(&format!("{}/invite", build_user_path(user_id)), json!({})).await
}

async fn reset_password(app: &TestApp, user_id: Uuid) -> TestResponse {
    app.admin.post(&format!("{}/reset-password", build_user_path(user_id)), json!({})).await
}

#[actix_web::test]
async fn shows_and_mails_the_code_of_a_new_account() {
    let (app, smtp_server) = start_app_with_mail().await;

    let user = create_user(&app, json!({})).await;

    assert!(smtp_server.receive_mail().await.body.contains(user["setupCode"].as_str().unwrap()));
}

#[actix_web::test]
async fn revokes_a_mailed_code_when_the_email_is_corrected() {
    let (app, _smtp_server) = start_app_with_mail().await;
    let user = create_user(&app, json!({})).await;

    update_member(&app, parse_id(&user), json!({ "email": "sam@example.org" }))
        .await
        .expect_success();

    assert_eq!(set_password(&app, &user["username"], &user["setupCode"]).await.status, 401);
}

#[actix_web::test]
async fn replaces_the_code_on_a_new_invitation() {
    let app = TestApp::start().await;
    let user = create_user(&app, json!({})).await;

    let invitation = invite_user(&app, parse_id(&user)).await.expect_success();

    assert_eq!(set_password(&app, &user["username"], &user["setupCode"]).await.status, 401);
    assert_eq!(set_password(&app, &user["username"], &invitation["setupCode"]).await.status, 200);
}

#[actix_web::test]
async fn refuses_to_invite_an_activated_user_even_after_a_reset() {
    let app = TestApp::start().await;
    let user = create_activated_user(&app, json!({})).await;
    reset_password(&app, user.id).await.expect_success();

    invite_user(&app, user.id).await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn refuses_to_invite_a_deactivated_user() {
    let app = TestApp::start().await;
    update_member(&app, app.peer.id, json!({ "isActive": false })).await.expect_success();

    invite_user(&app, app.peer.id).await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn hides_a_reset_code_that_goes_by_mail() {
    let (app, smtp_server) = start_app_with_mail().await;
    app.execute_sql("UPDATE users SET activated_at = now()").await;

    let reset = reset_password(&app, app.trainee.id).await.expect_success();

    assert_eq!(reset["setupCode"], Value::Null);
    assert!(smtp_server.receive_mail().await.body.contains("Setup code"));
    assert_eq!(app.list_audit_actions(app.trainee.id).await, ["reset_password"]);
}

#[actix_web::test]
async fn shows_and_audits_a_reset_code_that_mail_cannot_deliver() {
    let (app, _smtp_server) = start_app_with_mail().await;
    let user = create_activated_user(&app, json!({ "email": null })).await;

    let reset = reset_password(&app, user.id).await.expect_success();

    assert_eq!(app.list_audit_actions(user.id).await.last().unwrap(), "reveal_setup_code");
    set_password(&app, &json!("sokafor"), &reset["setupCode"]).await.expect_success();
}

#[actix_web::test]
async fn ends_the_sessions_of_a_reset_account() {
    let app = TestApp::start().await;
    let user = create_activated_user(&app, json!({})).await;

    reset_password(&app, user.id).await.expect_success();

    assert_eq!(user.get("/me").await.status, 401);
}

#[actix_web::test]
async fn refuses_to_reset_the_callers_own_password() {
    let app = TestApp::start().await;

    reset_password(&app, app.admin.id).await.assert_error(403, "forbidden");
}
