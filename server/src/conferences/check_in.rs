//! How people record their own attendance.

use actix_web::post;
use actix_web::web::{Data, Json};
use chrono::Utc;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Attendance, AttendanceMethod, Conference};
use super::requests::CheckInRequest;
use super::{attendance, queries, rules};
use crate::auth::CurrentUser;
use crate::auth::secrets::normalize_code;
use crate::auth::throttle::{SecretKind, Throttle};
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::users::directory::find_people;
use crate::validation::ValidJson;

/// Checks the caller in, from 30 minutes before to 60 minutes after the conference's start.
#[utoipa::path(
    tag = "conferences",
    request_body = CheckInRequest,
    responses((status = OK, body = Attendance), ApiError)
)]
#[post("/attendance")]
pub async fn check_in_to_conference(
    user: CurrentUser,
    database: Data<Database>,
    request: ValidJson<CheckInRequest>,
) -> ApiResult<Json<Attendance>> {
    let record = match (request.session_id, &request.qr_token, &request.code) {
        (Some(conference_id), Some(qr_token), _) => {
            check_in_with_token(&database, &user, conference_id, qr_token).await?
        }
        (_, _, Some(code)) => check_in_with_code(&database, &user, code).await?,
        _ => {
            let detail = "either sessionId with qrToken, or code, is required";
            return Err(ApiError::validation_failed("code", "Scan or type the code", detail));
        }
    };
    Ok(Json(record))
}

/// Not throttled: a token cannot be guessed, and scanning must work after mistyped codes.
async fn check_in_with_token(
    database: &Database,
    user: &CurrentUser,
    conference_id: Uuid,
    qr_token: &str,
) -> ApiResult<Attendance> {
    sqlx::query_scalar!(
        "SELECT id
         FROM conferences
         WHERE id = $1 AND institution_id = $2 AND qr_token = $3",
        conference_id,
        user.institution_id,
        qr_token
    )
    .fetch_optional(&database.pool)
    .await?
    .ok_or_else(|| build_invalid_code_error("qrToken"))?;

    record_check_in(database, user, conference_id, AttendanceMethod::Qr).await
}

async fn check_in_with_code(
    database: &Database,
    user: &CurrentUser,
    code: &str,
) -> ApiResult<Attendance> {
    let pool = &database.pool;
    let throttle = Throttle::for_user(SecretKind::CheckInCode, user.id);
    let Some(conference_id) = find_conference_id(pool, user, code).await? else {
        throttle.record_attempt(pool, false).await?;
        return Err(build_invalid_code_error("code"));
    };
    throttle.check_delay(pool).await?;

    // Only a recorded check-in clears the counter, or any past code would reset it between guesses.
    let record = record_check_in(database, user, conference_id, AttendanceMethod::Code).await?;
    throttle.clear_counter(pool).await?;
    Ok(record)
}

async fn find_conference_id(
    pool: &Pool,
    user: &CurrentUser,
    code: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM conferences
         WHERE institution_id = $1 AND code = $2",
        user.institution_id,
        normalize_code(code)
    )
    .fetch_optional(pool)
    .await
}

async fn record_check_in(
    database: &Database,
    user: &CurrentUser,
    conference_id: Uuid,
    method: AttendanceMethod,
) -> ApiResult<Attendance> {
    let mut transaction = database.begin().await?;
    let conference = lock_for_check_in(&mut transaction, user, conference_id).await?;
    rules::validate_check_in(&conference, Utc::now())?;

    let people = find_people(&mut *transaction, user, &[user.id]).await?;
    let created_ids =
        attendance::record_attendance(&mut transaction, user, &conference, people, method).await?;

    // No record is created when a concurrent scan by the same user came first.
    let record = attendance::load_records(&mut *transaction, &created_ids)
        .await?
        .pop()
        .ok_or_else(|| rules::build_already_checked_in_error(&conference))?;
    transaction.commit().await?;
    Ok(record)
}

/// The lock lets check-ins run side by side, but not during an edit or a cancellation.
async fn lock_for_check_in(
    connection: &mut PgConnection,
    user: &CurrentUser,
    conference_id: Uuid,
) -> ApiResult<Conference> {
    sqlx::query_scalar!(
        "SELECT id
         FROM conferences
         WHERE id = $1
         FOR KEY SHARE",
        conference_id
    )
    .fetch_one(&mut *connection)
    .await?;

    queries::load_conference(connection, user, conference_id).await
}

fn build_invalid_code_error(field: &str) -> ApiError {
    let detail = format!("{field} matches no conference of the institution");
    ApiError::new(ErrorCode::InvalidCheckInCode, "This is not one of our codes", detail)
        .with_field(field)
}
