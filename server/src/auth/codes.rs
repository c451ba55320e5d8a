use std::time::Duration;

use sqlx::PgConnection;

use super::{keys::Keys, rate_limit::RateLimit};
use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

pub const CODE_LIFETIME: Duration = Duration::from_secs(10 * 60);
const MAX_FAILURES_PER_CODE: i32 = 5;

/// Stores the hash of a new code in place of any earlier one, and returns the code.
pub async fn issue_code(
    connection: &mut PgConnection,
    keys: &Keys,
    email: &str,
) -> sqlx::Result<String> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(secs => $3))
         ON CONFLICT (email) DO UPDATE
         SET code_hash = excluded.code_hash, failure_count = 0, expires_at = excluded.expires_at",
        email,
        hash_code(keys, email, &code),
        CODE_LIFETIME.as_secs_f64()
    )
    .execute(connection)
    .await?;
    Ok(code)
}

/// Deletes the code if `guess` matches it, and counts a failure if not. Returns whether it matched.
///
/// `connection` must be in a transaction: the row lock makes concurrent guesses run one at a time.
pub async fn consume_code(
    connection: &mut PgConnection,
    state: &AppState,
    email: &str,
    guess: &str,
) -> ApiResult<bool> {
    let code_hash = sqlx::query_scalar!(
        "SELECT code_hash FROM sign_in_codes
         WHERE email = $1 AND expires_at > now() AND failure_count < $2 FOR UPDATE",
        email,
        MAX_FAILURES_PER_CODE
    )
    .fetch_optional(&mut *connection)
    .await?;
    let failure_limit = RateLimit::for_email_failures(state, email);
    failure_limit.check_capacity(connection).await?;
    let code_hash =
        code_hash.ok_or_else(|| ErrorCode::CodeExpired.with_message("email has no valid code"))?;

    // The client cannot compute keyed hashes, so the timing of this comparison reveals nothing.
    let is_match = code_hash == hash_code(&state.keys, email, guess);
    if is_match {
        sqlx::query!("DELETE FROM sign_in_codes WHERE email = $1", email)
            .execute(connection)
            .await?;
    } else {
        failure_limit.record_event(connection).await?;
        sqlx::query!(
            "UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email = $1",
            email
        )
        .execute(connection)
        .await?;
    }
    Ok(is_match)
}

fn hash_code(keys: &Keys, email: &str, code: &str) -> Vec<u8> {
    keys.compute_hash(&["code", email, code])
}
