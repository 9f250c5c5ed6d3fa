//! A program's list of procedures, with the count that each requires.

use std::ops::RangeInclusive;

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, patch, post};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::audit::{self, Action};
use crate::auth::{AdminUser, CurrentUser};
use crate::changes::{Audience, Resource};
use crate::database::{Database, Transaction, is_constraint_violation};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::{ValidJson, validate_name, validate_range};

const REQUIRED_COUNTS: RangeInclusive<i32> = 0..=1_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProcedureType {
    id: Uuid,
    name: String,
    required_count: i32,
    /// An archived type keeps its logs and is not offered for new ones.
    is_archived: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewProcedureType {
    #[garde(custom(validate_name))]
    name: String,
    #[garde(custom(validate_range(REQUIRED_COUNTS)))]
    required_count: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProcedureTypeChanges {
    #[garde(inner(custom(validate_name)))]
    name: Option<String>,
    #[garde(inner(custom(validate_range(REQUIRED_COUNTS))))]
    required_count: Option<i32>,
    #[garde(skip)]
    is_archived: Option<bool>,
}

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_procedure_types)
        .add_route(create_procedure_type)
        .add_route(update_procedure_type);
}

/// Lists the procedure types of the caller's program by name, archived ones included.
#[utoipa::path(tag = "logs", params(PageQuery), responses((status = OK, body = Page<ProcedureType>), ApiError))]
#[get("/procedure-types")]
async fn list_procedure_types(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<ProcedureType>> {
    let page = page.parse::<String>()?;
    let procedure_types = sqlx::query_as!(
        ProcedureType,
        "SELECT id, name, required_count, is_archived
         FROM procedure_types
         WHERE program_id = $1 AND lower(name) > lower($2)
         ORDER BY lower(name)
         LIMIT $3",
        user.program_id,
        page.cursor.as_deref().unwrap_or_default(),
        page.row_limit
    )
    .fetch_all(&database.pool)
    .await?;
    Ok(page.build_page(procedure_types, |procedure_type| procedure_type.name.clone()))
}

/// Adds a procedure type to the program.
#[utoipa::path(tag = "logs", request_body = NewProcedureType, responses((status = OK, body = ProcedureType), ApiError))]
#[post("/admin/procedure-types")]
async fn create_procedure_type(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<NewProcedureType>,
) -> ApiResult<Json<ProcedureType>> {
    let mut transaction = database.begin().await?;
    let procedure_type = sqlx::query_as!(
        ProcedureType,
        "INSERT INTO procedure_types (program_id, name, required_count)
         VALUES ($1, $2, $3)
         RETURNING id, name, required_count, is_archived",
        admin.program_id,
        request.name.trim(),
        request.required_count
    )
    .fetch_one(&mut *transaction)
    .await
    .map_err(convert_write_error)?;

    commit_change(transaction, &admin, Action::CreateProcedureType, procedure_type).await
}

/// Renames, archives or restores a procedure type, or changes its required count.
#[utoipa::path(tag = "logs", request_body = ProcedureTypeChanges, responses((status = OK, body = ProcedureType), ApiError))]
#[patch("/admin/procedure-types/{id}")]
async fn update_procedure_type(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<ProcedureTypeChanges>,
) -> ApiResult<Json<ProcedureType>> {
    let mut transaction = database.begin().await?;
    let procedure_type = sqlx::query_as!(
        ProcedureType,
        "UPDATE procedure_types
         SET name = coalesce($3, name), required_count = coalesce($4, required_count),
             is_archived = coalesce($5, is_archived)
         WHERE id = $1 AND program_id = $2
         RETURNING id, name, required_count, is_archived",
        *id,
        admin.program_id,
        request.name.as_deref().map(str::trim),
        request.required_count,
        request.is_archived
    )
    .fetch_optional(&mut *transaction)
    .await
    .map_err(convert_write_error)?
    .ok_or_else(|| ApiError::not_found("procedure type", id))?;

    commit_change(transaction, &admin, Action::UpdateProcedureType, procedure_type).await
}

fn convert_write_error(error: sqlx::Error) -> ApiError {
    if !is_constraint_violation(&error, "procedure_types_by_name") {
        return error.into();
    }
    ApiError::validation_failed(
        "name",
        "Your program already has a procedure with this name",
        "name equals that of another procedure type of the program, ignoring case",
    )
}

async fn commit_change(
    mut transaction: Transaction,
    admin: &AdminUser,
    action: Action,
    procedure_type: ProcedureType,
) -> ApiResult<Json<ProcedureType>> {
    audit::insert_event(&mut transaction, admin, action, procedure_type.id).await?;
    transaction.publish_change(Resource::ProcedureTypes, Audience::Program(admin.program_id));
    transaction.commit().await?;
    Ok(Json(procedure_type))
}
