//! The disk side of an upload: streams a request body into its file.

use std::{io::SeekFrom, time::Duration};

use axum::body::{Body, BodyDataStream, Bytes};
use futures_util::TryStreamExt;
use tokio::{
    fs::{File, OpenOptions},
    io::{AsyncSeekExt, AsyncWriteExt},
    time::timeout,
};

use super::{
    create_offset_mismatch_error,
    storage::{discard_upload, get_file_path},
    upload_lock::UploadLock,
};
use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

const IDLE_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_DISCARDED_BODY_BYTES: usize = 1024 * 1024;
const WRITE_BUFFER_BYTES: usize = 128 * 1024;

/// Appends `body`, releases `lock` and returns the new offset. The bytes that were written before
/// a failure are kept.
pub async fn write_upload(state: &AppState, mut lock: UploadLock, body: Body) -> ApiResult<i64> {
    let mut synced_offset_bytes = lock.start_offset_bytes;
    let result = append_body(state, &mut lock, body, &mut synced_offset_bytes).await;
    let release_result = lock.release(&state.pool, synced_offset_bytes).await;
    result.and(release_result).map(|()| synced_offset_bytes)
}

/// Reads the body of a refused request. Closing a socket with unread data resets the connection,
/// and the client would see a network error instead of the refusal.
pub async fn discard_body(body: Body) {
    let _ = timeout(IDLE_TIMEOUT, async {
        let mut chunks = body.into_data_stream();
        let mut discarded_bytes = 0;
        while discarded_bytes <= MAX_DISCARDED_BODY_BYTES
            && let Ok(Some(chunk)) = chunks.try_next().await
        {
            discarded_bytes += chunk.len();
        }
    })
    .await;
}

async fn append_body(
    state: &AppState,
    lock: &mut UploadLock,
    body: Body,
    synced_offset_bytes: &mut i64,
) -> ApiResult<()> {
    let mut file = open_upload_file(state, lock).await?;
    let mut chunks = body.into_data_stream();
    let mut offset_bytes = lock.start_offset_bytes;

    let body_result = loop {
        let chunk = match read_chunk(state, &mut chunks, lock.size_bytes - offset_bytes).await {
            Ok(Some(chunk)) => chunk,
            Ok(None) => break Ok(()),
            Err(error) => break Err(error),
        };
        if lock.is_renewal_due() {
            sync_file(&mut file).await?;
            *synced_offset_bytes = offset_bytes;
            lock.renew(&state.pool, offset_bytes).await?;
        }
        file.write_all(&chunk).await?;
        offset_bytes += chunk.len() as i64;
    };
    sync_file(&mut file).await?;
    *synced_offset_bytes = offset_bytes;
    body_result
}

/// Opens the file at the lock's offset. A crash can leave bytes beyond it, which are overwritten.
async fn open_upload_file(state: &AppState, lock: &UploadLock) -> ApiResult<File> {
    let directory = &state.config.media_directory;
    let path = get_file_path(directory, lock.file_id);
    let mut file = OpenOptions::new()
        .write(true)
        .create(true)
        .truncate(false)
        .open(path)
        .await?;
    file.set_max_buf_size(WRITE_BUFFER_BYTES);

    let offset_bytes = u64::try_from(lock.start_offset_bytes)?;
    if file.metadata().await?.len() < offset_bytes {
        // The directory is older than the database, as after restoring a backup.
        discard_upload(state, lock.file_id).await?;
        return Err(create_offset_mismatch_error(0));
    }
    if offset_bytes == 0 && cfg!(unix) {
        // Makes the new directory entry durable.
        File::open(directory).await?.sync_all().await?;
    }
    file.seek(SeekFrom::Start(offset_bytes)).await?;
    Ok(file)
}

async fn read_chunk(
    state: &AppState,
    chunks: &mut BodyDataStream,
    remaining_bytes: i64,
) -> ApiResult<Option<Bytes>> {
    let chunk = state
        .shutdown
        .run_until_cancelled(timeout(IDLE_TIMEOUT, chunks.try_next()))
        .await
        .ok_or_else(|| ErrorCode::ServiceUnavailable.with_message("The server is shutting down"))?
        .map_err(|_| {
            ErrorCode::RequestTimeout.with_message(format!("No data for {IDLE_TIMEOUT:?}"))
        })?
        .map_err(|_| ErrorCode::InvalidRequest.with_message("The body ended prematurely"))?;
    if chunk
        .as_ref()
        .is_some_and(|chunk| chunk.len() as i64 > remaining_bytes)
    {
        return Err(
            ErrorCode::UploadLengthMismatch.with_message("The body extends beyond Upload-Length")
        );
    }
    Ok(chunk)
}

async fn sync_file(file: &mut File) -> std::io::Result<()> {
    // tokio writes in the background, and only `flush` reports the failure of the last write.
    file.flush().await?;
    file.sync_data().await
}
