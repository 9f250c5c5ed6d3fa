use futures_util::join;
use precepta_server::users::Role;
use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

const RACE_COUNT: usize = 10;

#[actix_web::test]
async fn verifies_a_procedure_in_its_logged_role_by_default() {
    let app = TestApp::start().await;
    let log = log_procedure(&app, json!({ "role": "assisted" })).await;

    let verified_log = log.verify(&app.faculty).await.expect_success();

    assert_eq!(verified_log["status"], "verified");
    assert_eq!(verified_log["verifiedRole"], "assisted");
    assert_eq!(verified_log["reviewerName"], "Omar Haddad");
}

#[actix_web::test]
async fn the_owner_reads_the_reason_for_a_rejection() {
    let app = TestApp::start().await;

    for log in log_both_types(&app).await {
        log.reject(&app.faculty).await.expect_success();

        assert_eq!(log.load_record().await["rejectionReason"], REJECTION_REASON);
    }
}

#[actix_web::test]
async fn a_rejection_needs_a_reason() {
    let app = TestApp::start().await;
    let path = format!("{}/reject", log_procedure(&app, json!({})).await.get_path());

    let response = app.faculty.post(&path, json!({ "revision": 1, "reason": " " })).await;

    response.assert_invalid_field("reason");
}

#[actix_web::test]
async fn refuses_to_verify_a_revision_that_was_edited_since() {
    let app = TestApp::start().await;

    for log in log_both_types(&app).await {
        log.edit(json!({ "ageBand": "65_plus" })).await.expect_success();

        log.verify(&app.faculty).await.assert_error(409, "revision_conflict");
    }
}

#[actix_web::test]
async fn a_concurrent_edit_and_verification_have_one_winner() {
    let app = TestApp::start().await;

    for _ in 0..RACE_COUNT {
        let log = log_procedure(&app, json!({ "notes": "Original" })).await;

        let (edit, verification) =
            join!(log.edit(json!({ "notes": "Edited" })), log.verify(&app.faculty));

        let stored = log.load_record().await;
        let outcome =
            (edit.status, verification.status, stored["status"].as_str(), stored["notes"].as_str());
        let expected_outcomes = [
            (200, 409, Some("pending"), Some("Edited")),
            (409, 200, Some("verified"), Some("Original")),
        ];
        assert!(expected_outcomes.contains(&outcome), "{outcome:?}");
    }
}

#[actix_web::test]
async fn a_concurrent_verification_and_rejection_have_one_winner() {
    let app = TestApp::start().await;
    let log = log_patient(&app, json!({})).await;

    let (verification, rejection) = join!(log.verify(&app.faculty), log.reject(&app.admin));

    assert!(matches!((verification.status, rejection.status), (200, 409) | (409, 200)));
    assert_eq!(app.list_audit_actions(log.id).await.len(), 1);
}

#[actix_web::test]
async fn a_supervisor_from_another_program_can_verify() {
    let app = TestApp::start().await;
    let surgeon = app.other_program_admin.program.add_user("Ida Wolf", &[Role::Faculty]).await;
    let log = log_procedure(&app, json!({ "supervisorId": surgeon.id })).await;

    assert_eq!(log.verify(&surgeon).await.expect_success()["status"], "verified");
}

#[actix_web::test]
async fn an_administrator_cannot_review_their_own_log() {
    let app = TestApp::start().await;
    let log = log_procedure_as(&app, &app.admin, json!({})).await;

    log.verify(&app.admin).await.assert_error(403, "forbidden");
    log.verify(&app.faculty).await.expect_success();
    log.unverify(&app.admin).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn undoing_a_verification_unlocks_the_log() {
    let app = TestApp::start().await;

    for log in log_both_types(&app).await {
        log.verify(&app.faculty).await.expect_success();

        let pending_log = log.unverify(&app.admin).await.expect_success();

        assert!(pending_log["reviewerName"].is_null());
        log.edit(json!({ "ageBand": "65_plus" })).await.expect_success();
    }
}

#[actix_web::test]
async fn only_a_verification_can_be_undone() {
    let app = TestApp::start().await;
    let log = log_procedure(&app, json!({})).await;

    log.unverify(&app.admin).await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn audits_every_decision() {
    let app = TestApp::start().await;
    let log = log_procedure(&app, json!({})).await;

    log.verify(&app.faculty).await.expect_success();
    log.unverify(&app.admin).await.expect_success();
    log.reject(&app.admin).await.expect_success();

    assert_eq!(
        app.list_audit_actions(log.id).await,
        ["verify_procedure_log", "unverify_procedure_log", "reject_procedure_log"]
    );
}

#[actix_web::test]
async fn a_batch_notifies_the_owner_once_per_log_type() {
    let app = TestApp::start().await;
    log_both_types(&app).await;
    log_both_types(&app).await;
    let logs = app.faculty.get("/pending-logs").await.expect_items();

    app.faculty.post("/pending-logs/verify", json!({ "logs": logs })).await.expect_success();

    let mut kinds = app.list_notification_kinds(&app.trainee).await;
    kinds.sort();
    assert_eq!(kinds, ["patient_log_verified", "procedure_verified"]);
}

#[actix_web::test]
async fn a_batch_with_one_stale_log_changes_nothing() {
    let app = TestApp::start().await;
    let [procedure, patient] = log_both_types(&app).await;
    patient.edit(json!({ "diagnosis": "Pneumonia" })).await.expect_success();
    let body = json!({ "logs": [procedure.build_reference(), patient.build_reference()] });

    let response = app.faculty.post("/pending-logs/verify", body).await;

    response.assert_error(409, "revision_conflict");
    assert_eq!(procedure.load_record().await["status"], "pending");
}
