//! Records as CSV files for spreadsheets.

mod attendance;
mod audit_events;
pub mod csv_format;
mod duty_hours;
mod evaluations;
mod handlers;
mod logs;
mod scope;
mod streaming;

pub use handlers::configure_routes;
