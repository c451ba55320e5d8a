use futures_util::future::join_all;
use serde_json::json;

use crate::support::{FakeSmtpServer, SmtpMode, TestApp, wait_until};

const EMAIL: &str = "rider@example.test";

async fn request_code_and_wait_for_failure(app: &TestApp) {
    assert_eq!(app.server.client.request_code(EMAIL).await.status(), 204);
    wait_until("a failed attempt", async || {
        app.count_rows("mail_outbox WHERE attempt_count > 0").await > 0
    })
    .await;
}

async fn wait_for_empty_outbox(app: &TestApp) {
    wait_until("an empty outbox", async || {
        app.count_rows("mail_outbox").await == 0
    })
    .await;
}

#[tokio::test]
async fn mail_is_in_the_requested_language() {
    let app = TestApp::start().await;

    for (language, expected_title) in [
        ("en", "Your Kerbline sign-in code"),
        ("pl", "Twój kod logowania do Kerbline"),
        ("de", "Dein Kerbline-Anmeldecode"),
        ("it", "Il tuo codice di accesso a Kerbline"),
        ("es", "Tu código de acceso a Kerbline"),
    ] {
        app.server
            .client
            .post_json(
                "/auth/code",
                json!({ "email": EMAIL, "language": language }),
            )
            .await;

        let mail = app.smtp.take_mail(EMAIL).await;
        assert_eq!(
            mail.subject,
            format!("{expected_title}: {}", mail.get_code())
        );
        assert!(mail.body.starts_with(expected_title));
    }
}

#[tokio::test]
async fn mail_is_delivered_after_an_smtp_outage() {
    let app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::Disconnect);
    request_code_and_wait_for_failure(&app).await;

    app.smtp.set_mode(SmtpMode::Accept);

    let code = app.smtp.take_mail(EMAIL).await.get_code();
    assert_eq!(
        app.server.client.verify_code(EMAIL, &code).await.status(),
        200
    );
}

#[tokio::test]
async fn queued_mail_survives_a_crash() {
    let mut app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::Disconnect);
    request_code_and_wait_for_failure(&app).await;

    app.server.kill();
    app.smtp.set_mode(SmtpMode::Accept);
    app.server = app.start_instance().await;

    let code = app.smtp.take_mail(EMAIL).await.get_code();
    assert_eq!(
        app.server.client.verify_code(EMAIL, &code).await.status(),
        200
    );
}

#[tokio::test]
async fn mail_with_a_replaced_code_is_not_sent() {
    let app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::Disconnect);
    request_code_and_wait_for_failure(&app).await;
    app.execute_sql("UPDATE mail_outbox SET next_attempt_at = now() + interval '30 seconds'")
        .await;
    app.smtp.set_mode(SmtpMode::Accept);

    app.server.client.request_code(EMAIL).await;

    wait_for_empty_outbox(&app).await;
    assert_eq!(app.smtp.list_recipients(), [EMAIL]);
}

#[tokio::test]
async fn mail_with_an_expired_code_is_not_sent() {
    let app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::Disconnect);
    request_code_and_wait_for_failure(&app).await;
    app.execute_sql("UPDATE mail_outbox SET expires_at = now(), next_attempt_at = now()")
        .await;
    app.smtp.set_mode(SmtpMode::Accept);

    // The outbox is drained in order, so the expired mail would have arrived before this one.
    app.receive_code("other@example.test").await;

    assert!(app.smtp.list_recipients().is_empty());
}

#[tokio::test]
async fn second_instance_skips_a_mail_that_is_being_sent() {
    let app = TestApp::start().await;
    let second_instance = app.start_instance().await;
    app.smtp.set_mode(SmtpMode::WithholdReply);
    app.server.client.request_code(EMAIL).await;
    wait_until("the first mail", async || {
        app.smtp.list_recipients().len() == 1
    })
    .await;

    second_instance
        .client
        .request_code("other@example.test")
        .await;
    wait_until("the second mail", async || {
        app.smtp.list_recipients().len() == 2
    })
    .await;
    app.smtp.set_mode(SmtpMode::Accept);

    wait_for_empty_outbox(&app).await;
    assert_eq!(app.smtp.list_recipients(), [EMAIL, "other@example.test"]);
}

#[tokio::test]
async fn two_instances_send_each_mail_once() {
    let app = TestApp::start().await;
    let second_instance = app.start_instance().await;
    let clients = [&app.server.client, &second_instance.client];
    let emails: Vec<_> = (0..30)
        .map(|index| format!("user{index:02}@example.test"))
        .collect();

    join_all(
        emails
            .iter()
            .zip(clients.iter().cycle())
            .map(|(email, client)| client.request_code(email)),
    )
    .await;

    wait_for_empty_outbox(&app).await;
    let mut recipients = app.smtp.list_recipients();
    recipients.sort();
    assert_eq!(recipients, emails);
}

#[tokio::test]
async fn relay_without_starttls_gets_no_mail_when_tls_is_required() {
    let relay = FakeSmtpServer::start().await;
    let smtp_url = format!("smtp://127.0.0.1:{}?tls=required", relay.port);
    let app = TestApp::start_with_environment(&[("SMTP_URL", &smtp_url)]).await;

    request_code_and_wait_for_failure(&app).await;

    assert!(app.server.read_log().contains("STARTTLS is not supported"));
    assert!(relay.list_recipients().is_empty());
}

#[tokio::test]
async fn smtp_rejection_is_logged_without_the_address() {
    let app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::RejectRecipient);

    request_code_and_wait_for_failure(&app).await;

    let log = app.server.read_log();
    assert!(log.contains("status 550"));
    assert!(!log.contains("rider"));
}
