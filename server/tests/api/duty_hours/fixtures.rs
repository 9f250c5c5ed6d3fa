use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::America::New_York;
use precepta_server::time_zones::{get_local_date, resolve_local_time};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, TestUser, merge_json, parse_id};

/// A Monday morning in the test program's time zone.
pub const MONDAY_MORNING: &str = "2026-08-03T06:00:00-04:00";

/// Returns the instant `hours` after `MONDAY_MORNING`.
pub fn get_fixed_instant(hours: i64) -> DateTime<Utc> {
    MONDAY_MORNING.parse::<DateTime<Utc>>().unwrap() + TimeDelta::hours(hours)
}

pub fn get_relative_date(days_from_today: i64) -> NaiveDate {
    get_local_date(Utc::now(), New_York) + TimeDelta::days(days_from_today)
}

pub fn get_relative_instant(days_from_today: i64, hour: u32) -> DateTime<Utc> {
    resolve_local_time(
        get_relative_date(days_from_today).and_hms_opt(hour, 0, 0).unwrap(),
        New_York,
    )
}

pub fn load_worked_cases() -> Vec<Value> {
    serde_json::from_str(include_str!("../../fixtures/duty-hours.json")).unwrap()
}

pub fn build_default_rules() -> Value {
    json!({
        "maxWeeklyAvg": 80, "avgWeeks": 4, "maxShiftHours": 28, "minRestHours": 8, "daysOffPer7": 1,
        "minPostCallRestHours": 14, "callIntervalNights": 3, "isInternMoonlightingAllowed": false,
    })
}

/// Adds the ids and the revision of a new record to `fields`.
pub fn build_creation_body(fields: Value) -> Value {
    merge_json(json!({ "id": Uuid::new_v4(), "writeId": Uuid::new_v4(), "revision": 1 }), fields)
}

pub fn build_entry_body(start: DateTime<Utc>, hours: i64) -> Value {
    let end = start + TimeDelta::hours(hours);
    build_creation_body(json!({ "start": start, "end": end, "shiftType": "regular" }))
}

pub fn build_leave_body(start_date: NaiveDate, day_count: i64) -> Value {
    let end_date = start_date + TimeDelta::days(day_count - 1);
    build_creation_body(json!({ "startDate": start_date, "endDate": end_date }))
}

pub fn build_review_body(entries: &[&Value]) -> Value {
    let references: Vec<_> = entries
        .iter()
        .map(|entry| json!({ "id": entry["id"], "revision": entry["revision"] }))
        .collect();
    json!({ "entries": references })
}

pub fn build_delete_path(collection: &str, record: &Value) -> String {
    let revision = record["revision"].as_i64().unwrap() + 1;
    format!("/{collection}/{}?writeId={}&revision={revision}", parse_id(record), Uuid::new_v4())
}

pub async fn log_entry(user: &TestUser, start: DateTime<Utc>, hours: i64) -> Value {
    user.post("/duty-entries", build_entry_body(start, hours)).await.expect_success()
}

pub async fn start_with_entry() -> (TestApp, Value) {
    let app = TestApp::start().await;
    let entry = log_entry(&app.trainee, get_fixed_instant(0), 8).await;
    (app, entry)
}

pub async fn log_leave(user: &TestUser, start_date: NaiveDate, day_count: i64) -> Value {
    user.post("/leave-periods", build_leave_body(start_date, day_count)).await.expect_success()
}

pub async fn change_entry_length(user: &TestUser, entry: &Value, hours: i64) -> TestResponse {
    let start = entry["start"].as_str().unwrap().parse().unwrap();
    let revision = entry["revision"].as_i64().unwrap() + 1;
    let identity = json!({ "id": entry["id"], "revision": revision });
    user.post("/duty-entries", merge_json(build_entry_body(start, hours), identity)).await
}

pub async fn verify_entries(admin: &TestUser, entries: &[&Value]) -> TestResponse {
    admin.post("/admin/duty-entries/verify", build_review_body(entries)).await
}

pub async fn reject_entry(admin: &TestUser, entry: &Value) -> TestResponse {
    let path = format!("/admin/duty-entries/{}/reject", parse_id(entry));
    admin.post(&path, json!({ "revision": entry["revision"], "reason": "Wrong day" })).await
}

pub async fn list_violations(user: &TestUser) -> Vec<Value> {
    user.get("/violations?limit=200").await.expect_items()
}

/// Puts clinic or call on the user's schedule and returns the id of the schedule entry.
pub async fn schedule_shift(
    app: &TestApp,
    user: &TestUser,
    kind: &str,
    start: DateTime<Utc>,
    hours: i64,
) -> Uuid {
    sqlx::query_scalar(
        "INSERT INTO schedule_entries (program_id, user_id, kind, title, start_at, end_at)
         VALUES ($1, $2, $3::schedule_kind, 'Wards', $4, $5)
         RETURNING id",
    )
    .bind(app.program.id)
    .bind(user.id)
    .bind(kind)
    .bind(start)
    .bind(start + TimeDelta::hours(hours))
    .fetch_one(&app.pool)
    .await
    .unwrap()
}

/// Reduces violations or warnings to a sorted list of rule, first date and value.
pub fn summarize_findings(findings: &[Value]) -> Vec<String> {
    let mut summaries: Vec<_> = findings
        .iter()
        .map(|finding| {
            let value = finding["measuredValue"].as_f64().unwrap();
            let rule = finding["rule"].as_str().unwrap();
            format!("{rule} {} {value}", finding["periodStart"].as_str().unwrap())
        })
        .collect();
    summaries.sort();
    summaries
}
