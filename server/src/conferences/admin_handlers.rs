//! How administrators create, edit and cancel their program's conferences.

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, post, put};
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::check_in_window::CHECK_IN_DURATION_BEFORE_START;
use super::models::{Conference, ManagedConference};
use super::requests::{
    CancelConferenceRequest, ConferenceDetails, ConferencePeriod, ConferencePeriodQuery,
    CreateConferenceRequest, UpdateConferenceRequest,
};
use super::{cme_evaluations, queries, rules, updates};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::{Audience, Resource};
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_managed_conferences)
        .add_route(create_conference)
        .add_route(get_managed_conference)
        .add_route(update_conference)
        .add_route(cancel_conference);
}

/// Lists the program's conferences with their codes and attendance.
#[utoipa::path(
    tag = "conferences",
    params(ConferencePeriodQuery, PageQuery),
    responses((status = OK, body = Page<ManagedConference>), ApiError)
)]
#[get("/admin/conferences")]
async fn list_managed_conferences(
    admin: AdminUser,
    database: Data<Database>,
    filter: Query<ConferencePeriodQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Page<ManagedConference>> {
    let page = page.parse()?;
    let (pool, program_id) = (&database.pool, admin.program_id);
    let sort_keys = match filter.period {
        Some(ConferencePeriod::Upcoming) => {
            queries::list_upcoming_keys(pool, program_id, Utc::now(), &page).await?
        }
        Some(ConferencePeriod::Held) => {
            let max_start = Utc::now() + CHECK_IN_DURATION_BEFORE_START;
            queries::list_keys_latest_first(pool, program_id, Some(max_start), &page).await?
        }
        None => queries::list_keys_latest_first(pool, program_id, None, &page).await?,
    };

    let ids = page.build_id_page(sort_keys);
    let mut connection = pool.acquire().await?;
    let items = queries::find_managed_conferences(&mut connection, &admin, &ids.items).await?;
    Ok(ids.with_items(items))
}

/// Creates a conference, or with `repeatUntil` a weekly series, and returns the first.
#[utoipa::path(
    tag = "conferences",
    request_body = CreateConferenceRequest,
    responses((status = OK, body = ManagedConference), ApiError)
)]
#[post("/admin/conferences")]
async fn create_conference(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<CreateConferenceRequest>,
) -> ApiResult<Json<ManagedConference>> {
    let details = &request.details;
    rules::validate_details(details)?;
    cme_evaluations::validate_template(&database.pool, &admin, details.cme_template_id).await?;
    let starts = rules::list_weekly_starts(details.start, request.repeat_until, admin.time_zone)?;
    let series_id = (starts.len() > 1).then(Uuid::new_v4);

    let mut transaction = database.begin().await?;
    let mut created_ids = Vec::new();
    for start in starts {
        created_ids.push(
            updates::insert_conference(&mut transaction, &admin, details, start, series_id).await?,
        );
    }
    commit_change(transaction, &admin, Action::CreateConference, &created_ids).await
}

/// Returns one of the program's conferences with its codes and attendance.
#[utoipa::path(tag = "conferences", responses((status = OK, body = ManagedConference), ApiError))]
#[get("/admin/conferences/{id}")]
async fn get_managed_conference(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<ManagedConference>> {
    let mut connection = database.pool.acquire().await?;
    Ok(Json(queries::load_managed_conference(&mut connection, &admin, *id).await?))
}

/// Replaces a conference's details. Its code and token stay, so a printed sheet remains valid.
#[utoipa::path(
    tag = "conferences",
    request_body = UpdateConferenceRequest,
    responses((status = OK, body = ManagedConference), ApiError)
)]
#[put("/admin/conferences/{id}")]
async fn update_conference(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: Json<UpdateConferenceRequest>,
) -> ApiResult<Json<ManagedConference>> {
    let details = &request.details;
    rules::validate_details(details)?;

    let mut transaction = database.begin().await?;
    let (conference, following_conferences) =
        lock_for_change(&mut transaction, &admin, *id, request.includes_following).await?;

    updates::set_topic_and_speaker(&mut transaction, conference.id, details).await?;
    apply_shared_details(&mut transaction, &admin, &conference, details, details.start).await?;

    let mut changed_ids = vec![conference.id];
    for following in &following_conferences {
        let start = rules::get_moved_start(
            following.start,
            conference.start,
            details.start,
            admin.time_zone,
        );
        apply_shared_details(&mut transaction, &admin, following, details, start).await?;
        changed_ids.push(following.id);
    }
    commit_change(transaction, &admin, Action::UpdateConference, &changed_ids).await
}

/// Cancels a conference. It stays on schedules, marked, and its attendance counts for nothing.
#[utoipa::path(
    tag = "conferences",
    request_body = CancelConferenceRequest,
    responses((status = OK, body = ManagedConference), ApiError)
)]
#[post("/admin/conferences/{id}/cancel")]
async fn cancel_conference(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: Json<CancelConferenceRequest>,
) -> ApiResult<Json<ManagedConference>> {
    let mut transaction = database.begin().await?;
    let (conference, following_conferences) =
        lock_for_change(&mut transaction, &admin, *id, request.includes_following).await?;
    let mut cancelled_ids = vec![conference.id];
    cancelled_ids.extend(following_conferences.iter().map(|following| following.id));

    updates::mark_cancelled(&mut transaction, &cancelled_ids).await?;
    let reason = "The conference was cancelled";
    cme_evaluations::void_obsolete_evaluations(&mut transaction, &admin, &cancelled_ids, reason)
        .await?;
    commit_change(transaction, &admin, Action::CancelConference, &cancelled_ids).await
}

/// Returns the conference, and the later ones of its series that the change applies to.
async fn lock_for_change(
    transaction: &mut Transaction,
    admin: &AdminUser,
    conference_id: Uuid,
    includes_following: bool,
) -> ApiResult<(Conference, Vec<Conference>)> {
    let conference = queries::lock_conference(transaction, admin, conference_id).await?;
    rules::validate_not_cancelled(&conference)?;
    if !includes_following {
        return Ok((conference, Vec::new()));
    }

    let following_conferences =
        queries::lock_following_conferences(transaction, admin, &conference).await?;
    Ok((conference, following_conferences))
}

async fn apply_shared_details(
    transaction: &mut Transaction,
    admin: &AdminUser,
    conference: &Conference,
    details: &ConferenceDetails,
    start: DateTime<Utc>,
) -> ApiResult<()> {
    // An unchanged template stays valid after it is archived.
    let is_template_changed = details.cme_template_id != conference.cme_template_id;
    if is_template_changed {
        cme_evaluations::validate_template(&mut **transaction, admin, details.cme_template_id)
            .await?;
    }

    updates::set_shared_details(transaction, conference.id, details, start).await?;
    if is_template_changed {
        cme_evaluations::reassign_evaluations(transaction, admin, conference.id).await?;
    }
    Ok(())
}

/// Audits and publishes the change, and responds with the first of the conferences.
async fn commit_change(
    mut transaction: Transaction,
    admin: &AdminUser,
    action: Action,
    conference_ids: &[Uuid],
) -> ApiResult<Json<ManagedConference>> {
    audit::insert_events(&mut transaction, admin, action, conference_ids).await?;
    transaction.publish_change(Resource::Conferences, Audience::Program(admin.program_id));

    let conference =
        queries::load_managed_conference(&mut transaction, admin, conference_ids[0]).await?;
    transaction.commit().await?;
    Ok(Json(conference))
}
