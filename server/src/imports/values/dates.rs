//! Calendar dates, as `2027-01-04`, `1/4/27` or `Mon, January 4th, 2027`.

use chrono::{Month, NaiveDate, Weekday};
use itertools::Itertools;
use serde::Deserialize;
use utoipa::ToSchema;

const SHORT_YEAR_LENGTH: usize = "27".len();
const FULL_YEAR_LENGTH: usize = "2027".len();
const COMPACT_DATE_LENGTH: usize = "20270104".len();
const CENTURY_START_YEAR: i32 = 2000;
const ORDINAL_SUFFIXES: [&str; 4] = ["st", "nd", "rd", "th"];

/// The order of day and month in a date such as 1/4/27.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DateOrder {
    MonthFirst,
    DayFirst,
}

pub fn parse_date(text: &str, date_order: DateOrder) -> Option<NaiveDate> {
    if text.len() == COMPACT_DATE_LENGTH && text.bytes().all(|byte| byte.is_ascii_digit()) {
        return NaiveDate::parse_from_str(text, "%Y%m%d").ok();
    }

    let text = text.to_lowercase();
    let (first, second, third) = text
        .split(|character: char| character.is_whitespace() || "/-.,".contains(character))
        .filter(|part| !part.is_empty() && part.parse::<Weekday>().is_err())
        .collect_tuple()?;

    let (year, month, day) = if parse_month_name(first).is_some() {
        (third, first, second)
    } else if first.len() == FULL_YEAR_LENGTH && parse_year(first).is_some() {
        (first, second, third)
    } else if parse_month_name(second).is_some() || date_order == DateOrder::DayFirst {
        (third, second, first)
    } else {
        (third, first, second)
    };

    let month = parse_month_name(month).or_else(|| month.parse().ok())?;
    NaiveDate::from_ymd_opt(parse_year(year)?, month, parse_day(day)?)
}

fn parse_year(text: &str) -> Option<i32> {
    let year = text.parse().ok()?;
    match text.len() {
        SHORT_YEAR_LENGTH => Some(CENTURY_START_YEAR + year),
        FULL_YEAR_LENGTH => Some(year),
        _ => None,
    }
}

fn parse_month_name(text: &str) -> Option<u32> {
    let month = if text == "sept" { Month::September } else { text.parse().ok()? };
    Some(month.number_from_month())
}

fn parse_day(text: &str) -> Option<u32> {
    let digits = ORDINAL_SUFFIXES.iter().find_map(|suffix| text.strip_suffix(suffix));
    digits.unwrap_or(text).parse().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_iso_and_written_dates_in_either_order() {
        let texts = [
            "2027-01-04",
            "2027/1/4",
            "20270104",
            "4-Jan-27",
            "4 January 2027",
            "Jan. 4, 2027",
            "Monday, January 4th, 2027",
        ];

        for (text, date_order) in
            texts.iter().cartesian_product([DateOrder::MonthFirst, DateOrder::DayFirst])
        {
            assert_eq!(parse_date(text, date_order), "2027-01-04".parse().ok(), "{text}");
        }
    }

    #[test]
    fn reads_a_numeric_date_in_the_given_order() {
        assert_eq!(parse_date("1/4/27", DateOrder::MonthFirst), "2027-01-04".parse().ok());
        assert_eq!(parse_date("01.04.2027", DateOrder::DayFirst), "2027-04-01".parse().ok());
    }

    #[test]
    fn refuses_an_incomplete_or_impossible_date() {
        for text in ["1/4", "Jan 2027", "2/30/27", "1/4/202", "46391", "TBD"] {
            assert_eq!(parse_date(text, DateOrder::MonthFirst), None, "{text}");
        }
    }
}
