//! Sign-in, sessions and the extractors that identify the caller.

pub mod accounts;
mod extractors;
mod handlers;
pub mod middleware;
mod models;
mod passwords;
pub mod secrets;
pub mod session_loader;
pub mod sessions;
pub mod setup_codes;
pub mod throttle;
pub mod tokens;

pub use extractors::{AdminUser, CurrentUser};
pub use handlers::configure_routes;
