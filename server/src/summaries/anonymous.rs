//! What the subject of anonymous evaluations sees of them.

use actix_web::get;
use actix_web::web::{Data, Query};
use itertools::Itertools;
use serde::Deserialize;
use sqlx::types::Json as JsonColumn;
use utoipa::IntoParams;
use uuid::Uuid;

use super::question_results::{
    QuestionResponse, TemplateResults, aggregate_responses, list_responses,
};
use crate::auth::CurrentUser;
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult};
use crate::evaluations::pooling::MIN_BATCH_EVALUATOR_COUNT;
use crate::pagination::{Page, PageQuery};
use crate::templates::question_sets::{QuestionSets, load_question_sets};
use crate::templates::questions::Answers;
use crate::users::directory::authorize_record_owner;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct AnonymousSummaryFilter {
    /// The caller by default.
    subject_id: Option<Uuid>,
}

struct PooledEvaluation {
    template_id: Uuid,
    template_name: String,
    batch_id: Uuid,
    question_set_id: Uuid,
    answers: JsonColumn<Answers>,
}

/// Lists the pooled results of the anonymous evaluations about a person, one per template.
/// Administrators get exactly what that person gets.
#[utoipa::path(
    tag = "summaries",
    params(AnonymousSummaryFilter, PageQuery),
    responses((status = OK, body = Page<TemplateResults>), ApiError)
)]
#[get("/anonymous-summaries")]
pub async fn list_anonymous_summaries(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<AnonymousSummaryFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<TemplateResults>> {
    let page = page.parse::<(String, Uuid)>()?;
    let subject =
        authorize_record_owner(&database.pool, &user, filter.subject_id.unwrap_or(user.id)).await?;

    let summaries = load_anonymous_summaries(&database.pool, subject.id)
        .await?
        .into_iter()
        .filter(|summary| Some(get_sort_key(summary)) > page.cursor)
        .collect();
    Ok(page.build_page(summaries, get_sort_key))
}

/// A batch with a voided or declined evaluation is left out whole: without only that evaluation,
/// the difference from the earlier summary would be its answers.
pub async fn load_anonymous_summaries(
    pool: &Pool,
    subject_id: Uuid,
) -> sqlx::Result<Vec<TemplateResults>> {
    let evaluations = sqlx::query_as!(
        PooledEvaluation,
        r#"SELECT templates.id AS template_id, templates.name AS template_name, pooled.batch_id,
                  evaluations.question_set_id, pooled.answers AS "answers: _"
           FROM evaluations
           JOIN pooled_answers AS pooled ON pooled.evaluation_id = evaluations.id
           JOIN templates ON templates.id = evaluations.template_id
           WHERE evaluations.subject_id = $1 AND evaluations.is_anonymous
             AND pooled.batch_id NOT IN (
                 SELECT batch_id
                 FROM pooled_answers
                 JOIN evaluations AS withdrawn ON withdrawn.id = evaluation_id
                 WHERE withdrawn.subject_id = $1 AND withdrawn.status IN ('declined', 'voided')
             )"#,
        subject_id
    )
    .fetch_all(pool)
    .await?;
    let question_set_ids = evaluations.iter().map(|evaluation| evaluation.question_set_id);
    let question_sets = load_question_sets(pool, question_set_ids).await?;

    Ok(evaluations
        .iter()
        .into_group_map_by(|evaluation| evaluation.template_id)
        .into_values()
        .map(|evaluations| summarize_template(&evaluations, &question_sets))
        .sorted_by_key(get_sort_key)
        .collect())
}

fn get_sort_key(summary: &TemplateResults) -> (String, Uuid) {
    (summary.title.clone(), summary.template_id)
}

fn summarize_template(
    evaluations: &[&PooledEvaluation],
    question_sets: &QuestionSets,
) -> TemplateResults {
    let batches = evaluations.iter().copied().into_group_map_by(|evaluation| evaluation.batch_id);
    let responses =
        batches.into_values().flat_map(|batch| list_shared_responses(batch, question_sets));
    TemplateResults {
        template_id: evaluations[0].template_id,
        title: evaluations[0].template_name.clone(),
        evaluation_count: evaluations.len(),
        questions: aggregate_responses(responses),
    }
}

/// Leaves out a question that a template edit put to too few of the batch's evaluators.
fn list_shared_responses<'a>(
    batch: Vec<&'a PooledEvaluation>,
    question_sets: &'a QuestionSets,
) -> Vec<QuestionResponse<'a>> {
    let mut responses = batch
        .into_iter()
        .flat_map(|evaluation| {
            list_responses(&question_sets[&evaluation.question_set_id], &evaluation.answers)
        })
        .collect_vec();

    let evaluator_counts = responses.iter().counts_by(|response| response.key);
    responses.retain(|response| evaluator_counts[&response.key] >= MIN_BATCH_EVALUATOR_COUNT);
    responses
}
