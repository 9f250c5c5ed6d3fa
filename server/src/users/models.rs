use std::ops::RangeInclusive;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{require, validate_email, validate_name, validate_range};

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
    pub setup_code: String,
}

fn validate_roles(roles: &[Role], _: &()) -> garde::Result {
    require(!roles.is_empty(), "Choose at least one role")
}
