use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, get, post};
use uuid::Uuid;

use super::delivery::deliver_message;
use super::models::{
    MarkThreadReadRequest, Message, NewMessage, NewThread, Thread, ThreadFilter, ThreadSummary,
};
use super::queries;
use crate::audit::{self, Action};
use crate::auth::{AdminUser, CurrentUser};
use crate::changes::Resource;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::notifications::{NotificationSelection, mark_notifications_read};
use crate::pagination::{Page, PageQuery};
use crate::users::directory::resolve_people;
use crate::validation::{ValidJson, check_field, require};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(create_thread)
        .add_route(list_threads)
        .add_route(get_thread)
        .add_route(list_thread_messages)
        .add_route(reply_to_thread)
        .add_route(mark_thread_read);
}

/// Starts a thread with people of the caller's institution.
#[utoipa::path(tag = "messages", request_body = NewThread, responses((status = OK, body = Thread), ApiError))]
#[post("/admin/threads")]
async fn create_thread(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<NewThread>,
) -> ApiResult<Json<Thread>> {
    let mut transaction = database.begin().await?;
    let people = resolve_people(&mut *transaction, &admin, "toIds", &request.to_ids).await?;
    let recipient_ids: Vec<Uuid> =
        people.iter().map(|person| person.id).filter(|id| *id != admin.id).collect();
    check_field("toIds", require(!recipient_ids.is_empty(), "Choose someone other than yourself"))?;

    let is_new =
        queries::insert_thread(&mut transaction, admin.id, &request, &recipient_ids).await?;
    let thread = queries::get_thread(&mut transaction, &admin, request.id).await?;
    if thread.author_id != admin.id {
        return Err(build_id_in_use_error(request.id));
    }

    if is_new {
        let message = NewMessage { id: Uuid::new_v4(), body: request.0.body, to_id: None };
        deliver_message(&mut transaction, &admin, &thread, &message).await?;
        audit::insert_event(&mut transaction, &admin, Action::CreateThread, thread.id).await?;
    }
    transaction.commit().await?;
    Ok(Json(thread))
}

/// Lists the caller's threads, most recently active first.
#[utoipa::path(tag = "messages", params(ThreadFilter, PageQuery), responses((status = OK, body = Page<ThreadSummary>), ApiError))]
#[get("/threads")]
async fn list_threads(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<ThreadFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<ThreadSummary>> {
    let page = page.parse()?;
    let is_unread_only = filter.is_unread_only.unwrap_or_default();
    let threads = queries::list_threads(&database.pool, user.id, is_unread_only, &page).await?;
    Ok(page.build_page(threads, |thread| (thread.last_sent_at, thread.id)))
}

/// Returns a thread that the caller started or received.
#[utoipa::path(tag = "messages", responses((status = OK, body = Thread), ApiError))]
#[get("/threads/{id}")]
async fn get_thread(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<Thread>> {
    let mut connection = database.pool.acquire().await?;
    Ok(Json(queries::get_thread(&mut connection, &user, *id).await?))
}

/// Lists the messages of a thread that the caller sent or received, newest first.
#[utoipa::path(tag = "messages", params(PageQuery), responses((status = OK, body = Page<Message>), ApiError))]
#[get("/threads/{id}/messages")]
async fn list_thread_messages(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Message>> {
    let page = page.parse()?;
    let mut connection = database.pool.acquire().await?;
    let thread = queries::get_thread(&mut connection, &user, *id).await?;
    let messages =
        queries::list_messages(&mut *connection, user.id, thread.id, None, &page).await?;
    Ok(page.build_page(messages, |message| (message.sent_at, message.id)))
}

/// Sends a reply. That of a recipient goes to the thread's author only.
#[utoipa::path(tag = "messages", request_body = NewMessage, responses((status = OK, body = Message), ApiError))]
#[post("/threads/{id}/messages")]
async fn reply_to_thread(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: ValidJson<NewMessage>,
) -> ApiResult<Json<Message>> {
    let mut transaction = database.begin().await?;
    let thread = queries::get_thread(&mut transaction, &user, *id).await?;

    deliver_message(&mut transaction, &user, &thread, &request).await?;
    let message = queries::find_sent_message(&mut *transaction, user.id, thread.id, request.id)
        .await?
        .ok_or_else(|| build_id_in_use_error(request.id))?;
    transaction.commit().await?;
    Ok(Json(message))
}

/// Marks the thread's messages up to `lastMessageId`, and its notifications, as read.
#[utoipa::path(tag = "messages", responses((status = NO_CONTENT), ApiError))]
#[post("/threads/{id}/read")]
async fn mark_thread_read(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: Json<MarkThreadReadRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    let thread = queries::get_thread(&mut transaction, &user, *id).await?;

    let sender_ids =
        queries::mark_messages_read(&mut transaction, user.id, thread.id, request.last_message_id)
            .await?;
    if !sender_ids.is_empty() {
        let selection = NotificationSelection::Record(thread.id);
        mark_notifications_read(&mut transaction, user.id, selection).await?;
        transaction.publish_change_to_users(Resource::Messages, &sender_ids);
        transaction.publish_change_to_users(Resource::Messages, &[user.id]);
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

fn build_id_in_use_error(id: Uuid) -> ApiError {
    ApiError::validation_failed(
        "id",
        "This message couldn’t be sent",
        format!("id {id} belongs to another sender or thread"),
    )
}
