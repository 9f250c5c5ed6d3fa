//! Sends the outbox over SMTP.

use std::time::Duration;

use anyhow::Context;
use futures_util::future::join_all;
use lettre::message::header::ContentType;
use lettre::message::{Mailbox, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::outbox::{self, ClaimedMail};
use crate::config::Config;
use crate::database::Pool;

/// Covers the whole SMTP dialogue. The transport's own timeout covers only the connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);
const CONCURRENT_SEND_COUNT: i64 = 3;

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    /// Returns `None` if `SMTP_URL` is not set.
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        let Some(smtp_url) = &config.smtp_url else { return Ok(None) };

        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is not an smtp:// or smtps:// URL")?
            .build();
        let mail_from = config.mail_from.as_deref().context("MAIL_FROM is not set")?;
        let sender = mail_from
            .parse()
            .with_context(|| format!("MAIL_FROM {mail_from:?} is not a mail address"))?;
        Ok(Some(Self { transport, sender }))
    }

    /// Attempts every mail that is due.
    pub async fn send_due_mails(&self, pool: &Pool) -> sqlx::Result<()> {
        loop {
            let mails = outbox::claim_due_mails(pool, CONCURRENT_SEND_COUNT).await?;
            if mails.is_empty() {
                return Ok(());
            }

            let results = join_all(mails.iter().map(|mail| self.attempt_mail(pool, mail))).await;
            results.into_iter().collect::<sqlx::Result<()>>()?;
        }
    }

    async fn attempt_mail(&self, pool: &Pool, mail: &ClaimedMail) -> sqlx::Result<()> {
        if let Some(address) = &mail.address
            && let Err(error) = self.send_mail(address, mail).await
        {
            tracing::warn!(mail_id = %mail.id, %error, "mail was not sent");
            return outbox::schedule_retry(pool, mail).await;
        }
        outbox::delete_mail(pool, mail.id).await
    }

    async fn send_mail(&self, address: &str, mail: &ClaimedMail) -> anyhow::Result<()> {
        let content = SinglePart::builder().header(ContentType::TEXT_PLAIN).body(mail.body.clone());
        let message = Message::builder()
            // The same for every attempt, so that a mailbox can drop a duplicate.
            .message_id(Some(format!("<{}@{}>", mail.id, self.sender.email.domain())))
            .from(self.sender.clone())
            .to(Mailbox::new(None, address.parse()?))
            .subject(&mail.subject)
            .singlepart(content)?;

        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}
