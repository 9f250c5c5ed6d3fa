use actix_web::web::{Data, Path, Query};
use actix_web::{HttpResponse, get};
use heck::ToKebabCase;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::scope::ExportScope;
use super::{attendance, audit_events, duty_hours, evaluations, logs};
use crate::audit::{self, Action};
use crate::auth::{AdminUser, CurrentUser};
use crate::database::Database;
use crate::date_ranges::DateRangeQuery;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::users::directory::authorize_record_owner;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(export_own_procedure_logs)
        .add_route(export_own_patient_logs)
        .add_route(export_own_duty_entries)
        .add_route(export_program_records);
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "kebab-case")]
enum ExportType {
    Evaluations,
    ProcedureLogs,
    PatientLogs,
    DutyEntries,
    Violations,
    Attendance,
    AuditEvents,
}

impl ExportType {
    fn get_audit_action(self) -> Action {
        match self {
            Self::Evaluations => Action::ExportEvaluations,
            Self::ProcedureLogs => Action::ExportProcedureLogs,
            Self::PatientLogs => Action::ExportPatientLogs,
            Self::DutyEntries => Action::ExportDutyEntries,
            Self::Violations => Action::ExportViolations,
            Self::Attendance => Action::ExportAttendance,
            Self::AuditEvents => Action::ExportAuditEvents,
        }
    }

    fn build_response(self, scope: ExportScope) -> ApiResult<HttpResponse> {
        let export = match self {
            Self::Evaluations => evaluations::export_evaluations(scope),
            Self::ProcedureLogs => logs::export_procedure_logs(scope),
            Self::PatientLogs => logs::export_patient_logs(scope),
            Self::DutyEntries => duty_hours::export_duty_entries(scope),
            Self::Violations => duty_hours::export_violations(scope),
            Self::Attendance => attendance::export_attendance(scope),
            Self::AuditEvents => audit_events::export_audit_events(scope),
        };
        export.into_response(&(format!("{self:?}").to_kebab_case() + ".csv"))
    }
}

/// Returns the caller's procedure logs as CSV.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery),
    responses((status = OK, body = String, content_type = "text/csv"), ApiError)
)]
#[get("/exports/procedure-logs")]
async fn export_own_procedure_logs(
    user: CurrentUser,
    database: Data<Database>,
    range: Query<DateRangeQuery>,
) -> ApiResult<HttpResponse> {
    let scope = ExportScope::for_own_records(&database.pool, &user, &range).await?;
    ExportType::ProcedureLogs.build_response(scope)
}

/// Returns the caller's patient logs as CSV.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery),
    responses((status = OK, body = String, content_type = "text/csv"), ApiError)
)]
#[get("/exports/patient-logs")]
async fn export_own_patient_logs(
    user: CurrentUser,
    database: Data<Database>,
    range: Query<DateRangeQuery>,
) -> ApiResult<HttpResponse> {
    let scope = ExportScope::for_own_records(&database.pool, &user, &range).await?;
    ExportType::PatientLogs.build_response(scope)
}

/// Returns the caller's duty entries as CSV.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery),
    responses((status = OK, body = String, content_type = "text/csv"), ApiError)
)]
#[get("/exports/duty-entries")]
async fn export_own_duty_entries(
    user: CurrentUser,
    database: Data<Database>,
    range: Query<DateRangeQuery>,
) -> ApiResult<HttpResponse> {
    let scope = ExportScope::for_own_records(&database.pool, &user, &range).await?;
    ExportType::DutyEntries.build_response(scope)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct ProgramExportPath {
    /// The type of record to export.
    #[param(inline)]
    records: ExportType,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct ProgramExportFilter {
    /// Limits the export to the records about this member of the program.
    user_id: Option<Uuid>,
}

/// Returns the program's records as CSV, except those about the caller.
#[utoipa::path(
    tag = "exports",
    params(ProgramExportPath, ProgramExportFilter, DateRangeQuery),
    responses((status = OK, body = String, content_type = "text/csv"), ApiError)
)]
#[get("/admin/exports/{records}")]
async fn export_program_records(
    admin: AdminUser,
    database: Data<Database>,
    path: Path<ProgramExportPath>,
    filter: Query<ProgramExportFilter>,
    range: Query<DateRangeQuery>,
) -> ApiResult<HttpResponse> {
    if let Some(user_id) = filter.user_id {
        authorize_record_owner(&database.pool, &admin, user_id).await?;
    }
    let scope =
        ExportScope::for_program_records(&database.pool, &admin, filter.user_id, &range).await?;

    let action = path.records.get_audit_action();
    let mut connection = database.pool.acquire().await?;
    audit::insert_event(
        &mut connection,
        &admin,
        action,
        filter.user_id.unwrap_or(admin.program_id),
    )
    .await?;
    path.records.build_response(scope)
}
