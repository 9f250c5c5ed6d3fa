use futures_util::{StreamExt, stream};
use precepta_server::users::Role;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::{TestApp, TestResponse, TestUser, merge_json, parse_id};

const CONCURRENT_WRITE_COUNT: usize = 3;

/// Returns the app, a 30 h entry of its trainee, and the violation of that entry.
async fn start_with_long_shift() -> (TestApp, Value, Value) {
    let app = TestApp::start().await;
    let entry = log_entry(&app.trainee, get_fixed_instant(0), 30).await;
    let violation = list_violations(&app.trainee).await.remove(0);
    (app, entry, violation)
}

async fn review_violation(admin: &TestUser, violation: &Value) -> TestResponse {
    admin.post(&format!("/admin/violations/{}/review", parse_id(violation)), json!({})).await
}

async fn reload_violation(app: &TestApp, violation: &Value) -> Value {
    app.admin.get(&format!("/violations/{}", parse_id(violation))).await.expect_success()
}

async fn change_rules(app: &TestApp, changes: Value) -> TestResponse {
    app.admin.put("/admin/duty-rules", merge_json(build_default_rules(), changes)).await
}

async fn set_pgy_level(app: &TestApp, user: &TestUser, pgy_level: &Value) {
    let path = format!("/admin/users/{}", user.id);
    app.admin.patch(&path, json!({ "pgyLevel": pgy_level })).await.expect_success();
}

async fn post_concurrently_in_reverse(user: &TestUser, path: &str, records: &Value) {
    stream::iter(records.as_array().into_iter().flatten().rev())
        .for_each_concurrent(CONCURRENT_WRITE_COUNT, async |record| {
            user.post(path, build_creation_body(record.clone())).await.expect_success();
        })
        .await;
}

#[actix_web::test]
async fn stores_the_violations_of_each_worked_case_under_concurrent_writes() {
    let app = TestApp::start().await;

    for (index, case) in load_worked_cases().iter().enumerate() {
        let trainee = app.program.add_user(&format!("Trainee {index}"), &[Role::Trainee]).await;
        set_pgy_level(&app, &trainee, &case["pgyLevel"]).await;

        post_concurrently_in_reverse(&trainee, "/duty-entries", &case["entries"]).await;
        post_concurrently_in_reverse(&trainee, "/leave-periods", &case["leavePeriods"]).await;

        let response = app.admin.get(&format!("/admin/violations?userId={}", trainee.id)).await;
        let expected = summarize_findings(case["expectedViolations"].as_array().unwrap());
        assert_eq!(summarize_findings(&response.expect_items()), expected, "{}", case["name"]);
    }
}

#[actix_web::test]
async fn keeps_the_review_and_explanation_when_the_value_improves() {
    let (app, entry, violation) = start_with_long_shift().await;
    let path = format!("/violations/{}/explanation", parse_id(&violation));
    app.trainee.put(&path, json!({ "explanation": " Family meeting " })).await.expect_success();
    review_violation(&app.admin, &violation).await.expect_success();

    change_entry_length(&app.trainee, &entry, 29).await.expect_success();

    let violation = reload_violation(&app, &violation).await;
    assert_eq!(violation["detail"], "29 h in one shift (limit 28)");
    assert_eq!(violation["explanation"], "Family meeting");
    assert_eq!(violation["reviewed"], true);
}

#[actix_web::test]
async fn reopens_a_reviewed_violation_when_the_value_gets_worse() {
    let (app, entry, violation) = start_with_long_shift().await;
    review_violation(&app.admin, &violation).await.expect_success();

    change_entry_length(&app.trainee, &entry, 31).await.expect_success();

    assert_eq!(reload_violation(&app, &violation).await["reviewed"], false);
}

#[actix_web::test]
async fn removes_an_unreviewed_violation_that_no_longer_holds() {
    let (app, entry, _) = start_with_long_shift().await;

    app.trainee.delete(&build_delete_path("duty-entries", &entry)).await.expect_success();

    assert!(list_violations(&app.trainee).await.is_empty());
}

#[actix_web::test]
async fn keeps_a_reviewed_violation_that_no_longer_holds_as_resolved() {
    let (app, entry, violation) = start_with_long_shift().await;
    review_violation(&app.admin, &violation).await.expect_success();

    change_entry_length(&app.trainee, &entry, 24).await.expect_success();

    assert_eq!(reload_violation(&app, &violation).await["isResolved"], true);
}

