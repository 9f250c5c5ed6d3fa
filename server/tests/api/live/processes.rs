//! Two server processes that share one database.

use precepta_server::database::migrate_database;
use serde_json::json;

use super::fixtures::*;
use crate::evaluations::fixtures::assign_evaluation;
use crate::messages::fixtures::create_thread;
use crate::notifications::fixtures::{TestClock, list_reminders};
use crate::support::database::TestDatabase;
use crate::support::process::ServerProcess;
use crate::support::{TestApp, wait_until_true};

#[actix_web::test]
async fn a_change_through_one_process_reaches_a_socket_on_the_other() {
    let app = TestApp::start().await;
    let other_process = ServerProcess::start(&app, &app.database);
    let mut socket = TestSocket::connect(&other_process.base_url, &app.admin).await;

    create_thread(&app).await;

    assert_eq!(socket.receive_message("changes").await["resources"], json!(["messages"]));
}

#[actix_web::test]
async fn two_processes_create_a_reminder_once() {
    let app = TestApp::start().await;
    let _other_process = ServerProcess::start(&app, &app.database);
    TestClock::start(&app).await;
    assign_evaluation(&app).await;

    // Both schedulers tick on the same second.
    app.execute_sql(
        "UPDATE evaluations SET due_at = now();
         UPDATE daily_runs SET last_run_at = now() - interval '2 days', next_run_at = now()",
    )
    .await;

    wait_until_true(&app, "SELECT bool_and(next_run_at > now()) FROM daily_runs").await;
    assert_eq!(list_reminders(&app.faculty).await.len(), 1);
}

#[actix_web::test]
async fn a_process_that_started_without_its_database_serves_sockets_once_it_exists() {
    let app = TestApp::start().await;
    let database = TestDatabase::reserve_name();
    let process = ServerProcess::start(&app, &database);

    migrate_database(&database.get_url()).await.unwrap();

    // The session is looked up, and found missing, only after the listener has connected.
    let mut socket = TestSocket::open_with_token(&process.base_url, &app.admin.access_token).await;
    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED_CODE);
}
