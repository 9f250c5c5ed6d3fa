use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse, merge_json, parse_id};

/// One required scale question and one optional text question, with `overrides` applied.
pub fn build_template_body(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Wards rotation",
        "kind": "evaluation",
        "requiresSubjectSignature": false,
        "questions": [
            { "type": "scale", "text": "Overall performance", "required": true },
            { "type": "text", "text": "Comments", "required": false },
        ],
    });
    merge_json(defaults, overrides)
}

pub async fn create_template(app: &TestApp, overrides: Value) -> Value {
    app.admin.post("/admin/templates", build_template_body(overrides)).await.expect_success()
}

pub fn get_template_path(template: &Value) -> String {
    format!("/admin/templates/{}", parse_id(template))
}

/// Sends `template` back with `overrides` applied.
pub async fn edit_template(app: &TestApp, template: &Value, overrides: Value) -> TestResponse {
    app.admin.put(&get_template_path(template), merge_json(template.clone(), overrides)).await
}
