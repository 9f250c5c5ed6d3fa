use actix_multipart::Multipart;
use actix_web::post;
use actix_web::web::{Data, Json, Query};

use super::models::{DateOrderQuery, DryRunQuery, ImportResult, ReplaceQuery};
use super::upload::{ImportForm, read_upload};
use super::{procedures, roster, schedule, subcompetencies};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::config::Config;
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::programs::lock_program;
use crate::users::members;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(import_roster)
        .add_route(import_schedule)
        .add_route(import_subcompetencies)
        .add_route(import_procedure_logs);
}

/// Creates and updates the people of the caller's program, by username.
#[utoipa::path(
    tag = "imports",
    params(DryRunQuery),
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportResult), ApiError)
)]
#[post("/admin/users/import")]
async fn import_roster(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    mode: Query<DryRunQuery>,
    upload: Multipart,
) -> ApiResult<Json<ImportResult>> {
    let table = read_upload(upload, &roster::LAYOUT).await?;
    let mut transaction = members::begin_roster_change(&database, &admin).await?;

    let plan = roster::plan_import(&mut transaction, &admin, &table).await?;
    if mode.dry_run {
        return Ok(Json(plan.into()));
    }
    plan.validate_rows()?;

    let result = roster::write_plan(&mut transaction, &config, &admin, plan).await?;
    commit_import(transaction, &admin, Action::ImportRoster).await?;
    Ok(Json(result))
}

/// Creates rotation, clinic and call entries, and any rotation that the program lacks.
#[utoipa::path(
    tag = "imports",
    params(DryRunQuery, DateOrderQuery, ReplaceQuery),
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportResult), ApiError)
)]
#[post("/admin/schedule-entries/import")]
async fn import_schedule(
    admin: AdminUser,
    database: Data<Database>,
    mode: Query<DryRunQuery>,
    dates: Query<DateOrderQuery>,
    scope: Query<ReplaceQuery>,
    upload: Multipart,
) -> ApiResult<Json<ImportResult>> {
    let table = read_upload(upload, &schedule::LAYOUT).await?;
    let mut transaction = begin_import(&database, &admin).await?;

    let plan =
        schedule::plan_import(&mut transaction, &admin, &table, dates.date_order, scope.replace)
            .await?;
    if !mode.dry_run {
        plan.entries.validate_rows()?;
        schedule::write_plan(&mut transaction, &admin, &plan).await?;
        commit_import(transaction, &admin, Action::ImportSchedule).await?;
    }
    Ok(Json(plan.into()))
}

/// Creates and updates the program's subcompetencies, by code.
#[utoipa::path(
    tag = "imports",
    params(DryRunQuery),
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportResult), ApiError)
)]
#[post("/admin/subcompetencies/import")]
async fn import_subcompetencies(
    admin: AdminUser,
    database: Data<Database>,
    mode: Query<DryRunQuery>,
    upload: Multipart,
) -> ApiResult<Json<ImportResult>> {
    let table = read_upload(upload, &subcompetencies::LAYOUT).await?;
    let mut transaction = begin_import(&database, &admin).await?;

    let plan = subcompetencies::plan_import(&mut transaction, &admin, &table).await?;
    if !mode.dry_run {
        plan.validate_rows()?;
        subcompetencies::write_records(&mut transaction, &admin, &plan.records).await?;
        commit_import(transaction, &admin, Action::ImportSubcompetencies).await?;
    }
    Ok(Json(plan.into()))
}

/// Stores procedures that were verified in another system, as verified by the caller.
#[utoipa::path(
    tag = "imports",
    params(DryRunQuery, DateOrderQuery),
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportResult), ApiError)
)]
#[post("/admin/procedure-logs/import")]
async fn import_procedure_logs(
    admin: AdminUser,
    database: Data<Database>,
    mode: Query<DryRunQuery>,
    dates: Query<DateOrderQuery>,
    upload: Multipart,
) -> ApiResult<Json<ImportResult>> {
    let table = read_upload(upload, &procedures::LAYOUT).await?;
    let mut transaction = begin_import(&database, &admin).await?;

    let plan = procedures::plan_import(&mut transaction, &admin, &table, dates.date_order).await?;
    if !mode.dry_run {
        plan.validate_rows()?;
        procedures::write_records(&mut transaction, &admin, &plan.records).await?;
        commit_import(transaction, &admin, Action::ImportProcedureLogs).await?;
    }
    Ok(Json(plan.into()))
}

/// A program's imports run one at a time, so a file that is sent twice at once is stored once.
async fn begin_import(database: &Database, admin: &AdminUser) -> sqlx::Result<Transaction> {
    let mut transaction = database.begin().await?;
    lock_program(&mut transaction, admin.program_id).await?;
    Ok(transaction)
}

async fn commit_import(
    mut transaction: Transaction,
    admin: &AdminUser,
    action: Action,
) -> sqlx::Result<()> {
    audit::insert_event(&mut transaction, admin, action, admin.program_id).await?;
    transaction.commit().await
}
