use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::evaluations::fixtures::build_assignment_body;
use crate::support::{TestApp, TestUser, merge_json, parse_id};
use crate::templates::fixtures::create_template;

const PERIOD_START_DATE: &str = "2025-01-01";

/// An evaluation of `app.trainee` with one milestone question.
struct TestRating<'a> {
    subcompetency: &'a Value,
    evaluator: &'a TestUser,
    observed_on: &'a str,
    is_anonymous: bool,
    status: &'a str,
}

impl<'a> TestRating<'a> {
    fn new(app: &'a TestApp, subcompetency: &'a Value) -> Self {
        Self {
            subcompetency,
            evaluator: &app.faculty,
            observed_on: "2025-06-30",
            is_anonymous: false,
            status: "submitted",
        }
    }

    async fn save(&self, app: &TestApp, level: impl Into<Value>) -> Uuid {
        let questions = [build_milestone_question(self.subcompetency)];
        let overrides = json!({ "questions": questions, "isAnonymous": self.is_anonymous });
        let template = create_template(app, overrides).await;
        let body = merge_json(
            build_assignment_body(&template, self.evaluator, &app.trainee),
            json!({ "observedOn": self.observed_on }),
        );

        let id = parse_id(&app.admin.post("/admin/evaluations", body).await.expect_items()[0]);
        save_level(self.evaluator, id, level.into(), self.status).await;
        id
    }
}

async fn get_report(app: &TestApp, viewer: &TestUser) -> Value {
    viewer.get(&format!("/milestones?userId={}", app.trainee.id)).await.expect_success()
}

/// Returns the period of `PERIOD_START_DATE`, or null if the report has no rating in it.
async fn get_period(app: &TestApp, viewer: &TestUser) -> Value {
    let report = get_report(app, viewer).await;
    let mut periods = report["periods"].as_array().unwrap().iter();
    periods.find(|period| period["startDate"] == PERIOD_START_DATE).cloned().unwrap_or_default()
}

async fn get_faculty_level(app: &TestApp, viewer: &TestUser) -> Option<f64> {
    get_period(app, viewer).await["ratings"][0]["facultyLevel"].as_f64()
}

async fn get_level_after_review(action: &str) -> Option<f64> {
    let (app, history) = start_with_subcompetency().await;
    TestRating::new(&app, &history).save(&app, 2).await;
    let reviewed_id = TestRating::new(&app, &history).save(&app, 5).await;

    let path = format!("/admin/evaluations/{reviewed_id}/{action}");
    app.admin.post(&path, json!({ "comment": "Wrong trainee" })).await.expect_success();

    get_faculty_level(&app, &app.trainee).await
}

#[actix_web::test]
async fn the_faculty_level_is_the_mean_of_numeric_answers() {
    let (app, history) = start_with_subcompetency().await;

    for level in [json!(3), json!(4.5), json!("not_assessable"), json!("below_level_1")] {
        TestRating::new(&app, &history).save(&app, level).await;
    }

    let expected = json!([{
        "subcompetencyId": history["id"],
        "selfLevel": null,
        "facultyLevel": 3.75,
        "facultyRatingCount": 2,
        "belowLevel1Count": 1,
    }]);
    assert_eq!(get_period(&app, &app.trainee).await["ratings"], expected);
}

#[actix_web::test]
async fn a_returned_evaluation_leaves_the_chart() {
    assert_eq!(get_level_after_review("return").await, Some(2.0));
}

#[actix_web::test]
async fn a_voided_evaluation_leaves_the_chart() {
    assert_eq!(get_level_after_review("void").await, Some(2.0));
}

#[actix_web::test]
async fn an_acknowledged_evaluation_stays_in_the_chart() {
    assert_eq!(get_level_after_review("acknowledge").await, Some(3.5));
}

#[actix_web::test]
async fn ignores_a_draft() {
    let (app, history) = start_with_subcompetency().await;

    TestRating { status: "draft", ..TestRating::new(&app, &history) }.save(&app, 4).await;

    assert_eq!(get_faculty_level(&app, &app.admin).await, None);
}

