use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool, postgres::PgListener};
use uuid::Uuid;

use super::ServerMessage;
use crate::{error::ApiResult, state::AppState};

const CHANNEL: &str = "inbox_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Deserialize, Serialize)]
struct Event {
    user_id: Uuid,
    message: ServerMessage,
}

/// Sends `message` to the user's sockets on every instance when the transaction commits.
pub async fn publish_event(
    connection: &mut PgConnection,
    user_id: Uuid,
    message: ServerMessage,
) -> ApiResult<()> {
    let payload = serde_json::to_string(&Event { user_id, message })?;
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    // `forward_events` reconnects, so that it can announce the gap once it is listening again.
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

/// Passes notifications to this instance's sockets until shutdown.
pub async fn forward_events(state: AppState, mut listener: PgListener) {
    let forwarding = async {
        loop {
            forward_until_disconnected(&state, listener).await;
            tracing::warn!("the notification listener lost its connection");
            listener = reconnect_listener(&state.pool).await;
            state.subscribers.send_to_all(&ServerMessage::Resync);
        }
    };
    state.shutdown.run_until_cancelled(forwarding).await;
}

async fn forward_until_disconnected(state: &AppState, mut listener: PgListener) {
    while let Ok(Some(notification)) = listener.try_recv().await {
        match serde_json::from_str::<Event>(notification.payload()) {
            Ok(event) => state.subscribers.send_to_user(event.user_id, event.message),
            Err(error) => tracing::warn!(%error, "ignoring a malformed notification"),
        }
    }
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot reconnect the notification listener"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}
