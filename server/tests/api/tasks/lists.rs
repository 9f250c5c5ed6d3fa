use crate::evaluations::fixtures::*;
use crate::logs::fixtures::log_both_types;
use crate::support::TestApp;

#[actix_web::test]
async fn filters_by_status() {
    let app = TestApp::start().await;
    let open = assign_evaluation(&app).await;
    let completed = submit_evaluation(&app).await;

    assert_eq!(app.faculty.list_ids("/tasks").await, [open.id]);
    assert_eq!(app.faculty.list_ids("/tasks?status=completed").await, [completed.id]);
}

#[actix_web::test]
async fn filters_by_type() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation_to_sign(&app).await;

    assert_eq!(app.trainee.list_ids("/tasks?type=signature").await, [evaluation.id]);
    assert!(app.trainee.list_ids("/tasks?type=evaluation").await.is_empty());
}

#[actix_web::test]
async fn pages_open_tasks_by_due_date() {
    let app = TestApp::start().await;
    let earlier = assign_evaluation(&app).await;
    let later = assign_evaluation(&app).await;

    assert_eq!(app.faculty.list_ids_by_cursor("/tasks").await, [earlier.id, later.id]);
}

#[actix_web::test]
async fn pages_completed_tasks_of_every_type_newest_first() {
    let app = TestApp::start().await;
    let [procedure_log, patient_log] = log_both_types(&app).await;
    patient_log.verify(&app.faculty).await.expect_success();
    submit_evaluation(&app).await;
    procedure_log.verify(&app.faculty).await.expect_success();

    let tasks = app.faculty.list_by_cursor("/tasks?status=completed").await;

    let types = Vec::from_iter(tasks.iter().map(|task| &task["type"]));
    assert_eq!(types, ["procedure", "evaluation", "patient_log"]);
}

#[actix_web::test]
async fn a_voided_evaluation_is_no_completed_task() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation_to_sign(&app).await;
    evaluation.sign(&app.trainee, 1).await.expect_success();

    evaluation.review(&app.admin, "void").await.expect_success();

    for user in [&app.faculty, &app.trainee] {
        assert!(user.list_ids("/tasks?status=completed").await.is_empty());
    }
}
