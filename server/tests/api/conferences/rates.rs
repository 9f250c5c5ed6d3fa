use precepta_server::users::Role;
use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

const TRAINEE_RATES_PATH: &str = "/admin/attendance-rates?role=trainee";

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

    assert_eq!(app.admin.list_values(TRAINEE_RATES_PATH, "attendedCount").await, [1, 0]);
    assert_eq!(app.admin.list_values(TRAINEE_RATES_PATH, "expectedCount").await, [2, 2]);
}

#[actix_web::test]
async fn rates_a_person_within_the_requested_dates() {
    let app = TestApp::start().await;
    create_conference(&app, build_times(-200)).await;

    let path = format!("{TRAINEE_RATES_PATH}&to=2020-01-01");

    assert_eq!(app.admin.list_values(&path, "expectedCount").await, [0, 0]);
}

#[actix_web::test]
async fn does_not_expect_a_new_trainee_at_earlier_conferences() {
    let app = TestApp::start().await;
    create_conference(&app, build_times(-200)).await;

    app.program.add_user("Zoe Park", &[Role::Trainee]).await;

    assert_eq!(app.admin.list_values(TRAINEE_RATES_PATH, "expectedCount").await, [1, 1, 0]);
}

#[actix_web::test]
async fn expects_a_deactivated_trainee_only_where_they_attended() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;
    conference.record_attendance(&app, &[&app.trainee]).await.expect_success();

    app.execute_sql("UPDATE users SET is_active = false WHERE roles = '{trainee}'").await;

    assert_eq!(app.admin.list_values(CONFERENCES_PATH, "expectedTraineeCount").await, [1]);
}
