use std::collections::HashMap;

use chrono::NaiveDate;
use itertools::Itertools;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::Transaction;
use crate::imports::values::text::build_title_key;
use crate::logs::{AgeBand, ProcedureRole};

/// Logs with equal keys are taken to be interchangeable.
#[derive(Clone, Copy, PartialEq, Eq, Hash, Serialize)]
pub struct LogKey {
    pub user_id: Uuid,
    pub date: NaiveDate,
    pub procedure_type_id: Uuid,
    pub role: ProcedureRole,
}

#[derive(Serialize)]
pub struct ImportedLog {
    #[serde(flatten)]
    pub key: LogKey,
    pub supervisor_id: Option<Uuid>,
    pub age_band: Option<AgeBand>,
    pub notes: String,
    pub copy_count: usize,
}

pub struct StoredProcedureType {
    pub id: Uuid,
    pub name: String,
}

/// Returns the program's procedure types by `build_title_key`.
pub async fn load_procedure_types(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<HashMap<String, StoredProcedureType>> {
    let procedure_types = sqlx::query_as!(
        StoredProcedureType,
        "SELECT id, name
         FROM procedure_types
         WHERE program_id = $1",
        program_id
    )
    .fetch_all(connection)
    .await?;
    Ok(procedure_types.into_iter().map(|item| (build_title_key(&item.name), item)).collect())
}

/// Counts the logs that an import must not repeat. An imported log counts even once it has been
/// rejected, so that importing the file again does not undo the rejection.
pub async fn count_stored_logs(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<HashMap<LogKey, usize>> {
    let keys = sqlx::query_as!(
        LogKey,
        r#"SELECT user_id, date, procedure_type_id,
                  CASE WHEN is_imported THEN role ELSE coalesce(verified_role, role) END
                      AS "role!: ProcedureRole"
           FROM procedure_logs
           WHERE user_id = ANY(ARRAY(SELECT id FROM users WHERE program_id = $1 AND is_active))
             AND (is_imported OR status <> 'rejected')"#,
        program_id
    )
    .fetch_all(connection)
    .await?;
    Ok(keys.into_iter().counts())
}

pub async fn write_records(
    transaction: &mut Transaction,
    admin: &CurrentUser,
    logs: &[ImportedLog],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO procedure_logs (id, user_id, revision, date, procedure_type_id, role,
                                     supervisor_id, age_band, notes, status, verified_role,
                                     reviewed_by, reviewed_at, is_imported)
         SELECT gen_random_uuid(), user_id, 0, date, procedure_type_id, role,
                supervisor_id, age_band, notes, 'verified', role, $1, now(), true
         FROM jsonb_to_recordset($2) AS item (
             user_id uuid, date date, procedure_type_id uuid, role procedure_role,
             supervisor_id uuid, age_band age_band, notes text, copy_count integer
         )
         CROSS JOIN generate_series(1, copy_count)",
        admin.id,
        Json(logs) as _
    )
    .execute(&mut **transaction)
    .await?;

    for user_id in logs.iter().map(|log| log.key.user_id).unique() {
        transaction.publish_owned_change(Resource::ProcedureLogs, user_id, admin.program_id);
    }
    let supervisor_ids = logs.iter().filter_map(|log| log.supervisor_id).unique().collect_vec();
    transaction.publish_change_to_users(Resource::ProcedureLogs, &supervisor_ids);
    Ok(())
}
