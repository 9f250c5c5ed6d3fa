//! The socket's messages, each a JSON text frame, and its close codes.

use actix_ws::{CloseCode, CloseReason};
use serde::{Deserialize, Serialize};

use crate::changes::Resource;
use crate::notifications::Notification;

const UNAUTHENTICATED_CLOSE_CODE: u16 = 4401;

#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "snake_case", rename_all_fields = "camelCase")]
pub enum ClientMessage {
    Authenticate { access_token: String },
}

#[derive(Serialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerMessage {
    /// From here on, no change is missed while the socket stays open.
    Ready,
    Changes {
        resources: Vec<Resource>,
    },
    Notifications {
        items: Vec<Notification>,
    },
    /// For clients, which cannot observe ping frames.
    Heartbeat,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum CloseCause {
    ClientClosed,
    ProtocolViolation,
    Timeout,
    /// The token is not valid, its session ended, or its user's access changed.
    Unauthenticated,
    /// Changes may be missed: the database is unavailable, or the process is stopping.
    Interrupted,
}

impl From<CloseCause> for CloseReason {
    fn from(cause: CloseCause) -> Self {
        Self::from(match cause {
            CloseCause::ClientClosed => CloseCode::Normal,
            CloseCause::ProtocolViolation => CloseCode::Policy,
            CloseCause::Timeout => CloseCode::Away,
            CloseCause::Unauthenticated => CloseCode::Other(UNAUTHENTICATED_CLOSE_CODE),
            CloseCause::Interrupted => CloseCode::Restart,
        })
    }
}
