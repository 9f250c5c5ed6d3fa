//! Attendance history, and attendance that administrators record for others.

use actix_web::web::{Data, Path, Query};
use actix_web::{HttpResponse, delete, get, post};
use uuid::Uuid;

use super::models::{Attendance, AttendanceMethod};
use super::requests::{AttendeeQuery, RecordAttendanceRequest};
use super::{attendance, cme_evaluations, queries, rules};
use crate::audit::{self, Action};
use crate::auth::{AdminUser, CurrentUser};
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::users::directory::{authorize_record_owner, resolve_people};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_attendance_history)
        .add_route(list_conference_attendance)
        .add_route(record_attendance_for_others)
        .add_route(remove_attendance);
}

/// Lists a person's attendance, latest conference first.
#[utoipa::path(
    tag = "conferences",
    params(AttendeeQuery, PageQuery),
    responses((status = OK, body = Page<Attendance>), ApiError)
)]
#[get("/attendance")]
async fn list_attendance_history(
    user: CurrentUser,
    database: Data<Database>,
    attendee: Query<AttendeeQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Attendance>> {
    let (pool, page) = (&database.pool, page.parse()?);
    let owner = authorize_record_owner(pool, &user, attendee.user_id.unwrap_or(user.id)).await?;

    let sort_keys = attendance::list_keys_of_user(pool, owner.id, &page).await?;
    load_page(pool, page.build_id_page(sort_keys)).await
}

/// Lists a conference's attendees other than the caller, by name.
#[utoipa::path(
    tag = "conferences",
    params(PageQuery),
    responses((status = OK, body = Page<Attendance>), ApiError)
)]
#[get("/admin/conferences/{id}/attendance")]
async fn list_conference_attendance(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Attendance>> {
    let (pool, page) = (&database.pool, page.parse()?);
    let conference = queries::load_conference(pool, &admin, *id).await?;
    if conference.program_id != admin.program_id {
        return Err(ApiError::not_found("conference", conference.id));
    }

    let sort_keys = attendance::list_keys_of_conference(pool, *id, admin.id, &page).await?;
    load_page(pool, page.build_id_page(sort_keys)).await
}

/// Records attendance at any time. People who are already checked in keep their record.
#[utoipa::path(
    tag = "conferences",
    request_body = RecordAttendanceRequest,
    responses((status = OK, body = Page<Attendance>), ApiError)
)]
#[post("/admin/conferences/{id}/attendance")]
async fn record_attendance_for_others(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<RecordAttendanceRequest>,
) -> ApiResult<Page<Attendance>> {
    let mut transaction = database.begin().await?;
    let conference = queries::lock_conference(&mut transaction, &admin, *id).await?;
    rules::validate_not_cancelled(&conference)?;
    validate_other_people(&admin, &request.user_ids)?;
    let people = resolve_people(&mut *transaction, &admin, "userIds", &request.user_ids).await?;

    let method = AttendanceMethod::Admin;
    let created_ids =
        attendance::record_attendance(&mut transaction, &admin, &conference, people, method)
            .await?;
    audit::insert_events(&mut transaction, &admin, Action::RecordAttendance, &created_ids).await?;

    let record_ids = attendance::find_record_ids(&mut transaction, *id, &request.user_ids).await?;
    transaction.commit().await?;
    load_page(&database.pool, Page::from(record_ids)).await
}

/// Removes a person's attendance, and with it their CME credit for the conference.
#[utoipa::path(tag = "conferences", responses((status = NO_CONTENT), ApiError))]
#[delete("/admin/conferences/{id}/attendance/{userId}")]
async fn remove_attendance(
    admin: AdminUser,
    database: Data<Database>,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (conference_id, user_id) = path.into_inner();
    let mut transaction = database.begin().await?;
    let conference = queries::lock_conference(&mut transaction, &admin, conference_id).await?;
    validate_other_people(&admin, &[user_id])?;

    let record_id = attendance::delete_attendance(&mut transaction, &conference, user_id).await?;
    let reason = "The attendance was removed";
    cme_evaluations::void_obsolete_evaluations(&mut transaction, &admin, &[conference_id], reason)
        .await?;

    audit::insert_event(&mut transaction, &admin, Action::RemoveAttendance, record_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

fn validate_other_people(admin: &AdminUser, user_ids: &[Uuid]) -> ApiResult<()> {
    if user_ids.contains(&admin.id) {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "Only another administrator can change your own attendance",
            format!("user {} is the caller", admin.id),
        ));
    }
    Ok(())
}

async fn load_page(pool: &Pool, ids: Page<Uuid>) -> ApiResult<Page<Attendance>> {
    let items = attendance::load_records(pool, &ids.items).await?;
    Ok(ids.with_items(items))
}
