use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{NewUser, Role, User, normalize_roles};
use crate::auth::accounts::normalize_identifier;
use crate::error::{ApiError, ApiResult};
use crate::validation::trim_optional_text;

pub async fn get_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT users.id, users.institution_id, users.program_id, programs.name AS program_name,
                  users.username, users.display_name, users.email,
                  users.roles AS "roles: Vec<Role>", users.pgy_level, users.is_active
           FROM users
           JOIN programs ON programs.id = users.program_id
           WHERE users.id = $1"#,
        user_id
    )
    .fetch_one(executor)
    .await
}

pub async fn insert_user(
    connection: &mut PgConnection,
    program_id: Uuid,
    user: &NewUser,
) -> ApiResult<User> {
    let username = normalize_identifier(&user.username);
    let roles = normalize_roles(&user.roles);

    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (institution_id, program_id, username, display_name, email, roles, pgy_level)
         SELECT institution_id, id, $2, $3, $4, $5, $6
         FROM programs
         WHERE id = $1
         ON CONFLICT (institution_id, username) DO NOTHING
         RETURNING id",
        program_id,
        username,
        user.display_name.trim(),
        trim_optional_text(user.email.as_deref()),
        roles as Vec<Role>,
        user.pgy_level
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| build_duplicate_username_error(&username))?;

    Ok(get_user(connection, user_id).await?)
}

pub async fn update_email(
    connection: &mut PgConnection,
    user_id: Uuid,
    email: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET email = $2
         WHERE id = $1",
        user_id,
        email
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) fn build_duplicate_username_error(username: &str) -> ApiError {
    ApiError::validation_failed(
        "username",
        "Someone at your institution already has this username",
        format!("username {username:?} already exists"),
    )
}
