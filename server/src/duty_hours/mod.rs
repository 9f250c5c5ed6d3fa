//! Duty entries and leave, the violations that follow from them, and the forecast of new ones.

mod entries;
mod forecast;
mod history;
mod leave;
mod locks;
mod missing_hours;
mod program_rules;
pub mod rules;
mod suggestions;
mod summary;
mod violations;

pub use forecast::{ForecastWarning, ScheduledShift, ScheduledShiftKind, forecast_proposed_shifts};
pub use rules::{DutyRule, ShiftType};
pub use violations::{Violation, list_user_violations};

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    entries::configure_routes(routes);
    leave::configure_routes(routes);
    summary::configure_routes(routes);
    violations::configure_routes(routes);
    forecast::configure_routes(routes);
    suggestions::configure_routes(routes);
    missing_hours::configure_routes(routes);
    program_rules::configure_routes(routes);
}
