use sqlx::PgConnection;
use uuid::Uuid;

use super::{NewInstitution, NewProgram};
use crate::auth::accounts::normalize_identifier;

/// Returns `None` if the code is taken.
pub async fn insert_institution(
    connection: &mut PgConnection,
    institution: &NewInstitution,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO institutions (code, name)
         VALUES ($1, $2)
         ON CONFLICT (code) DO NOTHING
         RETURNING id",
        normalize_identifier(&institution.code),
        institution.name.trim()
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_institution_id(
    connection: &mut PgConnection,
    code: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM institutions
         WHERE code = $1",
        normalize_identifier(code)
    )
    .fetch_optional(connection)
    .await
}

/// Returns `None` if the institution has a program of that name.
pub async fn insert_program(
    connection: &mut PgConnection,
    institution_id: Uuid,
    program: &NewProgram,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO programs (institution_id, name, time_zone)
         VALUES ($1, $2, $3)
         ON CONFLICT (institution_id, name) DO NOTHING
         RETURNING id",
        institution_id,
        program.name.trim(),
        program.time_zone.name()
    )
    .fetch_optional(connection)
    .await
}

/// The lock does not block the insertion of rows that reference the program.
pub async fn lock_program(connection: &mut PgConnection, program_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id
         FROM programs
         WHERE id = $1
         FOR NO KEY UPDATE",
        program_id
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}
