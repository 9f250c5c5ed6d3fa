//! The format of `question_sets.questions` and of the answers to them.

use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "template_kind", rename_all = "snake_case")]
pub enum TemplateKind {
    Evaluation,
    #[serde(rename = "self")]
    #[sqlx(rename = "self")]
    SelfAssessment,
    Cme,
    Focused,
    Quiz,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum QuestionType {
    Scale,
    Milestone,
    Text,
    YesNo,
    Choice,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Question {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub question_type: QuestionType,
    pub text: String,
    pub required: bool,
    /// The choices of a `choice` question, or the labels of a `scale`'s points.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub options: Option<Vec<String>>,
    /// Index into `options`. Only administrators see it, and the learner after submitting.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub correct_option: Option<usize>,
    /// The subcompetency that a `milestone` question rates.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub subcompetency_id: Option<Uuid>,
    /// That subcompetency's text when the question was saved.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub subcompetency: Option<SubcompetencySnapshot>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubcompetencySnapshot {
    pub code: String,
    pub title: String,
    pub competency: String,
    pub level_descriptions: Vec<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(untagged)]
pub enum Answer {
    #[schema(value_type = f64)]
    Number(serde_json::Number),
    Text(String),
}

impl Answer {
    pub fn as_number(&self) -> Option<f64> {
        match self {
            Self::Number(number) => number.as_f64(),
            Self::Text(_) => None,
        }
    }

    pub fn as_text(&self) -> Option<&str> {
        match self {
            Self::Number(_) => None,
            Self::Text(text) => Some(text),
        }
    }
}

/// Answers by question id.
pub type Answers = BTreeMap<Uuid, Answer>;

/// Answers as a client sends them: null stands for no answer.
pub type RequestAnswers = BTreeMap<Uuid, Option<Answer>>;
