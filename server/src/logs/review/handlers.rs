use actix_web::web::{Data, Query};
use actix_web::{HttpResponse, get, post};
use itertools::Itertools;

use super::decisions::{Decision, review_logs};
use super::pending::{PendingLog, PendingScope, list_pending_logs};
use super::requests::{LogReference, RejectLogsRequest, VerifyLogsRequest};
use crate::auth::{AdminUser, CurrentUser};
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::logs::models::LogType;
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_supervised_pending_logs)
        .add_route(list_program_pending_logs)
        .add_route(verify_logs)
        .add_route(reject_logs);
}

/// Lists the pending logs that name the caller as supervisor, oldest first.
#[utoipa::path(tag = "logs", params(PageQuery), responses((status = OK, body = Page<PendingLog>), ApiError))]
#[get("/pending-logs")]
async fn list_supervised_pending_logs(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<PendingLog>> {
    let page = page.parse()?;
    Ok(list_pending_logs(&database.pool, &user, PendingScope::Supervised, &page).await?)
}

/// Lists every pending log of the program except the caller's own, oldest first.
#[utoipa::path(tag = "logs", params(PageQuery), responses((status = OK, body = Page<PendingLog>), ApiError))]
#[get("/admin/pending-logs")]
async fn list_program_pending_logs(
    admin: AdminUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<PendingLog>> {
    let page = page.parse()?;
    Ok(list_pending_logs(&database.pool, &admin, PendingScope::Program, &page).await?)
}

/// Verifies all of the logs, each procedure in its logged role, or none.
#[utoipa::path(tag = "logs", request_body = VerifyLogsRequest, responses((status = NO_CONTENT), ApiError))]
#[post("/pending-logs/verify")]
async fn verify_logs(
    user: CurrentUser,
    database: Data<Database>,
    request: ValidJson<VerifyLogsRequest>,
) -> ApiResult<HttpResponse> {
    review_batch(&database, &user, &request.logs, &Decision::verify(None)).await
}

/// Rejects all of the logs with one reason, or none.
#[utoipa::path(tag = "logs", request_body = RejectLogsRequest, responses((status = NO_CONTENT), ApiError))]
#[post("/pending-logs/reject")]
async fn reject_logs(
    user: CurrentUser,
    database: Data<Database>,
    request: ValidJson<RejectLogsRequest>,
) -> ApiResult<HttpResponse> {
    review_batch(&database, &user, &request.logs, &Decision::reject(&request.reason)).await
}

async fn review_batch(
    database: &Database,
    reviewer: &CurrentUser,
    references: &[LogReference],
    decision: &Decision<'_>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;

    // Every batch locks the two tables in this order, so that two batches cannot deadlock.
    for log_type in [LogType::Procedure, LogType::PatientLog] {
        let read_revisions = references
            .iter()
            .filter(|reference| reference.log_type == log_type)
            .map(|reference| (reference.id, reference.revision))
            .collect_vec();
        review_logs(&mut transaction, reviewer, log_type, &read_revisions, decision).await?;
    }

    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
