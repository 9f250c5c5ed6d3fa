//! Saving a log fills the server's cache of names, so each test changes a name after that.

use precepta_server::users::Role;
use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn shows_a_supervisors_new_name_at_once() {
    let app = TestApp::start().await;
    let logs = log_both_types(&app).await;

    let path = format!("/admin/users/{}", app.faculty.id);
    app.admin.patch(&path, json!({ "displayName": "Omar Said" })).await.expect_success();

    for log in logs {
        assert_eq!(log.load_record().await["supervisorName"], "Omar Said");
    }
}

#[actix_web::test]
async fn lists_a_procedure_type_under_the_name_that_another_process_gave_it() {
    let app = TestApp::start().await;
    log_procedure(&app, json!({})).await;

    app.execute_sql("UPDATE procedure_types SET name = 'Thoracentesis'").await;

    let logs = app.trainee.get("/procedure-logs").await.expect_items();
    assert_eq!(logs[0]["procedureType"], "Thoracentesis");
}

#[actix_web::test]
async fn names_a_supervisor_who_joined_since() {
    let app = TestApp::start().await;
    log_patient(&app, json!({})).await;
    let supervisor = app.program.add_user("Nina Park", &[Role::Faculty]).await;

    let log = log_patient(&app, json!({ "supervisorId": supervisor.id })).await;

    assert_eq!(log.load_record().await["supervisorName"], "Nina Park");
}
