use actix_web::web::{Data, Json, Query};
use actix_web::{get, post};

use super::models::{MilestoneFilter, MilestoneReport, StartedSelfAssessment};
use super::periods::ReviewPeriod;
use super::report::load_milestone_report;
use super::self_assessments;
use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::users::Role;
use crate::users::directory::authorize_record_owner;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(get_milestone_report).add_route(start_self_assessment);
}

/// Returns a person's own and faculty ratings for each subcompetency and review period.
#[utoipa::path(tag = "milestones", params(MilestoneFilter), responses((status = OK, body = MilestoneReport), ApiError))]
#[get("/milestones")]
async fn get_milestone_report(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<MilestoneFilter>,
) -> ApiResult<Json<MilestoneReport>> {
    let subject_id = filter.user_id.unwrap_or(user.id);
    let subject = authorize_record_owner(&database.pool, &user, subject_id).await?;
    Ok(Json(load_milestone_report(&database.pool, &user, &subject).await?))
}

/// Starts a self-assessment for the calling trainee, or returns their unfinished one.
#[utoipa::path(tag = "milestones", responses((status = OK, body = StartedSelfAssessment), ApiError))]
#[post("/self-assessments")]
async fn start_self_assessment(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<Json<StartedSelfAssessment>> {
    if !user.has_role(Role::Trainee) {
        return Err(ApiError::forbidden("the trainee role is required"));
    }

    let mut transaction = database.begin().await?;
    self_assessments::lock_user(&mut transaction, user.id).await?;
    let period = ReviewPeriod::get_current(user.time_zone);
    let id = match self_assessments::find_unfinished_id(&mut *transaction, user.id, period).await? {
        Some(unfinished_id) => unfinished_id,
        None => self_assessments::insert_unassigned(&mut transaction, &user).await?,
    };

    transaction.publish_owned_change(Resource::Evaluations, user.id, user.program_id);
    transaction.commit().await?;
    Ok(Json(StartedSelfAssessment { id }))
}
