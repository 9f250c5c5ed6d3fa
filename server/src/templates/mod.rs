//! Form templates, their questions, and the rules for answers to them.

pub mod answers;
mod handlers;
mod models;
pub mod queries;
pub mod question_sets;
pub mod questions;
mod rules;

pub use handlers::configure_routes;
pub use models::FormTemplate;
