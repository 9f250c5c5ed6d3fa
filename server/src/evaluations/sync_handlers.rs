//! The evaluator's writes, which the app queues offline.

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, put};
use uuid::Uuid;

use super::models::{Evaluation, EvaluationStatus, EvaluationSummary};
use super::requests::{SaveEvaluationRequest, SaveStatus};
use super::{events, on_demand, pooling, queries, rules, updates};
use crate::audit::Action;
use crate::auth::CurrentUser;
use crate::changes::{Audience, Resource};
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::sync::{self, DeleteQuery, SavedRecord, SyncWrite};
use crate::templates::answers::{parse_answers, validate_required_answers};
use crate::validation::{check_field, validate_text};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(save_evaluation).add_route(discard_evaluation);
}

/// Saves the evaluator's answers as a draft, submits them, or declines the evaluation.
/// With `templateId` and `subjectId`, a new id starts an on-demand evaluation.
#[utoipa::path(
    tag = "evaluations",
    responses(
        (status = OK, body = Evaluation),
        (status = NO_CONTENT, description = "The write is a repeat, and the draft was discarded since"),
        ApiError
    )
)]
#[put("/evaluations/{id}")]
async fn save_evaluation(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: Json<SaveEvaluationRequest>,
) -> ApiResult<SavedRecord<Evaluation>> {
    let write = SyncWrite {
        resource: Resource::Evaluations,
        user_id: user.id,
        record_id: *id,
        write_id: request.write_id,
        revision: request.revision,
    };
    sync::apply_save(
        &database,
        write,
        async |transaction| apply_request(transaction, &user, write, &request).await,
        async |connection| queries::find_evaluation(connection, &user, *id).await,
    )
    .await
}

async fn apply_request(
    transaction: &mut Transaction,
    user: &CurrentUser,
    write: SyncWrite,
    request: &SaveEvaluationRequest,
) -> ApiResult<Evaluation> {
    let id = write.record_id;
    let is_new = queries::lock_evaluations(transaction, &[id]).await?.is_empty();
    if is_new && let Some(template_id) = request.template_id {
        on_demand::start_evaluation(transaction, user, id, template_id, request).await?;
    }

    let evaluation = queries::find_evaluation(transaction, user, id)
        .await?
        .filter(|evaluation| evaluation.summary.evaluator_id == user.id)
        .ok_or_else(|| sync::build_not_found(write))?;
    rules::validate_save(&evaluation.summary)?;

    match request.status {
        SaveStatus::Draft => save_draft(transaction, &evaluation, request).await?,
        SaveStatus::Submitted => submit_answers(transaction, user, &evaluation, request).await?,
        SaveStatus::Declined => {
            decline_evaluation(transaction, user, &evaluation.summary, request).await?
        }
    }
    queries::get_evaluation(transaction, user, id).await
}

async fn save_draft(
    transaction: &mut Transaction,
    Evaluation { summary, questions, .. }: &Evaluation,
    request: &SaveEvaluationRequest,
) -> ApiResult<()> {
    let answers = parse_answers(questions, &request.answers)?;

    let status = EvaluationStatus::Draft;
    updates::store_answers(transaction, summary.id, request.revision, &answers, status).await?;
    transaction.publish_change(Resource::Evaluations, Audience::User(summary.evaluator_id));
    Ok(())
}

async fn submit_answers(
    transaction: &mut Transaction,
    user: &CurrentUser,
    Evaluation { summary, questions, .. }: &Evaluation,
    request: &SaveEvaluationRequest,
) -> ApiResult<()> {
    let answers = parse_answers(questions, &request.answers)?;
    validate_required_answers(questions, &answers)?;

    let status = EvaluationStatus::Submitted;
    updates::store_answers(transaction, summary.id, request.revision, &answers, status).await?;
    pooling::pool_submission(transaction, summary).await?;
    events::record_action(transaction, user, Action::SubmitEvaluation, summary).await?;
    Ok(events::notify_submission(transaction, summary).await?)
}

async fn decline_evaluation(
    transaction: &mut Transaction,
    user: &CurrentUser,
    evaluation: &EvaluationSummary,
    request: &SaveEvaluationRequest,
) -> ApiResult<()> {
    let reason = request.decline_reason.as_deref().unwrap_or_default();
    check_field("declineReason", validate_text(reason, &()))?;

    updates::mark_declined(transaction, evaluation.id, request.revision, reason.trim()).await?;
    events::record_action(transaction, user, Action::DeclineEvaluation, evaluation).await?;
    Ok(events::notify_decline(transaction, evaluation).await?)
}

/// Deletes a draft that the caller started and has never submitted.
#[utoipa::path(tag = "evaluations", params(DeleteQuery), responses((status = NO_CONTENT), ApiError))]
#[delete("/evaluations/{id}")]
async fn discard_evaluation(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    query: Query<DeleteQuery>,
) -> ApiResult<HttpResponse> {
    let write = query.to_write(Resource::Evaluations, user.id, *id);
    sync::apply_delete(&database, write, async |transaction| delete_draft(transaction, write).await)
        .await
}

async fn delete_draft(transaction: &mut Transaction, write: SyncWrite) -> ApiResult<()> {
    let locked_ids = queries::lock_evaluations(transaction, &[write.record_id]).await?;
    let Some(evaluation) = queries::load_summaries(&mut **transaction, &locked_ids).await?.pop()
    else {
        return Ok(());
    };
    if evaluation.evaluator_id != write.user_id {
        return Err(sync::build_not_found(write));
    }
    rules::validate_discard(&evaluation)?;

    updates::delete_evaluation(transaction, evaluation.id).await?;
    events::publish_change(transaction, &evaluation);
    Ok(())
}
