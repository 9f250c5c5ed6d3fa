//! The error body of every response that is not a success.

use std::collections::BTreeMap;
use std::fmt;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::{Deserialize, Serialize};
use utoipa::openapi::{Content, Ref, RefOr, Response, ResponseBuilder};
use utoipa::{IntoResponses, ToSchema};

pub type ApiResult<T> = Result<T, ApiError>;

const SERVER_BUSY_MESSAGE: &str = "Server busy, try again";

/// SQLSTATE class of values that PostgreSQL cannot store, such as text with a NUL.
const DATA_EXCEPTION_CLASS: &str = "22";

/// SQLSTATE classes that a retry can clear: connection, rollback, resources, shutdown.
const TRANSIENT_ERROR_CLASSES: [&str; 4] = ["08", "40", "53", "57"];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    PayloadTooLarge,
    UnsupportedMediaType,
    InvalidCredentials,
    InvalidToken,
    Forbidden,
    NotFound,
    OverlappingEntry,
    RecordLocked,
    RevisionConflict,
    InvalidTransition,
    CheckInNotOpen,
    AlreadyCheckedIn,
    ValidationFailed,
    MissingRequiredAnswer,
    InvalidCheckInCode,
    TooManyAttempts,
    InternalError,
    ServiceUnavailable,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApiError {
    pub code: ErrorCode,
    /// Shown to the user.
    pub message: String,
    /// Names the parameter and value, for developers. Never holds a secret or SQL.
    pub detail: String,
    /// The request field or question id that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub field: Option<String>,
    /// With `revision_conflict`: the revision that the server holds.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub current_revision: Option<i32>,
    #[serde(skip)]
    pub retry_after_seconds: Option<i32>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>, detail: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            detail: detail.into(),
            field: None,
            current_revision: None,
            retry_after_seconds: None,
        }
    }

    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.field = Some(field.into());
        self
    }

    pub fn with_current_revision(mut self, revision: i32) -> Self {
        self.current_revision = Some(revision);
        self
    }

    pub fn validation_failed(
        field: impl Into<String>,
        message: impl Into<String>,
        detail: impl Into<String>,
    ) -> Self {
        Self::new(ErrorCode::ValidationFailed, message, detail).with_field(field)
    }

    /// For a record that does not exist, and equally for one that the caller may not read.
    pub fn not_found(record_type: &str, id: impl fmt::Display) -> Self {
        let detail = format!("{record_type} {id} not found");
        Self::new(ErrorCode::NotFound, "This item is no longer available", detail)
    }

    pub fn forbidden(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::Forbidden, "You don’t have permission to do this", detail)
    }

    pub fn malformed_request(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::MalformedRequest, "The request could not be read", detail)
    }

    pub fn invalid_token(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidToken, "Your session has ended. Sign in again.", detail)
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn internal(cause: impl fmt::Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(ErrorCode::InternalError, SERVER_BUSY_MESSAGE, "the server log has the cause")
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn service_unavailable(dependency: &str, cause: impl fmt::Display) -> Self {
        tracing::warn!(dependency, %cause, "dependency unavailable");
        let detail = format!("{dependency} is unavailable");
        Self::new(ErrorCode::ServiceUnavailable, SERVER_BUSY_MESSAGE, detail)
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.detail)
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        use ErrorCode::*;

        match self.code {
            MalformedRequest => StatusCode::BAD_REQUEST,
            PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            InvalidCredentials | InvalidToken => StatusCode::UNAUTHORIZED,
            Forbidden => StatusCode::FORBIDDEN,
            NotFound => StatusCode::NOT_FOUND,
            OverlappingEntry | RecordLocked | RevisionConflict | InvalidTransition
            | CheckInNotOpen | AlreadyCheckedIn => StatusCode::CONFLICT,
            ValidationFailed | MissingRequiredAnswer | InvalidCheckInCode => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            TooManyAttempts => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(self)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state =
            error.as_database_error().and_then(|cause| cause.code()).unwrap_or_default();

        if sql_state.starts_with(DATA_EXCEPTION_CLASS) {
            return Self::new(
                ErrorCode::ValidationFailed,
                "Something you entered can’t be saved",
                format!("a request value is out of range or has a NUL (SQLSTATE {sql_state})"),
            );
        }

        let is_transient = TRANSIENT_ERROR_CLASSES.iter().any(|class| sql_state.starts_with(class));
        let is_disconnected = matches!(
            error,
            sqlx::Error::Io(_)
                | sqlx::Error::Tls(_)
                | sqlx::Error::PoolTimedOut
                | sqlx::Error::PoolClosed
        );
        if is_transient || is_disconnected {
            return Self::service_unavailable("database", error);
        }

        Self::internal(error)
    }
}

impl IntoResponses for ApiError {
    fn responses() -> BTreeMap<String, RefOr<Response>> {
        let response = ResponseBuilder::new()
            .description("Error")
            .content("application/json", Content::new(Some(Ref::from_schema_name("ApiError"))))
            .build();
        BTreeMap::from([("default".to_owned(), response.into())])
    }
}
