use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::Notify;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{auth::Keys, config::Config, events::Subscribers};

pub type AppState = Arc<AppContext>;

pub struct AppContext {
    pub config: Config,
    pub pool: PgPool,
    pub keys: Keys,
    pub subscribers: Subscribers,
    /// Wakes this instance's mail worker.
    pub outbox_signal: Notify,
    pub shutdown: CancellationToken,
    /// The tasks that a graceful shutdown waits for.
    pub tasks: TaskTracker,
}
