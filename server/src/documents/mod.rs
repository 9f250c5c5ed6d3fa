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
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    admin_handlers::configure_routes(config);
}
