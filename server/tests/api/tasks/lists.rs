use uuid::Uuid;

use crate::evaluations::fixtures::*;
use crate::support::{TestApp, TestUser, parse_id};

async fn list_task_ids(user: &TestUser, query: &str) -> Vec<Uuid> {
    user.get(&format!("/tasks?{query}")).await.expect_items().iter().map(parse_id).collect()
}

#[actix_web::test]
async fn filters_by_status() {
    let app = TestApp::start().await;
    let open = assign_evaluation(&app).await;
    let completed = submit_evaluation(&app).await;

    assert_eq!(list_task_ids(&app.faculty, "").await, [open.id]);
    assert_eq!(list_task_ids(&app.faculty, "status=completed").await, [completed.id]);
}

#[actix_web::test]
async fn filters_by_type() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation_to_sign(&app).await;

    assert_eq!(list_task_ids(&app.trainee, "type=signature").await, [evaluation.id]);
    assert!(list_task_ids(&app.trainee, "type=evaluation").await.is_empty());
}

#[actix_web::test]
async fn pages_open_tasks_by_due_date() {
    let app = TestApp::start().await;
    assign_evaluation(&app).await;
    let due_later = assign_evaluation(&app).await;

    let first_page = app.faculty.get("/tasks?limit=1").await.expect_success();

    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());
    assert_eq!(list_task_ids(&app.faculty, &query).await, [due_later.id]);
}
