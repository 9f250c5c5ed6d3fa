//! The columns of a procedure history, and the parsers of their cells.

use chrono::NaiveDate;

use crate::imports::people::PERSON_COLUMNS;
use crate::imports::reader::{Column, Layout};
use crate::imports::values::date_times::parse_date_cell;
use crate::imports::values::dates::DateOrder;
use crate::imports::values::text::{fold_text, parse_integer, quote_text};
use crate::logs::{AgeBand, ProcedureRole};

pub const DATE: Column = Column {
    label: "Date",
    aliases: &[
        "proceduredate",
        "dateperformed",
        "dateofservice",
        "servicedate",
        "casedate",
        "date",
    ],
};
pub const PROCEDURE: Column = Column {
    label: "Procedure",
    aliases: &["procedure", "procedurename", "proceduretype", "type"],
};
pub const ROLE: Column = Column {
    label: "Role",
    aliases: &["role", "loggedrole", "residentrole", "participation", "involvement"],
};
pub const VERIFIED_ROLE: Column = Column { label: "Verified role", aliases: &["verifiedrole"] };
pub const SUPERVISOR: Column = Column {
    label: "Supervisor",
    aliases: &["supervisor", "supervisorname", "attending", "faculty", "verifiedby"],
};
pub const AGE: Column =
    Column { label: "Patient age", aliases: &["ageband", "agegroup", "patientage", "age"] };
pub const NOTES: Column =
    Column { label: "Notes", aliases: &["notes", "note", "comments", "comment"] };
pub const COUNT: Column =
    Column { label: "Count", aliases: &["count", "quantity", "qty", "total"] };
pub const STATUS: Column =
    Column { label: "Status", aliases: &["status", "verified", "confirmed"] };

pub const LAYOUT: Layout = Layout {
    required_groups: &[PERSON_COLUMNS, &[DATE], &[PROCEDURE], &[ROLE, VERIFIED_ROLE]],
    optional_columns: &[SUPERVISOR, AGE, NOTES, COUNT, STATUS],
};

const MAX_COUNT_PER_ROW: i32 = 500;

pub fn parse_past_date(
    text: &str,
    date_order: DateOrder,
    today: NaiveDate,
) -> Result<NaiveDate, String> {
    let date = parse_date_cell(text, date_order)?.date;
    date.filter(|date| *date <= today)
        .ok_or_else(|| format!("{} is in the future", quote_text(text)))
}

pub fn parse_role(text: &str) -> Result<ProcedureRole, String> {
    match fold_text(text).as_str() {
        "performed" | "perform" | "primary" | "primaryoperator" | "surgeon" => {
            Ok(ProcedureRole::Performed)
        }
        "assisted" | "assist" | "assistant" | "firstassistant" => Ok(ProcedureRole::Assisted),
        "observed" | "observe" | "observer" => Ok(ProcedureRole::Observed),
        _ => {
            Err(format!("{} isn’t a role. Use Performed, Assisted or Observed.", quote_text(text)))
        }
    }
}

/// Accepts an age in years, or the name of a band.
pub fn parse_age_band(text: &str) -> Result<AgeBand, String> {
    let band_name =
        text.to_lowercase().replace(['–', '_'], "-").replace("years", "").replace(' ', "");
    match (parse_integer(&band_name), band_name.as_str()) {
        (Some(0), _) | (_, "under1" | "under-1" | "<1") => Ok(AgeBand::Under1),
        (Some(1..=11), _) | (_, "1-11" | "1to11") => Ok(AgeBand::From1To11),
        (Some(12..=17), _) | (_, "12-17" | "12to17") => Ok(AgeBand::From12To17),
        (Some(18..=64), _) | (_, "18-64" | "18to64") => Ok(AgeBand::From18To64),
        (Some(65..=125), _) | (_, "65+" | "65-plus" | "65andover") => Ok(AgeBand::From65),
        _ => Err(format!("{} isn’t an age in years, or a band such as 18–64", quote_text(text))),
    }
}

pub fn parse_count(text: &str) -> Result<usize, String> {
    parse_integer(text)
        .filter(|count| (1..=MAX_COUNT_PER_ROW).contains(count))
        .map(|count| count as usize)
        .ok_or_else(|| format!("{} isn’t a number from 1 to {MAX_COUNT_PER_ROW}", quote_text(text)))
}

pub fn validate_status(text: &str) -> Result<(), String> {
    match fold_text(text).as_str() {
        "verified" | "confirmed" | "approved" | "yes" | "y" | "true" => Ok(()),
        _ => Err(format!(
            "Only verified procedures can be imported, and this says {}",
            quote_text(text)
        )),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_an_age_or_the_name_of_its_band() {
        for text in ["18", "64 years", "18–64", "18 - 64", "18_64"] {
            assert_eq!(parse_age_band(text), Ok(AgeBand::From18To64), "{text}");
        }
    }

    #[test]
    fn refuses_an_age_in_months() {
        assert!(parse_age_band("6 months").is_err());
    }
}
