use serde_json::{Value, json};
use uuid::Uuid;

use crate::evaluations::fixtures::get_due_date;
use crate::support::{TestApp, TestResponse, TestUser, parse_id};
use crate::templates::fixtures::create_template;

pub const CORRECT_OPTIONS: [usize; 2] = [0, 1];

pub struct TestAttempt {
    pub id: Uuid,
    pub learner: TestUser,
    question_ids: Vec<Uuid>,
}

impl TestAttempt {
    pub fn get_path(&self) -> String {
        format!("/quiz-attempts/{}", self.id)
    }

    /// `option_indexes` are the answers to the first questions.
    pub fn build_submit_body(&self, option_indexes: &[usize]) -> Value {
        let answers: Value =
            self.question_ids.iter().copied().zip(option_indexes.to_vec()).collect();
        json!({ "answers": answers })
    }

    pub async fn submit(&self, option_indexes: &[usize]) -> TestResponse {
        self.learner
            .post(&(self.get_path() + "/submit"), self.build_submit_body(option_indexes))
            .await
    }
}

/// A required and an optional multiple-choice question, then an unscored text question.
pub async fn create_quiz(app: &TestApp) -> Value {
    let questions = json!([
        { "type": "choice", "text": "pH 7.2", "options": ["Acidemia", "Alkalemia"], "correctOption": CORRECT_OPTIONS[0], "required": true },
        { "type": "choice", "text": "pH 7.6", "options": ["Acidemia", "Alkalemia"], "correctOption": CORRECT_OPTIONS[1] },
        { "type": "text", "text": "What was unclear?" },
    ]);
    create_template(app, json!({ "name": "Acid–base", "kind": "quiz", "questions": questions }))
        .await
}

pub fn get_results_path(quiz: &Value) -> String {
    format!("/admin/quiz-results/{}", parse_id(quiz))
}

pub fn build_quiz_assignment_body(quiz: &Value, learner: &TestUser) -> Value {
    json!({ "templateId": quiz["id"], "userIds": [learner.id], "dueAt": get_due_date(7) })
}

pub async fn assign_quiz(app: &TestApp, quiz: &Value, learner: &TestUser) -> TestAttempt {
    let body = build_quiz_assignment_body(quiz, learner);
    let items = app.admin.post("/admin/quiz-attempts", body).await.expect_items();
    TestAttempt {
        id: parse_id(&items[0]),
        learner: learner.clone(),
        question_ids: quiz["questions"].as_array().unwrap().iter().map(parse_id).collect(),
    }
}

pub async fn assign_quiz_to_trainee(app: &TestApp) -> TestAttempt {
    assign_quiz(app, &create_quiz(app).await, &app.trainee).await
}
