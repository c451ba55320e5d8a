use std::time::Duration;

use anyhow::Context;
use sqlx::{Connection, PgConnection, PgPool, postgres::PgPoolOptions};

use crate::config::Config;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection that was in use more recently than this is not pinged, which saves a round trip.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

/// Applies pending migrations and returns the connection pool.
pub async fn connect_database(config: &Config) -> anyhow::Result<PgPool> {
    // A pool retries until its timeout and hides the cause; a single connection reports it.
    let mut connection = PgConnection::connect_with(&config.database)
        .await
        .context("cannot connect to the database in DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(config.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(config.database.clone()))
}
