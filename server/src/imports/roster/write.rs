use std::collections::HashMap;

use itertools::{Itertools, izip};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::rows::RosterUser;
use crate::audit::{self, Action};
use crate::auth::CurrentUser;
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::imports::csv_text::format_csv;
use crate::imports::models::{ImportAction, ImportResult};
use crate::imports::plan::Plan;
use crate::users::invitations::{self, IssuedSetupCode};
use crate::users::members;

const SETUP_CODE_HEADINGS: [&str; 5] =
    ["Name", "Email", "Institution code", "Username", "Setup code"];

pub async fn write_plan(
    connection: &mut PgConnection,
    config: &Config,
    admin: &CurrentUser,
    plan: Plan<RosterUser>,
) -> ApiResult<ImportResult> {
    let Plan { mut rows, records } = plan;
    let (changed_users, new_users): (Vec<_>, Vec<_>) =
        records.into_iter().partition(|user| user.id.is_some());

    let readdressed_ids = update_users(connection, &changed_users).await?;
    let new_ids = insert_users(connection, admin, &new_users).await?;
    members::require_administrator(connection, admin.program_id).await?;

    invitations::redirect_invitations(connection, config, admin, &readdressed_ids).await?;
    let codes = invitations::invite_users(connection, config, admin, &new_ids).await?;

    let changed_ids = changed_users.iter().filter_map(|user| user.id).collect_vec();
    audit::insert_events(connection, admin, Action::UpdateUser, &changed_ids).await?;
    audit::insert_events(connection, admin, Action::CreateUser, &new_ids).await?;

    let created_rows = rows.iter_mut().filter(|row| row.action == ImportAction::Create);
    for (row, code) in izip!(created_rows, &codes) {
        row.setup_code.clone_from(&code.setup_code);
    }
    Ok(ImportResult {
        rows,
        mailed_count: codes.iter().filter(|code| code.is_mailed).count(),
        setup_codes_csv: (!codes.is_empty())
            .then(|| format_setup_codes(&new_users, &codes))
            .transpose()?,
        ..Default::default()
    })
}

/// Returns the ids of the users whose email changed.
async fn update_users(
    connection: &mut PgConnection,
    users: &[RosterUser],
) -> sqlx::Result<Vec<Uuid>> {
    // A user can activate, or change their email, after the plan is made.
    sqlx::query_scalar!(
        "WITH updated AS (
             UPDATE users
             SET display_name = item.display_name, roles = item.roles, pgy_level = item.pgy_level,
                 email = CASE WHEN users.activated_at IS NULL THEN item.email ELSE users.email END
             FROM jsonb_populate_recordset(NULL::users, $1) AS item
             JOIN users AS previous USING (id)
             WHERE users.id = item.id
             RETURNING users.id, users.email IS DISTINCT FROM previous.email AS is_email_changed
         )
         SELECT id
         FROM updated
         WHERE is_email_changed",
        Json(users) as _
    )
    .fetch_all(connection)
    .await
}

/// Returns the new ids in the order of `users`.
async fn insert_users(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    users: &[RosterUser],
) -> ApiResult<Vec<Uuid>> {
    let inserted_rows = sqlx::query!(
        "INSERT INTO users (institution_id, program_id, username, display_name, email, roles, pgy_level)
         SELECT $1, $2, username, display_name, email, roles, pgy_level
         FROM jsonb_populate_recordset(NULL::users, $3)
         ON CONFLICT (institution_id, username) DO NOTHING
         RETURNING username, id",
        admin.institution_id,
        admin.program_id,
        Json(users) as _
    )
    .fetch_all(connection)
    .await?;

    let ids: HashMap<_, _> = inserted_rows.into_iter().map(|row| (row.username, row.id)).collect();
    users
        .iter()
        .map(|RosterUser { username, .. }| {
            ids.get(username).copied().ok_or_else(|| {
                ApiError::new(
                    ErrorCode::RevisionConflict,
                    format!("Another program just took the username {username}. Try again."),
                    format!("username {username:?} was inserted concurrently"),
                )
            })
        })
        .collect()
}

fn format_setup_codes(users: &[RosterUser], codes: &[IssuedSetupCode]) -> ApiResult<String> {
    let rows = izip!(users, codes).map(|(user, code)| {
        [
            &user.display_name,
            user.email.as_deref().unwrap_or_default(),
            &code.institution_code,
            &user.username,
            code.setup_code.as_deref().unwrap_or_default(),
        ]
    });
    format_csv(SETUP_CODE_HEADINGS, rows)
}
