use serde_json::{Value, json};

use super::fixtures::*;
use crate::evaluations::fixtures::assign_template;
use crate::support::{TestApp, TestResponse};
use crate::templates::fixtures::{create_template, get_template_path};

async fn post_subcompetency(app: &TestApp, overrides: Value) -> TestResponse {
    app.admin.post("/admin/subcompetencies", build_subcompetency_body(overrides)).await
}

async fn create_linked_template(app: &TestApp, subcompetency: &Value) -> Value {
    create_template(app, json!({ "questions": [build_milestone_question(subcompetency)] })).await
}

#[actix_web::test]
async fn pages_in_entry_order() {
    let (app, first) = start_with_subcompetency().await;
    let second = create_subcompetency(&app.admin, json!({ "code": "A1" })).await;

    assert_eq!(app.admin.list_by_cursor("/admin/subcompetencies").await, [first, second]);
}

#[actix_web::test]
async fn refuses_a_code_that_differs_only_in_case() {
    let app = TestApp::start().await;
    create_subcompetency(&app.admin, json!({ "code": "PC1" })).await;

    post_subcompetency(&app, json!({ "code": " pc1 " })).await.assert_invalid_field("code");
}

#[actix_web::test]
async fn refuses_descriptions_for_only_three_levels() {
    let app = TestApp::start().await;

    let response = post_subcompetency(&app, json!({ "levelDescriptions": ["A", "B", "C"] })).await;

    response.assert_invalid_field("levelDescriptions");
}

#[actix_web::test]
async fn stores_five_blank_descriptions_as_none() {
    let app = TestApp::start().await;

    let response = post_subcompetency(&app, json!({ "levelDescriptions": vec![" "; 5] })).await;

    assert_eq!(response.expect_success()["levelDescriptions"], json!([]));
}

#[actix_web::test]
async fn refuses_a_201st_active_subcompetency() {
    let app = TestApp::start().await;
    app.execute_sql(
        "INSERT INTO subcompetencies (program_id, code, title, competency)
         SELECT id, generate_series(1, 200), 'History', 'Patient care'
         FROM programs",
    )
    .await;

    post_subcompetency(&app, json!({})).await.assert_invalid_field("code");
}

#[actix_web::test]
async fn an_edit_updates_the_text_in_linked_templates() {
    let (app, history) = start_with_subcompetency().await;
    let mut expected = create_linked_template(&app, &history).await;
    expected["questions"][0]["subcompetency"]["title"] = json!("Interviewing");

    edit_subcompetency(&app, &history, json!({ "title": "Interviewing" })).await;

    assert_eq!(app.admin.get(&get_template_path(&expected)).await.body, expected);
}

#[actix_web::test]
async fn an_edit_changes_no_existing_evaluation() {
    let (app, history) = start_with_subcompetency().await;
    let template = create_linked_template(&app, &history).await;
    let evaluation = assign_template(&app, &template, &app.faculty, &app.trainee).await;

    edit_subcompetency(&app, &history, json!({ "title": "Interviewing" })).await;

    assert_eq!(json!(list_questions(&app.faculty, evaluation.id).await), template["questions"]);
}
