//! Evaluations, from assignment to acknowledgement.

mod access;
mod admin_handlers;
pub mod assignment;
mod events;
mod feedback_contacts;
mod feedback_requests;
mod filters;
mod handlers;
mod lists;
mod models;
mod on_demand;
mod on_demand_templates;
pub mod pooling;
mod queries;
mod requests;
mod review_handlers;
mod rotation_assignment;
mod rotation_blocks;
mod rotation_pairs;
mod rules;
mod sync_handlers;
mod updates;

pub use models::{EvaluationOrigin, EvaluationStatus};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(on_demand_templates::list_on_demand_templates)
        .service(feedback_contacts::list_feedback_contacts)
        .service(rotation_blocks::list_rotation_blocks)
        .service(rotation_pairs::list_rotation_pairs)
        .service(rotation_assignment::assign_rotation_evaluations);
    handlers::configure_routes(config);
    sync_handlers::configure_routes(config);
    feedback_requests::configure_routes(config);
    admin_handlers::configure_routes(config);
    review_handlers::configure_routes(config);
}
