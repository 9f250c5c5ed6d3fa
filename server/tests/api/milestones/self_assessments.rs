use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::evaluations::fixtures::build_assignment_body;
use crate::support::{TestApp, parse_id};
use crate::templates::fixtures::create_template;

async fn start_self_assessment(app: &TestApp) -> Uuid {
    parse_id(&app.trainee.post("/self-assessments", json!({})).await.expect_success())
}

async fn assign_self_template(app: &TestApp, questions: Value) -> Uuid {
    let template = create_template(app, json!({ "kind": "self", "questions": questions })).await;
    let body = build_assignment_body(&template, &app.trainee, &app.trainee);
    parse_id(&app.admin.post("/admin/evaluations", body).await.expect_items()[0])
}

async fn list_question_texts(app: &TestApp, evaluation_id: Uuid) -> Vec<Value> {
    let questions = list_questions(&app.trainee, evaluation_id).await;
    questions.iter().map(|question| question["text"].clone()).collect()
}

#[actix_web::test]
async fn lists_every_active_subcompetency_grouped_by_competency() {
    let (app, _) = start_with_subcompetency().await;
    create_subcompetency(&app.admin, json!({ "title": "Tests", "competency": "Knowledge" })).await;
    create_subcompetency(&app.admin, json!({ "title": "Examination" })).await;
    create_subcompetency(&app.admin, json!({ "title": "Archived", "isArchived": true })).await;

    let id = start_self_assessment(&app).await;

    assert_eq!(list_question_texts(&app, id).await, ["History", "Examination", "Tests"]);
}

#[actix_web::test]
async fn concurrent_starts_return_the_same_evaluation() {
    let (app, _) = start_with_subcompetency().await;

    let (first_id, second_id) =
        tokio::join!(start_self_assessment(&app), start_self_assessment(&app));

    assert_eq!(first_id, second_id);
}

#[actix_web::test]
async fn the_report_names_the_self_assessment_to_continue() {
    let (app, _) = start_with_subcompetency().await;

    let id = start_self_assessment(&app).await;

    assert_eq!(app.trainee.get("/milestones").await.body["unfinishedSelfAssessmentId"], json!(id));
}

#[actix_web::test]
async fn own_levels_come_from_the_latest_submitted_self_assessment() {
    let (app, _) = start_with_subcompetency().await;

    for (level, status) in [(2.0, "submitted"), (3.5, "submitted"), (5.0, "draft")] {
        save_level(&app.trainee, start_self_assessment(&app).await, json!(level), status).await;
    }

    let report = app.trainee.get("/milestones").await.expect_success();
    assert_eq!(report["periods"][0]["ratings"][0]["selfLevel"], 3.5);
}

#[actix_web::test]
async fn refuses_to_start_in_a_program_without_subcompetencies() {
    let app = TestApp::start().await;

    app.trainee.post("/self-assessments", json!({})).await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn an_assigned_template_gains_the_subcompetencies_that_it_leaves_out() {
    let (app, history) = start_with_subcompetency().await;
    create_subcompetency(&app.admin, json!({ "title": "Examination" })).await;
    let questions =
        json!([build_milestone_question(&history), { "type": "text", "text": "Goals" }]);

    let id = assign_self_template(&app, questions).await;

    assert_eq!(list_question_texts(&app, id).await, ["Examination", "Level", "Goals"]);
}

#[actix_web::test]
async fn a_template_without_questions_lists_every_subcompetency() {
    let (app, _) = start_with_subcompetency().await;

    let id = assign_self_template(&app, json!([])).await;

    assert_eq!(list_question_texts(&app, id).await, ["History"]);
}
