use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn averages_the_four_weeks_that_end_today() {
    let app = TestApp::start().await;
    for days_from_today in [-28, -27, -1, 1] {
        log_entry(&app.trainee, get_relative_instant(days_from_today, 7), 10).await;
    }

    let summary = app.trainee.get("/duty-summary").await.expect_success();

    assert_eq!(summary["windowStart"], json!(get_relative_date(-27)));
    assert_eq!(summary["weeklyAverage"], 5.0);
}

#[actix_web::test]
async fn extends_the_summary_back_past_a_week_of_leave() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, get_relative_instant(-34, 7), 10).await;
    log_leave(&app.trainee, get_relative_date(-10), 7).await;

    let summary = app.trainee.get("/duty-summary").await.expect_success();

    assert_eq!(summary["weeklyAverage"], 2.5);
}

#[actix_web::test]
async fn counts_only_the_free_days_that_are_over() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, chrono::Utc::now() - chrono::TimeDelta::hours(80), 10).await;

    let summary = app.trainee.get("/duty-summary").await.expect_success();

    assert_eq!(summary["freeDayCount"], 2);
}

#[actix_web::test]
async fn ends_the_summary_today_however_old_the_last_entry_is() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, get_relative_instant(-200, 7), 30).await;

    let summary = app.trainee.get("/duty-summary").await.expect_success();

    assert_eq!(summary["windowStart"], json!(get_relative_date(-27)));
}
