//! What each user has to do: the task list, Home and the administrator's overview.

mod admin_overview;
mod handlers;
mod home;
mod models;
mod queries;

pub use models::TaskType;

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(handlers::list_tasks)
        .add_route(home::get_home)
        .add_route(admin_overview::get_admin_overview);
}
