use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::date_serialization::{serialize_date, serialize_instant, serialize_optional_instant};
use crate::logs::editing::CommonLogFields;
use crate::logs::names::{InstitutionNames, LogPeople, LogRow};
use crate::logs::{AgeBand, ProcedureRole};
use crate::validation::validate_optional_text;
use crate::verification::VerificationStatus;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProcedureLogRow {
    pub id: Uuid,
    pub revision: i32,
    pub user_id: Uuid,
    pub program_id: Uuid,
    #[serde(serialize_with = "serialize_date")]
    pub date: NaiveDate,
    pub procedure_type_id: Uuid,
    pub role: ProcedureRole,
    pub supervisor_id: Option<Uuid>,
    /// Null only in an imported log.
    pub age_band: Option<AgeBand>,
    pub notes: String,
    pub status: VerificationStatus,
    /// The role that counts toward competency. Set while the log is verified.
    pub verified_role: Option<ProcedureRole>,
    pub rejection_reason: Option<String>,
    #[serde(skip)]
    pub reviewed_by: Option<Uuid>,
    #[serde(serialize_with = "serialize_optional_instant")]
    pub reviewed_at: Option<DateTime<Utc>>,
    pub is_imported: bool,
    #[serde(serialize_with = "serialize_instant")]
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProcedureLog {
    #[serde(flatten)]
    pub row: ProcedureLogRow,
    #[serde(flatten)]
    people: LogPeople,
    /// The name of the procedure type.
    procedure_type: String,
}

impl LogRow for ProcedureLogRow {
    type Log = ProcedureLog;

    fn list_named_ids(&self) -> impl Iterator<Item = Uuid> {
        [self.user_id, self.procedure_type_id]
            .into_iter()
            .chain(self.supervisor_id)
            .chain(self.reviewed_by)
    }

    fn into_log(self, names: &InstitutionNames) -> ProcedureLog {
        ProcedureLog {
            people: names.get_people(self.user_id, self.supervisor_id, self.reviewed_by),
            procedure_type: names.get_name(self.procedure_type_id),
            row: self,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SaveProcedureLogRequest {
    #[serde(flatten)]
    pub common: CommonLogFields,
    pub procedure_type_id: Uuid,
    pub role: ProcedureRole,
    #[serde(default)]
    #[garde(custom(validate_optional_text))]
    pub notes: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ProcedureFilter {
    pub procedure_type_id: Option<Uuid>,
    /// Matches `verifiedRole` where it is set, and `role` otherwise.
    pub role: Option<ProcedureRole>,
}
