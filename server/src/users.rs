use std::ops::RangeInclusive;

use axum::{
    Json,
    extract::{Path, State},
    http::StatusCode,
};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::{AuthenticatedUser, create_unauthorized_error},
    error::{ApiResult, ErrorBody, ErrorCode},
    events::{ServerMessage, publish_event},
    media::remove_files,
    state::AppState,
};

const HANDLE_LENGTH: RangeInclusive<usize> = 3..=20;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(update_account, delete_account))
        .routes(routes!(get_user))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub user_id: Uuid,
    pub handle: String,
}

#[derive(Deserialize, ToSchema)]
struct UpdateAccountRequest {
    /// Unique without regard to case.
    #[schema(pattern = "^[A-Za-z0-9_]{3,20}$")]
    handle: String,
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
    Ok(Json(find_user_by_handle(&state.pool, &handle).await?))
}

/// Changes the account's handle.
#[utoipa::path(patch, path = "/me", tag = "users", security(("bearer" = [])), responses(
    (status = 200, description = "The updated account", body = User),
    (status = 400, description = "`invalidHandle`", body = ErrorBody),
    (status = 409, description = "`handleTaken`", body = ErrorBody),
))]
async fn update_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<UpdateAccountRequest>,
) -> ApiResult<Json<User>> {
    if !is_valid_handle(&request.handle) {
        return Err(ErrorCode::InvalidHandle
            .with_message("handle must be 3 to 20 ASCII letters, digits or underscores"));
    }
    let result = sqlx::query_as!(
        User,
        "UPDATE users SET handle = $2 WHERE id = $1 RETURNING id AS user_id, handle",
        user.id,
        request.handle
    )
    .fetch_optional(&state.pool)
    .await;
    match result {
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => {
            Err(ErrorCode::HandleTaken.with_message("handle belongs to another user"))
        }
        other => other?.map(Json).ok_or_else(create_unauthorized_error),
    }
}

/// Deletes the account with its files and its sent and received items. Its tokens stop working.
#[utoipa::path(delete, path = "/me", tag = "users", security(("bearer" = [])), responses(
    (status = 204, description = "The account is deleted"),
))]
async fn delete_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let withdrawn_items = sqlx::query!(
        "SELECT id, recipient_id FROM inbox_items WHERE sender_id = $1 AND status = 'pending'",
        user.id
    )
    .fetch_all(&mut *transaction)
    .await?;
    for item in withdrawn_items {
        let message = ServerMessage::InboxItemRemoved { item_id: item.id };
        publish_event(&mut transaction, item.recipient_id, message).await?;
    }
    let file_ids = sqlx::query_scalar!("SELECT file_id FROM media WHERE owner_id = $1", user.id)
        .fetch_all(&mut *transaction)
        .await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user.id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;

    remove_files(&state.config.media_directory, &file_ids).await;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn find_user_by_handle(executor: impl PgExecutor<'_>, handle: &str) -> ApiResult<User> {
    let create_error = || ErrorCode::UserNotFound.with_message("No such user");
    if !is_valid_handle(handle) {
        return Err(create_error());
    }
    sqlx::query_as!(
        User,
        "SELECT id AS user_id, handle FROM users WHERE lower(handle) = $1",
        handle.to_ascii_lowercase()
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(create_error)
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

fn is_valid_handle(handle: &str) -> bool {
    HANDLE_LENGTH.contains(&handle.len())
        && handle
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || byte == b'_')
}
