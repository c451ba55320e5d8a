//! Start-up and graceful shutdown.

use std::{net::SocketAddr, sync::Arc, time::Duration};

use anyhow::{Context, Result};
use axum::serve::ListenerExt;
use tokio::net::TcpListener;

use crate::{
    auth::Keys,
    config::Config,
    database::connect_database,
    events::{connect_listener, forward_events},
    jobs::start_scheduler,
    mail::{Mailer, run_mail_worker},
    router::create_router,
    state::AppContext,
};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves until SIGINT or SIGTERM.
pub async fn run_server(config: Config) -> Result<()> {
    let mailer = Mailer::new(&config)?;
    tokio::fs::create_dir_all(&config.media_directory)
        .await
        .with_context(|| format!("cannot create MEDIA_DIRECTORY {:?}", config.media_directory))?;
    let state = Arc::new(AppContext {
        pool: connect_database(&config).await?,
        keys: Keys::new(&config.secret_key)?,
        config,
        subscribers: Default::default(),
        outbox_signal: Default::default(),
        shutdown: Default::default(),
        tasks: Default::default(),
    });
    let listen_address = state.config.listen_address;
    let listener = TcpListener::bind(listen_address)
        .await
        .with_context(|| format!("cannot bind LISTEN_ADDRESS {listen_address}"))?;
    let shutdown_signal = register_shutdown_signal()?;

    let event_listener = connect_listener(&state.pool).await?;
    state
        .tasks
        .spawn(forward_events(state.clone(), event_listener));
    state.tasks.spawn(run_mail_worker(state.clone(), mailer));
    let mut scheduler = start_scheduler(&state).await?;

    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = create_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    let http_server = axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
    state.tasks.spawn(http_server.into_future());

    shutdown_signal.await;
    tracing::info!("shutting down");
    state.shutdown.cancel();
    scheduler.shutdown().await?;
    state.tasks.close();
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, state.tasks.wait())
        .await
        .is_err()
    {
        tracing::warn!("tasks were still running after {SHUTDOWN_TIMEOUT:?}");
    }
    Ok(())
}

#[cfg(unix)]
fn register_shutdown_signal() -> Result<impl Future> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

#[cfg(not(unix))]
fn register_shutdown_signal() -> Result<impl Future> {
    Ok(tokio::signal::ctrl_c())
}