#[actix_web::test]
async fn ignores_an_evaluator_who_is_not_faculty() {
    let (app, history) = start_with_subcompetency().await;

    TestRating { evaluator: &app.nurse, ..TestRating::new(&app, &history) }.save(&app, 4).await;

    assert_eq!(get_faculty_level(&app, &app.admin).await, None);
}

#[actix_web::test]
async fn the_observation_date_decides_the_period() {
    let (app, history) = start_with_subcompetency().await;

    TestRating::new(&app, &history).save(&app, 2).await;
    TestRating { observed_on: "2025-07-01", ..TestRating::new(&app, &history) }.save(&app, 4).await;

    assert_eq!(get_faculty_level(&app, &app.trainee).await, Some(2.0));
}

#[actix_web::test]
async fn an_anonymous_evaluation_changes_nothing_for_a_subject_who_is_an_administrator() {
    let (app, history) = start_with_subcompetency().await;
    app.execute_sql("UPDATE users SET roles = '{trainee,admin}' WHERE username = 'ana.rivera'")
        .await;
    let original_report = get_report(&app, &app.trainee).await;

    TestRating { is_anonymous: true, ..TestRating::new(&app, &history) }.save(&app, 2).await;

    assert_eq!(get_report(&app, &app.trainee).await, original_report);
}

#[actix_web::test]
async fn another_administrator_sees_anonymous_ratings() {
    let (app, history) = start_with_subcompetency().await;

    TestRating { is_anonymous: true, ..TestRating::new(&app, &history) }.save(&app, 2).await;

    assert_eq!(get_faculty_level(&app, &app.admin).await, Some(2.0));
}

#[actix_web::test]
async fn a_competency_level_is_the_mean_of_its_rated_subcompetencies() {
    let (app, history) = start_with_subcompetency().await;
    create_subcompetency(&app.admin, json!({ "competency": "Knowledge" })).await;
    create_subcompetency(&app.admin, json!({ "title": "Unrated" })).await;
    let examination =
        create_subcompetency(&app.admin, json!({ "competency": "patient care" })).await;

    TestRating::new(&app, &history).save(&app, 2).await;
    TestRating::new(&app, &history).save(&app, 2).await;
    TestRating::new(&app, &examination).save(&app, 5).await;

    assert_eq!(get_period(&app, &app.trainee).await["competencies"][0]["facultyLevel"], 3.5);
}

#[actix_web::test]
async fn lists_an_archived_subcompetency_only_if_it_has_a_rating() {
    let (app, history) = start_with_subcompetency().await;
    let unrated = create_subcompetency(&app.admin, json!({})).await;
    TestRating::new(&app, &history).save(&app, 3).await;

    for subcompetency in [&history, &unrated] {
        edit_subcompetency(&app, subcompetency, json!({ "isArchived": true })).await;
    }

    let expected = merge_json(history, json!({ "isArchived": true }));
    assert_eq!(get_report(&app, &app.trainee).await["subcompetencies"], json!([expected]));
}

#[actix_web::test]
async fn the_trainee_summary_has_the_reports_figures_for_its_period() {
    let (app, history) = start_with_subcompetency().await;
    TestRating::new(&app, &history).save(&app, 2).await;
    TestRating { observed_on: "2025-07-01", ..TestRating::new(&app, &history) }.save(&app, 4).await;

    let response = app.trainee.get(&format!("/trainee-summary?date={PERIOD_START_DATE}")).await;

    assert_eq!(response.expect_success()["milestones"], get_period(&app, &app.trainee).await);
}

#[actix_web::test]
async fn the_trainee_summary_lists_an_archived_subcompetency_rated_in_another_period() {
    let (app, history) = start_with_subcompetency().await;
    TestRating::new(&app, &history).save(&app, 3).await;

    edit_subcompetency(&app, &history, json!({ "isArchived": true })).await;

    let summary = app.trainee.get("/trainee-summary?date=2025-07-01").await.expect_success();
    assert_eq!(summary["subcompetencies"][0]["id"], history["id"]);
}
