use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::csv_format::{format_label, format_local_time};
use super::scope::{ExportScope, Member};
use super::streaming::{BATCH_SIZE, Batch, Export};

/// The log's date, creation time and id.
type SortKey = (NaiveDate, DateTime<Utc>, Uuid);

const PROCEDURE_LOG_HEADER: &[&str] = &[
    "Trainee",
    "Date",
    "Procedure",
    "Role",
    "Verified role",
    "Supervisor",
    "Patient age",
    "Notes",
    "Status",
    "Reviewed by",
    "Reviewed at",
    "Rejection reason",
];

const PATIENT_LOG_HEADER: &[&str] = &[
    "Trainee",
    "Date",
    "Setting",
    "Diagnosis",
    "Patient age",
    "Supervisor",
    "Status",
    "Reviewed by",
    "Reviewed at",
    "Rejection reason",
];

pub fn export_procedure_logs(scope: ExportScope) -> Export {
    Export::for_members(PROCEDURE_LOG_HEADER, scope, fetch_procedure_logs)
}

pub fn export_patient_logs(scope: ExportScope) -> Export {
    Export::for_members(PATIENT_LOG_HEADER, scope, fetch_patient_logs)
}

async fn fetch_procedure_logs(
    scope: &ExportScope,
    member: &Member,
    after_key: Option<SortKey>,
) -> sqlx::Result<Batch<SortKey>> {
    let (after_date, after_created_at, after_id) = after_key.unwrap_or_default();
    sqlx::query!(
        r#"SELECT id, date, created_at, procedure_type_id, role::text AS "role!",
                  verified_role::text, age_band::text, notes, status::text AS "status!",
                  reviewed_at, rejection_reason,
                  supervisor_id, reviewed_by
           FROM procedure_logs
           WHERE user_id = $1 AND daterange($2, $3, '[]') @> date
             AND (date, created_at, id) > ($4, $5, $6)
           ORDER BY date, created_at, id
           LIMIT $7"#,
        member.id,
        scope.start_date,
        scope.end_date,
        after_date,
        after_created_at,
        after_id,
        BATCH_SIZE
    )
    .map(|log| {
        let cells = vec![
            member.display_name.clone(),
            log.date.to_string(),
            scope.get_name(log.procedure_type_id),
            format_label(&log.role),
            format_label(&log.verified_role.unwrap_or_default()),
            scope.get_name(log.supervisor_id),
            format_label(&log.age_band.unwrap_or_default()),
            log.notes,
            format_label(&log.status),
            scope.get_name(log.reviewed_by),
            format_local_time(log.reviewed_at, scope.time_zone),
            log.rejection_reason.unwrap_or_default(),
        ];
        ((log.date, log.created_at, log.id), cells)
    })
    .fetch_all(&scope.pool)
    .await
    .map(Batch::from)
}

async fn fetch_patient_logs(
    scope: &ExportScope,
    member: &Member,
    after_key: Option<SortKey>,
) -> sqlx::Result<Batch<SortKey>> {
    let (after_date, after_created_at, after_id) = after_key.unwrap_or_default();
    sqlx::query!(
        r#"SELECT id, date, created_at, setting::text AS "setting!", diagnosis,
                  age_band::text AS "age_band!", status::text AS "status!", reviewed_at, rejection_reason,
                  supervisor_id, reviewed_by
           FROM patient_logs
           WHERE user_id = $1 AND daterange($2, $3, '[]') @> date
             AND (date, created_at, id) > ($4, $5, $6)
           ORDER BY date, created_at, id
           LIMIT $7"#,
        member.id,
        scope.start_date,
        scope.end_date,
        after_date,
        after_created_at,
        after_id,
        BATCH_SIZE
    )
    .map(|log| {
 let cells = vec![
                member.display_name.clone(),
                log.date.to_string(),
                format_label(&log.setting),
                log.diagnosis,
                format_label(&log.age_band),
                scope.get_name(log.supervisor_id),
                format_label(&log.status),
                scope.get_name(log.reviewed_by),
                format_local_time(log.reviewed_at, scope.time_zone),
                log.rejection_reason.unwrap_or_default(),
            ];
 ((log.date, log.created_at, log.id), cells)
 })
    .fetch_all(&scope.pool)
    .await
    .map(Batch::from)
}
