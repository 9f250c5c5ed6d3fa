//! Form templates, their questions, and the rules for answers to them.

pub mod questions;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
