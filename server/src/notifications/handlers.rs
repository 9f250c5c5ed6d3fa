use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, get, post, put};
use uuid::Uuid;

use super::models::{DeviceTokenRequest, Notification, UnreadNotificationCount};
use super::preferences::{self, NotificationPreferences, NotificationToggles};
use super::queries::{self, NotificationSelection};
use crate::auth::CurrentUser;
use crate::changes::{Audience, Resource};
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::validation::ValidJson;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_notifications)
        .add_route(count_unread_notifications)
        .add_route(mark_all_notifications_read)
        .add_route(mark_notification_read)
        .add_route(get_notification_preferences)
        .add_route(save_notification_preferences)
        .add_route(save_device_token);
}

/// Lists the caller's notifications, newest first.
#[utoipa::path(tag = "notifications", params(PageQuery), responses((status = OK, body = Page<Notification>), ApiError))]
#[get("/notifications")]
async fn list_notifications(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Notification>> {
    let page = page.parse()?;
    let notifications = queries::list_notifications(&database.pool, user.id, &page).await?;
    Ok(page.build_page(notifications, |item| (item.created_at, item.id)))
}

/// Counts the caller's unread notifications.
#[utoipa::path(tag = "notifications", responses((status = OK, body = UnreadNotificationCount), ApiError))]
#[get("/notifications/unread-count")]
async fn count_unread_notifications(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<Json<UnreadNotificationCount>> {
    let count = queries::count_unread_notifications(&database.pool, user.id).await?;
    Ok(Json(UnreadNotificationCount { count }))
}

/// Marks all of the caller's notifications as read.
#[utoipa::path(tag = "notifications", responses((status = NO_CONTENT), ApiError))]
#[post("/notifications/read")]
async fn mark_all_notifications_read(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    queries::mark_notifications_read(&mut transaction, user.id, NotificationSelection::All).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Marks a notification as read, with the caller's others about the same record.
#[utoipa::path(tag = "notifications", responses((status = NO_CONTENT), ApiError))]
#[post("/notifications/{id}/read")]
async fn mark_notification_read(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    let record_id = queries::find_record_id(&mut *transaction, user.id, *id)
        .await?
        .ok_or_else(|| ApiError::not_found("notification", *id))?;

    let selection = NotificationSelection::Record(record_id);
    queries::mark_notifications_read(&mut transaction, user.id, selection).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the caller's notification categories and device tokens.
#[utoipa::path(tag = "notifications", responses((status = OK, body = NotificationPreferences), ApiError))]
#[get("/notification-preferences")]
async fn get_notification_preferences(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<Json<NotificationPreferences>> {
    Ok(Json(preferences::get_preferences(&database.pool, user.id).await?))
}

/// Turns each notification category on or off.
#[utoipa::path(tag = "notifications", responses((status = OK, body = NotificationPreferences), ApiError))]
#[put("/notification-preferences")]
async fn save_notification_preferences(
    user: CurrentUser,
    database: Data<Database>,
    request: Json<NotificationToggles>,
) -> ApiResult<Json<NotificationPreferences>> {
    let mut transaction = database.begin().await?;
    preferences::save_toggles(&mut transaction, user.id, &request).await?;
    let saved_preferences = preferences::get_preferences(&mut *transaction, user.id).await?;

    transaction.publish_change(Resource::Notifications, Audience::User(user.id));
    transaction.commit().await?;
    Ok(Json(saved_preferences))
}

/// Stores the push token of the caller's device, until the session ends.
#[utoipa::path(tag = "notifications", request_body = DeviceTokenRequest, responses((status = NO_CONTENT), ApiError))]
#[put("/device-token")]
async fn save_device_token(
    user: CurrentUser,
    database: Data<Database>,
    request: ValidJson<DeviceTokenRequest>,
) -> ApiResult<HttpResponse> {
    preferences::save_device_token(&database.pool, user.session_id, &request.token).await?;
    Ok(HttpResponse::NoContent().finish())
}
