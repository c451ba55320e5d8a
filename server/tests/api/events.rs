use serde_json::json;

use crate::support::{EventSocket, TestApp, create_token};

const FAST_HEARTBEAT: (&str, &str) = ("HEARTBEAT_INTERVAL_S", "1");

#[tokio::test]
async fn send_through_one_instance_is_pushed_by_both() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let second_instance = app.start_instance().await;
    let mut local_socket = EventSocket::subscribe(&app.server.client, &recipient).await;
    let mut remote_socket = EventSocket::subscribe(&second_instance.client, &recipient).await;

    let session = sender.send_session(&recipient).await;

    let expected = json!({
        "type": "inboxItemAdded",
        "itemId": session.item_id,
        "senderHandle": sender.handle,
    });
    assert_eq!(local_socket.receive_message().await, expected);
    assert_eq!(remote_socket.receive_message().await, expected);
}

#[tokio::test]
async fn third_user_receives_no_event_of_another_inbox() {
    let app = TestApp::start().await;
    let [sender, recipient, third_user] = app.create_users().await;
    let mut socket = EventSocket::subscribe(&app.server.client, &third_user).await;

    sender.send_session(&recipient).await;
    let own_session = sender.send_session(&third_user).await;

    assert_eq!(
        socket.receive_message().await["itemId"],
        own_session.item_id
    );
}

#[tokio::test]
async fn handle_change_is_pushed() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let mut socket = EventSocket::subscribe(&app.server.client, &user).await;

    user.change_handle("new_handle").await;

    assert_eq!(socket.receive_message().await["type"], "accountUpdated");
}

#[tokio::test]
async fn answering_an_item_is_pushed() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let mut socket = EventSocket::subscribe(&app.server.client, &recipient).await;
    let session = sender.send_session(&recipient).await;
    socket.receive_message().await;

    recipient.accept_item(&session.item_id).await;

    assert_eq!(
        socket.receive_message().await,
        json!({ "type": "inboxItemRemoved", "itemId": session.item_id })
    );
}

#[tokio::test]
async fn deletion_of_the_senders_account_is_pushed() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let mut socket = EventSocket::subscribe(&app.server.client, &recipient).await;
    let session = sender.send_session(&recipient).await;
    socket.receive_message().await;

    sender.delete_account().await;

    assert_eq!(
        socket.receive_message().await,
        json!({ "type": "inboxItemRemoved", "itemId": session.item_id })
    );
}

#[tokio::test]
async fn lost_listener_connection_is_announced_and_events_resume() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    let mut socket = EventSocket::subscribe(&app.server.client, &recipient).await;

    app.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .await;

    assert_eq!(socket.receive_message().await, json!({ "type": "resync" }));
    let session = sender.send_session(&recipient).await;
    assert_eq!(socket.receive_message().await["itemId"], session.item_id);
}

#[tokio::test]
async fn expired_token_closes_the_socket_with_4401() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let mut socket = EventSocket::connect(&app.server.client).await;

    socket.send_token(&create_token(user.id, -2)).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn socket_without_a_token_times_out() {
    let app = TestApp::start().await;

    let mut socket = EventSocket::connect(&app.server.client).await;

    assert_eq!(socket.receive_close_code().await, 4408);
}

#[tokio::test]
async fn oversized_message_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = EventSocket::connect(&app.server.client).await;

    socket.send_token(&"a".repeat(4096)).await;

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[tokio::test]
async fn open_socket_of_a_deleted_account_is_closed_with_4401() {
    let app = TestApp::start_with_environment(&[FAST_HEARTBEAT]).await;
    let [user] = app.create_users().await;
    let mut socket = EventSocket::subscribe(&app.server.client, &user).await;

    user.delete_account().await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn socket_that_answers_pings_keeps_receiving_heartbeats() {
    let app = TestApp::start_with_environment(&[FAST_HEARTBEAT]).await;
    let [user] = app.create_users().await;

    let mut socket = EventSocket::subscribe(&app.server.client, &user).await;

    for _ in 0..3 {
        assert_eq!(
            socket.receive_message().await,
            json!({ "type": "heartbeat" })
        );
    }
}

#[tokio::test]
async fn shutdown_closes_sockets_with_the_restart_code() {
    let mut app = TestApp::start().await;
    let [user] = app.create_users().await;
    let mut socket = EventSocket::subscribe(&app.server.client, &user).await;

    app.server.terminate().await;

    assert_eq!(socket.receive_close_code().await, 1012);
}
