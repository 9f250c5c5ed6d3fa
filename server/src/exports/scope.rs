//! Whose records an export holds, and from which dates.

use chrono::NaiveDate;
use chrono_tz::Tz;
use rustc_hash::FxHashMap;
use uuid::Uuid;

use crate::auth::{AdminUser, CurrentUser};
use crate::database::Pool;
use crate::date_ranges::{DateRangeQuery, TimeBounds};
use crate::error::ApiResult;
use crate::logs::list_names;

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
    /// Of people and procedure types. A lookup in SQL for each row would double an export's time.
    names_by_id: FxHashMap<Uuid, String>,
}

pub struct Member {
    pub id: Uuid,
    pub display_name: String,
}

impl ExportScope {
    pub async fn for_own_records(
        pool: &Pool,
        caller: &CurrentUser,
        range: &DateRangeQuery,
    ) -> ApiResult<Self> {
        Ok(Self {
            pool: pool.clone(),
            program_id: caller.program_id,
            time_zone: caller.time_zone,
            user_id: Some(caller.id),
            excluded_user_id: None,
            start_date: range.from,
            end_date: range.to,
            bounds: range.parse(caller.time_zone)?,
            names_by_id: list_names(pool, caller.institution_id).await?,
        })
    }

    /// The scope of the records about `user_id`, or about anyone, but never about `admin`.
    pub async fn for_program_records(
        pool: &Pool,
        admin: &AdminUser,
        user_id: Option<Uuid>,
        range: &DateRangeQuery,
    ) -> ApiResult<Self> {
        let own_scope = Self::for_own_records(pool, admin, range).await?;
        Ok(Self { user_id, excluded_user_id: Some(admin.id), ..own_scope })
    }

    /// `None` gives an empty cell.
    pub fn get_name(&self, id: impl Into<Option<Uuid>>) -> String {
        id.into().and_then(|id| self.names_by_id.get(&id)).cloned().unwrap_or_default()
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
