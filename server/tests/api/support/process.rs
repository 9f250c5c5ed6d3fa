//! The executable as a second process beside a test's own server.

use std::io::{BufRead, BufReader};
use std::process::{Child, Command, Stdio};

use serde_json::Value;

use super::TestApp;
use super::database::TestDatabase;

pub const EXECUTABLE_PATH: &str = env!("CARGO_BIN_EXE_precepta-server");

/// Killed when dropped.
pub struct ServerProcess {
    child: Child,
    pub base_url: String,
}

impl ServerProcess {
    pub fn start(app: &TestApp, database: &TestDatabase) -> Self {
        Self::start_command(Command::new(EXECUTABLE_PATH).arg("serve"), app, database)
    }

    /// Returns once the server that `command` starts is listening.
    pub fn start_command(command: &mut Command, app: &TestApp, database: &TestDatabase) -> Self {
        let mut child = command
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("WORKER_COUNT", "1")
            .env("DATABASE_URL", database.get_url())
            .env("JWT_SECRET", &app.config.jwt_secret)
            .env("DOCUMENTS_DIRECTORY", &app.config.documents_directory)
            .env("RUST_LOG", "info")
            .env_remove("SMTP_URL")
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();

        let log_entry = BufReader::new(child.stdout.as_mut().unwrap())
            .lines()
            .map(|line| serde_json::from_str::<Value>(&line.unwrap()).unwrap())
            .find(|entry| entry["message"] == "listening")
            .unwrap();
        Self { child, base_url: format!("http://{}", log_entry["address"].as_str().unwrap()) }
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}
