use std::future::{Ready, ready};
use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::users::Role;

/// The signed-in caller. Make it a handler's first parameter, so that 401 precedes other errors.
#[derive(Clone, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub institution_id: Uuid,
    pub program_id: Uuid,
    pub display_name: String,
    pub roles: Vec<Role>,
    pub pgy_level: Option<i32>,
    /// The time zone of the user's program.
    pub time_zone: Tz,
    /// When a person or procedure type of the institution was last renamed.
    pub names_changed_at: DateTime<Utc>,
}

impl CurrentUser {
    pub fn has_role(&self, role: Role) -> bool {
        self.roles.contains(&role)
    }

    /// Returns the program that the user administers, if any.
    pub fn get_administered_program_id(&self) -> Option<Uuid> {
        self.has_role(Role::Admin).then_some(self.program_id)
    }

    pub fn get_from_request(request: &HttpRequest) -> ApiResult<Self> {
        request.extensions().get::<Self>().cloned().ok_or_else(|| {
            ApiError::invalid_token("bearer token is missing, expired or of an ended session")
        })
    }
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Self::get_from_request(request))
    }
}

/// A signed-in caller who holds the admin role.
pub struct AdminUser(CurrentUser);

impl AdminUser {
    pub fn get_from_request(request: &HttpRequest) -> ApiResult<Self> {
        let user = CurrentUser::get_from_request(request)?;
        if !user.has_role(Role::Admin) {
            return Err(ApiError::forbidden("the admin role is required"));
        }
        Ok(Self(user))
    }
}

impl Deref for AdminUser {
    type Target = CurrentUser;

    fn deref(&self) -> &CurrentUser {
        &self.0
    }
}

impl FromRequest for AdminUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Self::get_from_request(request))
    }
}
