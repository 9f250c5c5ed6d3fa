//! People: the institution's directory and the administration of accounts.

mod academic_year;
mod admin_handlers;
pub mod directory;
mod handlers;
pub mod invitations;
pub mod members;
mod models;
pub mod queries;

pub use models::{NewUser, PGY_LEVELS, Role, User, normalize_roles};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    admin_handlers::configure_routes(config);
    invitations::configure_routes(config);
    academic_year::configure_routes(config);
}
