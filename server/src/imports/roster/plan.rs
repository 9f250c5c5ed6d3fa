use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::rows::{self, ROLES, RosterUser};
use crate::auth::CurrentUser;
use crate::imports::models::{ImportAction, ImportRow};
use crate::imports::people::{EMAIL, StoredUser, USERNAME, UserIndex};
use crate::imports::plan::{DETAIL_SEPARATOR, DuplicateDetector, Plan, build_error_row};
use crate::imports::reader::{RowError, Table};
use crate::users::Role;
use crate::users::members::LAST_ADMINISTRATOR_MESSAGE;

pub async fn plan_import(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    table: &Table,
) -> sqlx::Result<Plan<RosterUser>> {
    let user_index = UserIndex::load(connection, admin.institution_id).await?;
    let key_column = if table.has_column(USERNAME) { USERNAME } else { EMAIL };
    let mut duplicates = DuplicateDetector::new(table);
    let mut own_row = None;

    let mut plan = Plan::from_table(table, |row| {
        let username = rows::parse_username(row, &user_index)?;
        let stored = user_index.find_by_username(&username);
        let user = rows::parse_user(row, username.clone(), stored)?;

        if let Some(row_number) = duplicates.find_earlier_row(row, key_column, username, &user)? {
            return Ok((describe_user(&user).into_duplicate(row_number), user));
        }
        if user.id == Some(admin.id) {
            own_row = Some(row);
        }
        Ok(plan_user(user, stored, admin.program_id))
    });

    // The caller is an administrator, so a file that leaves none must have a row for them.
    if let Some(row) = own_row
        && !has_administrator(&user_index, &plan.records, admin.program_id)
        && let Some(import_row) =
            plan.rows.iter_mut().find(|other| other.row_number == Some(row.number))
    {
        *import_row = build_error_row(table, row, RowError::new(ROLES, LAST_ADMINISTRATOR_MESSAGE));
    }
    Ok(plan)
}

fn plan_user(
    mut user: RosterUser,
    stored: Option<&StoredUser>,
    program_id: Uuid,
) -> (ImportRow, RosterUser) {
    let import_row = describe_user(&user);
    let Some(stored) = stored else { return (import_row, user) };
    if stored.program_id != program_id {
        let reason = format!("{} has this username, in another program", stored.display_name);
        return (import_row.into_unchanged(reason), user);
    }
    if !stored.is_active {
        let reason = format!("{} has this username, and is deactivated", stored.display_name);
        return (import_row.into_unchanged(reason), user);
    }

    let is_email_ignored = stored.is_activated && user.email != stored.email;
    if is_email_ignored {
        user.email.clone_from(&stored.email);
    }
    let mut remarks = list_changes(stored, &user);
    let action = if remarks.is_empty() { ImportAction::Unchanged } else { ImportAction::Update };
    if is_email_ignored {
        remarks.push("Email stays as it is: only they can change it".to_owned());
    }

    let message = (!remarks.is_empty()).then(|| remarks.join("\n"));
    (ImportRow { action, message, ..import_row }, user)
}

fn has_administrator(user_index: &UserIndex, records: &[RosterUser], program_id: Uuid) -> bool {
    let is_kept_administrator = |user: &StoredUser| {
        user.program_id == program_id
            && user.is_active
            && user.roles.contains(&Role::Admin)
            && records.iter().all(|record| record.id != Some(user.id))
    };
    records.iter().any(|record| record.roles.contains(&Role::Admin))
        || user_index.users.iter().any(is_kept_administrator)
}

fn describe_user(user: &RosterUser) -> ImportRow {
    let details = [
        Some(user.username.clone()),
        Some(format_roles(&user.roles)),
        format_level(user.pgy_level),
    ];
    ImportRow {
        action: ImportAction::Create,
        title: user.display_name.clone(),
        description: Some(details.iter().flatten().join(DETAIL_SEPARATOR)),
        ..Default::default()
    }
}

fn list_changes(stored: &StoredUser, user: &RosterUser) -> Vec<String> {
    let fields = [
        ("Name", Some(stored.display_name.clone()), Some(user.display_name.clone())),
        ("Roles", Some(format_roles(&stored.roles)), Some(format_roles(&user.roles))),
        ("Level", format_level(stored.pgy_level), format_level(user.pgy_level)),
        ("Email", stored.email.clone(), user.email.clone()),
    ];
    let changed_fields = fields.iter().filter(|(_, previous, next)| previous != next);
    changed_fields
        .map(|(label, previous, next)| {
            let [previous, next] = [previous, next].map(|value| value.as_deref().unwrap_or("none"));
            format!("{label}: {previous} → {next}")
        })
        .collect()
}

fn format_level(pgy_level: Option<i32>) -> Option<String> {
    pgy_level.map(|level| format!("PGY-{level}"))
}

fn format_roles(roles: &[Role]) -> String {
    let get_label = |role: &Role| match role {
        Role::Trainee => "Trainee",
        Role::Faculty => "Faculty",
        Role::Nurse => "Nurse",
        Role::Staff => "Staff",
        Role::Admin => "Administrator",
    };
    roles.iter().map(get_label).join(", ")
}
