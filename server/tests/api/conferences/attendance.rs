use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, parse_id};

#[actix_web::test]
async fn records_people_of_any_program_long_after_the_window() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, build_times(-10_000)).await;

    conference
        .record_attendance(&app, &[&app.other_program_admin, &app.trainee])
        .await
        .expect_success();

    let names = app.admin.list_values(&conference.get_admin_path("/attendance"), "userName").await;
    assert_eq!(names, ["Ana Rivera", "Paul Stone"]);
}

#[actix_web::test]
async fn keeps_the_record_of_someone_who_scanned() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;
    conference.scan_code(&app.trainee).await.expect_success();

    let records =
        conference.record_attendance(&app, &[&app.trainee, &app.peer]).await.expect_items();

    assert_eq!([&records[0]["method"], &records[1]["method"]], ["qr", "admin"]);
    assert_eq!(records[1]["recordedBy"], json!(app.admin.id));
}

#[actix_web::test]
async fn refuses_a_person_of_another_institution() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    let response = conference.record_attendance(&app, &[&app.other_institution_admin]).await;

    response.assert_invalid_field("userIds");
}

#[actix_web::test]
async fn forbids_administrators_to_change_their_own_attendance() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    conference.record_attendance(&app, &[&app.admin]).await.assert_error(403, "forbidden");
    conference.scan_code(&app.admin).await.expect_success();
    conference.remove_attendance(&app, &app.admin).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn removes_a_record() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;
    conference.record_attendance(&app, &[&app.trainee]).await.expect_success();

    conference.remove_attendance(&app, &app.trainee).await.expect_success();

    assert!(app.trainee.get("/attendance").await.expect_items().is_empty());
}

#[actix_web::test]
async fn audits_each_change() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;
    let records = conference.record_attendance(&app, &[&app.trainee]).await.expect_items();

    conference.remove_attendance(&app, &app.trainee).await.expect_success();

    let actions = app.list_audit_actions(parse_id(&records[0])).await;
    assert_eq!(actions, ["record_attendance", "remove_attendance"]);
}
