//! The database side of an upload: its quota reservation, its offset and its single writer.

use std::time::{Duration, Instant};

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{create_media_not_found_error, create_offset_mismatch_error};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    users::lock_user,
};

const MAX_BUNDLE_BYTES: i64 = 32 * 1024 * 1024;
const ACCOUNT_QUOTA_BYTES: i64 = 500 * 1024 * 1024;
/// Exceeds `RENEWAL_INTERVAL` plus the writer's idle timeout, so a live writer keeps its lock.
const LOCK_DURATION: Duration = Duration::from_secs(20);
const RENEWAL_INTERVAL: Duration = Duration::from_secs(5);

/// The exclusive right to append to one upload. It expires, in case its instance crashes.
pub struct UploadLock {
    pub file_id: Uuid,
    pub start_offset_bytes: i64,
    pub size_bytes: i64,
    lock_id: Uuid,
    renewed_at: Instant,
}

impl UploadLock {
    /// Locks the upload, and creates it first if `media_id` is new.
    pub async fn acquire(
        pool: &PgPool,
        owner_id: Uuid,
        media_id: Uuid,
        offset_bytes: i64,
        size_bytes: i64,
    ) -> ApiResult<Self> {
        validate_size(size_bytes)?;
        let renewed_at = Instant::now();
        let mut transaction = pool.begin().await?;
        reserve_upload(&mut transaction, owner_id, media_id, size_bytes).await?;

        let media = sqlx::query!(
            r#"SELECT file_id, size_bytes, offset_bytes,
                   coalesce(lock_expires_at > now(), false) AS "is_locked!"
               FROM media WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE"#,
            media_id,
            owner_id
        )
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(create_media_not_found_error)?;
        if media.size_bytes != size_bytes {
            let message = format!(
                "Expected Upload-Length {}, received {size_bytes}",
                media.size_bytes
            );
            return Err(ErrorCode::UploadLengthMismatch.with_message(message));
        }
        if media.is_locked {
            return Err(create_locked_error());
        }
        if media.offset_bytes != offset_bytes {
            return Err(create_offset_mismatch_error(media.offset_bytes));
        }

        let lock_id = Uuid::new_v4();
        sqlx::query!(
            "UPDATE media
             SET lock_id = $2, lock_expires_at = now() + make_interval(secs => $3), last_used_at = now()
             WHERE id = $1",
            media_id,
            lock_id,
            LOCK_DURATION.as_secs_f64()
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
        Ok(Self {
            file_id: media.file_id,
            start_offset_bytes: offset_bytes,
            size_bytes,
            lock_id,
            renewed_at,
        })
    }

    pub fn is_renewal_due(&self) -> bool {
        self.renewed_at.elapsed() >= RENEWAL_INTERVAL
    }

    /// Records the synced offset and extends the lock.
    pub async fn renew(&mut self, pool: &PgPool, offset_bytes: i64) -> ApiResult<()> {
        self.renewed_at = Instant::now();
        self.record_offset(pool, offset_bytes, Some(LOCK_DURATION))
            .await
    }

    /// Records the synced offset and unlocks the upload.
    pub async fn release(self, pool: &PgPool, offset_bytes: i64) -> ApiResult<()> {
        self.record_offset(pool, offset_bytes, None).await
    }

    /// Fails if another writer has taken the lock, or if the upload has been deleted.
    async fn record_offset(
        &self,
        pool: &PgPool,
        offset_bytes: i64,
        lock_duration: Option<Duration>,
    ) -> ApiResult<()> {
        let result = sqlx::query!(
            "UPDATE media
             SET offset_bytes = $3, lock_expires_at = now() + make_interval(secs => $4), last_used_at = now()
             WHERE file_id = $1 AND lock_id = $2",
            self.file_id,
            self.lock_id,
            offset_bytes,
            lock_duration.map(|duration| duration.as_secs_f64())
        )
        .execute(pool)
        .await?;
        if result.rows_affected() == 0 {
            return Err(create_locked_error());
        }
        Ok(())
    }
}

fn validate_size(size_bytes: i64) -> ApiResult<()> {
    if size_bytes == 0 {
        return Err(ErrorCode::InvalidRequest.with_message("Upload-Length must be positive"));
    }
    if size_bytes > MAX_BUNDLE_BYTES {
        let message = format!("Upload-Length {size_bytes} exceeds {MAX_BUNDLE_BYTES}");
        return Err(ErrorCode::BundleTooLarge.with_message(message));
    }
    Ok(())
}

/// Inserts the row of a new upload and checks the quota. An error must roll the transaction back.
async fn reserve_upload(
    connection: &mut PgConnection,
    owner_id: Uuid,
    media_id: Uuid,
    size_bytes: i64,
) -> ApiResult<()> {
    lock_user(connection, owner_id).await?;
    let insertion = sqlx::query!(
        "INSERT INTO media (id, owner_id, size_bytes) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        media_id,
        owner_id,
        size_bytes
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(());
    }

    let reserved_bytes = sqlx::query_scalar!(
        r#"SELECT sum(size_bytes)::bigint AS "sum!" FROM media WHERE owner_id = $1"#,
        owner_id
    )
    .fetch_one(connection)
    .await?;
    if reserved_bytes > ACCOUNT_QUOTA_BYTES {
        let message = format!(
            "The account would hold {reserved_bytes} bytes; the quota is {ACCOUNT_QUOTA_BYTES}"
        );
        return Err(ErrorCode::QuotaExceeded.with_message(message));
    }
    Ok(())
}

fn create_locked_error() -> ApiError {
    ErrorCode::UploadLocked.with_message("Another request holds the upload's lock")
}
