//! Duty entries: logged by their owner, verified by an administrator.

mod handlers;
mod models;
mod queries;
mod review_handlers;
mod weeks;

pub use models::MAX_ENTRY_DURATION;

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    handlers::configure_routes(routes);
    review_handlers::configure_routes(routes);
    weeks::configure_routes(routes);
}
