use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, create_send_request, read_error, read_json};

const BYTES: &[u8] = b"bundle";

#[tokio::test]
async fn unknown_recipient_gives_404() {
    let app = TestApp::start().await;
    let [sender] = app.create_users().await;
    let media_id = sender.upload_bytes(BYTES).await;

    let response = sender
        .post_send(&create_send_request("nobody", media_id, BYTES))
        .await;

    assert_eq!(read_error(response).await, "404 userNotFound");
}

#[tokio::test]
async fn recipient_id_takes_precedence_over_a_handle_that_changed_owner() {
    let app = TestApp::start().await;
    let [sender, recipient, third_user] = app.create_users().await;
    let mut request =
        create_send_request(&recipient.handle, sender.upload_bytes(BYTES).await, BYTES);
    request["recipientId"] = json!(recipient.id);
    read_json(recipient.change_handle("new_handle").await).await;
    read_json(third_user.change_handle(&recipient.handle).await).await;

    let body = read_json(sender.post_send(&request).await).await;

    assert_eq!(body["recipientHandle"], "new_handle");
    assert_eq!(recipient.list_inbox_ids().await.len(), 1);
    assert!(third_user.list_inbox_ids().await.is_empty());
}

#[tokio::test]
async fn deleted_recipient_gives_404_even_if_the_handle_has_a_new_owner() {
    let app = TestApp::start().await;
    let [sender, recipient, third_user] = app.create_users().await;
    let mut request =
        create_send_request(&recipient.handle, sender.upload_bytes(BYTES).await, BYTES);
    request["recipientId"] = json!(recipient.id);
    recipient.delete_account().await;
    read_json(third_user.change_handle(&recipient.handle).await).await;

    let response = sender.post_send(&request).await;

    assert_eq!(read_error(response).await, "404 userNotFound");
}

#[tokio::test]
async fn concurrent_repeats_deliver_one_item() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let media_id = sender.upload_bytes(BYTES).await;

    let bodies = join_all(
        (0..8).map(async |_| read_json(sender.send_media(&recipient, media_id, BYTES).await).await),
    )
    .await;

    let item_ids = recipient.list_inbox_ids().await;
    assert_eq!(item_ids.len(), 1);
    assert!(bodies.iter().all(|body| body["itemId"] == item_ids[0]));
}

#[tokio::test]
async fn repeat_does_not_restore_a_declined_item() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let session = sender.send_session(&recipient).await;
    recipient.decline_item(&session.item_id).await;

    let response = sender
        .send_media(&recipient, session.media_id, &session.bytes)
        .await;

    assert_eq!(read_json(response).await["itemId"], session.item_id);
    assert!(recipient.list_inbox_ids().await.is_empty());
}

#[tokio::test]
async fn one_upload_can_be_sent_to_several_recipients() {
    let app = TestApp::start().await;
    let [sender, first_recipient, second_recipient] = app.create_users().await;
    let session = sender.send_session(&first_recipient).await;

    sender
        .send_media(&second_recipient, session.media_id, &session.bytes)
        .await;

    assert_eq!(
        second_recipient.download_bytes(session.media_id).await,
        session.bytes
    );
}

#[tokio::test]
async fn another_users_upload_cannot_be_sent() {
    let app = TestApp::start().await;
    let [owner, other_user] = app.create_users().await;
    let media_id = owner.upload_bytes(BYTES).await;

    let response = other_user.send_media(&other_user, media_id, BYTES).await;

    assert_eq!(read_error(response).await, "404 mediaNotFound");
}

#[tokio::test]
async fn incomplete_upload_cannot_be_sent() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let media_id = Uuid::new_v4();
    sender
        .put_media(media_id, 0, BYTES.len(), &BYTES[..2])
        .await;

    let response = sender.send_media(&recipient, media_id, BYTES).await;

    assert_eq!(read_error(response).await, "409 uploadIncomplete");
}

