use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A JSON text message from the client on `/ws`.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ClientMessage {
    /// The first message, due within 10 s.
    Authenticate { token: String },
}

/// A JSON text message from the server on `/ws`.
#[derive(Clone, Deserialize, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ServerMessage {
    /// The token is accepted and events follow. Fetch the inbox and the account now.
    Ready,
    /// A session has arrived.
    #[serde(rename_all = "camelCase")]
    InboxItemAdded {
        item_id: Uuid,
        sender_handle: String,
    },
    /// An item was accepted or declined, or its sender's account was deleted.
    #[serde(rename_all = "camelCase")]
    InboxItemRemoved { item_id: Uuid },
    /// The handle has changed. Fetch the account again.
    AccountUpdated,
    /// Events may have been lost. Fetch the inbox and the account again.
    Resync,
    /// Sent every 25 s by default, and needs no reply. Reconnect when heartbeats stop.
    Heartbeat,
}
