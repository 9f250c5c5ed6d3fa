use reqwest::Method;
use serde_json::json;

use super::fixtures::*;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};
use crate::support::{TestApp, TestRequest};

pub fn list_access_rows() -> Vec<AccessRow> {
    let everyone = ExpectedStatuses::for_signed_in(200);
    let hidden = ExpectedStatuses::for_signed_in(404);
    let owner_only = ExpectedStatuses { trainee: 204, ..hidden };
    let owner_and_admin = ExpectedStatuses { trainee: 200, admin: 200, ..hidden };
    let readers = ExpectedStatuses { faculty: 200, ..owner_and_admin };
    let reviewers = ExpectedStatuses { trainee: 403, ..readers };
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);
    let any_admin = ExpectedStatuses::for_admins(200, 200);

    vec![
        build_trainee_list_row("GET /procedure-logs", owner_and_admin),
        build_trainee_list_row("GET /patient-logs", owner_and_admin),
        build_trainee_list_row(
            "GET /competency-reports",
            ExpectedStatuses { other_institution_admin: 404, ..everyone },
        ),
        AccessRow::new(
            "POST /procedure-logs",
            ExpectedStatuses { other_program_admin: 422, other_institution_admin: 422, ..everyone },
            async |app| {
                let body = build_procedure_body(app, json!({ "supervisorId": null })).await;
                TestRequest::post("/procedure-logs", body)
            },
        ),
        AccessRow::new("POST /patient-logs", everyone, async |app| {
            let body = build_patient_body(app, json!({ "supervisorId": null }));
            TestRequest::post("/patient-logs", body)
        }),
        build_log_row("GET /procedure-logs/{id}", readers),
        build_log_row("GET /patient-logs/{id}", readers),
        build_delete_row("DELETE /procedure-logs/{id}", owner_only),
        build_delete_row("DELETE /patient-logs/{id}", owner_only),
        build_log_row("POST /procedure-logs/{id}/verify", reviewers),
        build_log_row("POST /patient-logs/{id}/verify", reviewers),
        build_log_row("POST /procedure-logs/{id}/reject", reviewers),
        build_log_row("POST /patient-logs/{id}/reject", reviewers),
        build_unverify_row("POST /admin/procedure-logs/{id}/unverify", own_admin_only),
        build_unverify_row("POST /admin/patient-logs/{id}/unverify", own_admin_only),
        AccessRow::without_input("GET /pending-logs", everyone),
        AccessRow::without_input("GET /admin/pending-logs", any_admin),
        build_batch_row("POST /pending-logs/verify"),
        build_batch_row("POST /pending-logs/reject"),
        AccessRow::without_input("GET /procedure-types", everyone),
        AccessRow::new("POST /admin/procedure-types", any_admin, async |_| {
            let body = json!({ "name": "Central line", "requiredCount": 5 });
            TestRequest::post("/admin/procedure-types", body)
        }),
        AccessRow::new("PATCH /admin/procedure-types/{id}", own_admin_only, async |app| {
            let id = create_procedure_type(app, json!({})).await;
            TestRequest::new(Method::PATCH, &format!("/admin/procedure-types/{id}"))
                .with_json(json!({ "requiredCount": 3 }))
        }),
    ]
}

fn parse_operation(operation: &str) -> (Method, &str) {
    let (method, path) = operation.split_once(' ').unwrap();
    (method.parse().unwrap(), path)
}

async fn create_target_log(app: &TestApp, operation: &str) -> TestLog {
    if operation.contains("/patient-logs") {
        log_patient(app, json!({})).await
    } else {
        log_procedure(app, json!({})).await
    }
}

fn build_log_request(operation: &str, log: &TestLog) -> TestRequest {
    let (method, path) = parse_operation(operation);
    let body =
        json!({ "revision": 1, "reason": REJECTION_REASON, "logs": [log.build_reference()] });
    TestRequest::new(method, &path.replace("{id}", &log.id.to_string())).with_json(body)
}

fn build_trainee_list_row(operation: &'static str, expected: ExpectedStatuses) -> AccessRow {
    let (_, path) = parse_operation(operation);
    AccessRow::new(operation, expected, async move |app| {
        TestRequest::get(&format!("{path}?userId={}", app.trainee.id))
    })
}

fn build_log_row(operation: &'static str, expected: ExpectedStatuses) -> AccessRow {
    AccessRow::new(operation, expected, async move |app| {
        build_log_request(operation, &create_target_log(app, operation).await)
    })
}

fn build_batch_row(operation: &'static str) -> AccessRow {
    let hidden = ExpectedStatuses::for_signed_in(404);
    build_log_row(operation, ExpectedStatuses { trainee: 403, faculty: 204, admin: 204, ..hidden })
}

fn build_delete_row(operation: &'static str, expected: ExpectedStatuses) -> AccessRow {
    AccessRow::new(operation, expected, async move |app| {
        TestRequest::new(Method::DELETE, &create_target_log(app, operation).await.get_delete_path())
    })
}

fn build_unverify_row(operation: &'static str, expected: ExpectedStatuses) -> AccessRow {
    AccessRow::new(operation, expected, async move |app| {
        let log = create_target_log(app, operation).await;
        log.verify(&app.faculty).await.expect_success();
        build_log_request(operation, &log)
    })
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