#[tokio::test]
async fn corrupt_upload_is_discarded_and_reaches_no_inbox() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let media_id = sender.upload_bytes(b"bungle").await;

    let response = sender.send_media(&recipient, media_id, BYTES).await;

    assert_eq!(read_error(response).await, "409 checksumMismatch");
    assert_eq!(sender.get_upload_offset(media_id).await, None);
    assert!(recipient.list_inbox_ids().await.is_empty());
}

#[tokio::test]
async fn wrong_digest_does_not_discard_an_upload_that_was_delivered() {
    let app = TestApp::start().await;
    let [sender, first_recipient, second_recipient] = app.create_users().await;
    let session = sender.send_session(&first_recipient).await;

    let response = sender
        .send_media(&second_recipient, session.media_id, BYTES)
        .await;

    assert_eq!(read_error(response).await, "409 checksumMismatch");
    assert_eq!(
        first_recipient.download_bytes(session.media_id).await,
        session.bytes
    );
}

#[tokio::test]
async fn upload_whose_file_is_lost_is_reported_as_missing() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let media_id = sender.upload_bytes(BYTES).await;
    std::fs::remove_file(&app.list_media_files()[0]).unwrap();

    let response = sender.send_media(&recipient, media_id, BYTES).await;

    assert_eq!(read_error(response).await, "404 mediaNotFound");
    assert_eq!(sender.get_upload_offset(media_id).await, None);
}

#[tokio::test]
async fn concurrent_sends_stop_at_twenty_unanswered_items() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let media_ids = join_all((0..25).map(|_| sender.upload_bytes(BYTES))).await;

    let responses = join_all(
        media_ids
            .iter()
            .map(|&media_id| sender.send_media(&recipient, media_id, BYTES)),
    )
    .await;

    assert_eq!(recipient.list_inbox_ids().await.len(), 20);
    let errors = join_all(
        responses
            .into_iter()
            .filter(|response| response.status() != 200)
            .map(read_error),
    )
    .await;
    assert_eq!(errors, ["429 tooManyPendingItems"; 5]);
}

#[tokio::test]
async fn answered_items_and_other_senders_do_not_count_towards_the_limit() {
    let app = TestApp::start().await;
    let [sender, other_sender, recipient] = app.create_users().await;
    let sessions = join_all((0..20).map(|_| sender.send_session(&recipient))).await;

    other_sender.send_session(&recipient).await;
    recipient.accept_item(&sessions[0].item_id).await;
    sender.send_session(&recipient).await;

    assert_eq!(recipient.list_inbox_ids().await.len(), 21);
}

#[tokio::test]
async fn values_out_of_bounds_are_refused() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let media_id = sender.upload_bytes(BYTES).await;

    for (pointer, value) in [
        ("/sha256", json!("abc")),
        ("/summary/trackName", json!("a".repeat(101))),
        ("/summary/vehicleName", json!("")),
        ("/summary/vehicleType", json!("boat")),
        ("/summary/startedAt", json!("+12026-05-02T09:30:00Z")),
        ("/summary/lapCount", json!(-1)),
        ("/summary/trackOutline", json!("00ff".repeat(65))),
        ("/summary/trackOutline", json!("00ff00")),
        ("/summary/trackOutline", json!("wxyz")),
    ] {
        let mut request = create_send_request(&recipient.handle, media_id, BYTES);
        *request.pointer_mut(pointer).unwrap() = value;
        assert_eq!(
            read_error(sender.post_send(&request).await).await,
            "400 invalidRequest",
            "{pointer}"
        );
    }
}

#[tokio::test]
async fn session_without_a_track_or_a_lap_can_be_sent() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let mut request =
        create_send_request(&recipient.handle, sender.upload_bytes(BYTES).await, BYTES);
    request["summary"]["trackName"] = json!(null);
    request["summary"]["bestLapMs"] = json!(null);
    request["summary"]["trackOutline"] = json!("");

    sender.post_send(&request).await;

    let page = read_json(recipient.get("/inbox").await).await;
    assert_eq!(page["items"][0]["summary"], request["summary"]);
}
