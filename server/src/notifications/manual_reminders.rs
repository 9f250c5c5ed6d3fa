//! The reminder that an administrator sends for outstanding assignments.

use std::collections::HashSet;

use actix_web::post;
use actix_web::web::{Data, Json};
use chrono::Utc;
use garde::Validate;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::insert_notifications;
use super::open_tasks::{OpenTask, list_open_tasks};
use super::reminders::build_reminders;
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::config::Config;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::mail::queue_reminder_mails;
use crate::tasks::TaskType;
use crate::validation::{ValidJson, validate_ids};

const REPEAT_INTERVAL_HOURS: i32 = 4;

/// The ids of a user and of the record that is assigned to them.
type AssignmentKey = (Uuid, Uuid);

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ReminderType {
    #[default]
    Evaluation,
    Quiz,
    Learning,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReminderRequest {
    /// `evaluation` by default.
    #[serde(rename = "type", default)]
    #[garde(skip)]
    reminder_type: ReminderType,
    /// Limits the reminder to these tasks. Ids that are not outstanding are ignored.
    #[garde(inner(custom(validate_ids)))]
    ids: Option<Vec<Uuid>>,
    #[serde(default)]
    #[garde(skip)]
    is_overdue_only: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReminderResult {
    reminded_count: usize,
    /// People who were reminded in the last four hours, or have the category off.
    skipped_count: usize,
}

/// Reminds people of the outstanding assignments of the caller's program.
#[utoipa::path(tag = "notifications", request_body = ReminderRequest, responses((status = OK, body = ReminderResult), ApiError))]
#[post("/admin/reminders")]
pub async fn send_reminders(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    request: ValidJson<ReminderRequest>,
) -> ApiResult<Json<ReminderResult>> {
    let mut transaction = database.begin().await?;
    let outstanding_keys = list_outstanding_keys(&mut transaction, &admin, &request).await?;
    let assignee_ids = outstanding_keys.iter().map(|(user_id, _)| *user_id).unique().collect_vec();

    let mut tasks =
        list_open_tasks(&mut transaction, &assignee_ids, Utc::now(), admin.time_zone).await?;
    tasks.retain(|task| outstanding_keys.contains(&(task.user_id, task.id)));
    let claimed_keys = claim_reminders(&mut transaction, &tasks).await?;
    tasks.retain(|task| claimed_keys.contains(&(task.user_id, task.id)));
    let reminded_ids = tasks.iter().map(|task| task.user_id).unique().collect_vec();

    audit::insert_events(&mut transaction, &admin, Action::SendReminder, &reminded_ids).await?;
    insert_notifications(&mut transaction, build_reminders(&tasks)).await?;
    queue_reminder_mails(&mut transaction, &config, &admin.display_name, &tasks).await?;
    transaction.commit().await?;

    Ok(Json(ReminderResult {
        reminded_count: reminded_ids.len(),
        skipped_count: assignee_ids.len() - reminded_ids.len(),
    }))
}

/// Leaves out the administrator's own assignments, and evaluations about them.
async fn list_outstanding_keys(
    connection: &mut PgConnection,
    admin: &AdminUser,
    request: &ReminderRequest,
) -> sqlx::Result<HashSet<AssignmentKey>> {
    let task_type = match request.reminder_type {
        ReminderType::Evaluation => TaskType::Evaluation,
        ReminderType::Quiz => TaskType::Quiz,
        ReminderType::Learning => TaskType::Learning,
    };
    let rows = sqlx::query!(
        r#"SELECT assignment.user_id AS "user_id!", assignment.id AS "id!"
           FROM (
               SELECT 'evaluation'::task_type AS type, id, evaluator_id AS user_id, due_at
               FROM evaluations
               WHERE program_id = $1 AND status IN ('assigned', 'draft', 'returned')
                 AND subject_id IS DISTINCT FROM $2
               UNION ALL
               SELECT 'quiz', id, user_id, due_at
               FROM quiz_attempts
               WHERE program_id = $1 AND submitted_at IS NULL
               UNION ALL
               SELECT 'learning', learning_assignments.id, user_id, due_at
               FROM learning_assignments
               JOIN learning_materials ON learning_materials.id = material_id
               WHERE program_id = $1 AND completed_at IS NULL
           ) AS assignment
           JOIN users ON users.id = assignment.user_id
           WHERE users.is_active AND users.id <> $2 AND assignment.type = $3
             AND (assignment.id = ANY($4) OR $4 IS NULL) AND (NOT $5 OR assignment.due_at < now())"#,
        admin.program_id,
        admin.id,
        task_type as TaskType,
        request.ids.as_deref(),
        request.is_overdue_only
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.iter().map(|row| (row.user_id, row.id)).collect())
}

/// Records a reminder for those of `tasks` that have had none recently, and returns their keys.
async fn claim_reminders(
    connection: &mut PgConnection,
    tasks: &[OpenTask],
) -> sqlx::Result<HashSet<AssignmentKey>> {
    let (user_ids, record_ids): (Vec<_>, Vec<_>) =
        tasks.iter().map(|task| (task.user_id, task.id)).unzip();
    let rows = sqlx::query!(
        "INSERT INTO manual_reminders AS reminder (user_id, record_id, expires_at)
         SELECT task.*, now() + make_interval(hours => $3)
         FROM unnest($1::uuid[], $2::uuid[]) AS task
         ON CONFLICT (user_id, record_id) DO UPDATE
         SET expires_at = excluded.expires_at
         WHERE reminder.expires_at <= now()
         RETURNING user_id, record_id",
        &user_ids,
        &record_ids,
        REPEAT_INTERVAL_HOURS
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.iter().map(|row| (row.user_id, row.record_id)).collect())
}
