use precepta_server::users::Role;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use super::on_demand_fixtures::*;
use crate::support::{TestApp, merge_json, parse_id};
use crate::templates::fixtures::{create_template, edit_template};

#[actix_web::test]
async fn a_new_id_starts_an_evaluation_that_the_trainee_receives() {
    let app = TestApp::start().await;
    let template = create_on_demand_template(&app).await;

    start_evaluation(&app.nurse, build_start_body(&template, &app.trainee)).await.expect_success();

    let evaluations = app.trainee.get("/evaluations").await.expect_items();
    assert_eq!(evaluations[0]["evaluatorName"], "Kate Neill");
}

#[actix_web::test]
async fn a_submitted_start_notifies_the_trainee() {
    let app = TestApp::start().await;
    let template = create_on_demand_template(&app).await;

    start_evaluation(&app.nurse, build_start_body(&template, &app.trainee)).await.expect_success();

    assert_eq!(app.list_notification_kinds(&app.trainee).await, ["evaluation_received"]);
}

#[actix_web::test]
async fn a_repeated_start_creates_one_evaluation() {
    let app = TestApp::start().await;
    let body = build_start_body(&create_on_demand_template(&app).await, &app.trainee);
    let path = format!("/evaluations/{}", Uuid::new_v4());
    app.faculty.put(&path, body.clone()).await.expect_success();

    app.faculty.put(&path, body).await.expect_success();

    assert_eq!(app.list_notification_kinds(&app.trainee).await.len(), 1);
}

#[actix_web::test]
async fn stores_the_topic_and_the_date_observed() {
    let app = TestApp::start().await;
    let body = build_start_body(&create_on_demand_template(&app).await, &app.trainee);
    let body = merge_json(body, json!({ "topic": "Paracentesis", "observedOn": "2026-03-04" }));

    let evaluation = start_evaluation(&app.faculty, body).await.expect_success();

    assert_eq!(evaluation["title"], "Wards rotation: Paracentesis");
    assert_eq!(evaluation["observedOn"], "2026-03-04");
}

#[actix_web::test]
async fn accepts_answers_to_a_template_that_was_edited_and_archived_since() {
    let app = TestApp::start().await;
    let template = create_on_demand_template(&app).await;
    let new_questions = json!([{ "type": "yesno", "text": "Ready?", "required": true }]);
    edit_template(&app, &template, json!({ "isOnDemand": false, "questions": new_questions }))
        .await
        .expect_success();
    app.execute_sql("UPDATE templates SET is_archived = true").await;
    let body = merge_json(
        build_start_body(&template, &app.trainee),
        json!({ "questionSetId": template["questionSetId"] }),
    );

    let evaluation = start_evaluation(&app.faculty, body.clone()).await.expect_success();

    assert_eq!(evaluation["questions"], template["questions"]);
    assert_eq!(evaluation["answers"], body["answers"]);
}

#[actix_web::test]
async fn refuses_the_question_set_of_another_template() {
    let app = TestApp::start().await;
    let template = create_on_demand_template(&app).await;
    let other_template = create_on_demand_template(&app).await;
    let body = merge_json(
        build_start_body(&template, &app.trainee),
        json!({ "questionSetId": other_template["questionSetId"] }),
    );

    start_evaluation(&app.faculty, body).await.assert_invalid_field("templateId");
}

#[actix_web::test]
async fn refuses_a_template_that_is_not_on_demand() {
    let app = TestApp::start().await;
    let body = build_start_body(&create_template(&app, json!({})).await, &app.trainee);

    start_evaluation(&app.faculty, body).await.assert_invalid_field("templateId");
}

#[actix_web::test]
async fn refuses_a_subject_who_is_not_a_trainee() {
    let app = TestApp::start().await;
    let body = build_start_body(&create_on_demand_template(&app).await, &app.nurse);

    start_evaluation(&app.faculty, body).await.assert_invalid_field("subjectId");
}

#[actix_web::test]
async fn refuses_a_trainee_outside_the_templates_program() {
    let app = TestApp::start().await;
    let surgical_trainee =
        app.other_program_admin.program.add_user("Sam Okafor", &[Role::Trainee]).await;
    let body = build_start_body(&create_on_demand_template(&app).await, &surgical_trainee);

    start_evaluation(&app.faculty, body).await.assert_invalid_field("templateId");
}

#[actix_web::test]
async fn refuses_an_evaluator_from_another_institution() {
    let app = TestApp::start().await;
    let body = build_start_body(&create_on_demand_template(&app).await, &app.trainee);

    start_evaluation(&app.other_institution_admin, body).await.assert_invalid_field("subjectId");
}

#[actix_web::test]
async fn a_trainee_cannot_start_an_evaluation() {
    let app = TestApp::start().await;
    let body = build_start_body(&create_on_demand_template(&app).await, &app.trainee);

    start_evaluation(&app.peer, body).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn a_refused_submission_creates_no_evaluation() {
    let app = TestApp::start().await;
    let body = build_start_body(&create_on_demand_template(&app).await, &app.trainee);

    let response = start_evaluation(&app.faculty, merge_json(body, json!({ "answers": {} }))).await;

    response.assert_error(422, "missing_required_answer");
    assert!(app.admin.get("/admin/evaluations").await.expect_items().is_empty());
}

#[actix_web::test]
async fn a_start_cannot_take_over_another_evaluators_id() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;
    let body = build_start_body(&create_on_demand_template(&app).await, &app.trainee);

    app.nurse.put(&evaluation.get_path(), body).await.assert_error(404, "not_found");

    evaluation.save(1, "submitted").await.expect_success();
}

#[actix_web::test]
async fn the_evaluator_discards_a_draft_that_they_started() {
    let app = TestApp::start().await;
    let evaluation_id = start_draft(&app).await;

    app.faculty.delete(&build_discard_path(evaluation_id)).await.expect_success();

    assert!(app.faculty.get("/tasks").await.expect_items().is_empty());
}

#[actix_web::test]
async fn an_assigned_evaluation_cannot_be_discarded() {
    let app = TestApp::start().await;
    let path = build_discard_path(assign_evaluation(&app).await.id);

    app.faculty.delete(&path).await.assert_error(409, "invalid_transition");
}

#[actix_web::test]
async fn a_submitted_evaluation_cannot_be_discarded() {
    let app = TestApp::start().await;
    let body = build_start_body(&create_on_demand_template(&app).await, &app.trainee);
    let evaluation = start_evaluation(&app.faculty, body).await.expect_success();

    app.faculty
        .delete(&build_discard_path(parse_id(&evaluation)))
        .await
        .assert_error(409, "record_locked");
}

#[actix_web::test]
async fn lists_no_on_demand_templates_of_another_institution() {
    let app = TestApp::start().await;
    create_on_demand_template(&app).await;
    let path = format!("/on-demand-templates?programId={}", app.program.id);

    assert_eq!(app.other_program_admin.get(&path).await.expect_items().len(), 1);
    assert!(app.other_institution_admin.get(&path).await.expect_items().is_empty());
}
