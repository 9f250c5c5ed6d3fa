use actix_web::dev::HttpServiceFactory;
use actix_web::web;
use utoipa_actix_web::{OpenApiFactory, service_config};

/// Receives a feature's routes, for either of their two uses. Only `Document` builds their schemas,
/// which would cost each worker about 10 MB.
pub enum RouteRegistry<'config, 'app> {
    Server(&'config mut web::ServiceConfig),
    Document(&'config mut service_config::ServiceConfig<'app>),
}

impl RouteRegistry<'_, '_> {
    pub fn add_route(
        &mut self,
        handler: impl HttpServiceFactory + OpenApiFactory + 'static,
    ) -> &mut Self {
        match self {
            Self::Server(config) => {
                config.service(handler);
            }
            Self::Document(config) => {
                config.service(handler);
            }
        }
        self
    }
}
