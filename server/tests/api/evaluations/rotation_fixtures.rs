use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::get_due_date;
use crate::support::{TestApp, TestUser, parse_id};
use crate::templates::fixtures::create_template;

pub const BLOCK_START: &str = "2026-03-02";
pub const BLOCK_END: &str = "2026-03-29";

pub struct TestRotation {
    pub id: Uuid,
}

impl TestRotation {
    pub async fn create(app: &TestApp) -> Self {
        let body = json!({ "name": format!("Rotation {}", Uuid::new_v4()) });
        Self { id: parse_id(&app.admin.post("/admin/rotations", body).await.expect_success()) }
    }

    /// Schedules `app.trainee` and `colleague` for the whole block.
    pub async fn create_with_block(app: &TestApp, colleague: &TestUser) -> Self {
        let rotation = Self::create(app).await;
        rotation.schedule(app, &app.trainee, BLOCK_START, BLOCK_END).await;
        rotation.schedule(app, colleague, BLOCK_START, BLOCK_END).await;
        rotation
    }

    pub async fn schedule(&self, app: &TestApp, user: &TestUser, start_date: &str, end_date: &str) {
        let body = json!({
            "userIds": [user.id],
            "kind": "rotation",
            "rotationId": self.id,
            "startDate": start_date,
            "endDate": end_date,
        });
        app.admin.post("/admin/schedule-entries", body).await.expect_success();
    }

    pub fn get_pairs_path(&self, evaluators: &str) -> String {
        let dates = format!("startDate={BLOCK_START}&endDate={BLOCK_END}");
        format!(
            "/admin/rotation-pairs?rotationId={}&{dates}&evaluators={evaluators}&limit=200",
            self.id
        )
    }

    /// Pairs `app.faculty` as the evaluator with `app.trainee`, on a new template.
    pub async fn build_assignment_body(&self, app: &TestApp) -> Value {
        json!({
            "rotationId": self.id,
            "endDate": BLOCK_END,
            "templateId": create_template(app, json!({})).await["id"],
            "dueAt": get_due_date(7),
            "pairs": [{ "evaluatorId": app.faculty.id, "subjectId": app.trainee.id }],
        })
    }
}
