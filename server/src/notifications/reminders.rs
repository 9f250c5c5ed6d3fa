//! When a task is reminded of, and what the reminder says.

use itertools::Itertools;

use super::NewNotification;
use super::open_tasks::OpenTask;

pub const ADVANCE_NOTICE_DAYS: i64 = 3;
const OVERDUE_INTERVAL_DAYS: i64 = 7;

/// Tells whether one of the last `elapsed_day_count` days, today included, is a reminder day.
/// The count is above 1 after missed runs.
pub fn is_reminder_due(days_until_due: i64, elapsed_day_count: i64) -> bool {
    (days_until_due..days_until_due + elapsed_day_count).any(is_reminder_day)
}

fn is_reminder_day(days_until_due: i64) -> bool {
    let overdue_day_count = -days_until_due;
    matches!(days_until_due, 0 | ADVANCE_NOTICE_DAYS)
        || overdue_day_count % OVERDUE_INTERVAL_DAYS == 1
}

/// Builds one notification per user and type of task. It opens the first of their `tasks`.
pub fn build_reminders<'a>(tasks: impl IntoIterator<Item = &'a OpenTask>) -> Vec<NewNotification> {
    let task_groups = tasks.into_iter().into_group_map_by(|task| (task.user_id, task.type_label));
    task_groups.values().map(|group| build_reminder(group[0], group.len() - 1)).collect()
}

fn build_reminder(task: &OpenTask, other_task_count: usize) -> NewNotification {
    let body = match other_task_count {
        0 => task.description.clone(),
        _ => format!("{}, and {other_task_count} more", task.description),
    };
    NewNotification {
        user_id: task.user_id,
        kind: task.reminder_kind,
        record_id: task.id,
        title: task.format_title(),
        body,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reminds_before_the_due_date_on_it_and_weekly_from_the_next_day() {
        let reminder_days = (-20..20).rev().filter(|days| is_reminder_due(*days, 1)).collect_vec();

        assert_eq!(reminder_days, [3, 0, -1, -8, -15]);
    }

    #[test]
    fn catches_up_on_a_reminder_day_without_a_run() {
        assert!(is_reminder_due(2, 2));
    }
}
