use serde_json::json;

use super::fixtures::{create_material, save_material};
use crate::support::{TestApp, parse_id};

#[actix_web::test]
async fn progress_does_not_count_the_administrator_who_reads_it() {
    let app = TestApp::start().await;
    create_material(&app, json!({ "userIds": [app.trainee.id, app.admin.id] })).await;

    let materials = app.admin.get("/admin/learning-materials").await.expect_items();

    assert_eq!(materials[0]["assignedCount"], 1);
}

#[actix_web::test]
async fn an_administrator_cannot_withdraw_their_own_assignment() {
    let app = TestApp::start().await;
    let material =
        create_material(&app, json!({ "userIds": [app.trainee.id, app.admin.id] })).await;

    save_material(&app, parse_id(&material), json!({ "userIds": [app.trainee.id] }))
        .await
        .expect_success();

    assert_eq!(app.admin.get("/tasks?type=learning").await.expect_items().len(), 1);
}
