//! Notifications and the preferences that mute them.

mod insert;
mod models;

pub use insert::{NewNotification, insert_notification, insert_notifications};
pub use models::{NotificationCategory, NotificationKind};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
