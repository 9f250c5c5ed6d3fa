use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;

use super::models::{Task, TaskCounts};
use super::queries;
use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::PageRequest;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Home {
    counts: TaskCounts,
    /// The open task that is due first.
    next_task: Option<Task>,
}

/// Returns everything that the Home screen shows.
#[utoipa::path(tag = "tasks", responses((status = OK, body = Home), ApiError))]
#[get("/home")]
pub async fn get_home(user: CurrentUser, database: Data<Database>) -> ApiResult<Json<Home>> {
    let mut connection = database.pool.acquire().await?;
    let counts = queries::count_tasks(&mut *connection, user.id).await?;

    let first_row = PageRequest { cursor: None, row_limit: 1 };
    let next_task =
        queries::list_open_tasks(&mut *connection, user.id, None, &first_row).await?.pop();

    Ok(Json(Home { counts, next_task }))
}
