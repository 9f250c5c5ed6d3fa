use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::logs::editing::CommonLogFields;
use crate::logs::{AgeBand, CareSetting};
use crate::validation::validate_text;
use crate::verification::VerificationStatus;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PatientLog {
    pub id: Uuid,
    pub revision: i32,
    pub user_id: Uuid,
    pub user_name: String,
    pub program_id: Uuid,
    pub date: NaiveDate,
    pub setting: CareSetting,
    pub diagnosis: String,
    pub age_band: AgeBand,
    pub supervisor_id: Option<Uuid>,
    pub supervisor_name: Option<String>,
    pub status: VerificationStatus,
    pub rejection_reason: Option<String>,
    pub reviewer_name: Option<String>,
    pub reviewed_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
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
