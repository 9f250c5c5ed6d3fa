use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{ProcedureFilter, ProcedureLog, SaveProcedureLogRequest};
use crate::auth::CurrentUser;
use crate::logs::filters::{LogFilter, LogSortKey};
use crate::logs::{AgeBand, ProcedureRole};
use crate::pagination::PageRequest;
use crate::verification::VerificationStatus;

/// Names come from subqueries, which run for the returned rows only. A join may hash a whole table.
/// Optional filters use `coalesce`: with `IS NULL OR`, PostgreSQL plans every execution again.
pub async fn list_logs(
    executor: impl PgExecutor<'_>,
    filter: &LogFilter<'_>,
    procedure_filter: &ProcedureFilter,
    page: &PageRequest<LogSortKey>,
) -> sqlx::Result<Vec<ProcedureLog>> {
    sqlx::query_as!(
        ProcedureLog,
        r#"WITH log AS (
               SELECT *,
                      (SELECT name FROM procedure_types WHERE id = procedure_type_id) AS procedure_type,
                      (SELECT display_name FROM users WHERE id = supervisor_id) AS supervisor_name,
                      (SELECT display_name FROM users WHERE id = reviewed_by) AS reviewer_name
               FROM procedure_logs
           )
           SELECT log.id, revision, user_id, owner.display_name AS user_name, owner.program_id, date,
                  procedure_type_id, procedure_type AS "procedure_type!", role AS "role: _",
                  supervisor_id, supervisor_name, age_band AS "age_band: _", notes,
                  status AS "status: _", verified_role AS "verified_role: _", rejection_reason,
                  reviewer_name, reviewed_at, is_imported, log.created_at
           FROM log
           JOIN users AS owner ON owner.id = user_id
           WHERE user_id = $1
             AND coalesce(status = $2, true)
             AND ($3::text IS NULL OR NOT EXISTS (
                 SELECT FROM string_to_table(lower($3), ' ') AS word
                 WHERE strpos(lower(concat_ws(' ', procedure_type, notes, supervisor_name)), word) = 0
             ))
             AND coalesce(procedure_type_id = $4, true)
             AND coalesce(coalesce(verified_role, role) = $5, true)
             AND (date, log.created_at, log.id) < (coalesce($6::date, 'infinity'), $7, $8)
           ORDER BY date DESC, log.created_at DESC, log.id DESC
           LIMIT $9"#,
        filter.owner_id,
        filter.status as Option<VerificationStatus>,
        filter.search,
        procedure_filter.procedure_type_id,
        procedure_filter.role as Option<ProcedureRole>,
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
) -> sqlx::Result<Option<ProcedureLog>> {
    sqlx::query_as!(
        ProcedureLog,
        r#"SELECT log.id, revision, user_id, owner.display_name AS user_name, owner.program_id, date,
                  procedure_type_id, procedure_types.name AS procedure_type, role AS "role: _",
                  supervisor_id, age_band AS "age_band: _", notes, status AS "status: _",
                  verified_role AS "verified_role: _", rejection_reason, reviewed_at, is_imported,
                  log.created_at,
                  (SELECT display_name FROM users WHERE id = supervisor_id) AS supervisor_name,
                  (SELECT display_name FROM users WHERE id = reviewed_by) AS reviewer_name
           FROM procedure_logs AS log
           JOIN procedure_types ON procedure_types.id = procedure_type_id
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
    supervisor_name: Option<&str>,
) -> sqlx::Result<Option<ProcedureLog>> {
    sqlx::query_as!(
        ProcedureLog,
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
           RETURNING id, revision, user_id, $11::text AS "user_name!", $10 AS "program_id!", date,
                     procedure_type_id,
                     (SELECT name FROM procedure_types WHERE id = $5) AS "procedure_type!",
                     role AS "role: _", supervisor_id, $12::text AS supervisor_name,
                     age_band AS "age_band: _", notes, status AS "status: _",
                     verified_role AS "verified_role: _", rejection_reason,
                     NULL::text AS reviewer_name, reviewed_at, is_imported, created_at"#,
        request.common.id,
        owner.id,
        request.common.revision,
        request.common.date,
        request.procedure_type_id,
        request.role as ProcedureRole,
        request.common.supervisor_id,
        request.common.age_band as AgeBand,
        request.notes,
        owner.program_id,
        owner.display_name,
        supervisor_name
    )
    .fetch_optional(connection)
    .await
}
