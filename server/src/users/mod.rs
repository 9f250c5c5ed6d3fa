//! People: the institution's directory and the administration of accounts.

mod admin_handlers;
pub mod directory;
mod handlers;
mod models;
pub mod queries;

pub use models::{NewUser, Role, User};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    admin_handlers::configure_routes(config);
}
