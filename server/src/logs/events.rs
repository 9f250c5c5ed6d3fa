//! The change events and notifications that follow a change to a log.

use itertools::Itertools;
use uuid::Uuid;

use super::headers::LogHeader;
use super::models::LogType;
use crate::auth::CurrentUser;
use crate::database::Transaction;
use crate::notifications::{
    NewNotification, NotificationKind, insert_notification, insert_notifications,
};
use crate::verification::VerificationStatus;

pub fn publish_change(transaction: &mut Transaction, log_type: LogType, log: &LogHeader) {
    transaction.publish_owned_change(log_type.get_resource(), log.user_id, log.program_id);
    transaction.publish_change_to_users(log_type.get_resource(), log.supervisor_id.as_slice());
}

pub async fn notify_supervisor(
    transaction: &mut Transaction,
    owner: &CurrentUser,
    log_type: LogType,
    log_id: Uuid,
    supervisor_id: Uuid,
) -> sqlx::Result<()> {
    let kind = match log_type {
        LogType::Procedure => NotificationKind::ProcedureToVerify,
        LogType::PatientLog => NotificationKind::PatientLogToVerify,
    };
    let notification = NewNotification {
        user_id: supervisor_id,
        kind,
        record_id: log_id,
        title: format!("{} to verify", format_log_count(log_type, 1)),
        body: format!("Logged by {}", owner.display_name),
    };
    insert_notification(transaction, notification).await
}

/// Sends each owner one notification, however many of their `logs` reached `status`.
pub async fn notify_owners(
    transaction: &mut Transaction,
    reviewer: &CurrentUser,
    log_type: LogType,
    logs: &[LogHeader],
    status: VerificationStatus,
) -> sqlx::Result<()> {
    use NotificationKind::*;
    use VerificationStatus::*;

    let (kind, outcome) = match (log_type, status) {
        (_, Pending) => return Ok(()),
        (LogType::Procedure, Verified) => (ProcedureVerified, "verified"),
        (LogType::Procedure, Rejected) => (ProcedureRejected, "rejected"),
        (LogType::PatientLog, Verified) => (PatientLogVerified, "verified"),
        (LogType::PatientLog, Rejected) => (PatientLogRejected, "rejected"),
    };

    let logs_by_owner = logs.iter().into_group_map_by(|log| log.user_id);
    let notifications = logs_by_owner.into_iter().map(|(user_id, owned_logs)| NewNotification {
        user_id,
        kind,
        record_id: owned_logs[0].id,
        title: format!("{} {outcome}", format_log_count(log_type, owned_logs.len())),
        body: format!("Reviewed by {}", reviewer.display_name),
    });
    insert_notifications(transaction, notifications.collect()).await
}

fn format_log_count(log_type: LogType, log_count: usize) -> String {
    match (log_type, log_count) {
        (LogType::Procedure, 1) => "Procedure".to_owned(),
        (LogType::Procedure, _) => format!("{log_count} procedures"),
        (LogType::PatientLog, 1) => "Patient log".to_owned(),
        (LogType::PatientLog, _) => format!("{log_count} patient logs"),
    }
}
