use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::evaluations::EvaluationStatus;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "task_type", rename_all = "snake_case")]
pub enum TaskType {
    Evaluation,
    Signature,
    Quiz,
    Learning,
    Procedure,
    PatientLog,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TaskStatus {
    #[default]
    Open,
    Completed,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TaskFilter {
    /// With `procedure`, the list also holds the caller's own pending logs.
    #[serde(rename = "type")]
    pub task_type: Option<TaskType>,
    #[param(inline)]
    pub status: Option<TaskStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Task {
    /// The id of the record that the task is about.
    pub id: Uuid,
    #[serde(rename = "type")]
    pub task_type: TaskType,
    pub title: String,
    /// The subject of an evaluation, the author of one to sign, or the other party of a log.
    pub person_name: Option<String>,
    pub due_at: DateTime<Utc>,
    pub completed_at: Option<DateTime<Utc>>,
    /// The caller's own log, which someone else has to verify.
    pub is_waiting: bool,
    pub evaluation_status: Option<EvaluationStatus>,
    pub revision: Option<i32>,
    pub question_count: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskCounts {
    pub evaluations_to_complete: i64,
    pub evaluations_to_sign: i64,
    pub quizzes: i64,
    pub learning_assignments: i64,
    /// The procedure logs that the user must verify, plus their own pending ones.
    pub procedures_pending: i64,
    pub patient_logs_to_verify: i64,
    pub unread_messages: i64,
    /// Every open task that waits for the user.
    pub open_tasks: i64,
}
