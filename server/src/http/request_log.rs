use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

use crate::auth::CurrentUser;

/// Logs the route pattern and not the URL, whose path and query can hold tokens and search text.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let response = next.call(request).await?;

    let request = response.request();
    let user_id = CurrentUser::get_from_request(request).ok().map(|user| user.id);
    tracing::info!(
        method = request.method().as_str(),
        route = request.match_pattern(),
        status = response.status().as_u16(),
        duration_us = started_at.elapsed().as_micros() as u64,
        user_id = user_id.map(tracing::field::display),
        "request"
    );
    Ok(response)
}
