//! Queries on a program's list of rotations.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Rotation, RotationSummary};
use crate::database::is_constraint_violation;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::pagination::PageRequest;

/// The condition on `end_date` only bounds the index scan, with a margin for any time zone.
pub async fn list_rotations(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<RotationSummary>> {
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    sqlx::query_as!(
        RotationSummary,
        r#"SELECT id, name,
                  (SELECT count(DISTINCT user_id)
                   FROM schedule_entries
                   WHERE rotation_id = rotations.id AND end_date >= current_date - 2
                     AND start_at <= now() AND end_at > now()
                  ) AS "current_person_count!"
           FROM rotations
           WHERE program_id = $1 AND (name, id) > ($2, $3)
           ORDER BY name, id
           LIMIT $4"#,
        program_id,
        after_name,
        after_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// The lock keeps a concurrent rename from leaving an entry with the previous name.
pub async fn lock_rotation(
    connection: &mut PgConnection,
    program_id: Uuid,
    rotation_id: Uuid,
) -> sqlx::Result<Option<Rotation>> {
    sqlx::query_as!(
        Rotation,
        "SELECT id, name
         FROM rotations
         WHERE id = $1 AND program_id = $2
         FOR UPDATE",
        rotation_id,
        program_id
    )
    .fetch_optional(connection)
    .await
}

/// Resolves and locks the rotation that a request names in `rotationId`, or fails with 422.
pub async fn resolve_rotation(
    connection: &mut PgConnection,
    program_id: Uuid,
    rotation_id: Uuid,
) -> ApiResult<Rotation> {
    lock_rotation(connection, program_id, rotation_id).await?.ok_or_else(|| {
        let detail = format!("rotationId {rotation_id} is not a rotation of program {program_id}");
        ApiError::validation_failed("rotationId", "This rotation is no longer available", detail)
    })
}

pub async fn insert_rotation(
    connection: &mut PgConnection,
    program_id: Uuid,
    name: &str,
) -> ApiResult<Rotation> {
    sqlx::query_as!(
        Rotation,
        "INSERT INTO rotations (program_id, name)
         VALUES ($1, $2)
         RETURNING id, name",
        program_id,
        name
    )
    .fetch_one(connection)
    .await
    .map_err(convert_write_error)
}

/// Also renames the rotation's schedule entries, and returns the ids of their people.
pub async fn rename_rotation(
    connection: &mut PgConnection,
    rotation: &Rotation,
) -> ApiResult<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH renamed AS (
             UPDATE rotations
             SET name = $2
             WHERE id = $1
             RETURNING id, name
         )
         UPDATE schedule_entries
         SET title = renamed.name
         FROM renamed
         WHERE rotation_id = renamed.id
         RETURNING user_id",
        rotation.id,
        rotation.name
    )
    .fetch_all(connection)
    .await
    .map_err(convert_write_error)
}

pub async fn delete_rotation(connection: &mut PgConnection, rotation_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM rotations
         WHERE id = $1",
        rotation_id
    )
    .execute(connection)
    .await
    .map_err(convert_write_error)?;
    Ok(())
}

fn convert_write_error(error: sqlx::Error) -> ApiError {
    if is_constraint_violation(&error, "rotations_by_name") {
        return ApiError::validation_failed(
            "name",
            "A rotation with this name already exists",
            "name is taken by another rotation of the program, ignoring case",
        );
    }
    if is_constraint_violation(&error, "schedule_entries_rotation_id_fkey") {
        return ApiError::new(
            ErrorCode::RecordLocked,
            "This rotation is on someone’s schedule, so it can’t be deleted",
            "schedule entries refer to the rotation",
        );
    }
    error.into()
}
