use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::subcompetencies::Subcompetency;
use crate::users::directory::Person;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct MilestoneFilter {
    /// The caller by default.
    pub user_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MilestoneReport {
    pub subject: Person,
    /// The active subcompetencies and the archived ones with a rating, grouped by competency.
    pub subcompetencies: Vec<Subcompetency>,
    /// The current period and each period with a rating, newest first.
    pub periods: Vec<MilestonePeriod>,
    /// The evaluation that the subject can continue. Always null for other readers.
    pub unfinished_self_assessment_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MilestonePeriod {
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    /// The evaluation from which each `selfLevel` comes.
    pub self_assessment_id: Option<Uuid>,
    /// Whether anonymous evaluations contribute. Always false for the subject.
    pub has_anonymous_ratings: bool,
    pub competencies: Vec<CompetencyLevels>,
    /// One for each of the report's `subcompetencies`, in the same order.
    pub ratings: Vec<MilestoneRating>,
}

/// The means over a competency's rated subcompetencies.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompetencyLevels {
    pub name: String,
    pub abbreviation: String,
    pub subcompetency_ids: Vec<Uuid>,
    pub self_level: Option<f64>,
    pub faculty_level: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MilestoneRating {
    pub subcompetency_id: Uuid,
    pub self_level: Option<f64>,
    /// The mean of `facultyRatingCount` numeric answers.
    pub faculty_level: Option<f64>,
    pub faculty_rating_count: usize,
    /// Faculty answers of `below_level_1`, which have no number and are not in the mean.
    pub below_level_1_count: usize,
}

#[derive(Serialize, ToSchema)]
pub struct StartedSelfAssessment {
    /// The id of the evaluation.
    pub id: Uuid,
}
