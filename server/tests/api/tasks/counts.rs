use precepta_server::users::Role;
use serde_json::json;

use crate::evaluations::fixtures::*;
use crate::support::TestApp;
use crate::templates::fixtures::create_template;

#[actix_web::test]
async fn home_counts_only_unfinished_evaluations() {
    let app = TestApp::start().await;
    assign_evaluation(&app).await;
    submit_evaluation(&app).await;

    let home = app.faculty.get("/home").await.expect_success();

    assert_eq!(home["counts"]["evaluationsToComplete"], 1);
}

#[actix_web::test]
async fn home_counts_only_evaluations_that_need_a_signature() {
    let app = TestApp::start().await;
    submit_evaluation_to_sign(&app).await;
    submit_evaluation(&app).await;

    let home = app.trainee.get("/home").await.expect_success();

    assert_eq!(home["counts"]["evaluationsToSign"], 1);
}

#[actix_web::test]
async fn the_overview_counts_no_evaluation_about_the_caller() {
    let app = TestApp::start().await;
    let director = app.program.add_user("Maya Chen", &[Role::Faculty, Role::Admin]).await;
    let template = create_template(&app, json!({})).await;

    assign_template(&app, &template, &app.trainee, &director).await.submit().await;

    assert_eq!(director.get("/admin/overview").await.expect_success()["inboxCount"], 0);
    assert_eq!(app.admin.get("/admin/overview").await.expect_success()["inboxCount"], 1);
}
