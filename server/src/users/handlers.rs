use actix_web::web::{Data, Json, Query};
use actix_web::{get, put};

use super::directory::{self, Person};
use super::models::ChangeEmailRequest;
use super::{User, queries};
use crate::audit::{self, Action};
use crate::auth::{CurrentUser, accounts, setup_codes};
use crate::changes::Resource;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(get_current_user).add_route(change_email).add_route(list_people);
}

/// Returns the caller's own record.
#[utoipa::path(tag = "users", responses((status = OK, body = User), ApiError))]
#[get("/me")]
async fn get_current_user(user: CurrentUser, database: Data<Database>) -> ApiResult<Json<User>> {
    Ok(Json(queries::get_user(&database.pool, user.id).await?))
}

/// Changes the caller's email address, to which reset codes are sent.
#[utoipa::path(tag = "users", request_body = ChangeEmailRequest, responses((status = OK, body = User), ApiError))]
#[put("/me/email")]
async fn change_email(
    user: CurrentUser,
    database: Data<Database>,
    request: ValidJson<ChangeEmailRequest>,
) -> ApiResult<Json<User>> {
    accounts::confirm_current_password(&database.pool, &user, &request.current_password).await?;

    let mut transaction = database.begin().await?;
    // A code that was mailed to the previous address must not open the account.
    setup_codes::revoke_setup_code(&mut transaction, user.id).await?;
    queries::update_email(&mut transaction, user.id, request.email.trim()).await?;
    let changed_user = queries::get_user(&mut *transaction, user.id).await?;

    audit::insert_event(&mut transaction, &user, Action::ChangeEmail, user.id).await?;
    transaction.publish_owned_change(Resource::Users, user.id, user.program_id);
    transaction.commit().await?;
    Ok(Json(changed_user))
}

/// Lists the active people of the caller's institution, by name.
#[utoipa::path(tag = "users", params(PageQuery), responses((status = OK, body = Page<Person>), ApiError))]
#[get("/people")]
async fn list_people(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Person>> {
    let page = page.parse()?;
    let people = directory::list_active_people(&database.pool, user.institution_id, &page).await?;
    Ok(page.build_page(people, |person| (person.display_name.clone(), person.id)))
}
