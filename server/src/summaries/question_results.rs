//! Aggregates the answers of several evaluations. No result depends on the order of its input.

use std::collections::HashSet;

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::numbers::compute_mean;
use crate::templates::questions::{Answer, Answers, Question, QuestionType};

/// The aggregated evaluations of one template.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TemplateResults {
    pub template_id: Uuid,
    pub title: String,
    pub evaluation_count: usize,
    pub questions: Vec<QuestionResults>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuestionResults {
    #[serde(rename = "type")]
    question_type: QuestionType,
    text: String,
    options: Option<Vec<String>>,
    /// Of the numeric answers to a `scale` or `milestone` question.
    mean: Option<f64>,
    /// How often each answer was given. Empty for a `text` question.
    answer_counts: Vec<AnswerCount>,
    /// The answers to a `text` question, in alphabetical order.
    comments: Vec<String>,
}

#[derive(Serialize, ToSchema)]
struct AnswerCount {
    answer: Answer,
    count: usize,
}

/// Identifies a question across edits of its template, which give it a new id.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct QuestionKey<'a> {
    text: &'a str,
    type_discriminant: u8,
    options: Option<&'a [String]>,
    subcompetency_id: Option<Uuid>,
    /// Tells apart identical questions of one form, such as "Comments" under each section.
    occurrence_index: usize,
}

/// One question of one evaluation.
pub struct QuestionResponse<'a> {
    index: usize,
    pub key: QuestionKey<'a>,
    pub question: &'a Question,
    pub answer: Option<&'a Answer>,
}

pub fn list_responses<'a>(
    questions: &'a [Question],
    answers: &'a Answers,
) -> Vec<QuestionResponse<'a>> {
    let mut used_keys = HashSet::new();
    let mut responses = Vec::new();

    for (index, question) in questions.iter().enumerate() {
        let mut key = QuestionKey {
            text: &question.text,
            type_discriminant: question.question_type as u8,
            options: question.options.as_deref(),
            subcompetency_id: question.subcompetency_id,
            occurrence_index: 0,
        };
        while !used_keys.insert(key) {
            key.occurrence_index += 1;
        }
        responses.push(QuestionResponse {
            index,
            key,
            question,
            answer: answers.get(&question.id),
        });
    }
    responses
}

/// Returns one result per distinct question, in the order of the form.
pub fn aggregate_responses<'a>(
    responses: impl Iterator<Item = QuestionResponse<'a>>,
) -> Vec<QuestionResults> {
    responses
        .into_group_map_by(|response| response.key)
        .into_iter()
        .sorted_by_key(|(key, group)| (group.iter().map(|response| response.index).min(), *key))
        .map(|(_, group)| {
            aggregate_answers(
                group[0].question,
                group.iter().filter_map(|response| response.answer).collect(),
            )
        })
        .collect()
}

fn aggregate_answers(question: &Question, mut answers: Vec<&Answer>) -> QuestionResults {
    answers.sort_by_key(|answer| get_sort_key(answer));

    let mut results = QuestionResults {
        question_type: question.question_type,
        text: question.text.clone(),
        options: question.options.clone(),
        mean: None,
        answer_counts: Vec::new(),
        comments: Vec::new(),
    };
    if question.question_type == QuestionType::Text {
        results.comments =
            answers.into_iter().filter_map(Answer::as_text).map(str::to_owned).collect();
        return results;
    }

    if question.question_type != QuestionType::Choice {
        results.mean = compute_mean(answers.iter().copied().filter_map(Answer::as_number));
    }
    results.answer_counts = answers
        .into_iter()
        .dedup_by_with_count(|first, second| get_sort_key(first) == get_sort_key(second))
        .map(|(count, answer)| AnswerCount { answer: answer.clone(), count })
        .collect();
    results
}

/// The bits of non-negative floats sort as the floats do, and make 4 equal to 4.0.
fn get_sort_key(answer: &Answer) -> (Option<u64>, Option<&str>) {
    (answer.as_number().map(f64::to_bits), answer.as_text())
}
