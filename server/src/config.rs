//! Settings of the `serve` command, read from flags or environment variables.

use std::net::SocketAddr;
use std::path::PathBuf;

const MIN_JWT_SECRET_BYTES: usize = 32;

#[derive(Clone, clap::Args)]
pub struct Config {
    /// Key that signs access tokens, at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// Address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Address at which users reach the server [default: derived from the bind address]
    #[arg(long, env)]
    pub public_url: Option<String>,

    /// Directory of uploaded documents, shared by all server processes
    #[arg(long, env, default_value = "documents")]
    pub documents_directory: PathBuf,

    /// Mail server, such as smtps://user:password@host; without it no mail is sent
    #[arg(long, env, hide_env_values = true, requires = "mail_from")]
    pub smtp_url: Option<String>,

    /// Sender of all mail
    #[arg(long, env)]
    pub mail_from: Option<String>,

    /// Comma-separated browser origins that may call the API
    #[arg(long, env, value_delimiter = ',')]
    pub cors_allowed_origins: Vec<String>,

    /// Database connections for requests, divided among the worker threads
    #[arg(long, env, default_value_t = 24)]
    pub database_max_connections: u32,

    /// HTTP worker threads [default: the number of CPU cores, at most 8]
    #[arg(long, env, value_parser = clap::value_parser!(u32).range(1..))]
    pub worker_count: Option<u32>,
}

impl Config {
    pub fn validate(&self) -> anyhow::Result<()> {
        anyhow::ensure!(
            self.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET has {} bytes; at least {MIN_JWT_SECRET_BYTES} are required",
            self.jwt_secret.len()
        );
        Ok(())
    }

    /// Returns the server's external base URL, without a trailing slash.
    pub fn get_public_url(&self) -> String {
        match &self.public_url {
            Some(url) => url.trim_end_matches('/').to_owned(),
            None => format!("http://{}", self.bind_address),
        }
    }
}
