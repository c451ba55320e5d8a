//! Sign-in by emailed code.

mod client_address;
mod codes;
mod extractor;
mod keys;
mod rate_limit;

use std::net::SocketAddr;

use axum::{
    Json,
    extract::{ConnectInfo, State},
    http::{HeaderMap, StatusCode},
};
use chrono::Utc;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::{client_address::resolve_client_network, rate_limit::RateLimit};
pub use self::{
    codes::CODE_LIFETIME,
    extractor::{AuthenticatedUser, authenticate_token, create_unauthorized_error},
    keys::Keys,
};
use crate::{
    error::{ApiResult, ErrorBody, ErrorCode},
    language::Language,
    mail::enqueue_sign_in_mail,
    state::AppState,
    users::find_or_create_user,
};

const MAX_EMAIL_BYTES: usize = 254;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_sign_in_code))
        .routes(routes!(verify_sign_in_code))
}

#[derive(Deserialize, ToSchema)]
struct SignInCodeRequest {
    /// Trimmed and lower-cased by the server.
    email: String,
    language: Language,
}

#[derive(Deserialize, ToSchema)]
struct VerifyCodeRequest {
    email: String,
    /// The six digits from the mail.
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInResponse {
    /// A bearer token, valid for 90 days.
    token: String,
    user_id: Uuid,
    handle: String,
    /// Whether this sign-in created the account, whose handle is then a random one.
    is_new_account: bool,
}

/// Mails a sign-in code, valid for 10 minutes, which replaces any earlier one.
///
/// The response is the same for a new and a known address.
#[utoipa::path(post, path = "/auth/code", tag = "auth", responses(
    (status = 204, description = "The mail is queued"),
    (status = 400, description = "`invalidEmail`", body = ErrorBody),
    (status = 429, description = "`tooManyCodeRequests`", body = ErrorBody,
        headers(("Retry-After" = u32, description = "Seconds"))),
))]
async fn request_sign_in_code(
    State(state): State<AppState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    headers: HeaderMap,
    Json(request): Json<SignInCodeRequest>,
) -> ApiResult<StatusCode> {
    let email = normalize_email(&request.email)?;
    let client = resolve_client_network(peer.ip(), &headers, &state.config.trusted_proxies);

    let mut transaction = state.pool.begin().await?;
    RateLimit::for_client_sends(&state, client)
        .record_event(&mut transaction)
        .await?;
    RateLimit::for_email_sends(&state, &email)
        .record_event(&mut transaction)
        .await?;
    let code = codes::issue_code(&mut transaction, &state.keys, &email).await?;
    enqueue_sign_in_mail(&mut transaction, &email, request.language, &code).await?;
    transaction.commit().await?;

    state.outbox_signal.notify_one();
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges a sign-in code for a token, and creates the account on first use.
#[utoipa::path(post, path = "/auth/verify", tag = "auth", responses(
    (status = 200, description = "Signed in", body = SignInResponse),
    (status = 400, body = ErrorBody, description = "`invalidEmail`; `incorrectCode`; `codeExpired`: \
        the code has expired, was used, or was ended by five wrong guesses"),
    (status = 429, description = "`tooManyAttempts`", body = ErrorBody,
        headers(("Retry-After" = u32, description = "Seconds"))),
))]
async fn verify_sign_in_code(
    State(state): State<AppState>,
    Json(request): Json<VerifyCodeRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let email = normalize_email(&request.email)?;

    let mut transaction = state.pool.begin().await?;
    if !codes::consume_code(&mut transaction, &state, &email, request.code.trim()).await? {
        // The failure counts must persist.
        transaction.commit().await?;
        return Err(ErrorCode::IncorrectCode.with_message("code is incorrect"));
    }
    let (user, is_new_account) = find_or_create_user(&mut transaction, &email).await?;
    transaction.commit().await?;

    Ok(Json(SignInResponse {
        token: state.keys.issue_token(user.user_id, Utc::now())?,
        user_id: user.user_id,
        handle: user.handle,
        is_new_account,
    }))
}

fn normalize_email(text: &str) -> ApiResult<String> {
    let email = text.trim().to_lowercase();
    // A quoted local part is another spelling of a mailbox, which would get limits of its own.
    if email.len() > MAX_EMAIL_BYTES
        || email.contains('"')
        || email.parse::<lettre::Address>().is_err()
    {
        return Err(ErrorCode::InvalidEmail.with_message("email is not a valid address"));
    }
    Ok(email)
}
