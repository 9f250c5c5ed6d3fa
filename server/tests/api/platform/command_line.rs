use std::process::{Command, Output};

use crate::auth::fixtures::*;
use crate::support::TestApp;
use crate::support::database::TestDatabase;
use crate::support::process::EXECUTABLE_PATH;

fn run_command(database: &TestDatabase, arguments: &str) -> Output {
    Command::new(EXECUTABLE_PATH)
        .args(arguments.split_whitespace())
        .env("DATABASE_URL", database.get_url())
        .output()
        .unwrap()
}

fn get_last_line(bytes: &[u8]) -> String {
    String::from_utf8_lossy(bytes).lines().last().unwrap_or_default().to_owned()
}

#[test]
fn migrate_creates_a_missing_database() {
    let database = TestDatabase::reserve_name();

    run_command(&database, "migrate");

    assert!(run_command(&database, "create-institution --code new --name New").status.success());
}

#[test]
fn serve_refuses_a_short_jwt_secret() {
    let output = run_command(&TestDatabase::reserve_name(), "serve --jwt-secret short");

    assert_eq!(
        get_last_line(&output.stderr),
        "error: JWT_SECRET has 5 bytes; at least 32 are required"
    );
}

#[actix_web::test]
async fn create_institution_refuses_a_code_that_is_taken() {
    let app = TestApp::start().await;

    let output = run_command(&app.database, "create-institution --code LAKESIDE --name Lakeside");

    assert_eq!(
        get_last_line(&output.stderr),
        "error: institution code \"LAKESIDE\" already exists"
    );
}

#[actix_web::test]
async fn create_program_prints_the_setup_code_of_an_administrator() {
    let app = TestApp::start().await;

    let output = run_command(
        &app.database,
        "create-program --institution-code lakeside --name Neurology --time-zone Europe/London
         --admin-username nadia --admin-name Nadia",
    );

    let request = build_set_password_request("nadia", &get_last_line(&output.stdout), PASSWORD);
    assert_eq!(app.send_signed_out(request).await.expect_success()["user"]["roles"][0], "admin");
}

#[actix_web::test]
async fn reset_password_ends_the_users_sessions() {
    let app = TestApp::start().await;

    run_command(&app.database, "reset-password --institution-code lakeside --username ana.rivera");

    assert_eq!(app.trainee.get("/me").await.status, 401);
}
