//! Mail that waits to be sent. Rows are written in the transaction that causes them.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::database::Pool;

/// A claimed mail is due again after this time, in case its process stopped.
const CLAIM_DURATION_SECONDS: f64 = 120.0;
const INITIAL_RETRY_DELAY_SECONDS: f64 = 5.0;
const MAX_RETRY_DELAY_SECONDS: f64 = 60.0 * 60.0;

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "mail_kind", rename_all = "snake_case")]
pub enum MailKind {
    SetupCode,
    Reminder,
    Digest,
}

pub struct NewMail {
    pub user_id: Uuid,
    pub subject: &'static str,
    pub body: String,
}

pub struct ClaimedMail {
    pub id: Uuid,
    /// `None` if the user was deactivated, or their address removed, after the mail was queued.
    pub address: Option<String>,
    pub subject: String,
    pub body: String,
    /// Failed attempts so far.
    pub attempt_count: i32,
}

/// Queues `mails` for distinct users. Each replaces its user's unsent mail of the same `kind`.
pub async fn insert_mails(
    connection: &mut PgConnection,
    kind: MailKind,
    expires_at: DateTime<Utc>,
    mails: Vec<NewMail>,
) -> sqlx::Result<()> {
    let (user_ids, subjects, bodies): (Vec<_>, Vec<_>, Vec<_>) = mails
        .into_iter()
        .map(|mail| (mail.user_id, mail.subject.to_owned(), mail.body))
        .multiunzip();

    sqlx::query!(
        "INSERT INTO mail_outbox (user_id, subject, body, kind, expires_at)
         SELECT mail.*, $4, $5
         FROM unnest($1::uuid[], $2::text[], $3::text[]) AS mail
         ON CONFLICT (user_id, kind) DO UPDATE
         SET id = excluded.id, subject = excluded.subject, body = excluded.body, attempt_count = 0,
             next_attempt_at = now(), expires_at = excluded.expires_at",
        &user_ids,
        &subjects,
        &bodies,
        kind as MailKind,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes the unsent mails whose setup codes no longer work.
pub async fn discard_setup_mails(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM mail_outbox
         WHERE user_id = ANY($1) AND kind = 'setup_code'",
        user_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Reserves up to `max_count` due mails for this process. No lock is held while they are sent.
pub async fn claim_due_mails(pool: &Pool, max_count: i64) -> sqlx::Result<Vec<ClaimedMail>> {
    sqlx::query_as!(
        ClaimedMail,
        "WITH due AS MATERIALIZED (
             SELECT id
             FROM mail_outbox
             WHERE next_attempt_at <= now() AND expires_at > now()
             ORDER BY kind, next_attempt_at
             LIMIT $1
             FOR UPDATE SKIP LOCKED
         )
         UPDATE mail_outbox AS mail
         SET next_attempt_at = now() + make_interval(secs => $2)
         FROM due
         WHERE mail.id = due.id
         RETURNING mail.id, mail.subject, mail.body, mail.attempt_count,
                   (SELECT email FROM users WHERE id = mail.user_id AND is_active) AS address",
        max_count,
        CLAIM_DURATION_SECONDS
    )
    .fetch_all(pool)
    .await
}

pub async fn delete_mail(pool: &Pool, mail_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM mail_outbox
         WHERE id = $1",
        mail_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn schedule_retry(pool: &Pool, mail: &ClaimedMail) -> sqlx::Result<()> {
    let delay_seconds = INITIAL_RETRY_DELAY_SECONDS * f64::from(mail.attempt_count).exp2();
    sqlx::query!(
        "UPDATE mail_outbox
         SET attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => $2)
         WHERE id = $1",
        mail.id,
        delay_seconds.min(MAX_RETRY_DELAY_SECONDS)
    )
    .execute(pool)
    .await?;
    Ok(())
}
