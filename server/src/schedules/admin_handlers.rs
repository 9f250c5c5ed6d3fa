//! How administrators keep their program's schedule.

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post, put};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{EntryContent, ProgramScheduleEntry, ScheduleKind};
use super::requests::{CreateScheduleEntriesRequest, ProgramScheduleFilter, ScheduleEntryRequest};
use super::{queries, rotations, rules};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::Resource;
use crate::database::{Database, Transaction, is_constraint_violation};
use crate::date_ranges::DateRangeQuery;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::users::directory::resolve_people;
use crate::validation::{ValidJson, validate_request};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_program_schedule_entries)
        .add_route(create_schedule_entries)
        .add_route(get_schedule_entry)
        .add_route(update_schedule_entry)
        .add_route(delete_schedule_entry);
}

/// Lists the program's rotation, clinic and call entries that touch the dates, by start.
#[utoipa::path(
    tag = "schedules",
    params(DateRangeQuery, ProgramScheduleFilter, PageQuery),
    responses((status = OK, body = Page<ProgramScheduleEntry>), ApiError)
)]
#[get("/admin/schedule-entries")]
async fn list_program_schedule_entries(
    admin: AdminUser,
    database: Data<Database>,
    dates: Query<DateRangeQuery>,
    filter: Query<ProgramScheduleFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<ProgramScheduleEntry>> {
    let bounds = dates.parse(admin.time_zone)?;
    let page = page.parse()?;

    let pool = &database.pool;
    let sort_keys = queries::list_sort_keys(pool, admin.program_id, &filter, bounds, &page).await?;
    let ids = page.build_id_page(sort_keys);
    let items = queries::find_entries(pool, admin.program_id, &ids.items).await?;
    Ok(ids.with_items(items))
}

/// Creates one entry per person. Repeating the request creates no duplicates.
#[utoipa::path(
    tag = "schedules",
    request_body = CreateScheduleEntriesRequest,
    responses((status = OK, body = Page<ProgramScheduleEntry>), ApiError)
)]
#[post("/admin/schedule-entries")]
async fn create_schedule_entries(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<CreateScheduleEntriesRequest>,
) -> ApiResult<Page<ProgramScheduleEntry>> {
    validate_request(&request.entry)?;
    resolve_people(&database.pool, &admin, "userIds", &request.user_ids).await?;

    let mut transaction = database.begin().await?;
    let content = resolve_content(&mut transaction, &admin, &request.entry).await?;
    let ids =
        queries::upsert_entries(&mut transaction, admin.program_id, &request.user_ids, &content)
            .await?;
    let entries = queries::find_entries(&mut *transaction, admin.program_id, &ids).await?;

    commit_change(transaction, &admin, Action::CreateScheduleEntry, &entries).await?;
    Ok(Page::from(entries))
}

/// Returns one of the program's entries.
#[utoipa::path(tag = "schedules", responses((status = OK, body = ProgramScheduleEntry), ApiError))]
#[get("/admin/schedule-entries/{id}")]
async fn get_schedule_entry(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<ProgramScheduleEntry>> {
    Ok(Json(queries::load_entry(&database.pool, admin.program_id, *id).await?))
}

/// Replaces everything of an entry but its person.
#[utoipa::path(
    tag = "schedules",
    request_body = ScheduleEntryRequest,
    responses((status = OK, body = ProgramScheduleEntry), ApiError)
)]
#[put("/admin/schedule-entries/{id}")]
async fn update_schedule_entry(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<ScheduleEntryRequest>,
) -> ApiResult<Json<ProgramScheduleEntry>> {
    let mut transaction = database.begin().await?;
    queries::load_entry(&mut *transaction, admin.program_id, *id).await?;
    let content = resolve_content(&mut transaction, &admin, &request).await?;

    queries::update_entry(&mut transaction, *id, &content).await.map_err(convert_update_error)?;
    let entry = queries::load_entry(&mut *transaction, admin.program_id, *id).await?;

    commit_change(transaction, &admin, Action::UpdateScheduleEntry, std::slice::from_ref(&entry))
        .await?;
    Ok(Json(entry))
}

/// Cancels an entry, which takes it off the person's schedule.
#[utoipa::path(tag = "schedules", responses((status = NO_CONTENT), ApiError))]
#[delete("/admin/schedule-entries/{id}")]
async fn delete_schedule_entry(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    let entry = queries::load_entry(&mut *transaction, admin.program_id, *id).await?;

    queries::delete_entry(&mut transaction, *id).await?;
    commit_change(transaction, &admin, Action::DeleteScheduleEntry, &[entry]).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn resolve_content(
    connection: &mut PgConnection,
    admin: &AdminUser,
    request: &ScheduleEntryRequest,
) -> ApiResult<EntryContent> {
    match request.kind {
        ScheduleKind::Clinic | ScheduleKind::Call => rules::build_shift_content(request),
        ScheduleKind::Rotation => {
            let rotation_id = rules::require_value("rotationId", request.rotation_id)?;
            let rotation =
                rotations::resolve_rotation(connection, admin.program_id, rotation_id).await?;
            rules::build_rotation_content(request, rotation, admin.time_zone)
        }
        ScheduleKind::Conference => Err(ApiError::validation_failed(
            "kind",
            "Add a conference under Conferences",
            "kind conference is created with POST /admin/conferences",
        )),
    }
}

async fn commit_change(
    mut transaction: Transaction,
    admin: &AdminUser,
    action: Action,
    entries: &[ProgramScheduleEntry],
) -> sqlx::Result<()> {
    let entry_ids = entries.iter().map(|entry| entry.id).collect_vec();
    audit::insert_events(&mut transaction, admin, action, &entry_ids).await?;

    for entry in entries {
        // A visiting trainee's entry also changes the duty forecast of their own program.
        for program_id in [admin.program_id, entry.user_program_id] {
            transaction.publish_owned_change(Resource::ScheduleEntries, entry.user_id, program_id);
        }
    }
    transaction.commit().await
}

fn convert_update_error(error: sqlx::Error) -> ApiError {
    if !is_constraint_violation(&error, "schedule_entries_are_distinct") {
        return error.into();
    }
    ApiError::validation_failed(
        "kind",
        "This person already has the same entry",
        "kind, title and times would make the entry a duplicate of another",
    )
}
