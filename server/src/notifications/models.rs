use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::validate_name;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_category", rename_all = "snake_case")]
pub enum NotificationCategory {
    Evaluations,
    Cme,
    Procedures,
    PatientLogs,
    Messages,
    PdInbox,
    Learning,
}

/// What happened. It decides the category, and the screen on which the app opens `recordId`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum NotificationKind {
    EvaluationAssigned,
    EvaluationRequested,
    EvaluationReturned,
    EvaluationDeclined,
    EvaluationReadyToSign,
    EvaluationReceived,
    EvaluationDue,
    CmeAssigned,
    CmeDue,
    ProcedureToVerify,
    ProcedureVerified,
    ProcedureRejected,
    PatientLogToVerify,
    PatientLogVerified,
    PatientLogRejected,
    MessageReceived,
    EvaluationCompleted,
    ViolationDetected,
    LearningAssigned,
    LearningDue,
    QuizAssigned,
    QuizDue,
}

impl NotificationKind {
    pub fn get_category(self) -> NotificationCategory {
        use NotificationKind::*;

        match self {
            EvaluationAssigned
            | EvaluationRequested
            | EvaluationReturned
            | EvaluationDeclined
            | EvaluationReadyToSign
            | EvaluationReceived
            | EvaluationDue => NotificationCategory::Evaluations,
            CmeAssigned | CmeDue => NotificationCategory::Cme,
            ProcedureToVerify | ProcedureVerified | ProcedureRejected => {
                NotificationCategory::Procedures
            }
            PatientLogToVerify | PatientLogVerified | PatientLogRejected => {
                NotificationCategory::PatientLogs
            }
            MessageReceived => NotificationCategory::Messages,
            EvaluationCompleted | ViolationDetected => NotificationCategory::PdInbox,
            LearningAssigned | LearningDue | QuizAssigned | QuizDue => {
                NotificationCategory::Learning
            }
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub user_id: Uuid,
    pub category: NotificationCategory,
    pub kind: NotificationKind,
    pub record_id: Uuid,
    pub title: String,
    pub body: String,
    pub created_at: DateTime<Utc>,
    pub read_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct UnreadNotificationCount {
    pub count: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct DeviceTokenRequest {
    #[garde(custom(validate_name))]
    pub token: String,
}
