//! Whose records an export holds, and from which dates.

use chrono::NaiveDate;
use chrono_tz::Tz;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::date_ranges::{DateRangeQuery, TimeBounds};
use crate::error::ApiResult;

pub struct ExportScope {
    pub pool: Pool,
    pub program_id: Uuid,
    pub time_zone: Tz,
    /// The one person to export, or `None` for the whole program.
    pub user_id: Option<Uuid>,
    /// The exporting administrator, about whom a program export holds nothing.
    pub excluded_user_id: Option<Uuid>,
    pub start_date: Option<NaiveDate>,
    /// Inclusive.
    pub end_date: Option<NaiveDate>,
    /// The same dates as instants.
    pub bounds: TimeBounds,
}

pub struct Member {
    pub id: Uuid,
    pub display_name: String,
}

impl ExportScope {
    /// The scope of the caller's own records.
    pub fn new(pool: &Pool, caller: &CurrentUser, range: &DateRangeQuery) -> ApiResult<Self> {
        Ok(Self {
            pool: pool.clone(),
            program_id: caller.program_id,
            time_zone: caller.time_zone,
            user_id: Some(caller.id),
            excluded_user_id: None,
            start_date: range.from,
            end_date: range.to,
            bounds: range.parse(caller.time_zone)?,
        })
    }

    /// By name, deactivated people included.
    pub async fn list_members(&self) -> sqlx::Result<Vec<Member>> {
        sqlx::query_as!(
            Member,
            "SELECT id, display_name
             FROM users
             WHERE program_id = $1 AND ($2::uuid IS NULL OR id = $2) AND id IS DISTINCT FROM $3
             ORDER BY display_name, id",
            self.program_id,
            self.user_id,
            self.excluded_user_id
        )
        .fetch_all(&self.pool)
        .await
    }
}
