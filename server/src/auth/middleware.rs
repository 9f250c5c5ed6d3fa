use actix_web::HttpMessage;
use actix_web::body::{EitherBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::Data;
use actix_web_httpauth::extractors::bearer::BearerAuth;

use super::AdminUser;
use super::session_loader::SessionLoader;
use super::tokens::TokenKeys;

/// Loads the caller before any extractor runs, so that 401 and 403 never wait for the body.
pub async fn authenticate_request<Body: MessageBody>(
    bearer: Option<BearerAuth>,
    token_keys: Data<TokenKeys>,
    session_loader: Data<SessionLoader>,
    request: ServiceRequest,
    next: Next<Body>,
) -> actix_web::Result<ServiceResponse<EitherBody<Body>>> {
    let session_id = bearer.and_then(|bearer| token_keys.verify_access_token(bearer.token()));
    if let Some(session_id) = session_id {
        match session_loader.find_user(session_id).await {
            Ok(Some(user)) => drop(request.extensions_mut().insert(user)),
            Ok(None) => {}
            Err(error) => return Ok(request.error_response(error).map_into_right_body()),
        }
    }

    if request.path().starts_with("/admin/")
        && let Err(error) = AdminUser::get_from_request(request.request())
    {
        return Ok(request.error_response(error).map_into_right_body());
    }

    Ok(next.call(request).await?.map_into_left_body())
}
