use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::{TestApp, parse_id, sort_statuses};

#[actix_web::test]
async fn gives_the_learner_the_body_and_attachments() {
    let app = TestApp::start().await;
    let material = create_material_with_attachment(&app).await;

    let assignment = app.trainee.get(&get_assignment_path(&material)).await.expect_success();

    assert_eq!(assignment["status"], "assigned");
    assert_eq!(assignment["body"], "Read the guideline.");
    assert_eq!(assignment["attachments"], material["attachments"]);
}

#[actix_web::test]
async fn closes_the_task_on_completion() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({})).await;

    let assignment = complete_as_trainee(&app, &material, " ").await.expect_success();

    assert_eq!((&assignment["status"], &assignment["note"]), (&json!("complete"), &Value::Null));
    assert!(app.trainee.get("/tasks?type=learning").await.expect_items().is_empty());
}

#[actix_web::test]
async fn shows_administrators_who_finished_and_their_note() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({ "userIds": [app.trainee.id, app.peer.id] })).await;

    complete_as_trainee(&app, &material, "Useful").await.expect_success();

    let progress = app.admin.get(&get_material_path(parse_id(&material))).await.expect_success();
    assert_eq!(progress["learners"][0]["completedAt"], Value::Null);
    assert_eq!(progress["learners"][1]["note"], "Useful");
    let summary = &app.admin.get("/admin/learning-materials").await.expect_items()[0];
    assert_eq!((&summary["completedCount"], &summary["assignedCount"]), (&json!(1), &json!(2)));
}

#[actix_web::test]
async fn answers_a_repeated_completion_like_the_first() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({})).await;
    let first = complete_as_trainee(&app, &material, "Useful").await.expect_success();

    let second = complete_as_trainee(&app, &material, "Useful").await.expect_success();

    assert_eq!(second, first);
}

#[actix_web::test]
async fn accepts_one_of_two_concurrent_notes() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({})).await;

    let (first, second) = tokio::join!(
        complete_as_trainee(&app, &material, "From the phone"),
        complete_as_trainee(&app, &material, "From the tablet")
    );

    assert_eq!(sort_statuses([first, second]), [200, 409]);
}

#[actix_web::test]
async fn refuses_a_note_over_the_text_limit() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({})).await;

    complete_as_trainee(&app, &material, &"a".repeat(10_001)).await.assert_invalid_field("note");
}
