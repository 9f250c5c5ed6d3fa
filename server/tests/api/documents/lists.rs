use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn pages_a_portfolio_newest_first() {
    let app = TestApp::start().await;
    let older = upload_portfolio_document(&app).await;
    let newer = upload_portfolio_document(&app).await;

    assert_eq!(app.trainee.list_by_cursor("/documents").await, [newer, older]);
}

#[actix_web::test]
async fn lists_the_handouts_of_one_conference_in_upload_order() {
    let app = TestApp::start().await;
    let conference_id = schedule_conference(&app, 1).await;
    let first = upload_handout(&app, conference_id).await;
    let second = upload_handout(&app, conference_id).await;
    upload_handout(&app, schedule_conference(&app, 2).await).await;

    let response = app.nurse.get(&format!("/conferences/{conference_id}/handouts")).await;

    assert_eq!(response.expect_items(), [first, second]);
}

#[actix_web::test]
async fn lists_upcoming_handouts_for_the_next_week_only() {
    let app = TestApp::start().await;
    upload_handout(&app, schedule_conference(&app, -2).await).await;
    upload_handout(&app, schedule_conference(&app, 8).await).await;
    let handout = upload_handout(&app, schedule_conference(&app, 0).await).await;
    let id_without_handouts = schedule_conference(&app, 6).await;

    let items = app.trainee.get("/upcoming-handouts").await.expect_items();

    assert_eq!(
        items,
        [
            json!({ "conferenceId": handout["conferenceId"], "handouts": [handout] }),
            json!({ "conferenceId": id_without_handouts, "handouts": [] }),
        ]
    );
}
