use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn a_pending_log_is_a_task_of_its_supervisor() {
    let app = TestApp::start().await;

    let [procedure, patient] = log_both_types(&app).await;

    assert_eq!(list_ids(&app.faculty, "/tasks").await, [procedure.id, patient.id]);
}

#[actix_web::test]
async fn a_review_completes_the_task() {
    let app = TestApp::start().await;
    let [procedure, patient] = log_both_types(&app).await;

    procedure.verify(&app.faculty).await.expect_success();
    patient.reject(&app.admin).await.expect_success();

    assert!(list_ids(&app.faculty, "/tasks").await.is_empty());
    assert_eq!(list_ids(&app.faculty, "/tasks?status=completed").await, [patient.id, procedure.id]);
}

#[actix_web::test]
async fn the_owner_sees_a_pending_procedure_only_under_the_procedure_filter() {
    let app = TestApp::start().await;

    let log = log_procedure(&app, json!({})).await;

    assert!(list_ids(&app.trainee, "/tasks").await.is_empty());
    assert_eq!(list_ids(&app.trainee, "/tasks?type=procedure").await, [log.id]);
}

#[actix_web::test]
async fn home_counts_procedures_to_verify_plus_own_pending_ones() {
    let app = TestApp::start().await;
    log_procedure(&app, json!({})).await;
    log_procedure_as(&app, &app.faculty, json!({ "supervisorId": null })).await;
    log_procedure(&app, json!({})).await.verify(&app.faculty).await.expect_success();

    let home = app.faculty.get("/home").await.expect_success();

    assert_eq!(home["counts"]["proceduresPending"], 2);
}
