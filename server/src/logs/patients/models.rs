use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::date_serialization::{serialize_date, serialize_instant, serialize_optional_instant};
use crate::logs::editing::CommonLogFields;
use crate::logs::names::{InstitutionNames, LogPeople, LogRow};
use crate::logs::{AgeBand, CareSetting};
use crate::validation::validate_text;
use crate::verification::VerificationStatus;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PatientLogRow {
    pub id: Uuid,
    pub revision: i32,
    pub user_id: Uuid,
    pub program_id: Uuid,
    #[serde(serialize_with = "serialize_date")]
    pub date: NaiveDate,
    pub setting: CareSetting,
    pub diagnosis: String,
    pub age_band: AgeBand,
    pub supervisor_id: Option<Uuid>,
    pub status: VerificationStatus,
    pub rejection_reason: Option<String>,
    #[serde(skip)]
    pub reviewed_by: Option<Uuid>,
    #[serde(serialize_with = "serialize_optional_instant")]
    pub reviewed_at: Option<DateTime<Utc>>,
    #[serde(serialize_with = "serialize_instant")]
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct PatientLog {
    #[serde(flatten)]
    pub row: PatientLogRow,
    #[serde(flatten)]
    people: LogPeople,
}

impl LogRow for PatientLogRow {
    type Log = PatientLog;

    fn list_named_ids(&self) -> impl Iterator<Item = Uuid> {
        [self.user_id].into_iter().chain(self.supervisor_id).chain(self.reviewed_by)
    }

    fn into_log(self, names: &InstitutionNames) -> PatientLog {
        PatientLog {
            people: names.get_people(self.user_id, self.supervisor_id, self.reviewed_by),
            row: self,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SavePatientLogRequest {
    #[serde(flatten)]
    pub common: CommonLogFields,
    pub setting: CareSetting,
    #[garde(custom(validate_text))]
    pub diagnosis: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SettingFilter {
    pub setting: Option<CareSetting>,
}
