use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::documents::Document;
use crate::validation::{
    require, validate_ids, validate_instant, validate_name, validate_optional_text, validate_text,
};

const MAX_ATTACHMENT_COUNT: usize = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LearningStatus {
    Assigned,
    Complete,
}

/// One learner's copy of a learning material.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LearningAssignment {
    pub id: Uuid,
    pub user_id: Uuid,
    pub title: String,
    pub body: String,
    pub due_at: DateTime<Utc>,
    pub attachment_ids: Vec<Uuid>,
    pub attachments: Vec<Document>,
    pub status: LearningStatus,
    pub note: Option<String>,
    pub completed_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LearningMaterialSummary {
    pub id: Uuid,
    pub title: String,
    pub due_at: DateTime<Utc>,
    pub assigned_count: i64,
    pub completed_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LearningMaterial {
    pub id: Uuid,
    pub revision: i32,
    pub title: String,
    pub body: String,
    pub due_at: DateTime<Utc>,
    pub attachments: Vec<Document>,
    /// Those who have not finished come first.
    pub learners: Vec<LearnerProgress>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LearnerProgress {
    pub assignment_id: Uuid,
    pub user_id: Uuid,
    pub display_name: String,
    pub note: Option<String>,
    pub completed_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveLearningMaterialRequest {
    /// The revision that was edited. If it is no longer the stored one, the answer is 409.
    #[garde(skip)]
    pub revision: Option<i32>,
    #[garde(custom(validate_name))]
    pub title: String,
    #[garde(custom(validate_text))]
    pub body: String,
    #[garde(custom(validate_instant))]
    pub due_at: DateTime<Utc>,
    /// Members of the program. Someone who has finished stays assigned when left out.
    #[garde(custom(validate_ids))]
    pub user_ids: Vec<Uuid>,
    #[serde(default)]
    #[garde(custom(validate_attachment_count))]
    pub attachment_ids: Vec<Uuid>,
}

fn validate_attachment_count(ids: &[Uuid], _: &()) -> garde::Result {
    require(
        ids.len() <= MAX_ATTACHMENT_COUNT,
        &format!("Attach at most {MAX_ATTACHMENT_COUNT} files"),
    )
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct CompleteLearningRequest {
    #[garde(inner(custom(validate_optional_text)))]
    pub note: Option<String>,
}
