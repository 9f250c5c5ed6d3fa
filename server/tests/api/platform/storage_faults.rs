use std::process::Command;

use crate::documents::fixtures::*;
use crate::support::process::{EXECUTABLE_PATH, ServerProcess};
use crate::support::{TestApp, TestRequest};

/// Filling a volume needs privileges. A file size limit also fails a write part of the way through.
const SERVE_WITH_FILE_SIZE_LIMIT: &str = "trap '' XFSZ; ulimit -f 8; exec \"$0\" serve";
const OVERSIZED_BYTE_COUNT: usize = 16 * 1024;

#[actix_web::test]
async fn an_upload_that_runs_out_of_space_names_the_cause_and_leaves_nothing() {
    let app = TestApp::start().await;
    let mut command = Command::new("sh");
    command.args(["-c", SERVE_WITH_FILE_SIZE_LIMIT, EXECUTABLE_PATH]);
    let server = ServerProcess::start_command(&mut command, &app, &app.database);
    let part = build_part("Notes.txt", &[b'a'; OVERSIZED_BYTE_COUNT]);
    let request = TestRequest::upload(&get_portfolio_path(&app.trainee), part);

    let response = request.send(&server.base_url, Some(&app.admin.access_token)).await;

    response.assert_error(503, "service_unavailable");
    assert_eq!(response.body["message"], "The server has no room for this file");
    assert_eq!(count_stored_files(&app), 0);
    assert!(app.trainee.get("/documents").await.expect_items().is_empty());
}

#[actix_web::test]
async fn keeps_the_file_when_the_outcome_of_its_commit_is_unknown() {
    let app = TestApp::start().await;
    app.execute_sql(
        "CREATE FUNCTION drop_connection() RETURNS trigger LANGUAGE plpgsql
         AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(60); END';

         CREATE CONSTRAINT TRIGGER drop_connection_at_commit AFTER INSERT ON documents
         INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION drop_connection()",
    )
    .await;

    upload_file(&app, "Slides.pdf", PDF_CONTENT).await.assert_error(503, "service_unavailable");

    assert_eq!(count_stored_files(&app), 1);
}
