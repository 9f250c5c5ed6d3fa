//! Feeds the hub from PostgreSQL's `NOTIFY` channels, through which all processes share events.

use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sqlx::Executor;
use sqlx::postgres::{PgConnectOptions, PgListener, PgNotification, PgPoolOptions};
use tokio::time::{sleep, timeout};

use super::hub::Hub;
use crate::changes::CHANGE_CHANNEL;
use crate::database::ACQUIRE_TIMEOUT;

/// Database triggers send the id of each session whose sockets must close.
const SESSION_CHANNEL: &str = "precepta_sessions";

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const IDLE_DURATION_BEFORE_PROBE: Duration = Duration::from_secs(30);
const QUERY_TIMEOUT: Duration = Duration::from_secs(10);

/// Returns at once. The listener connects, and reconnects, in the background.
pub fn start_hub(database_options: PgConnectOptions) -> Arc<Hub> {
    let hub = Arc::new(Hub::default());
    tokio::spawn(run_listener(hub.clone(), database_options));
    hub
}

async fn run_listener(hub: Arc<Hub>, database_options: PgConnectOptions) {
    loop {
        let Err(error) = forward_events(&hub, database_options.clone()).await;
        tracing::warn!(%error, "live updates are interrupted");
        hub.mark_interrupted();
        sleep(RECONNECT_DELAY).await;
    }
}

async fn forward_events(
    hub: &Hub,
    database_options: PgConnectOptions,
) -> anyhow::Result<Infallible> {
    // `PgListener` takes its one connection only from SQLx's own pool.
    let pool =
        PgPoolOptions::new().acquire_timeout(ACQUIRE_TIMEOUT).connect_lazy_with(database_options);
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    timeout(QUERY_TIMEOUT, listener.listen_all([CHANGE_CHANNEL, SESSION_CHANNEL])).await??;
    hub.mark_listening();

    loop {
        let Ok(received) = timeout(IDLE_DURATION_BEFORE_PROBE, listener.try_recv()).await else {
            // A connection that was dropped without a reset looks the same as an idle one.
            timeout(QUERY_TIMEOUT, listener.execute("SELECT 1")).await??;
            continue;
        };

        let notification = received?.context("the database connection was lost")?;
        if let Err(error) = route_notification(hub, &notification) {
            tracing::warn!(%error, channel = notification.channel(), "payload is not readable");
        }
    }
}

fn route_notification(hub: &Hub, notification: &PgNotification) -> anyhow::Result<()> {
    match notification.channel() {
        SESSION_CHANNEL => hub.close_session(notification.payload().parse()?),
        _ => hub.route_change(serde_json::from_str(notification.payload())?),
    }
    Ok(())
}
