use serde_json::{Value, json};

use super::fixtures::{create_template, get_template_path};
use crate::evaluations::fixtures::{assign_template, build_assignment_body};
use crate::support::TestApp;

async fn post_action(app: &TestApp, template: &Value, action: &str) -> Value {
    let path = format!("{}/{action}", get_template_path(template));
    app.admin.post(&path, json!({})).await.expect_success()
}

async fn create_archived_template(app: &TestApp) -> Value {
    post_action(app, &create_template(app, json!({})).await, "archive").await
}

#[actix_web::test]
async fn lists_archived_and_active_templates_separately() {
    let app = TestApp::start().await;
    let active = create_template(&app, json!({})).await;
    let archived = create_archived_template(&app).await;

    assert_eq!(app.admin.get("/admin/templates").await.expect_items(), [active]);
    assert_eq!(app.admin.get("/admin/templates?isArchived=true").await.expect_items(), [archived]);
}

#[actix_web::test]
async fn refuses_to_assign_an_archived_template() {
    let app = TestApp::start().await;
    let template = create_archived_template(&app).await;

    let body = build_assignment_body(&template, &app.faculty, &app.trainee);

    app.admin.post("/admin/evaluations", body).await.assert_invalid_field("templateId");
}

#[actix_web::test]
async fn an_evaluation_can_be_submitted_after_its_template_is_archived() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    let evaluation = assign_template(&app, &template, &app.faculty, &app.trainee).await;

    post_action(&app, &template, "archive").await;

    assert_eq!(evaluation.save(1, "submitted").await.status, 200);
}

#[actix_web::test]
async fn a_restored_template_is_active_again() {
    let app = TestApp::start().await;

    let restored = post_action(&app, &create_archived_template(&app).await, "restore").await;

    assert_eq!(app.admin.get("/admin/templates").await.expect_items(), [restored]);
}
