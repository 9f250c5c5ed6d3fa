use futures_util::future::join_all;
use itertools::Itertools;
use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, merge_json};

#[actix_web::test]
async fn returns_a_saved_entry_as_pending_and_in_utc() {
    let app = TestApp::start().await;
    let fields =
        json!({ "start": MONDAY_MORNING, "end": "2026-08-03T18:00:00-04:00", "shiftType": "call" });

    let entry =
        app.trainee.post("/duty-entries", build_creation_body(fields)).await.expect_success();

    assert_eq!(entry["start"], "2026-08-03T10:00:00Z");
    assert_eq!(entry["status"], "pending");
}

#[actix_web::test]
async fn refuses_an_end_that_is_not_after_the_start() {
    let app = TestApp::start().await;

    for end in ["2026-08-03T09:00:00Z", MONDAY_MORNING, "2026-08-03T10:00:00.000000001Z"] {
        let body = merge_json(build_entry_body(get_fixed_instant(0), 8), json!({ "end": end }));

        app.trainee.post("/duty-entries", body).await.assert_invalid_field("end");
    }
}

#[actix_web::test]
async fn refuses_a_shift_of_more_than_36_hours() {
    let app = TestApp::start().await;
    let entry = log_entry(&app.trainee, get_fixed_instant(0), 36).await;

    change_entry_length(&app.trainee, &entry, 37).await.assert_invalid_field("end");
}

#[actix_web::test]
async fn refuses_an_overlapping_entry() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, get_fixed_instant(0), 8).await;

    let response =
        app.trainee.post("/duty-entries", build_entry_body(get_fixed_instant(7), 8)).await;

    response.assert_error(409, "overlapping_entry");
    assert_eq!(response.body["message"], "Overlaps an existing entry");
}

#[actix_web::test]
async fn accepts_entries_that_only_touch() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, get_fixed_instant(0), 8).await;

    let response =
        app.trainee.post("/duty-entries", build_entry_body(get_fixed_instant(8), 8)).await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn stores_one_of_two_concurrent_overlapping_entries() {
    let app = TestApp::start().await;
    let bodies = [0, 4].map(|hour| build_entry_body(get_fixed_instant(hour), 8));

    let responses = join_all(bodies.map(|body| app.trainee.post("/duty-entries", body))).await;

    assert_eq!(responses.iter().map(|response| response.status).sorted().collect_vec(), [200, 409]);
    assert_eq!(app.trainee.get("/duty-entries").await.expect_items().len(), 1);
}

#[actix_web::test]
async fn lists_own_entries_newest_first_across_pages() {
    let app = TestApp::start().await;
    let older_entry = log_entry(&app.trainee, get_fixed_instant(0), 8).await;
    let newer_entry = log_entry(&app.trainee, get_fixed_instant(24), 8).await;
    log_entry(&app.peer, get_fixed_instant(48), 8).await;

    assert_eq!(app.trainee.list_by_cursor("/duty-entries").await, [newer_entry, older_entry]);
}

#[actix_web::test]
async fn filters_own_entries_by_status() {
    let app = TestApp::start().await;
    let entry = log_entry(&app.trainee, get_fixed_instant(0), 8).await;
    log_entry(&app.trainee, get_fixed_instant(24), 8).await;
    let rejected_entry = reject_entry(&app.admin, &entry).await.expect_success();

    let entries = app.trainee.get("/duty-entries?status=rejected").await.expect_items();

    assert_eq!(entries, [rejected_entry]);
}

#[actix_web::test]
async fn refuses_leave_that_ends_before_it_starts() {
    let app = TestApp::start().await;

    let response =
        app.trainee.post("/leave-periods", build_leave_body(get_relative_date(0), 0)).await;

    response.assert_invalid_field("endDate");
}
