//! Sample files. They name a trainee and a procedure type of the program, so that they import.

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use chrono::{Days, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::csv_text::format_csv;
use crate::auth::{AdminUser, CurrentUser};
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult};
use crate::time_zones::get_local_date;

const SAMPLE_USERNAME: &str = "jsample";
const SAMPLE_PROCEDURE_NAME: &str = "Lumbar puncture";
const ROTATION_LAST_DAY_OFFSET: Days = Days::new(27);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ImportKind {
    Roster,
    Schedule,
    Subcompetencies,
    Procedures,
}

#[derive(Serialize, ToSchema)]
struct ImportSample {
    csv: String,
}

struct SampleNames {
    username: String,
    procedure_name: String,
}

/// Returns a small CSV file with the columns of an import.
#[utoipa::path(
    tag = "imports",
    params(("kind" = inline(ImportKind), Path)),
    responses((status = OK, body = ImportSample), ApiError)
)]
#[get("/admin/import-samples/{kind}")]
pub async fn get_import_sample(
    admin: AdminUser,
    database: Data<Database>,
    kind: Path<ImportKind>,
) -> ApiResult<Json<ImportSample>> {
    let names = load_sample_names(&database.pool, &admin).await?;
    let today = get_local_date(Utc::now(), admin.time_zone);

    let csv = match *kind {
        ImportKind::Roster => format_roster(),
        ImportKind::Schedule => format_schedule(&names, today),
        ImportKind::Subcompetencies => format_subcompetencies(),
        ImportKind::Procedures => format_procedures(&names, today),
    }?;
    Ok(Json(ImportSample { csv }))
}

fn format_roster() -> ApiResult<String> {
    format_csv(
        ["Username", "Name", "Email", "Role", "PGY"],
        [
            [SAMPLE_USERNAME, "Jordan Sample", "jsample@example.org", "Trainee", "2"],
            ["rsample", "Dr. Robin Sample", "rsample@example.org", "Faculty", ""],
            ["csample", "Casey Sample", "csample@example.org", "Nurse, Staff", ""],
        ],
    )
}

fn format_schedule(names: &SampleNames, today: NaiveDate) -> ApiResult<String> {
    let person = &*names.username;
    let first_day = &*today.to_string();
    let last_day = &*(today + ROTATION_LAST_DAY_OFFSET).to_string();
    format_csv(
        ["Person", "Kind", "Title", "Start date", "Start time", "End date", "End time", "Location"],
        [
            [person, "Rotation", "Sample rotation", first_day, "", last_day, "", ""],
            [person, "Clinic", "Sample clinic", first_day, "1:00 PM", "", "5:00 PM", "Suite 200"],
            [person, "Call", "Sample night call", last_day, "7:00 PM", "", "7:00 AM", ""],
        ],
    )
}

fn format_subcompetencies() -> ApiResult<String> {
    format_csv(
        ["Code", "Title", "Competency", "Level 1", "Level 2", "Level 3", "Level 4", "Level 5"],
        [
            [
                "S1",
                "Sample: handoffs",
                "Communication",
                "Observes",
                "Needs prompts",
                "Is reliable",
                "Anticipates",
                "Teaches",
            ],
            ["S2", "Sample: levels are optional", "Patient care", "", "", "", "", ""],
        ],
    )
}

fn format_procedures(names: &SampleNames, today: NaiveDate) -> ApiResult<String> {
    let (person, procedure) = (&*names.username, &*names.procedure_name);
    let date = &*(today - Days::new(1)).to_string();
    format_csv(
        ["Person", "Date", "Procedure", "Role", "Count", "Supervisor", "Patient age", "Notes"],
        [
            [person, date, procedure, "Assisted", "1", "Dr. Robin Sample", "54", "Sample row"],
            [person, date, procedure, "Observed", "2", "", "", "Sample row"],
        ],
    )
}

async fn load_sample_names(pool: &Pool, admin: &CurrentUser) -> sqlx::Result<SampleNames> {
    sqlx::query_as!(
        SampleNames,
        r#"SELECT (SELECT coalesce(min(username), $3) FROM users
                   WHERE program_id = $1 AND id <> $2 AND is_active AND 'trainee' = ANY(roles)
                  ) AS "username!",
                  (SELECT coalesce(min(name), $4) FROM procedure_types
                   WHERE program_id = $1 AND NOT is_archived
                  ) AS "procedure_name!""#,
        admin.program_id,
        admin.id,
        SAMPLE_USERNAME,
        SAMPLE_PROCEDURE_NAME
    )
    .fetch_one(pool)
    .await
}
