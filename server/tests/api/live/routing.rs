use precepta_server::changes::{Audience, CHANGE_CHANNEL, ChangeEvent, Resource};
use serde_json::{Value, json};

use super::fixtures::*;
use crate::messages::fixtures::create_thread;
use crate::support::{TestApp, TestUser};

async fn publish_change(app: &TestApp, resource: Resource, audience: Audience) {
    let payload = json!(ChangeEvent { resource, audience }).to_string();
    let query = sqlx::query("SELECT pg_notify($1, $2)").bind(CHANGE_CHANNEL).bind(payload);
    query.execute(&app.pool).await.unwrap();
}

/// Events arrive in order, so a second event to the user shows that the first will not come.
async fn is_in_audience(app: &TestApp, user: &TestUser, audience: Audience) -> bool {
    let mut socket = TestSocket::connect(&app.base_url, user).await;
    publish_change(app, Resource::Evaluations, audience).await;
    publish_change(app, Resource::Documents, Audience::User(user.id)).await;

    let mut resources: Vec<Value> = Vec::new();
    while !resources.contains(&json!("documents")) {
        let message = socket.receive_message("changes").await;
        resources.extend_from_slice(message["resources"].as_array().unwrap());
    }
    resources.contains(&json!("evaluations"))
}

#[actix_web::test]
async fn routes_a_user_event_to_that_user_only() {
    let app = TestApp::start().await;
    let audience = Audience::User(app.trainee.id);

    assert!(is_in_audience(&app, &app.trainee, audience).await);
    assert!(!is_in_audience(&app, &app.admin, audience).await);
}

#[actix_web::test]
async fn routes_an_administrator_event_to_the_programs_administrators_only() {
    let app = TestApp::start().await;
    let audience = Audience::Administrators { program_id: app.program.id, excluded_user_id: None };

    assert!(is_in_audience(&app, &app.admin, audience).await);
    assert!(!is_in_audience(&app, &app.faculty, audience).await);
    assert!(!is_in_audience(&app, &app.other_program_admin, audience).await);
}

#[actix_web::test]
async fn withholds_an_administrator_event_from_its_subject() {
    let app = TestApp::start().await;
    let excluded_user_id = Some(app.admin.id);
    let audience = Audience::Administrators { program_id: app.program.id, excluded_user_id };

    assert!(!is_in_audience(&app, &app.admin, audience).await);
}

#[actix_web::test]
async fn routes_a_program_event_to_its_members_only() {
    let app = TestApp::start().await;
    let audience = Audience::Program(app.program.id);

    assert!(is_in_audience(&app, &app.nurse, audience).await);
    assert!(!is_in_audience(&app, &app.other_program_admin, audience).await);
}

#[actix_web::test]
async fn routes_an_institution_event_to_its_members_only() {
    let app = TestApp::start().await;
    let user = app.admin.get("/me").await.expect_success();
    let audience = Audience::Institution(user["institutionId"].as_str().unwrap().parse().unwrap());

    assert!(is_in_audience(&app, &app.other_program_admin, audience).await);
    assert!(!is_in_audience(&app, &app.other_institution_admin, audience).await);
}

#[actix_web::test]
async fn sends_the_unread_notifications_that_were_missed_on_connect() {
    let app = TestApp::start().await;
    create_thread(&app).await.mark_all_read(&app.trainee).await;
    create_thread(&app).await;

    let mut socket = TestSocket::connect(&app.base_url, &app.trainee).await;

    let newest = app.trainee.get("/notifications?limit=1").await.expect_items();
    assert_eq!(socket.receive_message("notifications").await["items"], json!(newest));
}

#[actix_web::test]
async fn sends_each_notification_once_per_socket() {
    let app = TestApp::start().await;
    let mut socket = TestSocket::connect(&app.base_url, &app.trainee).await;
    create_thread(&app).await;
    socket.receive_message("notifications").await;

    create_thread(&app).await;

    let newest = app.trainee.get("/notifications?limit=1").await.expect_items();
    assert_eq!(socket.receive_message("notifications").await["items"], json!(newest));
}
