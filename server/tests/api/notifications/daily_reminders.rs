use serde_json::{Value, json};

use super::fixtures::*;
use crate::evaluations::fixtures::submit_evaluation;
use crate::support::TestApp;

async fn list_reminder_titles(app: &TestApp) -> Vec<Value> {
    list_reminders(&app.faculty).await.iter().map(|reminder| reminder["title"].clone()).collect()
}

#[actix_web::test]
async fn sends_nothing_before_the_programs_morning() {
    let app = TestApp::start().await;
    let clock = TestClock::start(&app).await;
    clock.assign_evaluation(1, json!({})).await;

    clock.run_daily_job(1, 6).await;

    assert!(list_reminder_titles(&app).await.is_empty());
}

#[actix_web::test]
async fn reminds_once_on_the_due_date() {
    let app = TestApp::start().await;
    let clock = TestClock::start(&app).await;
    clock.assign_evaluation(2, json!({})).await;

    tokio::join!(clock.run_daily_job(2, 7), clock.run_daily_job(2, 7));
    clock.run_daily_job(2, 8).await;

    assert_eq!(list_reminder_titles(&app).await, ["Evaluation due today"]);
}

#[actix_web::test]
async fn catches_up_with_one_reminder_after_missed_runs() {
    let app = TestApp::start().await;
    let clock = TestClock::start(&app).await;
    clock.assign_evaluation(2, json!({})).await;

    clock.run_daily_job(5, 15).await;

    assert_eq!(list_reminder_titles(&app).await, ["Evaluation overdue"]);
}

#[actix_web::test]
async fn combines_a_users_tasks_into_one_reminder_that_opens_the_earliest() {
    let app = TestApp::start().await;
    let clock = TestClock::start(&app).await;
    clock.assign_evaluation(5, json!({ "name": "Clinic" })).await;
    let earliest = clock.assign_evaluation(2, json!({ "name": "Wards" })).await;

    clock.run_daily_job(2, 7).await;

    let [reminder] = &list_reminders(&app.faculty).await[..] else { panic!("expected 1 reminder") };
    assert_eq!(reminder["body"], "Wards · Ana Rivera, and 1 more");
    assert_eq!(reminder["recordId"], earliest["id"]);
}

#[actix_web::test]
async fn sends_nothing_for_a_completed_task() {
    let app = TestApp::start().await;
    let clock = TestClock::start(&app).await;
    submit_evaluation(&app).await;

    clock.run_daily_job(9, 7).await;

    assert!(list_reminder_titles(&app).await.is_empty());
}
