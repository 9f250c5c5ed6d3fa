//! The daily digest, and the mail of an administrator's reminder.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::outbox::{self, MailKind, NewMail};
use super::recipients::{Recipient, list_recipients};
use super::text::{collapse_whitespace, format_section};
use crate::config::Config;
use crate::notifications::open_tasks::OpenTask;

/// After this time, "due today" would be wrong.
const MAIL_LIFETIME: TimeDelta = TimeDelta::hours(16);

struct Section<'a> {
    heading: &'a str,
    items_by_user_id: HashMap<Uuid, Vec<String>>,
}

/// Queues a digest for those of `user_ids` who have one of `due_tasks`, or something unread that
/// arrived after `last_digest_at`.
pub async fn queue_digests(
    connection: &mut PgConnection,
    config: &Config,
    user_ids: &[Uuid],
    due_tasks: &[OpenTask],
    last_digest_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let recipients = list_recipients(connection, config, user_ids).await?;
    let unread_items = list_unread_items(connection, user_ids, due_tasks, last_digest_at).await?;
    let sections = [
        Section { heading: "To do:", items_by_user_id: format_task_items(due_tasks) },
        Section { heading: "Unread:", items_by_user_id: unread_items },
    ];

    let mails = build_mails("Your daily Precepta summary", &recipients, &sections);
    outbox::insert_mails(connection, MailKind::Digest, Utc::now() + MAIL_LIFETIME, mails).await
}

pub async fn queue_reminder_mails(
    connection: &mut PgConnection,
    config: &Config,
    sender_name: &str,
    tasks: &[OpenTask],
) -> sqlx::Result<()> {
    let user_ids = tasks.iter().map(|task| task.user_id).collect_vec();
    let recipients = list_recipients(connection, config, &user_ids).await?;
    let heading = format!("{sender_name} asks you to complete:");
    let sections = [Section { heading: &heading, items_by_user_id: format_task_items(tasks) }];

    let mails = build_mails("A reminder from your program", &recipients, &sections);
    outbox::insert_mails(connection, MailKind::Reminder, Utc::now() + MAIL_LIFETIME, mails).await
}

/// Describes the newest unread notification about each record that is not one of `due_tasks`.
async fn list_unread_items(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    due_tasks: &[OpenTask],
    created_after: DateTime<Utc>,
) -> sqlx::Result<HashMap<Uuid, Vec<String>>> {
    let (task_user_ids, task_ids): (Vec<_>, Vec<_>) =
        due_tasks.iter().map(|task| (task.user_id, task.id)).unzip();
    let rows = sqlx::query!(
        "SELECT DISTINCT ON (user_id, category, record_id) user_id, title, body
         FROM notifications
         WHERE user_id = ANY($1) AND read_at IS NULL AND created_at > $2
           AND (user_id, record_id) NOT IN (SELECT * FROM unnest($3::uuid[], $4::uuid[]))
         ORDER BY user_id, category, record_id, created_at DESC",
        user_ids,
        created_after,
        &task_user_ids,
        &task_ids
    )
    .fetch_all(connection)
    .await?;

    let items = rows.iter().map(|row| (row.user_id, format!("{}: {}", row.title, row.body)));
    Ok(items.into_group_map())
}

fn format_task_items(tasks: &[OpenTask]) -> HashMap<Uuid, Vec<String>> {
    let format_item = |task: &OpenTask| format!("{}: {}", task.format_title(), task.description);
    tasks.iter().map(|task| (task.user_id, format_item(task))).into_group_map()
}

/// Leaves out recipients who have no item in any of `sections`.
fn build_mails(
    subject: &'static str,
    recipients: &[Recipient],
    sections: &[Section],
) -> Vec<NewMail> {
    recipients.iter().filter_map(|recipient| build_mail(subject, recipient, sections)).collect()
}

fn build_mail(
    subject: &'static str,
    recipient: &Recipient,
    sections: &[Section],
) -> Option<NewMail> {
    let content = sections
        .iter()
        .filter_map(|section| {
            let items = section.items_by_user_id.get(&recipient.id)?;
            Some(format_section(section.heading, items))
        })
        .join("\n\n");
    if content.is_empty() {
        return None;
    }

    let body = format!(
        "Hello {},\n\n\
         {content}\n\n\
         Open the Precepta app to take care of these. You can choose what we tell you about in \
         its notification settings.\n",
        collapse_whitespace(&recipient.display_name)
    );
    Some(NewMail { user_id: recipient.id, subject, body })
}
