//! Scheduled jobs. Every instance runs them, so each is idempotent and skips locked rows.

use std::{path::Path, time::Duration};

use anyhow::Result;
use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};
use uuid::Uuid;

use crate::{files::ignore_not_found, media::remove_files, state::AppState};

const EVERY_TWO_SECONDS: &str = "*/2 * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_TEN_MINUTES: &str = "20 */10 * * * *";
const EVERY_DAY: &str = "40 15 3 * * *";

const MEDIA_RETENTION: Duration = Duration::from_secs(24 * 60 * 60);

pub(crate) async fn start_scheduler(state: &AppState) -> Result<JobScheduler> {
    let jobs = [
        create_job(state, "retry_mail", EVERY_TWO_SECONDS, |state| async move {
            state.outbox_signal.notify_one();
            Ok(())
        })?,
        create_job(
            state,
            "remove_expired_sign_in_data",
            EVERY_MINUTE,
            |state| async move { remove_expired_sign_in_data(&state.pool).await },
        )?,
        create_job(
            state,
            "remove_unused_media",
            EVERY_TEN_MINUTES,
            |state| async move { remove_unused_media(&state.pool, &state.config.media_directory).await },
        )?,
        create_job(
            state,
            "remove_answered_items",
            EVERY_DAY,
            |state| async move { remove_answered_items(&state.pool).await },
        )?,
        create_job(
            state,
            "remove_orphaned_files",
            EVERY_DAY,
            |state| async move {
                remove_orphaned_files(&state.pool, &state.config.media_directory).await
            },
        )?,
    ];
    let scheduler = JobScheduler::new().await?;
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

fn create_job<F>(
    state: &AppState,
    name: &'static str,
    schedule: &str,
    run_job: fn(AppState) -> F,
) -> Result<Job>
where
    F: Future<Output = Result<()>> + Send + 'static,
{
    let state = state.clone();
    Ok(Job::new_async(schedule, move |_, _| {
        let run = state.tasks.track_future(run_job(state.clone()));
        Box::pin(async move {
            if let Err(error) = run.await {
                tracing::error!(job = name, %error, "job failed");
            }
        })
    })?)
}

/// Removes expired codes, their undelivered mail, and rate limit windows that have ended.
pub async fn remove_expired_sign_in_data(pool: &PgPool) -> Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email IN (
             SELECT email FROM sign_in_codes WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)"
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "DELETE FROM mail_outbox WHERE id IN (
             SELECT id FROM mail_outbox WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)"
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "DELETE FROM rate_limits WHERE key_hash IN (
             SELECT key_hash FROM rate_limits WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)"
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Removes uploads, finished or not, that were last written or sent over 24 hours ago and that no
/// pending item needs.
pub async fn remove_unused_media(pool: &PgPool, media_directory: &Path) -> Result<()> {
    let file_ids = sqlx::query_scalar!(
        "DELETE FROM media WHERE id IN (
             SELECT id FROM media
             WHERE last_used_at < now() - make_interval(secs => $1) AND NOT EXISTS (
                 SELECT FROM inbox_items WHERE file_id = media.file_id AND status = 'pending')
             FOR UPDATE SKIP LOCKED)
         RETURNING file_id",
        MEDIA_RETENTION.as_secs_f64()
    )
    .fetch_all(pool)
    .await?;
    remove_files(media_directory, &file_ids).await;
    Ok(())
}

/// Removes items that were answered over 30 days ago; until then they make repeats idempotent.
pub async fn remove_answered_items(pool: &PgPool) -> Result<()> {
    sqlx::query!(
        "DELETE FROM inbox_items WHERE id IN (
             SELECT id FROM inbox_items WHERE answered_at < now() - interval '30 days'
             FOR UPDATE SKIP LOCKED)"
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Removes files over 24 hours old that have no row, which a crash during a deletion leaves behind.
pub async fn remove_orphaned_files(pool: &PgPool, media_directory: &Path) -> Result<()> {
    let mut old_file_ids = Vec::new();
    let mut entries = tokio::fs::read_dir(media_directory).await?;
    while let Some(entry) = entries.next_entry().await? {
        if let Ok(file_id) = Uuid::parse_str(&entry.file_name().to_string_lossy())
            && let Some(metadata) = ignore_not_found(entry.metadata().await)?
            && metadata
                .modified()?
                .elapsed()
                .is_ok_and(|age| age > MEDIA_RETENTION)
        {
            old_file_ids.push(file_id);
        }
    }
    let orphaned_file_ids = sqlx::query_scalar!(
        r#"SELECT candidate AS "file_id!" FROM unnest($1::uuid[]) AS candidate
           WHERE NOT EXISTS (SELECT FROM media WHERE file_id = candidate)"#,
        &old_file_ids
    )
    .fetch_all(pool)
    .await?;
    remove_files(media_directory, &orphaned_file_ids).await;
    Ok(())
}
