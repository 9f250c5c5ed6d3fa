use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{AcademicYearAdvance, YearEndAction, YearEndTrainee};
use crate::users::{PGY_LEVELS, Role};

/// Covers incoming interns who were added between Match Day in March and the end of July.
const NEW_ACCOUNT_DAYS: i32 = 140;

pub async fn list_trainees(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
) -> sqlx::Result<Vec<YearEndTrainee>> {
    sqlx::query!(
        r#"SELECT id, display_name, roles AS "roles: Vec<Role>", pgy_level,
                  created_at > now() - make_interval(days => $2) AS "is_new_account!"
           FROM users
           WHERE program_id = $1 AND is_active AND 'trainee' = ANY(roles)
           ORDER BY pgy_level DESC NULLS LAST, display_name, id"#,
        program_id,
        NEW_ACCOUNT_DAYS
    )
    .map(|row| {
        let can_advance = row.pgy_level.is_some_and(|level| level < *PGY_LEVELS.end());
        let is_held = row.is_new_account || !can_advance;
        YearEndTrainee {
            id: row.id,
            display_name: row.display_name,
            roles: row.roles,
            pgy_level: row.pgy_level,
            is_new_account: row.is_new_account,
            can_advance,
            suggested_action: if is_held { YearEndAction::Hold } else { YearEndAction::Advance },
        }
    })
    .fetch_all(executor)
    .await
}

pub async fn find_last_advance_time(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT max(created_at)
         FROM academic_year_advances
         WHERE program_id = $1",
        program_id
    )
    .fetch_one(executor)
    .await
}

pub async fn find_advance(
    connection: &mut PgConnection,
    program_id: Uuid,
    advance_id: Uuid,
) -> sqlx::Result<Option<AcademicYearAdvance>> {
    sqlx::query_as!(
        AcademicYearAdvance,
        "SELECT id, advanced_count, held_count, graduated_count
         FROM academic_year_advances
         WHERE program_id = $1 AND id = $2",
        program_id,
        advance_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_advance(
    connection: &mut PgConnection,
    program_id: Uuid,
    advance: &AcademicYearAdvance,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO academic_year_advances (program_id, id, advanced_count, held_count, graduated_count)
         VALUES ($1, $2, $3, $4, $5)",
        program_id,
        advance.id,
        advance.advanced_count,
        advance.held_count,
        advance.graduated_count
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn advance_trainees(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET pgy_level = pgy_level + 1
         WHERE id = ANY($1)",
        user_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the ids of the graduates who held no other role, and are now deactivated.
pub async fn graduate_trainees(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH retained_users AS (
             UPDATE users
             SET roles = array_remove(roles, 'trainee'), pgy_level = NULL, graduated_at = now()
             WHERE id = ANY($1) AND cardinality(roles) > 1
         )
         UPDATE users
         SET is_active = false, graduated_at = now()
         WHERE id = ANY($1) AND cardinality(roles) = 1
         RETURNING id",
        user_ids
    )
    .fetch_all(connection)
    .await
}
