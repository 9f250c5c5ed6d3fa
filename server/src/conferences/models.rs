use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::check_in_window::CheckInWindow;
use crate::evaluations::EvaluationStatus;

/// What anyone in the institution can read. It never holds the code or the token.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conference {
    pub id: Uuid,
    pub program_id: Uuid,
    pub program_name: String,
    #[serde(skip)]
    pub time_zone: String,
    /// Shared by the conferences of one weekly repeat.
    pub series_id: Option<Uuid>,
    pub title: String,
    pub topic: Option<String>,
    pub speaker: Option<String>,
    pub location: String,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub check_in_window: CheckInWindow,
    pub cme_template_id: Option<Uuid>,
    pub cme_credit_hours: Option<f64>,
    pub is_cancelled: bool,
    pub handout_ids: Vec<Uuid>,
    /// When the caller's attendance was recorded.
    pub attended_at: Option<DateTime<Utc>>,
    /// The CME evaluation that the caller's attendance assigned.
    pub cme_evaluation_id: Option<Uuid>,
    pub cme_evaluation_status: Option<EvaluationStatus>,
}

/// A conference as the administrators of its program see it. The counts leave the caller out.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedConference {
    #[serde(flatten)]
    pub conference: Conference,
    pub code: String,
    pub qr_token: String,
    /// Everyone who attended, whatever their role or program.
    pub attendee_count: i64,
    pub attended_trainee_count: i64,
    pub expected_trainee_count: i64,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "attendance_method", rename_all = "snake_case")]
pub enum AttendanceMethod {
    Qr,
    Code,
    Admin,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attendance {
    pub id: Uuid,
    /// The conference's id.
    pub session_id: Uuid,
    pub conference_title: String,
    pub conference_start: DateTime<Utc>,
    pub is_conference_cancelled: bool,
    pub user_id: Uuid,
    pub user_name: String,
    pub user_program_id: Uuid,
    pub recorded_by: Uuid,
    pub method: AttendanceMethod,
    pub at: DateTime<Utc>,
}
