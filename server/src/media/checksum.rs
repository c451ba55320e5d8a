use uuid::Uuid;

use super::{
    create_media_not_found_error,
    storage::{discard_upload, get_file_path},
};
use crate::{
    error::{ApiResult, ErrorCode},
    files::{compute_sha256, ignore_not_found},
    state::AppState,
};

pub struct VerifiedMedia {
    pub file_id: Uuid,
    pub size_bytes: i64,
}

/// Checks that the owner's upload is complete and has the digest `expected_sha256`.
pub async fn verify_media(
    state: &AppState,
    owner_id: Uuid,
    media_id: Uuid,
    expected_sha256: &str,
) -> ApiResult<VerifiedMedia> {
    let media = sqlx::query!(
        "SELECT file_id, size_bytes, offset_bytes, verified_sha256 FROM media
         WHERE id = $1 AND owner_id = $2",
        media_id,
        owner_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_media_not_found_error)?;
    if media.offset_bytes < media.size_bytes {
        let message = format!(
            "{} of {} bytes are uploaded",
            media.offset_bytes, media.size_bytes
        );
        return Err(ErrorCode::UploadIncomplete.with_message(message));
    }

    let path = get_file_path(&state.config.media_directory, media.file_id);
    let Some(actual_sha256) = ignore_not_found(compute_sha256(&path).await)? else {
        discard_upload(state, media.file_id).await?;
        return Err(create_media_not_found_error());
    };
    if actual_sha256 != expected_sha256 {
        // A file that an earlier send verified is intact, and its recipient may still need it.
        if media.verified_sha256.as_ref() != Some(&actual_sha256) {
            discard_upload(state, media.file_id).await?;
        }
        let message = format!("Expected sha256 {expected_sha256}, computed {actual_sha256}");
        return Err(ErrorCode::ChecksumMismatch.with_message(message));
    }

    // Setting last_used_at keeps the cleanup job from removing the file before the send commits.
    sqlx::query_as!(
        VerifiedMedia,
        "UPDATE media SET verified_sha256 = $2, last_used_at = now() WHERE file_id = $1
         RETURNING file_id, size_bytes",
        media.file_id,
        actual_sha256
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_media_not_found_error)
}
