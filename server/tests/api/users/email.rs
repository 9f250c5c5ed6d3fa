use serde_json::json;

use super::fixtures::{create_activated_user, create_user, update_member};
use crate::auth::fixtures::PASSWORD;
use crate::support::{TestApp, parse_id};

const NEW_EMAIL: &str = "new@example.org";

#[actix_web::test]
async fn lets_an_administrator_correct_an_email_before_activation() {
    let app = TestApp::start().await;
    let user = create_user(&app, json!({})).await;

    let response = update_member(&app, parse_id(&user), json!({ "email": NEW_EMAIL })).await;

    assert_eq!(response.expect_success()["email"], NEW_EMAIL);
}

#[actix_web::test]
async fn refuses_an_administrators_change_or_removal_after_activation() {
    let app = TestApp::start().await;
    let user = create_activated_user(&app, json!({})).await;

    for email in [json!(NEW_EMAIL), json!(null)] {
        update_member(&app, user.id, json!({ "email": email })).await.assert_invalid_field("email");
    }
}

#[actix_web::test]
async fn lets_a_user_change_their_own_email() {
    let app = TestApp::start().await;
    let user = create_activated_user(&app, json!({})).await;

    let response =
        user.put("/me/email", json!({ "email": NEW_EMAIL, "currentPassword": PASSWORD })).await;

    assert_eq!(response.expect_success()["email"], NEW_EMAIL);
}

#[actix_web::test]
async fn audits_a_users_own_change() {
    let app = TestApp::start().await;
    let user = create_activated_user(&app, json!({})).await;
    let body = json!({ "email": NEW_EMAIL, "currentPassword": PASSWORD });

    user.put("/me/email", body).await.expect_success();

    assert_eq!(app.list_audit_actions(user.id).await.last().unwrap(), "change_email");
}

#[actix_web::test]
async fn requires_the_current_password() {
    let app = TestApp::start().await;
    let user = create_activated_user(&app, json!({})).await;

    let response =
        user.put("/me/email", json!({ "email": NEW_EMAIL, "currentPassword": "incorrect" })).await;

    response.assert_invalid_field("currentPassword");
}
