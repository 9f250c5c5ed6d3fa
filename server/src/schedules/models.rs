use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::conferences::check_in_window::CheckInWindow;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "schedule_kind", rename_all = "snake_case")]
pub enum ScheduleKind {
    Rotation,
    Clinic,
    Call,
    Conference,
}

#[derive(Serialize, ToSchema)]
pub struct Rotation {
    pub id: Uuid,
    pub name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RotationSummary {
    pub id: Uuid,
    pub name: String,
    /// The number of people who are on the rotation now.
    pub current_person_count: i64,
}

/// An item of a user's own schedule: a stored entry, or a conference of their program.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduleEntry {
    pub id: Uuid,
    pub user_id: Uuid,
    pub kind: ScheduleKind,
    pub title: String,
    pub location: Option<String>,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    /// Rotations only. Show these dates, not `start` and `end`, which shift with the time zone.
    pub start_date: Option<NaiveDate>,
    /// Rotations only. Inclusive.
    pub end_date: Option<NaiveDate>,
    /// Conferences only.
    pub session_id: Option<Uuid>,
    /// Conferences only.
    pub check_in_window: Option<CheckInWindow>,
    pub attended_at: Option<DateTime<Utc>>,
    pub is_cancelled: bool,
}

/// A stored entry, as the administrators of its program see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProgramScheduleEntry {
    pub id: Uuid,
    pub user_id: Uuid,
    pub user_name: String,
    #[serde(skip)]
    pub user_program_id: Uuid,
    pub kind: ScheduleKind,
    pub title: String,
    pub location: Option<String>,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub rotation_id: Option<Uuid>,
    pub start_date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
}

/// The validated columns of an entry, apart from its person.
pub struct EntryContent {
    pub kind: ScheduleKind,
    pub title: String,
    pub location: Option<String>,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub rotation_id: Option<Uuid>,
    pub start_date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
}
