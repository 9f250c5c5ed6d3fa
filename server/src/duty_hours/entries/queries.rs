use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{DutyEntry, DutyEntryFilter, SaveDutyEntryRequest};
use crate::auth::CurrentUser;
use crate::duty_hours::ShiftType;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{InstantKey, PageRequest};
use crate::verification::VerificationStatus;

/// Finds those of `ids` that the caller owns or administers, newest first.
pub async fn find_entries(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    ids: &[Uuid],
) -> sqlx::Result<Vec<DutyEntry>> {
    sqlx::query_as!(
        DutyEntry,
        r#"SELECT entry.id, entry.user_id, entry.revision, entry.start_at AS start, entry.end_at AS "end",
                  entry.shift_type AS "shift_type: ShiftType",
                  entry.status AS "status: VerificationStatus", entry.rejection_reason, entry.reviewed_at,
                  (SELECT display_name FROM users WHERE id = entry.reviewed_by) AS reviewer_name
           FROM duty_entries AS entry
           JOIN users AS owner ON owner.id = entry.user_id
           WHERE entry.id = ANY($1) AND (entry.user_id = $2 OR owner.program_id = $3)
           ORDER BY entry.start_at DESC, entry.id DESC"#,
        ids,
        caller.id,
        caller.get_administered_program_id()
    )
    .fetch_all(executor)
    .await
}

pub async fn get_entry(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    id: Uuid,
) -> ApiResult<DutyEntry> {
    find_entries(executor, caller, &[id]).await?.pop().ok_or_else(|| build_not_found(id))
}

pub fn build_not_found(id: Uuid) -> ApiError {
    ApiError::not_found("duty entry", id)
}

/// Like `find_entries`, and locks the rows until the transaction ends.
pub async fn lock_entries(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    ids: &[Uuid],
) -> sqlx::Result<Vec<DutyEntry>> {
    sqlx::query!(
        "SELECT
         FROM duty_entries
         WHERE id = ANY($1)
         ORDER BY id
         FOR UPDATE",
        ids
    )
    .execute(&mut *connection)
    .await?;
    find_entries(connection, caller, ids).await
}

pub async fn list_own_entry_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    filter: &DutyEntryFilter,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<Uuid>> {
    let (cursor_start, cursor_id) = page.cursor.unzip();
    sqlx::query_scalar!(
        "SELECT id
         FROM duty_entries
         WHERE user_id = $1
           AND ($2::verification_status IS NULL OR status = $2)
           AND ($3::shift_type IS NULL OR shift_type = $3)
           AND ($4::timestamptz IS NULL OR (start_at, id) < ($4, $5))
         ORDER BY start_at DESC, id DESC
         LIMIT $6",
        user_id,
        filter.status as Option<VerificationStatus>,
        filter.shift_type as Option<ShiftType>,
        cursor_start,
        cursor_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// An edit clears a rejection, and keeps the PGY level of the first save.
pub async fn upsert_entry(
    connection: &mut PgConnection,
    user: &CurrentUser,
    request: &SaveDutyEntryRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO duty_entries (id, user_id, revision, start_at, end_at, shift_type, pgy_level)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (id) DO UPDATE
         SET revision = excluded.revision, start_at = excluded.start_at, end_at = excluded.end_at,
             shift_type = excluded.shift_type, status = 'pending', rejection_reason = NULL,
             reviewed_by = NULL, reviewed_at = NULL",
        request.id,
        user.id,
        request.revision,
        request.start,
        request.end,
        request.shift_type as ShiftType,
        user.pgy_level
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_entry(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM duty_entries
         WHERE id = $1 AND user_id = $2",
        id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The status `pending` clears the reviewer.
pub async fn set_status(
    connection: &mut PgConnection,
    ids: &[Uuid],
    reviewer_id: Uuid,
    status: VerificationStatus,
    rejection_reason: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE duty_entries
         SET status = $2, rejection_reason = $3, reviewed_by = $4,
             reviewed_at = CASE WHEN $4::uuid IS NOT NULL THEN now() END
         WHERE id = ANY($1)",
        ids,
        status as VerificationStatus,
        rejection_reason,
        (status != VerificationStatus::Pending).then_some(reviewer_id)
    )
    .execute(connection)
    .await?;
    Ok(())
}
