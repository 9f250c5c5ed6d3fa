//! Keeps the input of the rules from changing while violations are recomputed.

use sqlx::PgConnection;
use uuid::Uuid;

/// Serializes the changes to one user's entries, leave and violations until the transaction ends.
pub async fn lock_user_history(
    connection: &mut PgConnection,
    program_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT
         FROM pg_advisory_xact_lock_shared(hashtextextended('duty_hours:' || $1::uuid, 0)),
              pg_advisory_xact_lock(hashtextextended('duty_hours:' || $2::uuid, 0))",
        program_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Excludes `lock_user_history` for every member of the program until the transaction ends.
pub async fn lock_program_histories(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT
         FROM pg_advisory_xact_lock(hashtextextended('duty_hours:' || $1::uuid, 0))",
        program_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
