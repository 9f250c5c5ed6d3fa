use reqwest::Method;
use serde_json::json;

use super::fixtures::*;
use super::on_demand_fixtures::*;
use super::rotation_fixtures::TestRotation;
use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};
use crate::templates::fixtures::create_template;

pub fn list_access_rows() -> Vec<AccessRow> {
    let hidden = ExpectedStatuses::for_signed_in(404);
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);

    vec![
        AccessRow::without_input("GET /evaluations", ExpectedStatuses::for_signed_in(200)),
        AccessRow::new(
            "GET /evaluations/{id}",
            ExpectedStatuses { trainee: 200, faculty: 200, admin: 200, ..hidden },
            async |app| TestRequest::get(&submit_evaluation(app).await.get_path()),
        ),
        AccessRow::new(
            "PUT /evaluations/{id}",
            ExpectedStatuses { faculty: 200, ..hidden },
            async |app| {
                let evaluation = assign_evaluation(app).await;
                TestRequest::new(Method::PUT, &evaluation.get_path())
                    .with_json(evaluation.build_save_body(1, "draft"))
            },
        ),
        AccessRow::new(
            "POST /evaluations/{id}/sign",
            ExpectedStatuses { trainee: 200, faculty: 403, admin: 403, ..hidden },
            async |app| {
                let path = submit_evaluation_to_sign(app).await.get_path();
                TestRequest::post(&format!("{path}/sign"), json!({ "revision": 1 }))
            },
        ),
        AccessRow::new(
            "DELETE /evaluations/{id}",
            ExpectedStatuses { faculty: 204, ..hidden },
            async |app| {
                TestRequest::new(Method::DELETE, &build_discard_path(start_draft(app).await))
            },
        ),
        AccessRow::without_input("GET /on-demand-templates", ExpectedStatuses::for_signed_in(200)),
        AccessRow::without_input("GET /feedback-contacts", ExpectedStatuses::for_signed_in(200)),
        AccessRow::without_input("GET /feedback-requests", ExpectedStatuses::for_signed_in(200)),
        AccessRow::new(
            "POST /feedback-requests",
            ExpectedStatuses { trainee: 200, peer: 200, ..ExpectedStatuses::for_signed_in(403) },
            async |app| {
                let template = create_on_demand_template(app).await;
                TestRequest::post("/feedback-requests", build_feedback_request_body(app, &template))
            },
        ),
        AccessRow::new(
            "GET /admin/rotation-blocks",
            ExpectedStatuses::for_admins(200, 200),
            async |app| {
                let rotation_id = TestRotation::create(app).await.id;
                TestRequest::get(&format!("/admin/rotation-blocks?rotationId={rotation_id}"))
            },
        ),
        AccessRow::new(
            "GET /admin/rotation-pairs",
            ExpectedStatuses::for_admins(200, 200),
            async |app| {
                TestRequest::get(&TestRotation::create(app).await.get_pairs_path("faculty"))
            },
        ),
        AccessRow::new(
            "POST /admin/rotation-evaluations",
            ExpectedStatuses::for_admins(200, 422),
            async |app| {
                let body = TestRotation::create(app).await.build_assignment_body(app).await;
                TestRequest::post("/admin/rotation-evaluations", body)
            },
        ),
        AccessRow::without_input("GET /admin/evaluations", ExpectedStatuses::for_admins(200, 200)),
        AccessRow::new(
            "POST /admin/evaluations",
            ExpectedStatuses::for_admins(200, 422),
            async |app| {
                let template = create_template(app, json!({})).await;
                TestRequest::post(
                    "/admin/evaluations",
                    build_assignment_body(&template, &app.faculty, &app.trainee),
                )
            },
        ),
        AccessRow::new("PATCH /admin/evaluations/{id}", own_admin_only, async |app| {
            let path = format!("/admin/evaluations/{}", assign_evaluation(app).await.id);
            TestRequest::new(Method::PATCH, &path).with_json(json!({ "dueAt": get_due_date(9) }))
        }),
        AccessRow::new("POST /admin/evaluations/acknowledge", own_admin_only, async |app| {
            let body = json!({ "ids": [submit_evaluation(app).await.id] });
            TestRequest::post("/admin/evaluations/acknowledge", body)
        }),
        AccessRow::new("DELETE /admin/evaluations/{id}/flag", own_admin_only, async |app| {
            TestRequest::new(Method::DELETE, &submit_evaluation(app).await.get_admin_path("flag"))
        }),
        build_review_row("POST /admin/evaluations/{id}/acknowledge", "acknowledge"),
        build_review_row("POST /admin/evaluations/{id}/flag", "flag"),
        build_review_row("POST /admin/evaluations/{id}/return", "return"),
        build_review_row("POST /admin/evaluations/{id}/void", "void"),
    ]
}

fn build_review_row(operation: &'static str, action: &'static str) -> AccessRow {
    AccessRow::new(operation, ExpectedStatuses::for_admins(200, 404), async move |app| {
        let path = submit_evaluation(app).await.get_admin_path(action);
        TestRequest::post(&path, json!({ "comment": "Reviewed" }))
    })
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
