use actix_web::get;
use actix_web::web::{Data, Json, Query};
use utoipa_actix_web::service_config::ServiceConfig;

use super::directory::{self, Person};
use super::{User, queries};
use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_current_user).service(list_people);
}

/// Returns the caller's own record.
#[utoipa::path(tag = "users", responses((status = OK, body = User), ApiError))]
#[get("/me")]
async fn get_current_user(user: CurrentUser, database: Data<Database>) -> ApiResult<Json<User>> {
    Ok(Json(queries::get_user(&database.pool, user.id).await?))
}

/// Lists the active people of the caller's institution, by name.
#[utoipa::path(tag = "users", params(PageQuery), responses((status = OK, body = Page<Person>), ApiError))]
#[get("/people")]
async fn list_people(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Person>>> {
    let page = page.parse()?;
    let people = directory::list_active_people(&database.pool, user.institution_id, &page).await?;
    Ok(Json(page.build_page(people, |person| (person.display_name.clone(), person.id))))
}
