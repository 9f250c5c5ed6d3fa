use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{ProcedureFilter, ProcedureLogRow, SaveProcedureLogRequest};
use crate::auth::CurrentUser;
use crate::logs::filters::{LogFilter, LogSortKey};
use crate::logs::{AgeBand, ProcedureRole};
use crate::pagination::PageRequest;
use crate::verification::VerificationStatus;

pub async fn list_logs(
    executor: impl PgExecutor<'_>,
    filter: &LogFilter,
    procedure_filter: &ProcedureFilter,
    page: &PageRequest<LogSortKey>,
) -> sqlx::Result<Vec<ProcedureLogRow>> {
    sqlx::query!(
        r#"SELECT id, revision, date, procedure_type_id, role AS "role: ProcedureRole",
                  supervisor_id, age_band AS "age_band: AgeBand", notes,
                  status AS "status: VerificationStatus",
                  verified_role AS "verified_role: ProcedureRole", rejection_reason, reviewed_by,
                  reviewed_at, is_imported, created_at
           FROM procedure_logs
           WHERE user_id = $1
             AND coalesce(status = $2, true)
             AND ($3::text[] IS NULL OR concat_ws(
                 ' ',
                 (SELECT name FROM procedure_types WHERE id = procedure_type_id),
                 notes,
                 (SELECT display_name FROM users WHERE id = supervisor_id)
             ) ILIKE ALL($3))
             AND coalesce(procedure_type_id = $4, true)
             AND coalesce(coalesce(verified_role, role) = $5, true)
             AND (date, created_at, id) < (coalesce($6::date, 'infinity'), $7, $8)
           ORDER BY date DESC, created_at DESC, id DESC
           LIMIT $9"#,
        filter.owner_id,
        filter.status as Option<VerificationStatus>,
        filter.word_patterns.as_deref(),
        procedure_filter.procedure_type_id,
        procedure_filter.role as Option<ProcedureRole>,
        page.cursor.map(|(date, _, _)| date),
        page.cursor.map(|(_, created_at, _)| created_at),
        page.cursor.map(|(_, _, id)| id),
        page.row_limit
    )
    .map(|log| ProcedureLogRow {
        user_id: filter.owner_id,
        program_id: filter.owner_program_id,
        id: log.id,
        revision: log.revision,
        date: log.date,
        procedure_type_id: log.procedure_type_id,
        role: log.role,
        supervisor_id: log.supervisor_id,
        age_band: log.age_band,
        notes: log.notes,
        status: log.status,
        verified_role: log.verified_role,
        rejection_reason: log.rejection_reason,
        reviewed_by: log.reviewed_by,
        reviewed_at: log.reviewed_at,
        is_imported: log.is_imported,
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
) -> sqlx::Result<Option<ProcedureLogRow>> {
    sqlx::query_as!(
        ProcedureLogRow,
        r#"SELECT log.id, revision, user_id, owner.program_id, date, procedure_type_id,
                  role AS "role: ProcedureRole", supervisor_id, age_band AS "age_band: AgeBand",
                  notes, status AS "status: VerificationStatus",
                  verified_role AS "verified_role: ProcedureRole", rejection_reason, reviewed_by,
                  reviewed_at, is_imported, log.created_at
           FROM procedure_logs AS log
           JOIN users AS owner ON owner.id = user_id
           WHERE log.id = $1 AND ($2 IN (user_id, supervisor_id) OR owner.program_id = $3)"#,
        id,
        reader.id,
        reader.get_administered_program_id()
    )
    .fetch_optional(executor)
    .await
}

/// Stores the log as pending. Returns `None` if the procedure type is not of the owner's program,
/// or if the id is that of a verified log or another user's.
pub async fn upsert_log(
    connection: &mut PgConnection,
    owner: &CurrentUser,
    request: &SaveProcedureLogRequest,
) -> sqlx::Result<Option<ProcedureLogRow>> {
    sqlx::query_as!(
        ProcedureLogRow,
        r#"INSERT INTO procedure_logs AS log
               (id, user_id, revision, date, procedure_type_id, role, supervisor_id, age_band, notes)
           SELECT $1, $2, $3, $4, id, $6, $7, $8, $9
           FROM procedure_types
           WHERE id = $5 AND program_id = $10
           ON CONFLICT (id) DO UPDATE
           SET revision = $3, date = $4, procedure_type_id = $5, role = $6, supervisor_id = $7,
               age_band = $8, notes = $9, status = 'pending', rejection_reason = NULL,
               reviewed_by = NULL, reviewed_at = NULL, is_imported = false
           WHERE log.user_id = $2 AND log.status <> 'verified'
           RETURNING id, revision, user_id, $10 AS "program_id!", date, procedure_type_id,
                     role AS "role: ProcedureRole", supervisor_id, age_band AS "age_band: AgeBand",
                     notes, status AS "status: VerificationStatus",
                     verified_role AS "verified_role: ProcedureRole", rejection_reason, reviewed_by,
                     reviewed_at, is_imported, created_at"#,
        request.common.id,
        owner.id,
        request.common.revision,
        request.common.date,
        request.procedure_type_id,
        request.role as ProcedureRole,
        request.common.supervisor_id,
        request.common.age_band as AgeBand,
        request.notes,
        owner.program_id
    )
    .fetch_optional(connection)
    .await
}
