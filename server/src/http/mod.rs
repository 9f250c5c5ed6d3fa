//! The HTTP server: its workers, middleware and routes.

mod database_probe;
mod framework_errors;
mod request_log;
mod route_registry;
pub mod routes;
mod shutdown;

use std::net::{SocketAddr, TcpListener};
use std::time::Duration;

use actix_cors::Cors;
use actix_web::dev::Server;
use actix_web::http::header;
use actix_web::middleware::{Condition, DefaultHeaders, from_fn};
use actix_web::web::Data;
use actix_web::{App, HttpServer};
use anyhow::Context;
use sqlx::postgres::PgConnectOptions;
use tokio::net::TcpSocket;

use self::database_probe::{DatabaseProbe, fail_during_outage};
pub use self::route_registry::RouteRegistry;
use crate::auth::middleware::authenticate_request;
use crate::auth::session_loader::SessionLoader;
use crate::auth::tokens::TokenKeys;
use crate::config::Config;
use crate::database::{Database, Pool};
use crate::logs::NameCache;
use crate::{changes, jobs, live};

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 10;
const BACKGROUND_CONNECTION_COUNT: u32 = 4;
const MAX_DEFAULT_WORKER_COUNT: u32 = 8;
const LISTEN_BACKLOG: u32 = 2048;
const PREFLIGHT_MAX_AGE_SECONDS: usize = 7200;

/// Longer than clients and proxies keep an idle connection, so that none reuses one as it closes.
const KEEP_ALIVE_DURATION: Duration = Duration::from_secs(330);

pub struct RunningServer {
    pub address: SocketAddr,
    /// Serves while it is awaited, and completes after a graceful shutdown.
    pub server: Server,
}

pub async fn start_server(
    database_options: PgConnectOptions,
    mut config: Config,
) -> anyhow::Result<RunningServer> {
    config.validate()?;

    let listener = bind_listener(config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let address = listener.local_addr()?;
    config.bind_address = address;

    let core_count = std::thread::available_parallelism()?.get() as u32;
    let worker_count = config.worker_count.unwrap_or(core_count.min(MAX_DEFAULT_WORKER_COUNT));
    let connections_per_worker = (config.database_max_connections / worker_count).max(1);

    let background_pool = Pool::new(database_options.clone(), BACKGROUND_CONNECTION_COUNT);
    let change_sender = changes::spawn_publisher(background_pool.clone());
    let live_hub = Data::from(live::start_hub(database_options.clone()));
    jobs::start_scheduler(Database::new(background_pool, change_sender.clone()), &config).await?;

    let database_probe = Data::new(DatabaseProbe::new(database_options.clone()));
    let token_keys = Data::new(TokenKeys::new(&config.jwt_secret)?);
    let name_cache = Data::new(NameCache::default());
    let config = Data::new(config);

    let closing_hub = live_hub.clone();
    let shutdown_signal = async move {
        shutdown::wait_for_stop_signal().await;
        // A graceful shutdown waits for open connections, and a socket never ends by itself.
        closing_hub.mark_interrupted();
    };

    let server = HttpServer::new(move || {
        // A pool per worker keeps each connection's I/O on the thread that uses it.
        let pool = Pool::new(database_options.clone(), connections_per_worker);
        let origins = &config.cors_allowed_origins;

        App::new()
            .app_data(Data::new(SessionLoader::spawn(pool.clone())))
            .app_data(Data::new(Database::new(pool, change_sender.clone())))
            .app_data(database_probe.clone())
            .app_data(token_keys.clone())
            .app_data(name_cache.clone())
            .app_data(config.clone())
            .app_data(live_hub.clone())
            .configure(framework_errors::configure_error_handlers)
            .configure(routes::register_routes)
            .wrap(from_fn(authenticate_request))
            .wrap(from_fn(fail_during_outage))
            .wrap(build_default_headers())
            .wrap(Condition::new(!origins.is_empty(), build_cors(origins)))
            .wrap(from_fn(request_log::log_request))
    })
    .workers(worker_count as usize)
    .keep_alive(KEEP_ALIVE_DURATION)
    .shutdown_signal(shutdown_signal)
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .listen(listener)?
    .run();

    Ok(RunningServer { address, server })
}

/// The standard library's backlog of 128 drops connections when a full auditorium checks in.
fn bind_listener(address: SocketAddr) -> std::io::Result<TcpListener> {
    let socket = if address.is_ipv4() { TcpSocket::new_v4()? } else { TcpSocket::new_v6()? };
    socket.set_reuseaddr(true)?;
    socket.set_nodelay(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)?.into_std()
}

fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

fn build_cors(allowed_origins: &[String]) -> Cors {
    let allowed_origins = allowed_origins.to_vec();
    Cors::default()
        .allowed_origin_fn(move |origin, _| {
            allowed_origins.iter().any(|allowed| origin == allowed.trim())
        })
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
        .max_age(PREFLIGHT_MAX_AGE_SECONDS)
}
