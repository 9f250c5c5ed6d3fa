//! Turns a template request into the questions and settings that are stored.

use std::collections::HashMap;
use std::ops::RangeInclusive;

use itertools::Itertools;
use uuid::Uuid;

use super::models::{FormTemplate, QuestionRequest, TemplateRequest};
use super::questions::{Question, QuestionType, SubcompetencySnapshot, TemplateKind};
use crate::error::{ApiError, ApiResult, ErrorCode};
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

    let lists_subcompetencies =
        request.kind == TemplateKind::SelfAssessment && !subcompetencies.is_empty();
    check_field(
        "questions",
        require(
            lists_subcompetencies || !request.questions.is_empty(),
            "Add at least one question",
        ),
    )?;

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

pub fn validate_edit(template: &FormTemplate, request: &TemplateRequest) -> ApiResult<()> {
    check_field(
        "kind",
        require(request.kind == template.kind, "A form’s type can’t change. Create a new form."),
    )?;

    match request.revision.filter(|revision| *revision != template.revision) {
        Some(revision) => Err(ApiError::new(
            ErrorCode::RevisionConflict,
            "This form has changed since you opened it",
            format!("revision {revision} is not the stored revision {}", template.revision),
        )
        .with_current_revision(template.revision)),
        None => Ok(()),
    }
}

/// Gives each unchanged question the id that it had, so that its answers stay comparable across
/// edits of the template.
pub fn reuse_question_ids(questions: &mut [Question], previous_questions: &[Question]) {
    let mut candidates = previous_questions.iter().collect_vec();

    for question in questions {
        if let Some(index) = candidates.iter().position(|other| is_same_question(question, other)) {
            question.id = candidates.remove(index).id;
        }
    }
}

/// `required` is ignored, because it does not affect what an answer means.
fn is_same_question(question: &Question, other: &Question) -> bool {
    question.question_type == other.question_type
        && question.text == other.text
        && question.options == other.options
        && question.correct_option == other.correct_option
        && question.subcompetency_id == other.subcompetency_id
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

    let mut competency = request.competency.as_deref().map(str::trim);
    for (index, question) in questions.iter().enumerate() {
        let Some(subcompetency) = &question.subcompetency else { continue };
        let expected = competency.get_or_insert(&subcompetency.competency);
        check_field(
            &format!("questions[{index}].subcompetencyId"),
            require(
                expected.to_lowercase() == subcompetency.competency.to_lowercase(),
                &format!("A focused form covers one competency. Choose from {expected}."),
            ),
        )?;
    }

    Ok(competency.unwrap_or(request.name.trim()).to_owned())
}
