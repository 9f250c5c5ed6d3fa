use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{PatientLog, SavePatientLogRequest};
use crate::auth::CurrentUser;
use crate::logs::filters::{LogFilter, LogSortKey};
use crate::logs::{AgeBand, CareSetting};
use crate::pagination::PageRequest;
use crate::verification::VerificationStatus;

pub async fn list_logs(
    executor: impl PgExecutor<'_>,
    filter: &LogFilter<'_>,
    setting: Option<CareSetting>,
    page: &PageRequest<LogSortKey>,
) -> sqlx::Result<Vec<PatientLog>> {
    sqlx::query_as!(
        PatientLog,
        r#"WITH log AS (
               SELECT *,
                      (SELECT display_name FROM users WHERE id = supervisor_id) AS supervisor_name,
                      (SELECT display_name FROM users WHERE id = reviewed_by) AS reviewer_name
               FROM patient_logs
           )
           SELECT log.id, revision, user_id, owner.display_name AS user_name, owner.program_id, date,
                  setting AS "setting: _", diagnosis, age_band AS "age_band: _", supervisor_id,
                  supervisor_name, status AS "status: _", rejection_reason, reviewer_name,
                  reviewed_at, log.created_at
           FROM log
           JOIN users AS owner ON owner.id = user_id
           WHERE user_id = $1
             AND coalesce(status = $2, true)
             AND ($3::text IS NULL OR NOT EXISTS (
                 SELECT FROM string_to_table(lower($3), ' ') AS word
                 WHERE strpos(lower(concat_ws(' ', diagnosis, supervisor_name)), word) = 0
             ))
             AND coalesce(setting = $4, true)
             AND (date, log.created_at, log.id) < (coalesce($5::date, 'infinity'), $6, $7)
           ORDER BY date DESC, log.created_at DESC, log.id DESC
           LIMIT $8"#,
        filter.owner_id,
        filter.status as Option<VerificationStatus>,
        filter.search,
        setting as Option<CareSetting>,
        page.cursor.map(|(date, _, _)| date),
        page.cursor.map(|(_, created_at, _)| created_at),
        page.cursor.map(|(_, _, id)| id),
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// Finds a log that `reader` owns, supervises or administers.
pub async fn find_log(
    executor: impl PgExecutor<'_>,
    reader: &CurrentUser,
    id: Uuid,
) -> sqlx::Result<Option<PatientLog>> {
    sqlx::query_as!(
        PatientLog,
        r#"SELECT log.id, revision, user_id, owner.display_name AS user_name, owner.program_id, date,
                  setting AS "setting: _", diagnosis, age_band AS "age_band: _", supervisor_id,
                  status AS "status: _", rejection_reason, reviewed_at, log.created_at,
                  (SELECT display_name FROM users WHERE id = supervisor_id) AS supervisor_name,
                  (SELECT display_name FROM users WHERE id = reviewed_by) AS reviewer_name
           FROM patient_logs AS log
           JOIN users AS owner ON owner.id = user_id
           WHERE log.id = $1 AND ($2 IN (user_id, supervisor_id) OR owner.program_id = $3)"#,
        id,
        reader.id,
        reader.get_administered_program_id()
    )
    .fetch_optional(executor)
    .await
}

/// Stores the log as pending. The caller has checked that an existing one is editable.
pub async fn upsert_log(
    connection: &mut PgConnection,
    owner: &CurrentUser,
    request: &SavePatientLogRequest,
    supervisor_name: Option<&str>,
) -> sqlx::Result<PatientLog> {
    sqlx::query_as!(
        PatientLog,
        r#"INSERT INTO patient_logs
               (id, user_id, revision, date, setting, diagnosis, age_band, supervisor_id)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
           ON CONFLICT (id) DO UPDATE
           SET revision = $3, date = $4, setting = $5, diagnosis = $6, age_band = $7,
               supervisor_id = $8, status = 'pending', rejection_reason = NULL, reviewed_by = NULL,
               reviewed_at = NULL
           RETURNING id, revision, user_id, $9::text AS "user_name!", $10::uuid AS "program_id!",
                     date, setting AS "setting: _", diagnosis, age_band AS "age_band: _",
                     supervisor_id, $11::text AS supervisor_name, status AS "status: _",
                     rejection_reason, NULL::text AS reviewer_name, reviewed_at, created_at"#,
        request.common.id,
        owner.id,
        request.common.revision,
        request.common.date,
        request.setting as CareSetting,
        request.diagnosis,
        request.common.age_band as AgeBand,
        request.common.supervisor_id,
        owner.display_name,
        owner.program_id,
        supervisor_name
    )
    .fetch_one(connection)
    .await
}
