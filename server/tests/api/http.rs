use reqwest::{Method, Response};
use serde_json::json;

use crate::support::{TestApp, get_header, read_error};

const ALLOWED_ORIGIN: &str = "http://localhost:8081";

async fn send_from_origin(app: &TestApp, method: Method, origin: &str) -> Response {
    app.server
        .client
        .build_request(method, &format!("/media/{}", uuid::Uuid::nil()))
        .header("Origin", origin)
        .header("Access-Control-Request-Method", "PUT")
        .send()
        .await
        .unwrap()
}

#[test]
fn committed_openapi_file_is_current() {
    let rendered = kerbline_server::openapi::render_openapi().unwrap();

    assert!(
        rendered == include_str!("../../openapi.json"),
        "openapi.json is stale; run `npm run generate:api`"
    );
}

#[tokio::test]
async fn health_check_passes_with_a_database() {
    let app = TestApp::start().await;

    assert_eq!(app.server.client.get("/health").await.status(), 200);
}

#[tokio::test]
async fn health_check_fails_without_a_database() {
    let app = TestApp::start().await;

    app.database.remove().await;

    assert_eq!(
        read_error(app.server.client.get("/health").await).await,
        "503 serviceUnavailable"
    );
}

#[tokio::test]
async fn internal_error_hides_its_cause() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    app.execute_sql("DROP TABLE inbox_items").await;

    let body: serde_json::Value = user.get("/inbox").await.json().await.unwrap();

    assert_eq!(
        body,
        json!({ "code": "internalError", "message": "Internal server error" })
    );
}

#[tokio::test]
async fn no_response_may_be_cached() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let media_path = format!("/media/{}", user.upload_bytes(b"abcd").await);

    for path in ["/inbox", "/users/nobody", &media_path] {
        let response = user.get(path).await;
        assert_eq!(get_header(&response, "Cache-Control"), "no-store", "{path}");
    }
}

#[tokio::test]
async fn framework_rejections_are_json_errors() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let build_post = || user.build_request(Method::POST, "/auth/code");

    for (request, expected_error) in [
        (
            user.build_request(Method::GET, "/unknown"),
            "404 routeNotFound",
        ),
        (
            user.build_request(Method::PUT, "/inbox"),
            "405 methodNotAllowed",
        ),
        (
            user.build_request(Method::GET, "/media/not-a-uuid"),
            "400 invalidRequest",
        ),
        (user.build_request(Method::GET, "/ws"), "400 invalidRequest"),
        (build_post().body("{}"), "400 invalidRequest"),
        (
            build_post()
                .header("Content-Type", "application/json")
                .body("{"),
            "400 invalidRequest",
        ),
        (
            build_post().json(&json!({ "email": "a@example.test", "language": "fr" })),
            "400 invalidRequest",
        ),
        (
            build_post().json(&"a".repeat(64 * 1024)),
            "413 requestTooLarge",
        ),
    ] {
        assert_eq!(
            read_error(request.send().await.unwrap()).await,
            expected_error
        );
    }
}

#[tokio::test]
async fn blocked_request_times_out_with_a_json_error() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let mut transaction = app.database.pool.begin().await.unwrap();
    sqlx::raw_sql("LOCK TABLE inbox_items")
        .execute(&mut *transaction)
        .await
        .unwrap();

    assert_eq!(
        read_error(user.get("/inbox").await).await,
        "408 requestTimeout"
    );
}

#[tokio::test]
async fn allowed_origin_may_send_the_transfer_headers() {
    let app = TestApp::start_with_environment(&[("CORS_ORIGINS", ALLOWED_ORIGIN)]).await;

    let response = send_from_origin(&app, Method::OPTIONS, ALLOWED_ORIGIN).await;

    assert_eq!(
        get_header(&response, "Access-Control-Allow-Origin"),
        ALLOWED_ORIGIN
    );
    assert_eq!(
        get_header(&response, "Access-Control-Allow-Headers"),
        "authorization,content-type,range,upload-offset,upload-length"
    );
}

#[tokio::test]
async fn allowed_origin_may_read_the_transfer_headers() {
    let app = TestApp::start_with_environment(&[("CORS_ORIGINS", ALLOWED_ORIGIN)]).await;

    let response = send_from_origin(&app, Method::HEAD, ALLOWED_ORIGIN).await;

    assert_eq!(
        get_header(&response, "Access-Control-Expose-Headers"),
        "content-range,retry-after,upload-offset,upload-length"
    );
}

#[tokio::test]
async fn no_origin_is_allowed_by_default() {
    let app = TestApp::start().await;

    let response = send_from_origin(&app, Method::OPTIONS, ALLOWED_ORIGIN).await;

    assert!(
        !response
            .headers()
            .contains_key("Access-Control-Allow-Origin")
    );
}
