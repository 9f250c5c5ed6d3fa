//! The one list of routes, from which the server and the OpenAPI document are both built.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::changes::Resource;
use crate::error::ApiError;

pub fn configure_routes(config: &mut ServiceConfig) {
    crate::logs::configure_routes(config);
    crate::tasks::configure_routes(config);
    crate::evaluations::configure_routes(config);
    crate::duty_hours::configure_routes(config);
    crate::schedules::configure_routes(config);
    crate::conferences::configure_routes(config);
    crate::documents::configure_routes(config);
    crate::templates::configure_routes(config);
    crate::milestones::configure_routes(config);
    crate::quizzes::configure_routes(config);
    crate::learning::configure_routes(config);
    crate::messages::configure_routes(config);
    crate::notifications::configure_routes(config);
    crate::live::configure_routes(config);
    crate::mail::configure_routes(config);
    crate::imports::configure_routes(config);
    crate::exports::configure_routes(config);
    crate::summaries::configure_routes(config);
    crate::users::configure_routes(config);
    crate::auth::configure_routes(config);
    crate::health::configure_routes(config);
}

#[derive(OpenApi)]
#[openapi(
    info(title = "Precepta API"),
    components(schemas(ApiError, Resource)),
    security(("accessToken" = []))
)]
struct BaseDocument;

pub fn build_openapi_document() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();

    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("accessToken", bearer_scheme);
    document.info.license = None;
    document
}
