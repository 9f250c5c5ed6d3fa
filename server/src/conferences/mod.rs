//! Conferences, attendance and CME credit.

mod admin_handlers;
mod attendance;
mod attendance_handlers;
mod check_in;
pub mod check_in_window;
mod cme_credits;
mod cme_evaluations;
mod handlers;
mod models;
mod queries;
mod rate_handlers;
mod rates;
mod requests;
mod rules;
mod updates;

pub use models::AttendanceMethod;
pub use rates::{AttendanceRate, load_attendance_rates};

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(check_in::check_in_to_conference)
        .add_route(rate_handlers::list_attendance_rates);
    handlers::configure_routes(routes);
    admin_handlers::configure_routes(routes);
    attendance_handlers::configure_routes(routes);
    cme_credits::configure_routes(routes);
}
