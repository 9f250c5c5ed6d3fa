//! Connection pools, and transactions that publish their change events on commit.

use std::ops::{Deref, DerefMut};
use std::time::Duration;

use sqlx::migrate::{MigrateDatabase, Migrator};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool, Postgres};
use uuid::Uuid;

use crate::changes::{Audience, ChangeEvent, ChangeSender, Resource};

pub static MIGRATOR: Migrator = sqlx::migrate!();

/// Keeps the 503 of a database outage under three seconds.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);

/// A connection in constant use skips the ping, which would cost a round trip per query.
const IDLE_DURATION_BEFORE_PING: Duration = Duration::from_secs(1);

/// Creates the database at `database_url` if it is missing, and applies the migrations.
pub async fn migrate_database(database_url: &str) -> anyhow::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }

    let mut connection = PgConnection::connect(database_url).await?;
    MIGRATOR.run(&mut connection).await?;
    Ok(connection.close().await?)
}

/// Creates a pool that connects on first use.
pub fn create_pool(options: PgConnectOptions, max_connections: u32) -> PgPool {
    PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > IDLE_DURATION_BEFORE_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options)
}

#[derive(Clone)]
pub struct Database {
    pub pool: PgPool,
    change_sender: ChangeSender,
}

impl Database {
    pub fn new(pool: PgPool, change_sender: ChangeSender) -> Self {
        Self { pool, change_sender }
    }

    /// Until the transaction ends, run every query on it: a second acquire can exhaust the pool.
    pub async fn begin(&self) -> sqlx::Result<Transaction> {
        Ok(Transaction {
            inner: self.pool.begin().await?,
            events: Vec::new(),
            change_sender: self.change_sender.clone(),
        })
    }
}

/// Dereferences to its `PgConnection`, and rolls back when dropped.
pub struct Transaction {
    inner: sqlx::Transaction<'static, Postgres>,
    events: Vec<ChangeEvent>,
    change_sender: ChangeSender,
}

impl Transaction {
    /// Tells `audience` that `resource` changed, if this transaction commits.
    pub fn publish_change(&mut self, resource: Resource, audience: Audience) {
        self.events.push(ChangeEvent { resource, audience });
    }

    pub fn publish_change_to_users(&mut self, resource: Resource, user_ids: &[Uuid]) {
        for user_id in user_ids {
            self.publish_change(resource, Audience::User(*user_id));
        }
    }

    /// For records that their owner and the administrators of `program_id` can read.
    pub fn publish_owned_change(&mut self, resource: Resource, owner_id: Uuid, program_id: Uuid) {
        let excluded_user_id = Some(owner_id);
        self.publish_change(resource, Audience::User(owner_id));
        self.publish_change(resource, Audience::Administrators { program_id, excluded_user_id });
    }

    pub async fn commit(self) -> sqlx::Result<()> {
        self.inner.commit().await?;

        for event in self.events {
            // The publisher is gone only during shutdown, when the sockets close too.
            let _ = self.change_sender.send(event);
        }
        Ok(())
    }

    pub async fn rollback(self) -> sqlx::Result<()> {
        self.inner.rollback().await
    }
}

impl Deref for Transaction {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.inner
    }
}

impl DerefMut for Transaction {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.inner
    }
}

/// Tells whether `error` is a violation of the constraint or unique index `constraint_name`.
pub fn is_constraint_violation(error: &sqlx::Error, constraint_name: &str) -> bool {
    error.as_database_error().and_then(|cause| cause.constraint()) == Some(constraint_name)
}
