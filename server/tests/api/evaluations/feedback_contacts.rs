use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;
use crate::templates::fixtures::create_template;

#[actix_web::test]
async fn lists_the_latest_trainee_first_among_the_contacts() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    assign_template(&app, &template, &app.faculty, &app.trainee).await;
    assign_template(&app, &template, &app.faculty, &app.peer).await;

    assert_eq!(app.faculty.list_ids("/feedback-contacts").await, [app.peer.id, app.trainee.id]);
}
