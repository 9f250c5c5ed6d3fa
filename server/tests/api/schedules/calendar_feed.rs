use serde_json::{Value, json};

use super::fixtures::*;
use crate::conferences::fixtures::build_times;
use crate::support::{TestApp, TestRequest, TestResponse, merge_json};

async fn create_upcoming_call(app: &TestApp, overrides: Value) {
    create_call(app, merge_json(build_times(60), overrides)).await;
}

async fn download_feed(app: &TestApp, path: &str) -> TestResponse {
    app.send_signed_out(TestRequest::get(path)).await
}

#[actix_web::test]
async fn is_off_until_the_user_turns_it_on() {
    let app = TestApp::start().await;

    assert_eq!(app.trainee.get("/calendar-feed").await.expect_success(), json!({ "url": null }));
}

#[actix_web::test]
async fn holds_only_the_owners_entries() {
    let app = TestApp::start().await;
    create_upcoming_call(&app, json!({})).await;
    create_upcoming_call(&app, json!({ "userIds": [app.peer.id], "title": "Backup call" })).await;

    let response = download_feed(&app, &create_feed_path(&app).await).await;

    assert_eq!(response.headers["content-type"], "text/calendar; charset=utf-8");
    let text = String::from_utf8(response.bytes).unwrap();
    assert!(text.contains("SUMMARY:Night call") && !text.contains("Backup call"));
}

#[actix_web::test]
async fn starts_no_line_from_a_line_break_in_a_title() {
    let app = TestApp::start().await;
    create_upcoming_call(&app, json!({ "title": "Call\rURL:a\nURL:b\r\nURL:c" })).await;

    let response = download_feed(&app, &create_feed_path(&app).await).await;

    let text = String::from_utf8(response.bytes).unwrap();
    assert!(!text.split(['\r', '\n']).any(|line| line.starts_with("URL:")), "{text:?}");
}

#[actix_web::test]
async fn stops_answering_once_revoked() {
    let app = TestApp::start().await;
    let path = create_feed_path(&app).await;

    app.trainee.delete("/calendar-feed").await.expect_success();

    download_feed(&app, &path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn stops_answering_at_a_replaced_address() {
    let app = TestApp::start().await;
    let previous_path = create_feed_path(&app).await;

    let path = create_feed_path(&app).await;

    assert_eq!(download_feed(&app, &previous_path).await.status, 404);
    assert_eq!(download_feed(&app, &path).await.status, 200);
}

#[actix_web::test]
async fn stops_answering_for_a_deactivated_user() {
    let app = TestApp::start().await;
    let path = create_feed_path(&app).await;

    app.execute_sql("UPDATE users SET is_active = false").await;

    download_feed(&app, &path).await.assert_error(404, "not_found");
}
