mod app;
mod client;
mod database;
mod server;
mod smtp;
mod socket;

use std::time::Duration;

pub use self::{
    app::{TestApp, create_token},
    client::{
        ApiClient, TestUser, compute_sha256, create_bytes, create_send_request, get_header,
        read_error, read_json,
    },
    server::{ServerProcess, create_server_command},
    smtp::{FakeSmtpServer, SmtpMode},
    socket::EventSocket,
};

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

/// Polls until `get_value` returns `Some`.
pub async fn wait_for_value<T>(
    description: &str,
    mut get_value: impl AsyncFnMut() -> Option<T>,
) -> T {
    let mut polls = tokio::time::interval(POLL_INTERVAL);
    let polling = async {
        loop {
            polls.tick().await;
            if let Some(value) = get_value().await {
                return value;
            }
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling)
        .await
        .unwrap_or_else(|_| panic!("timed out waiting for {description}"))
}

pub async fn wait_until(description: &str, mut is_satisfied: impl AsyncFnMut() -> bool) {
    wait_for_value(description, async || is_satisfied().await.then_some(())).await;
}
