//! Quizzes: assignment, the learner's single attempt, and the administrator's results.

mod admin_handlers;
mod handlers;
mod models;
mod queries;
mod results;
mod rules;

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    handlers::configure_routes(routes);
    admin_handlers::configure_routes(routes);
}
