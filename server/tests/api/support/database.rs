use reqwest::Url;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool, postgres::PgPoolOptions};
use uuid::Uuid;

/// An empty database on the server in `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: String,
    pub pool: PgPool,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("kerbline_test_{}", Uuid::new_v4().simple());
        execute_maintenance_sql(format!("CREATE DATABASE {name}")).await;
        let mut url = Url::parse(&read_database_url()).unwrap();
        url.set_path(&name);
        let pool = PgPoolOptions::new()
            .max_connections(1)
            .connect_lazy(url.as_str())
            .unwrap();
        Self {
            url: url.into(),
            pool,
            name,
        }
    }

    /// Ends every connection and refuses new ones.
    pub async fn remove(&self) {
        execute_maintenance_sql(format!(
            "DROP DATABASE IF EXISTS {} WITH (FORCE)",
            self.name
        ))
        .await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and a runtime cannot be nested in the test's thread.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Builder::new_current_thread()
                    .enable_all()
                    .build();
                runtime.unwrap().block_on(self.remove());
            });
        });
    }
}

fn read_database_url() -> String {
    std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres://localhost/postgres".to_owned())
}

async fn execute_maintenance_sql(sql: String) {
    let mut connection = PgConnection::connect(&read_database_url())
        .await
        .expect("DATABASE_URL must name an existing database");
    sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
