use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, merge_json};

#[actix_web::test]
async fn a_draft_may_leave_required_questions_unanswered() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;
    let body = merge_json(evaluation.build_save_body(1, "draft"), json!({ "answers": {} }));

    let saved = app.faculty.put(&evaluation.get_path(), body).await.expect_success();

    assert_eq!(saved["status"], "draft");
}

#[actix_web::test]
async fn submit_names_the_first_unanswered_required_question() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;
    let body = merge_json(evaluation.build_save_body(1, "submitted"), json!({ "answers": {} }));

    let response = app.faculty.put(&evaluation.get_path(), body).await;

    response.assert_error(422, "missing_required_answer");
    assert_eq!(response.body["field"], evaluation.question_id.to_string());
}

#[actix_web::test]
async fn a_submitted_evaluation_is_locked() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation(&app).await;

    evaluation.save(2, "draft").await.assert_error(409, "record_locked");
}

#[actix_web::test]
async fn submission_asks_the_subject_to_sign() {
    let app = TestApp::start().await;

    submit_evaluation_to_sign(&app).await;

    assert_eq!(app.list_notification_kinds(&app.trainee).await, ["evaluation_ready_to_sign"]);
}

#[actix_web::test]
async fn submission_notifies_the_administrators() {
    let app = TestApp::start().await;

    submit_evaluation(&app).await;

    assert_eq!(app.list_notification_kinds(&app.admin).await, ["evaluation_completed"]);
}

#[actix_web::test]
async fn the_subject_cannot_sign_a_revision_that_was_replaced() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation_to_sign(&app).await;
    evaluation.review(&app.admin, "return").await.expect_success();
    evaluation.save(2, "submitted").await.expect_success();

    evaluation.sign(&app.trainee, 1).await.assert_error(409, "revision_conflict");
}

#[actix_web::test]
async fn an_evaluation_that_needs_no_signature_cannot_be_signed() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation(&app).await;

    evaluation.sign(&app.trainee, 1).await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn every_step_from_assignment_to_acknowledgement_is_audited() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation_to_sign(&app).await;
    evaluation.sign(&app.trainee, 1).await.expect_success();

    evaluation.review(&app.admin, "acknowledge").await.expect_success();

    assert_eq!(
        app.list_audit_actions(evaluation.id).await,
        ["assign_evaluation", "submit_evaluation", "sign_evaluation", "acknowledge_evaluation"]
    );
}
