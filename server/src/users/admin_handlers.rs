use actix_web::post;
use actix_web::web::{Data, Json};
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::{CreatedUser, NewUser};
use super::queries;
use crate::audit::{self, Action};
use crate::auth::{AdminUser, setup_codes};
use crate::changes::{Audience, Resource};
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::validation::ValidJson;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_user);
}

/// Adds a person to the caller's program.
#[utoipa::path(tag = "users", request_body = NewUser, responses((status = OK, body = CreatedUser), ApiError))]
#[post("/admin/users")]
async fn create_user(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<NewUser>,
) -> ApiResult<Json<CreatedUser>> {
    let mut transaction = database.begin().await?;
    let user = queries::insert_user(&mut transaction, admin.program_id, &request).await?;
    let setup_code = setup_codes::issue_setup_code(&mut transaction, user.id).await?;

    audit::insert_event(&mut transaction, &admin, Action::CreateUser, user.id).await?;
    transaction.publish_change(Resource::Users, Audience::Program(admin.program_id));
    transaction.commit().await?;
    Ok(Json(CreatedUser { user, setup_code }))
}
