use axum::{
    Json,
    extract::{Path, Query, State},
    http::StatusCode,
};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorBody, ErrorCode},
    events::{ServerMessage, publish_event},
    sessions::SessionSummary,
    state::AppState,
};

const DEFAULT_PAGE_SIZE: u16 = 20;
const MAX_PAGE_SIZE: u16 = 100;
/// Bounds the cost of counting; a badge shows "99+" at this value.
const MAX_PENDING_COUNT: i64 = 100;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_inbox))
        .routes(routes!(accept_inbox_item))
        .routes(routes!(decline_inbox_item))
}

#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "inbox_item_status", rename_all = "lowercase")]
enum ItemStatus {
    Pending,
    Accepted,
    Declined,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct InboxQuery {
    /// The previous page's `nextCursor`.
    #[param(value_type = Option<String>)]
    cursor: Option<i64>,
    #[param(minimum = 1, maximum = 100, default = 20)]
    limit: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InboxPage {
    items: Vec<InboxItem>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
    /// The number of unanswered items on all pages, counted up to 100.
    pending_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InboxItem {
    id: Uuid,
    #[serde(skip)]
    sequence_number: i64,
    sender_handle: String,
    sent_at: DateTime<Utc>,
    media_id: Uuid,
    size_bytes: i64,
    /// The bundle's digest, in lower-case hexadecimal.
    sha256: String,
    #[schema(value_type = SessionSummary)]
    summary: sqlx::types::Json<SessionSummary>,
}

/// Lists the unanswered items, newest first.
#[utoipa::path(get, path = "/inbox", tag = "inbox", security(("bearer" = [])), params(InboxQuery), responses(
    (status = 200, description = "One page", body = InboxPage),
))]
async fn list_inbox(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<InboxQuery>,
) -> ApiResult<Json<InboxPage>> {
    let page_size = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    if !(1..=MAX_PAGE_SIZE).contains(&page_size) {
        let message = format!("limit must be 1 to {MAX_PAGE_SIZE}, received {page_size}");
        return Err(ErrorCode::InvalidRequest.with_message(message));
    }

    let mut connection = state.pool.acquire().await?;
    // One row beyond the page shows whether another page follows.
    let mut items = sqlx::query_as!(
        InboxItem,
        r#"SELECT id, sequence_number, sent_at, media_id, size_bytes, sha256,
               summary AS "summary: _",
               (SELECT handle FROM users WHERE users.id = sender_id) AS "sender_handle!"
           FROM inbox_items
           WHERE recipient_id = $1 AND status = 'pending' AND sequence_number < $2
           ORDER BY sequence_number DESC LIMIT $3"#,
        user.id,
        query.cursor.unwrap_or(i64::MAX),
        i64::from(page_size) + 1
    )
    .fetch_all(&mut *connection)
    .await?;
    let pending_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM (
               SELECT FROM inbox_items WHERE recipient_id = $1 AND status = 'pending' LIMIT $2
           ) AS pending_items"#,
        user.id,
        MAX_PENDING_COUNT
    )
    .fetch_one(&mut *connection)
    .await?;

    let has_next_page = items.len() > page_size.into();
    items.truncate(page_size.into());
    let next_cursor = items
        .last()
        .filter(|_| has_next_page)
        .map(|item| item.sequence_number.to_string());
    Ok(Json(InboxPage {
        items,
        next_cursor,
        pending_count,
    }))
}

/// Marks an item as imported, which removes it from the inbox. Idempotent.
///
/// Download the bundle first: its file may be removed afterwards.
#[utoipa::path(post, path = "/inbox/{id}/accept", tag = "inbox", security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 204, description = "The item is accepted"),
        (status = 404, description = "`inboxItemNotFound`: unknown or declined", body = ErrorBody),
    ),
)]
async fn accept_inbox_item(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    answer_item(&state.pool, user.id, id, ItemStatus::Accepted).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Declines an item, which removes it from the inbox. Idempotent.
#[utoipa::path(delete, path = "/inbox/{id}", tag = "inbox", security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 204, description = "The item is declined"),
        (status = 404, description = "`inboxItemNotFound`: unknown or accepted", body = ErrorBody),
    ),
)]
async fn decline_inbox_item(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    answer_item(&state.pool, user.id, id, ItemStatus::Declined).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn answer_item(
    pool: &PgPool,
    recipient_id: Uuid,
    item_id: Uuid,
    answer: ItemStatus,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let status = sqlx::query_scalar!(
        r#"SELECT status AS "status: ItemStatus" FROM inbox_items
           WHERE id = $1 AND recipient_id = $2 FOR UPDATE"#,
        item_id,
        recipient_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if status == Some(answer) {
        return Ok(());
    }
    if status != Some(ItemStatus::Pending) {
        return Err(ErrorCode::InboxItemNotFound.with_message("No such inbox item"));
    }

    sqlx::query!(
        "UPDATE inbox_items SET status = $2, answered_at = now() WHERE id = $1",
        item_id,
        answer as ItemStatus
    )
    .execute(&mut *transaction)
    .await?;
    publish_event(
        &mut transaction,
        recipient_id,
        ServerMessage::InboxItemRemoved { item_id },
    )
    .await?;
    Ok(transaction.commit().await?)
}
