use serde_json::{Value, json};

use crate::messages::fixtures::create_thread;
use crate::support::{TestApp, TestUser, parse_id};

async fn get_unread_count(user: &TestUser) -> Value {
    user.get("/notifications/unread-count").await.expect_success()["count"].take()
}

#[actix_web::test]
async fn marks_the_notifications_about_one_record_as_read() {
    let app = TestApp::start().await;
    create_thread(&app).await;
    create_thread(&app).await.send_reply(&app.admin, "Bring a coat").await;
    let id = parse_id(&app.trainee.get("/notifications").await.expect_items()[0]);

    app.trainee.post(&format!("/notifications/{id}/read"), json!({})).await.expect_success();

    assert_eq!(get_unread_count(&app.trainee).await, 1);
}

#[actix_web::test]
async fn marks_all_notifications_of_the_caller_only() {
    let app = TestApp::start().await;
    create_thread(&app).await;
    create_thread(&app).await;

    app.trainee.post("/notifications/read", json!({})).await.expect_success();

    assert_eq!(get_unread_count(&app.trainee).await, 0);
    assert_eq!(get_unread_count(&app.peer).await, 2);
}
