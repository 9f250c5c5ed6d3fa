//! Stores a message, and tells its recipients.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{NewMessage, Thread};
use super::rules::{self, Addressees};
use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::Transaction;
use crate::error::ApiResult;
use crate::notifications::{NewNotification, NotificationKind, insert_notifications};

/// Does nothing if a message with the id of `message` exists already.
pub async fn deliver_message(
    transaction: &mut Transaction,
    sender: &CurrentUser,
    thread: &Thread,
    message: &NewMessage,
) -> ApiResult<()> {
    let addressees = rules::resolve_addressees(thread, sender.id, message.to_id)?;

    lock_thread(transaction, thread.id).await?;
    if !insert_message(transaction, sender.id, thread.id, message, &addressees).await? {
        return Ok(());
    }

    let notifications = addressees.user_ids.iter().map(|user_id| NewNotification {
        user_id: *user_id,
        kind: NotificationKind::MessageReceived,
        record_id: thread.id,
        title: format!("Message from {}", sender.display_name),
        body: thread.subject.clone(),
    });
    insert_notifications(transaction, notifications.collect()).await?;

    transaction.publish_change_to_users(Resource::Messages, &addressees.user_ids);
    transaction.publish_change_to_users(Resource::Messages, &[sender.id]);
    Ok(())
}

async fn lock_thread(connection: &mut PgConnection, thread_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id
         FROM threads
         WHERE id = $1
         FOR NO KEY UPDATE",
        thread_id
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}

async fn insert_message(
    connection: &mut PgConnection,
    sender_id: Uuid,
    thread_id: Uuid,
    message: &NewMessage,
    addressees: &Addressees,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "WITH message AS (
             INSERT INTO messages (id, thread_id, from_id, to_id, body)
             VALUES ($1, $2, $3, $4, $5)
             ON CONFLICT (id) DO NOTHING
             RETURNING id, thread_id, from_id, sent_at
         ), recipients AS (
             INSERT INTO message_recipients (message_id, user_id)
             SELECT id, unnest($6::uuid[])
             FROM message
         )
         INSERT INTO inbox_entries (thread_id, user_id, last_message_id, last_sent_at)
         SELECT thread_id, unnest($6 || from_id), id, sent_at
         FROM message
         ON CONFLICT (thread_id, user_id) DO UPDATE
         SET last_message_id = excluded.last_message_id, last_sent_at = excluded.last_sent_at",
        message.id,
        thread_id,
        sender_id,
        addressees.to_id,
        message.body.trim(),
        &addressees.user_ids
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}
