//! The `from` and `to` parameters of lists and exports.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::ApiResult;
use crate::time_zones::{get_end_of_day, get_start_of_day};
use crate::validation::{check_field, validate_date, validate_date_order, validate_request};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DateRangeQuery {
    /// The first date, in the program's time zone.
    #[garde(inner(custom(validate_date)))]
    pub from: Option<NaiveDate>,
    /// The last date, inclusive.
    #[garde(inner(custom(validate_date)))]
    pub to: Option<NaiveDate>,
}

/// A half-open range. An absent end is unbounded.
#[derive(Clone, Copy)]
pub struct TimeBounds {
    pub start: Option<DateTime<Utc>>,
    pub end: Option<DateTime<Utc>>,
}

impl DateRangeQuery {
    pub fn parse(&self, time_zone: Tz) -> ApiResult<TimeBounds> {
        validate_request(self)?;
        if let (Some(from), Some(to)) = (self.from, self.to) {
            check_field("to", validate_date_order(from, to))?;
        }

        Ok(TimeBounds {
            start: self.from.map(|date| get_start_of_day(date, time_zone)),
            end: self.to.map(|date| get_end_of_day(date, time_zone)),
        })
    }
}
