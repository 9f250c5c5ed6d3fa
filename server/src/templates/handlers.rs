use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, post, put};
use uuid::Uuid;

use super::models::{FormTemplate, TemplateFilter, TemplateRequest};
use super::{queries, rules};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::{Audience, Resource};
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_templates)
        .add_route(create_template)
        .add_route(get_template)
        .add_route(update_template)
        .add_route(archive_template)
        .add_route(restore_template);
}

/// Lists the program's templates, by name.
#[utoipa::path(tag = "templates", params(TemplateFilter, PageQuery), responses((status = OK, body = Page<FormTemplate>), ApiError))]
#[get("/admin/templates")]
async fn list_templates(
    admin: AdminUser,
    database: Data<Database>,
    filter: Query<TemplateFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<FormTemplate>> {
    let page = page.parse()?;
    let is_archived = filter.is_archived.unwrap_or(false);
    let template_ids =
        queries::list_template_ids(&database.pool, admin.program_id, is_archived, &page).await?;
    let templates = queries::find_templates(&database.pool, &template_ids).await?;
    Ok(page.build_page(templates, |template| (template.name.clone(), template.id)))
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
    let template_id =
        queries::insert_template(&mut transaction, admin.program_id, &request, &content).await?;
    commit_template_action(transaction, &admin, Action::CreateTemplate, template_id).await
}

/// Returns a template, archived or not.
#[utoipa::path(tag = "templates", responses((status = OK, body = FormTemplate), ApiError))]
#[get("/admin/templates/{id}")]
async fn get_template(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<FormTemplate>> {
    Ok(Json(queries::get_template(&database.pool, admin.program_id, *id).await?))
}

/// Replaces a template's content for later assignments. An unchanged question keeps its id.
#[utoipa::path(tag = "templates", request_body = TemplateRequest, responses((status = OK, body = FormTemplate), ApiError))]
#[put("/admin/templates/{id}")]
async fn update_template(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<TemplateRequest>,
) -> ApiResult<Json<FormTemplate>> {
    let mut transaction = database.begin().await?;
    let template = queries::lock_template(&mut transaction, admin.program_id, *id).await?;
    rules::validate_edit(&template, &request)?;

    let subcompetencies =
        queries::load_subcompetency_snapshots(&mut *transaction, admin.program_id).await?;
    let mut content = rules::build_template_content(&request, &subcompetencies)?;
    rules::reuse_question_ids(&mut content.questions, &template.questions);

    queries::update_template(&mut transaction, &template, &request, &content).await?;
    commit_template_action(transaction, &admin, Action::UpdateTemplate, *id).await
}

/// Stops new assignments of a template. Existing ones can still be completed.
#[utoipa::path(tag = "templates", responses((status = OK, body = FormTemplate), ApiError))]
#[post("/admin/templates/{id}/archive")]
async fn archive_template(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<FormTemplate>> {
    change_archived_state(&database, &admin, *id, true).await
}

/// Makes an archived template assignable again.
#[utoipa::path(tag = "templates", responses((status = OK, body = FormTemplate), ApiError))]
#[post("/admin/templates/{id}/restore")]
async fn restore_template(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<FormTemplate>> {
    change_archived_state(&database, &admin, *id, false).await
}

async fn change_archived_state(
    database: &Database,
    admin: &AdminUser,
    template_id: Uuid,
    is_archived: bool,
) -> ApiResult<Json<FormTemplate>> {
    let mut transaction = database.begin().await?;
    let template = queries::lock_template(&mut transaction, admin.program_id, template_id).await?;
    if template.is_archived == is_archived {
        return Ok(Json(template));
    }

    queries::set_archived(&mut transaction, template_id, is_archived).await?;
    let action = if is_archived { Action::ArchiveTemplate } else { Action::RestoreTemplate };
    commit_template_action(transaction, admin, action, template_id).await
}

/// Audits `action`, commits, and responds with the template as it now stands.
async fn commit_template_action(
    mut transaction: Transaction,
    admin: &AdminUser,
    action: Action,
    template_id: Uuid,
) -> ApiResult<Json<FormTemplate>> {
    let template = queries::get_template(&mut *transaction, admin.program_id, template_id).await?;
    audit::insert_event(&mut transaction, admin, action, template_id).await?;
    transaction.publish_change(Resource::Templates, Audience::Program(admin.program_id));
    transaction.commit().await?;
    Ok(Json(template))
}
