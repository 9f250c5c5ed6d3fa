use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestUser, merge_json, parse_id};

pub fn build_subcompetency_body(overrides: Value) -> Value {
    let code = format!("PC-{}", Uuid::new_v4());
    merge_json(json!({ "code": code, "title": "History", "competency": "Patient care" }), overrides)
}

pub async fn create_subcompetency(admin: &TestUser, overrides: Value) -> Value {
    admin.post("/admin/subcompetencies", build_subcompetency_body(overrides)).await.expect_success()
}

pub fn get_subcompetency_path(subcompetency: &Value) -> String {
    format!("/admin/subcompetencies/{}", parse_id(subcompetency))
}

pub async fn edit_subcompetency(app: &TestApp, subcompetency: &Value, overrides: Value) {
    let body = merge_json(subcompetency.clone(), overrides);
    app.admin.put(&get_subcompetency_path(subcompetency), body).await.expect_success();
}

pub async fn start_with_subcompetency() -> (TestApp, Value) {
    let app = TestApp::start().await;
    let subcompetency = create_subcompetency(&app.admin, json!({})).await;
    (app, subcompetency)
}

pub fn build_milestone_question(subcompetency: &Value) -> Value {
    json!({ "type": "milestone", "text": "Level", "subcompetencyId": subcompetency["id"] })
}

pub async fn list_questions(evaluator: &TestUser, evaluation_id: Uuid) -> Vec<Value> {
    let evaluation = evaluator.get(&format!("/evaluations/{evaluation_id}")).await.expect_success();
    evaluation["questions"].as_array().unwrap().clone()
}

/// Saves the evaluation with `level` as the answer to each of its questions.
pub async fn save_level(evaluator: &TestUser, evaluation_id: Uuid, level: Value, status: &str) {
    let questions = list_questions(evaluator, evaluation_id).await;
    let answers: Value =
        questions.iter().map(|question| (parse_id(question), level.clone())).collect();
    let body =
        json!({ "writeId": Uuid::new_v4(), "revision": 1, "status": status, "answers": answers });
    evaluator.put(&format!("/evaluations/{evaluation_id}"), body).await.expect_success();
}
