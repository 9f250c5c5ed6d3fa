//! Threads that an administrator starts. A recipient exchanges messages with the author only.

mod delivery;
mod handlers;
mod models;
mod queries;
mod rules;

pub use handlers::configure_routes;
