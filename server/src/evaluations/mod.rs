//! Evaluations, from assignment to acknowledgement.

mod access;
mod admin_handlers;
pub mod assignment;
mod events;
mod handlers;
mod lists;
mod models;
mod queries;
mod requests;
mod review_handlers;
mod rules;
mod updates;

pub use models::{EvaluationOrigin, EvaluationStatus, EvaluationSummary};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    admin_handlers::configure_routes(config);
    review_handlers::configure_routes(config);
}
