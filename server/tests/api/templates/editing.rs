use serde_json::{Value, json};

use super::fixtures::{create_template, edit_template};
use crate::evaluations::fixtures::assign_template;
use crate::support::{TestApp, merge_json, parse_id, sort_statuses};

async fn start_with_template() -> (TestApp, Value) {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({})).await;
    (app, template)
}

fn build_rewrite() -> Value {
    json!({ "name": "ICU rotation", "isAnonymous": true, "questions": [{ "type": "yesno", "text": "Punctual?" }] })
}

#[actix_web::test]
async fn an_edit_changes_no_existing_evaluation() {
    let (app, template) = start_with_template().await;
    let path = assign_template(&app, &template, &app.faculty, &app.trainee).await.get_path();
    let original = app.faculty.get(&path).await.expect_success();

    edit_template(&app, &template, build_rewrite()).await.expect_success();

    assert_eq!(app.faculty.get(&path).await.expect_success(), original);
}

#[actix_web::test]
async fn a_later_assignment_gets_the_edited_questions() {
    let (app, template) = start_with_template().await;
    edit_template(&app, &template, build_rewrite()).await.expect_success();

    let path = assign_template(&app, &template, &app.faculty, &app.trainee).await.get_path();

    assert_eq!(app.faculty.get(&path).await.body["questions"][0]["text"], "Punctual?");
}

#[actix_web::test]
async fn a_moved_question_keeps_its_id() {
    let (app, template) = start_with_template().await;
    let questions = json!([template["questions"][1], template["questions"][0]]);

    let edited = edit_template(&app, &template, json!({ "questions": questions })).await;

    assert_eq!(edited.expect_success()["questions"], questions);
}

#[actix_web::test]
async fn a_question_with_new_scale_labels_gets_a_new_id() {
    let (app, template) = start_with_template().await;
    let question =
        merge_json(template["questions"][0].clone(), json!({ "options": ["Low", "High"] }));

    let edited = edit_template(&app, &template, json!({ "questions": [question] })).await;

    assert_ne!(parse_id(&edited.expect_success()["questions"][0]), parse_id(&question));
}

#[actix_web::test]
async fn a_duplicated_question_gets_an_id_of_its_own() {
    let (app, template) = start_with_template().await;
    let question = &template["questions"][0];

    let edited = edit_template(&app, &template, json!({ "questions": [question, question] })).await;

    assert_ne!(parse_id(&edited.body["questions"][0]), parse_id(&edited.body["questions"][1]));
}

#[actix_web::test]
async fn refuses_a_change_of_kind() {
    let (app, template) = start_with_template().await;

    edit_template(&app, &template, json!({ "kind": "cme" })).await.assert_invalid_field("kind");
}

#[actix_web::test]
async fn one_of_two_concurrent_edits_wins() {
    let (app, template) = start_with_template().await;

    let (first, second) = tokio::join!(
        edit_template(&app, &template, json!({ "name": "First" })),
        edit_template(&app, &template, json!({ "name": "Second" })),
    );

    assert_eq!(sort_statuses([first, second]), [200, 409]);
}

#[actix_web::test]
async fn audits_an_edit() {
    let (app, template) = start_with_template().await;

    edit_template(&app, &template, build_rewrite()).await.expect_success();

    assert_eq!(
        app.list_audit_actions(parse_id(&template)).await,
        ["create_template", "update_template"]
    );
}
