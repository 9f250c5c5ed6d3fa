//! The mails that carry a setup code.

use std::collections::{HashMap, HashSet};

use chrono::{TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::outbox::{self, MailKind, NewMail};
use super::recipients::{Recipient, list_recipients};
use super::text::collapse_whitespace;
use crate::auth::setup_codes::SETUP_CODE_LIFETIME_DAYS;
use crate::config::Config;

#[derive(Clone, Copy)]
pub enum SetupMailKind {
    Invitation,
    /// An administrator cleared the password.
    PasswordReset,
    /// The user asked for a code, and their password still works.
    ForgottenPassword,
}

/// Queues a mail for each of `user_ids` with the code at the same index of `setup_codes`.
///
/// Returns the ids that mail can reach: active users with an address, if `SMTP_URL` is set.
pub async fn queue_setup_mails(
    connection: &mut PgConnection,
    config: &Config,
    kind: SetupMailKind,
    user_ids: &[Uuid],
    setup_codes: &[String],
) -> sqlx::Result<HashSet<Uuid>> {
    let codes_by_user_id: HashMap<_, _> = user_ids.iter().zip(setup_codes).collect();
    let mails: Vec<NewMail> = list_recipients(connection, config, user_ids)
        .await?
        .iter()
        .map(|recipient| build_mail(kind, recipient, codes_by_user_id[&recipient.id]))
        .collect();
    let reachable_ids = mails.iter().map(|mail| mail.user_id).collect();

    let expires_at = Utc::now() + TimeDelta::days(SETUP_CODE_LIFETIME_DAYS.into());
    outbox::insert_mails(connection, MailKind::SetupCode, expires_at, mails).await?;
    Ok(reachable_ids)
}

fn build_mail(kind: SetupMailKind, recipient: &Recipient, setup_code: &str) -> NewMail {
    let [display_name, username, program_name, institution_code] = [
        &recipient.display_name,
        &recipient.username,
        &recipient.program_name,
        &recipient.institution_code,
    ]
    .map(|text| collapse_whitespace(text));

    let (subject, introduction) = match kind {
        SetupMailKind::Invitation => (
            "Set up your Precepta account",
            format!(
                "{program_name} uses Precepta for evaluations, logs and schedules, and has \
                 created an account for you."
            ),
        ),
        SetupMailKind::PasswordReset => (
            "Your Precepta password was reset",
            format!("An administrator of {program_name} reset your password."),
        ),
        SetupMailKind::ForgottenPassword => (
            "Choose a new Precepta password",
            "Someone asked for a code to change your password. If that wasn’t you, ignore this \
             email: your password still works."
                .to_owned(),
        ),
    };

    let body = format!(
        "Hello {display_name},\n\n\
         {introduction}\n\n\
         To choose a password, open the Precepta app, tap “I have a setup code” and enter:\n\n\
         Institution code: {institution_code}\n\
         Username: {username}\n\
         Setup code: {setup_code}\n\n\
         The code works once and expires in {SETUP_CODE_LIFETIME_DAYS} days.\n"
    );
    NewMail { user_id: recipient.id, subject, body }
}
