use futures_util::future::join;
use precepta_server::users::Role;
use serde_json::Value;

use super::fixtures::*;
use crate::support::{TestApp, parse_id, sort_statuses};

#[actix_web::test]
async fn records_who_verified_an_entry() {
    let (app, entry) = start_with_entry().await;

    let entries = verify_entries(&app.admin, &[&entry]).await.expect_items();

    assert_eq!(entries[0]["reviewerName"], "Dana Brooks");
    assert_eq!(app.list_audit_actions(parse_id(&entry)).await, ["verify_duty_entry"]);
}

#[actix_web::test]
async fn refuses_a_change_that_arrives_after_verification() {
    let (app, entry) = start_with_entry().await;

    verify_entries(&app.admin, &[&entry]).await.expect_success();

    change_entry_length(&app.trainee, &entry, 9).await.assert_error(409, "record_locked");
    let delete_path = build_delete_path("duty-entries", &entry);
    app.trainee.delete(&delete_path).await.assert_error(409, "record_locked");
}

#[actix_web::test]
async fn verifies_nothing_if_one_entry_was_edited_since_it_was_read() {
    let (app, entry) = start_with_entry().await;
    let edited_entry = log_entry(&app.trainee, get_fixed_instant(24), 8).await;
    change_entry_length(&app.trainee, &edited_entry, 12).await.expect_success();

    let response = verify_entries(&app.admin, &[&entry, &edited_entry]).await;

    response.assert_error(409, "revision_conflict");
    assert!(app.trainee.get("/duty-entries?status=verified").await.expect_items().is_empty());
}

#[actix_web::test]
async fn applies_one_of_a_concurrent_edit_and_verification() {
    let (app, entry) = start_with_entry().await;

    let (edit, verification) =
        join(change_entry_length(&app.trainee, &entry, 9), verify_entries(&app.admin, &[&entry]))
            .await;

    assert_eq!(sort_statuses([edit, verification]), [200, 409]);
}

#[actix_web::test]
async fn allows_edits_again_after_a_verification_is_undone() {
    let (app, entry) = start_with_entry().await;
    verify_entries(&app.admin, &[&entry]).await.expect_success();

    let body = build_review_body(&[&entry]);
    app.admin.post("/admin/duty-entries/unverify", body).await.expect_success();

    assert_eq!(change_entry_length(&app.trainee, &entry, 9).await.status, 200);
}

#[actix_web::test]
async fn makes_a_rejected_entry_pending_when_it_is_edited() {
    let (app, entry) = start_with_entry().await;
    reject_entry(&app.admin, &entry).await.expect_success();

    let edited_entry = change_entry_length(&app.trainee, &entry, 9).await.expect_success();

    assert_eq!(edited_entry["status"], "pending");
    assert_eq!(edited_entry["rejectionReason"], Value::Null);
}

#[actix_web::test]
async fn accepts_an_entry_that_overlaps_a_rejected_one() {
    let (app, entry) = start_with_entry().await;
    reject_entry(&app.admin, &entry).await.expect_success();

    let response =
        app.trainee.post("/duty-entries", build_entry_body(get_fixed_instant(0), 8)).await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn refuses_to_verify_a_rejected_entry() {
    let (app, entry) = start_with_entry().await;
    reject_entry(&app.admin, &entry).await.expect_success();

    verify_entries(&app.admin, &[&entry]).await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn gives_administrators_no_review_of_their_own_hours() {
    let app = TestApp::start().await;
    let chief = app.program.add_user("Chief Resident", &[Role::Trainee, Role::Admin]).await;

    let entry = log_entry(&chief, get_fixed_instant(0), 8).await;

    verify_entries(&chief, &[&entry]).await.assert_error(403, "forbidden");
    reject_entry(&chief, &entry).await.assert_error(403, "forbidden");
}
