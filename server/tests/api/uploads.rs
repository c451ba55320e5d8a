use futures_util::future::join_all;
use reqwest::Method;
use uuid::Uuid;

use crate::support::{TestApp, TestUser, create_bytes, get_header, read_error};

const MEBIBYTE: usize = 1024 * 1024;

async fn reserve_bytes(user: &TestUser, length: usize) -> reqwest::Response {
    user.put_media(Uuid::new_v4(), 0, length, &[]).await
}

#[tokio::test]
async fn chunks_are_appended_and_each_returns_the_new_offset() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let (media_id, bytes) = (Uuid::new_v4(), create_bytes(600_000));

    for (start, end) in [(0, 262_144), (262_144, 524_288), (524_288, 600_000)] {
        let response = user
            .put_media(media_id, start, bytes.len(), &bytes[start..end])
            .await;
        assert_eq!(get_header(&response, "Upload-Offset"), end.to_string());
    }

    assert!(user.download_bytes(media_id).await == bytes);
}

#[tokio::test]
async fn wrong_offset_gives_409_with_the_stored_offset() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = Uuid::new_v4();
    user.put_media(media_id, 0, MEBIBYTE, b"abcd").await;

    for offset in [0, 3, 5] {
        let response = user
            .put_media(media_id, offset, MEBIBYTE, &create_bytes(262_144))
            .await;
        assert_eq!(get_header(&response, "Upload-Offset"), "4");
        assert_eq!(read_error(response).await, "409 uploadOffsetMismatch");
    }
}

#[tokio::test]
async fn unknown_upload_must_start_at_offset_zero() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = Uuid::new_v4();

    let response = user.put_media(media_id, 4, 10, b"efgh").await;

    assert_eq!(get_header(&response, "Upload-Offset"), "0");
    assert_eq!(user.get_upload_offset(media_id).await, None);
}

#[tokio::test]
async fn upload_length_cannot_change() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = Uuid::new_v4();
    user.put_media(media_id, 0, 10, b"abcd").await;

    let response = user.put_media(media_id, 4, 11, b"e").await;

    assert_eq!(read_error(response).await, "409 uploadLengthMismatch");
}

#[tokio::test]
async fn body_cannot_extend_beyond_upload_length() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;

    let response = user.put_media(Uuid::new_v4(), 0, 3, b"abcd").await;

    assert_eq!(read_error(response).await, "409 uploadLengthMismatch");
}

#[tokio::test]
async fn malformed_upload_headers_are_refused() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;

    for (offset, length) in [
        ("", "1"),
        ("-1", "1"),
        ("0", "0"),
        ("0", "99999999999999999999"),
    ] {
        let request = user
            .build_request(Method::PUT, &format!("/media/{}", Uuid::new_v4()))
            .header("Upload-Offset", offset)
            .header("Upload-Length", length);
        assert_eq!(
            read_error(request.send().await.unwrap()).await,
            "400 invalidRequest"
        );
    }
}

#[tokio::test]
async fn complete_upload_is_immutable() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_id = user.upload_bytes(b"abcd").await;

    assert_eq!(user.put_media(media_id, 0, 4, b"wxyz").await.status(), 409);
    assert_eq!(user.put_media(media_id, 4, 4, b"wxyz").await.status(), 409);

    assert_eq!(user.download_bytes(media_id).await, b"abcd");
}

#[tokio::test]
async fn another_user_can_neither_see_nor_write_an_upload() {
    let app = TestApp::start().await;
    let [owner, other_user] = app.create_users().await;
    let media_id = Uuid::new_v4();
    owner.put_media(media_id, 0, 4, b"ab").await;

    assert_eq!(other_user.get_upload_offset(media_id).await, None);
    for offset in [0, 2] {
        let response = other_user.put_media(media_id, offset, 4, b"yz").await;
        assert_eq!(read_error(response).await, "404 mediaNotFound");
    }

    owner.put_media(media_id, 2, 4, b"cd").await;
    assert_eq!(owner.download_bytes(media_id).await, b"abcd");
}

#[tokio::test]
async fn bundle_is_limited_to_32_mebibytes() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;

    assert_eq!(reserve_bytes(&user, 32 * MEBIBYTE).await.status(), 204);
    assert_eq!(
        read_error(reserve_bytes(&user, 32 * MEBIBYTE + 1).await).await,
        "413 bundleTooLarge"
    );
}

#[tokio::test]
async fn each_account_can_reserve_500_mebibytes() {
    let app = TestApp::start().await;
    let [user, other_user] = app.create_users().await;
    for _ in 0..20 {
        assert_eq!(reserve_bytes(&user, 25 * MEBIBYTE).await.status(), 204);
    }

    assert_eq!(
        read_error(reserve_bytes(&user, 1).await).await,
        "413 quotaExceeded"
    );
    assert_eq!(reserve_bytes(&other_user, 1).await.status(), 204);
}

#[tokio::test]
async fn concurrent_uploads_cannot_pass_the_quota() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;

    let responses = join_all((0..30).map(|_| reserve_bytes(&user, 25 * MEBIBYTE))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status() == 204)
            .count(),
        20
    );
}
