use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::TestUser;

pub const UNAUTHENTICATED_CODE: u16 = 4401;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn open(base_url: &str, first_message: Value) -> Self {
        let url = format!("{}/live", base_url.replacen("http", "ws", 1));
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream.send(Message::text(first_message.to_string())).await.unwrap();
        Self(stream)
    }

    pub async fn open_with_token(base_url: &str, access_token: &str) -> Self {
        Self::open(base_url, json!({ "type": "authenticate", "accessToken": access_token })).await
    }

    /// Returns once the server has answered `ready`.
    pub async fn connect(base_url: &str, user: &TestUser) -> Self {
        let mut socket = Self::open_with_token(base_url, &user.access_token).await;
        socket.receive_message("ready").await;
        socket
    }

    /// Skips messages of other types.
    pub async fn receive_message(&mut self, message_type: &str) -> Value {
        self.find_frame(|frame| {
            let message: Value = serde_json::from_str(frame.to_text().ok()?).ok()?;
            (message["type"] == message_type).then_some(message)
        })
        .await
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        self.find_frame(|frame| match frame {
            Message::Close(close_frame) => Some(close_frame?.code.into()),
            _ => None,
        })
        .await
    }

    async fn find_frame<T>(&mut self, convert_frame: impl Fn(Message) -> Option<T>) -> T {
        let search = async {
            loop {
                let frame = self.0.next().await.expect("the socket closed").unwrap();
                if let Some(value) = convert_frame(frame) {
                    return value;
                }
            }
        };
        timeout(WAIT_TIMEOUT, search).await.unwrap()
    }
}
