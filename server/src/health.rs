use actix_web::web::Data;
use actix_web::{HttpResponse, get, head};

use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(get_health).add_route(head_health);
}

/// Answers 200 when the database answers.
#[utoipa::path(tag = "health", security(()), responses((status = OK), ApiError))]
#[get("/health")]
async fn get_health(database: Data<Database>) -> ApiResult<HttpResponse> {
    check_database(&database).await
}

/// Answers 200 when the database answers. The app uses it to detect a connection.
#[utoipa::path(tag = "health", security(()), responses((status = OK), (status = SERVICE_UNAVAILABLE)))]
#[head("/health")]
async fn head_health(database: Data<Database>) -> ApiResult<HttpResponse> {
    check_database(&database).await
}

async fn check_database(database: &Database) -> ApiResult<HttpResponse> {
    sqlx::query_scalar!("SELECT 1").fetch_one(&database.pool).await?;
    Ok(HttpResponse::Ok().finish())
}
