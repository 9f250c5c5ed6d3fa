use itertools::Itertools;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::{TestApp, parse_id};
use crate::templates::fixtures::create_template;

/// Creates three Tuesdays at noon in New York, where clocks change on 2026-03-08. Returns the
/// path of the second.
async fn create_series(app: &TestApp) -> String {
    let overrides = json!({
        "start": "2026-02-24T17:00:00Z",
        "end": "2026-02-24T18:00:00Z",
        "repeatUntil": "2026-03-10",
    });
    create_conference(app, overrides).await;
    let conferences = app.admin.get(CONFERENCES_PATH).await.expect_items();
    format!("{CONFERENCES_PATH}/{}", parse_id(&conferences[1]))
}

async fn list_schedule_values(app: &TestApp, name: &str) -> Vec<Value> {
    app.trainee.list_values("/schedule-entries", name).await
}

#[actix_web::test]
async fn puts_a_conference_on_the_schedule_of_its_program_only() {
    let app = TestApp::start().await;

    let conference = create_conference(&app, json!({})).await;

    assert_eq!(list_schedule_values(&app, "sessionId").await, [json!(conference.id)]);
    assert!(app.other_program_admin.get("/schedule-entries").await.expect_items().is_empty());
}

#[actix_web::test]
async fn repeats_weekly_at_the_same_local_time_across_a_clock_change() {
    let app = TestApp::start().await;

    create_series(&app).await;

    let expected = ["2026-02-24T17:00:00Z", "2026-03-03T17:00:00Z", "2026-03-10T16:00:00Z"];
    assert_eq!(list_schedule_values(&app, "start").await, expected);
}

#[actix_web::test]
async fn gives_each_conference_of_a_series_its_own_code_and_token() {
    let app = TestApp::start().await;

    create_series(&app).await;

    for name in ["code", "qrToken"] {
        assert!(app.admin.list_values(CONFERENCES_PATH, name).await.iter().all_unique());
    }
}

#[actix_web::test]
async fn edits_one_conference_of_a_series_by_default() {
    let app = TestApp::start().await;
    let path = create_series(&app).await;
    let mut body = app.admin.get(&path).await.expect_success();

    body["location"] = json!("Room 410");
    app.admin.put(&path, body).await.expect_success();

    let expected = ["Auditorium B", "Room 410", "Auditorium B"];
    assert_eq!(list_schedule_values(&app, "location").await, expected);
}

#[actix_web::test]
async fn moves_the_following_conferences_and_keeps_their_topics() {
    let app = TestApp::start().await;
    let path = create_series(&app).await;
    let overrides = json!({
        "start": "2026-03-04T13:00:00Z",
        "end": "2026-03-04T14:00:00Z",
        "topic": "Sepsis",
        "includesFollowing": true,
    });

    app.admin.put(&path, build_conference_body(overrides)).await.expect_success();

    let expected = ["2026-02-24T17:00:00Z", "2026-03-04T13:00:00Z", "2026-03-11T12:00:00Z"];
    assert_eq!(list_schedule_values(&app, "start").await, expected);
    let topics = app.admin.list_values(CONFERENCES_PATH, "topic").await;
    assert_eq!(topics, [Value::Null, json!("Sepsis"), Value::Null]);
}

#[actix_web::test]
async fn cancels_a_conference_and_the_following_ones() {
    let app = TestApp::start().await;
    let path = create_series(&app).await;

    app.admin
        .post(&format!("{path}/cancel"), json!({ "includesFollowing": true }))
        .await
        .expect_success();

    assert_eq!(list_schedule_values(&app, "isCancelled").await, [false, true, true]);
}

#[actix_web::test]
async fn locks_a_cancelled_conference() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    conference.cancel(&app).await;

    conference.update(&app, json!({})).await.assert_error(409, "record_locked");
    conference.record_attendance(&app, &[&app.trainee]).await.assert_error(409, "record_locked");
}

#[actix_web::test]
async fn audits_each_change() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    conference.update(&app, json!({})).await.expect_success();
    conference.cancel(&app).await;

    let expected = ["create_conference", "update_conference", "cancel_conference"];
    assert_eq!(app.list_audit_actions(conference.id).await, expected);
}

#[actix_web::test]
async fn lists_an_open_conference_as_both_upcoming_and_held() {
    let app = TestApp::start().await;
    let past_id = create_conference(&app, build_times(-120)).await.id;
    let open_id = create_conference(&app, build_times(10)).await.id;
    let future_id = create_conference(&app, build_times(120)).await.id;

    for (period, expected) in [("upcoming", [open_id, future_id]), ("held", [open_id, past_id])] {
        let ids = app.admin.list_values(&format!("{CONFERENCES_PATH}?period={period}"), "id").await;
        assert_eq!(json!(ids), json!(expected), "{period}");
    }
}

#[actix_web::test]
async fn lists_conferences_for_members_from_a_day_ago() {
    let app = TestApp::start().await;
    create_conference(&app, build_times(-26 * 60)).await;
    let recent_id = create_conference(&app, build_times(-23 * 60)).await.id;

    assert_eq!(app.trainee.list_values("/conferences", "id").await, [json!(recent_id)]);
}

#[actix_web::test]
async fn names_the_invalid_field_of_a_conference() {
    let app = TestApp::start().await;
    let template_id = parse_id(&create_template(&app, json!({})).await);
    let overlong_series = json!({
        "start": "2024-01-02T17:00:00Z",
        "end": "2024-01-02T18:00:00Z",
        "repeatUntil": "2025-02-01",
    });

    for (overrides, expected_field) in [
        (json!({ "title": "" }), "title"),
        (json!({ "speaker": "x".repeat(201) }), "speaker"),
        (json!({ "end": "2020-01-01T00:00:00Z" }), "end"),
        (json!({ "repeatUntil": "2020-01-01" }), "repeatUntil"),
        (overlong_series, "repeatUntil"),
        (json!({ "cmeCreditHours": 1 }), "cmeTemplateId"),
        (json!({ "cmeTemplateId": template_id }), "cmeCreditHours"),
        (json!({ "cmeTemplateId": template_id, "cmeCreditHours": 0 }), "cmeCreditHours"),
        (json!({ "cmeTemplateId": template_id, "cmeCreditHours": 1 }), "cmeTemplateId"),
    ] {
        let response = app.admin.post(CONFERENCES_PATH, build_conference_body(overrides)).await;
        response.assert_invalid_field(expected_field);
    }
}
