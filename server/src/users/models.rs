use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use garde::Validate;
use itertools::Itertools;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::invitations::IssuedSetupCode;
use crate::validation::{
    require, validate_email, validate_name, validate_optional_name, validate_range,
};

pub const PGY_LEVELS: RangeInclusive<i32> = 1..=10;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Trainee,
    Faculty,
    Nurse,
    Staff,
    Admin,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub institution_id: Uuid,
    pub program_id: Uuid,
    pub program_name: String,
    pub username: String,
    pub display_name: String,
    pub email: Option<String>,
    pub roles: Vec<Role>,
    pub pgy_level: Option<i32>,
    pub is_active: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewUser {
    #[garde(custom(validate_name))]
    pub username: String,
    #[garde(custom(validate_name))]
    pub display_name: String,
    #[garde(custom(validate_roles))]
    pub roles: Vec<Role>,
    #[garde(inner(custom(validate_email)))]
    pub email: Option<String>,
    #[garde(inner(custom(validate_range(PGY_LEVELS))))]
    pub pgy_level: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatedUser {
    #[serde(flatten)]
    pub user: User,
    #[serde(flatten)]
    pub invitation: IssuedSetupCode,
}

/// A user as the administrators of their program see them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    pub institution_id: Uuid,
    pub program_id: Uuid,
    pub username: String,
    pub display_name: String,
    pub email: Option<String>,
    pub roles: Vec<Role>,
    pub pgy_level: Option<i32>,
    pub is_active: bool,
    /// When the user first set a password.
    pub activated_at: Option<DateTime<Utc>>,
    pub graduated_at: Option<DateTime<Utc>>,
    /// False for a new account, and after a reset.
    pub has_password: bool,
    /// Absent unless the user has an unused, unexpired setup code.
    pub setup_code_expires_at: Option<DateTime<Utc>>,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct MemberFilter {
    /// Words that must each occur in the name, username or email, ignoring case and accents.
    #[garde(inner(custom(validate_optional_name)))]
    pub search: Option<String>,
    #[param(inline)]
    pub role: Option<Role>,
    pub is_active: Option<bool>,
    pub has_password: Option<bool>,
}

/// An absent field keeps its value. `null` clears `email` and `pgyLevel`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberChanges {
    /// Refused after activation.
    #[garde(inner(custom(validate_name)))]
    pub username: Option<String>,
    #[garde(inner(custom(validate_name)))]
    pub display_name: Option<String>,
    #[garde(inner(custom(validate_roles)))]
    pub roles: Option<Vec<Role>>,
    /// Refused after activation.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[garde(inner(inner(custom(validate_email))))]
    pub email: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[garde(inner(inner(custom(validate_range(PGY_LEVELS)))))]
    pub pgy_level: Option<Option<i32>>,
    #[garde(skip)]
    pub is_active: Option<bool>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangeEmailRequest {
    #[garde(custom(validate_email))]
    pub email: String,
    #[garde(custom(validate_optional_name))]
    pub current_password: String,
}

/// Returns the stored form of a role list: sorted, without duplicates.
pub fn normalize_roles(roles: &[Role]) -> Vec<Role> {
    roles.iter().copied().sorted().dedup().collect()
}

/// Distinguishes a field set to `null` from an absent one.
fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}

fn validate_roles(roles: &[Role], _: &()) -> garde::Result {
    require(!roles.is_empty(), "Choose at least one role")
}
