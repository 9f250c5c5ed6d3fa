//! Arithmetic and number formats that reports, rules and exports share.

use chrono::TimeDelta;

pub fn compute_mean(values: impl IntoIterator<Item = f64>) -> Option<f64> {
    let values = Vec::from_iter(values);
    (!values.is_empty()).then(|| values.iter().sum::<f64>() / values.len() as f64)
}

pub fn convert_to_hours(duration: TimeDelta) -> f64 {
    duration.as_seconds_f64() / TimeDelta::hours(1).as_seconds_f64()
}

/// Rounds to two decimals, without trailing zeros.
pub fn format_number(value: f64) -> String {
    format!("{value:.2}").trim_end_matches('0').trim_end_matches('.').to_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn drops_only_the_zeros_after_the_decimal_point() {
        assert_eq!([80.0, 0.0, 7.5, 1.0 / 3.0].map(format_number), ["80", "0", "7.5", "0.33"]);
    }
}
