use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post};
use uuid::Uuid;

use super::models::{ProcedureFilter, ProcedureLog, ProcedureLogRow, SaveProcedureLogRequest};
use super::queries;
use crate::auth::{AdminUser, CurrentUser};
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::logs::editing;
use crate::logs::filters::LogQuery;
use crate::logs::models::LogType;
use crate::logs::names::NameCache;
use crate::logs::review::{self, Decision, RejectLogRequest, VerifyProcedureLogRequest};
use crate::pagination::{Page, PageQuery};
use crate::sync::{self, DeleteQuery, SavedRecord};
use crate::validation::{ValidJson, validate_request};

const LOG_TYPE: LogType = LogType::Procedure;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_procedure_logs)
        .add_route(save_procedure_log)
        .add_route(get_procedure_log)
        .add_route(delete_procedure_log)
        .add_route(verify_procedure_log)
        .add_route(reject_procedure_log)
        .add_route(unverify_procedure_log);
}

/// Lists one person's procedure logs, newest first.
#[utoipa::path(
    tag = "logs",
    params(LogQuery, ProcedureFilter, PageQuery),
    responses((status = OK, body = Page<ProcedureLog>), ApiError)
)]
#[get("/procedure-logs")]
async fn list_procedure_logs(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    query: Query<LogQuery>,
    procedure_filter: Query<ProcedureFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<ProcedureLog>> {
    let page = page.parse()?;
    let filter = query.authorize_filter(&database.pool, &user).await?;
    let rows = queries::list_logs(&database.pool, &filter, &procedure_filter, &page).await?;
    let logs = name_cache.add_names(&database.pool, &user, rows).await?;
    Ok(page.build_page(logs, |log| (log.row.date, log.row.created_at, log.row.id)))
}

/// Creates or edits one of the caller's procedure logs.
#[utoipa::path(
    tag = "logs",
    responses(
        (status = OK, body = ProcedureLog),
        (status = NO_CONTENT, description = "A repeated write to a log that was deleted since"),
        ApiError
    )
)]
#[post("/procedure-logs")]
async fn save_procedure_log(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    request: Json<SaveProcedureLogRequest>,
) -> ApiResult<SavedRecord<ProcedureLog>> {
    let SavedRecord(row) = sync::apply_save(
        &database,
        request.common.to_write(LOG_TYPE, &user),
        async |transaction| store_log(transaction, &user, &request).await,
        async |connection| Ok(queries::find_log(connection, &user, request.common.id).await?),
    )
    .await?;

    let Some(row) = row else { return Ok(SavedRecord(None)) };
    Ok(SavedRecord(Some(name_cache.add_names_to_row(&database.pool, &user, row).await?)))
}

async fn store_log(
    transaction: &mut Transaction,
    owner: &CurrentUser,
    request: &SaveProcedureLogRequest,
) -> ApiResult<ProcedureLogRow> {
    validate_request(request)?;
    let previous_log =
        editing::validate_save(transaction, owner, LOG_TYPE, &request.common).await?;

    let Some(row) = queries::upsert_log(transaction, owner, request).await? else {
        let write = request.common.to_write(LOG_TYPE, owner);
        editing::lock_editable_log(transaction, LOG_TYPE, write).await?;
        return Err(ApiError::validation_failed(
            "procedureTypeId",
            "Choose a procedure from your program’s list",
            format!(
                "procedureTypeId {} is not of program {}",
                request.procedure_type_id, owner.program_id
            ),
        ));
    };

    editing::publish_save(transaction, owner, LOG_TYPE, &request.common, previous_log).await?;
    Ok(row)
}

/// Returns a procedure log to its owner, its supervisor or an administrator.
#[utoipa::path(tag = "logs", responses((status = OK, body = ProcedureLog), ApiError))]
#[get("/procedure-logs/{id}")]
async fn get_procedure_log(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    id: Path<Uuid>,
) -> ApiResult<Json<ProcedureLog>> {
    load_log(&database, &name_cache, &user, *id).await
}

/// Deletes one of the caller's procedure logs, unless it is verified.
#[utoipa::path(tag = "logs", params(DeleteQuery), responses((status = NO_CONTENT), ApiError))]
#[delete("/procedure-logs/{id}")]
async fn delete_procedure_log(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    query: Query<DeleteQuery>,
) -> ApiResult<HttpResponse> {
    let write = query.to_write(LOG_TYPE.get_resource(), user.id, *id);
    sync::apply_delete(&database, write, async |transaction| {
        editing::delete_log(transaction, LOG_TYPE, write).await
    })
    .await
}

/// Verifies a pending procedure log as its supervisor or an administrator.
#[utoipa::path(tag = "logs", responses((status = OK, body = ProcedureLog), ApiError))]
#[post("/procedure-logs/{id}/verify")]
async fn verify_procedure_log(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    id: Path<Uuid>,
    request: Json<VerifyProcedureLogRequest>,
) -> ApiResult<Json<ProcedureLog>> {
    let decision = Decision::verify(request.verified_role);
    review::review_log(&database, &user, LOG_TYPE, *id, request.revision, &decision).await?;
    load_log(&database, &name_cache, &user, *id).await
}

/// Rejects a pending procedure log as its supervisor or an administrator.
#[utoipa::path(tag = "logs", request_body = RejectLogRequest, responses((status = OK, body = ProcedureLog), ApiError))]
#[post("/procedure-logs/{id}/reject")]
async fn reject_procedure_log(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    id: Path<Uuid>,
    request: ValidJson<RejectLogRequest>,
) -> ApiResult<Json<ProcedureLog>> {
    let decision = Decision::reject(&request.reason);
    review::review_log(&database, &user, LOG_TYPE, *id, request.revision, &decision).await?;
    load_log(&database, &name_cache, &user, *id).await
}

/// Makes a verified procedure log pending again.
#[utoipa::path(tag = "logs", responses((status = OK, body = ProcedureLog), ApiError))]
#[post("/admin/procedure-logs/{id}/unverify")]
async fn unverify_procedure_log(
    admin: AdminUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    id: Path<Uuid>,
) -> ApiResult<Json<ProcedureLog>> {
    review::unverify_log(&database, &admin, LOG_TYPE, *id).await?;
    load_log(&database, &name_cache, &admin, *id).await
}

async fn load_log(
    database: &Database,
    name_cache: &NameCache,
    reader: &CurrentUser,
    id: Uuid,
) -> ApiResult<Json<ProcedureLog>> {
    let row = queries::find_log(&database.pool, reader, id).await?;
    let row = row.ok_or_else(|| ApiError::not_found("log", id))?;
    Ok(Json(name_cache.add_names_to_row(&database.pool, reader, row).await?))
}
