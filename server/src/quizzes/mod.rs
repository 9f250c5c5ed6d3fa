//! Quizzes: assignment, the learner's single attempt, and the administrator's results.

mod admin_handlers;
mod handlers;
mod models;
mod queries;
mod results;
mod rules;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    admin_handlers::configure_routes(config);
}
