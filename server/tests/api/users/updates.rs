use precepta_server::users::Role;
use serde_json::{Value, json};

use super::fixtures::{
    build_user_path, create_activated_user, create_user, set_password, update_member,
};
use crate::support::{TestApp, TestUser, parse_id, sort_statuses};

#[actix_web::test]
async fn keeps_the_fields_that_are_absent() {
    let app = TestApp::start().await;

    let member = update_member(&app, app.trainee.id, json!({ "displayName": " Ana Cruz " }))
        .await
        .expect_success();

    assert_eq!(member["displayName"], "Ana Cruz");
    assert_eq!(member["pgyLevel"], 2);
    assert_eq!(member["email"], "ana.rivera@example.org");
}

#[actix_web::test]
async fn clears_the_pgy_level_with_null() {
    let app = TestApp::start().await;

    let response = update_member(&app, app.trainee.id, json!({ "pgyLevel": null })).await;

    assert_eq!(response.expect_success()["pgyLevel"], Value::Null);
}

#[actix_web::test]
async fn refuses_invalid_values() {
    let app = TestApp::start().await;
    let invalid_values = [
        ("roles", json!([])),
        ("pgyLevel", json!(11)),
        ("email", json!("not an address")),
        ("displayName", json!(" ")),
        ("username", json!("Paul.Stone")),
    ];

    for (field, value) in invalid_values {
        update_member(&app, app.trainee.id, json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn applies_a_removed_role_to_the_next_request() {
    let app = TestApp::start().await;
    let director = app.program.add_user("Maya Chen", &[Role::Faculty, Role::Admin]).await;

    update_member(&app, director.id, json!({ "roles": ["faculty"] })).await.expect_success();

    director.get("/admin/users").await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn applies_a_deactivation_to_the_next_request() {
    let app = TestApp::start().await;

    update_member(&app, app.trainee.id, json!({ "isActive": false })).await.expect_success();

    app.trainee.get("/me").await.assert_error(401, "invalid_token");
}

#[actix_web::test]
async fn restores_no_session_or_setup_code_on_reactivation() {
    let app = TestApp::start().await;
    let invited_user = create_user(&app, json!({})).await;

    for user_id in [app.trainee.id, parse_id(&invited_user)] {
        update_member(&app, user_id, json!({ "isActive": false })).await.expect_success();
        update_member(&app, user_id, json!({ "isActive": true })).await.expect_success();
    }

    assert_eq!(app.trainee.get("/me").await.status, 401);
    let response = set_password(&app, &invited_user["username"], &invited_user["setupCode"]).await;
    assert_eq!(response.status, 401);
}

#[actix_web::test]
async fn audits_each_kind_of_change() {
    let app = TestApp::start().await;

    for changes in
        [json!({ "pgyLevel": 3 }), json!({ "isActive": false }), json!({ "isActive": true })]
    {
        update_member(&app, app.trainee.id, changes).await.expect_success();
    }

    assert_eq!(
        app.list_audit_actions(app.trainee.id).await,
        ["update_user", "deactivate_user", "reactivate_user"]
    );
}

#[actix_web::test]
async fn refuses_a_new_username_after_activation() {
    let app = TestApp::start().await;
    let user = create_activated_user(&app, json!({})).await;

    let response = update_member(&app, user.id, json!({ "username": "sam" })).await;

    response.assert_invalid_field("username");
}

#[actix_web::test]
async fn refuses_to_remove_the_last_administrator() {
    let app = TestApp::start().await;

    for changes in [json!({ "roles": ["staff"] }), json!({ "isActive": false })] {
        update_member(&app, app.admin.id, changes).await.assert_error(409, "invalid_transition");
    }
}

#[actix_web::test]
async fn keeps_one_of_two_administrators_who_remove_their_role_concurrently() {
    let app = TestApp::start().await;
    let director = app.program.add_user("Maya Chen", &[Role::Admin]).await;
    let remove_role = async |admin: &TestUser| {
        admin.patch(&build_user_path(admin.id), json!({ "roles": ["staff"] })).await
    };

    let (first, second) = tokio::join!(remove_role(&app.admin), remove_role(&director));

    assert_eq!(sort_statuses([first, second]), [200, 409]);
}
