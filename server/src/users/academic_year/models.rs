use chrono::{DateTime, Utc};
use garde::Validate;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::users::Role;
use crate::validation::{require, validate_ids};

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum YearEndAction {
    Advance,
    Hold,
    /// Deactivates the trainee, or only removes the trainee role if they hold another.
    Graduate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct YearEndTrainee {
    pub id: Uuid,
    pub display_name: String,
    pub roles: Vec<Role>,
    pub pgy_level: Option<i32>,
    pub is_new_account: bool,
    /// False without a PGY level, and at the highest one.
    pub can_advance: bool,
    pub suggested_action: YearEndAction,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcademicYearPreview {
    pub last_advanced_at: Option<DateTime<Utc>>,
    pub trainees: Vec<YearEndTrainee>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct YearEndDecision {
    pub user_id: Uuid,
    /// The level that the preview showed.
    pub pgy_level: Option<i32>,
    pub action: YearEndAction,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdvanceYearRequest {
    /// A repeated id returns the first result and changes nothing.
    #[garde(skip)]
    pub id: Uuid,
    #[garde(custom(validate_decisions))]
    pub decisions: Vec<YearEndDecision>,
}

impl AdvanceYearRequest {
    pub fn list_user_ids(&self, action: YearEndAction) -> Vec<Uuid> {
        let decisions = self.decisions.iter().filter(|decision| decision.action == action);
        decisions.map(|decision| decision.user_id).collect()
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcademicYearAdvance {
    pub id: Uuid,
    pub advanced_count: i32,
    pub held_count: i32,
    pub graduated_count: i32,
}

fn validate_decisions(decisions: &[YearEndDecision], context: &()) -> garde::Result {
    validate_ids(decisions, context)?;
    require(
        decisions.iter().map(|decision| decision.user_id).all_unique(),
        "Choose one outcome for each trainee",
    )
}
