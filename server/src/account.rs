//! The signed-in user's own account.

use axum::{Json, extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    auth::{AuthenticatedUser, create_unauthorized_error},
    error::{ApiResult, ErrorBody, ErrorCode},
    events::{ServerMessage, publish_event},
    media::remove_files,
    state::AppState,
    users::{User, find_user_by_id, is_valid_handle, lock_user},
};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_account, update_account, delete_account))
}

#[derive(Deserialize, ToSchema)]
struct UpdateAccountRequest {
    /// Unique without regard to case.
    #[schema(pattern = "^[A-Za-z0-9_]{3,20}$")]
    handle: String,
}

/// Returns the account with its current handle.
#[utoipa::path(get, path = "/me", tag = "users", security(("bearer" = [])), responses(
    (status = 200, description = "The account", body = User),
))]
async fn get_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<User>> {
    let account = find_user_by_id(&state.pool, user.id).await?;
    account.map(Json).ok_or_else(create_unauthorized_error)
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
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query_as!(
        User,
        "UPDATE users SET handle = $2 WHERE id = $1 RETURNING id AS user_id, handle",
        user.id,
        request.handle
    )
    .fetch_optional(&mut *transaction)
    .await;
    let account = match result {
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => {
            return Err(ErrorCode::HandleTaken.with_message("handle belongs to another user"));
        }
        other => other?.ok_or_else(create_unauthorized_error)?,
    };
    publish_event(&mut transaction, user.id, ServerMessage::AccountUpdated).await?;
    transaction.commit().await?;
    Ok(Json(account))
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
