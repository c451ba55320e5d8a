use serde_json::json;

use crate::support::{TestApp, compute_sha256, create_send_request, read_error, read_json};

#[tokio::test]
async fn item_describes_the_sender_the_file_and_the_session() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let session = sender.send_session(&recipient).await;

    let page = read_json(recipient.get("/inbox").await).await;

    let sent_at = page["items"][0]["sentAt"].as_str().unwrap();
    assert!(chrono::DateTime::parse_from_rfc3339(sent_at).is_ok());
    let expected_item = json!({
        "id": session.item_id,
        "senderHandle": sender.handle,
        "sentAt": sent_at,
        "mediaId": session.media_id,
        "sizeBytes": session.bytes.len(),
        "sha256": compute_sha256(&session.bytes),
        "summary": create_send_request(&recipient.handle, session.media_id, &session.bytes)["summary"],
    });
    assert_eq!(
        page,
        json!({ "items": [expected_item], "nextCursor": null, "pendingCount": 1 })
    );
}

#[tokio::test]
async fn items_are_listed_newest_first() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;

    let older_session = sender.send_session(&recipient).await;
    let newer_session = sender.send_session(&recipient).await;

    assert_eq!(
        recipient.list_inbox_ids().await,
        [newer_session.item_id, older_session.item_id]
    );
}

#[tokio::test]
async fn next_page_is_unaffected_by_a_new_arrival() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let older_session = sender.send_session(&recipient).await;
    sender.send_session(&recipient).await;
    let first_page = read_json(recipient.get("/inbox?limit=1").await).await;
    sender.send_session(&recipient).await;

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = read_json(
        recipient
            .get(&format!("/inbox?limit=1&cursor={cursor}"))
            .await,
    )
    .await;

    assert_eq!(last_page["items"][0]["id"], older_session.item_id);
    assert_eq!(last_page["nextCursor"], json!(null));
    assert_eq!(last_page["pendingCount"], 3);
}

#[tokio::test]
async fn invalid_paging_parameters_are_refused() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;

    for query in ["limit=0", "limit=101", "cursor=abc"] {
        assert_eq!(
            read_error(user.get(&format!("/inbox?{query}")).await).await,
            "400 invalidRequest"
        );
    }
}

#[tokio::test]
async fn accepting_is_idempotent_and_removes_the_item() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let session = sender.send_session(&recipient).await;

    assert_eq!(recipient.accept_item(&session.item_id).await.status(), 204);
    assert_eq!(recipient.accept_item(&session.item_id).await.status(), 204);

    assert!(recipient.list_inbox_ids().await.is_empty());
}

#[tokio::test]
async fn declining_is_idempotent_and_removes_the_item() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let session = sender.send_session(&recipient).await;

    assert_eq!(recipient.decline_item(&session.item_id).await.status(), 204);
    assert_eq!(recipient.decline_item(&session.item_id).await.status(), 204);

    assert!(recipient.list_inbox_ids().await.is_empty());
}

#[tokio::test]
async fn declined_item_cannot_be_accepted() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let session = sender.send_session(&recipient).await;
    recipient.decline_item(&session.item_id).await;

    assert_eq!(
        read_error(recipient.accept_item(&session.item_id).await).await,
        "404 inboxItemNotFound"
    );
}

#[tokio::test]
async fn only_the_recipient_can_see_or_answer_an_item() {
    let app = TestApp::start().await;
    let [sender, recipient, third_user] = app.create_users().await;
    let session = sender.send_session(&recipient).await;

    for user in [sender, third_user] {
        assert!(user.list_inbox_ids().await.is_empty());
        assert_eq!(
            read_error(user.accept_item(&session.item_id).await).await,
            "404 inboxItemNotFound"
        );
        assert_eq!(
            read_error(user.decline_item(&session.item_id).await).await,
            "404 inboxItemNotFound"
        );
    }

    assert_eq!(recipient.list_inbox_ids().await, [session.item_id]);
}
