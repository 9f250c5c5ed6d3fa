//! One socket, from its authentication to its close. While idle, it makes no database query.

use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use actix_ws::{Closed, Message, MessageStream, ProtocolError, Session};
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};
use uuid::Uuid;

use super::hub::{Hub, Subscription};
use super::protocol::{ClientMessage, CloseCause, ServerMessage};
use crate::auth::sessions::list_session_users;
use crate::auth::tokens::TokenKeys;
use crate::changes::Resource;
use crate::database::Pool;
use crate::notifications::list_notifications;
use crate::pagination::PageRequest;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const CLIENT_IDLE_TIMEOUT: Duration = Duration::from_secs(60);

/// Older notifications are not pushed; they are in the list.
const RECENT_NOTIFICATION_COUNT: i64 = 20;

pub struct Connection {
    session: Session,
    frames: MessageStream,
    pool: Pool,
    last_frame_at: Instant,
    recent_notification_ids: Vec<Uuid>,
}

impl Connection {
    pub fn new(session: Session, frames: MessageStream, pool: Pool) -> Self {
        let last_frame_at = Instant::now();
        Self { session, frames, pool, last_frame_at, recent_notification_ids: Vec::new() }
    }

    pub async fn run(mut self, hub: Arc<Hub>, token_keys: Arc<TokenKeys>) {
        let Err(cause) = self.serve_client(hub, &token_keys).await;
        // If the close frame cannot be sent, dropping the session ends the connection.
        let _ = complete_send(self.session.close(Some(cause.into()))).await;
    }

    async fn serve_client(
        &mut self,
        hub: Arc<Hub>,
        token_keys: &TokenKeys,
    ) -> Result<Infallible, CloseCause> {
        // Boxing keeps the large futures of database queries out of every idle socket's task.
        let authentication = Box::pin(self.authenticate_client(hub, token_keys));
        let (user_id, subscription) = timeout(AUTHENTICATION_TIMEOUT, authentication)
            .await
            .map_err(|_| CloseCause::Timeout)??;
        self.send_message(ServerMessage::Ready).await?;
        Box::pin(self.send_new_notifications(user_id)).await?;

        let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            tokio::select! {
                frame = self.frames.recv() => self.handle_frame(frame).await?,
                _ = heartbeat.tick() => self.send_heartbeat().await?,
                resources = subscription.receive_changes() => {
                    Box::pin(self.send_changes(user_id, resources?)).await?;
                }
            }
        }
    }

    async fn authenticate_client(
        &mut self,
        hub: Arc<Hub>,
        token_keys: &TokenKeys,
    ) -> Result<(Uuid, Subscription), CloseCause> {
        let Some(Ok(Message::Text(text))) = self.frames.recv().await else {
            return Err(CloseCause::ProtocolViolation);
        };
        let ClientMessage::Authenticate { access_token } =
            serde_json::from_str(&text).map_err(|_| CloseCause::ProtocolViolation)?;
        let session_id =
            token_keys.verify_access_token(&access_token).ok_or(CloseCause::Unauthenticated)?;

        // Subscribing first leaves no moment in which the session could end unnoticed.
        let mut subscription = Subscription::new(hub.clone(), session_id);
        hub.wait_until_listening().await;
        let user = list_session_users(&self.pool, &[session_id])
            .await
            .map_err(|_| CloseCause::Interrupted)?
            .pop()
            .ok_or(CloseCause::Unauthenticated)?;

        subscription.join_audiences(&user);
        Ok((user.id, subscription))
    }

    async fn handle_frame(
        &mut self,
        frame: Option<Result<Message, ProtocolError>>,
    ) -> Result<(), CloseCause> {
        self.last_frame_at = Instant::now();

        match frame {
            Some(Ok(Message::Ping(payload))) => complete_send(self.session.pong(&payload)).await,
            Some(Ok(Message::Pong(_))) => Ok(()),
            Some(Ok(Message::Close(_))) | None => Err(CloseCause::ClientClosed),
            Some(_) => Err(CloseCause::ProtocolViolation),
        }
    }

    async fn send_heartbeat(&mut self) -> Result<(), CloseCause> {
        if self.last_frame_at.elapsed() > CLIENT_IDLE_TIMEOUT {
            return Err(CloseCause::Timeout);
        }

        complete_send(self.session.ping(b"")).await?;
        self.send_message(ServerMessage::Heartbeat).await
    }

    async fn send_changes(
        &mut self,
        user_id: Uuid,
        resources: Vec<Resource>,
    ) -> Result<(), CloseCause> {
        let has_notification_change = resources.contains(&Resource::Notifications);
        self.send_message(ServerMessage::Changes { resources }).await?;

        if has_notification_change {
            self.send_new_notifications(user_id).await?;
        }
        Ok(())
    }

    /// Compares ids and not times, because notifications can commit out of `created_at` order.
    async fn send_new_notifications(&mut self, user_id: Uuid) -> Result<(), CloseCause> {
        let page = PageRequest { cursor: None, row_limit: RECENT_NOTIFICATION_COUNT };
        let mut items = list_notifications(&self.pool, user_id, &page)
            .await
            .map_err(|_| CloseCause::Interrupted)?;

        let recent_ids = items.iter().map(|item| item.id).collect();
        let previous_ids = std::mem::replace(&mut self.recent_notification_ids, recent_ids);
        items.retain(|item| item.read_at.is_none() && !previous_ids.contains(&item.id));

        if items.is_empty() {
            return Ok(());
        }
        self.send_message(ServerMessage::Notifications { items }).await
    }

    async fn send_message(&mut self, message: ServerMessage) -> Result<(), CloseCause> {
        complete_send(self.session.text(serde_json::json!(message).to_string())).await
    }
}

async fn complete_send(send: impl Future<Output = Result<(), Closed>>) -> Result<(), CloseCause> {
    let result = timeout(SEND_TIMEOUT, send).await.map_err(|_| CloseCause::Timeout)?;
    result.map_err(|Closed| CloseCause::ClientClosed)
}
