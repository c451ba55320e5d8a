//! Session bundles: resumable upload and ranged download.

mod checksum;
mod storage;
mod upload_lock;
mod upload_writer;

use axum::{
    body::Body,
    extract::{Path, Request, State},
    http::{HeaderMap, HeaderName, StatusCode},
    response::{IntoResponse, Response},
};
use tracing::Instrument;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::{
    checksum::{VerifiedMedia, verify_media},
    storage::remove_files,
};
use self::{
    storage::get_file_path,
    upload_lock::UploadLock,
    upload_writer::{discard_body, write_upload},
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult, ErrorBody, ErrorCode},
    files::{BinaryBody, serve_file},
    state::AppState,
};

pub const UPLOAD_OFFSET: HeaderName = HeaderName::from_static("upload-offset");
pub const UPLOAD_LENGTH: HeaderName = HeaderName::from_static("upload-length");

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_upload_offset, upload_media, download_media))
}

/// Reports how much of one's own upload is stored.
#[utoipa::path(head, path = "/media/{id}", tag = "media", security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 200, description = "The upload exists", headers(
            ("Upload-Offset" = u64, description = "The number of bytes stored"),
            ("Upload-Length" = u64, description = "The size of the whole file"),
        )),
        (status = 404, description = "No such upload: start at offset 0"),
    ),
)]
async fn get_upload_offset(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let media = sqlx::query!(
        "SELECT offset_bytes, size_bytes FROM media WHERE id = $1 AND owner_id = $2",
        id,
        user.id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_media_not_found_error)?;
    Ok([
        (UPLOAD_OFFSET, media.offset_bytes),
        (UPLOAD_LENGTH, media.size_bytes),
    ])
}

/// Appends the body to an upload. The first request, at offset 0, creates it.
///
/// The bytes that arrived before an interruption are kept. A complete upload is immutable.
#[utoipa::path(put, path = "/media/{id}", tag = "media", security(("bearer" = [])),
    params(
        ("id" = Uuid, Path, description = "A random UUID that the client chooses"),
        ("Upload-Offset" = u64, Header, description = "The offset of the body's first byte"),
        ("Upload-Length" = u64, Header, description = "The size of the whole file: 1 to 33,554,432"),
    ),
    request_body(content = BinaryBody, content_type = "application/octet-stream"),
    responses(
        (status = 204, description = "The body is on disk",
            headers(("Upload-Offset" = u64, description = "The new offset"))),
        (status = 404, description = "`mediaNotFound`: the id is another user's", body = ErrorBody),
        (status = 408, description = "`requestTimeout`: no data for 10 s", body = ErrorBody),
        (status = 409, body = ErrorBody,
            description = "`uploadOffsetMismatch`: continue at `Upload-Offset`; `uploadLocked`: another \
                request is writing, so retry later; `uploadLengthMismatch`",
            headers(("Upload-Offset" = u64, description = "With `uploadOffsetMismatch`: the stored offset"))),
        (status = 413, description = "`bundleTooLarge`; `quotaExceeded`", body = ErrorBody),
    ),
)]
async fn upload_media(
    State(state): State<AppState>,
    user: ApiResult<AuthenticatedUser>,
    Path(id): Path<Uuid>,
    headers: HeaderMap,
    body: Body,
) -> ApiResult<impl IntoResponse> {
    // hyper drops this handler when the client disconnects. A separate task still saves the
    // progress and releases the lock.
    let tasks = state.tasks.clone();
    let upload = async move {
        match begin_upload(&state, user, id, &headers).await {
            Ok(lock) => write_upload(&state, lock, body).await,
            Err(error) => {
                discard_body(body).await;
                Err(error)
            }
        }
    };
    let offset_bytes = tasks.spawn(upload.in_current_span()).await??;
    Ok((StatusCode::NO_CONTENT, [(UPLOAD_OFFSET, offset_bytes)]))
}

/// Downloads a complete upload. Only its owner and its recipients may.
#[utoipa::path(get, path = "/media/{id}", tag = "media", security(("bearer" = [])),
    params(
        ("id" = Uuid, Path),
        ("Range" = Option<String>, Header, nullable = false, description = "One byte range"),
    ),
    responses(
        (status = 200, description = "The file", body = BinaryBody, content_type = "application/octet-stream"),
        (status = 206, description = "The range", body = BinaryBody, content_type = "application/octet-stream",
            headers(("Content-Range" = String))),
        (status = 404, description = "`mediaNotFound`", body = ErrorBody),
        (status = 416, description = "`rangeNotSatisfiable`", body = ErrorBody),
    ),
)]
async fn download_media(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    request: Request,
) -> ApiResult<Response> {
    let file_id = sqlx::query_scalar!(
        "SELECT file_id FROM media
         WHERE id = $1 AND offset_bytes = size_bytes AND (owner_id = $2 OR EXISTS (
             SELECT FROM inbox_items
             WHERE file_id = media.file_id AND recipient_id = $2 AND status <> 'declined'))",
        id,
        user.id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_media_not_found_error)?;
    let path = get_file_path(&state.config.media_directory, file_id);
    serve_file(&path, request)
        .await?
        .ok_or_else(create_media_not_found_error)
}

async fn begin_upload(
    state: &AppState,
    user: ApiResult<AuthenticatedUser>,
    media_id: Uuid,
    headers: &HeaderMap,
) -> ApiResult<UploadLock> {
    let owner_id = user?.id;
    let offset_bytes = parse_byte_count(headers, UPLOAD_OFFSET)?;
    let size_bytes = parse_byte_count(headers, UPLOAD_LENGTH)?;
    UploadLock::acquire(&state.pool, owner_id, media_id, offset_bytes, size_bytes).await
}

fn parse_byte_count(headers: &HeaderMap, name: HeaderName) -> ApiResult<i64> {
    headers
        .get(&name)
        .and_then(|value| value.to_str().ok()?.parse().ok())
        .filter(|byte_count| *byte_count >= 0)
        .ok_or_else(|| {
            ErrorCode::InvalidRequest
                .with_message(format!("Header {name} must be a non-negative integer"))
        })
}

pub fn create_media_not_found_error() -> ApiError {
    ErrorCode::MediaNotFound.with_message("No such media")
}

fn create_offset_mismatch_error(expected_offset_bytes: i64) -> ApiError {
    ErrorCode::UploadOffsetMismatch
        .with_message(format!("Expected Upload-Offset {expected_offset_bytes}"))
        .with_header(UPLOAD_OFFSET, expected_offset_bytes)
}
