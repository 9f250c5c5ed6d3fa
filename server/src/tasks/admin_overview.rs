use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::auth::AdminUser;
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult};

/// The figures on the Admin tab. None counts a record about the caller.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminOverview {
    inbox_count: i64,
    flagged_count: i64,
    outstanding_count: i64,
    overdue_count: i64,
    open_violation_count: i64,
    pending_duty_entry_count: i64,
    pending_log_count: i64,
    other_member_count: i64,
    trainee_count: i64,
    faculty_count: i64,
    form_count: i64,
    quiz_count: i64,
    procedure_type_count: i64,
    subcompetency_count: i64,
    open_learning_count: i64,
    /// Conferences that end within the next seven days.
    upcoming_conference_count: i64,
    /// The end of the program's last schedule entry.
    schedule_end: Option<DateTime<Utc>>,
}

/// Returns the figures on the Admin tab.
#[utoipa::path(tag = "tasks", responses((status = OK, body = AdminOverview), ApiError))]
#[get("/admin/overview")]
pub async fn get_admin_overview(
    admin: AdminUser,
    database: Data<Database>,
) -> ApiResult<Json<AdminOverview>> {
    Ok(Json(load_overview(&database.pool, &admin).await?))
}

async fn load_overview(pool: &Pool, admin: &AdminUser) -> sqlx::Result<AdminOverview> {
    sqlx::query_as!(
        AdminOverview,
        r#"WITH members AS (
               SELECT id, roles, is_active FROM users WHERE program_id = $1
           ), other_members AS (
               SELECT id FROM members WHERE id <> $2
           ), reviewable AS NOT MATERIALIZED (
               SELECT * FROM evaluations WHERE program_id = $1 AND subject_id IS DISTINCT FROM $2
           )
           SELECT
               (SELECT count(*) FROM reviewable
                WHERE status = 'signed' OR (status = 'submitted' AND NOT requires_subject_signature)
               ) AS "inbox_count!",
               (SELECT count(*) FROM reviewable
                WHERE flag_comment IS NOT NULL AND status IN ('submitted', 'signed', 'acknowledged')
               ) AS "flagged_count!",
               (SELECT count(*) FROM reviewable
                WHERE status IN ('assigned', 'draft', 'returned')
               ) AS "outstanding_count!",
               (SELECT count(*) FROM reviewable
                WHERE status IN ('assigned', 'draft', 'returned') AND due_at < now()
               ) AS "overdue_count!",
               (SELECT count(*) FROM violations
                WHERE user_id = ANY(ARRAY(TABLE other_members)) AND reviewed_at IS NULL
               ) AS "open_violation_count!",
               (SELECT count(*) FROM duty_entries
                WHERE user_id = ANY(ARRAY(TABLE other_members)) AND status = 'pending'
               ) AS "pending_duty_entry_count!",
               (SELECT count(*) FROM procedure_logs
                WHERE user_id = ANY(ARRAY(TABLE other_members)) AND status = 'pending'
               ) + (SELECT count(*) FROM patient_logs
                WHERE user_id = ANY(ARRAY(TABLE other_members)) AND status = 'pending'
               ) AS "pending_log_count!",
               (SELECT count(*) FROM other_members) AS "other_member_count!",
               (SELECT count(*) FROM members WHERE is_active AND 'trainee' = ANY(roles)) AS "trainee_count!",
               (SELECT count(*) FROM members WHERE is_active AND 'faculty' = ANY(roles)) AS "faculty_count!",
               (SELECT count(*) FROM templates
                WHERE program_id = $1 AND NOT is_archived AND kind <> 'quiz'
               ) AS "form_count!",
               (SELECT count(*) FROM templates
                WHERE program_id = $1 AND NOT is_archived AND kind = 'quiz'
               ) AS "quiz_count!",
               (SELECT count(*) FROM procedure_types
                WHERE program_id = $1 AND NOT is_archived
               ) AS "procedure_type_count!",
               (SELECT count(*) FROM subcompetencies
                WHERE program_id = $1 AND NOT is_archived
               ) AS "subcompetency_count!",
               (SELECT count(*) FROM learning_materials AS material
                WHERE program_id = $1 AND EXISTS (
                    SELECT FROM learning_assignments
                    WHERE material_id = material.id AND user_id <> $2 AND completed_at IS NULL
                )
               ) AS "open_learning_count!",
               (SELECT count(*) FROM conferences
                WHERE program_id = $1 AND NOT is_cancelled
                  AND end_at BETWEEN now() AND now() + interval '7 days'
               ) AS "upcoming_conference_count!",
               (SELECT max(end_at) FROM schedule_entries WHERE program_id = $1) AS schedule_end"#,
        admin.program_id,
        admin.id
    )
    .fetch_one(pool)
    .await
}
