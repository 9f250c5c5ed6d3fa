use serde_json::json;

use super::fixtures::*;
use crate::messages::fixtures::create_thread;
use crate::support::TestApp;

const POLICY_VIOLATION_CODE: u16 = 1008;
const INTERRUPTED_CODE: u16 = 1012;

#[actix_web::test]
async fn closes_a_socket_with_an_invalid_token() {
    let app = TestApp::start().await;

    let mut socket = TestSocket::open_with_token(&app.base_url, "invalid").await;

    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED_CODE);
}

#[actix_web::test]
async fn closes_a_socket_whose_first_message_is_not_authentication() {
    let app = TestApp::start().await;

    let mut socket = TestSocket::open(&app.base_url, json!({ "type": "subscribe" })).await;

    assert_eq!(socket.receive_close_code().await, POLICY_VIOLATION_CODE);
}

#[actix_web::test]
async fn closes_a_socket_when_its_session_ends() {
    let app = TestApp::start().await;
    let mut socket = TestSocket::connect(&app.base_url, &app.trainee).await;

    app.trainee.post("/auth/sign-out", json!({})).await.expect_success();

    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED_CODE);
}

#[actix_web::test]
async fn refuses_the_token_of_an_ended_session() {
    let app = TestApp::start().await;
    app.trainee.post("/auth/sign-out", json!({})).await.expect_success();

    let mut socket = TestSocket::open_with_token(&app.base_url, &app.trainee.access_token).await;

    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED_CODE);
}

#[actix_web::test]
async fn closes_a_socket_when_its_user_is_deactivated() {
    let app = TestApp::start().await;
    let mut socket = TestSocket::connect(&app.base_url, &app.trainee).await;

    app.execute_sql("UPDATE users SET is_active = false WHERE username = 'ana.rivera'").await;

    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED_CODE);
}

#[actix_web::test]
async fn closes_a_socket_when_its_users_roles_change() {
    let app = TestApp::start().await;
    let mut socket = TestSocket::connect(&app.base_url, &app.admin).await;

    app.execute_sql("UPDATE users SET roles = '{staff}' WHERE username = 'dana.brooks'").await;

    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED_CODE);
}

#[actix_web::test]
async fn reports_a_gap_and_recovers_when_the_listener_loses_its_connection() {
    let app = TestApp::start().await;
    let mut socket = TestSocket::connect(&app.base_url, &app.trainee).await;

    app.execute_sql(
        "SELECT pg_terminate_backend(pid)
         FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .await;

    assert_eq!(socket.receive_close_code().await, INTERRUPTED_CODE);
    let mut new_socket = TestSocket::connect(&app.base_url, &app.trainee).await;
    create_thread(&app).await;
    new_socket.receive_message("changes").await;
}
