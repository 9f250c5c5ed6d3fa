//! Session rows and their rotating refresh tokens.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::CurrentUser;
use super::secrets::{generate_token, hash_secret};
use crate::error::ApiResult;
use crate::time_zones::parse_stored_time_zone;
use crate::users::Role;

const SESSION_IDLE_DAYS: i32 = 30;

pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
    pub refresh_token: String,
}

/// Loads users with their current roles, leaving out ended sessions and inactive users.
pub async fn list_session_users(
    executor: impl PgExecutor<'_>,
    session_ids: &[Uuid],
) -> ApiResult<Vec<CurrentUser>> {
    let rows = sqlx::query!(
        r#"SELECT sessions.id AS session_id, users.id, users.institution_id, users.program_id,
                  users.display_name, users.roles AS "roles: Vec<Role>", users.pgy_level,
                  programs.time_zone, institutions.names_changed_at
           FROM sessions
           JOIN users ON users.id = sessions.user_id
           JOIN programs ON programs.id = users.program_id
           JOIN institutions ON institutions.id = users.institution_id
           WHERE sessions.id = ANY($1) AND sessions.expires_at > now() AND users.is_active"#,
        session_ids
    )
    .fetch_all(executor)
    .await?;

    rows.into_iter()
        .map(|row| {
            Ok(CurrentUser {
                id: row.id,
                session_id: row.session_id,
                institution_id: row.institution_id,
                program_id: row.program_id,
                display_name: row.display_name,
                roles: row.roles,
                pgy_level: row.pgy_level,
                time_zone: parse_stored_time_zone(&row.time_zone)?,
                names_changed_at: row.names_changed_at,
            })
        })
        .collect()
}

pub async fn create_session(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Session> {
    let id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, expires_at)
         VALUES ($1, now() + make_interval(days => $2))
         RETURNING id",
        user_id,
        SESSION_IDLE_DAYS
    )
    .fetch_one(&mut *connection)
    .await?;

    let refresh_token = insert_refresh_token(connection, id, None).await?;
    Ok(Session { id, user_id, refresh_token })
}

/// Issues a successor of `refresh_token`, which itself stays valid until a successor is used,
/// because the response can be lost.
pub async fn rotate_refresh_token(
    connection: &mut PgConnection,
    refresh_token: &str,
) -> sqlx::Result<Option<Session>> {
    let token_hash = hash_secret(refresh_token);
    let session = sqlx::query!(
        "UPDATE sessions
         SET expires_at = now() + make_interval(days => $2)
         FROM refresh_tokens, users
         WHERE refresh_tokens.token_hash = $1 AND sessions.id = refresh_tokens.session_id
           AND sessions.expires_at > now() AND users.id = sessions.user_id AND users.is_active
         RETURNING sessions.id, sessions.user_id",
        token_hash,
        SESSION_IDLE_DAYS
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(session) = session else { return Ok(None) };

    // A concurrent rotation can delete the token while the UPDATE waits for the session's lock.
    let stored_token =
        sqlx::query!("SELECT session_id FROM refresh_tokens WHERE token_hash = $1", token_hash)
            .fetch_optional(&mut *connection)
            .await?;
    if stored_token.is_none() {
        return Ok(None);
    }

    sqlx::query!(
        "DELETE FROM refresh_tokens
         WHERE session_id = $1 AND token_hash <> $2 AND predecessor_hash IS DISTINCT FROM $2",
        session.id,
        token_hash
    )
    .execute(&mut *connection)
    .await?;

    let refresh_token = insert_refresh_token(connection, session.id, Some(&token_hash)).await?;
    Ok(Some(Session { id: session.id, user_id: session.user_id, refresh_token }))
}

async fn insert_refresh_token(
    connection: &mut PgConnection,
    session_id: Uuid,
    predecessor_hash: Option<&[u8]>,
) -> sqlx::Result<String> {
    let token = generate_token();
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, predecessor_hash)
         VALUES ($1, $2, $3)",
        hash_secret(&token),
        session_id,
        predecessor_hash
    )
    .execute(connection)
    .await?;
    Ok(token)
}

pub async fn end_session(executor: impl PgExecutor<'_>, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions
         WHERE id = $1",
        session_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn end_user_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions
         WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
