//! Mail that waits to be sent. Rows are written in the transaction that causes them.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "mail_kind", rename_all = "snake_case")]
pub enum MailKind {
    SetupCode,
    Digest,
}

pub struct NewMail {
    pub user_id: Uuid,
    pub subject: &'static str,
    pub body: String,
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
