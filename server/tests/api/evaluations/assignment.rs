use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, merge_json};
use crate::templates::fixtures::create_template;

#[actix_web::test]
async fn a_repeated_request_returns_the_same_evaluations() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    let body = build_assignment_body(&template, &app.faculty, &app.trainee);
    let first_items = app.admin.post("/admin/evaluations", body.clone()).await.expect_items();

    let second_items = app.admin.post("/admin/evaluations", body).await.expect_items();

    assert_eq!(second_items, first_items);
    assert_eq!(app.admin.get("/admin/evaluations").await.expect_items().len(), 1);
}

#[actix_web::test]
async fn notifies_the_evaluator() {
    let app = TestApp::start().await;

    assign_evaluation(&app).await;

    assert_eq!(app.list_notification_kinds(&app.faculty).await, ["evaluation_assigned"]);
}

#[actix_web::test]
async fn observed_on_defaults_to_the_due_date_in_the_programs_time_zone() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    let body = build_assignment_body(&template, &app.faculty, &app.trainee);

    let response = app
        .admin
        .post("/admin/evaluations", merge_json(body, json!({ "dueAt": "2027-01-01T03:00:00Z" })))
        .await;

    assert_eq!(response.expect_items()[0]["observedOn"], "2026-12-31");
}

#[actix_web::test]
async fn accepts_an_evaluator_from_another_program() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    let evaluation = assign_template(&app, &template, &app.other_program_admin, &app.trainee).await;

    assert_eq!(evaluation.save(1, "submitted").await.status, 200);
}

#[actix_web::test]
async fn refuses_an_evaluator_from_another_institution() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    let body = build_assignment_body(&template, &app.other_institution_admin, &app.trainee);

    app.admin.post("/admin/evaluations", body).await.assert_invalid_field("evaluatorIds");
}

#[actix_web::test]
async fn refuses_a_subject_from_another_program() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    let body = build_assignment_body(&template, &app.faculty, &app.other_program_admin);

    app.admin.post("/admin/evaluations", body).await.assert_invalid_field("subjectId");
}

#[actix_web::test]
async fn refuses_an_evaluator_who_is_the_subject() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    let body = build_assignment_body(&template, &app.trainee, &app.trainee);

    app.admin.post("/admin/evaluations", body).await.assert_invalid_field("evaluatorIds");
}

#[actix_web::test]
async fn a_trainee_evaluates_faculty_anonymously_and_without_a_signature() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({ "requiresSubjectSignature": true })).await;
    let body = build_assignment_body(&template, &app.trainee, &app.faculty);

    let items = app.admin.post("/admin/evaluations", body).await.expect_items();

    assert_eq!(items[0]["isAnonymous"], true);
    assert_eq!(items[0]["requiresSubjectSignature"], false);
}

#[actix_web::test]
async fn changes_the_due_date_of_an_unfinished_evaluation() {
    let app = TestApp::start().await;
    let path = format!("/admin/evaluations/{}", assign_evaluation(&app).await.id);

    app.admin.patch(&path, json!({ "dueAt": "2027-03-01T12:00:00-05:00" })).await.expect_success();

    assert_eq!(app.faculty.get("/tasks").await.expect_items()[0]["dueAt"], "2027-03-01T17:00:00Z");
}

#[actix_web::test]
async fn keeps_the_due_date_of_a_submitted_evaluation() {
    let app = TestApp::start().await;
    let path = format!("/admin/evaluations/{}", submit_evaluation(&app).await.id);

    let response = app.admin.patch(&path, json!({ "dueAt": get_due_date(30) })).await;

    response.assert_error(409, "invalid_transition");
}
