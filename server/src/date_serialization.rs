//! For `serialize_with` in long lists. The text is that of chrono's own `Serialize`, which is slower
//! because it hands the JSON encoder one character at a time.

use chrono::{DateTime, NaiveDate, SecondsFormat, Utc};
use serde::{Serialize, Serializer};

pub fn serialize_date<S: Serializer>(date: &NaiveDate, serializer: S) -> Result<S::Ok, S::Error> {
    date.to_string().serialize(serializer)
}

pub fn serialize_instant<S: Serializer>(
    instant: &DateTime<Utc>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    format_instant(instant).serialize(serializer)
}

pub fn serialize_optional_instant<S: Serializer>(
    instant: &Option<DateTime<Utc>>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    instant.as_ref().map(format_instant).serialize(serializer)
}

fn format_instant(instant: &DateTime<Utc>) -> String {
    instant.to_rfc3339_opts(SecondsFormat::AutoSi, true)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use serde_json::json;
    use serde_json::value::Serializer;

    use super::*;

    const MICROSECONDS_TO_YEAR_2100: i64 = 4_102_444_800_000_000;

    proptest! {
        #[test]
        fn an_instant_has_the_text_that_chrono_gives(microseconds in 0..MICROSECONDS_TO_YEAR_2100) {
            let instant = DateTime::from_timestamp_micros(microseconds).unwrap();

            prop_assert_eq!(serialize_instant(&instant, Serializer).unwrap(), json!(instant));
        }
    }
}
