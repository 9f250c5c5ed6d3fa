use precepta_server::users::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{get_member, update_member};
use crate::support::{TestApp, TestUser};

const ADVANCE_PATH: &str = "/admin/academic-year/advance";

/// Builds a request from a preview in which every trainee was a PGY-2.
fn build_request(actions: &[(&TestUser, &str)]) -> Value {
    let decisions: Vec<Value> = actions
        .iter()
        .map(|(user, action)| json!({ "userId": user.id, "pgyLevel": 2, "action": action }))
        .collect();
    json!({ "id": Uuid::new_v4(), "decisions": decisions })
}

#[actix_web::test]
async fn suggests_holding_new_accounts_and_advancing_the_others() {
    let app = TestApp::start().await;
    app.execute_sql(
        "UPDATE users SET created_at = now() - interval '1 year' WHERE username = 'ana.rivera'",
    )
    .await;

    let preview = app.admin.get("/admin/academic-year").await.expect_success();

    assert_eq!(preview["trainees"][0]["suggestedAction"], "advance");
    assert_eq!(preview["trainees"][1]["suggestedAction"], "hold");
}

#[actix_web::test]
async fn advances_only_the_chosen_trainees() {
    let app = TestApp::start().await;
    let request = build_request(&[(&app.trainee, "advance"), (&app.peer, "hold")]);

    app.admin.post(ADVANCE_PATH, request).await.expect_success();

    assert_eq!(get_member(&app, app.trainee.id).await["pgyLevel"], 3);
    assert_eq!(get_member(&app, app.peer.id).await["pgyLevel"], 2);
}

#[actix_web::test]
async fn deactivates_a_graduate() {
    let app = TestApp::start().await;

    app.admin
        .post(ADVANCE_PATH, build_request(&[(&app.trainee, "graduate")]))
        .await
        .expect_success();

    assert_eq!(get_member(&app, app.trainee.id).await["isActive"], false);
}

#[actix_web::test]
async fn audits_a_graduation() {
    let app = TestApp::start().await;
    let request = build_request(&[(&app.trainee, "graduate")]);

    app.admin.post(ADVANCE_PATH, request).await.expect_success();

    assert_eq!(app.list_audit_actions(app.trainee.id).await, ["graduate_trainee"]);
}

#[actix_web::test]
async fn keeps_the_other_roles_of_a_graduate() {
    let app = TestApp::start().await;
    let chief = app.program.add_user("Noor Aziz", &[Role::Trainee, Role::Faculty]).await;

    app.admin.post(ADVANCE_PATH, build_request(&[(&chief, "graduate")])).await.expect_success();

    assert_eq!(chief.get("/me").await.expect_success()["roles"], json!(["faculty"]));
}

#[actix_web::test]
async fn advances_once_for_a_repeated_request() {
    let app = TestApp::start().await;
    let request = build_request(&[(&app.trainee, "advance")]);

    let (first, second) = tokio::join!(
        app.admin.post(ADVANCE_PATH, request.clone()),
        app.admin.post(ADVANCE_PATH, request)
    );

    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(get_member(&app, app.trainee.id).await["pgyLevel"], 3);
}

#[actix_web::test]
async fn changes_nothing_for_a_stale_preview() {
    let app = TestApp::start().await;
    app.admin
        .post(ADVANCE_PATH, build_request(&[(&app.trainee, "advance")]))
        .await
        .expect_success();
    let stale_request = build_request(&[(&app.peer, "advance"), (&app.trainee, "advance")]);

    let response = app.admin.post(ADVANCE_PATH, stale_request).await;

    response.assert_error(409, "revision_conflict");
    assert_eq!(get_member(&app, app.peer.id).await["pgyLevel"], 2);
}

#[actix_web::test]
async fn refuses_to_advance_past_the_highest_level() {
    let app = TestApp::start().await;
    update_member(&app, app.trainee.id, json!({ "pgyLevel": 10 })).await.expect_success();
    let mut request = build_request(&[(&app.trainee, "advance")]);
    request["decisions"][0]["pgyLevel"] = json!(10);

    app.admin.post(ADVANCE_PATH, request).await.assert_invalid_field("decisions");
}
