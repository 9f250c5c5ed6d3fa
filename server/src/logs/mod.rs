//! Procedure and patient logs, their verification, and the competency report.

pub mod competency;
mod editing;
mod events;
mod filters;
mod headers;
mod models;
mod names;
mod patients;
mod procedure_types;
mod procedures;
mod review;
mod rules;

pub use models::{AgeBand, CareSetting, ProcedureRole};
pub use names::{NameCache, list_names};

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    procedures::configure_routes(routes);
    patients::configure_routes(routes);
    review::configure_routes(routes);
    competency::configure_routes(routes);
    procedure_types::configure_routes(routes);
}
