use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, create_token, read_error, read_json};

#[tokio::test]
async fn token_lasts_ninety_days() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;

    let claims: Value = jsonwebtoken::dangerous::insecure_decode(&user.token)
        .unwrap()
        .claims;

    assert_eq!(
        claims["exp"].as_i64().unwrap() - claims["iat"].as_i64().unwrap(),
        90 * 86_400
    );
}

#[tokio::test]
async fn expired_token_is_refused() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    let valid_user = TestUser {
        token: create_token(user.id, 600),
        ..user.clone()
    };
    let expired_user = TestUser {
        token: create_token(user.id, -2),
        ..user
    };

    assert_eq!(valid_user.get("/inbox").await.status(), 200);
    assert_eq!(
        read_error(expired_user.get("/inbox").await).await,
        "401 unauthorized"
    );
}

#[tokio::test]
async fn token_signed_with_another_key_is_refused() {
    let app = TestApp::start_with_environment(&[("SECRET_KEY", &"x".repeat(32))]).await;
    let [mut user] = app.create_users().await;

    user.token = create_token(user.id, 600);

    assert_eq!(
        read_error(user.get("/inbox").await).await,
        "401 unauthorized"
    );
}

#[tokio::test]
async fn deleted_accounts_token_is_refused_even_after_its_address_signs_in_again() {
    let app = TestApp::start().await;
    let user = app.sign_in("rider@example.test").await;

    user.delete_account().await;
    app.sign_in("rider@example.test").await;

    assert_eq!(
        read_error(user.get("/inbox").await).await,
        "401 unauthorized"
    );
}

#[tokio::test]
async fn deleting_an_account_removes_only_its_files() {
    let app = TestApp::start().await;
    let [user, other_user] = app.create_users().await;
    user.upload_bytes(b"first").await;
    let other_media_id = other_user.upload_bytes(b"second").await;

    user.delete_account().await;

    assert_eq!(app.list_media_files().len(), 1);
    assert_eq!(other_user.download_bytes(other_media_id).await, b"second");
}

#[tokio::test]
async fn deleting_an_account_withdraws_its_pending_items() {
    let app = TestApp::start().await;
    let [sender, recipient] = app.create_users().await;
    sender.send_session(&recipient).await;

    sender.delete_account().await;

    assert!(recipient.list_inbox_ids().await.is_empty());
}

#[tokio::test]
async fn account_has_its_current_handle() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;
    user.change_handle("new_handle").await;

    let body = read_json(user.get("/me").await).await;

    assert_eq!(body, json!({ "userId": user.id, "handle": "new_handle" }));
}

#[tokio::test]
async fn lookup_ignores_case_and_returns_no_address() {
    let app = TestApp::start().await;
    let [user, other_user] = app.create_users().await;
    user.change_handle("Rider_1").await;

    let body = read_json(other_user.get("/users/rIDER_1").await).await;

    assert_eq!(body, json!({ "userId": user.id, "handle": "Rider_1" }));
}

#[tokio::test]
async fn lookup_of_an_unknown_handle_gives_404() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;

    for path in ["/users/nobody", "/users/a%00b"] {
        assert_eq!(read_error(user.get(path).await).await, "404 userNotFound");
    }
}

#[tokio::test]
async fn handle_that_differs_only_in_case_is_taken() {
    let app = TestApp::start().await;
    let [user, other_user] = app.create_users().await;
    user.change_handle("rider").await;

    assert_eq!(
        read_error(other_user.change_handle("RIDER").await).await,
        "409 handleTaken"
    );
}

#[tokio::test]
async fn handle_has_3_to_20_letters_digits_or_underscores() {
    let app = TestApp::start().await;
    let [user] = app.create_users().await;

    for handle in ["a_1", &"a".repeat(20)] {
        assert_eq!(
            read_json(user.change_handle(handle).await).await["handle"],
            handle
        );
    }
    for handle in ["ab", &"a".repeat(21), "two words", "żółw"] {
        assert_eq!(
            read_error(user.change_handle(handle).await).await,
            "400 invalidHandle"
        );
    }
}

#[tokio::test]
async fn every_operation_documented_with_a_token_requires_one() {
    let app = TestApp::start().await;
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut statuses = Vec::new();

    for (template, operations) in document["paths"].as_object().unwrap() {
        let path = template.replace("{id}", &uuid::Uuid::nil().to_string());
        for (method, operation) in operations.as_object().unwrap() {
            if operation.get("security").is_some() {
                let method: Method = method.to_uppercase().parse().unwrap();
                let response = app
                    .server
                    .client
                    .build_request(method, &path)
                    .send()
                    .await
                    .unwrap();
                statuses.push(response.status().as_u16());
            }
        }
    }

    assert_eq!(statuses, [401; 11]);
}
