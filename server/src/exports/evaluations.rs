//! One row per question of a completed evaluation, and one row for any other evaluation.

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use super::csv_format::{Cells, format_label, format_local_time, format_yes_no};
use super::scope::ExportScope;
use super::streaming::{Batch, Export};
use crate::evaluations::EvaluationStatus;
use crate::numbers::format_number;
use crate::templates::question_sets::{QuestionSets, load_question_sets};
use crate::templates::questions::{Answer, Answers, Question, QuestionType};

/// Below the other exports' batch size, because an evaluation gives up to 200 rows.
const EVALUATION_BATCH_SIZE: i64 = 50;

const HEADER: &[&str] = &[
    "Evaluation ID",
    "Form",
    "About",
    "Evaluator",
    "Anonymous",
    "Date observed",
    "Due",
    "Status",
    "Submitted at",
    "Signed at",
    "Acknowledged at",
    "Signature comment",
    "Reason withdrawn",
    "Question",
    "Subcompetency",
    "Score",
    "Answer",
];

struct ExportedEvaluation {
    id: Uuid,
    title: String,
    subject_id: Option<Uuid>,
    evaluator_id: Uuid,
    is_anonymous: bool,
    observed_on: NaiveDate,
    due_at: DateTime<Utc>,
    status: EvaluationStatus,
    submitted_at: Option<DateTime<Utc>>,
    signed_at: Option<DateTime<Utc>>,
    acknowledged_at: Option<DateTime<Utc>>,
    signature_comment: Option<String>,
    withdrawal_reason: Option<String>,
    question_set_id: Uuid,
    answers: Json<Answers>,
}

pub fn export_evaluations(scope: ExportScope) -> Export {
    Export::for_program(HEADER, scope, fetch_evaluations)
}

async fn fetch_evaluations(
    scope: &ExportScope,
    after_key: Option<(NaiveDate, Uuid)>,
) -> sqlx::Result<Batch<(NaiveDate, Uuid)>> {
    let (after_date, after_id) = after_key.unwrap_or_default();
    let evaluations = sqlx::query_as!(
        ExportedEvaluation,
        r#"SELECT id, title, is_anonymous, observed_on, due_at, status AS "status: _",
                  submitted_at, signed_at, acknowledged_at, signature_comment,
                  coalesce(void_reason, decline_reason) AS withdrawal_reason,
                  question_set_id, answers AS "answers: _", subject_id, evaluator_id
           FROM evaluations
           WHERE program_id = $1 AND subject_id IS DISTINCT FROM $2
             AND ($3::uuid IS NULL OR subject_id = $3) AND daterange($4, $5, '[]') @> observed_on
             AND (observed_on, id) > ($6, $7)
           ORDER BY observed_on, id
           LIMIT $8"#,
        scope.program_id,
        scope.excluded_user_id,
        scope.user_id,
        scope.start_date,
        scope.end_date,
        after_date,
        after_id,
        EVALUATION_BATCH_SIZE
    )
    .fetch_all(&scope.pool)
    .await?;
    let question_set_ids = evaluations.iter().map(|evaluation| evaluation.question_set_id);
    let question_sets = load_question_sets(&scope.pool, question_set_ids).await?;

    let last_of_full_batch = evaluations.get(EVALUATION_BATCH_SIZE as usize - 1);
    Ok(Batch {
        next_key: last_of_full_batch.map(|evaluation| (evaluation.observed_on, evaluation.id)),
        rows: evaluations
            .into_iter()
            .flat_map(|evaluation| format_rows(evaluation, &question_sets, scope))
            .collect(),
    })
}

fn format_rows(
    evaluation: ExportedEvaluation,
    question_sets: &QuestionSets,
    scope: &ExportScope,
) -> Vec<Cells> {
    let mut shared_cells = vec![
        evaluation.id.to_string(),
        evaluation.title,
        scope.get_name(evaluation.subject_id),
        scope.get_name(evaluation.evaluator_id),
        format_yes_no(evaluation.is_anonymous),
        evaluation.observed_on.to_string(),
        format_local_time(evaluation.due_at, scope.time_zone),
        format!("{:?}", evaluation.status),
        format_local_time(evaluation.submitted_at, scope.time_zone),
        format_local_time(evaluation.signed_at, scope.time_zone),
        format_local_time(evaluation.acknowledged_at, scope.time_zone),
        evaluation.signature_comment.unwrap_or_default(),
        evaluation.withdrawal_reason.unwrap_or_default(),
    ];
    if !evaluation.status.is_completed() {
        shared_cells.resize(HEADER.len(), String::new());
        return vec![shared_cells];
    }

    let format_question = |question: &Question| {
        let (score, answer_text) = format_answer(question, evaluation.answers.get(&question.id));
        let code = question.subcompetency.as_ref().map(|subcompetency| subcompetency.code.clone());
        let question_cells = [question.text.clone(), code.unwrap_or_default(), score, answer_text];
        [shared_cells.as_slice(), &question_cells].concat()
    };
    question_sets[&evaluation.question_set_id].iter().map(format_question).collect()
}

/// Returns the "Score" and "Answer" cells.
fn format_answer(question: &Question, answer: Option<&Answer>) -> (String, String) {
    let get_option = |index: f64| {
        question.options.iter().flatten().nth(index as usize).cloned().unwrap_or_default()
    };

    match (question.question_type, answer) {
        (_, None) => (String::new(), String::new()),
        (QuestionType::Text, Some(Answer::Text(text))) => (String::new(), text.clone()),
        (_, Some(Answer::Text(value))) => (String::new(), format_label(value)),
        (question_type, Some(Answer::Number(number))) => {
            let value = number.as_f64().unwrap_or_default();
            if question_type == QuestionType::Choice {
                (String::new(), get_option(value))
            } else {
                (format_number(value), get_option(value - 1.0))
            }
        }
    }
}
