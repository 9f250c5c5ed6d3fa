use serde_json::json;

use crate::support::{TestApp, parse_id};

#[actix_web::test]
async fn refuses_a_username_that_differs_only_in_case() {
    let app = TestApp::start().await;
    let body = json!({ "username": " Ana.Rivera ", "displayName": "Ana", "roles": ["trainee"] });

    let response = app.admin.post("/admin/users", body).await;

    response.assert_invalid_field("username");
}

#[actix_web::test]
async fn audits_a_new_user() {
    let app = TestApp::start().await;
    let body = json!({ "username": "sam", "displayName": "Sam Okafor", "roles": ["trainee"] });

    let user = app.admin.post("/admin/users", body).await.expect_success();

    assert_eq!(app.list_audit_actions(parse_id(&user)).await, ["create_user"]);
}
