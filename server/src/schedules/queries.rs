//! The stored entries of a program.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{EntryContent, ProgramScheduleEntry, ScheduleKind};
use super::requests::ProgramScheduleFilter;
use crate::date_ranges::TimeBounds;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{InstantKey, PageRequest};

pub async fn find_entries(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    entry_ids: &[Uuid],
) -> sqlx::Result<Vec<ProgramScheduleEntry>> {
    sqlx::query_as!(
        ProgramScheduleEntry,
        r#"SELECT entry.id, user_id, users.display_name AS user_name,
                  users.program_id AS user_program_id, kind AS "kind: _", title, location,
                  start_at AS start, end_at AS end, rotation_id, start_date, end_date
           FROM schedule_entries AS entry
           JOIN users ON users.id = user_id
           WHERE entry.id = ANY($1) AND entry.program_id = $2
           ORDER BY start_at, entry.id"#,
        entry_ids,
        program_id
    )
    .fetch_all(executor)
    .await
}

pub async fn load_entry(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    entry_id: Uuid,
) -> ApiResult<ProgramScheduleEntry> {
    find_entries(executor, program_id, &[entry_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("schedule entry", entry_id))
}

pub async fn list_sort_keys(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    filter: &ProgramScheduleFilter,
    bounds: TimeBounds,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<InstantKey>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query!(
        "SELECT start_at, id
         FROM schedule_entries
         WHERE program_id = $1
           AND end_at > coalesce($2::timestamptz, '-infinity')
           AND start_at < coalesce($3::timestamptz, 'infinity')
           AND coalesce(user_id = $4, true) AND coalesce(kind = $5, true)
           AND ($6::uuid IS NULL OR rotation_id = $6)
           AND (start_at, id) > (coalesce($7::timestamptz, '-infinity'), $8)
         ORDER BY start_at, id
         LIMIT $9",
        program_id,
        bounds.start,
        bounds.end,
        filter.user_id,
        filter.kind as Option<ScheduleKind>,
        filter.rotation_id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .map(|row| (row.start_at, row.id))
    .fetch_all(executor)
    .await
}

/// Gives each user the entry and returns the ids. A user who has it already keeps theirs, with
/// the new location.
pub async fn upsert_entries(
    connection: &mut PgConnection,
    program_id: Uuid,
    user_ids: &[Uuid],
    content: &EntryContent,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO schedule_entries (program_id, user_id, kind, title, location, start_at, end_at,
                                       rotation_id, start_date, end_date)
         SELECT $1, id, $3, $4, $5, $6, $7, $8, $9, $10
         FROM users
         WHERE id = ANY($2)
         ORDER BY id
         ON CONFLICT (user_id, end_at, start_at, kind, title, program_id) DO UPDATE
         SET location = excluded.location
         RETURNING id",
        program_id,
        user_ids,
        content.kind as ScheduleKind,
        content.title,
        content.location,
        content.start,
        content.end,
        content.rotation_id,
        content.start_date,
        content.end_date
    )
    .fetch_all(connection)
    .await
}

pub async fn update_entry(
    connection: &mut PgConnection,
    entry_id: Uuid,
    content: &EntryContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE schedule_entries
         SET kind = $2, title = $3, location = $4, start_at = $5, end_at = $6,
             rotation_id = $7, start_date = $8, end_date = $9
         WHERE id = $1",
        entry_id,
        content.kind as ScheduleKind,
        content.title,
        content.location,
        content.start,
        content.end,
        content.rotation_id,
        content.start_date,
        content.end_date
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with 404 if a concurrent request deleted the entry first.
pub async fn delete_entry(connection: &mut PgConnection, entry_id: Uuid) -> ApiResult<()> {
    sqlx::query_scalar!(
        "DELETE FROM schedule_entries
         WHERE id = $1
         RETURNING id",
        entry_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("schedule entry", entry_id))?;
    Ok(())
}
