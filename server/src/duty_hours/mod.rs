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
use utoipa_actix_web::service_config::ServiceConfig;
pub use violations::{Violation, list_user_violations};

pub fn configure_routes(config: &mut ServiceConfig) {
    entries::configure_routes(config);
    leave::configure_routes(config);
    summary::configure_routes(config);
    violations::configure_routes(config);
    forecast::configure_routes(config);
    suggestions::configure_routes(config);
    missing_hours::configure_routes(config);
    program_rules::configure_routes(config);
}
