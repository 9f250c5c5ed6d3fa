use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post};
use uuid::Uuid;

use super::models::{PatientLog, PatientLogRow, SavePatientLogRequest, SettingFilter};
use super::queries;
use crate::auth::{AdminUser, CurrentUser};
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::logs::editing;
use crate::logs::filters::LogQuery;
use crate::logs::models::LogType;
use crate::logs::names::NameCache;
use crate::logs::review::{self, Decision, RejectLogRequest, VerifyPatientLogRequest};
use crate::pagination::{Page, PageQuery};
use crate::sync::{self, DeleteQuery, SavedRecord};
use crate::validation::{ValidJson, validate_request};

const LOG_TYPE: LogType = LogType::PatientLog;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_patient_logs)
        .add_route(save_patient_log)
        .add_route(get_patient_log)
        .add_route(delete_patient_log)
        .add_route(verify_patient_log)
        .add_route(reject_patient_log)
        .add_route(unverify_patient_log);
}

/// Lists one person's patient logs, newest first.
#[utoipa::path(
    tag = "logs",
    params(LogQuery, SettingFilter, PageQuery),
    responses((status = OK, body = Page<PatientLog>), ApiError)
)]
#[get("/patient-logs")]
async fn list_patient_logs(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    query: Query<LogQuery>,
    setting_filter: Query<SettingFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<PatientLog>> {
    let page = page.parse()?;
    let filter = query.authorize_filter(&database.pool, &user).await?;
    let rows = queries::list_logs(&database.pool, &filter, setting_filter.setting, &page).await?;
    let logs = name_cache.add_names(&database.pool, &user, rows).await?;
    Ok(page.build_page(logs, |log| (log.row.date, log.row.created_at, log.row.id)))
}

/// Creates or edits one of the caller's patient logs.
#[utoipa::path(
    tag = "logs",
    responses(
        (status = OK, body = PatientLog),
        (status = NO_CONTENT, description = "A repeated write to a log that was deleted since"),
        ApiError
    )
)]
#[post("/patient-logs")]
async fn save_patient_log(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    request: Json<SavePatientLogRequest>,
) -> ApiResult<SavedRecord<PatientLog>> {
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
    request: &SavePatientLogRequest,
) -> ApiResult<PatientLogRow> {
    validate_request(request)?;
    let previous_log =
        editing::validate_save(transaction, owner, LOG_TYPE, &request.common).await?;

    let row = queries::upsert_log(transaction, owner, request).await?;
    editing::publish_save(transaction, owner, LOG_TYPE, &request.common, previous_log).await?;
    Ok(row)
}

/// Returns a patient log to its owner, its supervisor or an administrator.
#[utoipa::path(tag = "logs", responses((status = OK, body = PatientLog), ApiError))]
#[get("/patient-logs/{id}")]
async fn get_patient_log(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    id: Path<Uuid>,
) -> ApiResult<Json<PatientLog>> {
    load_log(&database, &name_cache, &user, *id).await
}

/// Deletes one of the caller's patient logs, unless it is verified.
#[utoipa::path(tag = "logs", params(DeleteQuery), responses((status = NO_CONTENT), ApiError))]
#[delete("/patient-logs/{id}")]
async fn delete_patient_log(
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

/// Verifies a pending patient log as its supervisor or an administrator.
#[utoipa::path(tag = "logs", responses((status = OK, body = PatientLog), ApiError))]
#[post("/patient-logs/{id}/verify")]
async fn verify_patient_log(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    id: Path<Uuid>,
    request: Json<VerifyPatientLogRequest>,
) -> ApiResult<Json<PatientLog>> {
    let decision = Decision::verify(None);
    review::review_log(&database, &user, LOG_TYPE, *id, request.revision, &decision).await?;
    load_log(&database, &name_cache, &user, *id).await
}

/// Rejects a pending patient log as its supervisor or an administrator.
#[utoipa::path(tag = "logs", request_body = RejectLogRequest, responses((status = OK, body = PatientLog), ApiError))]
#[post("/patient-logs/{id}/reject")]
async fn reject_patient_log(
    user: CurrentUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    id: Path<Uuid>,
    request: ValidJson<RejectLogRequest>,
) -> ApiResult<Json<PatientLog>> {
    let decision = Decision::reject(&request.reason);
    review::review_log(&database, &user, LOG_TYPE, *id, request.revision, &decision).await?;
    load_log(&database, &name_cache, &user, *id).await
}

/// Makes a verified patient log pending again.
#[utoipa::path(tag = "logs", responses((status = OK, body = PatientLog), ApiError))]
#[post("/admin/patient-logs/{id}/unverify")]
async fn unverify_patient_log(
    admin: AdminUser,
    database: Data<Database>,
    name_cache: Data<NameCache>,
    id: Path<Uuid>,
) -> ApiResult<Json<PatientLog>> {
    review::unverify_log(&database, &admin, LOG_TYPE, *id).await?;
    load_log(&database, &name_cache, &admin, *id).await
}

async fn load_log(
    database: &Database,
    name_cache: &NameCache,
    reader: &CurrentUser,
    id: Uuid,
) -> ApiResult<Json<PatientLog>> {
    let row = queries::find_log(&database.pool, reader, id).await?;
    let row = row.ok_or_else(|| ApiError::not_found("log", id))?;
    Ok(Json(name_cache.add_names_to_row(&database.pool, reader, row).await?))
}
