//! Reads multipart streams, and gives the errors of actix-multipart our error body.

use std::time::Duration;

use actix_multipart::MultipartError;
use actix_web::ResponseError;
use actix_web::http::StatusCode;
use futures_util::{Stream, TryStreamExt};

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const BYTES_PER_MIB: usize = 1024 * 1024;

/// The name of the form field that carries an upload.
pub const FILE_FIELD: &str = "file";

const READ_TIMEOUT: Duration = Duration::from_secs(60);

/// Actix times out only the request's headers, so a stalled body needs a timeout of its own.
pub async fn read_next<Item>(
    stream: &mut (impl Stream<Item = Result<Item, MultipartError>> + Unpin),
    max_file_bytes: usize,
) -> ApiResult<Option<Item>> {
    tokio::time::timeout(READ_TIMEOUT, stream.try_next())
        .await
        .map_err(|_| ApiError::malformed_request(format!("body stalled for {READ_TIMEOUT:?}")))?
        .map_err(|error| convert_multipart_error(&error, max_file_bytes))
}

pub fn build_missing_file_error() -> ApiError {
    ApiError::validation_failed(
        FILE_FIELD,
        "Choose a file",
        format!("the form has no {FILE_FIELD} part"),
    )
}

/// Converts `error`. `max_file_bytes` is the limit that a 413 names.
fn convert_multipart_error(error: &MultipartError, max_file_bytes: usize) -> ApiError {
    match error.status_code() {
        StatusCode::PAYLOAD_TOO_LARGE => build_file_size_error(max_file_bytes),
        StatusCode::UNSUPPORTED_MEDIA_TYPE => ApiError::new(
            ErrorCode::UnsupportedMediaType,
            "The request could not be read",
            "Content-Type must be multipart/form-data",
        ),
        _ => ApiError::malformed_request(error.to_string()),
    }
}

pub fn build_file_size_error(max_file_bytes: usize) -> ApiError {
    ApiError::new(
        ErrorCode::PayloadTooLarge,
        format!("This file is too large. The limit is {} MiB.", max_file_bytes / BYTES_PER_MIB),
        format!("{FILE_FIELD} exceeds {max_file_bytes} bytes"),
    )
    .with_field(FILE_FIELD)
}
