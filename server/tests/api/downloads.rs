use reqwest::{Method, Response};
use uuid::Uuid;

use crate::support::{TestApp, TestUser, get_header, read_error};

async fn get_range(user: &TestUser, media_id: Uuid, range: &str) -> Response {
    user.build_request(Method::GET, &format!("/media/{media_id}"))
        .header("Range", range)
        .send()
        .await
        .unwrap()
}

#[tokio::test]
async fn recipient_downloads_the_sent_bytes() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;

    let session = sender.send_session(&recipient).await;

    assert_eq!(
        recipient.download_bytes(session.media_id).await,
        session.bytes
    );
}

#[tokio::test]
async fn third_user_cannot_download() {
    let app = TestApp::start().await;
    let [sender, recipient, third_user] = app.create_users().await;
    sender.send_session(&third_user).await;

    let session = sender.send_session(&recipient).await;

    assert_eq!(
        read_error(third_user.get_media(session.media_id).await).await,
        "404 mediaNotFound"
    );
}

#[tokio::test]
async fn recipient_cannot_download_after_declining() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let session = sender.send_session(&recipient).await;

    recipient.decline_item(&session.item_id).await;

    assert_eq!(
        read_error(recipient.get_media(session.media_id).await).await,
        "404 mediaNotFound"
    );
}

#[tokio::test]
async fn earlier_recipient_cannot_download_a_new_upload_under_a_reused_id() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let session = sender.send_session(&recipient).await;
    app.execute_sql("DELETE FROM media").await;

    assert_eq!(
        sender
            .put_media(session.media_id, 0, 4, b"abcd")
            .await
            .status(),
        204
    );

    assert_eq!(
        read_error(recipient.get_media(session.media_id).await).await,
        "404 mediaNotFound"
    );
}

#[tokio::test]
async fn incomplete_upload_cannot_be_downloaded() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = Uuid::new_v4();

    user.put_media(media_id, 0, 4, b"ab").await;

    assert_eq!(
        read_error(user.get_media(media_id).await).await,
        "404 mediaNotFound"
    );
}

#[tokio::test]
async fn range_selects_part_of_the_file() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = user.upload_bytes(b"0123456789").await;

    let response = get_range(&user, media_id, "bytes=2-5").await;

    assert_eq!(response.status(), 206);
    assert_eq!(get_header(&response, "Content-Range"), "bytes 2-5/10");
    assert_eq!(response.text().await.unwrap(), "2345");
}

#[tokio::test]
async fn range_that_ends_beyond_the_file_is_truncated() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = user.upload_bytes(b"0123456789").await;

    let response = get_range(&user, media_id, "bytes=8-262143").await;

    assert_eq!(response.text().await.unwrap(), "89");
}

#[tokio::test]
async fn range_that_starts_beyond_the_file_gives_416() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = user.upload_bytes(b"0123456789").await;

    let response = get_range(&user, media_id, "bytes=10-20").await;

    assert_eq!(get_header(&response, "Content-Range"), "bytes */10");
    assert_eq!(read_error(response).await, "416 rangeNotSatisfiable");
}
