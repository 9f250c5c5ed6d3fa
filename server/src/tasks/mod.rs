//! What each user has to do: the task list, Home and the administrator's overview.

mod admin_overview;
mod handlers;
mod home;
mod models;
mod queries;

pub use models::TaskType;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_tasks)
        .service(home::get_home)
        .service(admin_overview::get_admin_overview);
}
