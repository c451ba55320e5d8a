use futures_util::future::join_all;
use serde_json::json;

use crate::support::{TestApp, read_error, read_json, wait_until};

const EMAIL: &str = "rider@example.test";

#[tokio::test]
async fn first_sign_in_creates_an_account_with_a_handle_unrelated_to_the_address() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let account = read_json(app.server.client.verify_code(EMAIL, &code).await).await;

    assert_eq!(account["isNewAccount"], true);
    let suffix = account["handle"]
        .as_str()
        .unwrap()
        .strip_prefix("rider_")
        .unwrap();
    assert!(suffix.parse::<u32>().is_ok());
}

#[tokio::test]
async fn second_sign_in_returns_the_same_account() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    let code = app.receive_code(EMAIL).await;

    let account = read_json(app.server.client.verify_code(EMAIL, &code).await).await;

    assert_eq!(account["userId"], json!(user.id));
    assert_eq!(account["isNewAccount"], false);
}

#[tokio::test]
async fn address_is_trimmed_and_lower_cased() {
    let app = TestApp::start().await;

    app.server.client.request_code(" Rider@Example.TEST ").await;
    let code = app.smtp.take_mail(EMAIL).await.get_code();

    assert_eq!(
        app.server
            .client
            .verify_code("RIDER@example.test", &code)
            .await
            .status(),
        200
    );
}

#[tokio::test]
async fn code_request_has_the_same_response_for_new_and_known_addresses() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;

    for email in [EMAIL, "new@example.test"] {
        let response = app.server.client.request_code(email).await;
        assert_eq!(response.status(), 204);
        assert_eq!(response.text().await.unwrap(), "");
    }
}

#[tokio::test]
async fn malformed_address_is_refused() {
    let app = TestApp::start().await;

    for email in [
        "",
        "rider",
        "rider@",
        "a b@example.test",
        "a\0@example.test",
        "\"a\"@example.test",
        "a@example.test\r\nBcc: b@example.test",
    ] {
        let response = app.server.client.request_code(email).await;
        assert_eq!(read_error(response).await, "400 invalidEmail", "{email:?}");
    }
}

#[tokio::test]
async fn code_of_another_address_is_refused() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    while app.receive_code("other@example.test").await == code {}

    let response = app
        .server
        .client
        .verify_code("other@example.test", &code)
        .await;

    assert_eq!(read_error(response).await, "400 incorrectCode");
}

#[tokio::test]
async fn concurrent_uses_of_one_code_succeed_once() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let responses = join_all((0..10).map(|_| app.server.client.verify_code(EMAIL, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status() == 200)
            .count(),
        1
    );
}

#[tokio::test]
async fn code_is_valid_after_nine_minutes() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    app.execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '9 minutes'")
        .await;

    assert_eq!(
        app.server.client.verify_code(EMAIL, &code).await.status(),
        200
    );
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    app.execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")
        .await;

    let response = app.server.client.verify_code(EMAIL, &code).await;

    assert_eq!(read_error(response).await, "400 codeExpired");
}

#[tokio::test]
async fn new_code_replaces_the_earlier_one() {
    let app = TestApp::start().await;
    let earlier_code = app.receive_code(EMAIL).await;
    while app.receive_code(EMAIL).await == earlier_code {}

    let response = app.server.client.verify_code(EMAIL, &earlier_code).await;

    assert_eq!(read_error(response).await, "400 incorrectCode");
}

#[tokio::test]
async fn no_plaintext_code_stays_in_the_database_after_sending() {
    let app = TestApp::start().await;

    let code = app.receive_code(EMAIL).await;

    wait_until("an empty outbox", async || {
        app.count_rows("mail_outbox").await == 0
    })
    .await;
    let hashed_codes = format!(
        "sign_in_codes WHERE position('{code}' IN code_hash) = 0 AND code_hash <> sha256('{code}')"
    );
    assert_eq!(app.count_rows(&hashed_codes).await, 1);
}

#[tokio::test]
async fn log_holds_no_code_token_or_address() {
    let mut app = TestApp::start_with_environment(&[(
        "RUST_LOG",
        "info,kerbline_server=trace,tower_http=trace",
    )])
    .await;
    let code = app.receive_code(EMAIL).await;
    let user = app.sign_in(EMAIL).await;
    app.server.client.verify_code(EMAIL, &code).await;
    user.get(&format!("/users/{EMAIL}")).await;

    app.server.terminate().await;

    let log = app.server.read_log();
    assert!(log.contains("/auth/verify"));
    assert!(!log.contains("rider") && !log.contains(&user.token));
    // The first word of a line is its timestamp, which has six digits too.
    assert!(
        log.lines()
            .all(|line| !line.split_once(' ').unwrap().1.contains(&code))
    );
}
