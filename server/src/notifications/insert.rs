use itertools::Itertools;
use uuid::Uuid;

use super::{NotificationCategory, NotificationKind};
use crate::changes::Resource;
use crate::database::Transaction;

/// `title` and `body` appear on lock screens and in mail: never log text, answers or comments.
pub struct NewNotification {
    pub user_id: Uuid,
    pub kind: NotificationKind,
    pub record_id: Uuid,
    pub title: String,
    pub body: String,
}

pub async fn insert_notification(
    transaction: &mut Transaction,
    notification: NewNotification,
) -> sqlx::Result<()> {
    insert_notifications(transaction, vec![notification]).await
}

/// Stores the notifications whose recipient is active and has the category on, and publishes a
/// change event to each of those recipients.
pub async fn insert_notifications(
    transaction: &mut Transaction,
    notifications: Vec<NewNotification>,
) -> sqlx::Result<()> {
    if notifications.is_empty() {
        return Ok(());
    }

    let categories = notifications.iter().map(|item| item.kind.get_category()).collect_vec();
    let (user_ids, kinds, record_ids, titles, bodies): (Vec<_>, Vec<_>, Vec<_>, Vec<_>, Vec<_>) =
        notifications
            .into_iter()
            .map(|item| (item.user_id, item.kind, item.record_id, item.title, item.body))
            .multiunzip();

    let recipient_ids = sqlx::query_scalar!(
        "INSERT INTO notifications (user_id, category, kind, record_id, title, body)
         SELECT item.*
         FROM unnest($1::uuid[], $2::notification_category[], $3::text[], $4::uuid[], $5::text[], $6::text[])
             AS item (user_id, category, kind, record_id, title, body)
         JOIN users ON users.id = item.user_id AND users.is_active
         WHERE NOT EXISTS (
             SELECT FROM muted_notification_categories AS muted
             WHERE muted.user_id = item.user_id AND muted.category = item.category
         )
         RETURNING user_id",
        &user_ids,
        categories as Vec<NotificationCategory>,
        kinds as Vec<NotificationKind>,
        &record_ids,
        &titles,
        &bodies
    )
    .fetch_all(&mut **transaction)
    .await?;

    transaction.publish_change_to_users(Resource::Notifications, &recipient_ids);
    Ok(())
}
