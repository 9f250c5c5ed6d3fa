use precepta_server::users::Role;
use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, parse_id};

const TRAINEE_RATES_PATH: &str = "/admin/attendance-rates?role=trainee";

#[actix_web::test]
async fn records_people_of_any_program_long_after_the_window() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, build_times(-10_000)).await;

    conference
        .record_attendance(&app, &[&app.other_program_admin, &app.trainee])
        .await
        .expect_success();

    let names =
        list_values(&app.admin, &conference.get_admin_path("/attendance"), "userName").await;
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
async fn removes_a_mistake_and_audits_both_steps() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;
    let records = conference.record_attendance(&app, &[&app.trainee]).await.expect_items();

    conference.remove_attendance(&app, &app.trainee).await.expect_success();

    assert!(app.trainee.get("/attendance").await.expect_items().is_empty());
    let actions = app.list_audit_actions(parse_id(&records[0])).await;
    assert_eq!(actions, ["record_attendance", "remove_attendance"]);
}

#[actix_web::test]
async fn rates_a_conference_by_the_programs_trainees() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    conference
        .record_attendance(&app, &[&app.trainee, &app.faculty, &app.nurse])
        .await
        .expect_success();

    let counts = app.admin.get(&conference.get_admin_path("")).await.expect_success();
    assert_eq!(counts["attendeeCount"], 3);
    assert_eq!([&counts["attendedTraineeCount"], &counts["expectedTraineeCount"]], [1, 2]);
}

#[actix_web::test]
async fn rates_a_person_without_cancelled_or_still_open_conferences() {
    let app = TestApp::start().await;
    create_conference(&app, build_times(-10)).await;
    create_conference(&app, build_times(-200)).await;
    let attended = create_conference(&app, build_times(-300)).await;
    let cancelled = create_conference(&app, build_times(-400)).await;
    for conference in [&attended, &cancelled] {
        conference.record_attendance(&app, &[&app.trainee]).await.expect_success();
    }

    cancelled.cancel(&app).await;

    assert_eq!(list_values(&app.admin, TRAINEE_RATES_PATH, "attendedCount").await, [1, 0]);
    assert_eq!(list_values(&app.admin, TRAINEE_RATES_PATH, "expectedCount").await, [2, 2]);
}

#[actix_web::test]
async fn rates_a_person_within_the_requested_dates() {
    let app = TestApp::start().await;
    create_conference(&app, build_times(-200)).await;

    let path = format!("{TRAINEE_RATES_PATH}&to=2020-01-01");

    assert_eq!(list_values(&app.admin, &path, "expectedCount").await, [0, 0]);
}

#[actix_web::test]
async fn does_not_expect_a_new_trainee_at_earlier_conferences() {
    let app = TestApp::start().await;
    create_conference(&app, build_times(-200)).await;

    app.program.add_user("Zoe Park", &[Role::Trainee]).await;

    assert_eq!(list_values(&app.admin, TRAINEE_RATES_PATH, "expectedCount").await, [1, 1, 0]);
}
