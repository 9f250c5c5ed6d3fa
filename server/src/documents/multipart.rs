//! Gives the errors of actix-multipart our error body.

use actix_multipart::MultipartError;
use actix_web::ResponseError;
use actix_web::http::StatusCode;

use crate::error::{ApiError, ErrorCode};

pub const BYTES_PER_MIB: usize = 1024 * 1024;

/// The name of the form field that carries an upload.
pub const FILE_FIELD: &str = "file";

/// Converts `error`. `max_file_bytes` is the limit that a 413 names.
pub fn convert_multipart_error(error: &MultipartError, max_file_bytes: usize) -> ApiError {
    if let MultipartError::MissingField(field) = error {
        return ApiError::validation_failed(field, "Choose a file", error.to_string());
    }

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

/// Converts the error of a handler argument of type `actix_web::Result<MultipartForm<T>>`.
pub fn convert_form_error(error: actix_web::Error, max_file_bytes: usize) -> ApiError {
    match error.as_error::<MultipartError>() {
        Some(multipart_error) => convert_multipart_error(multipart_error, max_file_bytes),
        None => ApiError::malformed_request(error.to_string()),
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
