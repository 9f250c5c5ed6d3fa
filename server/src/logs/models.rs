use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::changes::Resource;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "procedure_role", rename_all = "snake_case")]
pub enum ProcedureRole {
    Performed,
    Assisted,
    Observed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "age_band")]
pub enum AgeBand {
    #[serde(rename = "under_1")]
    #[sqlx(rename = "under_1")]
    Under1,
    #[serde(rename = "1_11")]
    #[sqlx(rename = "1_11")]
    From1To11,
    #[serde(rename = "12_17")]
    #[sqlx(rename = "12_17")]
    From12To17,
    #[serde(rename = "18_64")]
    #[sqlx(rename = "18_64")]
    From18To64,
    #[serde(rename = "65_plus")]
    #[sqlx(rename = "65_plus")]
    From65,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "care_setting", rename_all = "snake_case")]
pub enum CareSetting {
    Inpatient,
    Outpatient,
    Emergency,
    Icu,
    OperatingRoom,
    Other,
}

/// Spelled like the `TaskType` of the log's verification task.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum LogType {
    Procedure,
    PatientLog,
}

impl LogType {
    pub fn get_resource(self) -> Resource {
        match self {
            Self::Procedure => Resource::ProcedureLogs,
            Self::PatientLog => Resource::PatientLogs,
        }
    }
}
