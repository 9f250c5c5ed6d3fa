//! Matches the usernames, email addresses and names in a file to the institution's users.

use std::collections::HashMap;

use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::reader::{Column, Row, RowError, RowResult};
use super::values::names::build_name_key;
use super::values::text::quote_text;
use crate::auth::accounts::normalize_identifier;
use crate::users::Role;

pub const USERNAME: Column = Column {
    label: "Username",
    aliases: &["username", "login", "loginid", "netid", "userid", "user"],
};
pub const EMAIL: Column =
    Column { label: "Email", aliases: &["email", "emailaddress", "workemail", "mail"] };
pub const FIRST_NAME: Column =
    Column { label: "First name", aliases: &["firstname", "givenname", "forename", "first"] };
pub const LAST_NAME: Column =
    Column { label: "Last name", aliases: &["lastname", "familyname", "surname", "last"] };
pub const PERSON: Column = Column {
    label: "Person",
    aliases: &[
        "person",
        "resident",
        "residentname",
        "trainee",
        "traineename",
        "fellow",
        "fullname",
        "name",
        "provider",
        "physician",
    ],
};

/// The columns that can name the person whom a row is about.
pub const PERSON_COLUMNS: &[Column] = &[PERSON, USERNAME, EMAIL, FIRST_NAME, LAST_NAME];

pub struct StoredUser {
    pub id: Uuid,
    pub program_id: Uuid,
    pub username: String,
    pub display_name: String,
    pub email: Option<String>,
    pub roles: Vec<Role>,
    pub pgy_level: Option<i32>,
    pub is_active: bool,
    pub is_activated: bool,
}

pub struct UserIndex {
    pub users: Vec<StoredUser>,
    indexes_by_id: HashMap<Uuid, usize>,
    indexes_by_username: HashMap<String, usize>,
    indexes_by_email: HashMap<String, Vec<usize>>,
    indexes_by_name: HashMap<String, Vec<usize>>,
}

impl UserIndex {
    pub async fn load(connection: &mut PgConnection, institution_id: Uuid) -> sqlx::Result<Self> {
        let users = sqlx::query_as!(
            StoredUser,
            r#"SELECT id, program_id, username, display_name, email, roles AS "roles: Vec<Role>",
                      pgy_level, is_active, activated_at IS NOT NULL AS "is_activated!"
               FROM users
               WHERE institution_id = $1
               ORDER BY is_active DESC, username"#,
            institution_id
        )
        .fetch_all(connection)
        .await?;

        let group_indexes = |get_key: fn(&StoredUser) -> Option<String>| {
            let keys = users.iter().map(get_key).enumerate();
            keys.filter_map(|(index, key)| Some((key?, index))).into_group_map()
        };
        Ok(Self {
            indexes_by_id: users.iter().map(|user| user.id).zip(0..).collect(),
            indexes_by_username: users.iter().map(|user| user.username.clone()).zip(0..).collect(),
            indexes_by_email: group_indexes(|user| user.email.as_deref().map(normalize_identifier)),
            indexes_by_name: group_indexes(|user| Some(build_name_key(&user.display_name))),
            users,
        })
    }

    pub fn find_by_id(&self, user_id: Uuid) -> Option<&StoredUser> {
        Some(&self.users[*self.indexes_by_id.get(&user_id)?])
    }

    pub fn find_by_username(&self, username: &str) -> Option<&StoredUser> {
        let index = self.indexes_by_username.get(&normalize_identifier(username))?;
        Some(&self.users[*index])
    }

    pub fn find_by_email(&self, email: &str) -> Result<Option<&StoredUser>, String> {
        self.select_match(email, self.indexes_by_email.get(&normalize_identifier(email)))
    }

    /// Reads `text` as a username, else as an email address, else as a name.
    pub fn find_user(&self, text: &str) -> Result<Option<&StoredUser>, String> {
        match self.find_by_username(text) {
            Some(user) => Ok(Some(user)),
            None if text.contains('@') => self.find_by_email(text),
            None => self.select_match(text, self.indexes_by_name.get(&build_name_key(text))),
        }
    }

    /// `indexes` has active users first. A deactivated namesake does not make one ambiguous.
    fn select_match(
        &self,
        text: &str,
        indexes: Option<&Vec<usize>>,
    ) -> Result<Option<&StoredUser>, String> {
        let mut matches = indexes.into_iter().flatten().map(|index| &self.users[*index]);

        match (matches.next(), matches.next()) {
            (Some(first), Some(second)) if first.is_active == second.is_active => Err(format!(
                "{} matches more than one person. Use a username, such as {} or {}.",
                quote_text(text),
                first.username,
                second.username
            )),
            (first, _) => Ok(first),
        }
    }

    /// Returns the active user whom `row` is about, and the column that names them.
    pub fn resolve_row_user(&self, row: &Row) -> RowResult<(&StoredUser, Column)> {
        let (column, text) = [USERNAME, EMAIL, PERSON]
            .into_iter()
            .find_map(|column| Some((column, row.get_text(column)?.to_owned())))
            .or_else(|| Some((LAST_NAME, join_name_cells(row)?)))
            .ok_or_else(|| RowError::for_blank_cell(PERSON))?;

        let message = match self.find_user(&text) {
            Ok(Some(user)) if user.is_active => return Ok((user, column)),
            Ok(Some(user)) => format!("{} is deactivated", user.display_name),
            Ok(None) => format!("No one at your institution matches {}", quote_text(&text)),
            Err(message) => message,
        };
        Err(RowError::new(column, message))
    }
}

fn join_name_cells(row: &Row) -> Option<String> {
    let name = [FIRST_NAME, LAST_NAME].iter().filter_map(|column| row.get_text(*column)).join(" ");
    (!name.is_empty()).then_some(name)
}
