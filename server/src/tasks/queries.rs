use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::{Task, TaskCounts, TaskType};
use crate::pagination::{InstantKey, PageRequest};

/// Ordered by due date.
pub async fn list_open_tasks(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    task_type: Option<TaskType>,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<Task>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query_as!(
        Task,
        r#"SELECT id AS "id!", type AS "task_type!: _", title AS "title!", due_at AS "due_at!",
                  completed_at, is_waiting AS "is_waiting!", revision,
                  evaluation_status AS "evaluation_status: _", person_name, question_count
           FROM tasks
           WHERE user_id = $1 AND is_open
             AND (type = $2 OR ($2 IS NULL AND NOT is_waiting))
             AND ($3::timestamptz IS NULL OR (due_at, id) > ($3, $4))
           ORDER BY due_at, id
           LIMIT $5"#,
        user_id,
        task_type as Option<TaskType>,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// Ordered by completion, newest first.
pub async fn list_completed_tasks(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    task_type: Option<TaskType>,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<Task>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query_as!(
        Task,
        r#"SELECT id AS "id!", type AS "task_type!: _", title AS "title!", due_at AS "due_at!",
                  completed_at, is_waiting AS "is_waiting!", revision,
                  evaluation_status AS "evaluation_status: _", person_name, question_count
           FROM tasks
           WHERE user_id = $1 AND is_completed AND coalesce(type = $2, true)
             AND (completed_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY completed_at DESC, id DESC
           LIMIT $5"#,
        user_id,
        task_type as Option<TaskType>,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

pub async fn count_tasks(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<TaskCounts> {
    sqlx::query_as!(
        TaskCounts,
        r#"SELECT count(*) FILTER (WHERE type = 'evaluation') AS "evaluations_to_complete!",
                  count(*) FILTER (WHERE type = 'signature') AS "evaluations_to_sign!",
                  count(*) FILTER (WHERE type = 'quiz') AS "quizzes!",
                  count(*) FILTER (WHERE type = 'learning') AS "learning_assignments!",
                  count(*) FILTER (WHERE type = 'procedure') AS "procedures_pending!",
                  count(*) FILTER (WHERE type = 'patient_log') AS "patient_logs_to_verify!",
                  count(*) FILTER (WHERE NOT is_waiting) AS "open_tasks!",
                  (SELECT count(*) FROM message_recipients WHERE user_id = $1 AND read_at IS NULL)
                      AS "unread_messages!"
           FROM tasks
           WHERE user_id = $1 AND is_open"#,
        user_id
    )
    .fetch_one(executor)
    .await
}
