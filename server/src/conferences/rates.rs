//! Attendance rates, which compare a program's members with its conferences.

use std::collections::HashSet;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::check_in_window::CHECK_IN_DURATION_AFTER_START;
use crate::auth::AdminUser;
use crate::date_ranges::TimeBounds;
use crate::users::Role;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceRate {
    pub user_id: Uuid,
    pub display_name: String,
    roles: Vec<Role>,
    pgy_level: Option<i32>,
    attended_count: i64,
    /// The conferences that the person attended, or missed and whose check-in has closed.
    expected_count: i64,
}

pub struct RatedMember {
    id: Uuid,
    is_active: bool,
    created_at: DateTime<Utc>,
}

pub struct RatedConference {
    pub id: Uuid,
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
    pub is_cancelled: bool,
}

#[derive(Default)]
pub struct AttendanceCounts {
    pub attended_count: i64,
    pub expected_count: i64,
}

impl AttendanceCounts {
    /// An absence counts only for an active member who had an account when the conference was held
    /// or entered.
    fn add_pair(&mut self, member: &RatedMember, conference: &RatedConference, is_attended: bool) {
        if conference.is_cancelled {
            return;
        }

        let had_account = member.created_at <= conference.end_at.max(conference.created_at);
        self.attended_count += i64::from(is_attended);
        self.expected_count += i64::from(is_attended || (member.is_active && had_account));
    }
}

pub fn count_conference_attendance(
    conference: &RatedConference,
    members: &[RatedMember],
    attendee_ids: &[Uuid],
) -> AttendanceCounts {
    let attendee_ids: HashSet<_> = attendee_ids.iter().collect();

    let mut counts = AttendanceCounts::default();
    for member in members {
        counts.add_pair(member, conference, attendee_ids.contains(&member.id));
    }
    counts
}

fn count_member_attendance(
    member: &RatedMember,
    conferences: &[RatedConference],
    attended_ids: &[Uuid],
) -> AttendanceCounts {
    let attended_ids: HashSet<_> = attended_ids.iter().collect();
    let min_open_start = Utc::now() - CHECK_IN_DURATION_AFTER_START;

    let mut counts = AttendanceCounts::default();
    for conference in conferences {
        let is_attended = attended_ids.contains(&conference.id);
        if is_attended || conference.start_at < min_open_start {
            counts.add_pair(member, conference, is_attended);
        }
    }
    counts
}

/// Rates `member_ids`, by name, on the conferences of `program_id` that start within `bounds`.
pub async fn load_attendance_rates(
    connection: &mut PgConnection,
    program_id: Uuid,
    member_ids: &[Uuid],
    bounds: TimeBounds,
) -> sqlx::Result<Vec<AttendanceRate>> {
    let conferences = list_rated_conferences(connection, program_id, bounds).await?;

    sqlx::query!(
        r#"SELECT id, display_name, roles AS "roles: Vec<Role>", pgy_level, is_active, created_at,
                  ARRAY(SELECT conference_id FROM attendance WHERE user_id = users.id)
                      AS "attended_ids!"
           FROM users
           WHERE id = ANY($1)
           ORDER BY display_name, id"#,
        member_ids
    )
    .map(|row| {
        let member =
            RatedMember { id: row.id, is_active: row.is_active, created_at: row.created_at };
        let counts = count_member_attendance(&member, &conferences, &row.attended_ids);
        AttendanceRate {
            user_id: row.id,
            display_name: row.display_name,
            roles: row.roles,
            pgy_level: row.pgy_level,
            attended_count: counts.attended_count,
            expected_count: counts.expected_count,
        }
    })
    .fetch_all(connection)
    .await
}

async fn list_rated_conferences(
    connection: &mut PgConnection,
    program_id: Uuid,
    bounds: TimeBounds,
) -> sqlx::Result<Vec<RatedConference>> {
    sqlx::query_as!(
        RatedConference,
        "SELECT id, start_at, end_at, created_at, is_cancelled
         FROM conferences
         WHERE program_id = $1 AND tstzrange($2, $3) @> start_at",
        program_id,
        bounds.start,
        bounds.end
    )
    .fetch_all(connection)
    .await
}

pub async fn list_other_trainees(
    connection: &mut PgConnection,
    admin: &AdminUser,
) -> sqlx::Result<Vec<RatedMember>> {
    sqlx::query_as!(
        RatedMember,
        "SELECT id, is_active, created_at
         FROM users
         WHERE program_id = $1 AND id <> $2 AND 'trainee' = ANY(roles)",
        admin.program_id,
        admin.id
    )
    .fetch_all(connection)
    .await
}
