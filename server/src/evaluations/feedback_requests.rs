//! How a trainee asks for an evaluation, and follows what becomes of it.

use actix_web::web::{Data, Json, Query};
use actix_web::{get, post};
use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::assignment::{NewEvaluation, assign_evaluations, build_evaluation};
use super::models::{EvaluationOrigin, EvaluationStatus, EvaluationSummary};
use super::on_demand::{build_assignment, resolve_on_demand_template};
use super::{lists, queries};
use crate::audit::{self, Action};
use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::users::Role;
use crate::users::directory::resolve_person;
use crate::validation::{ValidJson, check_field, require, validate_date};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(list_feedback_requests).add_route(request_feedback);
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct NewFeedbackRequest {
    /// Becomes the evaluation's id. Repeating it creates no second request.
    id: Uuid,
    template_id: Uuid,
    evaluator_id: Uuid,
    /// Defaults to today.
    #[garde(inner(custom(validate_date)))]
    observed_on: Option<NaiveDate>,
}

/// Coarser than an evaluation's status, because a draft and a return are not the subject's to see.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum FeedbackRequestStatus {
    Waiting,
    Completed,
    Declined,
    Voided,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FeedbackRequest {
    /// Also the evaluation's id.
    id: Uuid,
    title: String,
    evaluator_name: String,
    status: FeedbackRequestStatus,
    decline_reason: Option<String>,
    observed_on: NaiveDate,
    created_at: DateTime<Utc>,
    due_at: DateTime<Utc>,
}

impl From<EvaluationSummary> for FeedbackRequest {
    fn from(evaluation: EvaluationSummary) -> Self {
        let status = match evaluation.status {
            EvaluationStatus::Declined => FeedbackRequestStatus::Declined,
            EvaluationStatus::Voided => FeedbackRequestStatus::Voided,
            status if status.is_completed() => FeedbackRequestStatus::Completed,
            _ => FeedbackRequestStatus::Waiting,
        };
        Self {
            id: evaluation.id,
            title: evaluation.title,
            evaluator_name: evaluation.evaluator_name,
            status,
            decline_reason: evaluation.decline_reason,
            observed_on: evaluation.observed_on,
            created_at: evaluation.created_at,
            due_at: evaluation.due_at,
        }
    }
}

/// Lists the caller's requests for feedback, newest first.
#[utoipa::path(
    tag = "evaluations",
    params(PageQuery),
    responses((status = OK, body = Page<FeedbackRequest>), ApiError)
)]
#[get("/feedback-requests")]
async fn list_feedback_requests(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<FeedbackRequest>> {
    let evaluations =
        lists::list_requested_evaluations(&database.pool, user.id, &page.parse()?).await?;
    Ok(evaluations.map(FeedbackRequest::from))
}

/// Asks someone in the institution to evaluate the calling trainee within 14 days.
#[utoipa::path(
    tag = "evaluations",
    request_body = NewFeedbackRequest,
    responses((status = OK, body = FeedbackRequest), ApiError)
)]
#[post("/feedback-requests")]
async fn request_feedback(
    user: CurrentUser,
    database: Data<Database>,
    request: ValidJson<NewFeedbackRequest>,
) -> ApiResult<Json<FeedbackRequest>> {
    if !user.has_role(Role::Trainee) {
        return Err(ApiError::forbidden("the trainee role is required to request feedback"));
    }
    check_field("evaluatorId", require(request.evaluator_id != user.id, "Choose someone else"))?;

    let mut transaction = database.begin().await?;
    let subject = resolve_person(&mut *transaction, &user, "subjectId", user.id).await?;
    let evaluator =
        resolve_person(&mut *transaction, &user, "evaluatorId", request.evaluator_id).await?;
    let template =
        resolve_on_demand_template(&mut transaction, user.program_id, request.template_id, None)
            .await?;

    let origin = EvaluationOrigin::Request;
    let assignment =
        build_assignment(&user, &template, &template.name, origin, request.observed_on);
    let evaluation = NewEvaluation {
        id: request.id,
        ..build_evaluation(&template, &evaluator, Some(&subject))?
    };
    let created_ids = assign_evaluations(&mut transaction, &assignment, &[evaluation]).await?;
    audit::insert_events(&mut transaction, &user, Action::RequestEvaluation, &created_ids).await?;

    let stored_evaluation = queries::load_summaries(&mut *transaction, &[request.id])
        .await?
        .pop()
        .filter(|stored| stored.origin == origin && stored.subject_id == Some(user.id))
        .ok_or_else(|| ApiError::not_found("feedback request", request.id))?;
    transaction.commit().await?;
    Ok(Json(stored_evaluation.into()))
}
