use actix_web::get;
use actix_web::web::{Data, Json, Path, Query};
use chrono::{TimeDelta, Utc};
use uuid::Uuid;

use super::models::Conference;
use super::queries;
use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};

/// The app caches this list, and Home also shows the conferences that ended earlier today.
const RECENT_DURATION: TimeDelta = TimeDelta::days(1);

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(list_upcoming_conferences).add_route(get_conference);
}

/// Lists the conferences of the caller's program from 24 hours ago onward, earliest first.
#[utoipa::path(
    tag = "conferences",
    params(PageQuery),
    responses((status = OK, body = Page<Conference>), ApiError)
)]
#[get("/conferences")]
async fn list_upcoming_conferences(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Conference>> {
    let page = page.parse()?;
    let min_end = Utc::now() - RECENT_DURATION;
    let sort_keys =
        queries::list_upcoming_keys(&database.pool, user.program_id, min_end, &page).await?;

    let ids = page.build_id_page(sort_keys);
    let items = queries::find_conferences(&database.pool, &user, &ids.items).await?;
    Ok(ids.with_items(items))
}

/// Returns a conference of the caller's institution.
#[utoipa::path(tag = "conferences", responses((status = OK, body = Conference), ApiError))]
#[get("/conferences/{id}")]
async fn get_conference(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<Conference>> {
    Ok(Json(queries::load_conference(&database.pool, &user, *id).await?))
}
