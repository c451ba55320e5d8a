//! Sending an uploaded session to another user's inbox.

mod summary;

use axum::{Json, extract::State};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::summary::SessionSummary;
use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorBody, ErrorCode},
    events::{ServerMessage, publish_event},
    media::{VerifiedMedia, verify_media},
    state::AppState,
    users::{create_user_not_found_error, find_user_by_handle, find_user_by_id, lock_user},
};

const MAX_PENDING_ITEMS_PER_PAIR: i64 = 20;
const SHA256_DIGIT_COUNT: usize = 64;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(send_session))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SendSessionRequest {
    recipient_handle: String,
    /// The `userId` from an earlier lookup. It takes precedence over `recipientHandle`, which may
    /// have passed to another user since.
    #[schema(nullable = false)]
    recipient_id: Option<Uuid>,
    /// The sender's complete upload.
    media_id: Uuid,
    /// The upload's digest.
    #[schema(pattern = "^[0-9a-f]{64}$")]
    sha256: String,
    summary: SessionSummary,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SendSessionResponse {
    item_id: Uuid,
    /// The recipient's current handle.
    recipient_handle: String,
}

/// Puts an uploaded session into the recipient's inbox.
///
/// Idempotent by sender, recipient and `mediaId`: a repeat returns the same `itemId` and delivers
/// nothing, even if the recipient has answered. To send a session again, upload it under a new id.
#[utoipa::path(post, path = "/sessions/send", tag = "sessions", security(("bearer" = [])), responses(
    (status = 200, description = "The session is delivered", body = SendSessionResponse),
    (status = 404, description = "`userNotFound`; `mediaNotFound`: upload it again", body = ErrorBody),
    (status = 409, body = ErrorBody,
        description = "`uploadIncomplete`; `checksumMismatch`: a corrupt upload is discarded, so upload it again"),
    (status = 429, body = ErrorBody,
        description = "`tooManyPendingItems`: the recipient has 20 unanswered items from this sender"),
))]
async fn send_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<SendSessionRequest>,
) -> ApiResult<Json<SendSessionResponse>> {
    if request.sha256.len() != SHA256_DIGIT_COUNT || !is_lowercase_hex(&request.sha256) {
        let message = format!("sha256 must be {SHA256_DIGIT_COUNT} lower-case hexadecimal digits");
        return Err(ErrorCode::InvalidRequest.with_message(message));
    }
    request.summary.validate()?;

    let recipient = match request.recipient_id {
        Some(recipient_id) => find_user_by_id(&state.pool, recipient_id).await?,
        None => find_user_by_handle(&state.pool, &request.recipient_handle).await?,
    }
    .ok_or_else(create_user_not_found_error)?;
    let delivery = Delivery {
        sender_id: user.id,
        recipient_id: recipient.user_id,
        media_id: request.media_id,
    };
    Ok(Json(SendSessionResponse {
        item_id: deliver_item(&state, &delivery, &request).await?,
        recipient_handle: recipient.handle,
    }))
}

/// Returns the id of the new inbox item, or of the one that an earlier `delivery` created.
async fn deliver_item(
    state: &AppState,
    delivery: &Delivery,
    request: &SendSessionRequest,
) -> ApiResult<Uuid> {
    if let Some(item_id) = delivery.find_item_id(&state.pool).await? {
        return Ok(item_id);
    }
    let media = verify_media(
        state,
        delivery.sender_id,
        delivery.media_id,
        &request.sha256,
    )
    .await?;

    let mut transaction = state.pool.begin().await?;
    let sender = lock_user(&mut transaction, delivery.sender_id).await?;
    // A concurrent repeat may have committed while the file was being hashed.
    if let Some(item_id) = delivery.find_item_id(&mut *transaction).await? {
        return Ok(item_id);
    }
    delivery.check_pending_limit(&mut transaction).await?;
    let item_id = delivery
        .insert_item(&mut transaction, &media, request)
        .await?;
    let message = ServerMessage::InboxItemAdded {
        item_id,
        sender_handle: sender.handle,
    };
    publish_event(&mut transaction, delivery.recipient_id, message).await?;
    transaction.commit().await?;
    Ok(item_id)
}

/// The idempotency key of a send.
struct Delivery {
    sender_id: Uuid,
    recipient_id: Uuid,
    media_id: Uuid,
}

impl Delivery {
    async fn find_item_id(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<Option<Uuid>> {
        sqlx::query_scalar!(
            "SELECT id FROM inbox_items WHERE sender_id = $1 AND recipient_id = $2 AND media_id = $3",
            self.sender_id,
            self.recipient_id,
            self.media_id
        )
        .fetch_optional(executor)
        .await
    }

    async fn check_pending_limit(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let pending_count = sqlx::query_scalar!(
            r#"SELECT count(*) AS "count!" FROM inbox_items
               WHERE sender_id = $1 AND recipient_id = $2 AND status = 'pending'"#,
            self.sender_id,
            self.recipient_id
        )
        .fetch_one(connection)
        .await?;
        if pending_count >= MAX_PENDING_ITEMS_PER_PAIR {
            let message =
                format!("The recipient has {pending_count} unanswered items from this sender");
            return Err(ErrorCode::TooManyPendingItems.with_message(message));
        }
        Ok(())
    }

    async fn insert_item(
        &self,
        connection: &mut PgConnection,
        media: &VerifiedMedia,
        request: &SendSessionRequest,
    ) -> ApiResult<Uuid> {
        Ok(sqlx::query_scalar!(
            "INSERT INTO inbox_items (sender_id, recipient_id, media_id, file_id, size_bytes, sha256, summary)
             VALUES ($1, $2, $3, $4, $5, $6, $7::text::json) RETURNING id",
            self.sender_id,
            self.recipient_id,
            self.media_id,
            media.file_id,
            media.size_bytes,
            request.sha256,
            serde_json::to_string(&request.summary)?
        )
        .fetch_one(connection)
        .await?)
    }
}

fn is_lowercase_hex(text: &str) -> bool {
    text.bytes()
        .all(|byte| matches!(byte, b'0'..=b'9' | b'a'..=b'f'))
}
