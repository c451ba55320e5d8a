use std::{convert::Infallible, time::Duration};

use axum::{
    extract::{
        State, WebSocketUpgrade,
        ws::{CloseFrame, Message, WebSocket, close_code},
    },
    response::Response,
};
use tokio::{
    sync::broadcast::Receiver,
    time::{Instant, MissedTickBehavior, interval_at, timeout},
};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{ClientMessage, ServerMessage};
use crate::{auth::authenticate_token, state::AppState};

const MAX_MESSAGE_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_UNANSWERED_PINGS: u32 = 2;
const CLOSE_UNAUTHORIZED: u16 = 4401;
const CLOSE_TIMEOUT: u16 = 4408;

/// A step that fails gives the code to close the socket with.
type SocketResult<T> = Result<T, u16>;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_event_socket))
}

/// Opens the WebSocket that pushes inbox events.
///
/// The client sends one `ClientMessage` with its token, then receives `ServerMessage`s. Close code
/// 4401 means the same as HTTP 401; after any other code, reconnect.
#[utoipa::path(get, path = "/ws", tag = "inbox", responses(
    (status = 101, description = "Switched to WebSocket"),
))]
async fn open_event_socket(State(state): State<AppState>, upgrade: WebSocketUpgrade) -> Response {
    upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| {
            state
                .tasks
                .clone()
                .track_future(serve_socket(state, socket))
        })
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let code = match state
        .shutdown
        .run_until_cancelled(run_subscription(&state, &mut socket))
        .await
    {
        Some(Err(code)) => code,
        None => close_code::RESTART,
    };
    // Fails if the client has already gone.
    let _ = send_frame(
        &mut socket,
        Message::Close(Some(CloseFrame {
            code,
            reason: "".into(),
        })),
    )
    .await;
}

async fn run_subscription(state: &AppState, socket: &mut WebSocket) -> SocketResult<Infallible> {
    let token = timeout(AUTHENTICATION_TIMEOUT, receive_token(socket))
        .await
        .map_err(|_| CLOSE_TIMEOUT)??;
    let user_id = authenticate_socket(state, &token).await?;

    let mut events = state.subscribers.subscribe(user_id);
    let result = push_events(state, socket, &token, &mut events).await;
    state.subscribers.unsubscribe(user_id, events);
    result
}

async fn receive_token(socket: &mut WebSocket) -> SocketResult<String> {
    loop {
        match socket.recv().await {
            Some(Ok(Message::Text(text))) => {
                let ClientMessage::Authenticate { token } =
                    serde_json::from_str(&text).map_err(|_| close_code::POLICY)?;
                return Ok(token);
            }
            Some(Ok(Message::Ping(_) | Message::Pong(_))) => {}
            _ => return Err(close_code::POLICY),
        }
    }
}

async fn authenticate_socket(state: &AppState, token: &str) -> SocketResult<Uuid> {
    match authenticate_token(state, token).await {
        Ok(user) => Ok(user.id),
        Err(error) if error.is_unauthorized() => Err(CLOSE_UNAUTHORIZED),
        Err(_) => Err(close_code::ERROR),
    }
}

async fn push_events(
    state: &AppState,
    socket: &mut WebSocket,
    token: &str,
    events: &mut Receiver<ServerMessage>,
) -> SocketResult<Infallible> {
    let period = state.config.heartbeat_interval;
    let mut heartbeats = interval_at(Instant::now() + period, period);
    heartbeats.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut unanswered_ping_count = 0;

    send_message(socket, &ServerMessage::Ready).await?;
    loop {
        tokio::select! {
            // Receiving fails when this socket has lagged and missed events.
            event = events.recv() => send_message(socket, &event.unwrap_or(ServerMessage::Resync)).await?,
            frame = socket.recv() => match frame {
                Some(Ok(_)) => unanswered_ping_count = 0,
                _ => return Err(close_code::NORMAL),
            },
            _ = heartbeats.tick() => {
                if unanswered_ping_count >= MAX_UNANSWERED_PINGS {
                    return Err(CLOSE_TIMEOUT);
                }
                // The token may have expired, or its account may have been deleted.
                authenticate_socket(state, token).await?;
                // JavaScript cannot observe pings, so the client gets a message as well.
                send_message(socket, &ServerMessage::Heartbeat).await?;
                send_frame(socket, Message::Ping(Default::default())).await?;
                unanswered_ping_count += 1;
            }
        }
    }
}

async fn send_message(socket: &mut WebSocket, message: &ServerMessage) -> SocketResult<()> {
    let text = serde_json::to_string(message).map_err(|_| close_code::ERROR)?;
    send_frame(socket, Message::text(text)).await
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> SocketResult<()> {
    timeout(SEND_TIMEOUT, socket.send(frame))
        .await
        .map_err(|_| CLOSE_TIMEOUT)?
        .map_err(|_| close_code::ERROR)
}
