//! How users list and download documents.

use actix_files::NamedFile;
use actix_web::http::header::{
    CONTENT_RANGE, Charset, ContentDisposition, DispositionParam, DispositionType, ExtendedValue,
};
use actix_web::web::{Data, Path, Query};
use actix_web::{HttpRequest, HttpResponse, get};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::models::{ConferenceHandouts, Document};
use super::{queries, storage};
use crate::auth::CurrentUser;
use crate::config::Config;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::users::directory::authorize_record_owner;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_portfolio_documents)
        .add_route(list_conference_handouts)
        .add_route(list_upcoming_handouts)
        .add_route(download_document);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct PortfolioFilter {
    /// The portfolio's owner; the caller by default.
    user_id: Option<Uuid>,
}

/// Lists a portfolio, newest first.
#[utoipa::path(
    tag = "documents",
    params(PortfolioFilter, PageQuery),
    responses((status = OK, body = Page<Document>), ApiError)
)]
#[get("/documents")]
async fn list_portfolio_documents(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<PortfolioFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Document>> {
    let owner_id = filter.user_id.unwrap_or(user.id);
    authorize_record_owner(&database.pool, &user, owner_id).await?;

    Ok(queries::list_portfolio(&database.pool, owner_id, &page.parse()?).await?)
}

/// Lists a conference's handouts in upload order.
#[utoipa::path(
    tag = "documents",
    params(PageQuery),
    responses((status = OK, body = Page<Document>), ApiError)
)]
#[get("/conferences/{id}/handouts")]
async fn list_conference_handouts(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    page: Query<PageQuery>,
) -> ApiResult<Page<Document>> {
    queries::load_conference_program_id(&database.pool, &user, *id).await?;

    Ok(queries::list_handouts(&database.pool, *id, &page.parse()?).await?)
}

/// Lists the handouts of each of the program's conferences from a day ago to a week ahead.
#[utoipa::path(
    tag = "documents",
    params(PageQuery),
    responses((status = OK, body = Page<ConferenceHandouts>), ApiError)
)]
#[get("/upcoming-handouts")]
async fn list_upcoming_handouts(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<ConferenceHandouts>> {
    let page = page.parse()?;
    Ok(queries::list_upcoming_handouts(&database.pool, user.program_id, &page).await?)
}

/// Sends a document's content, with the type that was verified at upload.
#[utoipa::path(
    tag = "documents",
    responses((status = OK, description = "The file", content_type = "*/*"), ApiError)
)]
#[get("/documents/{id}/content")]
async fn download_document(
    user: CurrentUser,
    database: Data<Database>,
    config: Data<Config>,
    id: Path<Uuid>,
    request: HttpRequest,
) -> ApiResult<HttpResponse> {
    let document =
        queries::load_readable_document(&mut *database.pool.acquire().await?, &user, *id).await?;

    let path = storage::get_file_path(&config, document.id);
    let file = storage::run_blocking(|| NamedFile::open(path)).await?;
    let response = file
        .set_content_type(document.mime_type.parse().map_err(ApiError::internal)?)
        .set_content_disposition(build_content_disposition(&document.name))
        .into_response(&request);
    Ok(add_error_body(response))
}

/// actix-files refuses a `Range` or a precondition with the file's headers and no body.
fn add_error_body(response: HttpResponse) -> HttpResponse {
    if !response.status().is_client_error() {
        return response;
    }

    let mut refusal = HttpResponse::build(response.status());
    if let Some(content_range) = response.headers().get(CONTENT_RANGE) {
        refusal.insert_header((CONTENT_RANGE, content_range));
    }
    refusal.json(ApiError::malformed_request(
        "Range, If-Match or If-Unmodified-Since is invalid or does not match the document",
    ))
}

/// `filename` is an ASCII approximation, for clients that ignore the encoded `filename*`.
fn build_content_disposition(name: &str) -> ContentDisposition {
    let is_unsafe =
        |character: char| !character.is_ascii_alphanumeric() && !" .-".contains(character);
    let encoded_name = ExtendedValue {
        charset: Charset::Ext("UTF-8".to_owned()),
        language_tag: None,
        value: name.into(),
    };

    ContentDisposition {
        disposition: DispositionType::Attachment,
        parameters: vec![
            DispositionParam::Filename(name.replace(is_unsafe, "_")),
            DispositionParam::FilenameExt(encoded_name),
        ],
    }
}
