use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, TestUser, merge_json, parse_id};
use crate::templates::fixtures::create_template;

pub struct TestEvaluation {
    pub id: Uuid,
    pub evaluator: TestUser,
    /// The template's required scale question.
    pub question_id: Uuid,
}

impl TestEvaluation {
    pub fn get_path(&self) -> String {
        format!("/evaluations/{}", self.id)
    }

    pub fn get_admin_path(&self, action: &str) -> String {
        format!("/admin/evaluations/{}/{action}", self.id)
    }

    pub fn build_save_body(&self, revision: i32, status: &str) -> Value {
        json!({ "writeId": Uuid::new_v4(), "revision": revision, "status": status, "answers": { self.question_id: 4 } })
    }

    pub async fn save(&self, revision: i32, status: &str) -> TestResponse {
        self.evaluator.put(&self.get_path(), self.build_save_body(revision, status)).await
    }

    pub async fn submit(self) -> Self {
        self.save(1, "submitted").await.expect_success();
        self
    }

    pub async fn decline(&self, revision: i32, reason: &str) -> TestResponse {
        let body = merge_json(
            self.build_save_body(revision, "declined"),
            json!({ "declineReason": reason }),
        );
        self.evaluator.put(&self.get_path(), body).await
    }

    pub async fn sign(&self, subject: &TestUser, revision: i32) -> TestResponse {
        subject.post(&format!("{}/sign", self.get_path()), json!({ "revision": revision })).await
    }

    pub async fn review(&self, admin: &TestUser, action: &str) -> TestResponse {
        admin.post(&self.get_admin_path(action), json!({ "comment": "Please add detail" })).await
    }
}

pub fn get_due_date(days_from_now: i64) -> DateTime<Utc> {
    Utc::now() + TimeDelta::days(days_from_now)
}

pub fn build_assignment_body(template: &Value, evaluator: &TestUser, subject: &TestUser) -> Value {
    json!({ "templateId": template["id"], "evaluatorIds": [evaluator.id], "subjectId": subject.id, "dueAt": get_due_date(7) })
}

pub async fn assign_template(
    app: &TestApp,
    template: &Value,
    evaluator: &TestUser,
    subject: &TestUser,
) -> TestEvaluation {
    let body = build_assignment_body(template, evaluator, subject);
    let items = app.admin.post("/admin/evaluations", body).await.expect_items();
    TestEvaluation {
        id: parse_id(&items[0]),
        evaluator: evaluator.clone(),
        question_id: parse_id(&template["questions"][0]),
    }
}

/// Assigns an evaluation of `app.trainee` to `app.faculty`. It needs no signature.
pub async fn assign_evaluation(app: &TestApp) -> TestEvaluation {
    let template = create_template(app, json!({})).await;
    assign_template(app, &template, &app.faculty, &app.trainee).await
}

pub async fn submit_evaluation(app: &TestApp) -> TestEvaluation {
    assign_evaluation(app).await.submit().await
}

/// Submits, at revision 1, an evaluation that `app.trainee` has to sign.
pub async fn submit_evaluation_to_sign(app: &TestApp) -> TestEvaluation {
    let template = create_template(app, json!({ "requiresSubjectSignature": true })).await;
    assign_template(app, &template, &app.faculty, &app.trainee).await.submit().await
}
