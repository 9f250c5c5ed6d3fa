use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn a_declined_assignment_notifies_the_administrators_only() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;

    evaluation.decline(1, "We never worked together").await.expect_success();

    assert_eq!(app.list_notification_kinds(&app.admin).await, ["evaluation_declined"]);
    assert!(app.list_notification_kinds(&app.trainee).await.is_empty());
}

#[actix_web::test]
async fn the_subject_does_not_see_a_declined_assignment() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;

    evaluation.decline(1, "We never worked together").await.expect_success();

    app.trainee.get(&evaluation.get_path()).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn declining_needs_a_reason() {
    let app = TestApp::start().await;

    assign_evaluation(&app).await.decline(1, " ").await.assert_invalid_field("declineReason");
}

#[actix_web::test]
async fn a_submitted_evaluation_cannot_be_declined() {
    let app = TestApp::start().await;

    submit_evaluation(&app)
        .await
        .decline(2, "Sent by mistake")
        .await
        .assert_error(409, "record_locked");
}
