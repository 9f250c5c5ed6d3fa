use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::evaluations::fixtures::TestEvaluation;
use crate::support::{TestApp, merge_json, parse_id};
use crate::templates::fixtures::create_template;

/// The fields that give a conference 1.5 credit hours, with a new template.
async fn create_cme_fields(app: &TestApp) -> Value {
    let template = create_template(app, json!({ "kind": "cme" })).await;
    json!({ "cmeTemplateId": template["id"], "cmeCreditHours": 1.5 })
}

/// Creates a CME conference and records the attendance of `app.faculty`.
async fn attend_cme_conference(app: &TestApp, overrides: Value) -> TestConference {
    let conference =
        create_conference(app, merge_json(create_cme_fields(app).await, overrides)).await;
    conference.record_attendance(app, &[&app.faculty]).await.expect_success();
    conference
}

async fn submit_cme_evaluation(app: &TestApp, conference: &TestConference) -> TestEvaluation {
    let detail = app.faculty.get(&conference.get_path()).await.expect_success();
    let path = format!("/evaluations/{}", detail["cmeEvaluationId"].as_str().unwrap());
    let evaluation = app.faculty.get(&path).await.expect_success();

    let question_id = parse_id(&evaluation["questions"][0]);
    TestEvaluation { id: parse_id(&evaluation), evaluator: app.faculty.clone(), question_id }
        .submit()
        .await
}

async fn list_task_ids(app: &TestApp) -> Vec<Value> {
    app.faculty.list_values("/tasks", "id").await
}

async fn list_totals(app: &TestApp) -> Vec<Value> {
    app.faculty.get("/cme-totals").await.expect_items()
}

#[actix_web::test]
async fn assigns_one_evaluation_for_20_concurrent_scans() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, create_cme_fields(&app).await).await;

    join_all((0..20).map(|_| conference.scan_code(&app.faculty))).await;

    assert_eq!(app.faculty.list_values("/tasks", "title").await, ["Grand Rounds"]);
    assert_eq!(app.list_notification_kinds(&app.faculty).await, ["cme_assigned"]);
}

#[actix_web::test]
async fn assigns_nothing_to_a_trainee() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, create_cme_fields(&app).await).await;

    conference.scan_code(&app.trainee).await.expect_success();

    assert!(app.trainee.get("/tasks").await.expect_items().is_empty());
}

#[actix_web::test]
async fn earns_the_credit_on_submission() {
    let app = TestApp::start().await;
    let conference = attend_cme_conference(&app, json!({})).await;
    assert_eq!(app.faculty.list_values("/cme-credits", "isEarned").await, [false]);

    submit_cme_evaluation(&app, &conference).await;

    assert_eq!(app.faculty.list_values("/cme-credits", "isEarned").await, [true]);
}

#[actix_web::test]
async fn totals_credit_by_the_year_in_the_programs_time_zone() {
    let app = TestApp::start().await;
    let new_years_eve = json!({ "start": "2026-01-01T01:00:00Z", "end": "2026-01-01T02:00:00Z" });
    let january = json!({ "start": "2026-01-06T17:00:00Z", "end": "2026-01-06T18:00:00Z" });
    attend_cme_conference(&app, january.clone()).await;

    for times in [new_years_eve, january.clone(), january] {
        submit_cme_evaluation(&app, &attend_cme_conference(&app, times).await).await;
    }

    let expected = [
        json!({ "year": 2026, "earnedHours": 3.0, "pendingHours": 1.5 }),
        json!({ "year": 2025, "earnedHours": 1.5, "pendingHours": 0.0 }),
    ];
    assert_eq!(list_totals(&app).await, expected);
}

#[actix_web::test]
async fn withdraws_an_unfinished_evaluation_with_the_attendance() {
    let app = TestApp::start().await;
    let conference = attend_cme_conference(&app, json!({})).await;
    conference.scan_code(&app.nurse).await.expect_success();

    conference.remove_attendance(&app, &app.faculty).await.expect_success();

    assert!(list_task_ids(&app).await.is_empty());
    assert_eq!(app.nurse.get("/tasks").await.expect_items().len(), 1);
}

#[actix_web::test]
async fn counts_a_submitted_evaluation_only_while_the_attendance_exists() {
    let app = TestApp::start().await;
    let conference = attend_cme_conference(&app, json!({})).await;
    submit_cme_evaluation(&app, &conference).await;

    conference.remove_attendance(&app, &app.faculty).await.expect_success();
    assert!(list_totals(&app).await.is_empty());

    conference.scan_code(&app.faculty).await.expect_success();
    assert_eq!(list_totals(&app).await[0]["earnedHours"], 1.5);
    assert!(list_task_ids(&app).await.is_empty());
}

#[actix_web::test]
async fn gives_no_credit_for_a_voided_evaluation() {
    let app = TestApp::start().await;
    let conference = attend_cme_conference(&app, json!({})).await;
    let evaluation = submit_cme_evaluation(&app, &conference).await;

    evaluation.review(&app.admin, "void").await.expect_success();

    assert!(list_totals(&app).await.is_empty());
}

#[actix_web::test]
async fn withdraws_unfinished_evaluations_of_a_cancelled_conference() {
    let app = TestApp::start().await;
    let conference = attend_cme_conference(&app, json!({})).await;

    conference.cancel(&app).await;

    assert!(list_task_ids(&app).await.is_empty());
}

#[actix_web::test]
async fn assigns_to_earlier_attendees_when_credit_is_added() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;
    conference.scan_code(&app.faculty).await.expect_success();

    conference.update(&app, create_cme_fields(&app).await).await.expect_success();

    assert_eq!(list_task_ids(&app).await.len(), 1);
}

#[actix_web::test]
async fn replaces_an_unfinished_evaluation_when_the_template_changes() {
    let app = TestApp::start().await;
    let conference = attend_cme_conference(&app, json!({})).await;
    let previous_ids = list_task_ids(&app).await;

    conference.update(&app, create_cme_fields(&app).await).await.expect_success();

    let task_ids = list_task_ids(&app).await;
    assert_eq!(task_ids.len(), 1);
    assert_ne!(task_ids, previous_ids);
}
