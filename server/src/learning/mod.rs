//! Learning materials, and their assignment to each learner.

mod admin_handlers;
mod assignments;
mod handlers;
mod materials;
mod models;

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    handlers::configure_routes(routes);
    admin_handlers::configure_routes(routes);
}
