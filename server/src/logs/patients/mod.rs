mod handlers;
mod models;
mod queries;

pub use handlers::configure_routes;
