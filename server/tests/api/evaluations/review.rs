use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::TestApp;

async fn list_queue_ids(app: &TestApp, queue: &str) -> Vec<Uuid> {
    app.admin.list_ids(&format!("/admin/evaluations?queue={queue}")).await
}

#[actix_web::test]
async fn each_queue_lists_the_evaluations_in_its_state() {
    let app = TestApp::start().await;
    let outstanding = assign_evaluation(&app).await;
    let unsigned = submit_evaluation_to_sign(&app).await;
    let ready = submit_evaluation(&app).await;
    ready.review(&app.admin, "flag").await.expect_success();

    assert_eq!(list_queue_ids(&app, "outstanding").await, [outstanding.id]);
    assert_eq!(list_queue_ids(&app, "awaiting_signature").await, [unsigned.id]);
    assert_eq!(list_queue_ids(&app, "inbox").await, [ready.id]);
    assert_eq!(list_queue_ids(&app, "flagged").await, [ready.id]);
    assert_eq!(list_queue_ids(&app, "completed").await, [ready.id, unsigned.id]);
}

#[actix_web::test]
async fn acknowledgement_waits_for_a_required_signature() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation_to_sign(&app).await;

    evaluation.review(&app.admin, "acknowledge").await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn acknowledges_many_at_once() {
    let app = TestApp::start().await;
    let ids = [submit_evaluation(&app).await.id, submit_evaluation(&app).await.id];

    app.admin.post("/admin/evaluations/acknowledge", json!({ "ids": ids })).await.expect_success();

    assert!(list_queue_ids(&app, "inbox").await.is_empty());
}

#[actix_web::test]
async fn acknowledges_none_when_one_is_not_ready() {
    let app = TestApp::start().await;
    let ready = submit_evaluation(&app).await;
    let ids = [ready.id, assign_evaluation(&app).await.id];

    let response = app.admin.post("/admin/evaluations/acknowledge", json!({ "ids": ids })).await;

    response.assert_error(409, "invalid_transition");
    assert_eq!(list_queue_ids(&app, "inbox").await, [ready.id]);
}

#[actix_web::test]
async fn a_returned_evaluation_shows_its_evaluator_the_comment() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation(&app).await;

    evaluation.review(&app.admin, "return").await.expect_success();

    let returned = app.faculty.get(&evaluation.get_path()).await.expect_success();
    assert_eq!(returned["status"], "returned");
    assert_eq!(returned["reviewComment"], "Please add detail");
}

#[actix_web::test]
async fn a_returned_evaluation_becomes_a_draft_on_its_next_save() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation(&app).await;
    evaluation.review(&app.admin, "return").await.expect_success();

    assert_eq!(evaluation.save(2, "draft").await.expect_success()["status"], "draft");
}

#[actix_web::test]
async fn a_signed_evaluation_cannot_be_returned() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation_to_sign(&app).await;
    evaluation.sign(&app.trainee, 1).await.expect_success();

    evaluation.review(&app.admin, "return").await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn a_removed_flag_leaves_the_flagged_queue() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation(&app).await;
    evaluation.review(&app.admin, "flag").await.expect_success();

    app.admin.delete(&evaluation.get_admin_path("flag")).await.expect_success();

    assert!(list_queue_ids(&app, "flagged").await.is_empty());
}

#[actix_web::test]
async fn a_voided_evaluation_leaves_the_task_list() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;

    evaluation.review(&app.admin, "void").await.expect_success();

    assert!(app.faculty.get("/tasks").await.expect_items().is_empty());
}

#[actix_web::test]
async fn pages_evaluations_of_different_statuses_newest_first() {
    let app = TestApp::start().await;
    let oldest = submit_evaluation(&app).await;
    let unfinished = assign_evaluation(&app).await;
    let newest = submit_evaluation(&app).await;

    let ids = app.admin.list_ids_by_cursor("/admin/evaluations").await;

    assert_eq!(ids, [newest.id, unfinished.id, oldest.id]);
}
