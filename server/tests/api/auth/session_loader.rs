use std::time::Duration;

use futures_util::future::join_all;
use precepta_server::auth::session_loader::SessionLoader;
use precepta_server::auth::sessions::create_session;
use tokio::time::timeout;
use uuid::Uuid;

use crate::support::{TestApp, TestUser};

const REQUEST_TIMEOUT: Duration = Duration::from_millis(200);
const RELEASE_TIMEOUT: Duration = Duration::from_secs(60);

async fn create_session_id(app: &TestApp, user: &TestUser) -> Uuid {
    create_session(&mut app.pool.acquire().await.unwrap(), user.id).await.unwrap().id
}

/// Every lookup is queued before the loader's task runs, so they form one batch.
async fn find_user_ids(app: &TestApp, session_ids: &[Uuid]) -> Vec<Option<Uuid>> {
    let loader = SessionLoader::spawn(app.database.create_pool(1));
    let users = join_all(session_ids.iter().map(|&id| loader.find_user(id))).await;
    users.into_iter().map(|user| user.unwrap().map(|user| user.id)).collect()
}

#[actix_web::test]
async fn each_lookup_of_a_batch_gets_its_own_user() {
    let app = TestApp::start().await;
    let trainee_session_id = create_session_id(&app, &app.trainee).await;
    let admin_session_id = create_session_id(&app, &app.admin).await;

    let user_ids =
        find_user_ids(&app, &[admin_session_id, trainee_session_id, admin_session_id]).await;

    assert_eq!(user_ids, [Some(app.admin.id), Some(app.trainee.id), Some(app.admin.id)]);
}

#[actix_web::test]
async fn an_unknown_session_in_a_batch_gets_no_user() {
    let app = TestApp::start().await;
    let session_id = create_session_id(&app, &app.admin).await;

    let user_ids = find_user_ids(&app, &[Uuid::new_v4(), session_id]).await;

    assert_eq!(user_ids, [None, Some(app.admin.id)]);
}

#[actix_web::test]
async fn a_cancelled_lookup_releases_a_connection_that_does_not_answer() {
    let app = TestApp::start().await;
    let pool = app.database.create_pool(1);
    let loader = SessionLoader::spawn(pool.clone());
    // Creates the connection, which the next lookup then holds.
    loader.find_user(Uuid::new_v4()).await.unwrap();
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE sessions").execute(&mut *transaction).await.unwrap();

    let lookup = timeout(REQUEST_TIMEOUT, loader.find_user(Uuid::new_v4())).await;

    assert!(lookup.is_err(), "the lookup did not wait for the lock on sessions");
    let acquisition = async { while pool.acquire().await.is_err() {} };
    timeout(RELEASE_TIMEOUT, acquisition).await.expect("the lookup still holds its connection");
}
