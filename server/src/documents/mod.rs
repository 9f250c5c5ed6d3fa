//! Portfolio documents, conference handouts and learning attachments.

mod admin_handlers;
pub mod attachments;
mod file_types;
mod handlers;
mod models;
mod queries;
pub mod storage;
mod upload;

pub use models::Document;

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    handlers::configure_routes(routes);
    admin_handlers::configure_routes(routes);
}
