//! How administrators verify and reject duty entries.

use actix_web::post;
use actix_web::web::{Data, Json, Path};
use itertools::Itertools;
use uuid::Uuid;

use super::models::{
    DutyEntry, DutyEntryReference, RejectDutyEntryRequest, ReviewDutyEntriesRequest,
};
use super::queries;
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::Resource;
use crate::database::{Database, Transaction};
use crate::duty_hours::locks::lock_user_history;
use crate::duty_hours::violations::reconcile_violations;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::RouteRegistry;
use crate::pagination::Page;
use crate::validation::ValidJson;
use crate::verification::VerificationStatus;

#[derive(Clone, Copy)]
enum Decision<'a> {
    Verify,
    Unverify,
    Reject { reason: &'a str },
}

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(verify_duty_entries)
        .add_route(unverify_duty_entries)
        .add_route(reject_duty_entry);
}

/// Verifies all of the pending entries, or none.
#[utoipa::path(
    tag = "duty-hours",
    request_body = ReviewDutyEntriesRequest,
    responses((status = OK, body = Page<DutyEntry>), ApiError)
)]
#[post("/admin/duty-entries/verify")]
async fn verify_duty_entries(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<ReviewDutyEntriesRequest>,
) -> ApiResult<Page<DutyEntry>> {
    let mut transaction = database.begin().await?;
    let entries =
        apply_decision(&mut transaction, &admin, &request.entries, Decision::Verify).await?;
    transaction.commit().await?;
    Ok(Page::from(entries))
}

/// Makes all of the verified entries pending again, or none.
#[utoipa::path(
    tag = "duty-hours",
    request_body = ReviewDutyEntriesRequest,
    responses((status = OK, body = Page<DutyEntry>), ApiError)
)]
#[post("/admin/duty-entries/unverify")]
async fn unverify_duty_entries(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<ReviewDutyEntriesRequest>,
) -> ApiResult<Page<DutyEntry>> {
    let mut transaction = database.begin().await?;
    let entries =
        apply_decision(&mut transaction, &admin, &request.entries, Decision::Unverify).await?;
    transaction.commit().await?;
    Ok(Page::from(entries))
}

/// Rejects a pending entry, and recomputes its owner's violations without it.
#[utoipa::path(
    tag = "duty-hours",
    request_body = RejectDutyEntryRequest,
    responses((status = OK, body = DutyEntry), ApiError)
)]
#[post("/admin/duty-entries/{id}/reject")]
async fn reject_duty_entry(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<RejectDutyEntryRequest>,
) -> ApiResult<Json<DutyEntry>> {
    let mut transaction = database.begin().await?;
    let owner_id = queries::get_entry(&mut *transaction, &admin, *id).await?.user_id;
    lock_user_history(&mut transaction, admin.program_id, owner_id).await?;

    let reference = DutyEntryReference { id: *id, revision: request.revision };
    let decision = Decision::Reject { reason: request.reason.trim() };
    let entry = apply_decision(&mut transaction, &admin, &[reference], decision).await?.remove(0);
    reconcile_violations(&mut transaction, &admin, owner_id).await?;
    transaction.commit().await?;
    Ok(Json(entry))
}

async fn apply_decision(
    transaction: &mut Transaction,
    admin: &AdminUser,
    references: &[DutyEntryReference],
    decision: Decision<'_>,
) -> ApiResult<Vec<DutyEntry>> {
    use VerificationStatus::{Pending, Rejected, Verified};

    let (expected_status, new_status, reason, action) = match decision {
        Decision::Verify => (Pending, Verified, None, Action::VerifyDutyEntry),
        Decision::Unverify => (Verified, Pending, None, Action::UnverifyDutyEntry),
        Decision::Reject { reason } => (Pending, Rejected, Some(reason), Action::RejectDutyEntry),
    };

    let ids = references.iter().map(|reference| reference.id).unique().collect_vec();
    let entries = queries::lock_entries(transaction, admin, &ids).await?;
    for reference in references {
        let entry = entries
            .iter()
            .find(|entry| entry.id == reference.id)
            .ok_or_else(|| queries::build_not_found(reference.id))?;
        validate_review(entry, admin, reference.revision, expected_status)?;
    }

    queries::set_status(transaction, &ids, admin.id, new_status, reason).await?;
    audit::insert_events(transaction, admin, action, &ids).await?;
    for owner_id in entries.iter().map(|entry| entry.user_id).unique() {
        transaction.publish_owned_change(Resource::DutyEntries, owner_id, admin.program_id);
    }
    Ok(queries::find_entries(&mut **transaction, admin, &ids).await?)
}

fn validate_review(
    entry: &DutyEntry,
    admin: &AdminUser,
    expected_revision: i32,
    expected_status: VerificationStatus,
) -> ApiResult<()> {
    let DutyEntry { id, revision, status, .. } = *entry;

    if entry.user_id == admin.id {
        return Err(ApiError::forbidden(format!("duty entry {id} belongs to the caller")));
    }
    if revision != expected_revision {
        return Err(ApiError::new(
            ErrorCode::RevisionConflict,
            "These hours were edited just now. Check them again.",
            format!("duty entry {id} has revision {revision}, not {expected_revision}"),
        )
        .with_current_revision(revision));
    }
    if status != expected_status {
        return Err(ApiError::new(
            ErrorCode::InvalidTransition,
            "The status of these hours has changed. Check them again.",
            format!("duty entry {id} has status {status:?}, not {expected_status:?}"),
        ));
    }
    Ok(())
}
