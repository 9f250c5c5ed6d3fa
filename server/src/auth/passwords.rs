//! Argon2id hashing, kept off the async workers.

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// Each hash takes a core and 19 MiB, so a burst of sign-ins runs them one at a time.
static HASH_PERMITS: Semaphore = Semaphore::const_new(1);

pub async fn hash_password(password: &str) -> ApiResult<String> {
    let password = password.to_owned();
    run_hash_task(move || Ok(Argon2::default().hash_password(password.as_bytes())?.to_string()))
        .await
}

/// Takes the same time without a `stored_hash`, so that timing does not reveal unknown accounts.
pub async fn verify_password(password: &str, stored_hash: Option<&str>) -> ApiResult<bool> {
    let Some(stored_hash) = stored_hash else {
        hash_password(password).await?;
        return Ok(false);
    };

    let password = password.to_owned();
    let stored_hash = PasswordHash::new(stored_hash).map_err(ApiError::internal)?;
    run_hash_task(move || {
        Ok(Argon2::default().verify_password(password.as_bytes(), &stored_hash).is_ok())
    })
    .await
}

async fn run_hash_task<T: Send + 'static>(
    task: impl FnOnce() -> argon2::password_hash::Result<T> + Send + 'static,
) -> ApiResult<T> {
    let permit = HASH_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let result = tokio::task::spawn_blocking(move || {
        // Held by the task, which outlives a request whose client disconnects.
        let _permit = permit;
        task()
    });
    result.await.map_err(ApiError::internal)?.map_err(ApiError::internal)
}
