use serde_json::{Value, json};

use super::fixtures::{create_user, update_member};
use crate::support::TestApp;

async fn list_names(app: &TestApp, query: &str) -> Vec<Value> {
    app.admin.list_values(&format!("/admin/users?{query}"), "displayName").await
}

#[actix_web::test]
async fn lists_only_the_callers_program_by_name() {
    let app = TestApp::start().await;

    let names = list_names(&app, "").await;

    assert_eq!(
        names,
        ["Ana Rivera", "Dana Brooks", "Kate Neill", "Li Wen", "Omar Haddad", "Tom Berg"]
    );
}

#[actix_web::test]
async fn ignores_case_accents_and_word_order() {
    let app = TestApp::start().await;
    create_user(&app, json!({ "displayName": "José Muñoz" })).await;

    assert_eq!(list_names(&app, "search=MUNOZ%20jose").await, ["José Muñoz"]);
}

#[actix_web::test]
async fn reads_a_percent_sign_as_text() {
    let app = TestApp::start().await;

    assert!(list_names(&app, "search=%25").await.is_empty());
}

#[actix_web::test]
async fn filters_by_role_and_status() {
    let app = TestApp::start().await;
    update_member(&app, app.peer.id, json!({ "isActive": false })).await.expect_success();

    assert_eq!(list_names(&app, "role=trainee&isActive=true").await, ["Ana Rivera"]);
}
