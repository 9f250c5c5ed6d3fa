//! Rotations, schedule entries and the calendar feed.

mod admin_handlers;
mod calendar;
mod calendar_feed;
mod models;
mod own_schedule;
mod queries;
mod requests;
mod rotation_handlers;
mod rotations;
mod rules;

pub use models::{ScheduleEntry, ScheduleKind};
pub use own_schedule::load_today;
pub use rotations::resolve_rotation;
pub use rules::{get_rotation_instants, validate_time_range};

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(own_schedule::list_own_schedule_entries);
    admin_handlers::configure_routes(routes);
    rotation_handlers::configure_routes(routes);
    calendar_feed::configure_routes(routes);
}
