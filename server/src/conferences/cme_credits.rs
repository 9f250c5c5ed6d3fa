//! The CME history, read from the `cme_credits` view.

use actix_web::get;
use actix_web::web::{Data, Query};
use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::requests::AttendeeQuery;
use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{InstantKey, Page, PageQuery};
use crate::users::directory::authorize_record_owner;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(list_cme_credits).add_route(list_cme_totals);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CmeCredit {
    evaluation_id: Uuid,
    conference_id: Uuid,
    title: String,
    topic: Option<String>,
    start: DateTime<Utc>,
    /// The conference's date in its program's time zone. It decides the year of the credit.
    date: NaiveDate,
    credit_hours: f64,
    /// False until the evaluation is submitted.
    is_earned: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CmeYearTotal {
    year: i32,
    earned_hours: f64,
    /// The hours that wait for an evaluation.
    pending_hours: f64,
}

/// Lists a person's earned and pending CME credits, latest first.
#[utoipa::path(
    tag = "conferences",
    params(AttendeeQuery, PageQuery),
    responses((status = OK, body = Page<CmeCredit>), ApiError)
)]
#[get("/cme-credits")]
async fn list_cme_credits(
    user: CurrentUser,
    database: Data<Database>,
    attendee: Query<AttendeeQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Page<CmeCredit>> {
    let (pool, page) = (&database.pool, page.parse::<InstantKey>()?);
    let owner = authorize_record_owner(pool, &user, attendee.user_id.unwrap_or(user.id)).await?;

    let (cursor_at, cursor_id) = page.cursor.unzip();
    let credits = sqlx::query_as!(
        CmeCredit,
        r#"SELECT evaluation_id AS "evaluation_id!", conference_id AS "conference_id!",
                  title AS "title!", topic, start_at AS "start!", date AS "date!",
                  credit_hours AS "credit_hours!", is_earned AS "is_earned!"
           FROM cme_credits
           WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (start_at, conference_id) < ($2, $3))
           ORDER BY start_at DESC, conference_id DESC
           LIMIT $4"#,
        owner.id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(pool)
    .await?;
    Ok(page.build_page(credits, |credit| (credit.start, credit.conference_id)))
}

/// Lists a person's CME hours per calendar year, latest first.
#[utoipa::path(
    tag = "conferences",
    params(AttendeeQuery),
    responses((status = OK, body = Page<CmeYearTotal>), ApiError)
)]
#[get("/cme-totals")]
async fn list_cme_totals(
    user: CurrentUser,
    database: Data<Database>,
    attendee: Query<AttendeeQuery>,
) -> ApiResult<Page<CmeYearTotal>> {
    let pool = &database.pool;
    let owner = authorize_record_owner(pool, &user, attendee.user_id.unwrap_or(user.id)).await?;

    let totals = sqlx::query_as!(
        CmeYearTotal,
        r#"SELECT extract(year FROM date)::integer AS "year!",
                  coalesce(sum(credit_hours::numeric) FILTER (WHERE is_earned), 0)::float8 AS "earned_hours!",
                  coalesce(sum(credit_hours::numeric) FILTER (WHERE NOT is_earned), 0)::float8 AS "pending_hours!"
           FROM cme_credits
           WHERE user_id = $1
           GROUP BY 1
           ORDER BY 1 DESC"#,
        owner.id
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from(totals))
}
