//! Fails the requests that wait on a database that has stopped answering.
//!
//! A cut network leaves connections open, so their queries would wait forever. A fixed deadline
//! would also end healthy long requests, such as imports; a slow request probes the database instead.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::Data;
use sqlx::postgres::PgConnectOptions;
use tokio::time::{sleep, timeout};

use crate::database::Pool;
use crate::error::ApiError;

const PROBE_INTERVAL: Duration = Duration::from_millis(700);
const PROBE_TIMEOUT: Duration = Duration::from_secs(2);

/// Has a connection of its own, so that a busy pool does not look like an outage.
pub struct DatabaseProbe(Pool);

impl DatabaseProbe {
    pub fn new(options: PgConnectOptions) -> Self {
        Self(Pool::new(options, 1))
    }

    async fn wait_for_outage(&self) -> ApiError {
        loop {
            sleep(PROBE_INTERVAL).await;
            match timeout(PROBE_TIMEOUT, sqlx::query_scalar!("SELECT 1").fetch_one(&self.0)).await {
                Err(_) | Ok(Err(sqlx::Error::PoolTimedOut)) => {
                    return ApiError::service_unavailable("database", "the probe timed out");
                }
                Ok(_) => {}
            }
        }
    }
}

pub async fn fail_during_outage(
    probe: Data<DatabaseProbe>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    tokio::select! {
        response = next.call(request) => response,
        error = probe.wait_for_outage() => Err(error.into()),
    }
}
