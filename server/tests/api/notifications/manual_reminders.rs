use serde_json::{Value, json};

use super::fixtures::*;
use crate::evaluations::fixtures::{assign_evaluation, build_assignment_body};
use crate::support::{TestApp, TestUser};
use crate::templates::fixtures::create_template;

async fn send_reminders(admin: &TestUser, body: Value) -> Value {
    admin.post("/admin/reminders", body).await.expect_success()
}

fn build_result(reminded_count: usize, skipped_count: usize) -> Value {
    json!({ "remindedCount": reminded_count, "skippedCount": skipped_count })
}

#[actix_web::test]
async fn reminds_the_evaluator_of_an_outstanding_evaluation() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;

    let result = send_reminders(&app.admin, json!({})).await;

    assert_eq!(result, build_result(1, 0));
    assert_eq!(list_reminders(&app.faculty).await[0]["recordId"], json!(evaluation.id));
}

#[actix_web::test]
async fn audits_a_reminder() {
    let app = TestApp::start().await;
    assign_evaluation(&app).await;

    send_reminders(&app.admin, json!({})).await;

    assert_eq!(app.list_audit_actions(app.faculty.id).await, ["send_reminder"]);
}

#[actix_web::test]
async fn skips_someone_who_was_just_reminded() {
    let app = TestApp::start().await;
    assign_evaluation(&app).await;
    send_reminders(&app.admin, json!({})).await;

    assert_eq!(send_reminders(&app.admin, json!({})).await, build_result(0, 1));
}

#[actix_web::test]
async fn skips_someone_who_has_the_category_off() {
    let app = TestApp::start().await;
    assign_evaluation(&app).await;
    save_preferences(&app.faculty, json!({ "evaluations": false })).await;

    assert_eq!(send_reminders(&app.admin, json!({})).await, build_result(0, 1));
}

#[actix_web::test]
async fn applies_each_filter_of_the_request() {
    let app = TestApp::start().await;
    assign_evaluation(&app).await;
    let filters = [
        json!({ "isOverdueOnly": true }),
        json!({ "type": "quiz" }),
        json!({ "ids": [uuid::Uuid::new_v4()] }),
    ];

    for filter in filters {
        assert_eq!(send_reminders(&app.admin, filter).await, build_result(0, 0));
    }
}

#[actix_web::test]
async fn ignores_the_evaluations_of_another_program() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;

    let result = send_reminders(&app.other_program_admin, json!({ "ids": [evaluation.id] })).await;

    assert_eq!(result, build_result(0, 0));
}

#[actix_web::test]
async fn ignores_evaluations_about_the_administrator() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({ "isAnonymous": true })).await;
    let body = build_assignment_body(&template, &app.trainee, &app.admin);
    app.admin.post("/admin/evaluations", body).await.expect_success();

    assert_eq!(send_reminders(&app.admin, json!({})).await, build_result(0, 0));
}
