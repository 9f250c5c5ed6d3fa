//! The query parameters and order that both log lists share.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::database::Pool;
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

pub struct LogFilter {
    pub owner_id: Uuid,
    pub owner_program_id: Uuid,
    pub status: Option<VerificationStatus>,
    /// A `LIKE` pattern for each word of the search.
    pub word_patterns: Option<Vec<String>>,
}

impl LogQuery {
    pub async fn authorize_filter(
        &self,
        pool: &Pool,
        caller: &CurrentUser,
    ) -> ApiResult<LogFilter> {
        let search = trim_optional_text(self.search.as_deref());
        check_field("search", validate_optional_name(search.unwrap_or_default(), &()))?;

        let (owner_id, owner_program_id) = match self.user_id {
            Some(id) => (id, authorize_record_owner(pool, caller, id).await?.program_id),
            None => (caller.id, caller.program_id),
        };
        let word_patterns =
            search.map(|text| text.split_whitespace().map(build_word_pattern).collect());
        Ok(LogFilter { owner_id, owner_program_id, status: self.status, word_patterns })
    }
}

fn build_word_pattern(word: &str) -> String {
    let literal_word = word.replace('\\', r"\\").replace('%', r"\%").replace('_', r"\_");
    format!("%{literal_word}%")
}
