//! Migrations, and the handle through which handlers and jobs reach PostgreSQL.

mod executor;
mod pool;
mod transaction;

use sqlx::migrate::{MigrateDatabase, Migrator};
use sqlx::{Connection, PgConnection, Postgres};

pub use self::pool::{ACQUIRE_TIMEOUT, Pool};
pub use self::transaction::Transaction;
use crate::changes::ChangeSender;

pub static MIGRATOR: Migrator = sqlx::migrate!();

/// Creates the database at `database_url` if it is missing, and applies the migrations.
pub async fn migrate_database(database_url: &str) -> anyhow::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }

    let mut connection = PgConnection::connect(database_url).await?;
    MIGRATOR.run(&mut connection).await?;
    Ok(connection.close().await?)
}

#[derive(Clone)]
pub struct Database {
    pub pool: Pool,
    change_sender: ChangeSender,
}

impl Database {
    pub fn new(pool: Pool, change_sender: ChangeSender) -> Self {
        Self { pool, change_sender }
    }

    /// Until the transaction ends, run every query on it: a second acquire can exhaust the pool.
    pub async fn begin(&self) -> sqlx::Result<Transaction> {
        Transaction::begin(&self.pool, self.change_sender.clone()).await
    }
}

/// Tells whether `error` is a violation of the constraint or unique index `constraint_name`.
pub fn is_constraint_violation(error: &sqlx::Error, constraint_name: &str) -> bool {
    error.as_database_error().and_then(|cause| cause.constraint()) == Some(constraint_name)
}
