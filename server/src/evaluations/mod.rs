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

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(on_demand_templates::list_on_demand_templates)
        .add_route(feedback_contacts::list_feedback_contacts)
        .add_route(rotation_blocks::list_rotation_blocks)
        .add_route(rotation_pairs::list_rotation_pairs)
        .add_route(rotation_assignment::assign_rotation_evaluations);
    handlers::configure_routes(routes);
    sync_handlers::configure_routes(routes);
    feedback_requests::configure_routes(routes);
    admin_handlers::configure_routes(routes);
    review_handlers::configure_routes(routes);
}
