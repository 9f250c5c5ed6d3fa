//! The accounts of one program, as its administrators read and change them.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Member, MemberChanges, MemberFilter};
use super::queries::build_duplicate_username_error;
use super::{Role, directory, normalize_roles};
use crate::auth::CurrentUser;
use crate::auth::accounts::normalize_identifier;
use crate::changes::{Audience, Resource};
use crate::database::{Database, Transaction, is_constraint_violation};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::pagination::PageRequest;
use crate::programs::lock_program;
use crate::validation::trim_optional_text;

pub const LAST_ADMINISTRATOR_MESSAGE: &str =
    "A program needs an administrator. Make someone else an administrator first.";

/// Starts a change to the people of the caller's program. Such changes run one at a time, so that
/// two of them cannot each remove one of the last two administrators.
pub async fn begin_roster_change(
    database: &Database,
    admin: &CurrentUser,
) -> sqlx::Result<Transaction> {
    let mut transaction = database.begin().await?;
    lock_program(&mut transaction, admin.program_id).await?;
    transaction.publish_change(Resource::Users, Audience::Institution(admin.institution_id));
    Ok(transaction)
}

/// Fails if the uncommitted changes leave the program without an active administrator.
pub async fn require_administrator(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> ApiResult<()> {
    if directory::list_administrator_ids(connection, program_id, None).await?.is_empty() {
        return Err(ApiError::new(
            ErrorCode::InvalidTransition,
            LAST_ADMINISTRATOR_MESSAGE,
            format!("program {program_id} would have no active user with the admin role"),
        ));
    }
    Ok(())
}

pub(super) async fn list_members(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    user_id: Option<Uuid>,
    filter: &MemberFilter,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<Member>> {
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    let search_words: Vec<&str> =
        filter.search.iter().flat_map(|search| search.split_whitespace()).collect();

    sqlx::query_as!(
        Member,
        r#"SELECT id, institution_id, program_id, username, display_name, email,
                  roles AS "roles: Vec<Role>", pgy_level, is_active, activated_at, graduated_at,
                  password_hash IS NOT NULL AS "has_password!",
                  (SELECT expires_at FROM setup_codes WHERE user_id = users.id AND expires_at > now())
                      AS setup_code_expires_at
           FROM users
           WHERE program_id = $1 AND (display_name, id) > ($2, $3)
             AND ($4::uuid IS NULL OR id = $4)
             AND ($5::user_role IS NULL OR $5 = ANY(roles))
             AND ($6::boolean IS NULL OR is_active = $6)
             AND ($7::boolean IS NULL OR (password_hash IS NOT NULL) = $7)
             AND NOT EXISTS (
                 SELECT FROM unnest($8::text[]) AS word
                 WHERE strpos(fold_search_text(concat_ws(' ', display_name, username, email)),
                              fold_search_text(word)) = 0
             )
           ORDER BY display_name, id
           LIMIT $9"#,
        program_id,
        after_name,
        after_id,
        user_id,
        filter.role as Option<Role>,
        filter.is_active,
        filter.has_password,
        search_words as Vec<&str>,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// Fails with 404 unless `user_id` belongs to the caller's program.
pub(super) async fn get_member(
    executor: impl PgExecutor<'_>,
    admin: &CurrentUser,
    user_id: Uuid,
) -> ApiResult<Member> {
    let page = PageRequest { cursor: None, row_limit: 1 };
    list_members(executor, admin.program_id, Some(user_id), &MemberFilter::default(), &page)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("user", user_id))
}

pub(super) async fn update_member(
    connection: &mut PgConnection,
    member: &Member,
    changes: &MemberChanges,
) -> ApiResult<()> {
    let username = normalize_identifier(changes.username.as_ref().unwrap_or(&member.username));
    let email = trim_optional_text(changes.email.as_ref().unwrap_or(&member.email).as_deref());
    let roles = normalize_roles(changes.roles.as_ref().unwrap_or(&member.roles));
    validate_identity_change(member, &username, email)?;

    let result = sqlx::query!(
        "UPDATE users
         SET username = $2, display_name = $3, email = $4, roles = $5, pgy_level = $6, is_active = $7
         WHERE id = $1",
        member.id,
        username,
        changes.display_name.as_ref().unwrap_or(&member.display_name).trim(),
        email,
        roles as Vec<Role>,
        changes.pgy_level.unwrap_or(member.pgy_level),
        changes.is_active.unwrap_or(member.is_active)
    )
    .execute(connection)
    .await;

    match result {
        Err(error) if is_constraint_violation(&error, "users_institution_id_username_key") => {
            Err(build_duplicate_username_error(&username))
        }
        other => Ok(other.map(drop)?),
    }
}

/// Like `get_member`, and blocks a concurrent activation or email change by the user.
pub(super) async fn lock_member(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    user_id: Uuid,
) -> ApiResult<Member> {
    sqlx::query!(
        "SELECT id
         FROM users
         WHERE id = $1 AND program_id = $2
         FOR NO KEY UPDATE",
        user_id,
        admin.program_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    get_member(connection, admin, user_id).await
}

/// An administrator who could redirect a user's mail could take over the account with a reset code.
fn validate_identity_change(member: &Member, username: &str, email: Option<&str>) -> ApiResult<()> {
    if member.activated_at.is_none() {
        return Ok(());
    }

    let build_error = |field: &str, message: String| {
        let detail = format!("{field} of user {} is fixed since activation", member.id);
        Err(ApiError::validation_failed(field, message, detail))
    };
    if email != member.email.as_deref() {
        return build_error("email", format!("Only {} can change this email", member.display_name));
    }
    if username != member.username {
        return build_error("username", "A username can’t change after the first sign-in".into());
    }
    Ok(())
}

/// Ends the sessions and setup codes of deactivated users, so that a reactivation revives neither.
pub(super) async fn revoke_access(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH ended_sessions AS (
             DELETE FROM sessions WHERE user_id = ANY($1)
         )
         DELETE FROM setup_codes
         WHERE user_id = ANY($1)",
        user_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
