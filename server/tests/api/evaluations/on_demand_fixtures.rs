use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::TestEvaluation;
use crate::support::{TestApp, TestResponse, TestUser, merge_json, parse_id};
use crate::templates::fixtures::create_template;

/// Returns the template as evaluators get it, with its `questionSetId`.
pub async fn create_on_demand_template(app: &TestApp) -> Value {
    let template = create_template(app, json!({ "isOnDemand": true })).await;
    let offered_templates = app.faculty.get("/on-demand-templates").await.expect_items();
    offered_templates.into_iter().find(|offered| offered["id"] == template["id"]).unwrap()
}

pub fn build_start_body(template: &Value, subject: &TestUser) -> Value {
    json!({
        "writeId": Uuid::new_v4(),
        "revision": 1,
        "status": "submitted",
        "answers": { parse_id(&template["questions"][0]): 4 },
        "templateId": template["id"],
        "subjectId": subject.id,
    })
}

pub async fn start_evaluation(evaluator: &TestUser, body: Value) -> TestResponse {
    evaluator.put(&format!("/evaluations/{}", Uuid::new_v4()), body).await
}

/// Starts a draft by `app.faculty` at revision 1, and returns its id.
pub async fn start_draft(app: &TestApp) -> Uuid {
    let body = build_start_body(&create_on_demand_template(app).await, &app.trainee);
    let body = merge_json(body, json!({ "status": "draft" }));
    parse_id(&start_evaluation(&app.faculty, body).await.expect_success())
}

pub fn build_discard_path(evaluation_id: Uuid) -> String {
    format!("/evaluations/{evaluation_id}?writeId={}&revision=2", Uuid::new_v4())
}

/// The body of a request to `app.faculty`.
pub fn build_feedback_request_body(app: &TestApp, template: &Value) -> Value {
    json!({ "id": Uuid::new_v4(), "templateId": template["id"], "evaluatorId": app.faculty.id })
}

pub async fn request_feedback(app: &TestApp) -> TestEvaluation {
    let template = create_on_demand_template(app).await;
    let response =
        app.trainee.post("/feedback-requests", build_feedback_request_body(app, &template)).await;
    TestEvaluation {
        id: parse_id(&response.expect_success()),
        evaluator: app.faculty.clone(),
        question_id: parse_id(&template["questions"][0]),
    }
}
