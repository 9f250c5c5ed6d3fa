//! The columns that both log tables share, on which edits and reviews are decided.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::LogType;
use crate::verification::VerificationStatus;

pub struct LogHeader {
    pub id: Uuid,
    pub user_id: Uuid,
    /// The owner's program.
    pub program_id: Uuid,
    pub supervisor_id: Option<Uuid>,
    pub revision: i32,
    pub status: VerificationStatus,
}

/// Locks the logs in id order, so that two batches cannot deadlock. Unknown ids are left out.
pub async fn lock_logs(
    connection: &mut PgConnection,
    log_type: LogType,
    ids: &[Uuid],
) -> sqlx::Result<Vec<LogHeader>> {
    match log_type {
        LogType::Procedure => lock_procedure_logs(connection, ids).await,
        LogType::PatientLog => lock_patient_logs(connection, ids).await,
    }
}

async fn lock_procedure_logs(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<LogHeader>> {
    sqlx::query_as!(
        LogHeader,
        r#"SELECT log.id, user_id, program_id, supervisor_id, revision, status AS "status: _"
           FROM procedure_logs AS log
           JOIN users ON users.id = log.user_id
           WHERE log.id = ANY($1)
           ORDER BY log.id
           FOR UPDATE OF log"#,
        ids
    )
    .fetch_all(connection)
    .await
}

async fn lock_patient_logs(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<LogHeader>> {
    sqlx::query_as!(
        LogHeader,
        r#"SELECT log.id, user_id, program_id, supervisor_id, revision, status AS "status: _"
           FROM patient_logs AS log
           JOIN users ON users.id = log.user_id
           WHERE log.id = ANY($1)
           ORDER BY log.id
           FOR UPDATE OF log"#,
        ids
    )
    .fetch_all(connection)
    .await
}
