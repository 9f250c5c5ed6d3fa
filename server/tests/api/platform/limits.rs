use chrono::{Days, Months, NaiveDate, Utc};
use serde_json::json;

use crate::auth::fixtures::*;
use crate::conferences::fixtures::{CONFERENCES_PATH, build_conference_body};
use crate::duty_hours::fixtures::build_leave_body;
use crate::logs::fixtures::build_patient_body;
use crate::messages::fixtures::build_thread_body;
use crate::schedules::fixtures::build_call_body;
use crate::support::TestApp;

#[actix_web::test]
async fn accepts_10_000_characters_of_text() {
    let app = TestApp::start().await;
    let body = build_patient_body(&app, json!({ "diagnosis": "🩺".repeat(10_000) }));

    assert_eq!(app.trainee.post("/patient-logs", body).await.status, 200);
}

#[actix_web::test]
async fn names_the_limit_of_1_000_ids() {
    let app = TestApp::start().await;

    let response =
        app.admin.post("/admin/threads", build_thread_body(&[&app.trainee; 1_001])).await;

    response.assert_invalid_field("toIds");
    assert_eq!(response.body["message"], "Choose at most 1,000 at a time");
}

#[actix_web::test]
async fn refuses_a_date_before_2000_or_over_ten_years_ahead() {
    let app = TestApp::start().await;
    let early_date = NaiveDate::from_ymd_opt(1999, 12, 31).unwrap();
    let late_date = Utc::now().date_naive() + Months::new(120) + Days::new(3);

    for date in [early_date, late_date] {
        let response = app.trainee.post("/leave-periods", build_leave_body(date, 1)).await;

        assert_eq!(response.body["message"], "Choose a date from 2000 to ten years ahead");
    }
}

#[actix_web::test]
async fn refuses_a_leap_second() {
    let app = TestApp::start().await;
    let times = json!({ "start": "2026-06-30T12:00:60Z", "end": "2026-06-30T12:01:00Z" });

    let response = app.admin.post(CONFERENCES_PATH, build_conference_body(times)).await;

    response.assert_invalid_field("start");
}

#[actix_web::test]
async fn refuses_to_forecast_a_shift_that_is_too_long_to_schedule() {
    let app = TestApp::start().await;
    let body = build_call_body(&app, json!({ "start": "2000-01-01T00:00:00Z" }));

    app.admin.post("/admin/duty-forecast/preview", body).await.assert_invalid_field("end");
}

#[actix_web::test]
async fn refuses_a_password_of_129_characters() {
    let app = TestApp::start().await;
    let InvitedAccount { username, setup_code } = invite_account(&app).await;
    let request = build_set_password_request(&username, &setup_code, &"a".repeat(129));

    app.send_signed_out(request).await.assert_invalid_field("password");
}

#[actix_web::test]
async fn caps_the_sign_in_delay_at_15_minutes() {
    let app = TestApp::start().await;
    let fail_sign_in = || app.send_signed_out(build_sign_in_request("nobody", "wrong"));
    fail_sign_in().await;
    app.execute_sql("UPDATE throttle_counters SET failure_count = 5000").await;
    fail_sign_in().await;

    let response = fail_sign_in().await;

    assert_eq!(response.body["message"], "Too many attempts. Try again in 15 min.");
}
