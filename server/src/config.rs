//! Settings, read from the environment and validated at start.

use std::{
    fmt::Display,
    net::{IpAddr, SocketAddr},
    num::{NonZeroU16, NonZeroU32},
    path::PathBuf,
    str::FromStr,
    time::Duration,
};

use anyhow::{Context, Result, anyhow, ensure};
use axum::http::{HeaderValue, Uri};
use ipnet::IpNet;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use tower_http::cors::AllowOrigin;

const MIN_SECRET_KEY_BYTES: usize = 32;
/// The notification listener and the mail worker can each hold a connection for a long time.
const MIN_DATABASE_CONNECTIONS: u32 = 3;

/// Does not implement `Debug`, because it holds secrets.
pub struct Config {
    pub listen_address: SocketAddr,
    pub database: PgConnectOptions,
    pub database_max_connections: u32,
    pub secret_key: String,
    pub smtp_url: String,
    pub mail_from: Mailbox,
    pub media_directory: PathBuf,
    pub firmware_directory: Option<PathBuf>,
    pub cors_origins: AllowOrigin,
    pub trusted_proxies: Vec<IpNet>,
    pub codes_per_client_per_hour: NonZeroU32,
    pub heartbeat_interval: Duration,
}

impl Config {
    pub fn from_environment() -> Result<Self> {
        let heartbeat_interval_s: NonZeroU16 = read_or_default("HEARTBEAT_INTERVAL_S", "25")?;
        let config = Self {
            listen_address: read_or_default("LISTEN_ADDRESS", "127.0.0.1:8787")?,
            database: read_required("DATABASE_URL")?,
            database_max_connections: read_or_default("DATABASE_MAX_CONNECTIONS", "10")?,
            secret_key: read_required("SECRET_KEY")?,
            smtp_url: read_required("SMTP_URL")?,
            mail_from: read_required("MAIL_FROM")?,
            media_directory: read_required("MEDIA_DIRECTORY")?,
            firmware_directory: read_variable("FIRMWARE_DIRECTORY").map(PathBuf::from),
            cors_origins: read_origins("CORS_ORIGINS")?,
            trusted_proxies: read_list("TRUSTED_PROXIES", parse_network)?,
            codes_per_client_per_hour: read_or_default("CODES_PER_CLIENT_PER_HOUR", "60")?,
            heartbeat_interval: Duration::from_secs(heartbeat_interval_s.get().into()),
        };
        ensure!(
            config.secret_key.len() >= MIN_SECRET_KEY_BYTES,
            "SECRET_KEY must be at least {MIN_SECRET_KEY_BYTES} bytes long"
        );
        ensure!(
            config.database_max_connections >= MIN_DATABASE_CONNECTIONS,
            "DATABASE_MAX_CONNECTIONS must be at least {MIN_DATABASE_CONNECTIONS}"
        );
        if let Some(directory) = &config.firmware_directory {
            ensure!(
                directory.is_dir(),
                "FIRMWARE_DIRECTORY {directory:?} is not a directory"
            );
        }
        Ok(config)
    }
}

fn read_variable(name: &str) -> Option<String> {
    std::env::var(name).ok().filter(|value| !value.is_empty())
}

fn read_required<T: FromStr<Err: Display>>(name: &str) -> Result<T> {
    parse_value(
        name,
        &read_variable(name).with_context(|| format!("{name} is not set"))?,
    )
}

fn read_or_default<T: FromStr<Err: Display>>(name: &str, default: &str) -> Result<T> {
    parse_value(name, read_variable(name).as_deref().unwrap_or(default))
}

fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

fn read_list<T>(name: &str, parse_entry: fn(&str) -> Result<T>) -> Result<Vec<T>> {
    read_variable(name)
        .unwrap_or_default()
        .split(',')
        .map(str::trim)
        .filter(|entry| !entry.is_empty())
        .map(|entry| {
            parse_entry(entry).with_context(|| format!("{name} has an invalid entry {entry:?}"))
        })
        .collect()
}

fn read_origins(name: &str) -> Result<AllowOrigin> {
    if read_variable(name).as_deref() == Some("*") {
        return Ok(AllowOrigin::any());
    }
    Ok(read_list(name, parse_origin)?.into())
}

fn parse_origin(text: &str) -> Result<HeaderValue> {
    let uri: Uri = text.parse()?;
    let origin = uri
        .scheme()
        .zip(uri.authority())
        .map(|(scheme, host)| format!("{scheme}://{host}"));
    ensure!(
        origin.as_deref() == Some(text),
        "expected scheme://host[:port] without a path"
    );
    Ok(text.parse()?)
}

fn parse_network(text: &str) -> Result<IpNet> {
    Ok(text
        .parse::<IpAddr>()
        .map(IpNet::from)
        .or_else(|_| text.parse())?)
}
