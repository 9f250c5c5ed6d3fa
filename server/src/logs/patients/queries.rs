use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{PatientLogRow, SavePatientLogRequest};
use crate::auth::CurrentUser;
use crate::logs::filters::{LogFilter, LogSortKey};
use crate::logs::{AgeBand, CareSetting};
use crate::pagination::PageRequest;
use crate::verification::VerificationStatus;

pub async fn list_logs(
    executor: impl PgExecutor<'_>,
    filter: &LogFilter,
    setting: Option<CareSetting>,
    page: &PageRequest<LogSortKey>,
) -> sqlx::Result<Vec<PatientLogRow>> {
    sqlx::query!(
        r#"SELECT id, revision, date, setting AS "setting: CareSetting", diagnosis,
                  age_band AS "age_band: AgeBand", supervisor_id,
                  status AS "status: VerificationStatus", rejection_reason, reviewed_by,
                  reviewed_at, created_at
           FROM patient_logs
           WHERE user_id = $1
             AND coalesce(status = $2, true)
             AND ($3::text[] IS NULL OR concat_ws(
                 ' ', diagnosis, (SELECT display_name FROM users WHERE id = supervisor_id)
             ) ILIKE ALL($3))
             AND coalesce(setting = $4, true)
             AND (date, created_at, id) < (coalesce($5::date, 'infinity'), $6, $7)
           ORDER BY date DESC, created_at DESC, id DESC
           LIMIT $8"#,
        filter.owner_id,
        filter.status as Option<VerificationStatus>,
        filter.word_patterns.as_deref(),
        setting as Option<CareSetting>,
        page.cursor.map(|(date, _, _)| date),
        page.cursor.map(|(_, created_at, _)| created_at),
        page.cursor.map(|(_, _, id)| id),
        page.row_limit
    )
    .map(|log| PatientLogRow {
        user_id: filter.owner_id,
        program_id: filter.owner_program_id,
        id: log.id,
        revision: log.revision,
        date: log.date,
        setting: log.setting,
        diagnosis: log.diagnosis,
        age_band: log.age_band,
        supervisor_id: log.supervisor_id,
        status: log.status,
        rejection_reason: log.rejection_reason,
        reviewed_by: log.reviewed_by,
        reviewed_at: log.reviewed_at,
        created_at: log.created_at,
    })
    .fetch_all(executor)
    .await
}

/// Finds a log that `reader` owns, supervises or administers.
pub async fn find_log(
    executor: impl PgExecutor<'_>,
    reader: &CurrentUser,
    id: Uuid,
) -> sqlx::Result<Option<PatientLogRow>> {
    sqlx::query_as!(
        PatientLogRow,
        r#"SELECT log.id, revision, user_id, owner.program_id, date,
                  setting AS "setting: CareSetting", diagnosis, age_band AS "age_band: AgeBand",
                  supervisor_id, status AS "status: VerificationStatus", rejection_reason,
                  reviewed_by, reviewed_at, log.created_at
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
) -> sqlx::Result<PatientLogRow> {
    sqlx::query_as!(
        PatientLogRow,
        r#"INSERT INTO patient_logs
               (id, user_id, revision, date, setting, diagnosis, age_band, supervisor_id)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
           ON CONFLICT (id) DO UPDATE
           SET revision = $3, date = $4, setting = $5, diagnosis = $6, age_band = $7,
               supervisor_id = $8, status = 'pending', rejection_reason = NULL, reviewed_by = NULL,
               reviewed_at = NULL
           RETURNING id, revision, user_id, $9::uuid AS "program_id!", date,
                     setting AS "setting: CareSetting", diagnosis, age_band AS "age_band: AgeBand",
                     supervisor_id, status AS "status: VerificationStatus", rejection_reason,
                     reviewed_by, reviewed_at, created_at"#,
        request.common.id,
        owner.id,
        request.common.revision,
        request.common.date,
        request.setting as CareSetting,
        request.diagnosis,
        request.common.age_band as AgeBand,
        request.common.supervisor_id,
        owner.program_id
    )
    .fetch_one(connection)
    .await
}
