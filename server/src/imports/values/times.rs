//! Times of day, as `7:00 PM`, `7pm`, `19:00` or `1900`.

use chrono::{NaiveTime, TimeDelta};

const TIME_FORMATS: [&str; 4] = ["%H:%M", "%H:%M:%S%.f", "%I:%M%p", "%I:%M:%S%p"];
const MINUTE_DIGIT_COUNT: usize = 2;

/// Returns the time since midnight, which is a whole day for `24:00`.
pub fn parse_time(text: &str) -> Option<TimeDelta> {
    let text = text.to_lowercase().replace(char::is_whitespace, "");
    let (clock, suffix) = text.split_at(text.find(char::is_alphabetic).unwrap_or(text.len()));
    let meridiem = match suffix.replace('.', "").as_str() {
        "noon" if clock.is_empty() => return parse_time("12:00"),
        "a" | "am" => "am",
        "p" | "pm" => "pm",
        "" | "h" | "hrs" => "",
        _ => return None,
    };

    let clock = insert_colon(clock, !meridiem.is_empty())? + meridiem;
    if ["24:00", "24:00:00"].contains(&clock.as_str()) {
        return Some(TimeDelta::days(1));
    }
    let time =
        TIME_FORMATS.iter().find_map(|format| NaiveTime::parse_from_str(&clock, format).ok())?;
    Some(time - NaiveTime::MIN)
}

/// A spreadsheet saves 0700 as 700 and 0000 as 0. Any other bare hour needs AM or PM.
fn insert_colon(clock: &str, has_meridiem: bool) -> Option<String> {
    if clock.contains(':') {
        return Some(clock.to_owned());
    }
    if clock.len() <= MINUTE_DIGIT_COUNT {
        return (has_meridiem || clock == "0").then(|| format!("{clock}:00"));
    }

    let (hours, minutes) = clock.split_at_checked(clock.len() - MINUTE_DIGIT_COUNT)?;
    Some(format!("{hours}:{minutes}"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_each_spelling_of_a_time() {
        for text in
            ["7:00 PM", "7pm", "7 p.m.", "7p", "19:00", "19:00:00", "1900", "7:00:00\u{202f}PM"]
        {
            assert_eq!(parse_time(text), Some(TimeDelta::hours(19)), "{text}");
        }
    }

    #[test]
    fn reads_the_boundaries_of_a_day() {
        let cases =
            [("12:00 AM", 0), ("0", 0), ("700", 7), ("12 PM", 12), ("Noon", 12), ("2400", 24)];

        for (text, expected_hours) in cases {
            assert_eq!(parse_time(text), Some(TimeDelta::hours(expected_hours)), "{text}");
        }
    }

    #[test]
    fn refuses_an_ambiguous_or_impossible_time() {
        for text in ["7", "0.25", "25:00", "1960", "13 PM", "19:00 PST", "pm"] {
            assert_eq!(parse_time(text), None, "{text}");
        }
    }
}
