use chrono::{TimeDelta, Utc};
use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, parse_id};

#[actix_web::test]
async fn creates_one_entry_per_person_and_none_on_a_repeat() {
    let app = TestApp::start().await;
    let body =
        build_call_body(&app, json!({ "userIds": [app.trainee.id, app.peer.id, app.peer.id] }));

    let created = app.admin.post(ENTRIES_PATH, body.clone()).await.expect_items();
    let repeated = app.admin.post(ENTRIES_PATH, body).await.expect_items();

    assert_eq!(created.len(), 2);
    assert_eq!(repeated, created);
}

#[actix_web::test]
async fn shows_an_entry_only_on_its_own_persons_schedule() {
    let app = TestApp::start().await;

    create_call(&app, json!({})).await;

    assert_eq!(list_schedule(&app.trainee).await[0]["title"], "Night call");
    assert!(list_schedule(&app.peer).await.is_empty());
}

#[actix_web::test]
async fn lists_an_overnight_entry_on_each_program_date_that_it_touches() {
    let app = TestApp::start().await;
    create_call(&app, json!({})).await;

    for (day, expected_count) in [(1, 0), (2, 1), (3, 1), (4, 0)] {
        let path = format!("/schedule-entries?from=2026-03-0{day}&to=2026-03-0{day}");
        assert_eq!(app.trainee.get(&path).await.expect_items().len(), expected_count, "{path}");
    }
}

#[actix_web::test]
async fn pages_through_entries_with_the_same_start() {
    let app = TestApp::start().await;
    create_call(&app, json!({})).await;
    create_call(&app, json!({ "title": "Backup call" })).await;

    for (user, path) in [(&app.trainee, "/schedule-entries"), (&app.admin, ENTRIES_PATH)] {
        assert_eq!(user.list_by_cursor(path).await.len(), 2, "{path}");
    }
}

#[actix_web::test]
async fn filters_the_program_schedule_by_person_and_kind() {
    let app = TestApp::start().await;
    create_call(&app, json!({})).await;
    create_call(&app, json!({ "userIds": [app.peer.id], "kind": "clinic" })).await;
    let expected = create_call(&app, json!({ "kind": "clinic" })).await;

    let path = format!("{ENTRIES_PATH}?userId={}&kind=clinic", app.trainee.id);

    assert_eq!(app.admin.get(&path).await.expect_items(), [expected]);
}

#[actix_web::test]
async fn names_the_invalid_field_of_an_entry() {
    let app = TestApp::start().await;

    for (overrides, expected_field) in [
        (json!({ "end": "2026-03-02T19:00:00-05:00" }), "end"),
        (json!({ "end": "2026-03-02T19:00:00.000000001-05:00" }), "end"),
        (json!({ "end": "2026-04-03T07:00:00-05:00" }), "end"),
        (json!({ "start": "1999-03-02T19:00:00Z" }), "start"),
        (json!({ "title": " " }), "title"),
        (json!({ "title": null }), "title"),
        (json!({ "kind": "conference" }), "kind"),
        (json!({ "kind": "rotation" }), "rotationId"),
        (json!({ "userIds": [] }), "userIds"),
    ] {
        let response = app.admin.post(ENTRIES_PATH, build_call_body(&app, overrides)).await;
        response.assert_invalid_field(expected_field);
    }
}

#[actix_web::test]
async fn refuses_a_date_range_that_is_reversed_or_out_of_bounds() {
    let app = TestApp::start().await;

    for query in ["from=2026-03-02&to=2026-03-01", "to=9999-12-31"] {
        app.trainee.get(&format!("/schedule-entries?{query}")).await.assert_invalid_field("to");
    }
}

#[actix_web::test]
async fn edits_an_entry_and_keeps_its_id() {
    let app = TestApp::start().await;
    let entry = create_call(&app, json!({})).await;

    let body = build_call_body(&app, json!({ "title": "ICU call" }));
    app.admin.put(&get_entry_path(&entry), body).await.expect_success();

    let schedule = list_schedule(&app.trainee).await;
    assert_eq!((&schedule[0]["id"], &schedule[0]["title"]), (&entry["id"], &json!("ICU call")));
}

#[actix_web::test]
async fn refuses_an_edit_that_duplicates_another_entry() {
    let app = TestApp::start().await;
    create_call(&app, json!({})).await;
    let entry = create_call(&app, json!({ "title": "Backup call" })).await;

    let response = app.admin.put(&get_entry_path(&entry), build_call_body(&app, json!({}))).await;

    response.assert_error(422, "validation_failed");
}

#[actix_web::test]
async fn removes_a_deleted_entry_from_the_schedule() {
    let app = TestApp::start().await;
    let entry = create_call(&app, json!({})).await;

    app.admin.delete(&get_entry_path(&entry)).await.expect_success();

    assert!(list_schedule(&app.trainee).await.is_empty());
}

#[actix_web::test]
async fn audits_each_change() {
    let app = TestApp::start().await;
    let entry = create_call(&app, json!({})).await;

    app.admin.delete(&get_entry_path(&entry)).await.expect_success();

    let actions = app.list_audit_actions(parse_id(&entry)).await;
    assert_eq!(actions, ["create_schedule_entry", "delete_schedule_entry"]);
}

#[actix_web::test]
async fn puts_only_todays_entries_on_home() {
    let app = TestApp::start().await;
    let (now, hour) = (Utc::now(), TimeDelta::hours(1));
    create_call(&app, json!({ "start": now + hour * 48, "end": now + hour * 50 })).await;
    let expected = create_call(&app, json!({ "start": now - hour, "end": now + hour })).await;

    let home = app.trainee.get("/home").await.expect_success();

    assert_eq!(home["todaySchedule"].as_array().unwrap().len(), 1);
    assert_eq!(home["todaySchedule"][0]["id"], expected["id"]);
}
