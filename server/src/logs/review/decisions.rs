use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::audit::{self, Action};
use crate::auth::CurrentUser;
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::logs::headers::{LogHeader, lock_logs};
use crate::logs::models::{LogType, ProcedureRole};
use crate::logs::{events, rules};
use crate::verification::VerificationStatus::{self, *};

pub struct Decision<'request> {
    status: VerificationStatus,
    corrected_role: Option<ProcedureRole>,
    rejection_reason: Option<&'request str>,
}

impl<'request> Decision<'request> {
    const UNVERIFY: Self = Self { status: Pending, corrected_role: None, rejection_reason: None };

    pub fn verify(corrected_role: Option<ProcedureRole>) -> Self {
        Self { status: Verified, corrected_role, rejection_reason: None }
    }

    pub fn reject(reason: &'request str) -> Self {
        Self { status: Rejected, corrected_role: None, rejection_reason: Some(reason.trim()) }
    }
}

/// Applies `decision` to pending logs. `read_revisions` pairs each id with the revision that
/// `reviewer` read, so that an edit is never verified unseen.
pub async fn review_logs(
    transaction: &mut Transaction,
    reviewer: &CurrentUser,
    log_type: LogType,
    read_revisions: &[(Uuid, i32)],
    decision: &Decision<'_>,
) -> ApiResult<()> {
    let ids = read_revisions.iter().map(|(id, _)| *id).collect_vec();
    let logs = lock_logs(transaction, log_type, &ids).await?;

    for (id, read_revision) in read_revisions {
        let log = get_log(&logs, *id)?;
        rules::authorize_review(log, reviewer)?;
        rules::validate_review(log, *read_revision)?;
    }
    Ok(apply_decision(transaction, reviewer, log_type, &logs, decision).await?)
}

/// Reviews one log, in a transaction of its own.
pub async fn review_log(
    database: &Database,
    reviewer: &CurrentUser,
    log_type: LogType,
    id: Uuid,
    read_revision: i32,
    decision: &Decision<'_>,
) -> ApiResult<()> {
    let mut transaction = database.begin().await?;
    review_logs(&mut transaction, reviewer, log_type, &[(id, read_revision)], decision).await?;
    Ok(transaction.commit().await?)
}

pub async fn unverify_log(
    database: &Database,
    admin: &CurrentUser,
    log_type: LogType,
    id: Uuid,
) -> ApiResult<()> {
    let mut transaction = database.begin().await?;
    let logs = lock_logs(&mut transaction, log_type, &[id]).await?;
    rules::validate_unverification(get_log(&logs, id)?, admin)?;
    apply_decision(&mut transaction, admin, log_type, &logs, &Decision::UNVERIFY).await?;
    Ok(transaction.commit().await?)
}

fn get_log(logs: &[LogHeader], id: Uuid) -> ApiResult<&LogHeader> {
    logs.iter().find(|log| log.id == id).ok_or_else(|| ApiError::not_found("log", id))
}

async fn apply_decision(
    transaction: &mut Transaction,
    reviewer: &CurrentUser,
    log_type: LogType,
    logs: &[LogHeader],
    decision: &Decision<'_>,
) -> sqlx::Result<()> {
    let ids = logs.iter().map(|log| log.id).collect_vec();
    let reviewer_id = (decision.status != Pending).then_some(reviewer.id);
    update_logs(transaction, log_type, &ids, decision, reviewer_id).await?;

    // A supervisor can belong to another program than the owner, whose program keeps the audit.
    let action = get_audit_action(log_type, decision.status);
    for (program_id, ids) in logs.iter().map(|log| (log.program_id, log.id)).into_group_map() {
        audit::insert_program_events(transaction, program_id, Some(reviewer.id), action, &ids)
            .await?;
    }

    for log in logs {
        events::publish_change(transaction, log_type, log);
    }
    events::notify_owners(transaction, reviewer, log_type, logs, decision.status).await
}

fn get_audit_action(log_type: LogType, new_status: VerificationStatus) -> Action {
    match (log_type, new_status) {
        (LogType::Procedure, Verified) => Action::VerifyProcedureLog,
        (LogType::Procedure, Rejected) => Action::RejectProcedureLog,
        (LogType::Procedure, Pending) => Action::UnverifyProcedureLog,
        (LogType::PatientLog, Verified) => Action::VerifyPatientLog,
        (LogType::PatientLog, Rejected) => Action::RejectPatientLog,
        (LogType::PatientLog, Pending) => Action::UnverifyPatientLog,
    }
}

async fn update_logs(
    connection: &mut PgConnection,
    log_type: LogType,
    ids: &[Uuid],
    decision: &Decision<'_>,
    reviewer_id: Option<Uuid>,
) -> sqlx::Result<()> {
    let statement = match log_type {
        LogType::Procedure => sqlx::query!(
            "UPDATE procedure_logs
             SET status = $2, rejection_reason = $3, reviewed_by = $4,
                 reviewed_at = CASE WHEN $2 <> 'pending'::verification_status THEN now() END,
                 verified_role = CASE WHEN $2 = 'verified' THEN coalesce($5, role) END
             WHERE id = ANY($1)",
            ids,
            decision.status as VerificationStatus,
            decision.rejection_reason,
            reviewer_id,
            decision.corrected_role as Option<ProcedureRole>
        ),
        LogType::PatientLog => sqlx::query!(
            "UPDATE patient_logs
             SET status = $2, rejection_reason = $3, reviewed_by = $4,
                 reviewed_at = CASE WHEN $2 <> 'pending'::verification_status THEN now() END
             WHERE id = ANY($1)",
            ids,
            decision.status as VerificationStatus,
            decision.rejection_reason,
            reviewer_id
        ),
    };
    statement.execute(connection).await?;
    Ok(())
}
