use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, post, put};
use uuid::Uuid;

use super::subcompetencies::{self, Subcompetency, SubcompetencyRequest};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_subcompetencies)
        .add_route(create_subcompetency)
        .add_route(update_subcompetency);
}

/// Lists the program's subcompetencies in entry order, archived ones included.
#[utoipa::path(tag = "milestones", params(PageQuery), responses((status = OK, body = Page<Subcompetency>), ApiError))]
#[get("/admin/subcompetencies")]
async fn list_subcompetencies(
    admin: AdminUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Subcompetency>> {
    let page = page.parse()?;
    let rows =
        subcompetencies::list_subcompetency_page(&database.pool, admin.program_id, &page).await?;
    Ok(page.build_page(rows, |subcompetency| subcompetency.sort_order))
}

/// Creates a subcompetency.
#[utoipa::path(tag = "milestones", request_body = SubcompetencyRequest, responses((status = OK, body = Subcompetency), ApiError))]
#[post("/admin/subcompetencies")]
async fn create_subcompetency(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<SubcompetencyRequest>,
) -> ApiResult<Json<Subcompetency>> {
    let mut transaction = database.begin().await?;
    let subcompetency =
        subcompetencies::insert_subcompetency(&mut transaction, admin.program_id, &request).await?;
    commit_subcompetency(transaction, &admin, Action::CreateSubcompetency, subcompetency).await
}

/// Edits, archives or restores a subcompetency. Existing evaluations keep its previous text.
#[utoipa::path(tag = "milestones", request_body = SubcompetencyRequest, responses((status = OK, body = Subcompetency), ApiError))]
#[put("/admin/subcompetencies/{id}")]
async fn update_subcompetency(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<SubcompetencyRequest>,
) -> ApiResult<Json<Subcompetency>> {
    let mut transaction = database.begin().await?;
    let subcompetency =
        subcompetencies::update_subcompetency(&mut transaction, admin.program_id, *id, &request)
            .await?;
    commit_subcompetency(transaction, &admin, Action::UpdateSubcompetency, subcompetency).await
}

async fn commit_subcompetency(
    mut transaction: Transaction,
    admin: &AdminUser,
    action: Action,
    subcompetency: Subcompetency,
) -> ApiResult<Json<Subcompetency>> {
    subcompetencies::propagate_subcompetency_changes(&mut transaction, admin.program_id).await?;
    audit::insert_event(&mut transaction, admin, action, subcompetency.id).await?;
    transaction.commit().await?;
    Ok(Json(subcompetency))
}
