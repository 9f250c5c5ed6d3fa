use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

#[actix_web::test]
async fn lists_the_types_of_the_callers_program_by_name() {
    let app = TestApp::start().await;
    let second_id = create_procedure_type(&app, json!({ "name": "Paracentesis" })).await;
    let first_id = create_procedure_type(&app, json!({ "name": "arterial line" })).await;

    assert_eq!(list_ids(&app.trainee, "/procedure-types").await, [first_id, second_id]);
    assert!(list_ids(&app.other_program_admin, "/procedure-types").await.is_empty());
}

#[actix_web::test]
async fn refuses_a_name_that_differs_only_in_case() {
    let app = TestApp::start().await;
    create_procedure_type(&app, json!({ "name": "Central line" })).await;

    let body = json!({ "name": " central LINE ", "requiredCount": 1 });

    app.admin.post("/admin/procedure-types", body).await.assert_invalid_field("name");
}

#[actix_web::test]
async fn refuses_a_negative_required_count() {
    let app = TestApp::start().await;

    let body = json!({ "name": "Central line", "requiredCount": -1 });

    app.admin.post("/admin/procedure-types", body).await.assert_invalid_field("requiredCount");
}

#[actix_web::test]
async fn an_update_keeps_the_fields_that_it_omits() {
    let app = TestApp::start().await;
    let id = create_procedure_type(&app, json!({ "name": "Central line" })).await;

    let path = format!("/admin/procedure-types/{id}");
    let updated_type = app.admin.patch(&path, json!({ "requiredCount": 7 })).await.expect_success();

    let expected =
        json!({ "id": id, "name": "Central line", "requiredCount": 7, "isArchived": false });
    assert_eq!(updated_type, expected);
    assert_eq!(
        app.list_audit_actions(id).await,
        ["create_procedure_type", "update_procedure_type"]
    );
}
