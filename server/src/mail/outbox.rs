use sqlx::{PgConnection, PgPool};

use super::{mailer::Mailer, templates::render_sign_in_mail};
use crate::{auth::CODE_LIFETIME, language::Language, state::AppState};

const MAX_RETRY_DELAY_S: f64 = 30.0;

/// Queues a mail in place of any unsent one to `email`, whose code is no longer valid.
pub async fn enqueue_sign_in_mail(
    connection: &mut PgConnection,
    email: &str,
    language: Language,
    code: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM mail_outbox
         WHERE id IN (SELECT id FROM mail_outbox WHERE email = $1 FOR UPDATE SKIP LOCKED)",
        email
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO mail_outbox (email, language, code, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(secs => $4))",
        email,
        language as Language,
        code,
        CODE_LIFETIME.as_secs_f64()
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Drains the outbox at start and on each `outbox_signal`, until shutdown.
pub async fn run_mail_worker(state: AppState, mailer: Mailer) {
    while !state.shutdown.is_cancelled() {
        match attempt_next_delivery(&state.pool, &mailer).await {
            Ok(true) => continue,
            Ok(false) => {}
            Err(error) => tracing::error!(%error, "cannot drain the mail outbox"),
        }
        state
            .shutdown
            .run_until_cancelled(state.outbox_signal.notified())
            .await;
    }
}

/// Returns whether a mail was due. Its row stays locked during the attempt, so that no other
/// instance sends it too.
async fn attempt_next_delivery(pool: &PgPool, mailer: &Mailer) -> sqlx::Result<bool> {
    let mut transaction = pool.begin().await?;
    let mail = sqlx::query!(
        r#"SELECT id, email, language AS "language: Language", code, attempt_count FROM mail_outbox
           WHERE next_attempt_at <= now() AND expires_at > now()
           ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED"#
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(mail) = mail else {
        return Ok(false);
    };

    match mailer
        .send_mail(&mail.email, render_sign_in_mail(mail.language, &mail.code))
        .await
    {
        Ok(()) => {
            sqlx::query!("DELETE FROM mail_outbox WHERE id = $1", mail.id)
                .execute(&mut *transaction)
                .await?;
        }
        Err(error) => {
            let retry_delay_s = 2_f64.powi(mail.attempt_count).min(MAX_RETRY_DELAY_S);
            tracing::warn!(mail_id = mail.id, retry_delay_s, %error, "mail delivery failed");
            sqlx::query!(
                "UPDATE mail_outbox SET attempt_count = attempt_count + 1,
                     next_attempt_at = clock_timestamp() + make_interval(secs => $2)
                 WHERE id = $1",
                mail.id,
                retry_delay_s
            )
            .execute(&mut *transaction)
            .await?;
        }
    }
    transaction.commit().await?;
    Ok(true)
}
