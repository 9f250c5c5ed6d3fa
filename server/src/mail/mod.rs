//! Outgoing mail. Every mail is plain text with a fixed subject, so user text is never markup or
//! a header.

mod forgot_password;
mod mailer;
mod outbox;
mod recipients;
mod setup_mails;
mod task_mails;
mod text;

pub use mailer::Mailer;
pub use outbox::discard_setup_mails;
pub use setup_mails::{SetupMailKind, queue_setup_mails};
pub use task_mails::{queue_digests, queue_reminder_mails};

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(forgot_password::request_password_reset);
}
