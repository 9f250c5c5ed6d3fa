//! What the owner of duty entries does.

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post};
use uuid::Uuid;

use super::models::{DutyEntry, DutyEntryFilter, SaveDutyEntryRequest};
use super::queries;
use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::{Database, Transaction, is_constraint_violation};
use crate::duty_hours::locks::lock_user_history;
use crate::duty_hours::violations::reconcile_violations;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::sync::{self, DeleteQuery, SavedRecord, SyncWrite};
use crate::validation::{check_field, validate_request};
use crate::verification::VerificationStatus;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_duty_entries)
        .add_route(get_duty_entry)
        .add_route(save_duty_entry)
        .add_route(delete_duty_entry);
}

/// Lists the caller's duty entries, newest first.
#[utoipa::path(
    tag = "duty-hours",
    params(DutyEntryFilter, PageQuery),
    responses((status = OK, body = Page<DutyEntry>), ApiError)
)]
#[get("/duty-entries")]
async fn list_duty_entries(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<DutyEntryFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<DutyEntry>> {
    let page = page.parse()?;
    let ids = queries::list_own_entry_ids(&database.pool, user.id, &filter, &page).await?;
    let entries = queries::find_entries(&database.pool, &user, &ids).await?;
    Ok(page.build_page(entries, |entry| (entry.start, entry.id)))
}

/// Returns a duty entry to its owner or their administrator.
#[utoipa::path(tag = "duty-hours", responses((status = OK, body = DutyEntry), ApiError))]
#[get("/duty-entries/{id}")]
async fn get_duty_entry(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<DutyEntry>> {
    Ok(Json(queries::get_entry(&database.pool, &user, *id).await?))
}

/// Creates or edits a duty entry, and recomputes the caller's violations.
#[utoipa::path(
    tag = "duty-hours",
    responses(
        (status = OK, body = DutyEntry),
        (status = NO_CONTENT, description = "A repeated write of an entry that was deleted since"),
        ApiError
    )
)]
#[post("/duty-entries")]
async fn save_duty_entry(
    user: CurrentUser,
    database: Data<Database>,
    request: Json<SaveDutyEntryRequest>,
) -> ApiResult<SavedRecord<DutyEntry>> {
    let write = SyncWrite {
        resource: Resource::DutyEntries,
        user_id: user.id,
        record_id: request.id,
        write_id: request.write_id,
        revision: request.revision,
    };
    sync::apply_save(
        &database,
        write,
        async |transaction| {
            lock_for_change(transaction, &user, write).await?;
            validate_request(&*request)?;
            check_field("end", request.validate_duration())?;

            queries::upsert_entry(transaction, &user, &request)
                .await
                .map_err(|error| convert_overlap_error(error, &request))?;
            record_change(transaction, &user).await?;
            queries::get_entry(&mut **transaction, &user, request.id).await
        },
        async |connection| Ok(queries::find_entries(connection, &user, &[request.id]).await?.pop()),
    )
    .await
}

/// Deletes a duty entry that is not verified, and recomputes the caller's violations.
#[utoipa::path(tag = "duty-hours", params(DeleteQuery), responses((status = NO_CONTENT), ApiError))]
#[delete("/duty-entries/{id}")]
async fn delete_duty_entry(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    query: Query<DeleteQuery>,
) -> ApiResult<HttpResponse> {
    let write = query.to_write(Resource::DutyEntries, user.id, *id);
    sync::apply_delete(&database, write, async |transaction| {
        lock_for_change(transaction, &user, write).await?;
        queries::delete_entry(transaction, user.id, *id).await?;
        Ok(record_change(transaction, &user).await?)
    })
    .await
}

/// Succeeds for a new id, and for the caller's own entry unless it is verified.
async fn lock_for_change(
    transaction: &mut Transaction,
    user: &CurrentUser,
    write: SyncWrite,
) -> ApiResult<()> {
    lock_user_history(transaction, user.program_id, user.id).await?;

    match queries::lock_entries(transaction, user, &[write.record_id]).await?.pop() {
        Some(entry) if entry.user_id != user.id => Err(sync::build_not_found(write)),
        Some(entry) if entry.status == VerificationStatus::Verified => Err(ApiError::new(
            ErrorCode::RecordLocked,
            "This entry was verified and can no longer be changed",
            format!("duty entry {} is verified", entry.id),
        )),
        _ => Ok(()),
    }
}

async fn record_change(transaction: &mut Transaction, user: &CurrentUser) -> sqlx::Result<()> {
    transaction.publish_owned_change(Resource::DutyEntries, user.id, user.program_id);
    reconcile_violations(transaction, user, user.id).await
}

fn convert_overlap_error(error: sqlx::Error, request: &SaveDutyEntryRequest) -> ApiError {
    if !is_constraint_violation(&error, "duty_entries_do_not_overlap") {
        return error.into();
    }
    let detail = format!("start {} to end {} overlaps another entry", request.start, request.end);
    ApiError::new(ErrorCode::OverlappingEntry, "Overlaps an existing entry", detail)
        .with_field("start")
}
