use chrono::NaiveDate;
use itertools::Itertools;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Violation, ViolationFilter, ViolationWrite};
use crate::auth::CurrentUser;
use crate::duty_hours::rules::{DutyRule, Finding};
use crate::error::{ApiError, ApiResult};
use crate::pagination::PageRequest;

/// Finds those of `ids` that the caller owns or administers, newest first.
pub async fn find_readable_violations(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Violation>> {
    sqlx::query!(
        r#"SELECT violations.id, user_id, owner.display_name, owner.pgy_level,
                  rule AS "rule: DutyRule", period_start, period_end, start_at, end_at,
                  measured_value, limit_value, explanation, reviewed_at, reviewed_value, is_resolved,
                  (SELECT display_name FROM users WHERE id = reviewed_by) AS reviewer_name
           FROM violations
           JOIN users AS owner ON owner.id = user_id
           WHERE violations.id = ANY($1) AND (user_id = $2 OR owner.program_id = $3)
           ORDER BY period_start DESC, violations.id DESC"#,
        ids,
        caller.id,
        caller.get_administered_program_id()
    )
    .map(|row| Violation {
        id: row.id,
        user_id: row.user_id,
        user_name: row.display_name,
        pgy_level: row.pgy_level,
        finding: Finding {
            rule: row.rule,
            period_start: row.period_start,
            period_end: row.period_end,
            start: row.start_at,
            end: row.end_at,
            measured_value: row.measured_value,
            limit_value: row.limit_value,
        },
        detail: row.rule.format_detail(row.measured_value, row.limit_value),
        explanation: row.explanation,
        reviewed: row.reviewed_at.is_some(),
        reviewer_name: row.reviewer_name,
        reviewed_at: row.reviewed_at,
        reviewed_value: row.reviewed_value,
        is_resolved: row.is_resolved,
    })
    .fetch_all(executor)
    .await
}

pub async fn get_violation(
    executor: impl PgExecutor<'_>,
    caller: &CurrentUser,
    id: Uuid,
) -> ApiResult<Violation> {
    let violation = find_readable_violations(executor, caller, &[id]).await?.pop();
    violation.ok_or_else(|| ApiError::not_found("violation", id))
}

/// Lists the violations in the caller's program that they may read, newest first.
pub async fn list_violations(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    excluded_user_id: Option<Uuid>,
    filter: &ViolationFilter,
    page: &PageRequest<(NaiveDate, Uuid)>,
) -> sqlx::Result<Vec<Violation>> {
    let (cursor_date, cursor_id) = page.cursor.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id
         FROM violations
         WHERE user_id = ANY(ARRAY(
                 SELECT id FROM users
                 WHERE program_id = $1 AND id IS DISTINCT FROM $2 AND ($3::uuid IS NULL OR id = $3)
               ))
           AND ($4::duty_rule IS NULL OR rule = $4)
           AND ($5::boolean IS NULL OR (reviewed_at IS NOT NULL) = $5)
           AND ($6::date IS NULL OR (period_start, id) < ($6, $7))
         ORDER BY period_start DESC, id DESC
         LIMIT $8",
        caller.program_id,
        excluded_user_id,
        filter.user_id,
        filter.rule as Option<DutyRule>,
        filter.reviewed,
        cursor_date,
        cursor_id,
        page.row_limit
    )
    .fetch_all(&mut *connection)
    .await?;
    find_readable_violations(connection, caller, &ids).await
}

/// Lists every violation of `owner_id`, who is the caller or someone whom the caller administers.
pub async fn list_user_violations(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Violation>> {
    let filter = ViolationFilter { user_id: Some(owner_id), ..Default::default() };
    let all_rows = PageRequest { cursor: None, row_limit: i64::MAX };
    list_violations(connection, caller, None, &filter, &all_rows).await
}

pub async fn set_explanation(
    connection: &mut PgConnection,
    id: Uuid,
    explanation: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE violations
         SET explanation = $2
         WHERE id = $1",
        id,
        explanation
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_reviewed(
    connection: &mut PgConnection,
    id: Uuid,
    reviewer_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE violations
         SET reviewed_by = $2, reviewed_at = now(), reviewed_value = measured_value
         WHERE id = $1",
        id,
        reviewer_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn clear_reviews(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE violations
         SET reviewed_by = NULL, reviewed_at = NULL, reviewed_value = NULL
         WHERE id = ANY($1) AND reviewed_at IS NOT NULL",
        ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn upsert_violations(
    connection: &mut PgConnection,
    user_id: Uuid,
    writes: &[ViolationWrite],
) -> sqlx::Result<()> {
    let findings = writes.iter().map(|write| write.finding).collect_vec();
    sqlx::query!(
        "INSERT INTO violations (user_id, id, rule, period_start, period_end, start_at, end_at,
                                 measured_value, limit_value)
         SELECT $1, finding.*
         FROM unnest($2::uuid[], $3::duty_rule[], $4::date[], $5::date[], $6::timestamptz[],
                     $7::timestamptz[], $8::float8[], $9::float8[]) AS finding
         ON CONFLICT (id) DO UPDATE
         SET period_start = excluded.period_start, period_end = excluded.period_end,
             start_at = excluded.start_at, end_at = excluded.end_at,
             measured_value = excluded.measured_value, limit_value = excluded.limit_value,
             is_resolved = false",
        user_id,
        &writes.iter().map(|write| write.id).collect_vec(),
        findings.iter().map(|finding| finding.rule).collect_vec() as Vec<DutyRule>,
        &findings.iter().map(|finding| finding.period_start).collect_vec(),
        &findings.iter().map(|finding| finding.period_end).collect_vec(),
        &findings.iter().map(|finding| finding.start).collect_vec(),
        &findings.iter().map(|finding| finding.end).collect_vec(),
        &findings.iter().map(|finding| finding.measured_value).collect_vec(),
        &findings.iter().map(|finding| finding.limit_value).collect_vec()
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes those of `ids` that are unreviewed, and marks the others as resolved.
pub async fn resolve_violations(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM violations
             WHERE id = ANY($1) AND reviewed_at IS NULL
         )
         UPDATE violations
         SET is_resolved = true
         WHERE id = ANY($1) AND reviewed_at IS NOT NULL",
        ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
