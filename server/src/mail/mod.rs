//! Outgoing mail. Every mail is plain text with a fixed subject, so user text is never markup or
//! a header.

mod outbox;
mod setup_mails;
mod text;

pub use setup_mails::{SetupMailKind, queue_setup_mails};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
