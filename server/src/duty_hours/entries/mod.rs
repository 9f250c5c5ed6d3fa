//! Duty entries: logged by their owner, verified by an administrator.

mod handlers;
mod models;
mod queries;
mod review_handlers;
mod weeks;

pub use models::MAX_ENTRY_DURATION;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    review_handlers::configure_routes(config);
    weeks::configure_routes(config);
}
