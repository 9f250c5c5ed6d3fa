use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::documents::fixtures::{
    count_stored_files, upload_attachment, upload_portfolio_document,
};
use crate::support::{TestApp, parse_id, sort_statuses};

fn list_learner_names(material: &Value) -> Vec<&str> {
    let learners = material["learners"].as_array().unwrap();
    learners.iter().map(|learner| learner["displayName"].as_str().unwrap()).collect()
}

#[actix_web::test]
async fn assigns_and_notifies_once_when_the_request_is_repeated() {
    let app = TestApp::start().await;
    let overrides = json!({ "userIds": [app.trainee.id, app.trainee.id] });
    let id = parse_id(&create_material(&app, overrides.clone()).await);

    save_material(&app, id, overrides).await.expect_success();

    assert_eq!(app.trainee.get("/tasks?type=learning").await.expect_items().len(), 1);
    assert_eq!(app.list_notification_kinds(&app.trainee).await, ["learning_assigned"]);
}

#[actix_web::test]
async fn shows_an_edit_to_the_learner() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({})).await;

    save_material(&app, parse_id(&material), json!({ "title": "Septic shock" }))
        .await
        .expect_success();

    let assignment = app.trainee.get(&get_assignment_path(&material)).await.expect_success();
    assert_eq!(assignment["title"], "Septic shock");
}

#[actix_web::test]
async fn accepts_one_of_two_concurrent_edits_of_a_revision() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({})).await;
    let save_edit =
        || save_material(&app, parse_id(&material), json!({ "revision": material["revision"] }));

    let (first, second) = tokio::join!(save_edit(), save_edit());

    assert_eq!(sort_statuses([first, second]), [200, 409]);
}

#[actix_web::test]
async fn withdraws_the_material_only_from_removed_people_who_have_not_finished() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({ "userIds": [app.trainee.id, app.peer.id] })).await;
    complete_as_trainee(&app, &material, "").await.expect_success();

    let response =
        save_material(&app, parse_id(&material), json!({ "userIds": [app.nurse.id] })).await;

    assert_eq!(list_learner_names(&response.expect_success()), ["Kate Neill", "Ana Rivera"]);
}

#[actix_web::test]
async fn leaves_a_deactivated_learner_out_of_the_progress() {
    let app = TestApp::start().await;
    let overrides = json!({ "userIds": [app.trainee.id, app.peer.id] });
    let id = parse_id(&create_material(&app, overrides.clone()).await);
    app.execute_sql("UPDATE users SET is_active = false WHERE display_name = 'Li Wen'").await;

    let material = save_material(&app, id, overrides).await.expect_success();

    assert_eq!(list_learner_names(&material), ["Ana Rivera"]);
}

#[actix_web::test]
async fn refuses_invalid_fields_and_creates_nothing() {
    let app = TestApp::start().await;

    for (field, value) in [
        ("title", json!(" ")),
        ("body", json!("a".repeat(10_001))),
        ("dueAt", json!("1999-12-31T00:00:00Z")),
        ("userIds", json!([])),
        ("userIds", json!([app.other_program_admin.id])),
        ("attachmentIds", json!(vec![upload_attachment(&app.admin).await["id"].clone(); 21])),
        ("attachmentIds", json!([upload_portfolio_document(&app).await["id"]])),
        ("attachmentIds", json!([upload_attachment(&app.other_program_admin).await["id"]])),
    ] {
        save_material(&app, Uuid::new_v4(), json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }

    assert!(app.admin.get("/admin/learning-materials").await.expect_items().is_empty());
}

#[actix_web::test]
async fn refuses_the_attachment_of_another_material() {
    let app = TestApp::start().await;
    let material = create_material_with_attachment(&app).await;
    let overrides = json!({ "attachmentIds": [material["attachments"][0]["id"]] });

    save_material(&app, Uuid::new_v4(), overrides).await.assert_invalid_field("attachmentIds");
}

#[actix_web::test]
async fn deletes_the_file_of_a_removed_attachment() {
    let app = TestApp::start().await;
    let id = parse_id(&create_material_with_attachment(&app).await);

    save_material(&app, id, json!({ "attachmentIds": [] })).await.expect_success();

    assert_eq!(count_stored_files(&app), 0);
}

#[actix_web::test]
async fn deletes_a_material_with_its_tasks_and_files() {
    let app = TestApp::start().await;
    let id = parse_id(&create_material_with_attachment(&app).await);

    app.admin.delete(&get_material_path(id)).await.expect_success();

    assert!(app.trainee.get("/tasks?type=learning").await.expect_items().is_empty());
    assert_eq!(count_stored_files(&app), 0);
}

#[actix_web::test]
async fn keeps_a_material_that_someone_completed() {
    let app = TestApp::start().await;
    let material = create_material(&app, json!({ "userIds": [app.trainee.id, app.peer.id] })).await;
    complete_as_trainee(&app, &material, "").await.expect_success();

    let response = app.admin.delete(&get_material_path(parse_id(&material))).await;

    response.assert_error(409, "record_locked");
    assert_eq!(app.peer.get("/tasks?type=learning").await.expect_items().len(), 1);
}

#[actix_web::test]
async fn audits_each_change() {
    let app = TestApp::start().await;
    let id = parse_id(&create_material(&app, json!({})).await);

    save_material(&app, id, json!({})).await.expect_success();
    app.admin.delete(&get_material_path(id)).await.expect_success();

    assert_eq!(
        app.list_audit_actions(id).await,
        ["create_learning_material", "update_learning_material", "delete_learning_material"]
    );
}
