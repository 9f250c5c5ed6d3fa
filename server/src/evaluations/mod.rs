//! Evaluations, from assignment to acknowledgement.

mod access;
mod admin_handlers;
pub mod assignment;
mod events;
mod feedback_requests;
mod handlers;
mod lists;
mod models;
mod on_demand;
mod on_demand_options;
pub mod pooling;
mod queries;
mod requests;
mod review_handlers;
mod rotation_assignment;
mod rotation_pairs;
mod rules;
mod sync_handlers;
mod updates;

pub use models::{EvaluationOrigin, EvaluationStatus, EvaluationSummary};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    sync_handlers::configure_routes(config);
    on_demand_options::configure_routes(config);
    feedback_requests::configure_routes(config);
    rotation_pairs::configure_routes(config);
    rotation_assignment::configure_routes(config);
    admin_handlers::configure_routes(config);
    review_handlers::configure_routes(config);
}
