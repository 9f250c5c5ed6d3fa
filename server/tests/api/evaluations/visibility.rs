use precepta_server::users::Role;
use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, TestUser};
use crate::templates::fixtures::create_template;

/// Submits a trainee's evaluation of a faculty member who is also an administrator.
async fn submit_about_director(app: &TestApp) -> (TestEvaluation, TestUser) {
    let director = app.program.add_user("Maya Chen", &[Role::Faculty, Role::Admin]).await;
    let template = create_template(app, json!({})).await;
    let evaluation = assign_template(app, &template, &app.trainee, &director).await.submit().await;
    (evaluation, director)
}

#[actix_web::test]
async fn an_administrator_does_not_see_draft_answers() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;
    evaluation.save(1, "draft").await.expect_success();

    assert_eq!(app.admin.get(&evaluation.get_path()).await.expect_success()["answers"], json!({}));
}

#[actix_web::test]
async fn voiding_a_draft_does_not_reveal_its_answers() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;
    evaluation.save(1, "draft").await.expect_success();

    assert_eq!(evaluation.review(&app.admin, "void").await.expect_success()["answers"], json!({}));
}

#[actix_web::test]
async fn the_subject_does_not_see_a_draft() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;
    evaluation.save(1, "draft").await.expect_success();

    app.trainee.get(&evaluation.get_path()).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn only_administrators_see_a_flag() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation(&app).await;

    evaluation.review(&app.admin, "flag").await.expect_success();

    for user in [&app.faculty, &app.trainee] {
        assert!(user.get(&evaluation.get_path()).await.expect_success()["flagComment"].is_null());
        assert!(user.get("/evaluations").await.expect_items()[0]["flagComment"].is_null());
    }
}

#[actix_web::test]
async fn a_subject_who_is_an_administrator_cannot_read_an_anonymous_evaluation() {
    let app = TestApp::start().await;
    let (evaluation, director) = submit_about_director(&app).await;

    director.get(&evaluation.get_path()).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn an_anonymous_evaluation_is_in_none_of_its_subjects_lists() {
    let app = TestApp::start().await;
    let (_, director) = submit_about_director(&app).await;

    for path in ["/evaluations", "/admin/evaluations", "/tasks", "/tasks?status=completed"] {
        assert!(director.get(path).await.expect_items().is_empty(), "{path}");
    }
}

#[actix_web::test]
async fn another_administrator_reads_an_anonymous_evaluation_with_its_author() {
    let app = TestApp::start().await;
    let (evaluation, _) = submit_about_director(&app).await;

    assert_eq!(
        app.admin.get(&evaluation.get_path()).await.expect_success()["evaluatorName"],
        "Ana Rivera"
    );
}

#[actix_web::test]
async fn an_administrator_cannot_review_an_evaluation_about_themselves() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    let chief = app.program.add_user("Sam Okafor", &[Role::Trainee, Role::Admin]).await;
    let evaluation = assign_template(&app, &template, &app.faculty, &chief).await.submit().await;

    evaluation.review(&chief, "acknowledge").await.assert_error(404, "not_found");
}
