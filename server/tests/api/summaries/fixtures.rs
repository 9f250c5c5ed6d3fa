use precepta_server::users::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::evaluations::fixtures::{TestEvaluation, assign_template};
use crate::support::{TestApp, TestUser, parse_id};
use crate::templates::fixtures::create_template;

/// An anonymous template, and a subject who is also an administrator.
pub struct AnonymousSurvey {
    pub app: TestApp,
    pub subject: TestUser,
    pub template: Value,
}

impl AnonymousSurvey {
    pub async fn start(subject_role: Role) -> Self {
        let app = TestApp::start().await;
        let subject = app.program.add_user("Maya Chen", &[subject_role, Role::Admin]).await;
        let template = create_template(&app, json!({ "isAnonymous": true })).await;
        Self { app, subject, template }
    }

    pub async fn assign(&self, evaluator: &TestUser) -> TestEvaluation {
        assign_template(&self.app, &self.template, evaluator, &self.subject).await
    }

    pub async fn submit(&self, evaluator: &TestUser, rating: u8, comment: &str) -> TestEvaluation {
        let evaluation = self.assign(evaluator).await;
        self.submit_revision(&evaluation, 1, rating, comment).await;
        evaluation
    }

    pub async fn submit_revision(
        &self,
        evaluation: &TestEvaluation,
        revision: i32,
        rating: u8,
        comment: &str,
    ) {
        let questions = &self.template["questions"];
        let body = json!({
            "writeId": Uuid::new_v4(),
            "revision": revision,
            "status": "submitted",
            "answers": { parse_id(&questions[0]): rating, parse_id(&questions[1]): comment },
        });
        evaluation.evaluator.put(&evaluation.get_path(), body).await.expect_success();
    }

    /// Submits as the trainee, the peer and the nurse. Returns the nurse's evaluation.
    pub async fn submit_batch(&self) -> TestEvaluation {
        self.submit(&self.app.trainee, 5, "Patient").await;
        self.submit(&self.app.peer, 2, "Rushed").await;
        self.submit(&self.app.nurse, 5, "Clear").await
    }

    pub async fn list_summaries(&self) -> Vec<Value> {
        self.subject.get("/anonymous-summaries").await.expect_items()
    }
}
