use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, get};

use super::connection::Connection;
use super::hub::Hub;
use crate::auth::tokens::TokenKeys;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;

/// A client sends nothing larger than its access token.
const MAX_FRAME_BYTES: usize = 4 * 1024;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(open_live_socket);
}

/// Upgrades to the WebSocket of live updates. The client authenticates in its first message.
#[utoipa::path(tag = "live", security(()), responses((status = SWITCHING_PROTOCOLS), ApiError))]
#[get("/live")]
async fn open_live_socket(
    request: HttpRequest,
    payload: Payload,
    database: Data<Database>,
    token_keys: Data<TokenKeys>,
    hub: Data<Hub>,
) -> ApiResult<HttpResponse> {
    let (response, session, frames) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::malformed_request(error.to_string()))?;

    let frames = frames.max_frame_size(MAX_FRAME_BYTES);
    let connection = Connection::new(session, frames, database.pool.clone());
    actix_web::rt::spawn(connection.run(hub.into_inner(), token_keys.into_inner()));
    Ok(response)
}
