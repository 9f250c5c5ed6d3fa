//! The scores and comments of the evaluations whose authors their subject may know.

use chrono::NaiveDate;
use itertools::Itertools;
use serde::Serialize;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::question_results::{TemplateResults, aggregate_responses, list_responses};
use crate::database::Pool;
use crate::milestones::ReviewPeriod;
use crate::templates::question_sets::QuestionSets;
use crate::templates::questions::{Answers, QuestionType};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EvaluationComment {
    evaluation_id: Uuid,
    title: String,
    evaluator_name: String,
    observed_on: NaiveDate,
    question: String,
    text: String,
}

pub struct NamedEvaluation {
    id: Uuid,
    title: String,
    template_id: Uuid,
    template_name: String,
    evaluator_name: String,
    observed_on: NaiveDate,
    pub question_set_id: Uuid,
    answers: Json<Answers>,
}

/// Lists the period's completed evaluations by other people, newest first.
pub async fn list_named_evaluations(
    pool: &Pool,
    subject_id: Uuid,
    period: ReviewPeriod,
) -> sqlx::Result<Vec<NamedEvaluation>> {
    sqlx::query_as!(
        NamedEvaluation,
        r#"SELECT evaluations.id, title, templates.id AS template_id, templates.name AS template_name,
                  evaluator.display_name AS evaluator_name, observed_on,
                  evaluations.question_set_id, answers AS "answers: _"
           FROM evaluations
           JOIN templates ON templates.id = evaluations.template_id
           JOIN users AS evaluator ON evaluator.id = evaluator_id
           WHERE subject_id = $1 AND evaluator_id <> $1 AND NOT evaluations.is_anonymous
             AND status IN ('submitted', 'signed', 'acknowledged') AND observed_on BETWEEN $2 AND $3
           ORDER BY observed_on DESC, submitted_at DESC"#,
        subject_id,
        period.start_date,
        period.end_date
    )
    .fetch_all(pool)
    .await
}

/// Aggregates every answer but free text, per template and by template name.
pub fn aggregate_scores(
    evaluations: &[NamedEvaluation],
    question_sets: &QuestionSets,
) -> Vec<TemplateResults> {
    evaluations
        .iter()
        .into_group_map_by(|evaluation| (&evaluation.template_name, evaluation.template_id))
        .into_iter()
        .sorted_by_key(|(template, _)| *template)
        .map(|((template_name, template_id), group)| TemplateResults {
            template_id,
            title: template_name.clone(),
            evaluation_count: group.len(),
            questions: aggregate_responses(
                group
                    .iter()
                    .flat_map(|evaluation| {
                        list_responses(
                            &question_sets[&evaluation.question_set_id],
                            &evaluation.answers,
                        )
                    })
                    .filter(|response| response.question.question_type != QuestionType::Text),
            ),
        })
        .collect()
}

pub fn list_comments(
    evaluation: &NamedEvaluation,
    question_sets: &QuestionSets,
) -> impl Iterator<Item = EvaluationComment> {
    question_sets[&evaluation.question_set_id]
        .iter()
        .filter(|question| question.question_type == QuestionType::Text)
        .filter_map(|question| {
            Some(EvaluationComment {
                text: evaluation.answers.get(&question.id)?.as_text()?.to_owned(),
                question: question.text.clone(),
                evaluation_id: evaluation.id,
                title: evaluation.title.clone(),
                evaluator_name: evaluation.evaluator_name.clone(),
                observed_on: evaluation.observed_on,
            })
        })
}
