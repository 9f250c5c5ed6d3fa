use std::ops::RangeInclusive;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::users::User;
use crate::validation::{require, validate_name, validate_optional_text};

const PASSWORD_LENGTHS: RangeInclusive<usize> = 10..=128;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInRequest {
    #[garde(custom(validate_name))]
    pub institution_code: String,
    #[garde(custom(validate_name))]
    pub username: String,
    #[garde(custom(validate_optional_text))]
    pub password: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshRequest {
    pub refresh_token: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetPasswordRequest {
    #[garde(custom(validate_name))]
    pub institution_code: String,
    #[garde(custom(validate_name))]
    pub username: String,
    #[garde(custom(validate_name))]
    pub setup_code: String,
    #[garde(custom(validate_new_password))]
    pub password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    #[garde(custom(validate_optional_text))]
    pub current_password: String,
    #[garde(custom(validate_new_password))]
    pub new_password: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionResponse {
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}

fn validate_new_password(password: &str, _: &()) -> garde::Result {
    require(PASSWORD_LENGTHS.contains(&password.chars().count()), "Use 10 to 128 characters")?;
    validate_optional_text(password, &())
}
