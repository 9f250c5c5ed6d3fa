use chrono::{DateTime, Utc};
use serde_json::{Value, json};

use super::fixtures::*;
use super::on_demand_fixtures::*;
use crate::support::TestApp;
use crate::templates::fixtures::create_template;

async fn get_latest_request(app: &TestApp) -> Value {
    app.trainee.get("/feedback-requests").await.expect_items().remove(0)
}

#[actix_web::test]
async fn a_request_is_a_task_due_in_14_days() {
    let app = TestApp::start().await;
    let earliest_due_at = get_due_date(14);

    request_feedback(&app).await;

    let tasks = app.faculty.get("/tasks").await.expect_items();
    let due_at: DateTime<Utc> = tasks[0]["dueAt"].as_str().unwrap().parse().unwrap();
    assert!((earliest_due_at..=get_due_date(14)).contains(&due_at));
}

#[actix_web::test]
async fn a_repeated_request_notifies_the_evaluator_once() {
    let app = TestApp::start().await;
    let body = build_feedback_request_body(&app, &create_on_demand_template(&app).await);
    app.trainee.post("/feedback-requests", body.clone()).await.expect_success();

    app.trainee.post("/feedback-requests", body).await.expect_success();

    assert_eq!(app.list_notification_kinds(&app.faculty).await, ["evaluation_requested"]);
}

#[actix_web::test]
async fn another_trainees_request_id_reveals_nothing() {
    let app = TestApp::start().await;
    let body = build_feedback_request_body(&app, &create_on_demand_template(&app).await);
    app.trainee.post("/feedback-requests", body.clone()).await.expect_success();

    app.peer.post("/feedback-requests", body).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn an_anonymous_template_cannot_be_requested() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({ "isAnonymous": true })).await;

    let response =
        app.trainee.post("/feedback-requests", build_feedback_request_body(&app, &template)).await;

    response.assert_invalid_field("templateId");
}

#[actix_web::test]
async fn a_draft_shows_to_the_trainee_as_waiting() {
    let app = TestApp::start().await;

    request_feedback(&app).await.save(1, "draft").await.expect_success();

    assert_eq!(get_latest_request(&app).await["status"], "waiting");
}

#[actix_web::test]
async fn a_submission_completes_the_request() {
    let app = TestApp::start().await;

    request_feedback(&app).await.submit().await;

    assert_eq!(get_latest_request(&app).await["status"], "completed");
}

#[actix_web::test]
async fn the_trainee_is_told_why_a_request_was_declined() {
    let app = TestApp::start().await;

    request_feedback(&app).await.decline(1, "I was not there").await.expect_success();

    assert_eq!(get_latest_request(&app).await["declineReason"], "I was not there");
}

#[actix_web::test]
async fn a_declined_request_notifies_the_trainee() {
    let app = TestApp::start().await;

    request_feedback(&app).await.decline(1, "I was not there").await.expect_success();

    assert_eq!(app.list_notification_kinds(&app.trainee).await, ["evaluation_declined"]);
}

#[actix_web::test]
async fn a_declined_request_hides_its_draft_answers() {
    let app = TestApp::start().await;
    let evaluation = request_feedback(&app).await;
    evaluation.save(1, "draft").await.expect_success();

    evaluation.decline(2, "I was not there").await.expect_success();

    assert_eq!(
        app.trainee.get(&evaluation.get_path()).await.expect_success()["answers"],
        json!({})
    );
}
