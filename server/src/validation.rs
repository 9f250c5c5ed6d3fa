//! The validating JSON extractor, and the garde rules for limits that all requests share.
//!
//! A rule's message is shown to the user beside the field.

use std::ops::{Deref, RangeInclusive};

use actix_web::dev::Payload;
use actix_web::web::Json;
use actix_web::{FromRequest, HttpRequest};
use chrono::{DateTime, Datelike, Months, NaiveDate, Timelike, Utc};
use futures_util::future::LocalBoxFuture;
use garde::Validate;
use heck::ToLowerCamelCase;
use itertools::Itertools;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};

pub const MAX_NAME_LENGTH: usize = 200;
pub const MAX_TEXT_LENGTH: usize = 10_000;
pub const MAX_ID_COUNT: usize = 1_000;
const NANOSECONDS_PER_SECOND: u32 = 1_000_000_000;
const MIN_YEAR: i32 = 2000;
const MAX_MONTHS_AHEAD: Months = Months::new(120);

/// A JSON body that passed its garde rules.
pub struct ValidJson<T>(pub T);

impl<T> Deref for ValidJson<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T: DeserializeOwned + Validate<Context = ()> + 'static> FromRequest for ValidJson<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let json = Json::<T>::from_request(request, payload);
        Box::pin(async move {
            let body = json.await?.into_inner();
            validate_request(&body)?;
            Ok(Self(body))
        })
    }
}

/// Runs the garde rules of `request` and reports the first failure.
pub fn validate_request(request: &impl Validate<Context = ()>) -> ApiResult<()> {
    let report = request.validate().err();
    match report.as_ref().and_then(|report| report.iter().next()) {
        Some((path, error)) => Err(build_field_error(&format_field_path(path), error)),
        None => Ok(()),
    }
}

/// Reports the result of a rule for a value outside a JSON body, such as a query parameter.
pub fn check_field(field: &str, result: garde::Result) -> ApiResult<()> {
    result.map_err(|error| build_field_error(field, &error))
}

fn build_field_error(field: &str, error: &garde::Error) -> ApiError {
    ApiError::validation_failed(field, error.message(), format!("invalid {field}: {error}"))
}

/// Converts `level_descriptions[0].text` to the JSON spelling, `levelDescriptions[0].text`.
fn format_field_path(path: &garde::Path) -> String {
    path.to_string()
        .split('.')
        .map(|segment| {
            let (name, index) = segment.split_at(segment.find('[').unwrap_or(segment.len()));
            name.to_lower_camel_case() + index
        })
        .join(".")
}

/// Fails with `message` unless `condition` holds.
pub fn require(condition: bool, message: &str) -> garde::Result {
    if condition { Ok(()) } else { Err(garde::Error::new(message)) }
}

fn validate_length(value: &str, max_length: usize) -> garde::Result {
    if value.chars().count() > max_length {
        return Err(garde::Error::new(format!("Use at most {max_length} characters")));
    }
    require(!value.contains('\0'), "Remove the hidden NUL character")
}

fn validate_presence(value: &str) -> garde::Result {
    require(!value.trim().is_empty(), "This can’t be blank")
}

/// A name or title that may be blank.
pub fn validate_optional_name(value: &str, _: &()) -> garde::Result {
    validate_length(value, MAX_NAME_LENGTH)
}

pub fn validate_name(value: &str, _: &()) -> garde::Result {
    validate_presence(value)?;
    validate_length(value, MAX_NAME_LENGTH)
}

/// Free text that may be blank.
pub fn validate_optional_text(value: &str, _: &()) -> garde::Result {
    validate_length(value, MAX_TEXT_LENGTH)
}

pub fn validate_text(value: &str, _: &()) -> garde::Result {
    validate_presence(value)?;
    validate_length(value, MAX_TEXT_LENGTH)
}

pub fn validate_email(value: &str, _: &()) -> garde::Result {
    validate_length(value, MAX_NAME_LENGTH)?;
    require(value.trim().parse::<lettre::Address>().is_ok(), "Enter a valid email address")
}

pub fn validate_date(value: &NaiveDate, _: &()) -> garde::Result {
    let max_date = Utc::now().date_naive() + MAX_MONTHS_AHEAD;
    require(
        value.year() >= MIN_YEAR && *value <= max_date,
        "Choose a date from 2000 to ten years ahead",
    )
}

pub fn validate_date_order(first_date: NaiveDate, last_date: NaiveDate) -> garde::Result {
    require(first_date <= last_date, "The last day can’t be before the first")
}

pub fn validate_instant(value: &DateTime<Utc>, context: &()) -> garde::Result {
    // PostgreSQL stores second 60 as the next minute, which can put a start at or after its end.
    require(value.nanosecond() < NANOSECONDS_PER_SECOND, "Choose a time with 0 to 59 seconds")?;
    validate_date(&value.date_naive(), context)
}

/// A non-empty list of ids, or of items that each name one id.
pub fn validate_ids<T>(value: &[T], _: &()) -> garde::Result {
    require(!value.is_empty(), "Choose at least one")?;
    require(value.len() <= MAX_ID_COUNT, "Choose at most 1,000 at a time")
}

/// Builds the rule for a number in `range`, as in `custom(validate_range(1..=10))`.
pub fn validate_range<T: PartialOrd + std::fmt::Display>(
    range: RangeInclusive<T>,
) -> impl Fn(&T, &()) -> garde::Result {
    move |value, _| {
        let message = format!("Enter a number from {} to {}", range.start(), range.end());
        require(range.contains(value), &message)
    }
}

/// Returns the trimmed text, or `None` if it is absent or blank.
pub fn trim_optional_text(value: Option<&str>) -> Option<&str> {
    value.map(str::trim).filter(|text| !text.is_empty())
}
