use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, parse_id};
use crate::templates::fixtures::create_template;

#[actix_web::test]
async fn an_assigned_quiz_is_a_task() {
    let app = TestApp::start().await;

    let attempt = assign_quiz_to_trainee(&app).await;

    assert_eq!(parse_id(&app.trainee.get("/tasks?type=quiz").await.expect_items()[0]), attempt.id);
}

#[actix_web::test]
async fn a_repeated_request_assigns_and_notifies_once() {
    let app = TestApp::start().await;
    let body = build_quiz_assignment_body(&create_quiz(&app).await, &app.trainee);

    let first_items = app.admin.post("/admin/quiz-attempts", body.clone()).await.expect_items();
    let second_items = app.admin.post("/admin/quiz-attempts", body).await.expect_items();

    assert_eq!(second_items, first_items);
    assert_eq!(app.list_notification_kinds(&app.trainee).await, ["quiz_assigned"]);
}

#[actix_web::test]
async fn refuses_a_template_that_is_not_a_quiz() {
    let app = TestApp::start().await;

    let body = build_quiz_assignment_body(&create_template(&app, json!({})).await, &app.trainee);

    app.admin.post("/admin/quiz-attempts", body).await.assert_invalid_field("templateId");
}

#[actix_web::test]
async fn refuses_a_learner_in_another_program() {
    let app = TestApp::start().await;

    let body = build_quiz_assignment_body(&create_quiz(&app).await, &app.other_program_admin);

    app.admin.post("/admin/quiz-attempts", body).await.assert_invalid_field("userIds");
}

#[actix_web::test]
async fn a_withdrawn_quiz_leaves_the_learners_list() {
    let app = TestApp::start().await;
    let attempt = assign_quiz_to_trainee(&app).await;

    app.admin.delete(&format!("/admin{}", attempt.get_path())).await.expect_success();

    assert!(app.trainee.get("/quiz-attempts").await.expect_items().is_empty());
}

#[actix_web::test]
async fn refuses_to_withdraw_a_submitted_quiz() {
    let app = TestApp::start().await;
    let attempt = assign_quiz_to_trainee(&app).await;
    attempt.submit(&CORRECT_OPTIONS).await.expect_success();

    let response = app.admin.delete(&format!("/admin{}", attempt.get_path())).await;

    response.assert_error(409, "record_locked");
}