#[actix_web::test]
async fn restores_a_resolved_violation_with_its_review() {
    let (app, entry, violation) = start_with_long_shift().await;
    let reviewed_violation = review_violation(&app.admin, &violation).await.expect_success();
    let entry = change_entry_length(&app.trainee, &entry, 24).await.expect_success();

    change_entry_length(&app.trainee, &entry, 30).await.expect_success();

    assert_eq!(list_violations(&app.trainee).await, [reviewed_violation]);
}

#[actix_web::test]
async fn removes_the_violation_of_a_rejected_entry() {
    let (app, entry, _) = start_with_long_shift().await;

    reject_entry(&app.admin, &entry).await.expect_success();

    assert!(list_violations(&app.trainee).await.is_empty());
}

#[actix_web::test]
async fn keeps_intern_moonlighting_after_the_trainee_advances() {
    let app = TestApp::start().await;
    set_pgy_level(&app, &app.trainee, &json!(1)).await;
    let shift_type = json!({ "shiftType": "moonlighting" });
    let body = merge_json(build_entry_body(get_fixed_instant(0), 8), shift_type);
    app.trainee.post("/duty-entries", body).await.expect_success();
    set_pgy_level(&app, &app.trainee, &json!(2)).await;

    log_entry(&app.trainee, get_fixed_instant(48), 8).await;

    let violations = list_violations(&app.trainee).await;
    assert_eq!(summarize_findings(&violations), ["intern_moonlighting 2026-08-03 8"]);
}

#[actix_web::test]
async fn recomputes_every_member_when_the_rules_change() {
    let (app, _, _) = start_with_long_shift().await;
    log_entry(&app.peer, get_fixed_instant(0), 14).await;
    log_entry(&app.peer, get_fixed_instant(24), 14).await;

    change_rules(&app, json!({ "maxShiftHours": 30, "minRestHours": 11 })).await.expect_success();

    let violations = app.admin.get("/admin/violations").await.expect_items();
    assert_eq!(summarize_findings(&violations), ["short_rest 2026-08-03 10"]);
}

#[actix_web::test]
async fn changes_the_rules_of_the_own_program_only() {
    let app = TestApp::start().await;

    change_rules(&app, json!({ "maxWeeklyAvg": 88 })).await.expect_success();

    assert_eq!(app.trainee.get("/duty-rules").await.body["maxWeeklyAvg"], 88);
    assert_eq!(app.other_program_admin.get("/duty-rules").await.body, build_default_rules());
}

#[actix_web::test]
async fn refuses_a_window_of_zero_weeks() {
    let app = TestApp::start().await;

    change_rules(&app, json!({ "avgWeeks": 0 })).await.assert_invalid_field("avgWeeks");
}

#[actix_web::test]
async fn notifies_the_administrators_once_while_a_violation_stays_open() {
    let (app, entry, _) = start_with_long_shift().await;

    change_entry_length(&app.trainee, &entry, 31).await.expect_success();

    assert_eq!(app.list_notification_kinds(&app.admin).await, ["violation_detected"]);
}

#[actix_web::test]
async fn audits_a_repeated_review_once() {
    let (app, _, violation) = start_with_long_shift().await;
    review_violation(&app.admin, &violation).await.expect_success();

    review_violation(&app.admin, &violation).await.expect_success();

    assert_eq!(app.list_audit_actions(parse_id(&violation)).await, ["review_violation"]);
}

#[actix_web::test]
async fn filters_the_program_violations_by_rule_and_review() {
    let (app, _, _) = start_with_long_shift().await;

    for (query, expected_count) in
        [("rule=shift_length&reviewed=false", 1), ("rule=days_off", 0), ("reviewed=true", 0)]
    {
        let response = app.admin.get(&format!("/admin/violations?{query}")).await;

        assert_eq!(response.expect_items().len(), expected_count, "{query}");
    }
}

#[actix_web::test]
async fn leaves_an_administrators_own_violation_out_of_their_inbox() {
    let app = TestApp::start().await;
    let chief = app.program.add_user("Chief Resident", &[Role::Trainee, Role::Admin]).await;

    log_entry(&chief, get_fixed_instant(0), 30).await;

    assert!(chief.get("/admin/violations").await.expect_items().is_empty());
    assert!(app.list_notification_kinds(&chief).await.is_empty());
}

#[actix_web::test]
async fn forbids_administrators_to_review_their_own_violation() {
    let app = TestApp::start().await;
    let chief = app.program.add_user("Chief Resident", &[Role::Trainee, Role::Admin]).await;
    log_entry(&chief, get_fixed_instant(0), 30).await;
    let violation = list_violations(&chief).await.remove(0);

    review_violation(&chief, &violation).await.assert_error(403, "forbidden");
}
