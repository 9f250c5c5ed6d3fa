use futures_util::future::join_all;
use serde_json::json;

use super::fixtures::*;
use crate::schedules::fixtures::create_feed_path;
use crate::support::{TestApp, TestResponse, TestUser};

/// No generated code has a zero.
const UNKNOWN_CODE: &str = "000000";

async fn type_code(user: &TestUser, code: &str) -> TestResponse {
    user.post("/attendance", json!({ "code": code })).await
}

async fn type_unknown_codes(user: &TestUser, attempt_count: usize) {
    for _ in 0..attempt_count {
        type_code(user, UNKNOWN_CODE).await.assert_error(422, "invalid_check_in_code");
    }
}

#[actix_web::test]
async fn records_a_scan_just_inside_each_edge_of_the_window() {
    let app = TestApp::start().await;

    for minutes_from_now in [30, -59] {
        let conference = create_conference(&app, build_times(minutes_from_now)).await;
        assert_eq!(conference.scan_code(&app.trainee).await.expect_success()["method"], "qr");
    }
}

#[actix_web::test]
async fn refuses_a_scan_just_outside_each_edge_of_the_window() {
    let app = TestApp::start().await;

    for minutes_from_now in [31, -60] {
        let conference = create_conference(&app, build_times(minutes_from_now)).await;
        let response = conference.scan_code(&app.trainee).await;
        response.assert_error(409, "check_in_not_open");
        assert_eq!(response.body["message"], "Check-in is not open");
    }
}

#[actix_web::test]
async fn accepts_a_scan_after_an_early_one() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, build_times(120)).await;
    conference.scan_code(&app.trainee).await.assert_error(409, "check_in_not_open");

    conference.update(&app, build_times(10)).await.expect_success();

    conference.scan_code(&app.trainee).await.expect_success();
}

#[actix_web::test]
async fn reports_already_checked_in_even_after_the_window_closes() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, build_times(-120)).await;
    conference.record_attendance(&app, &[&app.trainee]).await.expect_success();

    conference.scan_code(&app.trainee).await.assert_error(409, "already_checked_in");
}

#[actix_web::test]
async fn records_one_of_20_concurrent_scans_by_one_user() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    let responses = join_all((0..20).map(|_| conference.scan_code(&app.trainee))).await;

    let refusals: Vec<_> = responses.iter().filter(|response| response.status != 200).collect();
    assert_eq!(refusals.len(), 19);
    refusals.iter().for_each(|response| response.assert_error(409, "already_checked_in"));
    assert_eq!(app.trainee.get("/attendance").await.expect_items().len(), 1);
}

#[actix_web::test]
async fn refuses_a_scan_of_a_cancelled_conference() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;
    conference.cancel(&app).await;

    conference.scan_code(&app.trainee).await.assert_error(409, "check_in_not_open");
}

#[actix_web::test]
async fn refuses_the_token_of_another_conference() {
    let app = TestApp::start().await;
    let mut conference = create_conference(&app, json!({})).await;
    conference.qr_token = create_conference(&app, json!({})).await.qr_token;

    conference.scan_code(&app.trainee).await.assert_error(422, "invalid_check_in_code");
}

#[actix_web::test]
async fn refuses_a_session_id_without_a_token() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    let response = app.trainee.post("/attendance", json!({ "sessionId": conference.id })).await;

    response.assert_invalid_field("code");
}

#[actix_web::test]
async fn ignores_case_and_spaces_in_a_typed_code() {
    let app = TestApp::start().await;
    let code = create_conference(&app, json!({})).await.code.to_lowercase();

    let response = type_code(&app.nurse, &format!(" {} {}", &code[..3], &code[3..])).await;

    assert_eq!(response.expect_success()["method"], "code");
}

#[actix_web::test]
async fn refuses_the_code_of_another_institution() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    let response = type_code(&app.other_institution_admin, &conference.code).await;

    response.assert_error(422, "invalid_check_in_code");
}

#[actix_web::test]
async fn throttles_only_the_typed_codes_of_the_user_who_failed_five_times() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    type_unknown_codes(&app.trainee, 5).await;

    type_code(&app.trainee, &conference.code).await.assert_error(429, "too_many_attempts");
    type_code(&app.peer, &conference.code).await.expect_success();
    conference.scan_code(&app.trainee).await.expect_success();
}

#[actix_web::test]
async fn keeps_counting_failures_after_the_code_of_a_past_conference() {
    let app = TestApp::start().await;
    let past_conference = create_conference(&app, build_times(-120)).await;
    type_unknown_codes(&app.trainee, 4).await;

    type_code(&app.trainee, &past_conference.code).await.assert_error(409, "check_in_not_open");

    type_unknown_codes(&app.trainee, 1).await;
    type_code(&app.trainee, UNKNOWN_CODE).await.assert_error(429, "too_many_attempts");
}

#[actix_web::test]
async fn offers_the_open_check_in_on_home_until_the_user_checks_in() {
    let app = TestApp::start().await;
    create_conference(&app, build_times(45)).await;
    let conference = create_conference(&app, json!({})).await;

    conference.scan_code(&app.trainee).await.expect_success();

    assert_eq!(app.peer.get("/home").await.body["openCheckIn"]["sessionId"], json!(conference.id));
    assert!(app.trainee.get("/home").await.expect_success()["openCheckIn"].is_null());
}

#[actix_web::test]
async fn sends_no_code_or_token_to_a_non_administrator() {
    let app = TestApp::start().await;
    let conference = create_conference(&app, json!({})).await;

    let mut responses =
        vec![app.trainee.get("/home").await, conference.scan_code(&app.trainee).await];
    let (detail_path, feed_path) = (conference.get_path(), create_feed_path(&app).await);
    for path in ["/schedule-entries", "/conferences", "/attendance", &detail_path, &feed_path] {
        responses.push(app.trainee.get(path).await);
    }

    for response in responses {
        let text = String::from_utf8(response.bytes).unwrap();
        assert!(text.contains("Grand Rounds"), "{text}");
        assert!(!text.contains(&conference.code) && !text.contains(&conference.qr_token), "{text}");
    }
}
