use std::io::IsTerminal;

use kerbline_server::{config::Config, server::run_server};
use tracing_subscriber::EnvFilter;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let log_filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,kerbline_server=info,tower_http=info"));
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_ansi(std::io::stdout().is_terminal())
        .init();

    run_server(Config::from_environment()?).await
}
