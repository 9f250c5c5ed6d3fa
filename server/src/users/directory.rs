//! What every feature needs to know about other people: who they are and who may name them.

use itertools::Itertools;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Role;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::pagination::PageRequest;

/// The part of a user that anyone in the institution can read.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Person {
    pub id: Uuid,
    pub program_id: Uuid,
    pub program_name: String,
    pub display_name: String,
    pub roles: Vec<Role>,
    pub pgy_level: Option<i32>,
    pub is_active: bool,
}

impl Person {
    pub fn has_role(&self, role: Role) -> bool {
        self.roles.contains(&role)
    }
}

pub async fn list_active_people(
    executor: impl PgExecutor<'_>,
    institution_id: Uuid,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<Person>> {
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    sqlx::query_as!(
        Person,
        r#"SELECT users.id, users.program_id, programs.name AS program_name, users.display_name,
                  users.roles AS "roles: Vec<Role>", users.pgy_level, users.is_active
           FROM users
           JOIN programs ON programs.id = users.program_id
           WHERE users.institution_id = $1 AND users.is_active
             AND (users.display_name, users.id) > ($2, $3)
           ORDER BY users.display_name, users.id
           LIMIT $4"#,
        institution_id,
        after_name,
        after_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// Finds those of `user_ids` who belong to the caller's institution, deactivated people included.
pub async fn find_people(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<Person>> {
    sqlx::query_as!(
        Person,
        r#"SELECT users.id, users.program_id, programs.name AS program_name, users.display_name,
                  users.roles AS "roles: Vec<Role>", users.pgy_level, users.is_active
           FROM users
           JOIN programs ON programs.id = users.program_id
           WHERE users.id = ANY($1) AND users.institution_id = $2
           ORDER BY users.display_name, users.id"#,
        user_ids,
        caller.institution_id
    )
    .fetch_all(executor)
    .await
}

/// Resolves the ids in the request's `field` to distinct, active people of the caller's
/// institution, or fails with 422.
pub async fn resolve_people(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    field: &str,
    user_ids: &[Uuid],
) -> ApiResult<Vec<Person>> {
    let people = find_people(executor, caller, user_ids).await?;

    let unknown_ids = user_ids
        .iter()
        .filter(|id| !people.iter().any(|person| person.id == **id && person.is_active))
        .join(", ");
    if !unknown_ids.is_empty() {
        return Err(ApiError::validation_failed(
            field,
            "Someone you chose is no longer at your institution",
            format!("{field} names no active user of the institution: {unknown_ids}"),
        ));
    }
    Ok(people)
}

/// Like `resolve_people`, for one id.
pub async fn resolve_person(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    field: &str,
    user_id: Uuid,
) -> ApiResult<Person> {
    Ok(resolve_people(executor, caller, field, &[user_id]).await?.remove(0))
}

/// Like `resolve_people`, and every person must belong to the caller's program.
pub async fn resolve_program_members(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    field: &str,
    user_ids: &[Uuid],
) -> ApiResult<Vec<Person>> {
    let people = resolve_people(executor, caller, field, user_ids).await?;

    match people.iter().find(|person| person.program_id != caller.program_id) {
        Some(person) => Err(ApiError::validation_failed(
            field,
            format!("{} is in another program", person.display_name),
            format!(
                "{field} names user {}, who is not in program {}",
                person.id, caller.program_id
            ),
        )),
        None => Ok(people),
    }
}

/// Loads the person whose private records the caller asks for. Fails with 404 unless that is the
/// caller or someone whom the caller administers.
pub async fn authorize_record_owner(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    owner_id: Uuid,
) -> ApiResult<Person> {
    find_people(executor, caller, &[owner_id])
        .await?
        .pop()
        .filter(|owner| {
            owner.id == caller.id || caller.get_administered_program_id() == Some(owner.program_id)
        })
        .ok_or_else(|| ApiError::not_found("user", owner_id))
}

/// Lists a program's active administrators, without the person whom a record is about.
pub async fn list_administrator_ids(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    excluded_user_id: Option<Uuid>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM users
         WHERE program_id = $1 AND is_active AND 'admin' = ANY(roles) AND id IS DISTINCT FROM $2",
        program_id,
        excluded_user_id
    )
    .fetch_all(executor)
    .await
}
