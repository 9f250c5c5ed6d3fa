//! A program's subcompetencies: their validation and storage, for the API and for imports.

use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::changes::{Audience, Resource};
use crate::database::{Transaction, is_constraint_violation};
use crate::error::{ApiError, ApiResult};
use crate::pagination::PageRequest;
use crate::programs::lock_program;
use crate::templates::queries::refresh_subcompetency_snapshots;
use crate::validation::{check_field, require, validate_name, validate_optional_text};

/// Of active subcompetencies. A self-assessment has a question for each one.
pub const MAX_SUBCOMPETENCY_COUNT: usize = 200;
pub const LEVEL_COUNT: usize = 5;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Subcompetency {
    pub id: Uuid,
    pub code: String,
    pub title: String,
    pub competency: String,
    /// Empty, or one for each of levels 1 to 5.
    pub level_descriptions: Vec<String>,
    pub is_archived: bool,
    #[serde(skip)]
    pub sort_order: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SubcompetencyRequest {
    /// Unique in the program, ignoring case.
    #[garde(custom(validate_name))]
    pub code: String,
    #[garde(custom(validate_name))]
    pub title: String,
    #[garde(custom(validate_name))]
    pub competency: String,
    /// Empty, or one for each of levels 1 to 5. A single description can be blank.
    #[serde(default)]
    #[garde(custom(validate_level_count), inner(custom(validate_optional_text)))]
    pub level_descriptions: Vec<String>,
    #[serde(default)]
    pub is_archived: bool,
}

impl SubcompetencyRequest {
    /// Returns the descriptions as they are stored: trimmed, and none if all are blank.
    pub fn normalize_level_descriptions(&self) -> Vec<String> {
        let descriptions = self.level_descriptions.iter().map(|description| description.trim());
        if descriptions.clone().all(str::is_empty) {
            return Vec::new();
        }
        descriptions.map(str::to_owned).collect()
    }
}

fn validate_level_count(descriptions: &[String], _: &()) -> garde::Result {
    require(
        descriptions.is_empty() || descriptions.len() == LEVEL_COUNT,
        "Describe all five levels, or none",
    )
}

/// Includes archived ones. Competencies, and the subcompetencies of each, are in entry order.
pub async fn list_program_subcompetencies(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
) -> sqlx::Result<Vec<Subcompetency>> {
    sqlx::query_as!(
        Subcompetency,
        "SELECT id, code, title, competency, level_descriptions, is_archived, sort_order
         FROM subcompetencies
         WHERE program_id = $1
         ORDER BY min(sort_order) OVER (PARTITION BY lower(competency)), sort_order",
        program_id
    )
    .fetch_all(executor)
    .await
}

pub async fn list_subcompetency_page(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    page: &PageRequest<i64>,
) -> sqlx::Result<Vec<Subcompetency>> {
    sqlx::query_as!(
        Subcompetency,
        "SELECT id, code, title, competency, level_descriptions, is_archived, sort_order
         FROM subcompetencies
         WHERE program_id = $1 AND sort_order > $2
         ORDER BY sort_order
         LIMIT $3",
        program_id,
        page.cursor.unwrap_or_default(),
        page.row_limit
    )
    .fetch_all(executor)
    .await
}

pub async fn insert_subcompetency(
    connection: &mut PgConnection,
    program_id: Uuid,
    request: &SubcompetencyRequest,
) -> ApiResult<Subcompetency> {
    sqlx::query_as!(
        Subcompetency,
        "INSERT INTO subcompetencies (program_id, code, title, competency, level_descriptions, is_archived)
         VALUES ($1, $2, $3, $4, $5, $6)
         RETURNING id, code, title, competency, level_descriptions, is_archived, sort_order",
        program_id,
        request.code.trim(),
        request.title.trim(),
        request.competency.trim(),
        &request.normalize_level_descriptions(),
        request.is_archived
    )
    .fetch_one(connection)
    .await
    .map_err(|error| convert_write_error(error, request))
}

pub async fn update_subcompetency(
    connection: &mut PgConnection,
    program_id: Uuid,
    subcompetency_id: Uuid,
    request: &SubcompetencyRequest,
) -> ApiResult<Subcompetency> {
    sqlx::query_as!(
        Subcompetency,
        "UPDATE subcompetencies
         SET code = $3, title = $4, competency = $5, level_descriptions = $6, is_archived = $7
         WHERE id = $1 AND program_id = $2
         RETURNING id, code, title, competency, level_descriptions, is_archived, sort_order",
        subcompetency_id,
        program_id,
        request.code.trim(),
        request.title.trim(),
        request.competency.trim(),
        &request.normalize_level_descriptions(),
        request.is_archived
    )
    .fetch_optional(connection)
    .await
    .map_err(|error| convert_write_error(error, request))?
    .ok_or_else(|| ApiError::not_found("subcompetency", subcompetency_id))
}

fn convert_write_error(error: sqlx::Error, request: &SubcompetencyRequest) -> ApiError {
    if !is_constraint_violation(&error, "subcompetencies_by_code") {
        return error.into();
    }
    ApiError::validation_failed(
        "code",
        "Another subcompetency has this code",
        format!("code {:?} is already in use in the program", request.code),
    )
}

/// Call it once after a transaction's writes. It enforces `MAX_SUBCOMPETENCY_COUNT`, updates the
/// text in linked templates, and publishes the change events.
pub async fn propagate_subcompetency_changes(
    transaction: &mut Transaction,
    program_id: Uuid,
) -> ApiResult<()> {
    // The lock makes the count include the rows of concurrent transactions.
    lock_program(transaction, program_id).await?;
    let subcompetencies = list_program_subcompetencies(&mut **transaction, program_id).await?;
    let active_count = subcompetencies.iter().filter(|item| !item.is_archived).count();
    check_field(
        "code",
        require(
            active_count <= MAX_SUBCOMPETENCY_COUNT,
            "A program can have at most 200 subcompetencies",
        ),
    )?;

    refresh_subcompetency_snapshots(transaction, program_id).await?;
    transaction.publish_change(Resource::Subcompetencies, Audience::Program(program_id));
    transaction.publish_change(Resource::Templates, Audience::Program(program_id));
    Ok(())
}
