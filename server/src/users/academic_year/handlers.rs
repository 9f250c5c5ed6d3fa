use actix_web::web::{Data, Json};
use actix_web::{get, post};

use super::models::{
    AcademicYearAdvance, AcademicYearPreview, AdvanceYearRequest, YearEndAction, YearEndDecision,
    YearEndTrainee,
};
use super::queries;
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::Resource;
use crate::database::Database;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::users::members;
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(preview_academic_year).add_route(advance_academic_year);
}

/// Lists the program's active trainees, each with a suggested action for the end of the year.
#[utoipa::path(tag = "users", responses((status = OK, body = AcademicYearPreview), ApiError))]
#[get("/admin/academic-year")]
async fn preview_academic_year(
    admin: AdminUser,
    database: Data<Database>,
) -> ApiResult<Json<AcademicYearPreview>> {
    Ok(Json(AcademicYearPreview {
        last_advanced_at: queries::find_last_advance_time(&database.pool, admin.program_id).await?,
        trainees: queries::list_trainees(&database.pool, admin.program_id).await?,
    }))
}

/// Applies every decision, or none if a trainee has changed since the preview.
#[utoipa::path(tag = "users", request_body = AdvanceYearRequest, responses((status = OK, body = AcademicYearAdvance), ApiError))]
#[post("/admin/academic-year/advance")]
async fn advance_academic_year(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<AdvanceYearRequest>,
) -> ApiResult<Json<AcademicYearAdvance>> {
    let program_id = admin.program_id;
    let mut transaction = members::begin_roster_change(&database, &admin).await?;
    if let Some(advance) = queries::find_advance(&mut transaction, program_id, request.id).await? {
        return Ok(Json(advance));
    }

    let trainees = queries::list_trainees(&mut *transaction, program_id).await?;
    for decision in &request.decisions {
        validate_decision(decision, &trainees)?;
    }

    let advanced_ids = request.list_user_ids(YearEndAction::Advance);
    let graduated_ids = request.list_user_ids(YearEndAction::Graduate);
    let advance = AcademicYearAdvance {
        id: request.id,
        advanced_count: advanced_ids.len() as i32,
        held_count: request.list_user_ids(YearEndAction::Hold).len() as i32,
        graduated_count: graduated_ids.len() as i32,
    };
    queries::advance_trainees(&mut transaction, &advanced_ids).await?;
    let deactivated_ids = queries::graduate_trainees(&mut transaction, &graduated_ids).await?;
    members::revoke_access(&mut transaction, &deactivated_ids).await?;
    queries::insert_advance(&mut transaction, program_id, &advance).await?;

    audit::insert_event(&mut transaction, &admin, Action::AdvanceAcademicYear, program_id).await?;
    audit::insert_events(&mut transaction, &admin, Action::AdvanceTrainee, &advanced_ids).await?;
    audit::insert_events(&mut transaction, &admin, Action::GraduateTrainee, &graduated_ids).await?;
    transaction.publish_change_to_users(Resource::Users, &graduated_ids);
    transaction.commit().await?;
    Ok(Json(advance))
}

fn validate_decision(decision: &YearEndDecision, trainees: &[YearEndTrainee]) -> ApiResult<()> {
    let YearEndDecision { user_id, pgy_level, action } = *decision;
    let trainee = trainees
        .iter()
        .find(|trainee| trainee.id == user_id && trainee.pgy_level == pgy_level)
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::RevisionConflict,
                "The trainees changed after you opened this list. Review it again.",
                format!(
                    "user {user_id} is no active trainee of the program at pgyLevel {pgy_level:?}"
                ),
            )
        })?;

    if action == YearEndAction::Advance && !trainee.can_advance {
        return Err(ApiError::validation_failed(
            "decisions",
            format!("{} has no next PGY level", trainee.display_name),
            format!("user {user_id} cannot advance from pgyLevel {pgy_level:?}"),
        ));
    }
    Ok(())
}
