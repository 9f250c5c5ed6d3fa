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
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(check_in::check_in_to_conference).service(rate_handlers::list_attendance_rates);
    handlers::configure_routes(config);
    admin_handlers::configure_routes(config);
    attendance_handlers::configure_routes(config);
    cme_credits::configure_routes(config);
}
