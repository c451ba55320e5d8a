use std::ops::RangeInclusive;

use axum::{
    Json,
    extract::{Path, State},
};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::{AuthenticatedUser, create_unauthorized_error},
    error::{ApiError, ApiResult, ErrorBody, ErrorCode},
    state::AppState,
};

const HANDLE_LENGTH: RangeInclusive<usize> = 3..=20;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_user))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub user_id: Uuid,
    pub handle: String,
}

/// Finds a user by handle, without regard to case.
#[utoipa::path(get, path = "/users/{handle}", tag = "users", security(("bearer" = [])),
    params(("handle" = String, Path)),
    responses(
        (status = 200, description = "The user", body = User),
        (status = 404, description = "`userNotFound`", body = ErrorBody),
    ),
)]
async fn get_user(
    State(state): State<AppState>,
    _user: AuthenticatedUser,
    Path(handle): Path<String>,
) -> ApiResult<Json<User>> {
    let user = find_user_by_handle(&state.pool, &handle).await?;
    user.map(Json).ok_or_else(create_user_not_found_error)
}

pub async fn find_user_by_handle(pool: &PgPool, handle: &str) -> sqlx::Result<Option<User>> {
    if !is_valid_handle(handle) {
        return Ok(None);
    }
    sqlx::query_as!(
        User,
        "SELECT id AS user_id, handle FROM users WHERE lower(handle) = $1",
        handle.to_ascii_lowercase()
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_user_by_id(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Option<User>> {
    sqlx::query_as!(
        User,
        "SELECT id AS user_id, handle FROM users WHERE id = $1",
        user_id
    )
    .fetch_optional(pool)
    .await
}

/// Returns the account of `email`, and whether this call created it.
pub async fn find_or_create_user(
    connection: &mut PgConnection,
    email: &str,
) -> sqlx::Result<(User, bool)> {
    // Repeats only if the random handle is taken.
    loop {
        let existing_user = sqlx::query_as!(
            User,
            "SELECT id AS user_id, handle FROM users WHERE email = $1",
            email
        )
        .fetch_optional(&mut *connection)
        .await?;
        if let Some(user) = existing_user {
            return Ok((user, false));
        }
        let handle = format!("rider_{:07}", rand::random_range(0..10_000_000));
        let created_user = sqlx::query_as!(
            User,
            "INSERT INTO users (email, handle) VALUES ($1, $2)
             ON CONFLICT DO NOTHING RETURNING id AS user_id, handle",
            email,
            handle
        )
        .fetch_optional(&mut *connection)
        .await?;
        if let Some(user) = created_user {
            return Ok((user, true));
        }
    }
}

/// Locks the user's row until the transaction ends, which serialises checks of per-account limits.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        "SELECT id AS user_id, handle FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(create_unauthorized_error)
}

pub fn create_user_not_found_error() -> ApiError {
    ErrorCode::UserNotFound.with_message("No such user")
}

pub fn is_valid_handle(handle: &str) -> bool {
    HANDLE_LENGTH.contains(&handle.len())
        && handle
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || byte == b'_')
}
