//! Live updates: the WebSocket that tells an open app what changed.

mod connection;
mod handlers;
mod hub;
mod listener;
mod protocol;

pub use handlers::configure_routes;
pub use listener::start_hub;
