use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::values::dates::DateOrder;
use crate::duty_hours::ForecastWarning;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DryRunQuery {
    /// Returns the preview, and changes nothing.
    #[serde(default)]
    pub dry_run: bool,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DateOrderQuery {
    /// Required if the file's dates are valid in both orders: the 422 then names this field.
    #[param(inline)]
    pub date_order: Option<DateOrder>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReplaceQuery {
    /// Deletes the earlier imported entries that start within the file's dates and are not in it.
    #[serde(default)]
    pub replace: bool,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportAction {
    Create,
    Update,
    #[default]
    Unchanged,
    Delete,
    Error,
}

/// What the import does with one row of the file.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRow {
    /// As a spreadsheet shows it. Null for a deletion.
    pub row_number: Option<u32>,
    pub action: ImportAction,
    pub title: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub description: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub period: Option<ImportPeriod>,
    /// The heading of the cell that has an error.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub column: Option<String>,
    /// The cause of an error, or a remark on another action.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub message: Option<String>,
    /// Of an account that the import created.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub setup_code: Option<String>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(untagged)]
pub enum ImportPeriod {
    /// `endDate` is inclusive.
    #[serde(rename_all = "camelCase")]
    Dates {
        start_date: NaiveDate,
        end_date: NaiveDate,
    },
    Instants {
        start: DateTime<Utc>,
        end: DateTime<Utc>,
    },
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportResult {
    pub rows: Vec<ImportRow>,
    /// The schedule entries that `replace` removes.
    pub deletions: Vec<ImportRow>,
    /// The duty-hour limits that the resulting schedule would break.
    pub warnings: Vec<ForecastWarning>,
    /// A CSV file with the setup code of each created account.
    pub setup_codes_csv: Option<String>,
    /// The number of created accounts whose code is also sent by mail.
    pub mailed_count: usize,
}
