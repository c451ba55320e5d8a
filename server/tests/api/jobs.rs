use std::{
    fs::File,
    path::Path,
    time::{Duration, SystemTime},
};

use kerbline_server::jobs;
use uuid::Uuid;

use crate::support::{SmtpMode, TestApp};

async fn remove_unused_media_after(app: &TestApp, elapsed_hours: u32) {
    app.execute_sql(&format!(
        "UPDATE media SET last_used_at = last_used_at - interval '{elapsed_hours} hours'"
    ))
    .await;
    jobs::remove_unused_media(&app.database.pool, app.media_directory.path())
        .await
        .unwrap();
}

fn write_file_with_age(path: &Path, age_hours: u64) {
    let file = File::options()
        .create(true)
        .append(true)
        .open(path)
        .unwrap();
    file.set_modified(SystemTime::now() - Duration::from_secs(age_hours * 3600))
        .unwrap();
}

#[tokio::test]
async fn only_expired_sign_in_data_is_removed() {
    let mut app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::Disconnect);
    app.server.client.request_code("old@example.test").await;
    for table in ["sign_in_codes", "mail_outbox", "rate_limits"] {
        app.execute_sql(&format!("UPDATE {table} SET expires_at = now()"))
            .await;
    }
    app.server.client.request_code("new@example.test").await;
    // The job skips a row that the mail worker has locked.
    app.server.terminate().await;

    jobs::remove_expired_sign_in_data(&app.database.pool)
        .await
        .unwrap();

    // The new request has one limit for its client and one for its address.
    for (table, expected_row_count) in
        [("sign_in_codes", 1), ("mail_outbox", 1), ("rate_limits", 2)]
    {
        assert_eq!(app.count_rows(table).await, expected_row_count, "{table}");
        assert_eq!(
            app.count_rows(&format!("{table} WHERE expires_at <= now()"))
                .await,
            0,
            "{table}"
        );
    }
}

#[tokio::test]
async fn uploads_are_kept_for_23_hours() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    user.put_media(Uuid::new_v4(), 0, 4, b"ab").await;
    user.upload_bytes(b"abcd").await;

    remove_unused_media_after(&app, 23).await;

    assert_eq!(app.list_media_files().len(), 2);
}

#[tokio::test]
async fn unfinished_upload_is_removed_after_24_hours() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = Uuid::new_v4();
    user.put_media(media_id, 0, 4, b"ab").await;

    remove_unused_media_after(&app, 24).await;

    assert_eq!(user.get_upload_offset(media_id).await, None);
    assert!(app.list_media_files().is_empty());
}

#[tokio::test]
async fn file_is_kept_while_any_item_is_pending() {
    let app = TestApp::start().await;
    let [sender, first_recipient, second_recipient] = app.create_users().await;
    let session = sender.send_session(&first_recipient).await;
    sender
        .send_media(&second_recipient, session.media_id, &session.bytes)
        .await;
    first_recipient.accept_item(&session.item_id).await;

    remove_unused_media_after(&app, 1000).await;

    assert_eq!(
        second_recipient.download_bytes(session.media_id).await,
        session.bytes
    );
}

#[tokio::test]
async fn files_that_no_pending_item_needs_are_removed_after_24_hours() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    sender.upload_bytes(b"never sent").await;
    recipient
        .accept_item(&sender.send_session(&recipient).await.item_id)
        .await;
    recipient
        .decline_item(&sender.send_session(&recipient).await.item_id)
        .await;

    remove_unused_media_after(&app, 24).await;

    assert!(app.list_media_files().is_empty());
    assert_eq!(app.count_rows("media").await, 0);
}

#[tokio::test]
async fn accept_stays_idempotent_after_the_file_is_removed() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let session = sender.send_session(&recipient).await;
    recipient.accept_item(&session.item_id).await;

    remove_unused_media_after(&app, 24).await;

    assert_eq!(recipient.accept_item(&session.item_id).await.status(), 204);
}

#[tokio::test]
async fn only_items_answered_over_30_days_ago_are_removed() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let pending_session = sender.send_session(&recipient).await;
    let old_session = sender.send_session(&recipient).await;
    let recent_session = sender.send_session(&recipient).await;
    recipient.accept_item(&old_session.item_id).await;
    app.execute_sql(
        "UPDATE inbox_items
         SET sent_at = sent_at - interval '31 days', answered_at = answered_at - interval '31 days'",
    )
    .await;
    recipient.accept_item(&recent_session.item_id).await;

    jobs::remove_answered_items(&app.database.pool)
        .await
        .unwrap();

    assert_eq!(
        recipient.accept_item(&old_session.item_id).await.status(),
        404
    );
    assert_eq!(
        recipient
            .accept_item(&recent_session.item_id)
            .await
            .status(),
        204
    );
    assert_eq!(recipient.list_inbox_ids().await, [pending_session.item_id]);
}

#[tokio::test]
async fn only_old_media_files_without_a_row_are_removed_as_orphans() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    user.upload_bytes(b"abcd").await;
    let directory = app.media_directory.path();
    let files = [
        (app.list_media_files().remove(0), 25, true),
        (directory.join(Uuid::new_v4().to_string()), 25, false),
        (directory.join(Uuid::new_v4().to_string()), 23, true),
        (directory.join("unrelated.txt"), 25, true),
    ];
    for (path, age_hours, _) in &files {
        write_file_with_age(path, *age_hours);
    }

    jobs::remove_orphaned_files(&app.database.pool, directory)
        .await
        .unwrap();

    for (path, _, is_kept) in files {
        assert_eq!(path.exists(), is_kept, "{path:?}");
    }
}
