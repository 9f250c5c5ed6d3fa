//! Each pool has one connection, so a later query shows the state in which an earlier one left it.

use std::time::Duration;

use precepta_server::changes::spawn_publisher;
use precepta_server::database::{Database, Pool};
use sqlx::Executor;
use tokio::time::timeout;

use crate::support::database::TestDatabase;

const CANCELLATION_DELAY: Duration = Duration::from_millis(10);

async fn get_backend_id(pool: &Pool) -> i32 {
    sqlx::query_scalar("SELECT pg_backend_pid()").fetch_one(pool).await.unwrap()
}

#[actix_web::test]
async fn rolls_back_a_dropped_transaction() {
    let test_database = TestDatabase::create().await;
    let pool = test_database.create_pool(1);
    let database = Database::new(pool.clone(), spawn_publisher(pool.clone()));
    let mut transaction = database.begin().await.unwrap();
    transaction.execute("INSERT INTO institutions (code, name) VALUES ('a', 'A')").await.unwrap();

    drop(transaction);

    assert!(pool.fetch_all("SELECT FROM institutions").await.unwrap().is_empty());
}

#[actix_web::test]
async fn releases_the_locks_of_a_dropped_transaction_without_another_query() {
    let test_database = TestDatabase::create().await;
    let pool = test_database.create_pool(1);
    let database = Database::new(pool.clone(), spawn_publisher(pool));
    let mut transaction = database.begin().await.unwrap();
    transaction.execute("LOCK institutions").await.unwrap();

    drop(transaction);

    let other_pool = test_database.create_pool(1);
    assert!(other_pool.execute("SET lock_timeout = '30s'; SELECT FROM institutions").await.is_ok());
}

#[actix_web::test]
async fn reuses_a_connection_after_a_failed_query() {
    let test_database = TestDatabase::create().await;
    let pool = test_database.create_pool(1);
    let backend_id = get_backend_id(&pool).await;

    pool.execute("SELECT 1 / 0").await.unwrap_err();

    assert_eq!(get_backend_id(&pool).await, backend_id);
}

#[actix_web::test]
async fn keeps_the_error_of_a_cancelled_query_from_the_next_one() {
    let test_database = TestDatabase::create().await;
    let pool = test_database.create_pool(1);
    pool.execute("SELECT 1").await.unwrap();
    let failing_query = pool.execute("DO 'BEGIN PERFORM pg_sleep(1); RAISE division_by_zero; END'");

    timeout(CANCELLATION_DELAY, failing_query).await.unwrap_err();

    assert!(pool.execute("SELECT 1").await.is_ok());
}

#[actix_web::test]
async fn replaces_a_connection_that_the_database_closed() {
    let test_database = TestDatabase::create().await;
    let pool = test_database.create_pool(1);
    let backend_id = get_backend_id(&pool).await;

    pool.execute("SELECT pg_terminate_backend(pg_backend_pid())").await.unwrap_err();

    assert_ne!(get_backend_id(&pool).await, backend_id);
}
