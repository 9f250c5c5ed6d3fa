use reqwest::Method;
use serde_json::json;

use super::fixtures::*;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};
use crate::support::{TestApp, TestRequest, parse_id};

pub fn list_access_rows() -> Vec<AccessRow> {
    let hidden = ExpectedStatuses::for_signed_in(404);
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);

    vec![
        AccessRow::new(
            "GET /learning-assignments/{id}",
            ExpectedStatuses { trainee: 200, admin: 200, ..hidden },
            async |app| {
                TestRequest::get(&get_assignment_path(&create_material(app, json!({})).await))
            },
        ),
        AccessRow::new(
            "POST /learning-assignments/{id}/complete",
            ExpectedStatuses { trainee: 200, admin: 403, ..hidden },
            async |app| {
                let material = create_material(app, json!({})).await;
                TestRequest::post(&get_completion_path(&material), json!({}))
            },
        ),
        AccessRow::without_input(
            "GET /admin/learning-materials",
            ExpectedStatuses::for_admins(200, 200),
        ),
        AccessRow::new("GET /admin/learning-materials/{id}", own_admin_only, async |app| {
            build_material_request(app, Method::GET).await
        }),
        AccessRow::new("PUT /admin/learning-materials/{id}", own_admin_only, async |app| {
            let body = build_material_body(app, json!({}));
            build_material_request(app, Method::PUT).await.with_json(body)
        }),
        AccessRow::new(
            "DELETE /admin/learning-materials/{id}",
            ExpectedStatuses::for_admins(204, 404),
            async |app| build_material_request(app, Method::DELETE).await,
        ),
    ]
}

async fn build_material_request(app: &TestApp, method: Method) -> TestRequest {
    let material = create_material(app, json!({})).await;
    TestRequest::new(method, &get_material_path(parse_id(&material)))
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
