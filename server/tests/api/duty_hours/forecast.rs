use chrono::{TimeDelta, Utc};
use itertools::Itertools;
use precepta_server::users::Role;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::{TestApp, TestUser, merge_json};

const GENERATED_CASE_COUNT: usize = 16;

/// Hours of rest, hours of work, and the schedule kind with its shift type.
type Step = (i64, i64, (&'static str, &'static str));

async fn get_forecast(user: &TestUser) -> Vec<Value> {
    user.get("/duty-forecast").await.expect_items()
}

/// Previews a clinic for `app.trainee` from 08:00 to 12:00 in 60 days.
async fn preview_clinic(app: &TestApp, admin: &TestUser, overrides: Value) -> Vec<Value> {
    let body = json!({
        "userIds": [app.trainee.id], "kind": "clinic",
        "start": get_relative_instant(60, 8), "end": get_relative_instant(60, 12),
    });
    admin.post("/admin/duty-forecast/preview", merge_json(body, overrides)).await.expect_items()
}

/// Logs the steps that start before tomorrow and schedules those of the 25 days from then.
/// Returns the request bodies that would log the scheduled ones.
async fn log_and_schedule_steps(app: &TestApp, trainee: &TestUser, steps: Vec<Step>) -> Vec<Value> {
    let tomorrow = Utc::now() + TimeDelta::days(1);
    let mut scheduled_bodies = Vec::new();

    let mut end = get_relative_instant(-20, 7);
    for (rest_hours, work_hours, (kind, shift_type)) in steps {
        let start = end + TimeDelta::hours(rest_hours);
        end = start + TimeDelta::hours(work_hours);
        let body =
            merge_json(build_entry_body(start, work_hours), json!({ "shiftType": shift_type }));

        if start < tomorrow {
            trainee.post("/duty-entries", body).await.expect_success();
        } else if start < tomorrow + TimeDelta::days(25) {
            schedule_shift(app, trainee, kind, start, work_hours).await;
            scheduled_bodies.push(body);
        }
    }
    scheduled_bodies
}

#[actix_web::test]
async fn equals_the_violations_that_appear_once_the_scheduled_shifts_are_logged() {
    let app = TestApp::start().await;
    let kinds = select(vec![("clinic", "regular"), ("call", "call")]);
    let strategy = prop::collection::vec((0..30_i64, 4..32_i64, kinds), 32);
    let mut runner = TestRunner::deterministic();

    for index in 0..GENERATED_CASE_COUNT {
        let trainee = app.program.add_user(&format!("Trainee {index}"), &[Role::Trainee]).await;
        let steps = strategy.new_tree(&mut runner).unwrap().current();
        let scheduled_bodies = log_and_schedule_steps(&app, &trainee, steps).await;
        let earlier_violations = list_violations(&trainee).await;
        let forecast = get_forecast(&trainee).await;

        for body in scheduled_bodies {
            trainee.post("/duty-entries", body).await.expect_success();
        }

        let mut violations = list_violations(&trainee).await;
        violations.retain(|violation| {
            !earlier_violations.iter().any(|earlier| {
                earlier["id"] == violation["id"]
                    && earlier["measuredValue"] == violation["measuredValue"]
            })
        });
        assert!(!forecast.is_empty());
        assert_eq!(summarize_findings(&forecast), summarize_findings(&violations), "case {index}");
    }
}

#[actix_web::test]
async fn names_the_shift_that_causes_a_warning() {
    let app = TestApp::start().await;
    schedule_shift(&app, &app.trainee, "clinic", get_relative_instant(3, 8), 8).await;
    schedule_shift(&app, &app.trainee, "call", get_relative_instant(3, 19), 12).await;
    schedule_shift(&app, &app.trainee, "clinic", get_relative_instant(6, 8), 8).await;

    let forecast = get_forecast(&app.trainee).await;

    assert_eq!(summarize_findings(&forecast), [format!("short_rest {} 3", get_relative_date(3))]);
    assert_eq!(forecast[0]["shift"]["start"], json!(get_relative_instant(3, 19)));
}

#[actix_web::test]
async fn finds_a_window_that_starts_in_a_long_gap_before_the_first_shift() {
    let app = TestApp::start().await;
    // Free days are counted from 10:00, so today's is cut short by tomorrow's shift.
    log_entry(&app.trainee, get_relative_instant(-70, 6), 4).await;
    for day_offset in (1..=27).filter(|day_offset| day_offset % 7 != 0) {
        schedule_shift(&app, &app.trainee, "clinic", get_relative_instant(day_offset, 7), 8).await;
    }

    let forecast = get_forecast(&app.trainee).await;

    assert_eq!(forecast.iter().map(|warning| &warning["rule"]).collect_vec(), ["days_off"]);
}

#[actix_web::test]
async fn counts_no_hour_twice_where_shifts_overlap() {
    let app = TestApp::start().await;
    let start = get_relative_instant(3, 7);
    log_entry(&app.trainee, start - TimeDelta::hours(2), 6).await;
    schedule_shift(&app, &app.trainee, "call", start, 28).await;
    schedule_shift(&app, &app.trainee, "clinic", start + TimeDelta::hours(6), 4).await;

    let forecast = get_forecast(&app.trainee).await;

    assert_eq!(
        summarize_findings(&forecast),
        [format!("shift_length {} 30", get_relative_date(3))]
    );
}

#[actix_web::test]
async fn ignores_shifts_outside_the_next_28_days() {
    let app = TestApp::start().await;

    schedule_shift(&app, &app.trainee, "call", get_relative_instant(-3, 7), 30).await;
    schedule_shift(&app, &app.trainee, "call", get_relative_instant(30, 7), 30).await;

    assert!(get_forecast(&app.trainee).await.is_empty());
}

#[actix_web::test]
async fn lists_the_trainees_at_risk_without_storing_a_violation() {
    let app = TestApp::start().await;
    schedule_shift(&app, &app.trainee, "call", get_relative_instant(3, 7), 24).await;
    schedule_shift(&app, &app.peer, "call", get_relative_instant(3, 7), 30).await;
    schedule_shift(&app, &app.faculty, "call", get_relative_instant(3, 7), 30).await;

    let warnings = app.admin.get("/admin/duty-forecast").await.expect_items();

    assert_eq!(warnings.iter().map(|warning| &warning["userName"]).collect_vec(), ["Li Wen"]);
    assert!(app.admin.get("/admin/violations").await.expect_items().is_empty());
}

#[actix_web::test]
async fn previews_only_the_warnings_that_the_proposed_entry_causes() {
    let app = TestApp::start().await;
    schedule_shift(&app, &app.trainee, "call", get_relative_instant(60, 17), 30).await;

    let warnings = preview_clinic(&app, &app.admin, json!({})).await;

    assert_eq!(summarize_findings(&warnings), [format!("short_rest {} 5", get_relative_date(60))]);
}

#[actix_web::test]
async fn previews_an_edit_without_the_entry_that_it_replaces() {
    let app = TestApp::start().await;
    let id = schedule_shift(&app, &app.trainee, "clinic", get_relative_instant(60, 14), 4).await;

    let warnings = preview_clinic(&app, &app.admin, json!({ "excludedEntryId": id })).await;

    assert!(warnings.is_empty());
}

#[actix_web::test]
async fn previews_nothing_about_a_trainee_of_another_program() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, get_relative_instant(60, 14), 4).await;

    let warnings = preview_clinic(&app, &app.other_program_admin, json!({})).await;

    assert!(warnings.is_empty());
}
