use crate::evaluations::fixtures::*;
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
