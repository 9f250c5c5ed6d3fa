//! The one list of routes, from which the server and the OpenAPI document are both built.

use actix_web::{App, web};
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_actix_web::AppExt;

use super::RouteRegistry;
use crate::changes::Resource;
use crate::error::ApiError;

/// Requests are matched against the routes in this order.
const FEATURE_ROUTES: &[fn(&mut RouteRegistry)] = &[
    crate::logs::configure_routes,
    crate::tasks::configure_routes,
    crate::evaluations::configure_routes,
    crate::duty_hours::configure_routes,
    crate::schedules::configure_routes,
    crate::conferences::configure_routes,
    crate::documents::configure_routes,
    crate::templates::configure_routes,
    crate::milestones::configure_routes,
    crate::quizzes::configure_routes,
    crate::learning::configure_routes,
    crate::messages::configure_routes,
    crate::notifications::configure_routes,
    crate::live::configure_routes,
    crate::mail::configure_routes,
    crate::imports::configure_routes,
    crate::exports::configure_routes,
    crate::summaries::configure_routes,
    crate::users::configure_routes,
    crate::auth::configure_routes,
    crate::health::configure_routes,
];

fn add_feature_routes(mut routes: RouteRegistry) {
    for configure_routes in FEATURE_ROUTES {
        configure_routes(&mut routes);
    }
}

pub fn register_routes(config: &mut web::ServiceConfig) {
    add_feature_routes(RouteRegistry::Server(config));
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
        .configure(|config| add_feature_routes(RouteRegistry::Document(config)))
        .split_for_parts();

    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("accessToken", bearer_scheme);
    document.info.license = None;
    document
}
