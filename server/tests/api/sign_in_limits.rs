use futures_util::future::join_all;
use reqwest::{Method, Response};
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, get_header, read_error};

const EMAIL: &str = "rider@example.test";
const ONE_CODE_PER_CLIENT: (&str, &str) = ("CODES_PER_CLIENT_PER_HOUR", "1");
const TRUST_LOOPBACK: (&str, &str) = ("TRUSTED_PROXIES", "127.0.0.1");

fn create_incorrect_code(code: &str) -> String {
    format!("{:06}", (code.parse::<u32>().unwrap() + 1) % 1_000_000)
}

/// Requests a code, submits `guess_count` incorrect ones, and returns the code.
async fn submit_incorrect_codes(app: &TestApp, guess_count: usize) -> String {
    let code = app.receive_code(EMAIL).await;
    for _ in 0..guess_count {
        let response = app
            .server
            .client
            .verify_code(EMAIL, &create_incorrect_code(&code))
            .await;
        assert_eq!(read_error(response).await, "400 incorrectCode");
    }
    code
}

/// Sends 40 wrong guesses at once through two instances, and counts those that were evaluated.
async fn count_evaluated_guesses(app: &TestApp, code: &str) -> usize {
    let second_instance = app.start_instance().await;
    let clients = [&app.server.client, &second_instance.client];
    let incorrect_code = create_incorrect_code(code);
    let guesses = clients
        .iter()
        .cycle()
        .take(40)
        .map(async |client| read_error(client.verify_code(EMAIL, &incorrect_code).await).await);
    join_all(guesses)
        .await
        .iter()
        .filter(|error| *error == "400 incorrectCode")
        .count()
}

async fn request_code_for_client(app: &TestApp, forwarded_for: &str) -> Response {
    app.server
        .client
        .build_request(Method::POST, "/auth/code")
        .header("X-Forwarded-For", forwarded_for)
        .json(&json!({ "email": format!("{}@example.test", Uuid::new_v4()), "language": "en" }))
        .send()
        .await
        .unwrap()
}

#[tokio::test]
async fn code_survives_four_wrong_guesses() {
    let app = TestApp::start().await;

    let code = submit_incorrect_codes(&app, 4).await;

    assert_eq!(
        app.server.client.verify_code(EMAIL, &code).await.status(),
        200
    );
}

#[tokio::test]
async fn five_wrong_guesses_end_a_code() {
    let app = TestApp::start().await;

    let code = submit_incorrect_codes(&app, 5).await;

    let response = app.server.client.verify_code(EMAIL, &code).await;
    assert_eq!(read_error(response).await, "400 codeExpired");
}

#[tokio::test]
async fn concurrent_guesses_cannot_pass_the_limit_of_a_code() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    assert_eq!(count_evaluated_guesses(&app, &code).await, 5);
}

#[tokio::test]
async fn concurrent_guesses_cannot_pass_the_limit_of_an_address() {
    let app = TestApp::start().await;
    submit_incorrect_codes(&app, 4).await;
    submit_incorrect_codes(&app, 4).await;
    let code = app.receive_code(EMAIL).await;

    assert_eq!(count_evaluated_guesses(&app, &code).await, 2);
}

#[tokio::test]
async fn new_code_does_not_reset_the_failures_of_an_address() {
    let app = TestApp::start().await;
    submit_incorrect_codes(&app, 5).await;
    submit_incorrect_codes(&app, 5).await;
    let code = app.receive_code(EMAIL).await;

    let response = app.server.client.verify_code(EMAIL, &code).await;

    assert_eq!(read_error(response).await, "429 tooManyAttempts");
}

#[tokio::test]
async fn failures_stop_counting_after_an_hour() {
    let app = TestApp::start().await;
    submit_incorrect_codes(&app, 5).await;
    submit_incorrect_codes(&app, 5).await;
    app.execute_sql("UPDATE rate_limits SET expires_at = expires_at - interval '1 hour'")
        .await;

    let code = submit_incorrect_codes(&app, 1).await;

    assert_eq!(
        app.server.client.verify_code(EMAIL, &code).await.status(),
        200
    );
}

#[tokio::test]
async fn address_gets_ten_codes_an_hour() {
    let app = TestApp::start().await;

    let responses = join_all((0..15).map(|_| app.server.client.request_code(EMAIL))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status() == 204)
            .count(),
        10
    );
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status() == 429)
            .count(),
        5
    );
}

#[tokio::test]
async fn client_over_its_limit_is_told_when_to_retry() {
    let app = TestApp::start_with_environment(&[ONE_CODE_PER_CLIENT]).await;
    app.receive_code(EMAIL).await;

    let response = app.server.client.request_code("other@example.test").await;

    assert!((3500..=3600).contains(&get_header(&response, "Retry-After").parse().unwrap()));
    assert_eq!(read_error(response).await, "429 tooManyCodeRequests");
}

#[tokio::test]
async fn forwarded_address_from_an_untrusted_peer_is_ignored() {
    let app = TestApp::start_with_environment(&[ONE_CODE_PER_CLIENT]).await;
    request_code_for_client(&app, "192.0.2.1").await;

    assert_eq!(
        request_code_for_client(&app, "192.0.2.2").await.status(),
        429
    );
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = TestApp::start_with_environment(&[ONE_CODE_PER_CLIENT, TRUST_LOOPBACK]).await;
    request_code_for_client(&app, "192.0.2.1").await;

    assert_eq!(
        request_code_for_client(&app, "192.0.2.2").await.status(),
        204
    );
}

#[tokio::test]
async fn addresses_that_the_client_prepends_are_ignored() {
    let app = TestApp::start_with_environment(&[ONE_CODE_PER_CLIENT, TRUST_LOOPBACK]).await;
    request_code_for_client(&app, "192.0.2.1").await;

    assert_eq!(
        request_code_for_client(&app, "198.51.100.7, 192.0.2.1")
            .await
            .status(),
        429
    );
}

#[tokio::test]
async fn addresses_in_one_ipv6_prefix_share_a_limit() {
    let app = TestApp::start_with_environment(&[ONE_CODE_PER_CLIENT, TRUST_LOOPBACK]).await;
    request_code_for_client(&app, "2001:db8::1").await;

    assert_eq!(
        request_code_for_client(&app, "2001:db8::2").await.status(),
        429
    );
}
