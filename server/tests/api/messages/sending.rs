use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::{TestApp, merge_json};

#[actix_web::test]
async fn notifies_a_recipient_without_the_message_text() {
    let app = TestApp::start().await;

    let thread = create_thread(&app).await;

    let notification = &app.trainee.get("/notifications").await.expect_items()[0];
    assert_eq!(notification["recordId"], json!(thread.id));
    assert_eq!(notification["title"], "Message from Dana Brooks");
    assert_eq!(notification["body"], "Retreat");
}

#[actix_web::test]
async fn sends_a_thread_once_when_its_request_is_repeated_concurrently() {
    let app = TestApp::start().await;
    let body = build_thread_body(&[&app.trainee]);
    let post_thread = || app.admin.post("/admin/threads", body.clone());

    let (first, second) = tokio::join!(post_thread(), post_thread());

    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(app.list_notification_kinds(&app.trainee).await, ["message_received"]);
}

#[actix_web::test]
async fn sends_a_reply_once_when_its_request_is_repeated_concurrently() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;
    let message_id = Uuid::new_v4();
    let post_reply = || thread.post_reply(&app.trainee, json!({ "id": message_id }));

    let (first, second) = tokio::join!(post_reply(), post_reply());

    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(thread.list_bodies(&app.admin).await, ["Thanks", FIRST_BODY]);
}

#[actix_web::test]
async fn audits_a_new_thread() {
    let app = TestApp::start().await;

    let thread = create_thread(&app).await;

    assert_eq!(app.list_audit_actions(thread.id).await, ["create_thread"]);
}

#[actix_web::test]
async fn hides_a_reply_from_the_other_recipients() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;

    thread.send_reply(&app.trainee, "I am on nights").await;

    assert_eq!(thread.list_bodies(&app.peer).await, [FIRST_BODY]);
    assert_eq!(app.peer.get("/threads").await.expect_items()[0]["lastBodyPreview"], FIRST_BODY);
}

#[actix_web::test]
async fn hides_the_other_recipients_from_a_recipient() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;
    thread.mark_all_read(&app.peer).await;

    let details = app.trainee.get(&thread.get_path("")).await.expect_success();
    let messages = thread.list_messages(&app.trainee).await;

    assert!(!json!([details, messages]).to_string().contains(&app.peer.id.to_string()));
}

#[actix_web::test]
async fn lets_the_author_answer_one_recipient() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;

    thread.post_reply(&app.admin, json!({ "toId": app.trainee.id })).await.expect_success();

    assert_eq!(thread.list_bodies(&app.trainee).await, ["Thanks", FIRST_BODY]);
    assert_eq!(thread.list_bodies(&app.peer).await, [FIRST_BODY]);
}

#[actix_web::test]
async fn lets_the_author_answer_all_recipients() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;

    thread.send_reply(&app.admin, "Bring a coat").await;

    assert_eq!(thread.list_bodies(&app.peer).await, ["Bring a coat", FIRST_BODY]);
}

#[actix_web::test]
async fn refuses_a_reply_from_one_recipient_to_another() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;

    let response = thread.post_reply(&app.trainee, json!({ "toId": app.peer.id })).await;

    response.assert_invalid_field("toId");
}

#[actix_web::test]
async fn refuses_a_reply_to_a_deactivated_author() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;
    app.execute_sql("UPDATE users SET is_active = false WHERE username = 'dana.brooks'").await;

    thread.post_reply(&app.trainee, json!({})).await.assert_invalid_field("toId");
}

#[actix_web::test]
async fn refuses_the_id_of_another_senders_message() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;
    let message = thread.send_reply(&app.trainee, "I am on nights").await;

    let response = thread.post_reply(&app.peer, json!({ "id": message["id"] })).await;

    response.assert_invalid_field("id");
}

#[actix_web::test]
async fn refuses_a_thread_to_its_author_only() {
    let app = TestApp::start().await;

    let response = app.admin.post("/admin/threads", build_thread_body(&[&app.admin])).await;

    response.assert_invalid_field("toIds");
}

#[actix_web::test]
async fn refuses_a_blank_body() {
    let app = TestApp::start().await;
    let body = merge_json(build_thread_body(&[&app.trainee]), json!({ "body": " \n" }));

    app.admin.post("/admin/threads", body).await.assert_invalid_field("body");
}
