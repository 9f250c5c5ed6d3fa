use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{ScheduledShift, ScheduledShiftKind};
use crate::auth::AdminUser;

/// Lists the clinic and call that has not ended and starts before `horizon`, if there is one.
pub async fn list_upcoming_shifts(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    horizon: Option<DateTime<Utc>>,
    excluded_entry_ids: &[Uuid],
) -> sqlx::Result<Vec<ScheduledShift>> {
    sqlx::query_as!(
        ScheduledShift,
        r#"SELECT user_id, kind::text AS "kind!: ScheduledShiftKind", start_at AS start, end_at AS "end"
           FROM schedule_entries
           WHERE user_id = ANY($1) AND kind IN ('clinic', 'call') AND end_at > now()
             AND ($2::timestamptz IS NULL OR start_at < $2)
             AND id NOT IN (SELECT unnest($3::uuid[]))"#,
        user_ids,
        horizon,
        excluded_entry_ids
    )
    .fetch_all(connection)
    .await
}

pub async fn list_other_trainee_ids(
    connection: &mut PgConnection,
    admin: &AdminUser,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM users
         WHERE program_id = $1 AND id <> $2 AND is_active AND 'trainee' = ANY(roles)",
        admin.program_id,
        admin.id
    )
    .fetch_all(connection)
    .await
}
