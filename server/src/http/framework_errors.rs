//! Gives the errors of Actix's own extractors and router our error body.

use actix_web::error::JsonPayloadError;
use actix_web::web::{self, JsonConfig, PathConfig, QueryConfig, ServiceConfig};
use actix_web::{HttpRequest, HttpResponse};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_JSON_BYTES: usize = 1024 * 1024;

pub fn configure_error_handlers(config: &mut ServiceConfig) {
    let json_config = JsonConfig::default()
        .limit(MAX_JSON_BYTES)
        .error_handler(|error, _| convert_json_error(error).into());
    let path_config = PathConfig::default()
        .error_handler(|error, _| ApiError::malformed_request(error.to_string()).into());
    let query_config = QueryConfig::default()
        .error_handler(|error, _| ApiError::malformed_request(error.to_string()).into());

    config
        .app_data(json_config)
        .app_data(path_config)
        .app_data(query_config)
        .default_service(web::to(reject_unknown_route));
}

fn convert_json_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::new(
                ErrorCode::PayloadTooLarge,
                "This is too large to send. The limit is 1 MiB.",
                format!("JSON body exceeds {MAX_JSON_BYTES} bytes"),
            )
        }
        JsonPayloadError::ContentType => ApiError::new(
            ErrorCode::UnsupportedMediaType,
            "The request could not be read",
            "Content-Type must be application/json",
        ),
        other => ApiError::malformed_request(other.to_string()),
    }
}

async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    Err(ApiError::not_found("route", format!("{} {}", request.method(), request.path())))
}
