//! Notifications, the preferences that mute them, and reminders of open tasks.

mod handlers;
mod insert;
mod manual_reminders;
mod models;
pub mod open_tasks;
mod preferences;
mod queries;
pub mod reminders;

pub use insert::{NewNotification, insert_notification, insert_notifications};
pub use models::{Notification, NotificationCategory, NotificationKind};
pub use queries::{NotificationSelection, list_notifications, mark_notifications_read};

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    handlers::configure_routes(routes);
    routes.add_route(manual_reminders::send_reminders);
}
