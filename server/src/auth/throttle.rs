//! Slows down the guessing of secrets, per account and kind of secret.

use uuid::Uuid;

use super::accounts::normalize_identifier;
use super::secrets::hash_secret;
use crate::database::Pool;
use crate::error::{ApiError, ApiResult, ErrorCode};

const FAILURES_BEFORE_DELAY: i32 = 5;
const INITIAL_DELAY_SECONDS: f64 = 30.0;
const MAX_DELAY_SECONDS: f64 = 15.0 * 60.0;

#[derive(Clone, Copy, Debug)]
pub enum SecretKind {
    Password,
    SetupCode,
    CheckInCode,
}

pub struct Throttle {
    key_hash: Vec<u8>,
}

impl Throttle {
    /// Keyed by the typed names, so that an unknown account behaves like a real one.
    pub fn for_account(kind: SecretKind, institution_code: &str, username: &str) -> Self {
        let names = [institution_code, username].map(normalize_identifier);
        Self { key_hash: hash_secret(&format!("{kind:?}:{names:?}")) }
    }

    pub fn for_user(kind: SecretKind, user_id: Uuid) -> Self {
        Self { key_hash: hash_secret(&format!("{kind:?}:{user_id}")) }
    }

    /// Fails with 429 while a delay runs.
    pub async fn check_delay(&self, pool: &Pool) -> ApiResult<()> {
        let remaining_seconds = sqlx::query_scalar!(
            r#"SELECT ceil(extract(epoch FROM blocked_until - now()))::integer AS "seconds!"
               FROM throttle_counters
               WHERE key_hash = $1 AND blocked_until > now()"#,
            self.key_hash
        )
        .fetch_optional(pool)
        .await?;

        remaining_seconds.map_or(Ok(()), |seconds| Err(build_throttled_error(seconds)))
    }

    /// Counts a failure or clears the counter. During a delay it fails with 429 whatever
    /// `is_correct` is, so parallel guesses learn no more than sequential ones.
    pub async fn record_attempt(&self, pool: &Pool, is_correct: bool) -> ApiResult<()> {
        if is_correct {
            self.check_delay(pool).await?;
            return Ok(self.clear_counter(pool).await?);
        }

        let is_counted = self.count_failure(pool).await?;
        if is_counted { Ok(()) } else { self.check_delay(pool).await }
    }

    pub async fn clear_counter(&self, pool: &Pool) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM throttle_counters
             WHERE key_hash = $1",
            self.key_hash
        )
        .execute(pool)
        .await?;
        Ok(())
    }

    /// Returns false, and leaves the counter as it is, while a delay runs.
    async fn count_failure(&self, pool: &Pool) -> sqlx::Result<bool> {
        let result = sqlx::query!(
            "INSERT INTO throttle_counters AS counter (key_hash, failure_count, expires_at)
             VALUES ($1, 1, now() + interval '24 hours')
             ON CONFLICT (key_hash) DO UPDATE
             SET failure_count = CASE WHEN counter.expires_at > now() THEN counter.failure_count + 1 ELSE 1 END,
                 blocked_until = CASE WHEN counter.expires_at > now() AND counter.failure_count + 1 >= $2
                     THEN now() + make_interval(secs => least($3 * 2 ^ least(counter.failure_count + 1 - $2, 30), $4))
                 END,
                 expires_at = excluded.expires_at
             WHERE counter.blocked_until IS NULL OR counter.blocked_until <= now()",
            self.key_hash,
            FAILURES_BEFORE_DELAY,
            INITIAL_DELAY_SECONDS,
            MAX_DELAY_SECONDS
        )
        .execute(pool)
        .await?;
        Ok(result.rows_affected() > 0)
    }
}

fn build_throttled_error(remaining_seconds: i32) -> ApiError {
    let remaining_minutes = remaining_seconds.unsigned_abs().div_ceil(60);
    let mut error = ApiError::new(
        ErrorCode::TooManyAttempts,
        format!("Too many attempts. Try again in {remaining_minutes} min."),
        format!("throttled after {FAILURES_BEFORE_DELAY} failures; retry in {remaining_seconds} s"),
    );
    error.retry_after_seconds = Some(remaining_seconds);
    error
}
