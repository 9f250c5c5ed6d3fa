//! Forgot password: mails a setup code, and leaves the password and sessions as they are.

use std::time::Duration;

use actix_web::post;
use actix_web::web::{Data, Json};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use tokio::time::{Instant, sleep_until};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{SetupMailKind, queue_setup_mails};
use crate::audit::{self, Action};
use crate::auth::accounts::{Account, find_account};
use crate::auth::setup_codes::issue_setup_codes;
use crate::config::Config;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::validation::{ValidJson, validate_name};

/// Longer than the work for a real account, so that timing does not reveal which accounts exist.
const RESPONSE_DELAY: Duration = Duration::from_millis(200);
const MIN_REQUEST_INTERVAL_MINUTES: i32 = 2;
const MAX_DAILY_REQUEST_COUNT: i32 = 3;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ForgotPasswordRequest {
    #[garde(custom(validate_name))]
    institution_code: String,
    #[garde(custom(validate_name))]
    username: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ForgotPasswordResponse {
    /// False if this server sends no mail at all. It says nothing about the account.
    is_mail_enabled: bool,
}

/// Mails a setup code to the account's address. The answer is the same for any account name.
#[utoipa::path(tag = "auth", security(()), request_body = ForgotPasswordRequest, responses((status = OK, body = ForgotPasswordResponse), ApiError))]
#[post("/auth/forgot-password")]
pub async fn request_password_reset(
    database: Data<Database>,
    config: Data<Config>,
    request: ValidJson<ForgotPasswordRequest>,
) -> ApiResult<Json<ForgotPasswordResponse>> {
    let respond_at = Instant::now() + RESPONSE_DELAY;

    let account =
        find_account(&database.pool, &request.institution_code, &request.username).await?;
    if let Some(account) = account {
        mail_setup_code(&database, &config, &account).await?;
    }

    sleep_until(respond_at).await;
    Ok(Json(ForgotPasswordResponse { is_mail_enabled: config.smtp_url.is_some() }))
}

async fn mail_setup_code(
    database: &Database,
    config: &Config,
    account: &Account,
) -> sqlx::Result<()> {
    let mut transaction = database.begin().await?;
    if !count_request(&mut transaction, account.id).await? {
        return transaction.rollback().await;
    }

    let user_ids = [account.id];
    let codes = issue_setup_codes(&mut transaction, &user_ids).await?;
    let kind = SetupMailKind::ForgottenPassword;
    let reached_ids = queue_setup_mails(&mut transaction, config, kind, &user_ids, &codes).await?;
    if reached_ids.is_empty() {
        // A code that nobody receives must not replace one that a coordinator handed out.
        return transaction.rollback().await;
    }

    let action = Action::RequestPasswordReset;
    audit::insert_program_events(&mut transaction, account.program_id, None, action, &user_ids)
        .await?;
    transaction.commit().await
}

/// Returns false, and counts nothing, if the request exceeds a limit.
async fn count_request(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO password_reset_requests AS previous (user_id)
         VALUES ($1)
         ON CONFLICT (user_id) DO UPDATE
         SET requested_at = now(),
             request_count = CASE WHEN previous.requested_at > now() - interval '24 hours'
                 THEN previous.request_count + 1 ELSE 1 END
         WHERE previous.requested_at <= now() - make_interval(mins => $2)
           AND (previous.request_count < $3 OR previous.requested_at <= now() - interval '24 hours')",
        user_id,
        MIN_REQUEST_INTERVAL_MINUTES,
        MAX_DAILY_REQUEST_COUNT
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}
