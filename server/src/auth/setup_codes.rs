//! Single-use codes with which a new or reset account chooses its password.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::secrets::{generate_code, hash_secret, normalize_code};
use crate::mail::discard_setup_mails;

pub const SETUP_CODE_LIFETIME_DAYS: i32 = 7;
const CODE_GROUP_LENGTH: usize = 5;

/// Returns a new code, which replaces the user's previous one.
pub async fn issue_setup_code(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<String> {
    Ok(issue_setup_codes(connection, &[user_id]).await?.remove(0))
}

/// Returns a new code for each of the distinct `user_ids`, in their order.
pub async fn issue_setup_codes(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<String>> {
    let codes: Vec<String> = user_ids
        .iter()
        .map(|_| {
            format!("{}-{}", generate_code(CODE_GROUP_LENGTH), generate_code(CODE_GROUP_LENGTH))
        })
        .collect();
    let code_hashes: Vec<Vec<u8>> = codes.iter().map(|code| hash_code(code)).collect();

    sqlx::query!(
        "INSERT INTO setup_codes (user_id, code_hash, expires_at)
         SELECT user_id, code_hash, now() + make_interval(days => $3)
         FROM unnest($1::uuid[], $2::bytea[]) AS code (user_id, code_hash)
         ON CONFLICT (user_id) DO UPDATE
         SET code_hash = excluded.code_hash, created_at = now(), expires_at = excluded.expires_at",
        user_ids,
        &code_hashes,
        SETUP_CODE_LIFETIME_DAYS
    )
    .execute(&mut *connection)
    .await?;

    discard_setup_mails(connection, user_ids).await?;
    Ok(codes)
}

/// Tells whether `code` is the user's unexpired code. In a transaction, it locks the code.
pub async fn verify_setup_code(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    code: &str,
) -> sqlx::Result<bool> {
    let owner_id = sqlx::query_scalar!(
        "SELECT user_id
         FROM setup_codes
         WHERE user_id = $1 AND code_hash = $2 AND expires_at > now()
         FOR UPDATE",
        user_id,
        hash_code(code)
    )
    .fetch_optional(executor)
    .await?;
    Ok(owner_id.is_some())
}

pub async fn revoke_setup_code(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM setup_codes
         WHERE user_id = $1",
        user_id
    )
    .execute(&mut *connection)
    .await?;

    discard_setup_mails(connection, &[user_id]).await
}

fn hash_code(code: &str) -> Vec<u8> {
    hash_secret(&normalize_code(code))
}
