use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::questions::{Question, QuestionType, TemplateKind};
use crate::validation::{require, validate_name, validate_text};

const MAX_QUESTION_COUNT: usize = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FormTemplate {
    pub id: Uuid,
    pub program_id: Uuid,
    pub name: String,
    pub kind: TemplateKind,
    /// The one competency of a focused template.
    pub competency: Option<String>,
    #[serde(skip)]
    pub question_set_id: Uuid,
    #[schema(value_type = Vec<Question>)]
    pub questions: Json<Vec<Question>>,
    pub requires_subject_signature: bool,
    pub is_anonymous: bool,
    pub is_on_demand: bool,
    pub is_archived: bool,
    /// Increases with each edit.
    pub revision: i32,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct TemplateFilter {
    /// `true` lists the archived templates instead of the active ones.
    pub is_archived: Option<bool>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct TemplateRequest {
    #[garde(custom(validate_name))]
    pub name: String,
    pub kind: TemplateKind,
    /// For a focused template. Defaults to that of its milestone questions, then to `name`.
    #[garde(inner(custom(validate_name)))]
    pub competency: Option<String>,
    #[serde(default)]
    pub requires_subject_signature: bool,
    #[serde(default)]
    pub is_anonymous: bool,
    #[serde(default)]
    pub is_on_demand: bool,
    #[garde(custom(validate_question_count), dive)]
    pub questions: Vec<QuestionRequest>,
    /// For an edit: the revision that it is based on. Without it, the last edit wins.
    pub revision: Option<i32>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct QuestionRequest {
    #[serde(rename = "type")]
    pub question_type: QuestionType,
    #[garde(custom(validate_text))]
    pub text: String,
    #[serde(default)]
    pub required: bool,
    #[garde(inner(inner(custom(validate_name))))]
    pub options: Option<Vec<String>>,
    pub correct_option: Option<usize>,
    pub subcompetency_id: Option<Uuid>,
}

fn validate_question_count(questions: &[QuestionRequest], _: &()) -> garde::Result {
    require(questions.len() <= MAX_QUESTION_COUNT, "A form can have at most 200 questions")
}
