use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn moves_a_thread_with_a_new_reply_to_the_top_for_its_readers_only() {
    let app = TestApp::start().await;
    let (older, newer) = (create_thread(&app).await, create_thread(&app).await);

    older.send_reply(&app.trainee, "Thanks").await;

    assert_eq!(app.admin.list_ids("/threads").await, [older.id, newer.id]);
    assert_eq!(app.peer.list_ids("/threads").await, [newer.id, older.id]);
}

#[actix_web::test]
async fn continues_the_list_from_a_cursor() {
    let app = TestApp::start().await;
    let (older, newer) = (create_thread(&app).await, create_thread(&app).await);

    assert_eq!(app.trainee.list_ids_by_cursor("/threads").await, [newer.id, older.id]);
}

#[actix_web::test]
async fn filters_the_list_to_unread_threads() {
    let app = TestApp::start().await;
    let (unread, read) = (create_thread(&app).await, create_thread(&app).await);

    read.mark_all_read(&app.trainee).await;

    assert_eq!(app.trainee.list_ids("/threads?isUnreadOnly=true").await, [unread.id]);
}

#[actix_web::test]
async fn leaves_a_message_unread_that_is_newer_than_the_last_one_seen() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;
    let seen_message = thread.send_reply(&app.admin, "Bring a coat").await;
    thread.send_reply(&app.admin, "And boots").await;

    thread.mark_read(&app.trainee, &seen_message).await;

    assert_eq!(app.trainee.get("/threads").await.expect_items()[0]["unreadCount"], 1);
    assert_eq!(app.trainee.get("/home").await.expect_success()["counts"]["unreadMessages"], 1);
}

#[actix_web::test]
async fn shows_the_sender_who_read_a_message() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;

    thread.mark_all_read(&app.trainee).await;

    assert_eq!(thread.list_messages(&app.admin).await[0]["readBy"], json!([app.trainee.id]));
}

#[actix_web::test]
async fn marks_the_notifications_of_a_read_thread_as_read() {
    let app = TestApp::start().await;
    let thread = create_thread(&app).await;

    thread.mark_all_read(&app.trainee).await;

    assert!(app.trainee.get("/notifications").await.expect_items()[0]["readAt"].is_string());
}
