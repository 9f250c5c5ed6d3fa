use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Correspondent, Message, NewThread, Thread, ThreadSummary};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{InstantKey, PageRequest};
use crate::users::directory::find_people;

const PREVIEW_LENGTH: i32 = 160;

/// Returns false if a thread with this id exists already.
pub async fn insert_thread(
    connection: &mut PgConnection,
    author_id: Uuid,
    thread: &NewThread,
    recipient_ids: &[Uuid],
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO threads (id, author_id, subject, recipient_ids)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO NOTHING",
        thread.id,
        author_id,
        thread.subject.trim(),
        recipient_ids
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Fails with 404 unless `user` is the author or a recipient.
pub async fn get_thread(
    connection: &mut PgConnection,
    user: &CurrentUser,
    thread_id: Uuid,
) -> ApiResult<Thread> {
    let row = sqlx::query!(
        "SELECT subject, author_id, recipient_ids
         FROM threads
         WHERE id = $1 AND (author_id = $2 OR $2 = ANY(recipient_ids))",
        thread_id,
        user.id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("thread", thread_id))?;

    let recipient_count = row.recipient_ids.len();
    let correspondent_ids =
        if row.author_id == user.id { row.recipient_ids } else { vec![row.author_id] };
    let correspondents = find_people(connection, user, &correspondent_ids)
        .await?
        .into_iter()
        .map(|person| Correspondent {
            id: person.id,
            display_name: person.display_name,
            is_active: person.is_active,
        })
        .collect();

    Ok(Thread {
        id: thread_id,
        subject: row.subject,
        author_id: row.author_id,
        recipient_count,
        correspondents,
    })
}

/// Ordered by the newest message that the user can read.
pub async fn list_threads(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    is_unread_only: bool,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<ThreadSummary>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query_as!(
        ThreadSummary,
        r#"WITH unread AS MATERIALIZED (
               SELECT messages.thread_id, count(*) AS message_count
               FROM message_recipients AS recipient
               JOIN messages ON messages.id = recipient.message_id
               WHERE recipient.user_id = $1 AND recipient.read_at IS NULL
               GROUP BY messages.thread_id
           )
           SELECT threads.id, threads.subject, threads.author_id,
                  (SELECT display_name FROM users
                   WHERE id = coalesce(nullif(threads.author_id, $1), threads.recipient_ids[1]))
                      AS "correspondent_name!",
                  cardinality(threads.recipient_ids) AS "recipient_count!",
                  coalesce(unread.message_count, 0) AS "unread_count!",
                  messages.from_id AS last_from_id,
                  (SELECT display_name FROM users WHERE id = messages.from_id) AS "last_from_name!",
                  left(messages.body, $2) AS "last_body_preview!",
                  entry.last_sent_at
           FROM inbox_entries AS entry
           JOIN threads ON threads.id = entry.thread_id
           JOIN messages ON messages.id = entry.last_message_id
           LEFT JOIN unread ON unread.thread_id = entry.thread_id
           WHERE entry.user_id = $1 AND (NOT $3 OR unread.thread_id IS NOT NULL)
             AND ($4::timestamptz IS NULL OR (entry.last_sent_at, entry.thread_id) < ($4, $5))
           ORDER BY entry.last_sent_at DESC, entry.thread_id DESC
           LIMIT $6"#,
        user_id,
        PREVIEW_LENGTH,
        is_unread_only,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

/// Lists the messages that the user sent or received, newest first, or only `message_id`.
pub async fn list_messages(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    thread_id: Uuid,
    message_id: Option<Uuid>,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<Message>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query_as!(
        Message,
        r#"SELECT id, thread_id, from_id, body, sent_at, to_id IS NULL AS "is_to_everyone!",
                  (SELECT display_name FROM users WHERE id = from_id) AS "from_name!",
                  visible.to_ids AS "to_ids!", coalesce(visible.read_by, '{}') AS "read_by!"
           FROM messages
           CROSS JOIN LATERAL (
               SELECT array_agg(user_id) AS to_ids,
                      array_agg(user_id) FILTER (WHERE read_at IS NOT NULL) AS read_by
               FROM message_recipients
               WHERE message_id = messages.id AND $1 IN (user_id, messages.from_id)
           ) AS visible
           WHERE thread_id = $2 AND visible.to_ids IS NOT NULL AND (id = $3 OR $3 IS NULL)
             AND ($4::timestamptz IS NULL OR (sent_at, id) < ($4, $5))
           ORDER BY sent_at DESC, id DESC
           LIMIT $6"#,
        user_id,
        thread_id,
        message_id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

pub async fn find_sent_message(
    executor: impl PgExecutor<'_>,
    sender_id: Uuid,
    thread_id: Uuid,
    message_id: Uuid,
) -> sqlx::Result<Option<Message>> {
    let page = PageRequest { cursor: None, row_limit: 1 };
    let messages = list_messages(executor, sender_id, thread_id, Some(message_id), &page).await?;
    Ok(messages.into_iter().find(|message| message.from_id == sender_id))
}

/// Marks the user's messages up to `last_message_id` as read, and returns their senders' ids.
pub async fn mark_messages_read(
    connection: &mut PgConnection,
    user_id: Uuid,
    thread_id: Uuid,
    last_message_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE message_recipients AS recipient
         SET read_at = now()
         FROM messages
         WHERE recipient.user_id = $1 AND recipient.read_at IS NULL
           AND messages.id = recipient.message_id AND messages.thread_id = $2
           AND messages.sent_at <= (SELECT sent_at FROM messages WHERE id = $3 AND thread_id = $2)
         RETURNING messages.from_id",
        user_id,
        thread_id,
        last_message_id
    )
    .fetch_all(connection)
    .await
}
