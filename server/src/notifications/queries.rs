use sqlx::PgExecutor;
use uuid::Uuid;

use super::Notification;
use crate::changes::{Audience, Resource};
use crate::database::Transaction;
use crate::pagination::{InstantKey, PageRequest};

pub enum NotificationSelection {
    All,
    /// Those about the record with this id.
    Record(Uuid),
}

/// Newest first.
pub async fn list_notifications(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<Notification>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query_as!(
        Notification,
        r#"SELECT id, user_id, category AS "category: _", kind AS "kind: _", record_id, title, body,
                  created_at, read_at
           FROM notifications
           WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
           ORDER BY created_at DESC, id DESC
           LIMIT $4"#,
        user_id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

pub async fn count_unread_notifications(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM notifications
           WHERE user_id = $1 AND read_at IS NULL"#,
        user_id
    )
    .fetch_one(executor)
    .await
}

pub async fn find_record_id(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    notification_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT record_id
         FROM notifications
         WHERE id = $1 AND user_id = $2",
        notification_id,
        user_id
    )
    .fetch_optional(executor)
    .await
}

pub async fn mark_notifications_read(
    transaction: &mut Transaction,
    user_id: Uuid,
    selection: NotificationSelection,
) -> sqlx::Result<()> {
    let record_id = match selection {
        NotificationSelection::All => None,
        NotificationSelection::Record(id) => Some(id),
    };
    let result = sqlx::query!(
        "UPDATE notifications
         SET read_at = now()
         WHERE user_id = $1 AND read_at IS NULL AND (record_id = $2 OR $2 IS NULL)",
        user_id,
        record_id
    )
    .execute(&mut **transaction)
    .await?;

    if result.rows_affected() > 0 {
        transaction.publish_change(Resource::Notifications, Audience::User(user_id));
    }
    Ok(())
}
