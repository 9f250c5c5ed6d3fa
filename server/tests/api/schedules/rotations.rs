use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, merge_json};

/// Puts `app.trainee` on a new rotation and returns the rotation's path.
async fn schedule_rotation(app: &TestApp) -> String {
    let rotation_id = create_rotation(&app.admin, "Wards").await;
    app.admin
        .post(ENTRIES_PATH, build_rotation_entry_body(app, rotation_id))
        .await
        .expect_success();
    format!("/admin/rotations/{rotation_id}")
}

#[actix_web::test]
async fn keeps_a_rotation_on_whole_program_dates_across_a_clock_change() {
    let app = TestApp::start().await;

    schedule_rotation(&app).await;

    let entry = &list_schedule(&app.trainee).await[0];
    assert_eq!([&entry["startDate"], &entry["endDate"]], ["2026-03-02", "2026-03-29"]);
    assert_eq!([&entry["start"], &entry["end"]], ["2026-03-02T05:00:00Z", "2026-03-30T04:00:00Z"]);
}

#[actix_web::test]
async fn refuses_a_rotation_entry_that_ends_before_it_starts() {
    let app = TestApp::start().await;
    let body = build_rotation_entry_body(&app, create_rotation(&app.admin, "Wards").await);

    let response =
        app.admin.post(ENTRIES_PATH, merge_json(body, json!({ "endDate": "2026-03-01" }))).await;

    response.assert_invalid_field("endDate");
}

#[actix_web::test]
async fn refuses_a_rotation_of_another_program() {
    let app = TestApp::start().await;
    let rotation_id = create_rotation(&app.other_program_admin, "Trauma").await;

    let response = app.admin.post(ENTRIES_PATH, build_rotation_entry_body(&app, rotation_id)).await;

    response.assert_invalid_field("rotationId");
}

#[actix_web::test]
async fn refuses_a_name_that_differs_only_in_case() {
    let app = TestApp::start().await;
    create_rotation(&app.admin, "Wards").await;

    let response = app.admin.post("/admin/rotations", json!({ "name": " wards " })).await;

    response.assert_invalid_field("name");
}

#[actix_web::test]
async fn renames_a_rotation_on_every_schedule() {
    let app = TestApp::start().await;
    let path = schedule_rotation(&app).await;

    app.admin.put(&path, json!({ "name": "General wards" })).await.expect_success();

    assert_eq!(list_schedule(&app.trainee).await[0]["title"], "General wards");
}

#[actix_web::test]
async fn refuses_to_delete_a_scheduled_rotation() {
    let app = TestApp::start().await;
    let path = schedule_rotation(&app).await;

    app.admin.delete(&path).await.assert_error(409, "record_locked");
}
