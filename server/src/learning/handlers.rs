//! How learners read and complete their assignments.

use actix_web::web::{Data, Json, Path};
use actix_web::{get, post};
use uuid::Uuid;

use super::assignments;
use super::models::{CompleteLearningRequest, LearningAssignment};
use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::Database;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::validation::{ValidJson, trim_optional_text};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(get_learning_assignment).add_route(complete_learning_assignment);
}

/// Returns an assignment to its learner and the learner's administrators.
#[utoipa::path(tag = "learning", responses((status = OK, body = LearningAssignment), ApiError))]
#[get("/learning-assignments/{id}")]
async fn get_learning_assignment(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<LearningAssignment>> {
    let mut connection = database.pool.acquire().await?;
    Ok(Json(assignments::load_assignment(&mut connection, &user, *id).await?))
}

/// Marks the caller's assignment complete. Repeating the request changes nothing.
#[utoipa::path(
    tag = "learning",
    request_body = CompleteLearningRequest,
    responses((status = OK, body = LearningAssignment), ApiError)
)]
#[post("/learning-assignments/{id}/complete")]
async fn complete_learning_assignment(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<CompleteLearningRequest>,
) -> ApiResult<Json<LearningAssignment>> {
    let note = trim_optional_text(request.note.as_deref());

    let mut transaction = database.begin().await?;
    assignments::mark_complete(&mut transaction, user.id, *id, note).await?;
    let assignment = assignments::load_assignment(&mut transaction, &user, *id).await?;

    if assignment.user_id != user.id {
        return Err(ApiError::forbidden("only its learner can complete a learning assignment"));
    }
    if assignment.note.as_deref() != note {
        return Err(ApiError::new(
            ErrorCode::RecordLocked,
            "You have already completed this assignment",
            format!("learning assignment {id} was completed with a different note"),
        ));
    }

    transaction.publish_owned_change(Resource::LearningAssignments, user.id, user.program_id);
    transaction.commit().await?;
    Ok(Json(assignment))
}
