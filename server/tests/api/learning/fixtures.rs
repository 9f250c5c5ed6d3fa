use serde_json::{Value, json};
use uuid::Uuid;

use crate::documents::fixtures::upload_attachment;
use crate::evaluations::fixtures::get_due_date;
use crate::support::{TestApp, TestResponse, merge_json};

pub fn get_material_path(id: Uuid) -> String {
    format!("/admin/learning-materials/{id}")
}

/// Returns the path of the first learner's assignment.
pub fn get_assignment_path(material: &Value) -> String {
    format!("/learning-assignments/{}", material["learners"][0]["assignmentId"].as_str().unwrap())
}

pub fn get_completion_path(material: &Value) -> String {
    format!("{}/complete", get_assignment_path(material))
}

/// By default the material is assigned to `app.trainee`.
pub fn build_material_body(app: &TestApp, overrides: Value) -> Value {
    let defaults = json!({
        "title": "Sepsis bundle",
        "body": "Read the guideline.",
        "dueAt": get_due_date(7),
        "userIds": [app.trainee.id],
    });
    merge_json(defaults, overrides)
}

pub async fn save_material(app: &TestApp, id: Uuid, overrides: Value) -> TestResponse {
    app.admin.put(&get_material_path(id), build_material_body(app, overrides)).await
}

pub async fn create_material(app: &TestApp, overrides: Value) -> Value {
    save_material(app, Uuid::new_v4(), overrides).await.expect_success()
}

pub async fn create_material_with_attachment(app: &TestApp) -> Value {
    let attachment = upload_attachment(&app.admin).await;
    create_material(app, json!({ "attachmentIds": [attachment["id"]] })).await
}

pub async fn complete_as_trainee(app: &TestApp, material: &Value, note: &str) -> TestResponse {
    app.trainee.post(&get_completion_path(material), json!({ "note": note })).await
}
