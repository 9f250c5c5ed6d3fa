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
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    procedures::configure_routes(config);
    patients::configure_routes(config);
    review::configure_routes(config);
    competency::configure_routes(config);
    procedure_types::configure_routes(config);
}
