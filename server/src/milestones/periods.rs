use chrono::{Datelike, Days, Months, NaiveDate, Utc};
use chrono_tz::Tz;

use crate::time_zones::get_local_date;

const PERIOD_MONTH_COUNT: u32 = 6;

/// January to June, or July to December. Both dates are inclusive.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct ReviewPeriod {
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
}

impl ReviewPeriod {
    pub fn from_date(date: NaiveDate) -> Self {
        let start_date =
            date - Days::new(date.day0().into()) - Months::new(date.month0() % PERIOD_MONTH_COUNT);
        Self { start_date, end_date: start_date + Months::new(PERIOD_MONTH_COUNT) - Days::new(1) }
    }

    pub fn get_current(time_zone: Tz) -> Self {
        Self::from_date(get_local_date(Utc::now(), time_zone))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_period(date: &str) -> String {
        let period = ReviewPeriod::from_date(date.parse().unwrap());
        format!("{} to {}", period.start_date, period.end_date)
    }

    #[test]
    fn june_30_ends_the_first_period() {
        assert_eq!(format_period("2026-06-30"), "2026-01-01 to 2026-06-30");
    }

    #[test]
    fn july_1_starts_the_second_period() {
        assert_eq!(format_period("2026-07-01"), "2026-07-01 to 2026-12-31");
    }
}
