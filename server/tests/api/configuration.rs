use tempfile::TempDir;

use crate::support::create_server_command;

/// Starts the server with one variable overridden, and returns what it prints as it fails.
fn read_start_error(name: &str, value: &str) -> String {
    let directory = TempDir::new().unwrap();
    let output = create_server_command()
        .current_dir(&directory)
        // No PostgreSQL socket is in this directory, so even a valid configuration exits.
        .env(
            "DATABASE_URL",
            format!("postgres:///kerbline?host={}", directory.path().display()),
        )
        .env("SECRET_KEY", "x".repeat(32))
        .env("SMTP_URL", "smtp://mail.example.test")
        .env("MAIL_FROM", "sign-in@kerbline.test")
        .env("MEDIA_DIRECTORY", "media")
        .env(name, value)
        .output()
        .unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[test]
fn required_variables_have_no_default() {
    for name in [
        "DATABASE_URL",
        "SECRET_KEY",
        "SMTP_URL",
        "MAIL_FROM",
        "MEDIA_DIRECTORY",
    ] {
        assert!(
            read_start_error(name, "").contains(&format!("{name} is not set")),
            "{name}"
        );
    }
}

#[test]
fn invalid_value_is_reported_with_its_variable() {
    for (name, value) in [
        ("SECRET_KEY", "short"),
        ("LISTEN_ADDRESS", "8787"),
        ("DATABASE_MAX_CONNECTIONS", "2"),
        ("SMTP_URL", "http://mail.example.test"),
        ("MAIL_FROM", "nobody"),
        ("FIRMWARE_DIRECTORY", "absent"),
        ("CORS_ORIGINS", "http://localhost:8081/"),
        ("TRUSTED_PROXIES", "10.0.0.0/33"),
        ("CODES_PER_CLIENT_PER_HOUR", "0"),
        ("HEARTBEAT_INTERVAL_S", "0"),
    ] {
        let error = read_start_error(name, value);
        assert!(error.contains(name), "{name}: {error}");
    }
}

#[test]
fn unreachable_database_is_reported_with_its_variable() {
    let error = read_start_error("LISTEN_ADDRESS", "127.0.0.1:0");

    assert!(
        error.contains("cannot connect to the database in DATABASE_URL"),
        "{error}"
    );
}
