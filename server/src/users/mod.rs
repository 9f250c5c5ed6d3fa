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

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    handlers::configure_routes(routes);
    admin_handlers::configure_routes(routes);
    invitations::configure_routes(routes);
    academic_year::configure_routes(routes);
}
