use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};
use uuid::Uuid;

use crate::support::{TestApp, TestUser, create_bytes, get_header, read_error, wait_until};

const EXPIRE_LOCKS: &str =
    "UPDATE media SET lock_expires_at = lock_expires_at - interval '20 seconds'";

/// Starts an upload of `bytes`, and returns once the server has written `cut_offset` of them.
async fn start_upload(
    app: &TestApp,
    user: &TestUser,
    bytes: &[u8],
    cut_offset: usize,
) -> (Uuid, TcpStream) {
    let media_id = Uuid::new_v4();
    let stream = user
        .start_partial_put(media_id, bytes.len(), &bytes[..cut_offset])
        .await;
    wait_until("the bytes to be written", async || {
        let file_id: Option<Uuid> = sqlx::query_scalar("SELECT file_id FROM media WHERE id = $1")
            .bind(media_id)
            .fetch_optional(&app.database.pool)
            .await
            .unwrap();
        file_id
            .and_then(|file_id| {
                app.media_directory
                    .path()
                    .join(file_id.to_string())
                    .metadata()
                    .ok()
            })
            .is_some_and(|metadata| metadata.len() == cut_offset as u64)
    })
    .await;
    (media_id, stream)
}

/// Continues from the server's offset, checks the result, and returns that offset.
async fn resume_upload(user: &TestUser, media_id: Uuid, bytes: &[u8]) -> usize {
    let offset = user.get_upload_offset(media_id).await.unwrap();
    assert_eq!(
        user.put_media(media_id, offset, bytes.len(), &bytes[offset..])
            .await
            .status(),
        204
    );
    assert!(
        user.download_bytes(media_id).await == bytes,
        "content differs after resuming at {offset}"
    );
    offset
}

async fn assert_cuts_resume(length: usize, cut_offsets: impl IntoIterator<Item = usize>) {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let bytes = create_bytes(length);

    for cut_offset in cut_offsets {
        let (media_id, stream) = start_upload(&app, &user, &bytes, cut_offset).await;
        drop(stream);
        wait_until("the lock's release", async || {
            app.count_rows("media WHERE lock_expires_at IS NOT NULL")
                .await
                == 0
        })
        .await;

        assert_eq!(resume_upload(&user, media_id, &bytes).await, cut_offset);
    }
}

async fn read_status(stream: &mut TcpStream) -> String {
    let mut status_line = [0; "HTTP/1.1 200".len()];
    stream.read_exact(&mut status_line).await.unwrap();
    String::from_utf8_lossy(&status_line).replace("HTTP/1.1 ", "")
}

#[tokio::test]
async fn small_upload_cut_at_every_offset_resumes_there() {
    assert_cuts_resume(48, 0..48).await;
}

#[tokio::test]
async fn large_upload_cut_around_buffer_boundaries_resumes_there() {
    assert_cuts_resume(
        3_000_000,
        [8191, 8192, 131_071, 131_072, 131_073, 1_234_567, 2_999_999],
    )
    .await;
}

#[tokio::test]
async fn upload_cut_by_a_graceful_restart_resumes_at_the_cut() {
    let mut app = TestApp::start().await;
    let [mut user] = app.create_users().await;
    let bytes = create_bytes(500_000);
    let (media_id, _stream) = start_upload(&app, &user, &bytes, 200_001).await;

    assert!(app.server.terminate().await.success());
    app.server = app.start_instance().await;
    user.client = app.server.client.clone();

    assert_eq!(resume_upload(&user, media_id, &bytes).await, 200_001);
}

#[tokio::test]
async fn upload_cut_by_a_crash_resumes_once_its_lock_expires() {
    let mut app = TestApp::start().await;
    let [mut user] = app.create_users().await;
    let bytes = create_bytes(500_000);
    let (media_id, _stream) = start_upload(&app, &user, &bytes, 200_001).await;

    app.server.kill();
    app.server = app.start_instance().await;
    user.client = app.server.client.clone();
    app.execute_sql(EXPIRE_LOCKS).await;

    assert!(resume_upload(&user, media_id, &bytes).await <= 200_001);
}

#[tokio::test]
async fn second_writer_is_refused_on_another_instance_too() {
    let app = TestApp::start().await;
    let [mut user] = app.create_users().await;
    let second_instance = app.start_instance().await;
    let (media_id, _stream) = start_upload(&app, &user, b"abcd", 2).await;

    user.client = second_instance.client.clone();

    assert_eq!(
        read_error(user.put_media(media_id, 0, 4, b"wxyz").await).await,
        "409 uploadLocked"
    );
}

#[tokio::test]
async fn writer_that_lost_its_lock_cannot_record_an_offset() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let (media_id, mut stream) = start_upload(&app, &user, b"abcd", 2).await;
    app.execute_sql(EXPIRE_LOCKS).await;
    user.put_media(media_id, 0, 4, b"a").await;

    stream.write_all(b"cd").await.unwrap();

    assert_eq!(read_status(&mut stream).await, "409");
    assert_eq!(user.get_upload_offset(media_id).await, Some(1));
}

#[tokio::test]
async fn slow_upload_records_its_progress_and_extends_its_lock() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let bytes = create_bytes(100_000);
    let (media_id, mut stream) = start_upload(&app, &user, &bytes, 0).await;
    let mut remaining_bytes = bytes.iter();

    wait_until("a recorded offset", async || {
        stream
            .write_u8(*remaining_bytes.next().unwrap())
            .await
            .unwrap();
        user.get_upload_offset(media_id).await > Some(0)
    })
    .await;

    assert_eq!(
        app.count_rows("media WHERE lock_expires_at > now() + interval '15 seconds'")
            .await,
        1
    );
}

#[tokio::test]
async fn idle_upload_times_out_and_resumes_at_the_cut() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let (media_id, mut stream) = start_upload(&app, &user, b"abcd", 2).await;

    assert_eq!(read_status(&mut stream).await, "408");

    assert_eq!(resume_upload(&user, media_id, b"abcd").await, 2);
}

#[tokio::test]
async fn upload_whose_file_is_lost_starts_again_at_zero() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = Uuid::new_v4();
    user.put_media(media_id, 0, 4, b"ab").await;
    std::fs::remove_file(&app.list_media_files()[0]).unwrap();

    let response = user.put_media(media_id, 2, 4, b"cd").await;

    assert_eq!(get_header(&response, "Upload-Offset"), "0");
    user.put_media(media_id, 0, 4, b"abcd").await;
    assert_eq!(user.download_bytes(media_id).await, b"abcd");
}
