//! The open tasks that reminders and digests are about.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{NotificationCategory, NotificationKind};
use crate::tasks::TaskType;
use crate::time_zones::get_local_date;

pub struct OpenTask {
    pub id: Uuid,
    pub user_id: Uuid,
    pub reminder_kind: NotificationKind,
    /// What the user calls it, such as "Quiz".
    pub type_label: &'static str,
    /// The title, and the name of the other person involved.
    pub description: String,
    /// In calendar days; negative once the due date has passed.
    pub days_until_due: i64,
}

impl OpenTask {
    pub fn format_title(&self) -> String {
        let label = self.type_label;
        match self.days_until_due {
            ..0 => format!("{label} overdue"),
            0 => format!("{label} due today"),
            1 => format!("{label} due tomorrow"),
            day_count => format!("{label} due in {day_count} days"),
        }
    }
}

/// Lists the tasks of `user_ids` by due date, without those of a category that their user muted.
pub async fn list_open_tasks(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    now: DateTime<Utc>,
    time_zone: Tz,
) -> sqlx::Result<Vec<OpenTask>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", user_id AS "user_id!", type AS "task_type!: TaskType",
                  due_at AS "due_at!", concat_ws(' · ', title, person_name) AS "description!",
                  (SELECT kind = 'cme' FROM evaluations WHERE id = tasks.id) IS TRUE AS "is_cme!",
                  ARRAY(SELECT category FROM muted_notification_categories
                        WHERE user_id = tasks.user_id)
                      AS "muted_categories!: Vec<NotificationCategory>"
           FROM tasks
           WHERE user_id = ANY($1) AND is_open AND NOT is_waiting
           ORDER BY due_at, id"#,
        user_ids
    )
    .fetch_all(connection)
    .await?;

    let today = get_local_date(now, time_zone);
    let tasks = rows.into_iter().filter_map(|row| {
        let (reminder_kind, type_label) = classify_task(row.task_type, row.is_cme);
        let is_muted = row.muted_categories.contains(&reminder_kind.get_category());
        (!is_muted).then(|| OpenTask {
            id: row.id,
            user_id: row.user_id,
            reminder_kind,
            type_label,
            description: row.description,
            days_until_due: (get_local_date(row.due_at, time_zone) - today).num_days(),
        })
    });
    Ok(tasks.collect())
}

fn classify_task(task_type: TaskType, is_cme: bool) -> (NotificationKind, &'static str) {
    match task_type {
        TaskType::Evaluation if is_cme => (NotificationKind::CmeDue, "CME evaluation"),
        TaskType::Evaluation => (NotificationKind::EvaluationDue, "Evaluation"),
        TaskType::Signature => (NotificationKind::EvaluationReadyToSign, "Signature"),
        TaskType::Quiz => (NotificationKind::QuizDue, "Quiz"),
        TaskType::Learning => (NotificationKind::LearningDue, "Learning assignment"),
        TaskType::Procedure => (NotificationKind::ProcedureToVerify, "Procedure verification"),
        TaskType::PatientLog => (NotificationKind::PatientLogToVerify, "Patient log verification"),
    }
}
