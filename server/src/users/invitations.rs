//! The setup codes that administrators issue: invitations and password resets.

use actix_web::post;
use actix_web::web::{Data, Json, Path};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::members;
use super::models::Member;
use crate::audit::{self, Action};
use crate::auth::{AdminUser, CurrentUser, accounts, setup_codes};
use crate::changes::Resource;
use crate::config::Config;
use crate::database::Database;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::mail::{SetupMailKind, queue_setup_mails};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IssuedSetupCode {
    pub institution_code: String,
    /// Null for a reset code that goes by mail.
    pub setup_code: Option<String>,
    pub is_mailed: bool,
}

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(invite_user).add_route(reset_user_password);
}

/// Replaces the setup code of a person who has never set a password.
#[utoipa::path(tag = "users", responses((status = OK, body = IssuedSetupCode), ApiError))]
#[post("/admin/users/{id}/invite")]
async fn invite_user(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
) -> ApiResult<Json<IssuedSetupCode>> {
    let mut transaction = database.begin().await?;
    let member = lock_active_member(&mut transaction, &admin, *id).await?;
    if member.activated_at.is_some() {
        return Err(build_state_error(&member, "has already set up their account", "activated"));
    }

    let code = invite_users(&mut transaction, &config, &admin, &[*id]).await?.remove(0);

    audit::insert_event(&mut transaction, &admin, Action::InviteUser, *id).await?;
    transaction.publish_owned_change(Resource::Users, *id, admin.program_id);
    transaction.commit().await?;
    Ok(Json(code))
}

/// Clears a person's password and ends their sessions. The new setup code is returned only if
/// mail cannot reach them, because it opens an account that already holds private records.
#[utoipa::path(tag = "users", responses((status = OK, body = IssuedSetupCode), ApiError))]
#[post("/admin/users/{id}/reset-password")]
async fn reset_user_password(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
) -> ApiResult<Json<IssuedSetupCode>> {
    if *id == admin.id {
        return Err(ApiError::forbidden("the caller's password changes at /auth/change-password"));
    }
    let mut transaction = database.begin().await?;
    let member = lock_active_member(&mut transaction, &admin, *id).await?;
    if member.activated_at.is_none() {
        return Err(build_state_error(&member, "hasn’t chosen a password yet", "not activated"));
    }

    let codes = vec![accounts::reset_password(&mut transaction, *id).await?];
    let kind = SetupMailKind::PasswordReset;
    let mut code =
        mail_codes(&mut transaction, &config, &admin, kind, &[*id], codes).await?.remove(0);

    audit::insert_event(&mut transaction, &admin, Action::ResetPassword, *id).await?;
    if code.is_mailed {
        code.setup_code = None;
    } else {
        audit::insert_event(&mut transaction, &admin, Action::RevealSetupCode, *id).await?;
    }
    transaction.publish_owned_change(Resource::Users, *id, admin.program_id);
    transaction.commit().await?;
    Ok(Json(code))
}

/// Returns a new code for each of `user_ids`, in their order, and mails it where that is possible.
pub async fn invite_users(
    connection: &mut PgConnection,
    config: &Config,
    admin: &CurrentUser,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<IssuedSetupCode>> {
    let codes = setup_codes::issue_setup_codes(connection, user_ids).await?;
    mail_codes(connection, config, admin, SetupMailKind::Invitation, user_ids, codes).await
}

/// Follows a corrected email address, so that the code mailed to the previous one stops working.
pub async fn redirect_invitations(
    connection: &mut PgConnection,
    config: &Config,
    admin: &CurrentUser,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    if config.smtp_url.is_some() {
        invite_users(connection, config, admin, user_ids).await?;
    }
    Ok(())
}

async fn mail_codes(
    connection: &mut PgConnection,
    config: &Config,
    admin: &CurrentUser,
    kind: SetupMailKind,
    user_ids: &[Uuid],
    codes: Vec<String>,
) -> sqlx::Result<Vec<IssuedSetupCode>> {
    let mailed_ids = queue_setup_mails(connection, config, kind, user_ids, &codes).await?;
    let institution_code = sqlx::query_scalar!(
        "SELECT code
         FROM institutions
         WHERE id = $1",
        admin.institution_id
    )
    .fetch_one(connection)
    .await?;

    let issued_codes = user_ids.iter().zip(codes).map(|(user_id, code)| IssuedSetupCode {
        institution_code: institution_code.clone(),
        setup_code: Some(code),
        is_mailed: mailed_ids.contains(user_id),
    });
    Ok(issued_codes.collect())
}

async fn lock_active_member(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    user_id: Uuid,
) -> ApiResult<Member> {
    let member = members::lock_member(connection, admin, user_id).await?;
    if !member.is_active {
        return Err(build_state_error(&member, "is deactivated", "deactivated"));
    }
    Ok(member)
}

fn build_state_error(member: &Member, message_end: &str, state: &str) -> ApiError {
    ApiError::new(
        ErrorCode::InvalidTransition,
        format!("{} {message_end}", member.display_name),
        format!("user {} is {state}", member.id),
    )
}
