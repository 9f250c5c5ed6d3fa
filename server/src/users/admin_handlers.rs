use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, patch, post};
use uuid::Uuid;

use super::models::{CreatedUser, Member, MemberChanges, MemberFilter, NewUser};
use super::{invitations, members, queries};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::Resource;
use crate::config::Config;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::{ValidJson, validate_request};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(list_users).add_route(create_user).add_route(get_user).add_route(update_user);
}

/// Lists the people of the caller's program by name, deactivated ones included.
#[utoipa::path(tag = "users", params(MemberFilter, PageQuery), responses((status = OK, body = Page<Member>), ApiError))]
#[get("/admin/users")]
async fn list_users(
    admin: AdminUser,
    database: Data<Database>,
    filter: Query<MemberFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Member>> {
    validate_request(&*filter)?;
    let page = page.parse()?;

    let members =
        members::list_members(&database.pool, admin.program_id, None, &filter, &page).await?;
    Ok(page.build_page(members, |member| (member.display_name.clone(), member.id)))
}

/// Adds a person to the caller's program.
#[utoipa::path(tag = "users", request_body = NewUser, responses((status = OK, body = CreatedUser), ApiError))]
#[post("/admin/users")]
async fn create_user(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    request: ValidJson<NewUser>,
) -> ApiResult<Json<CreatedUser>> {
    let mut transaction = members::begin_roster_change(&database, &admin).await?;
    let user = queries::insert_user(&mut transaction, admin.program_id, &request).await?;
    let invitation =
        invitations::invite_users(&mut transaction, &config, &admin, &[user.id]).await?.remove(0);

    audit::insert_event(&mut transaction, &admin, Action::CreateUser, user.id).await?;
    transaction.commit().await?;
    Ok(Json(CreatedUser { user, invitation }))
}

/// Returns a person of the caller's program.
#[utoipa::path(tag = "users", responses((status = OK, body = Member), ApiError))]
#[get("/admin/users/{id}")]
async fn get_user(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<Member>> {
    Ok(Json(members::get_member(&database.pool, &admin, *id).await?))
}

/// Edits, deactivates or reactivates a person. The change applies to their next request.
#[utoipa::path(tag = "users", request_body = MemberChanges, responses((status = OK, body = Member), ApiError))]
#[patch("/admin/users/{id}")]
async fn update_user(
    admin: AdminUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
    changes: ValidJson<MemberChanges>,
) -> ApiResult<Json<Member>> {
    let mut transaction = members::begin_roster_change(&database, &admin).await?;
    let previous = members::lock_member(&mut transaction, &admin, *id).await?;

    members::update_member(&mut transaction, &previous, &changes).await?;
    members::require_administrator(&mut transaction, admin.program_id).await?;
    let action = match (previous.is_active, changes.is_active) {
        (true, Some(false)) => Action::DeactivateUser,
        (false, Some(true)) => Action::ReactivateUser,
        _ => Action::UpdateUser,
    };
    if action == Action::DeactivateUser {
        members::revoke_access(&mut transaction, &[*id]).await?;
    }
    let member = members::get_member(&mut *transaction, &admin, *id).await?;
    if member.is_active && member.email != previous.email {
        invitations::redirect_invitations(&mut transaction, &config, &admin, &[*id]).await?;
    }

    audit::insert_event(&mut transaction, &admin, action, *id).await?;
    transaction.publish_change_to_users(Resource::Users, &[*id]);
    transaction.commit().await?;
    Ok(Json(member))
}
