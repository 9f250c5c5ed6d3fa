use chrono::Utc;
use chrono_tz::Pacific::Kiritimati;
use precepta_server::users::Role;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn a_save_returns_the_record_that_is_read_and_listed() {
    let app = TestApp::start().await;
    let procedure_body = build_procedure_body(&app, json!({ "notes": "Right IJ" })).await;
    let patient_body = build_patient_body(&app, json!({}));

    for (path, body) in [("/procedure-logs", procedure_body), ("/patient-logs", patient_body)] {
        let saved_log = app.trainee.post(path, body).await.expect_success();

        let log_path = format!("{path}/{}", saved_log["id"].as_str().unwrap());
        assert_eq!(saved_log["supervisorName"], "Omar Haddad");
        assert_eq!(app.trainee.get(&log_path).await.expect_success(), saved_log);
        assert_eq!(app.trainee.get(path).await.expect_items(), [saved_log]);
    }
}

#[actix_web::test]
async fn judges_a_future_date_in_the_time_zone_of_the_request() {
    let app = TestApp::start().await;
    // Kiritimati is 25 hours ahead of Pago Pago, so their dates always differ.
    let date = Utc::now().with_timezone(&Kiritimati).date_naive();

    for log in log_both_types(&app).await {
        let behind = log.edit(json!({ "date": date, "timeZone": "Pacific/Pago_Pago" })).await;
        let ahead = log.edit(json!({ "date": date, "timeZone": "Pacific/Kiritimati" })).await;

        behind.assert_invalid_field("date");
        ahead.expect_success();
    }
}

#[actix_web::test]
async fn stores_the_same_date_from_los_angeles_and_auckland() {
    let app = TestApp::start().await;

    for time_zone in ["America/Los_Angeles", "Pacific/Auckland"] {
        let log = log_procedure(&app, json!({ "timeZone": time_zone })).await;

        assert_eq!(log.load_record().await["date"], LOG_DATE);
    }
}

#[actix_web::test]
async fn names_the_invalid_field() {
    let app = TestApp::start().await;
    let [procedure, patient] = log_both_types(&app).await;

    for (log, field, value) in [
        (&procedure, "date", json!("1999-12-31")),
        (&procedure, "procedureTypeId", json!(Uuid::new_v4())),
        (&procedure, "notes", json!("x".repeat(10_001))),
        (&procedure, "notes", json!("a\0b")),
        (&procedure, "supervisorId", json!(app.nurse.id)),
        (&patient, "supervisorId", json!(app.other_institution_admin.id)),
        (&patient, "diagnosis", json!("  ")),
    ] {
        log.edit(json!({ field: value })).await.assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn refuses_the_owner_as_supervisor() {
    let app = TestApp::start().await;

    let response = app.faculty.post("/patient-logs", build_patient_body(&app, json!({}))).await;

    response.assert_invalid_field("supervisorId");
}

#[actix_web::test]
async fn accepts_a_procedure_type_that_was_archived_while_the_log_was_queued() {
    let app = TestApp::start().await;
    let type_id = create_procedure_type(&app, json!({})).await;
    let body = build_procedure_body(&app, json!({ "procedureTypeId": type_id })).await;
    let type_path = format!("/admin/procedure-types/{type_id}");
    app.admin.patch(&type_path, json!({ "isArchived": true })).await.expect_success();

    app.trainee.post("/procedure-logs", body).await.expect_success();
}

#[actix_web::test]
async fn a_verified_log_cannot_be_edited_or_deleted() {
    let app = TestApp::start().await;

    for log in log_both_types(&app).await {
        log.verify(&app.faculty).await.expect_success();

        log.edit(json!({ "ageBand": "65_plus" })).await.assert_error(409, "record_locked");
        app.trainee.delete(&log.get_delete_path()).await.assert_error(409, "record_locked");
    }
}

#[actix_web::test]
async fn an_edit_makes_a_rejected_log_pending() {
    let app = TestApp::start().await;

    for log in log_both_types(&app).await {
        log.reject(&app.faculty).await.expect_success();

        let edited_log = log.edit(json!({ "ageBand": "65_plus" })).await.expect_success();

        assert_eq!(edited_log["status"], "pending");
        assert!(edited_log["rejectionReason"].is_null() && edited_log["reviewedAt"].is_null());
    }
}

#[actix_web::test]
async fn a_first_revision_cannot_replace_an_imported_log() {
    let app = TestApp::start().await;
    let log = log_procedure(&app, json!({})).await;
    log.verify(&app.faculty).await.expect_success();
    app.execute_sql(
        "UPDATE procedure_logs SET revision = 0, is_imported = true; DELETE FROM sync_revisions",
    )
    .await;
    let body = build_procedure_body(&app, json!({ "id": log.id })).await;

    app.peer.post("/procedure-logs", body.clone()).await.assert_error(404, "not_found");
    app.trainee.post("/procedure-logs", body).await.assert_error(409, "record_locked");
}

#[actix_web::test]
async fn notifies_the_supervisor_once_while_the_log_is_pending() {
    let app = TestApp::start().await;

    for log in log_both_types(&app).await {
        log.edit(json!({ "ageBand": "65_plus" })).await.expect_success();
    }

    let kinds = app.list_notification_kinds(&app.faculty).await;
    assert_eq!(kinds, ["procedure_to_verify", "patient_log_to_verify"]);
}

#[actix_web::test]
async fn notifies_a_supervisor_whom_an_edit_names() {
    let app = TestApp::start().await;
    let supervisor = app.program.add_user("Priya Nair", &[Role::Faculty]).await;
    let log = log_procedure(&app, json!({})).await;

    log.edit(json!({ "supervisorId": supervisor.id })).await.expect_success();

    assert_eq!(app.list_notification_kinds(&supervisor).await, ["procedure_to_verify"]);
}
