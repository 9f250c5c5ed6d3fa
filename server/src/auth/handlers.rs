use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post};
use sqlx::PgConnection;

use super::accounts::{self, Account};
use super::models::{
    ChangePasswordRequest, RefreshRequest, SessionResponse, SetPasswordRequest, SignInRequest,
};
use super::sessions::{self, Session};
use super::throttle::{SecretKind, Throttle};
use super::tokens::TokenKeys;
use super::{CurrentUser, passwords, setup_codes};
use crate::audit::{self, Action};
use crate::database::Database;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::users;
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(sign_in)
        .add_route(refresh_session)
        .add_route(set_password)
        .add_route(change_password)
        .add_route(sign_out);
}

/// Starts a session.
#[utoipa::path(tag = "auth", security(()), request_body = SignInRequest, responses((status = OK, body = SessionResponse), ApiError))]
#[post("/auth/sign-in")]
async fn sign_in(
    database: Data<Database>,
    token_keys: Data<TokenKeys>,
    request: ValidJson<SignInRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let SignInRequest { institution_code, username, password } = &*request;
    let account =
        accounts::authenticate_account(&database.pool, institution_code, username, password)
            .await?
            .ok_or_else(build_wrong_password_error)?;

    let mut transaction = database.begin().await?;
    if !accounts::lock_unchanged_account(&mut transaction, &account).await? {
        return Err(build_wrong_password_error());
    }
    let response = start_session(&mut transaction, &token_keys, &account, Action::SignIn).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

/// Exchanges a refresh token for new tokens.
#[utoipa::path(tag = "auth", security(()), responses((status = OK, body = SessionResponse), ApiError))]
#[post("/auth/refresh")]
async fn refresh_session(
    database: Data<Database>,
    token_keys: Data<TokenKeys>,
    request: Json<RefreshRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let mut transaction = database.begin().await?;
    let session = sessions::rotate_refresh_token(&mut transaction, &request.refresh_token)
        .await?
        .ok_or_else(|| {
        ApiError::invalid_token("refreshToken is unknown, superseded or expired")
    })?;
    let response = build_session_response(&mut transaction, &token_keys, session).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

/// Sets a password with a setup code, ends the user's sessions and starts a new one.
#[utoipa::path(tag = "auth", security(()), request_body = SetPasswordRequest, responses((status = OK, body = SessionResponse), ApiError))]
#[post("/auth/set-password")]
async fn set_password(
    database: Data<Database>,
    token_keys: Data<TokenKeys>,
    request: ValidJson<SetPasswordRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let SetPasswordRequest { institution_code, username, setup_code, password } = &*request;
    let pool = &database.pool;

    let account = accounts::find_account(pool, institution_code, username).await?;
    let is_correct = match &account {
        Some(account) => setup_codes::verify_setup_code(pool, account.id, setup_code).await?,
        None => false,
    };
    Throttle::for_account(SecretKind::SetupCode, institution_code, username)
        .record_attempt(pool, is_correct)
        .await?;
    let account = account.filter(|_| is_correct).ok_or_else(build_wrong_setup_code_error)?;

    let password_hash = passwords::hash_password(password).await?;
    Throttle::for_account(SecretKind::Password, institution_code, username)
        .clear_counter(pool)
        .await?;

    let mut transaction = database.begin().await?;
    // A concurrent request may have used the code while the password was being hashed.
    if !setup_codes::verify_setup_code(&mut *transaction, account.id, setup_code).await? {
        return Err(build_wrong_setup_code_error());
    }
    accounts::replace_password(&mut transaction, account.id, &password_hash, None).await?;
    let response =
        start_session(&mut transaction, &token_keys, &account, Action::SetPassword).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

/// Changes the caller's password and ends their other sessions.
#[utoipa::path(tag = "auth", request_body = ChangePasswordRequest, responses((status = NO_CONTENT), ApiError))]
#[post("/auth/change-password")]
async fn change_password(
    user: CurrentUser,
    database: Data<Database>,
    request: ValidJson<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    accounts::confirm_current_password(&database.pool, &user, &request.current_password).await?;
    let password_hash = passwords::hash_password(&request.new_password).await?;

    let mut transaction = database.begin().await?;
    accounts::replace_password(&mut transaction, user.id, &password_hash, Some(user.session_id))
        .await?;
    audit::insert_event(&mut transaction, &user, Action::ChangePassword, user.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Ends the caller's session.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT), ApiError))]
#[post("/auth/sign-out")]
async fn sign_out(user: CurrentUser, database: Data<Database>) -> ApiResult<HttpResponse> {
    sessions::end_session(&database.pool, user.session_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn start_session(
    connection: &mut PgConnection,
    token_keys: &TokenKeys,
    account: &Account,
    action: Action,
) -> ApiResult<SessionResponse> {
    let session = sessions::create_session(connection, account.id).await?;
    audit::insert_program_events(
        connection,
        account.program_id,
        Some(account.id),
        action,
        &[account.id],
    )
    .await?;
    build_session_response(connection, token_keys, session).await
}

async fn build_session_response(
    connection: &mut PgConnection,
    token_keys: &TokenKeys,
    session: Session,
) -> ApiResult<SessionResponse> {
    Ok(SessionResponse {
        access_token: token_keys.issue_access_token(session.id)?,
        refresh_token: session.refresh_token,
        user: users::queries::get_user(connection, session.user_id).await?,
    })
}

fn build_wrong_password_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCredentials,
        "Username or password not recognised",
        "institutionCode, username and password match no active account",
    )
}

fn build_wrong_setup_code_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCredentials,
        "Setup code not recognised. It may have expired or been used.",
        "institutionCode, username and setupCode match no unexpired code",
    )
    .with_field("setupCode")
}
