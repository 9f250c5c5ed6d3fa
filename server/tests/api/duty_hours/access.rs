use std::sync::atomic::{AtomicI64, Ordering};

use chrono::{DateTime, Utc};
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};
use crate::support::{TestApp, TestRequest, parse_id};

pub fn list_access_rows() -> Vec<AccessRow> {
    [list_entry_rows(), list_review_rows(), list_violation_rows(), list_schedule_rows()]
        .into_iter()
        .flatten()
        .collect()
}

fn list_entry_rows() -> Vec<AccessRow> {
    let everyone = ExpectedStatuses::for_signed_in(200);
    let hidden = ExpectedStatuses::for_signed_in(404);
    let readers = ExpectedStatuses { trainee: 200, admin: 200, ..hidden };
    let owner_only = ExpectedStatuses { trainee: 204, ..hidden };

    vec![
        AccessRow::without_input("GET /duty-entries", everyone),
        AccessRow::new("POST /duty-entries", everyone, async |_| {
            TestRequest::post("/duty-entries", build_entry_body(get_unused_start(), 8))
        }),
        AccessRow::new("GET /duty-entries/{id}", readers, async |app| {
            TestRequest::get(&format!("/duty-entries/{}", parse_id(&create_entry(app).await)))
        }),
        AccessRow::new("DELETE /duty-entries/{id}", owner_only, async |app| {
            let path = build_delete_path("duty-entries", &create_entry(app).await);
            TestRequest::new(Method::DELETE, &path)
        }),
        AccessRow::without_input("GET /leave-periods", everyone),
        AccessRow::new("POST /leave-periods", everyone, async |_| {
            TestRequest::post("/leave-periods", build_leave_body(get_relative_date(0), 7))
        }),
        AccessRow::new("GET /leave-periods/{id}", readers, async |app| {
            let leave = log_leave(&app.trainee, get_relative_date(0), 7).await;
            TestRequest::get(&format!("/leave-periods/{}", parse_id(&leave)))
        }),
        AccessRow::new("DELETE /leave-periods/{id}", owner_only, async |app| {
            let leave = log_leave(&app.trainee, get_relative_date(0), 7).await;
            TestRequest::new(Method::DELETE, &build_delete_path("leave-periods", &leave))
        }),
        AccessRow::new("GET /duty-summary", readers, async |app| {
            TestRequest::get(&format!("/duty-summary?userId={}", app.trainee.id))
        }),
    ]
}

fn list_review_rows() -> Vec<AccessRow> {
    let any_admin = ExpectedStatuses::for_admins(200, 200);
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);

    vec![
        AccessRow::without_input("GET /admin/duty-weeks", any_admin),
        AccessRow::without_input("GET /admin/missing-duty-hours", any_admin),
        AccessRow::new("POST /admin/duty-entries/verify", own_admin_only, async |app| {
            let body = build_review_body(&[&create_entry(app).await]);
            TestRequest::post("/admin/duty-entries/verify", body)
        }),
        AccessRow::new("POST /admin/duty-entries/unverify", own_admin_only, async |app| {
            let entry = create_entry(app).await;
            verify_entries(&app.admin, &[&entry]).await.expect_success();
            TestRequest::post("/admin/duty-entries/unverify", build_review_body(&[&entry]))
        }),
        AccessRow::new("POST /admin/duty-entries/{id}/reject", own_admin_only, async |app| {
            let path = format!("/admin/duty-entries/{}/reject", parse_id(&create_entry(app).await));
            TestRequest::post(&path, json!({ "revision": 1, "reason": "Wrong day" }))
        }),
        AccessRow::without_input("GET /duty-rules", ExpectedStatuses::for_signed_in(200)),
        AccessRow::new("PUT /admin/duty-rules", any_admin, async |_| {
            TestRequest::new(Method::PUT, "/admin/duty-rules").with_json(build_default_rules())
        }),
    ]
}

fn list_violation_rows() -> Vec<AccessRow> {
    let hidden = ExpectedStatuses::for_signed_in(404);
    let readers = ExpectedStatuses { trainee: 200, admin: 200, ..hidden };
    let owner_only = ExpectedStatuses { trainee: 200, admin: 403, ..hidden };
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);

    vec![
        AccessRow::without_input("GET /violations", ExpectedStatuses::for_signed_in(200)),
        AccessRow::new("GET /violations/{id}", readers, async |app| {
            TestRequest::get(&format!("/violations/{}", create_violation(app).await))
        }),
        AccessRow::new("PUT /violations/{id}/explanation", owner_only, async |app| {
            let path = format!("/violations/{}/explanation", create_violation(app).await);
            TestRequest::new(Method::PUT, &path).with_json(json!({ "explanation": "Late case" }))
        }),
        AccessRow::without_input("GET /admin/violations", ExpectedStatuses::for_admins(200, 200)),
        AccessRow::new("POST /admin/violations/{id}/review", own_admin_only, async |app| {
            let path = format!("/admin/violations/{}/review", create_violation(app).await);
            TestRequest::new(Method::POST, &path)
        }),
    ]
}

fn list_schedule_rows() -> Vec<AccessRow> {
    let everyone = ExpectedStatuses::for_signed_in(200);
    let any_admin = ExpectedStatuses::for_admins(200, 200);
    let institution_admins = ExpectedStatuses { other_institution_admin: 422, ..any_admin };

    vec![
        AccessRow::without_input("GET /duty-forecast", everyone),
        AccessRow::without_input("GET /admin/duty-forecast", any_admin),
        AccessRow::new("POST /admin/duty-forecast/preview", institution_admins, async |app| {
            let body = json!({
                "userIds": [app.trainee.id], "kind": "call",
                "start": get_relative_instant(1, 7), "end": get_relative_instant(2, 7),
            });
            TestRequest::post("/admin/duty-forecast/preview", body)
        }),
        AccessRow::without_input("GET /duty-suggestions", everyone),
        build_dismissal_row("PUT /duty-suggestions/{id}/dismissal", Method::PUT),
        build_dismissal_row("DELETE /duty-suggestions/{id}/dismissal", Method::DELETE),
    ]
}

fn build_dismissal_row(operation: &'static str, method: Method) -> AccessRow {
    let owner_only = ExpectedStatuses { trainee: 204, ..ExpectedStatuses::for_signed_in(404) };
    AccessRow::new(operation, owner_only, async move |app| {
        let id = schedule_shift(app, &app.trainee, "clinic", get_unused_start(), 4).await;
        TestRequest::new(method.clone(), &format!("/duty-suggestions/{id}/dismissal"))
    })
}

/// Each call returns a later instant, so that the records of successive callers do not overlap.
fn get_unused_start() -> DateTime<Utc> {
    static ELAPSED_HOURS: AtomicI64 = AtomicI64::new(0);
    get_fixed_instant(ELAPSED_HOURS.fetch_add(96, Ordering::Relaxed))
}

async fn create_entry(app: &TestApp) -> Value {
    log_entry(&app.trainee, get_unused_start(), 8).await
}

async fn create_violation(app: &TestApp) -> Uuid {
    log_entry(&app.trainee, get_unused_start(), 30).await;
    parse_id(&list_violations(&app.trainee).await[0])
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
