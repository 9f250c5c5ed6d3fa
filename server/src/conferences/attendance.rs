//! Stores and reads attendance, whichever way it is recorded.

use itertools::Itertools;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::cme_evaluations;
use super::models::{Attendance, AttendanceMethod, Conference};
use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::Transaction;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{InstantKey, PageRequest};
use crate::users::directory::Person;

/// Records those of `people` who have no attendance yet, and assigns their CME evaluations.
/// Returns the ids of the new records.
pub async fn record_attendance(
    transaction: &mut Transaction,
    recorder: &CurrentUser,
    conference: &Conference,
    mut people: Vec<Person>,
    method: AttendanceMethod,
) -> ApiResult<Vec<Uuid>> {
    let rows = sqlx::query!(
        "INSERT INTO attendance (conference_id, user_id, recorded_by, method)
         SELECT $1, unnest($2::uuid[]), $3, $4
         ON CONFLICT (conference_id, user_id) DO NOTHING
         RETURNING id, user_id",
        conference.id,
        &people.iter().map(|person| person.id).collect_vec(),
        recorder.id,
        method as AttendanceMethod
    )
    .fetch_all(&mut **transaction)
    .await?;

    people.retain(|person| rows.iter().any(|row| row.user_id == person.id));
    cme_evaluations::assign_to_attendees(transaction, conference, &people).await?;
    for person in &people {
        publish_change(transaction, conference, person.id, person.program_id);
    }
    Ok(rows.iter().map(|row| row.id).collect())
}

/// Returns the id of the deleted record.
pub async fn delete_attendance(
    transaction: &mut Transaction,
    conference: &Conference,
    user_id: Uuid,
) -> ApiResult<Uuid> {
    let row = sqlx::query!(
        "DELETE FROM attendance
         USING users
         WHERE conference_id = $1 AND user_id = $2 AND users.id = user_id
         RETURNING attendance.id, users.program_id",
        conference.id,
        user_id
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("attendance of user", user_id))?;

    publish_change(transaction, conference, user_id, row.program_id);
    Ok(row.id)
}

fn publish_change(
    transaction: &mut Transaction,
    conference: &Conference,
    user_id: Uuid,
    user_program_id: Uuid,
) {
    for program_id in [conference.program_id, user_program_id] {
        transaction.publish_owned_change(Resource::Attendance, user_id, program_id);
    }
}

/// Returns the records in the order of the ids. The caller has authorized them.
pub async fn load_records(
    executor: impl PgExecutor<'_>,
    attendance_ids: &[Uuid],
) -> sqlx::Result<Vec<Attendance>> {
    sqlx::query_as!(
        Attendance,
        r#"SELECT attendance.id, conference_id AS session_id, conferences.title AS conference_title,
                  conferences.start_at AS conference_start,
                  conferences.is_cancelled AS is_conference_cancelled,
                  user_id, users.display_name AS user_name, users.program_id AS user_program_id,
                  recorded_by, method AS "method: _", recorded_at AS at
           FROM attendance
           JOIN conferences ON conferences.id = conference_id
           JOIN users ON users.id = user_id
           WHERE attendance.id = ANY($1)
           ORDER BY array_position($1, attendance.id)"#,
        attendance_ids
    )
    .fetch_all(executor)
    .await
}

pub async fn find_record_ids(
    connection: &mut PgConnection,
    conference_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM attendance
         WHERE conference_id = $1 AND user_id = ANY($2)
         ORDER BY array_position($2, user_id)",
        conference_id,
        user_ids
    )
    .fetch_all(connection)
    .await
}

/// Lists a user's attendance, latest conference first.
pub async fn list_keys_of_user(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<InstantKey>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query!(
        "SELECT start_at, attendance.id
         FROM attendance
         JOIN conferences ON conferences.id = conference_id
         WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (start_at, attendance.id) < ($2, $3))
         ORDER BY start_at DESC, attendance.id DESC
         LIMIT $4",
        user_id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .map(|row| (row.start_at, row.id))
    .fetch_all(executor)
    .await
}

/// Lists a conference's attendance by the attendees' names.
pub async fn list_keys_of_conference(
    executor: impl PgExecutor<'_>,
    conference_id: Uuid,
    excluded_user_id: Uuid,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<(String, Uuid)>> {
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    sqlx::query!(
        "SELECT display_name, attendance.id
         FROM attendance
         JOIN users ON users.id = user_id
         WHERE conference_id = $1 AND user_id <> $2 AND (display_name, attendance.id) > ($3, $4)
         ORDER BY display_name, attendance.id
         LIMIT $5",
        conference_id,
        excluded_user_id,
        after_name,
        after_id,
        page.row_limit
    )
    .map(|row| (row.display_name, row.id))
    .fetch_all(executor)
    .await
}
