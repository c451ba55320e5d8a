use std::{fs, path::PathBuf, process::Command};

use jsonwebtoken::{EncodingKey, Header};
use serde_json::json;
use sqlx::AssertSqlSafe;
use tempfile::TempDir;
use uuid::Uuid;

use super::{
    ServerProcess, TestUser, create_server_command, database::TestDatabase, read_json,
    smtp::FakeSmtpServer,
};

const SECRET_KEY: &str = "0123456789abcdef0123456789abcdef";

/// A server with its own database, directories and SMTP server.
pub struct TestApp {
    // Declared first, so that the process ends before its database is dropped.
    pub server: ServerProcess,
    pub database: TestDatabase,
    pub smtp: FakeSmtpServer,
    pub media_directory: TempDir,
    pub firmware_directory: TempDir,
    environment: Vec<(&'static str, String)>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_environment(&[]).await
    }

    pub async fn start_with_environment(overrides: &[(&'static str, &str)]) -> Self {
        let database = TestDatabase::create().await;
        let smtp = FakeSmtpServer::start().await;
        let media_directory = TempDir::new().unwrap();
        let firmware_directory = TempDir::new().unwrap();
        let mut environment = vec![
            ("LISTEN_ADDRESS", "127.0.0.1:0".to_owned()),
            ("DATABASE_URL", database.url.clone()),
            ("DATABASE_MAX_CONNECTIONS", "5".to_owned()),
            ("SECRET_KEY", SECRET_KEY.to_owned()),
            ("SMTP_URL", format!("smtp://127.0.0.1:{}", smtp.port)),
            ("MAIL_FROM", "Kerbline <sign-in@kerbline.test>".to_owned()),
            (
                "MEDIA_DIRECTORY",
                media_directory.path().display().to_string(),
            ),
            (
                "FIRMWARE_DIRECTORY",
                firmware_directory.path().display().to_string(),
            ),
        ];
        environment.extend(
            overrides
                .iter()
                .map(|&(name, value)| (name, value.to_owned())),
        );
        let server = ServerProcess::start(create_command(&environment)).await;
        Self {
            server,
            database,
            smtp,
            media_directory,
            firmware_directory,
            environment,
        }
    }

    /// Starts another instance on the same database, directories and SMTP server.
    pub async fn start_instance(&self) -> ServerProcess {
        ServerProcess::start(create_command(&self.environment)).await
    }

    /// Requests a code and returns it from the mail.
    pub async fn receive_code(&self, email: &str) -> String {
        assert_eq!(self.server.client.request_code(email).await.status(), 204);
        self.smtp.take_mail(email).await.get_code()
    }

    pub async fn sign_in(&self, email: &str) -> TestUser {
        let code = self.receive_code(email).await;
        let account = read_json(self.server.client.verify_code(email, &code).await).await;
        TestUser {
            client: self.server.client.clone(),
            id: account["userId"].as_str().unwrap().parse().unwrap(),
            handle: account["handle"].as_str().unwrap().to_owned(),
            token: account["token"].as_str().unwrap().to_owned(),
        }
    }

    pub async fn create_users<const COUNT: usize>(&self) -> [TestUser; COUNT] {
        let mut users = Vec::new();
        for _ in 0..COUNT {
            users.push(
                self.sign_in(&format!("{}@example.test", Uuid::new_v4()))
                    .await,
            );
        }
        users.try_into().unwrap()
    }

    pub async fn execute_sql(&self, sql: &str) {
        sqlx::raw_sql(AssertSqlSafe(sql))
            .execute(&self.database.pool)
            .await
            .unwrap();
    }

    /// `source` is the text after `FROM`.
    pub async fn count_rows(&self, source: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {source}")))
            .fetch_one(&self.database.pool)
            .await
            .unwrap()
    }

    pub fn list_media_files(&self) -> Vec<PathBuf> {
        fs::read_dir(&self.media_directory)
            .unwrap()
            .map(|entry| entry.unwrap().path())
            .collect()
    }
}

/// Signs a token with the test server's key.
pub fn create_token(user_id: Uuid, remaining_lifetime_s: i64) -> String {
    let now = chrono::Utc::now().timestamp();
    let claims = json!({ "sub": user_id, "iat": now, "exp": now + remaining_lifetime_s });
    let key = EncodingKey::from_secret(SECRET_KEY.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap()
}

fn create_command(environment: &[(&str, String)]) -> Command {
    let mut command = create_server_command();
    command.envs(environment.iter().cloned());
    command
}
