use axum::{
    extract::FromRequestParts,
    http::{HeaderValue, header, request::Parts},
};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// The existing account that the request's bearer token names.
pub struct AuthenticatedUser {
    pub id: Uuid,
}

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let (_, token) = parts
            .headers
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.split_once(' '))
            .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Bearer"))
            .ok_or_else(create_unauthorized_error)?;
        authenticate_token(state, token).await
    }
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<AuthenticatedUser> {
    let user_id = state
        .keys
        .verify_token(token)
        .ok_or_else(create_unauthorized_error)?;
    sqlx::query_as!(
        AuthenticatedUser,
        "SELECT id FROM users WHERE id = $1",
        user_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_unauthorized_error)
}

pub fn create_unauthorized_error() -> ApiError {
    ErrorCode::Unauthorized
        .with_message("The bearer token is missing, invalid or expired")
        .with_header(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"))
}
