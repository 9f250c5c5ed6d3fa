//! Adds the names of people and procedure types to logs. Joining them in SQL would cost more than
//! reading the logs themselves.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use rustc_hash::FxHashMap;
use serde::Serialize;
use sqlx::PgExecutor;
use tokio::sync::RwLock;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::CurrentUser;

/// A log as it is stored, with ids in place of names.
pub trait LogRow {
    type Log;

    fn list_named_ids(&self) -> impl Iterator<Item = Uuid>;

    fn into_log(self, names: &InstitutionNames) -> Self::Log;
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LogPeople {
    user_name: String,
    supervisor_name: Option<String>,
    reviewer_name: Option<String>,
}

pub struct InstitutionNames {
    changed_at: DateTime<Utc>,
    names_by_id: FxHashMap<Uuid, String>,
}

impl InstitutionNames {
    /// `id` must be among the row's `list_named_ids`.
    pub fn get_name(&self, id: Uuid) -> String {
        self.names_by_id.get(&id).cloned().unwrap_or_default()
    }

    pub fn get_people(
        &self,
        user_id: Uuid,
        supervisor_id: Option<Uuid>,
        reviewer_id: Option<Uuid>,
    ) -> LogPeople {
        LogPeople {
            user_name: self.get_name(user_id),
            supervisor_name: supervisor_id.map(|id| self.get_name(id)),
            reviewer_name: reviewer_id.map(|id| self.get_name(id)),
        }
    }
}

/// Holds names by institution id. A rename shows in the next request on every server process,
/// because each request's session lookup reads `names_changed_at`.
#[derive(Default)]
pub struct NameCache(RwLock<FxHashMap<Uuid, Arc<InstitutionNames>>>);

impl NameCache {
    /// Turns `rows`, which `reader` is allowed to read, into logs.
    pub async fn add_names<Row: LogRow>(
        &self,
        executor: impl PgExecutor<'_>,
        reader: &CurrentUser,
        rows: Vec<Row>,
    ) -> sqlx::Result<Vec<Row::Log>> {
        let ids = rows.iter().flat_map(Row::list_named_ids);
        let names = self.load_names(executor, reader, ids).await?;
        Ok(rows.into_iter().map(|row| row.into_log(&names)).collect())
    }

    pub async fn add_names_to_row<Row: LogRow>(
        &self,
        executor: impl PgExecutor<'_>,
        reader: &CurrentUser,
        row: Row,
    ) -> sqlx::Result<Row::Log> {
        let names = self.load_names(executor, reader, row.list_named_ids()).await?;
        Ok(row.into_log(&names))
    }

    /// Reads the database only after a rename, or if one of `ids` is new.
    async fn load_names(
        &self,
        executor: impl PgExecutor<'_>,
        reader: &CurrentUser,
        mut ids: impl Iterator<Item = Uuid>,
    ) -> sqlx::Result<Arc<InstitutionNames>> {
        let cached_names = self.0.read().await.get(&reader.institution_id).cloned();
        if let Some(names) = cached_names
            && names.changed_at == reader.names_changed_at
            && ids.all(|id| names.names_by_id.contains_key(&id))
        {
            return Ok(names);
        }

        let names_by_id = list_names(executor, reader.institution_id).await?;
        let names = Arc::new(InstitutionNames { changed_at: reader.names_changed_at, names_by_id });
        self.0.write().await.insert(reader.institution_id, names.clone());
        Ok(names)
    }
}

/// Returns the names of the institution's people and procedure types, by id.
pub async fn list_names(
    executor: impl PgExecutor<'_>,
    institution_id: Uuid,
) -> sqlx::Result<FxHashMap<Uuid, String>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", display_name AS "name!"
           FROM users
           WHERE institution_id = $1
           UNION ALL
           SELECT procedure_types.id, procedure_types.name
           FROM procedure_types
           JOIN programs ON programs.id = program_id
           WHERE institution_id = $1"#,
        institution_id
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.name)).collect())
}
