//! Loads the sessions of concurrent requests in one query.
//!
//! Nothing is cached: a request's query is always sent after the request arrived, so a sign-out or
//! a role change applies to the next request.

use tokio::sync::{mpsc, oneshot};
use uuid::Uuid;

use super::{CurrentUser, sessions};
use crate::database::Pool;
use crate::error::{ApiError, ApiResult};

const MAX_BATCH_SIZE: usize = 64;

struct Lookup {
    session_id: Uuid,
    result_sender: oneshot::Sender<ApiResult<Option<CurrentUser>>>,
}

pub struct SessionLoader(mpsc::UnboundedSender<Lookup>);

impl SessionLoader {
    /// Spawns the loader's task, which ends when the loader is dropped.
    pub fn spawn(pool: Pool) -> Self {
        let (sender, mut receiver) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            let mut lookups = Vec::new();
            while receiver.recv_many(&mut lookups, MAX_BATCH_SIZE).await > 0 {
                // Spawned, so that a query on a dead connection does not hold up later requests.
                tokio::spawn(run_lookups(pool.clone(), std::mem::take(&mut lookups)));
            }
        });
        Self(sender)
    }

    /// Loads the user with their current roles, unless the session ended or the user is inactive.
    pub async fn find_user(&self, session_id: Uuid) -> ApiResult<Option<CurrentUser>> {
        let (result_sender, result_receiver) = oneshot::channel();
        self.0.send(Lookup { session_id, result_sender }).map_err(ApiError::internal)?;
        result_receiver.await.map_err(ApiError::internal)?
    }
}

async fn run_lookups(pool: Pool, mut lookups: Vec<Lookup>) {
    let session_ids: Vec<_> = lookups.iter().map(|lookup| lookup.session_id).collect();
    let users = tokio::select! {
        users = sessions::list_session_users(&pool, &session_ids) => users,
        // Dropping the query releases its connection, which an outage would otherwise hold forever.
        () = wait_until_cancelled(&mut lookups) => return,
    };

    for Lookup { session_id, result_sender } in lookups {
        let result = match &users {
            Ok(users) => Ok(users.iter().find(|user| user.session_id == session_id).cloned()),
            Err(error) => Err(error.clone()),
        };
        // Fails only if the request was cancelled.
        let _ = result_sender.send(result);
    }
}

async fn wait_until_cancelled(lookups: &mut [Lookup]) {
    for lookup in lookups {
        lookup.result_sender.closed().await;
    }
}
