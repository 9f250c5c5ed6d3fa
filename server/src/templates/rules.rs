//! Turns a template request into the questions and settings that are stored.

use std::collections::HashMap;
use std::ops::RangeInclusive;

use itertools::Itertools;
use uuid::Uuid;

use super::models::{QuestionRequest, TemplateRequest};
use super::questions::{Question, QuestionType, SubcompetencySnapshot, TemplateKind};
use crate::error::ApiResult;
use crate::validation::{check_field, require};

const MAX_FOCUSED_QUESTION_COUNT: usize = 5;
const OPTION_COUNTS: RangeInclusive<usize> = 2..=20;

pub struct TemplateContent {
    pub questions: Vec<Question>,
    pub competency: Option<String>,
}

/// `subcompetencies` holds those of the template's program, by id.
pub fn build_template_content(
    request: &TemplateRequest,
    subcompetencies: &HashMap<Uuid, SubcompetencySnapshot>,
) -> ApiResult<TemplateContent> {
    validate_anonymity(request)?;

    let questions: Vec<Question> = request
        .questions
        .iter()
        .enumerate()
        .map(|(index, question)| build_question(request.kind, index, question, subcompetencies))
        .try_collect()?;

    if request.kind == TemplateKind::Quiz {
        let has_scored_question =
            questions.iter().any(|question| question.correct_option.is_some());
        check_field(
            "questions",
            require(has_scored_question, "A quiz needs a multiple-choice question"),
        )?;
    }

    let is_focused = request.kind == TemplateKind::Focused;
    let competency =
        is_focused.then(|| resolve_focused_competency(request, &questions)).transpose()?;
    Ok(TemplateContent { questions, competency })
}

fn validate_anonymity(request: &TemplateRequest) -> ApiResult<()> {
    if !request.is_anonymous {
        return Ok(());
    }

    check_field(
        "requiresSubjectSignature",
        require(!request.requires_subject_signature, "An anonymous form can’t require a signature"),
    )?;
    check_field(
        "isOnDemand",
        require(!request.is_on_demand, "An anonymous form can’t be on demand"),
    )
}

fn build_question(
    kind: TemplateKind,
    index: usize,
    request: &QuestionRequest,
    subcompetencies: &HashMap<Uuid, SubcompetencySnapshot>,
) -> ApiResult<Question> {
    let check_property = |name: &str, condition: bool, message: &str| {
        check_field(&format!("questions[{index}].{name}"), require(condition, message))
    };
    let question_type = request.question_type;

    let options =
        request.options.iter().flatten().map(|option| option.trim().to_owned()).collect_vec();
    let has_options = question_type == QuestionType::Choice
        || (question_type == QuestionType::Scale && !options.is_empty());
    if has_options {
        check_property("options", OPTION_COUNTS.contains(&options.len()), "Give 2 to 20 options")?;
    }

    let is_scored = kind == TemplateKind::Quiz && question_type == QuestionType::Choice;
    if is_scored {
        let is_marked =
            request.correct_option.is_some_and(|option_index| option_index < options.len());
        check_property("correctOption", is_marked, "Mark the correct answer")?;
    }

    let subcompetency_id =
        request.subcompetency_id.filter(|_| question_type == QuestionType::Milestone);
    let subcompetency = subcompetency_id.and_then(|id| subcompetencies.get(&id)).cloned();
    if subcompetency_id.is_some() {
        check_property(
            "subcompetencyId",
            subcompetency.is_some(),
            "Choose one of your program’s subcompetencies",
        )?;
    }

    Ok(Question {
        id: Uuid::new_v4(),
        question_type,
        text: request.text.trim().to_owned(),
        required: request.required,
        options: has_options.then_some(options),
        correct_option: request.correct_option.filter(|_| is_scored),
        subcompetency_id,
        subcompetency,
    })
}

fn resolve_focused_competency(
    request: &TemplateRequest,
    questions: &[Question],
) -> ApiResult<String> {
    check_field(
        "questions",
        require(
            questions.len() <= MAX_FOCUSED_QUESTION_COUNT,
            "A focused form can have at most 5 questions",
        ),
    )?;

    let competencies = questions
        .iter()
        .filter_map(|question| question.subcompetency.as_ref())
        .map(|subcompetency| subcompetency.competency.as_str())
        .chain(request.competency.as_deref().map(str::trim))
        .unique_by(|competency| competency.to_lowercase())
        .collect_vec();
    check_field(
        "questions",
        require(competencies.len() <= 1, "A focused form covers one competency"),
    )?;

    Ok(competencies.first().copied().unwrap_or(request.name.trim()).to_owned())
}
