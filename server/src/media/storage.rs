//! The media directory, which holds one file per upload, named by its `file_id`.

use std::path::{Path, PathBuf};

use uuid::Uuid;

use crate::{files::ignore_not_found, state::AppState};

pub fn get_file_path(media_directory: &Path, file_id: Uuid) -> PathBuf {
    media_directory.join(file_id.to_string())
}

/// Removes files whose rows are deleted. A failure is left to the job that removes orphaned files.
pub async fn remove_files(media_directory: &Path, file_ids: &[Uuid]) {
    for &file_id in file_ids {
        let result = tokio::fs::remove_file(get_file_path(media_directory, file_id)).await;
        if let Err(error) = ignore_not_found(result) {
            tracing::warn!(%file_id, %error, "cannot remove a media file");
        }
    }
}

/// Deletes an unusable upload, so that its owner can upload it again under the same id.
pub async fn discard_upload(state: &AppState, file_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM media WHERE file_id = $1", file_id)
        .execute(&state.pool)
        .await?;
    remove_files(&state.config.media_directory, &[file_id]).await;
    Ok(())
}
