use actix_web::web::{Data, Json, Query};
use actix_web::{get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::{FormTemplate, TemplateRequest};
use super::{queries, rules};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::{Audience, Resource};
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_templates).service(create_template);
}

/// Lists the program's templates, by name.
#[utoipa::path(tag = "templates", params(PageQuery), responses((status = OK, body = Page<FormTemplate>), ApiError))]
#[get("/admin/templates")]
async fn list_templates(
    admin: AdminUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<FormTemplate>>> {
    let page = page.parse()?;
    let template_ids = queries::list_template_ids(&database.pool, admin.program_id, &page).await?;
    let templates = queries::find_templates(&database.pool, &template_ids).await?;
    Ok(Json(page.build_page(templates, |template| (template.name.clone(), template.id))))
}

/// Creates a template.
#[utoipa::path(tag = "templates", request_body = TemplateRequest, responses((status = OK, body = FormTemplate), ApiError))]
#[post("/admin/templates")]
async fn create_template(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<TemplateRequest>,
) -> ApiResult<Json<FormTemplate>> {
    let mut transaction = database.begin().await?;
    let subcompetencies =
        queries::load_subcompetency_snapshots(&mut *transaction, admin.program_id).await?;
    let content = rules::build_template_content(&request, &subcompetencies)?;
    let template =
        queries::insert_template(&mut transaction, admin.program_id, &request, &content).await?;

    audit::insert_event(&mut transaction, &admin, Action::CreateTemplate, template.id).await?;
    transaction.publish_change(Resource::Templates, Audience::Program(admin.program_id));
    transaction.commit().await?;
    Ok(Json(template))
}
