//! The columns of a roster, and the user that one row describes.

use serde::Serialize;
use uuid::Uuid;

use crate::auth::accounts::normalize_identifier;
use crate::imports::people::{EMAIL, FIRST_NAME, LAST_NAME, StoredUser, USERNAME, UserIndex};
use crate::imports::reader::{Column, Layout, Row, RowError, RowResult};
use crate::imports::values::names::parse_display_name;
use crate::imports::values::text::{
    fold_text, normalize_punctuation, parse_integer, parse_name, quote_text,
};
use crate::users::{PGY_LEVELS, Role, normalize_roles};
use crate::validation::validate_email;

const NAME: Column = Column {
    label: "Name",
    aliases: &["displayname", "fullname", "name", "residentname", "person", "resident"],
};
pub const ROLES: Column =
    Column { label: "Role", aliases: &["roles", "role", "usertype", "position", "type"] };
const PGY_LEVEL: Column = Column {
    label: "PGY",
    aliases: &[
        "pgy",
        "pgylevel",
        "pgyyear",
        "postgraduateyear",
        "traininglevel",
        "trainingyear",
        "level",
        "year",
    ],
};

pub const LAYOUT: Layout = Layout {
    required_groups: &[&[USERNAME, EMAIL], &[NAME, LAST_NAME], &[ROLES, PGY_LEVEL]],
    optional_columns: &[FIRST_NAME],
};

const ROLE_SEPARATORS: [char; 7] = [',', ';', '/', '|', '&', '+', '\n'];
const PGY_PREFIXES: [&str; 4] = ["pgy", "pl", "r", "year"];

/// A user as they will be after the import.
#[derive(Clone, PartialEq, Serialize)]
pub struct RosterUser {
    /// Absent for a new account.
    pub id: Option<Uuid>,
    pub username: String,
    pub display_name: String,
    pub email: Option<String>,
    pub roles: Vec<Role>,
    pub pgy_level: Option<i32>,
}

/// Without a username, a row is about the owner of its email address. If no one has the address,
/// it becomes the new account's username.
pub fn parse_username(row: &Row, user_index: &UserIndex) -> RowResult<String> {
    if let Some(username) = row.parse_optional(USERNAME, parse_name)? {
        return Ok(normalize_identifier(&username));
    }

    let username = row.parse_optional(EMAIL, |email| {
        let owner = user_index.find_by_email(email)?;
        Ok(normalize_identifier(owner.map_or(email, |owner| &owner.username)))
    })?;
    username.ok_or_else(|| RowError::new(USERNAME, "Enter a username or an email address"))
}

/// A blank cell keeps the value of `stored`.
pub fn parse_user(
    row: &Row,
    username: String,
    stored: Option<&StoredUser>,
) -> RowResult<RosterUser> {
    let stored_name = stored.map(|user| user.display_name.as_str());
    let display_name = parse_row_name(row)?
        .filter(|name| Some(normalize_punctuation(name)) != stored_name.map(normalize_punctuation))
        .or(stored_name.map(str::to_owned))
        .ok_or_else(|| RowError::for_blank_cell(NAME))?;
    let stored_email = stored.and_then(|user| user.email.clone());
    let email = row.parse_optional(EMAIL, parse_email)?.filter(|email| {
        !stored_email.as_ref().is_some_and(|other| other.eq_ignore_ascii_case(email))
    });

    let pgy_level = row.parse_optional(PGY_LEVEL, parse_pgy_level)?;
    let roles = row
        .parse_optional(ROLES, parse_roles)?
        .or_else(|| Some(stored?.roles.clone()))
        .or_else(|| pgy_level.map(|_| vec![Role::Trainee]))
        .ok_or_else(|| RowError::for_blank_cell(ROLES))?;
    let stored_pgy_level =
        stored.and_then(|user| user.pgy_level).filter(|_| roles.contains(&Role::Trainee));

    Ok(RosterUser {
        id: stored.map(|user| user.id),
        username,
        display_name,
        email: email.or(stored_email),
        roles,
        pgy_level: pgy_level.or(stored_pgy_level),
    })
}

