//! Counters in PostgreSQL over a one-hour window that starts at the first event.

use axum::http::header;
use ipnet::IpNet;
use sqlx::PgConnection;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

const MAX_SENDS_PER_EMAIL: i64 = 10;
const MAX_FAILURES_PER_EMAIL: i64 = 10;

pub struct RateLimit {
    key_hash: Vec<u8>,
    max_event_count: i64,
    error_code: ErrorCode,
}

impl RateLimit {
    pub fn for_client_sends(state: &AppState, client: IpNet) -> Self {
        Self {
            key_hash: state
                .keys
                .compute_hash(&["client sends", &client.to_string()]),
            max_event_count: state.config.codes_per_client_per_hour.get().into(),
            error_code: ErrorCode::TooManyCodeRequests,
        }
    }

    pub fn for_email_sends(state: &AppState, email: &str) -> Self {
        Self {
            key_hash: state.keys.compute_hash(&["email sends", email]),
            max_event_count: MAX_SENDS_PER_EMAIL,
            error_code: ErrorCode::TooManyCodeRequests,
        }
    }

    pub fn for_email_failures(state: &AppState, email: &str) -> Self {
        Self {
            key_hash: state.keys.compute_hash(&["email failures", email]),
            max_event_count: MAX_FAILURES_PER_EMAIL,
            error_code: ErrorCode::TooManyAttempts,
        }
    }

    /// Counts one event, and fails if that exceeds the limit.
    pub async fn record_event(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let window = sqlx::query!(
            r#"INSERT INTO rate_limits AS r (key_hash, event_count, expires_at)
               VALUES ($1, 1, now() + interval '1 hour')
               ON CONFLICT (key_hash) DO UPDATE SET
                   event_count = CASE WHEN r.expires_at > now() THEN r.event_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN r.expires_at > now() THEN r.expires_at ELSE excluded.expires_at END
               RETURNING event_count, ceil(extract(epoch FROM expires_at - now()))::int AS "remaining_s!""#,
            self.key_hash
        )
        .fetch_one(connection)
        .await?;
        if i64::from(window.event_count) > self.max_event_count {
            return Err(self.create_error(window.remaining_s));
        }
        Ok(())
    }

    /// Fails if the limit has been reached, without counting an event.
    pub async fn check_capacity(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let remaining_s = sqlx::query_scalar!(
            r#"SELECT ceil(extract(epoch FROM expires_at - now()))::int AS "remaining_s!" FROM rate_limits
               WHERE key_hash = $1 AND expires_at > now() AND event_count >= $2::bigint"#,
            self.key_hash,
            self.max_event_count
        )
        .fetch_optional(connection)
        .await?;
        remaining_s.map_or(Ok(()), |remaining_s| Err(self.create_error(remaining_s)))
    }

    fn create_error(&self, remaining_s: i32) -> ApiError {
        let message = format!(
            "The limit of {} per hour is reached; retry in {remaining_s} s",
            self.max_event_count
        );
        self.error_code
            .with_message(message)
            .with_header(header::RETRY_AFTER, remaining_s)
    }
}
