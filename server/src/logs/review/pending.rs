use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::logs::models::{CareSetting, LogType, ProcedureRole};
use crate::pagination::{Page, PageRequest};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingLog {
    #[serde(rename = "type")]
    log_type: LogType,
    id: Uuid,
    revision: i32,
    user_id: Uuid,
    user_name: String,
    supervisor_name: Option<String>,
    date: NaiveDate,
    /// The procedure's name, or the diagnosis.
    title: String,
    role: Option<ProcedureRole>,
    setting: Option<CareSetting>,
    created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, PartialEq)]
pub enum PendingScope {
    /// The logs that name the reviewer as their supervisor.
    Supervised,
    /// The logs of everyone else in the reviewer's program.
    Program,
}

pub async fn list_pending_logs(
    pool: &Pool,
    reviewer: &CurrentUser,
    scope: PendingScope,
    page: &PageRequest<(NaiveDate, Uuid)>,
) -> sqlx::Result<Page<PendingLog>> {
    let (cursor_date, cursor_id) = page.cursor.unzip();
    let logs = sqlx::query_as!(
        PendingLog,
        r#"WITH log AS (
               SELECT 'procedure' AS log_type, id, revision, user_id, supervisor_id, status, date,
                      (SELECT name FROM procedure_types WHERE id = procedure_type_id) AS title,
                      role, NULL::care_setting AS setting, created_at
               FROM procedure_logs
               UNION ALL
               SELECT 'patient_log', id, revision, user_id, supervisor_id, status, date, diagnosis,
                      NULL, setting, created_at
               FROM patient_logs
           )
           SELECT log_type AS "log_type!: _", id AS "id!", revision AS "revision!",
                  user_id AS "user_id!", date AS "date!", title AS "title!", role AS "role: _",
                  setting AS "setting: _", created_at AS "created_at!",
                  (SELECT display_name FROM users WHERE id = user_id) AS "user_name!",
                  (SELECT display_name FROM users WHERE id = supervisor_id) AS supervisor_name
           FROM log
           WHERE status = 'pending'
             AND (supervisor_id = $1
                  OR user_id = ANY(ARRAY(SELECT id FROM users WHERE program_id = $2 AND id <> $3)))
             AND ($4::date IS NULL OR (date, id) > ($4, $5))
           ORDER BY date, id
           LIMIT $6"#,
        (scope == PendingScope::Supervised).then_some(reviewer.id),
        (scope == PendingScope::Program).then_some(reviewer.program_id),
        reviewer.id,
        cursor_date,
        cursor_id,
        page.row_limit
    )
    .fetch_all(pool)
    .await?;
    Ok(page.build_page(logs, |log| (log.date, log.id)))
}
