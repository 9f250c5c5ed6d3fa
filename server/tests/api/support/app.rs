//! A running server with one program and a signed-in user for each kind of caller.

use precepta_server::auth::sessions::create_session;
use precepta_server::auth::tokens::TokenKeys;
use precepta_server::config::Config;
use precepta_server::http::start_server;
use precepta_server::users::queries::insert_user;
use precepta_server::users::{NewUser, Role};
use reqwest::Method;
use serde_json::Value;
use sqlx::PgPool;
use sqlx::postgres::PgPoolOptions;
use tempfile::TempDir;
use uuid::Uuid;

use super::database::TestDatabase;
use super::{TestRequest, TestResponse};

pub const INSTITUTION_CODE: &str = "lakeside";
const JWT_SECRET: &str = "a-test-secret-of-at-least-32-bytes";

pub struct TestApp {
    pub base_url: String,
    pub config: Config,
    /// For backdating timestamps and for reading what the API does not expose.
    pub pool: PgPool,
    /// The program of the next six users, in America/New_York.
    pub program: TestProgram,
    /// A PGY-2.
    pub trainee: TestUser,
    /// Another trainee.
    pub peer: TestUser,
    pub faculty: TestUser,
    pub nurse: TestUser,
    pub staff: TestUser,
    pub admin: TestUser,
    pub other_program_admin: TestUser,
    pub other_institution_admin: TestUser,
    pub database: TestDatabase,
    _documents_directory: TempDir,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_config(|_| {}).await
    }

    pub async fn start_with_config(adjust_config: impl FnOnce(&mut Config)) -> Self {
        let database = TestDatabase::create().await;
        let documents_directory = TempDir::new().unwrap();
        let mut config = Config {
            jwt_secret: JWT_SECRET.to_owned(),
            bind_address: "127.0.0.1:0".parse().unwrap(),
            public_url: None,
            documents_directory: documents_directory.path().to_owned(),
            smtp_url: None,
            mail_from: None,
            cors_allowed_origins: Vec::new(),
            database_max_connections: 6,
            worker_count: Some(1),
        };
        adjust_config(&mut config);

        let base_url = spawn_server(&database, &config).await;
        let pool =
            PgPoolOptions::new().max_connections(2).connect_lazy_with(database.get_options());
        let program =
            TestProgram::create(&pool, &base_url, INSTITUTION_CODE, "Internal Medicine").await;
        let other_program =
            TestProgram::create(&pool, &base_url, INSTITUTION_CODE, "Surgery").await;
        let foreign_program =
            TestProgram::create(&pool, &base_url, "hillcrest", "Pediatrics").await;

        Self {
            trainee: program.add_user("Ana Rivera", &[Role::Trainee]).await,
            peer: program.add_user("Li Wen", &[Role::Trainee]).await,
            faculty: program.add_user("Omar Haddad", &[Role::Faculty]).await,
            nurse: program.add_user("Kate Neill", &[Role::Nurse]).await,
            staff: program.add_user("Tom Berg", &[Role::Staff]).await,
            admin: program.add_user("Dana Brooks", &[Role::Admin]).await,
            other_program_admin: other_program.add_user("Paul Stone", &[Role::Admin]).await,
            other_institution_admin: foreign_program.add_user("Eva Lind", &[Role::Admin]).await,
            base_url,
            config,
            pool,
            program,
            database,
            _documents_directory: documents_directory,
        }
    }

    /// Starts another server on the same database and returns its base URL.
    pub async fn start_second_server(&self) -> String {
        spawn_server(&self.database, &self.config).await
    }

    pub async fn send_signed_out(&self, request: TestRequest) -> TestResponse {
        request.send(&self.base_url, None).await
    }

    pub async fn list_audit_actions(&self, record_id: Uuid) -> Vec<String> {
        sqlx::query_scalar("SELECT action FROM audit_events WHERE record_id = $1 ORDER BY id")
            .bind(record_id)
            .fetch_all(&self.pool)
            .await
            .unwrap()
    }

    pub async fn list_notification_kinds(&self, user: &TestUser) -> Vec<String> {
        sqlx::query_scalar("SELECT kind FROM notifications WHERE user_id = $1 ORDER BY created_at")
            .bind(user.id)
            .fetch_all(&self.pool)
            .await
            .unwrap()
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::raw_sql(statement).execute(&self.pool).await.unwrap();
    }
}

async fn spawn_server(database: &TestDatabase, config: &Config) -> String {
    let running = start_server(database.get_options(), config.clone()).await.unwrap();
    actix_web::rt::spawn(running.server);
    format!("http://{}", running.address)
}

#[derive(Clone)]
pub struct TestProgram {
    pub id: Uuid,
    pool: PgPool,
    base_url: String,
}

impl TestProgram {
    async fn create(pool: &PgPool, base_url: &str, institution_code: &str, name: &str) -> Self {
        let id = sqlx::query_scalar(
            "WITH institution AS (
                 INSERT INTO institutions (code, name)
                 VALUES ($1, $1)
                 ON CONFLICT (code) DO UPDATE SET name = excluded.name
                 RETURNING id
             )
             INSERT INTO programs (institution_id, name, time_zone)
             SELECT id, $2, 'America/New_York'
             FROM institution
             RETURNING id",
        )
        .bind(institution_code)
        .bind(name)
        .fetch_one(pool)
        .await
        .unwrap();
        Self { id, pool: pool.clone(), base_url: base_url.to_owned() }
    }

    /// Adds a signed-in user. They have no password, which saves the cost of hashing one.
    pub async fn add_user(&self, display_name: &str, roles: &[Role]) -> TestUser {
        let username = display_name.to_lowercase().replace(' ', ".");
        let new_user = NewUser {
            email: Some(format!("{username}@example.org")),
            username,
            display_name: display_name.to_owned(),
            roles: roles.to_vec(),
            pgy_level: roles.contains(&Role::Trainee).then_some(2),
        };

        let mut connection = self.pool.acquire().await.unwrap();
        let user = insert_user(&mut connection, self.id, &new_user).await.unwrap();
        let session = create_session(&mut connection, user.id).await.unwrap();
        let access_token =
            TokenKeys::new(JWT_SECRET).unwrap().issue_access_token(session.id).unwrap();
        TestUser { id: user.id, access_token, program: self.clone() }
    }
}

#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub access_token: String,
    pub program: TestProgram,
}

impl TestUser {
    pub async fn send(&self, request: TestRequest) -> TestResponse {
        request.send(&self.program.base_url, Some(&self.access_token)).await
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send(TestRequest::get(path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send(TestRequest::post(path, body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.send(TestRequest::new(Method::PUT, path).with_json(body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send(TestRequest::new(Method::PATCH, path).with_json(body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send(TestRequest::new(Method::DELETE, path)).await
    }
}
