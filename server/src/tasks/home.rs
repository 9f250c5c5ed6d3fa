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
use crate::schedules::{ScheduleEntry, load_today};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Home {
    counts: TaskCounts,
    /// The open task that is due first.
    next_task: Option<Task>,
    /// The entries that touch today's date in the program's time zone.
    today_schedule: Vec<ScheduleEntry>,
    /// A conference of the caller's program that they can check in to now.
    open_check_in: Option<ScheduleEntry>,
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

    let today = load_today(&mut connection, &user).await?;

    Ok(Json(Home {
        counts,
        next_task,
        today_schedule: today.entries,
        open_check_in: today.open_check_in,
    }))
}
