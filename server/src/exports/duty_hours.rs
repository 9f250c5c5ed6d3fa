use chrono::NaiveDate;
use uuid::Uuid;

use super::csv_format::{format_label, format_local_time, format_yes_no};
use super::scope::{ExportScope, Member};
use super::streaming::{BATCH_SIZE, Batch, Export};
use crate::duty_hours::DutyRule;
use crate::numbers::{convert_to_hours, format_number};
use crate::pagination::InstantKey;

const DUTY_ENTRY_HEADER: &[&str] = &[
    "Trainee",
    "Start",
    "End",
    "Time zone",
    "Hours",
    "Shift type",
    "Status",
    "Reviewed by",
    "Reviewed at",
    "Rejection reason",
];

const VIOLATION_HEADER: &[&str] = &[
    "Trainee",
    "Rule",
    "First day",
    "Last day",
    "Measured",
    "Limit",
    "Detail",
    "Explanation",
    "Reviewed by",
    "Reviewed at",
    "Resolved",
];

pub fn export_duty_entries(scope: ExportScope) -> Export {
    Export::for_members(DUTY_ENTRY_HEADER, scope, fetch_duty_entries)
}

pub fn export_violations(scope: ExportScope) -> Export {
    Export::for_members(VIOLATION_HEADER, scope, fetch_violations)
}

async fn fetch_duty_entries(
    scope: &ExportScope,
    member: &Member,
    after_key: Option<InstantKey>,
) -> sqlx::Result<Batch<InstantKey>> {
    let (after_start, after_id) = after_key.unwrap_or_default();
    sqlx::query!(
        r#"SELECT id, start_at, end_at, shift_type::text AS "shift_type!", status::text AS "status!",
                  reviewed_at, rejection_reason, reviewed_by
           FROM duty_entries
           WHERE user_id = $1 AND tstzrange($2, $3) @> start_at AND (start_at, id) > ($4, $5)
           ORDER BY start_at, id
           LIMIT $6"#,
        member.id,
        scope.bounds.start,
        scope.bounds.end,
        after_start,
        after_id,
        BATCH_SIZE
    )
    .map(|entry| {
 let cells = vec![
                member.display_name.clone(),
                format_local_time(entry.start_at, scope.time_zone),
                format_local_time(entry.end_at, scope.time_zone),
                scope.time_zone.name().to_owned(),
                format_number(convert_to_hours(entry.end_at - entry.start_at)),
                format_label(&entry.shift_type),
                format_label(&entry.status),
                scope.get_name(entry.reviewed_by),
                format_local_time(entry.reviewed_at, scope.time_zone),
                entry.rejection_reason.unwrap_or_default(),
            ];
 ((entry.start_at, entry.id), cells)
 })
    .fetch_all(&scope.pool)
    .await
    .map(Batch::from)
}

async fn fetch_violations(
    scope: &ExportScope,
    member: &Member,
    after_key: Option<(NaiveDate, Uuid)>,
) -> sqlx::Result<Batch<(NaiveDate, Uuid)>> {
    let (after_date, after_id) = after_key.unwrap_or_default();
    sqlx::query!(
        r#"SELECT id, rule AS "rule: DutyRule", period_start, period_end, measured_value, limit_value,
                  explanation, reviewed_at, is_resolved, reviewed_by
           FROM violations
           WHERE user_id = $1 AND daterange($2, $3, '[]') && daterange(period_start, period_end, '[]')
             AND (period_start, id) > ($4, $5)
           ORDER BY period_start, id
           LIMIT $6"#,
        member.id,
        scope.start_date,
        scope.end_date,
        after_date,
        after_id,
        BATCH_SIZE
    )
    .map(|violation| {
 let cells = vec![
                member.display_name.clone(),
                violation.rule.get_label().to_owned(),
                violation.period_start.to_string(),
                violation.period_end.to_string(),
                format_number(violation.measured_value),
                format_number(violation.limit_value),
                violation.rule.format_detail(violation.measured_value, violation.limit_value),
                violation.explanation.unwrap_or_default(),
                scope.get_name(violation.reviewed_by),
                format_local_time(violation.reviewed_at, scope.time_zone),
                format_yes_no(violation.is_resolved),
            ];
 ((violation.period_start, violation.id), cells)
 })
    .fetch_all(&scope.pool)
    .await
    .map(Batch::from)
}
