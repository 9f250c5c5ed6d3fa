use precepta_server::users::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::AnonymousSurvey;
use crate::duty_hours::fixtures::{get_fixed_instant, log_entry};
use crate::evaluations::fixtures::{assign_template, build_assignment_body};
use crate::logs::fixtures::log_procedure;
use crate::quizzes::fixtures::{CORRECT_OPTIONS, assign_quiz_to_trainee};
use crate::support::{TestApp, merge_json, parse_id};
use crate::templates::fixtures::create_template;

/// A date in the period of `get_fixed_instant`.
const OBSERVED_ON: &str = "2026-08-10";

async fn get_summary(app: &TestApp, date: &str) -> Value {
    app.trainee.get(&format!("/trainee-summary?date={date}")).await.expect_success()
}

/// Submits as `app.faculty` about `app.trainee`, and returns the evaluation's id.
async fn submit_rating(app: &TestApp, template: &Value, observed_on: &str, rating: u8) -> Uuid {
    let body = merge_json(
        build_assignment_body(template, &app.faculty, &app.trainee),
        json!({ "observedOn": observed_on }),
    );
    let id = parse_id(&app.admin.post("/admin/evaluations", body).await.expect_items()[0]);

    let questions = &template["questions"];
    let answers = json!({ parse_id(&questions[0]): rating, parse_id(&questions[1]): "Thorough" });
    let body = json!({ "writeId": Uuid::new_v4(), "revision": 1, "status": "submitted", "answers": answers });
    app.faculty.put(&format!("/evaluations/{id}"), body).await.expect_success();
    id
}

#[actix_web::test]
async fn averages_the_periods_evaluations_without_voided_ones() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    for (observed_on, rating) in [("2026-06-30", 1), ("2026-07-01", 3), ("2026-12-31", 4)] {
        submit_rating(&app, &template, observed_on, rating).await;
    }
    let voided_id = submit_rating(&app, &template, OBSERVED_ON, 1).await;
    app.admin
        .post(&format!("/admin/evaluations/{voided_id}/void"), json!({ "comment": "Duplicate" }))
        .await
        .expect_success();

    assert_eq!(get_summary(&app, OBSERVED_ON).await["scores"][0]["questions"][0]["mean"], 3.5);
}

#[actix_web::test]
async fn lists_comments_with_their_author() {
    let app = TestApp::start().await;
    submit_rating(&app, &create_template(&app, json!({})).await, OBSERVED_ON, 4).await;

    let comment = &get_summary(&app, OBSERVED_ON).await["comments"][0];

    assert_eq!([&comment["evaluatorName"], &comment["text"]], ["Omar Haddad", "Thorough"]);
}

#[actix_web::test]
async fn offers_every_period_since_the_first_record() {
    let app = TestApp::start().await;
    submit_rating(&app, &create_template(&app, json!({})).await, "2025-12-31", 4).await;

    let summary = get_summary(&app, OBSERVED_ON).await;

    assert_eq!(summary["periods"].as_array().unwrap().last().unwrap()["startDate"], "2025-07-01");
}

#[actix_web::test]
async fn has_the_hours_and_violations_of_its_period_only() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, get_fixed_instant(0), 30).await;
    log_entry(&app.trainee, "2026-02-02T12:00:00Z".parse().unwrap(), 29).await;

    let summary = get_summary(&app, OBSERVED_ON).await;

    assert_eq!(summary["dutyTotals"], json!({ "shiftCount": 1, "hours": 30.0 }));
    assert_eq!(summary["violations"].as_array().unwrap().len(), 1);
}

#[actix_web::test]
async fn counts_procedures_of_earlier_periods_toward_the_threshold() {
    let app = TestApp::start().await;
    log_procedure(&app, json!({ "date": "2025-03-10" }))
        .await
        .verify(&app.faculty)
        .await
        .expect_success();

    let summary = get_summary(&app, OBSERVED_ON).await;

    assert_eq!(summary["procedures"][0]["verifiedCountsByRole"]["performed"], 1);
}

#[actix_web::test]
async fn lists_the_scores_of_submitted_quizzes() {
    let app = TestApp::start().await;
    assign_quiz_to_trainee(&app).await;
    assign_quiz_to_trainee(&app).await.submit(&CORRECT_OPTIONS).await.expect_success();

    let quizzes = &app.trainee.get("/trainee-summary").await.expect_success()["quizzes"];

    assert_eq!(quizzes.as_array().unwrap().len(), 1);
    assert_eq!(quizzes[0]["score"], 100.0);
}

#[actix_web::test]
async fn an_administrators_copy_holds_no_more_anonymous_answers_than_the_trainees() {
    let survey = AnonymousSurvey::start(Role::Trainee).await;
    let app = &survey.app;
    survey.submit_batch().await;
    let body = json!({ "code": "PC1", "title": "History", "competency": "Patient care" });
    let subcompetency = app.admin.post("/admin/subcompetencies", body).await.expect_success();
    let questions =
        json!([{ "type": "milestone", "text": "History", "subcompetencyId": subcompetency["id"] }]);
    let template =
        create_template(app, json!({ "isAnonymous": true, "questions": questions })).await;
    assign_template(app, &template, &app.faculty, &survey.subject).await.submit().await;
    app.execute_sql("UPDATE evaluations SET observed_on = '2026-08-10'").await;
    let path = format!("/trainee-summary?userId={}&date={OBSERVED_ON}", survey.subject.id);

    let summary = app.admin.get(&path).await.expect_success();

    assert_eq!(summary, survey.subject.get(&path).await.expect_success());
    assert_eq!([&summary["milestones"], &summary["comments"]], [&Value::Null, &json!([])]);
    assert_eq!(summary["anonymousSummaries"], json!(survey.list_summaries().await));
}
