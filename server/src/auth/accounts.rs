//! The credentials of a user: lookup by the names typed at sign-in, and password changes.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::throttle::{SecretKind, Throttle};
use super::{CurrentUser, passwords, sessions, setup_codes};
use crate::database::Pool;
use crate::error::{ApiError, ApiResult};

pub struct Account {
    pub id: Uuid,
    pub program_id: Uuid,
    pub password_hash: Option<String>,
}

/// Returns the stored form of an institution code or username.
pub fn normalize_identifier(identifier: &str) -> String {
    identifier.trim().to_lowercase()
}

/// Finds an active account.
pub async fn find_account(
    executor: impl PgExecutor<'_>,
    institution_code: &str,
    username: &str,
) -> sqlx::Result<Option<Account>> {
    sqlx::query_as!(
        Account,
        "SELECT users.id, users.program_id, users.password_hash
         FROM users
         JOIN institutions ON institutions.id = users.institution_id
         WHERE institutions.code = $1 AND users.username = $2 AND users.is_active",
        normalize_identifier(institution_code),
        normalize_identifier(username)
    )
    .fetch_optional(executor)
    .await
}

/// Returns the account if `password` is its password. Failures are throttled.
pub async fn authenticate_account(
    pool: &Pool,
    institution_code: &str,
    username: &str,
    password: &str,
) -> ApiResult<Option<Account>> {
    let throttle = Throttle::for_account(SecretKind::Password, institution_code, username);
    throttle.check_delay(pool).await?;

    let account = find_account(pool, institution_code, username).await?;
    let stored_hash = account.as_ref().and_then(|account| account.password_hash.as_deref());
    let is_correct = passwords::verify_password(password, stored_hash).await?;

    throttle.record_attempt(pool, is_correct).await?;
    Ok(account.filter(|_| is_correct))
}

/// Confirms a sensitive change. Answers 422, because the app reads a 401 as an expired session.
pub async fn confirm_current_password(
    pool: &Pool,
    user: &CurrentUser,
    password: &str,
) -> ApiResult<()> {
    let names = sqlx::query!(
        "SELECT institutions.code, users.username
         FROM users
         JOIN institutions ON institutions.id = users.institution_id
         WHERE users.id = $1",
        user.id
    )
    .fetch_one(pool)
    .await?;

    match authenticate_account(pool, &names.code, &names.username, password).await? {
        Some(_) => Ok(()),
        None => Err(ApiError::validation_failed(
            "currentPassword",
            "That isn’t your current password",
            "currentPassword does not match the stored hash",
        )),
    }
}

/// Locks the account against a password change or deactivation. Returns false if one came after
/// `account` was read.
pub async fn lock_unchanged_account(
    connection: &mut PgConnection,
    account: &Account,
) -> sqlx::Result<bool> {
    let locked_id = sqlx::query_scalar!(
        "SELECT id
         FROM users
         WHERE id = $1 AND password_hash = $2 AND is_active
         FOR SHARE",
        account.id,
        account.password_hash
    )
    .fetch_optional(connection)
    .await?;
    Ok(locked_id.is_some())
}

/// Stores the hash, revokes the user's setup code and ends every session but `kept_session_id`.
pub async fn replace_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET password_hash = $2, activated_at = coalesce(activated_at, now())
         WHERE id = $1",
        user_id,
        password_hash
    )
    .execute(&mut *connection)
    .await?;

    setup_codes::revoke_setup_code(connection, user_id).await?;
    sessions::end_user_sessions(connection, user_id, kept_session_id).await
}

/// Clears the password, ends every session, and returns a new setup code.
pub async fn reset_password(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<String> {
    sqlx::query!(
        "UPDATE users
         SET password_hash = NULL
         WHERE id = $1",
        user_id
    )
    .execute(&mut *connection)
    .await?;

    sessions::end_user_sessions(connection, user_id, None).await?;
    setup_codes::issue_setup_code(connection, user_id).await
}
