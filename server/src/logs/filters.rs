//! The query parameters and order that both log lists share.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::users::directory::authorize_record_owner;
use crate::validation::{check_field, trim_optional_text, validate_optional_name};
use crate::verification::VerificationStatus;

/// `date`, `created_at` and `id`.
pub type LogSortKey = (NaiveDate, DateTime<Utc>, Uuid);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct LogQuery {
    /// Whose logs to list; the caller's by default. Anyone else's need their administrator.
    user_id: Option<Uuid>,
    status: Option<VerificationStatus>,
    /// Words that must all occur in the procedure name, notes, diagnosis or supervisor name.
    #[param(max_length = 200)]
    search: Option<String>,
}

pub struct LogFilter<'query> {
    pub owner_id: Uuid,
    pub status: Option<VerificationStatus>,
    pub search: Option<&'query str>,
}

impl LogQuery {
    pub async fn authorize_filter(
        &self,
        pool: &PgPool,
        caller: &CurrentUser,
    ) -> ApiResult<LogFilter<'_>> {
        let search = trim_optional_text(self.search.as_deref());
        check_field("search", validate_optional_name(search.unwrap_or_default(), &()))?;

        let owner_id = match self.user_id {
            Some(user_id) => authorize_record_owner(pool, caller, user_id).await?.id,
            None => caller.id,
        };
        Ok(LogFilter { owner_id, status: self.status, search })
    }
}
