use actix_web::get;
use actix_web::web::{Data, Query};

use super::models::{Task, TaskFilter, TaskStatus};
use super::queries;
use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};

/// Lists the caller's open tasks by due date, or their completed ones newest first.
#[utoipa::path(tag = "tasks", params(TaskFilter, PageQuery), responses((status = OK, body = Page<Task>), ApiError))]
#[get("/tasks")]
pub async fn list_tasks(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<TaskFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Task>> {
    let page = page.parse()?;
    let pool = &database.pool;

    let tasks = match filter.status.unwrap_or_default() {
        TaskStatus::Open => {
            queries::list_open_tasks(pool, user.id, filter.task_type, &page).await?
        }
        TaskStatus::Completed => {
            queries::list_completed_tasks(pool, user.id, filter.task_type, &page).await?
        }
    };
    Ok(page.build_page(tasks, |task| (task.completed_at.unwrap_or(task.due_at), task.id)))
}
