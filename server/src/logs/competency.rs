//! A person's procedure counts against their program's required counts.

use actix_web::get;
use actix_web::web::{Data, Query};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery, PageRequest};
use crate::users::directory::find_people;

#[derive(Serialize, ToSchema)]
pub struct ProcedureRoleCounts {
    pub performed: i64,
    pub assisted: i64,
    pub observed: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompetencyReport {
    pub procedure_type_id: Uuid,
    /// The name of the procedure type.
    pub procedure_type: String,
    pub is_archived: bool,
    pub required_count: i32,
    /// Pending and verified logs. A verified log counts under its `verifiedRole`.
    pub counts_by_role: ProcedureRoleCounts,
    pub verified_counts_by_role: ProcedureRoleCounts,
    pub is_threshold_met: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct CompetencyFilter {
    user_id: Uuid,
    procedure_type_id: Option<Uuid>,
}

pub(super) fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(get_competency_reports);
}

/// Lists the counts of anyone in the institution, one item per procedure type, by name.
#[utoipa::path(
    tag = "logs",
    params(CompetencyFilter, PageQuery),
    responses((status = OK, body = Page<CompetencyReport>), ApiError)
)]
#[get("/competency-reports")]
async fn get_competency_reports(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<CompetencyFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<CompetencyReport>> {
    let page = page.parse()?;
    if find_people(&database.pool, &user, &[filter.user_id]).await?.is_empty() {
        return Err(ApiError::not_found("user", filter.user_id));
    }

    let reports = load_reports(&database.pool, &filter, &page).await?;
    Ok(page.build_page(reports, |report| (report.procedure_type.clone(), report.procedure_type_id)))
}

/// Lists every report of `user_id`, by procedure name. The caller authorizes the access.
pub async fn list_competency_reports(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<CompetencyReport>> {
    let filter = CompetencyFilter { user_id, procedure_type_id: None };
    load_reports(executor, &filter, &PageRequest { cursor: None, row_limit: i64::MAX }).await
}

/// An archived type is listed only if the person has logs of it, or `filter` names it.
async fn load_reports(
    executor: impl PgExecutor<'_>,
    filter: &CompetencyFilter,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<CompetencyReport>> {
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    sqlx::query!(
        r#"WITH log AS (
               SELECT procedure_type_id, verified_role, coalesce(verified_role, role) AS role
               FROM procedure_logs
               WHERE user_id = $1 AND status <> 'rejected'
           ), counts AS MATERIALIZED (
               SELECT procedure_type_id,
                      count(*) FILTER (WHERE role = 'performed') AS performed,
                      count(*) FILTER (WHERE role = 'assisted') AS assisted,
                      count(*) FILTER (WHERE role = 'observed') AS observed,
                      count(*) FILTER (WHERE verified_role = 'performed') AS verified_performed,
                      count(*) FILTER (WHERE verified_role = 'assisted') AS verified_assisted,
                      count(*) FILTER (WHERE verified_role = 'observed') AS verified_observed
               FROM log
               GROUP BY procedure_type_id
           )
           SELECT id, name, is_archived, required_count,
                  coalesce(performed, 0) AS "performed!",
                  coalesce(assisted, 0) AS "assisted!",
                  coalesce(observed, 0) AS "observed!",
                  coalesce(verified_performed, 0) AS "verified_performed!",
                  coalesce(verified_assisted, 0) AS "verified_assisted!",
                  coalesce(verified_observed, 0) AS "verified_observed!"
           FROM procedure_types
           LEFT JOIN counts ON procedure_type_id = id
           WHERE program_id = (SELECT program_id FROM users WHERE id = $1)
             AND ($2::uuid IS NULL OR id = $2)
             AND (name, id) > ($3, $4)
             AND (NOT is_archived OR procedure_type_id IS NOT NULL OR id = $2)
           ORDER BY name, id
           LIMIT $5"#,
        filter.user_id,
        filter.procedure_type_id,
        after_name,
        after_id,
        page.row_limit
    )
    .map(|row| CompetencyReport {
        procedure_type_id: row.id,
        procedure_type: row.name,
        is_archived: row.is_archived,
        required_count: row.required_count,
        counts_by_role: ProcedureRoleCounts {
            performed: row.performed,
            assisted: row.assisted,
            observed: row.observed,
        },
        verified_counts_by_role: ProcedureRoleCounts {
            performed: row.verified_performed,
            assisted: row.verified_assisted,
            observed: row.verified_observed,
        },
        is_threshold_met: row.verified_performed >= i64::from(row.required_count),
    })
    .fetch_all(executor)
    .await
}
