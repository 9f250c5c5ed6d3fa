//! Which answers each type of question accepts.

use std::collections::HashMap;

use super::questions::{Answer, Answers, Question, QuestionType, RequestAnswers};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::validation::{check_field, require, validate_text};

const DEFAULT_SCALE_POINT_COUNT: usize = 5;
const MAX_MILESTONE_LEVEL: f64 = 5.0;
const MILESTONE_STEP: f64 = 0.5;
pub const BELOW_LEVEL_1_ANSWER: &str = "below_level_1";
const NON_NUMERIC_MILESTONE_ANSWERS: [&str; 2] = ["not_assessable", BELOW_LEVEL_1_ANSWER];

/// Checks each answer against its question, and leaves out null and blank ones.
pub fn parse_answers(
    questions: &[Question],
    request_answers: &RequestAnswers,
) -> ApiResult<Answers> {
    let questions_by_id: HashMap<_, _> =
        questions.iter().map(|question| (question.id, question)).collect();

    let mut answers = Answers::new();
    for (question_id, answer) in request_answers {
        let field = question_id.to_string();
        let question = questions_by_id.get(question_id).ok_or_else(|| {
            let detail = format!("answers has unknown question id {question_id}");
            ApiError::validation_failed(&field, "An answer doesn’t belong to this form", detail)
        })?;

        if let Some(answer) = answer.as_ref().filter(|answer| !is_blank(answer)) {
            check_field(&field, validate_answer(question, answer))?;
            answers.insert(*question_id, answer.clone());
        }
    }
    Ok(answers)
}

/// Fails with the id of the first required question that has no answer.
pub fn validate_required_answers(questions: &[Question], answers: &Answers) -> ApiResult<()> {
    match questions.iter().find(|question| question.required && !answers.contains_key(&question.id))
    {
        Some(question) => Err(ApiError::new(
            ErrorCode::MissingRequiredAnswer,
            "Answer every required question to submit",
            format!("required question {} has no answer", question.id),
        )
        .with_field(question.id)),
        None => Ok(()),
    }
}

fn is_blank(answer: &Answer) -> bool {
    matches!(answer, Answer::Text(text) if text.trim().is_empty())
}

fn validate_answer(question: &Question, answer: &Answer) -> garde::Result {
    let option_count = question.options.as_ref().map_or(DEFAULT_SCALE_POINT_COUNT, Vec::len) as f64;

    let is_accepted = match (question.question_type, answer) {
        (QuestionType::Text, Answer::Text(text)) => return validate_text(text, &()),
        (QuestionType::YesNo, Answer::Text(text)) => text == "yes" || text == "no",
        (QuestionType::Milestone, Answer::Text(text)) => {
            NON_NUMERIC_MILESTONE_ANSWERS.contains(&text.as_str())
        }
        (QuestionType::Milestone, Answer::Number(level)) => {
            is_step_in_range(level, 1.0, MAX_MILESTONE_LEVEL, MILESTONE_STEP)
        }
        (QuestionType::Scale, Answer::Number(point)) => {
            is_step_in_range(point, 1.0, option_count, 1.0)
        }
        (QuestionType::Choice, Answer::Number(index)) => {
            is_step_in_range(index, 0.0, option_count - 1.0, 1.0)
        }
        _ => false,
    };
    require(is_accepted, "Choose one of the answers shown")
}

fn is_step_in_range(number: &serde_json::Number, min: f64, max: f64, step: f64) -> bool {
    number.as_f64().is_some_and(|value| (min..=max).contains(&value) && value % step == 0.0)
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};
    use uuid::Uuid;

    use super::*;

    fn build_question(question_type: &str, options: Value) -> Question {
        let question = json!({ "id": Uuid::nil(), "type": question_type, "text": "?", "required": true, "options": options });
        serde_json::from_value(question).unwrap()
    }

    /// Returns those of `candidates` that count as an answer to `question`.
    fn filter_accepted(question: Question, candidates: Value) -> Value {
        let questions = [question];
        let is_accepted = |candidate: &&Value| {
            let request_answers =
                serde_json::from_value(json!({ Uuid::nil(): candidate })).unwrap();
            parse_answers(&questions, &request_answers).is_ok_and(|answers| !answers.is_empty())
        };
        candidates.as_array().unwrap().iter().filter(is_accepted).cloned().collect()
    }

    #[test]
    fn an_unlabelled_scale_accepts_whole_numbers_from_1_to_5() {
        let question = build_question("scale", Value::Null);

        assert_eq!(filter_accepted(question, json!([0, 1, 2.5, 5, 6, "3"])), json!([1, 5]));
    }

    #[test]
    fn a_labelled_scale_has_one_point_per_label() {
        let question = build_question("scale", json!(["Low", "Medium", "High"]));

        assert_eq!(filter_accepted(question, json!([1, 3, 4])), json!([1, 3]));
    }

    #[test]
    fn a_choice_accepts_an_option_index_from_0() {
        let question = build_question("choice", json!(["Ward", "Clinic"]));

        assert_eq!(filter_accepted(question, json!([-1, 0, 1, 2, "Ward"])), json!([0, 1]));
    }

    #[test]
    fn a_milestone_accepts_half_steps_and_two_named_answers() {
        let question = build_question("milestone", Value::Null);
        let candidates = json!([0.5, 1, 3.25, 3.5, 5.5, "not_assessable", "below_level_1", "good"]);

        assert_eq!(
            filter_accepted(question, candidates),
            json!([1, 3.5, "not_assessable", "below_level_1"])
        );
    }

    #[test]
    fn a_yes_no_question_accepts_only_those_words() {
        let question = build_question("yesno", Value::Null);

        assert_eq!(
            filter_accepted(question, json!(["yes", "no", "maybe", 1])),
            json!(["yes", "no"])
        );
    }

    #[test]
    fn blank_text_is_not_an_answer() {
        let question = build_question("text", Value::Null);

        assert_eq!(
            filter_accepted(question, json!(["", " \n", null, "Thorough"])),
            json!(["Thorough"])
        );
    }
}
