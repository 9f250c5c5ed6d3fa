use serde_json::{Value, json};

use super::fixtures::*;
use crate::auth::fixtures::{PASSWORD, activate_account, build_sign_in_request, get_session_user};
use crate::evaluations::fixtures::assign_evaluation;
use crate::messages::fixtures::build_thread_body;
use crate::support::{TestApp, TestUser};

const TOGGLE_NAMES: [&str; 7] =
    ["evaluations", "cme", "procedures", "patientLogs", "messages", "pdInbox", "learning"];

async fn get_preferences(user: &TestUser) -> Value {
    user.get("/notification-preferences").await.expect_success()
}

async fn list_muted_toggles(user: &TestUser) -> Vec<&'static str> {
    let preferences = get_preferences(user).await;
    TOGGLE_NAMES.into_iter().filter(|name| preferences[name] != true).collect()
}

#[actix_web::test]
async fn starts_with_every_category_on() {
    let app = TestApp::start().await;

    assert!(list_muted_toggles(&app.trainee).await.is_empty());
}

#[actix_web::test]
async fn stores_each_toggle_independently() {
    let app = TestApp::start().await;

    for name in TOGGLE_NAMES {
        save_preferences(&app.trainee, json!({ name: false })).await;

        assert_eq!(list_muted_toggles(&app.trainee).await, [name]);
    }
}

#[actix_web::test]
async fn notifies_only_in_categories_that_are_on() {
    let app = TestApp::start().await;
    save_preferences(&app.faculty, json!({ "evaluations": false })).await;

    assign_evaluation(&app).await;
    app.admin.post("/admin/threads", build_thread_body(&[&app.faculty])).await.expect_success();

    assert_eq!(app.list_notification_kinds(&app.faculty).await, ["message_received"]);
}

#[actix_web::test]
async fn removes_a_device_token_at_sign_out() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    let session = app.send_signed_out(build_sign_in_request(&account.username, PASSWORD)).await;
    let tablet_user = get_session_user(&app, &session.expect_success());
    account.user.send(build_device_token_request("phone")).await.expect_success();
    tablet_user.send(build_device_token_request("tablet")).await.expect_success();

    tablet_user.post("/auth/sign-out", json!({})).await.expect_success();

    assert_eq!(get_preferences(&account.user).await["deviceTokens"], json!(["phone"]));
}

#[actix_web::test]
async fn moves_a_device_token_to_the_user_who_registers_it_last() {
    let app = TestApp::start().await;
    app.trainee.send(build_device_token_request("phone")).await.expect_success();

    app.peer.send(build_device_token_request("phone")).await.expect_success();

    assert_eq!(get_preferences(&app.trainee).await["deviceTokens"], json!([]));
}
