//! A migrated database per test, copied from a template.

use std::hash::{DefaultHasher, Hash, Hasher};

use precepta_server::database::{MIGRATOR, Pool};
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions, Connection, PgConnection};
use uuid::Uuid;

const TEMPLATE_LOCK_KEY: i64 = 1;

pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let database = Self::reserve_name();
        let mut connection = open_maintenance_connection().await;
        let template_name = ensure_template(&mut connection).await;
        execute_sql(
            &mut connection,
            format!("CREATE DATABASE {} TEMPLATE {template_name}", database.name),
        )
        .await;
        database
    }

    /// For tests that create the database themselves. It is dropped like any other.
    pub fn reserve_name() -> Self {
        Self { name: format!("precepta_test_{}", Uuid::new_v4().simple()) }
    }

    pub fn get_options(&self) -> PgConnectOptions {
        get_server_options().database(&self.name)
    }

    /// Creates a pool of the kind that the server's functions take.
    pub fn create_pool(&self, max_connections: u32) -> Pool {
        Pool::new(self.get_options(), max_connections)
    }

    pub fn get_url(&self) -> String {
        let mut url = reqwest::Url::parse(&get_server_url()).unwrap();
        url.set_path(&self.name);
        url.into()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE IF EXISTS {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's own runtime cannot be blocked on.
        let cleanup_thread = std::thread::spawn(move || {
            actix_web::rt::System::new().block_on(async {
                execute_sql(&mut open_maintenance_connection().await, statement).await;
            });
        });
        cleanup_thread.join().unwrap();
    }
}

fn get_server_url() -> String {
    std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres:///precepta_dev".to_owned())
}

fn get_server_options() -> PgConnectOptions {
    get_server_url().parse().expect("DATABASE_URL is not a PostgreSQL URL")
}

async fn open_maintenance_connection() -> PgConnection {
    let options = get_server_options().database("postgres");
    options.connect().await.expect("PostgreSQL is not reachable at DATABASE_URL")
}

/// The template's name holds a hash of the migrations, so a changed migration gets a new one.
async fn ensure_template(connection: &mut PgConnection) -> String {
    let mut hasher = DefaultHasher::new();
    MIGRATOR.iter().for_each(|migration| migration.checksum.hash(&mut hasher));
    let template_name = format!("precepta_template_{:x}", hasher.finish());

    execute_sql(connection, format!("SELECT pg_advisory_lock({TEMPLATE_LOCK_KEY})")).await;
    let existing_template = sqlx::query("SELECT FROM pg_database WHERE datname = $1")
        .bind(&template_name)
        .fetch_optional(&mut *connection)
        .await
        .unwrap();
    if existing_template.is_none() {
        let draft = TestDatabase::reserve_name();
        execute_sql(connection, format!("CREATE DATABASE {}", draft.name)).await;
        let mut draft_connection = draft.get_options().connect().await.unwrap();
        MIGRATOR.run(&mut draft_connection).await.unwrap();
        draft_connection.close().await.unwrap();
        execute_sql(connection, format!("ALTER DATABASE {} RENAME TO {template_name}", draft.name))
            .await;
    }
    execute_sql(connection, format!("SELECT pg_advisory_unlock({TEMPLATE_LOCK_KEY})")).await;

    template_name
}

async fn execute_sql(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(connection).await.unwrap();
}
