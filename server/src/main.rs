use std::process::ExitCode;

use anyhow::Context;
use clap::{Parser, Subcommand};
use precepta_server::config::Config;
use precepta_server::programs::{self, AccountName, NewInstitution, NewProgram};
use precepta_server::{database, http};
use sqlx::{Connection, PgConnection};
use tracing_appender::non_blocking::NonBlockingBuilder;
use tracing_subscriber::EnvFilter;

/// Faster than glibc's allocator, which also keeps Argon2's 19 MiB blocks in every thread's arena.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

const LOG_BUFFER_LINE_COUNT: usize = 16_384;

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    /// PostgreSQL address, such as postgres://user:password@host/precepta
    #[arg(long, env, global = true, hide_env_values = true)]
    database_url: Option<String>,

    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Create the database if it is missing, and apply the migrations
    Migrate,
    /// Serve the API
    Serve(Config),
    /// Create an institution
    CreateInstitution(NewInstitution),
    /// Create a program and its first administrator, and print their setup code
    CreateProgram(NewProgram),
    /// Clear a user's password, end their sessions, and print a new setup code
    ResetPassword(AccountName),
    /// Print the OpenAPI document
    PrintOpenapi,
}

#[actix_web::main]
async fn main() -> ExitCode {
    match run_command(Arguments::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(arguments: Arguments) -> anyhow::Result<()> {
    let database_url = arguments.database_url.context("DATABASE_URL is not set");

    match arguments.command {
        Command::Migrate => {
            database::migrate_database(&database_url?)
                .await
                .context("cannot migrate the database at DATABASE_URL")?;
        }
        Command::Serve(config) => serve_api(&database_url?, config).await?,
        Command::CreateInstitution(institution) => {
            let mut connection = open_connection(&database_url?).await?;
            programs::create_institution(&mut connection, &institution).await?;
            println!("Created institution {}", institution.code);
        }
        Command::CreateProgram(program) => {
            let mut connection = open_connection(&database_url?).await?;
            let setup_code = programs::create_program(&mut connection, &program).await?;
            println!("Setup code for {}:\n{setup_code}", program.admin_username);
        }
        Command::ResetPassword(account) => {
            let mut connection = open_connection(&database_url?).await?;
            let setup_code = programs::reset_password(&mut connection, &account).await?;
            println!("Setup code for {}:\n{setup_code}", account.username);
        }
        Command::PrintOpenapi => {
            println!("{}", http::routes::build_openapi_document().to_pretty_json()?);
        }
    }
    Ok(())
}

async fn open_connection(database_url: &str) -> anyhow::Result<PgConnection> {
    PgConnection::connect(database_url).await.context("cannot connect to DATABASE_URL")
}

async fn serve_api(database_url: &str, config: Config) -> anyhow::Result<()> {
    let (log_writer, _flush_guard) = NonBlockingBuilder::default()
        .buffered_lines_limit(LOG_BUFFER_LINE_COUNT)
        .finish(std::io::stdout());
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("info"));
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_env_filter(log_filter)
        .with_writer(log_writer)
        .init();

    let database_options = database_url.parse().context("DATABASE_URL is not a PostgreSQL URL")?;
    let running = http::start_server(database_options, config).await?;
    tracing::info!(address = %running.address, "listening");
    Ok(running.server.await?)
}
