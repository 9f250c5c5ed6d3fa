use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::logs::models::{LogType, ProcedureRole};
use crate::validation::{validate_ids, validate_text};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerifyProcedureLogRequest {
    /// The revision that the reviewer read.
    pub revision: i32,
    /// Defaults to the logged role.
    pub verified_role: Option<ProcedureRole>,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyPatientLogRequest {
    /// The revision that the reviewer read.
    pub revision: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct RejectLogRequest {
    /// The revision that the reviewer read.
    pub revision: i32,
    #[garde(custom(validate_text))]
    pub reason: String,
}

#[derive(Deserialize, ToSchema)]
pub struct LogReference {
    #[serde(rename = "type")]
    pub log_type: LogType,
    pub id: Uuid,
    /// The revision that the reviewer read.
    pub revision: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct VerifyLogsRequest {
    #[garde(custom(validate_ids))]
    pub logs: Vec<LogReference>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct RejectLogsRequest {
    #[garde(custom(validate_ids))]
    pub logs: Vec<LogReference>,
    #[garde(custom(validate_text))]
    pub reason: String,
}
