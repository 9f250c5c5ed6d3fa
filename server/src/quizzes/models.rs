use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::templates::questions::{Answer, Answers, Question, RequestAnswers};
use crate::validation::{validate_ids, validate_instant};

/// One person's assignment of a quiz, without its questions and answers.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuizAttemptSummary {
    pub id: Uuid,
    pub program_id: Uuid,
    pub template_id: Uuid,
    pub title: String,
    pub user_id: Uuid,
    pub user_name: String,
    pub question_count: i32,
    pub due_at: DateTime<Utc>,
    /// The percentage of multiple-choice questions answered correctly, from 0 to 100.
    pub score: Option<f64>,
    pub submitted_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct QuizAttempt {
    #[serde(flatten)]
    pub summary: QuizAttemptSummary,
    /// Without `correctOption` until the attempt is submitted.
    pub questions: Vec<Question>,
    /// By question id.
    #[schema(value_type = HashMap<String, Answer>)]
    pub answers: Answers,
}

/// The totals over a quiz's attempts, without the caller's own.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuizTotals {
    pub template_id: Uuid,
    pub title: String,
    pub is_archived: bool,
    pub assigned_count: i64,
    pub submitted_count: i64,
    pub overdue_count: i64,
    pub mean_score: Option<f64>,
}

#[derive(Serialize, ToSchema)]
pub struct QuizResults {
    #[serde(flatten)]
    pub totals: QuizTotals,
    /// The scored questions that the quiz has now.
    pub questions: Vec<QuizQuestionResult>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuizQuestionResult {
    pub id: Uuid,
    pub text: String,
    /// The submitted attempts that had this question.
    pub attempt_count: i64,
    pub correct_count: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct SubmitQuizRequest {
    #[schema(value_type = HashMap<String, Answer>)]
    pub answers: RequestAnswers,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct AssignQuizRequest {
    pub template_id: Uuid,
    #[garde(custom(validate_ids))]
    pub user_ids: Vec<Uuid>,
    #[garde(custom(validate_instant))]
    pub due_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct QuizAttemptFilter {
    pub template_id: Option<Uuid>,
    pub user_id: Option<Uuid>,
    pub is_submitted: Option<bool>,
}
