//! The one list of routes, from which the server and the OpenAPI document are both built.

use actix_web::{App, web};
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::changes::Resource;
use crate::error::ApiError;

/// Requests are matched against the routes in this order.
const FEATURE_ROUTES: &[fn(&mut ServiceConfig)] = &[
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

/// A `ServiceConfig` holds a copy of every schema of every route. One for all features would cost
/// each worker about 10 MB, which the allocator would keep.
pub fn register_routes(config: &mut web::ServiceConfig) {
    for configure_routes in FEATURE_ROUTES {
        configure_routes(&mut ServiceConfig::new(config));
    }
}

#[derive(OpenApi)]
#[openapi(
    info(title = "Precepta API"),
    components(schemas(ApiError, Resource)),
    security(("accessToken" = []))
)]
struct BaseDocument;

pub fn build_openapi_document() -> utoipa::openapi::OpenApi {
    let mut app = App::new().into_utoipa_app().openapi(BaseDocument::openapi());
    for configure_routes in FEATURE_ROUTES {
        app = app.configure(configure_routes);
    }
    let (_, mut document) = app.split_for_parts();

    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("accessToken", bearer_scheme);
    document.info.license = None;
    document
}
