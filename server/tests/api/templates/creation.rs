use serde_json::{Value, json};

use super::fixtures::{build_template_body, create_template};
use crate::milestones::fixtures::{build_milestone_question, create_subcompetency};
use crate::support::{TestApp, TestResponse};

async fn post_template(overrides: Value) -> TestResponse {
    let app = TestApp::start().await;
    app.admin.post("/admin/templates", build_template_body(overrides)).await
}

#[actix_web::test]
async fn stores_all_five_question_types_in_order() {
    let types = ["scale", "milestone", "text", "yesno", "choice"];
    let questions = types.map(|name| json!({ "type": name, "text": "?", "options": ["A", "B"] }));

    let template = post_template(json!({ "questions": questions })).await.expect_success();

    let stored_questions = template["questions"].as_array().unwrap();
    assert_eq!(
        stored_questions.iter().map(|question| &question["type"]).collect::<Vec<_>>(),
        types
    );
}

#[actix_web::test]
async fn refuses_a_focused_template_with_six_questions() {
    let questions = vec![json!({ "type": "yesno", "text": "?" }); 6];

    let response = post_template(json!({ "kind": "focused", "questions": questions })).await;

    response.assert_invalid_field("questions");
}

#[actix_web::test]
async fn refuses_201_questions() {
    let questions = vec![json!({ "type": "yesno", "text": "?" }); 201];

    post_template(json!({ "questions": questions })).await.assert_invalid_field("questions");
}

#[actix_web::test]
async fn refuses_a_choice_without_options() {
    let response = post_template(json!({ "questions": [{ "type": "choice", "text": "?" }] })).await;

    response.assert_invalid_field("questions[0].options");
}

#[actix_web::test]
async fn refuses_an_anonymous_template_that_requires_a_signature() {
    let response =
        post_template(json!({ "isAnonymous": true, "requiresSubjectSignature": true })).await;

    response.assert_invalid_field("requiresSubjectSignature");
}

#[actix_web::test]
async fn lists_no_template_of_another_program() {
    let app = TestApp::start().await;
    create_template(&app, json!({})).await;

    assert!(app.other_program_admin.get("/admin/templates").await.expect_items().is_empty());
}

#[actix_web::test]
async fn refuses_an_evaluation_without_questions() {
    post_template(json!({ "questions": [] })).await.assert_invalid_field("questions");
}

#[actix_web::test]
async fn refuses_a_quiz_question_without_a_correct_option() {
    let questions = json!([{ "type": "choice", "text": "?", "options": ["A", "B"] }]);

    let response = post_template(json!({ "kind": "quiz", "questions": questions })).await;

    response.assert_invalid_field("questions[0].correctOption");
}

#[actix_web::test]
async fn refuses_a_focused_template_that_covers_two_competencies() {
    let app = TestApp::start().await;
    let history = create_subcompetency(&app.admin, json!({})).await;
    let knowledge = create_subcompetency(&app.admin, json!({ "competency": "Knowledge" })).await;
    let questions = [&history, &knowledge].map(build_milestone_question);

    let body = build_template_body(json!({ "kind": "focused", "questions": questions }));

    app.admin
        .post("/admin/templates", body)
        .await
        .assert_invalid_field("questions[1].subcompetencyId");
}

#[actix_web::test]
async fn a_focused_template_takes_the_competency_of_its_questions() {
    let app = TestApp::start().await;
    let question = build_milestone_question(&create_subcompetency(&app.admin, json!({})).await);

    let template =
        create_template(&app, json!({ "kind": "focused", "questions": [question] })).await;

    assert_eq!(template["competency"], "Patient care");
}

#[actix_web::test]
async fn refuses_a_link_to_another_programs_subcompetency() {
    let app = TestApp::start().await;
    let foreign = create_subcompetency(&app.other_program_admin, json!({})).await;

    let body = build_template_body(json!({ "questions": [build_milestone_question(&foreign)] }));

    app.admin
        .post("/admin/templates", body)
        .await
        .assert_invalid_field("questions[0].subcompetencyId");
}
