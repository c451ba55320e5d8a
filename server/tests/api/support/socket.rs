use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::{ApiClient, TestUser, WAIT_TIMEOUT};

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    pub async fn connect(client: &ApiClient) -> Self {
        Self(
            connect_async(format!("ws://{}/ws", client.address))
                .await
                .unwrap()
                .0,
        )
    }

    /// Connects, authenticates and waits for `ready`.
    pub async fn subscribe(client: &ApiClient, user: &TestUser) -> Self {
        let mut socket = Self::connect(client).await;
        socket.send_token(&user.token).await;
        assert_eq!(socket.receive_message().await, json!({ "type": "ready" }));
        socket
    }

    pub async fn send_token(&mut self, token: &str) {
        let message = json!({ "type": "authenticate", "token": token });
        self.0
            .send(Message::text(message.to_string()))
            .await
            .unwrap();
    }

    pub async fn receive_message(&mut self) -> Value {
        loop {
            if let Message::Text(text) = self.receive_frame().await {
                return serde_json::from_str(&text).unwrap();
            }
        }
    }

    /// Fails if anything but heartbeats precedes the close frame.
    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            match self.receive_frame().await {
                Message::Close(frame) => return frame.unwrap().code.into(),
                Message::Text(text) => assert_eq!(text, r#"{"type":"heartbeat"}"#),
                _ => {}
            }
        }
    }

    async fn receive_frame(&mut self) -> Message {
        timeout(WAIT_TIMEOUT, self.0.next())
            .await
            .unwrap()
            .unwrap()
            .unwrap()
    }
}
