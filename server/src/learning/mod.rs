//! Learning materials, and their assignment to each learner.

mod admin_handlers;
mod assignments;
mod handlers;
mod materials;
mod models;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    admin_handlers::configure_routes(config);
}