fn parse_row_name(row: &Row) -> RowResult<Option<String>> {
    let full_name = row.parse_optional(NAME, parse_display_name)?;
    let first_name = row.parse_optional(FIRST_NAME, parse_name)?;
    let last_name = row.parse_optional(LAST_NAME, parse_name)?;

    // Beside only one of the two parts, "Name" is the other part unless it already contains it.
    let parts = match (full_name, first_name, last_name) {
        (Some(name), None, Some(last)) if !name.contains(&last) => [name, last],
        (Some(name), Some(first), None) if !name.contains(&first) => [first, name],
        (None, Some(first), Some(last)) => [first, last],
        (name, first, last) => return Ok(name.or(first).or(last)),
    };
    parse_name(&parts.join(" ")).map(Some).map_err(|message| RowError::new(LAST_NAME, message))
}

fn parse_email(text: &str) -> Result<String, String> {
    validate_email(text, &())
        .map_err(|_| format!("{} isn’t an email address", quote_text(text)))?;
    Ok(text.to_owned())
}

fn parse_roles(text: &str) -> Result<Vec<Role>, String> {
    let mut roles = Vec::new();
    for name in text.replace(" and ", ",").trim_end_matches(ROLE_SEPARATORS).split(ROLE_SEPARATORS)
    {
        roles.extend_from_slice(parse_role_name(name.trim())?);
    }
    Ok(normalize_roles(&roles))
}

fn parse_role_name(name: &str) -> Result<&'static [Role], String> {
    match fold_text(name).trim_end_matches('s') {
        "trainee" | "resident" | "chiefresident" | "fellow" | "intern" => Ok(&[Role::Trainee]),
        "faculty" | "corefaculty" | "attending" | "attendingphysician" | "preceptor" => {
            Ok(&[Role::Faculty])
        }
        "nurse" | "rn" | "registerednurse" => Ok(&[Role::Nurse]),
        "staff" => Ok(&[Role::Staff]),
        "admin" | "administrator" | "coordinator" | "programcoordinator" => Ok(&[Role::Admin]),
        "programdirector" => Ok(&[Role::Faculty, Role::Admin]),
        _ => Err(format!(
            "{} isn’t a role. Use Trainee, Faculty, Nurse, Staff or Admin.",
            quote_text(name)
        )),
    }
}

fn parse_pgy_level(text: &str) -> Result<i32, String> {
    let lowercase_text = text.to_lowercase();
    let number = PGY_PREFIXES
        .iter()
        .find_map(|prefix| lowercase_text.strip_prefix(prefix))
        .map(|rest| rest.trim_start_matches(|character: char| !character.is_alphanumeric()))
        .unwrap_or(&lowercase_text);

    let level = if number == "intern" { Some(1) } else { parse_integer(number) };
    level.filter(|level| PGY_LEVELS.contains(level)).ok_or_else(|| {
        format!("{} isn’t a PGY level from 1 to {}", quote_text(text), PGY_LEVELS.end())
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_each_spelling_of_a_pgy_level() {
        for text in ["PGY-2", "PGY 2", "pgy2", "PGY–2", "R2", "2", "2.0"] {
            assert_eq!(parse_pgy_level(text), Ok(2), "{text}");
        }
    }

    #[test]
    fn refuses_a_number_that_is_no_pgy_level() {
        for text in ["0", "11", "-2", "1.5", "2027", "F1"] {
            assert!(parse_pgy_level(text).is_err(), "{text}");
        }
    }

    #[test]
    fn reads_each_spelling_of_a_role_list() {
        for text in
            ["faculty, admin", "Admin / Attending", "Faculty and Coordinator;", "Program Director"]
        {
            assert_eq!(parse_roles(text), Ok(vec![Role::Faculty, Role::Admin]), "{text}");
        }
    }
}
