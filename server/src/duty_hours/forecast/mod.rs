//! The violations that scheduled clinic and call would cause. A forecast is never stored.

mod handlers;
mod models;
mod projection;
mod queries;
mod warnings;

pub use handlers::configure_routes;
pub use models::{ForecastWarning, ScheduledShift, ScheduledShiftKind};
pub use warnings::forecast_proposed_shifts;
