//! The yearly step in which each trainee advances, stays at their level or graduates.

mod handlers;
mod models;
mod queries;

pub use handlers::configure_routes;
