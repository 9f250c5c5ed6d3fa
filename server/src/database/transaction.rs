//! Transactions that publish their change events on commit.

use std::ops::{Deref, DerefMut};

use sqlx::{Executor, PgConnection};
use uuid::Uuid;

use super::pool::{Pool, PooledConnection};
use crate::changes::{Audience, ChangeEvent, ChangeSender, Resource};

/// Dereferences to its `PgConnection`, and rolls back when dropped.
pub struct Transaction {
    connection: PooledConnection,
    events: Vec<ChangeEvent>,
    change_sender: ChangeSender,
}

impl Transaction {
    pub(super) async fn begin(pool: &Pool, change_sender: ChangeSender) -> sqlx::Result<Self> {
        let mut connection = pool.acquire().await?;
        connection.begin_transaction().await?;
        Ok(Self { connection, events: Vec::new(), change_sender })
    }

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

    pub async fn commit(mut self) -> sqlx::Result<()> {
        self.connection.execute("COMMIT").await?;
        self.connection.return_to_pool();

        for event in self.events {
            // The publisher is gone only during shutdown, when the sockets close too.
            let _ = self.change_sender.send(event);
        }
        Ok(())
    }

    pub async fn rollback(mut self) -> sqlx::Result<()> {
        self.connection.execute("ROLLBACK").await?;
        self.connection.return_to_pool();
        Ok(())
    }
}

impl Deref for Transaction {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.connection
    }
}

impl DerefMut for Transaction {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.connection
    }
}
