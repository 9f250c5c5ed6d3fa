use itertools::Itertools;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::TestApp;

/// Returns the app and the id of its trainee's clinic, from 13:00 to 17:00 three days ago.
async fn start_with_past_clinic() -> (TestApp, Uuid) {
    let app = TestApp::start().await;
    let id = schedule_shift(&app, &app.trainee, "clinic", get_relative_instant(-3, 13), 4).await;
    (app, id)
}

#[actix_web::test]
async fn suggests_only_the_shifts_that_ended_in_the_last_28_days() {
    let (app, id) = start_with_past_clinic().await;

    schedule_shift(&app, &app.trainee, "clinic", get_relative_instant(-30, 13), 4).await;
    schedule_shift(&app, &app.trainee, "clinic", get_relative_instant(1, 13), 4).await;

    assert_eq!(app.trainee.list_ids("/duty-suggestions").await, [id]);
}

#[actix_web::test]
async fn does_not_suggest_a_shift_that_an_entry_overlaps() {
    let (app, _) = start_with_past_clinic().await;

    log_entry(&app.trainee, get_relative_instant(-3, 7), 7).await;

    assert!(app.trainee.list_ids("/duty-suggestions").await.is_empty());
}

#[actix_web::test]
async fn does_not_suggest_a_shift_during_leave() {
    let (app, _) = start_with_past_clinic().await;

    log_leave(&app.trainee, get_relative_date(-3), 1).await;

    assert!(app.trainee.list_ids("/duty-suggestions").await.is_empty());
}

#[actix_web::test]
async fn suggests_nothing_to_faculty() {
    let app = TestApp::start().await;

    schedule_shift(&app, &app.faculty, "clinic", get_relative_instant(-3, 13), 4).await;

    assert!(app.faculty.list_ids("/duty-suggestions").await.is_empty());
}

#[actix_web::test]
async fn starts_an_overlapping_shift_at_the_end_of_the_previous_one() {
    let (app, _) = start_with_past_clinic().await;
    schedule_shift(&app, &app.trainee, "call", get_relative_instant(-3, 16), 15).await;

    let suggestions = app.trainee.get("/duty-suggestions").await.expect_items();

    assert_eq!(
        suggestions.iter().map(|item| json!([item["shiftType"], item["start"]])).collect_vec(),
        [
            json!(["regular", get_relative_instant(-3, 13)]),
            json!(["call", get_relative_instant(-3, 17)])
        ]
    );
}

#[actix_web::test]
async fn hides_a_suggestion_until_its_dismissal_is_deleted() {
    let (app, id) = start_with_past_clinic().await;
    let path = format!("/duty-suggestions/{id}/dismissal");

    app.trainee.put(&path, json!({})).await.expect_success();
    assert!(app.trainee.list_ids("/duty-suggestions").await.is_empty());

    app.trainee.delete(&path).await.expect_success();
    assert_eq!(app.trainee.list_ids("/duty-suggestions").await, [id]);
}
