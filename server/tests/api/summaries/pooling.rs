use futures_util::future::join_all;
use precepta_server::users::Role;
use serde_json::json;

use super::fixtures::AnonymousSurvey;
use crate::templates::fixtures::edit_template;

#[actix_web::test]
async fn two_submissions_show_nothing() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;

    survey.submit(&survey.app.trainee, 5, "Patient").await;
    survey.submit(&survey.app.peer, 2, "Rushed").await;

    assert!(survey.list_summaries().await.is_empty());
}

#[actix_web::test]
async fn three_submissions_by_two_evaluators_show_nothing() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;

    for evaluator in [&survey.app.trainee, &survey.app.trainee, &survey.app.peer] {
        survey.submit(evaluator, 5, "Patient").await;
    }

    assert!(survey.list_summaries().await.is_empty());
}

#[actix_web::test]
async fn three_evaluators_give_a_summary_without_author_id_date_or_order() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;

    survey.submit_batch().await;

    let expected_summary = json!({
        "templateId": survey.template["id"],
        "title": "Wards rotation",
        "evaluationCount": 3,
        "questions": [
            {
                "type": "scale", "text": "Overall performance", "options": null, "mean": 4.0,
                "answerCounts": [{ "answer": 2, "count": 1 }, { "answer": 5, "count": 2 }],
                "comments": [],
            },
            {
                "type": "text", "text": "Comments", "options": null, "mean": null,
                "answerCounts": [], "comments": ["Clear", "Patient", "Rushed"],
            },
        ],
    });
    assert_eq!(survey.list_summaries().await, [expected_summary]);
}

#[actix_web::test]
async fn a_fourth_and_fifth_submission_change_nothing() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    survey.submit_batch().await;
    let expected_summaries = survey.list_summaries().await;

    survey.submit(&survey.app.staff, 1, "Late").await;
    survey.submit(&survey.app.faculty, 1, "Absent").await;

    assert_eq!(survey.list_summaries().await, expected_summaries);
}

#[actix_web::test]
async fn a_second_batch_joins_the_same_summary() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    survey.submit_batch().await;

    survey.submit_batch().await;

    assert_eq!(survey.list_summaries().await[0]["evaluationCount"], 6);
}

#[actix_web::test]
async fn concurrent_submissions_form_one_batch() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    let app = &survey.app;
    let evaluators = [&app.trainee, &app.peer, &app.nurse, &app.staff];
    let evaluations = join_all(evaluators.map(|evaluator| survey.assign(evaluator))).await;

    join_all(evaluations.into_iter().map(|evaluation| evaluation.submit())).await;

    assert_eq!(survey.list_summaries().await[0]["evaluationCount"], 3);
}

#[actix_web::test]
async fn returning_a_pooled_evaluation_changes_nothing() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    let evaluation = survey.submit_batch().await;
    let expected_summaries = survey.list_summaries().await;

    evaluation.review(&survey.app.admin, "return").await.expect_success();

    assert_eq!(survey.list_summaries().await, expected_summaries);
}

#[actix_web::test]
async fn a_resubmission_neither_changes_its_batch_nor_joins_another() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    let evaluation = survey.submit_batch().await;
    let expected_summaries = survey.list_summaries().await;
    survey.submit(&survey.app.staff, 1, "Late").await;
    survey.submit(&survey.app.faculty, 1, "Absent").await;
    evaluation.review(&survey.app.admin, "return").await.expect_success();

    survey.submit_revision(&evaluation, 2, 1, "Unclear").await;

    assert_eq!(survey.list_summaries().await, expected_summaries);
}

#[actix_web::test]
async fn voiding_a_pooled_evaluation_withdraws_its_whole_batch_for_good() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    survey.submit_batch().await;
    let expected_summaries = survey.list_summaries().await;
    let evaluation = survey.submit_batch().await;

    evaluation.review(&survey.app.admin, "void").await.expect_success();
    survey.submit(&survey.app.staff, 1, "Late").await;

    assert_eq!(survey.list_summaries().await, expected_summaries);
}

#[actix_web::test]
async fn a_returned_or_voided_evaluation_does_not_complete_a_batch() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    let app = &survey.app;
    survey
        .submit(&app.trainee, 5, "Patient")
        .await
        .review(&app.admin, "void")
        .await
        .expect_success();
    survey.submit(&app.peer, 2, "Rushed").await.review(&app.admin, "return").await.expect_success();

    survey.submit(&app.nurse, 5, "Clear").await;
    survey.submit(&app.staff, 1, "Late").await;

    assert!(survey.list_summaries().await.is_empty());
}

#[actix_web::test]
async fn a_question_that_an_edit_put_to_fewer_than_three_evaluators_is_left_out() {
    let mut survey = AnonymousSurvey::start(Role::Faculty).await;
    survey.submit(&survey.app.trainee, 5, "Patient").await;
    survey.submit(&survey.app.peer, 2, "Rushed").await;
    let questions = json!([
        { "type": "scale", "text": "Overall performance", "required": true },
        { "type": "text", "text": "Anything else?", "required": false },
    ]);
    let overrides = json!({ "questions": questions });
    survey.template =
        edit_template(&survey.app, &survey.template, overrides).await.expect_success();

    survey.submit(&survey.app.nurse, 5, "Clear").await;

    let questions = survey.list_summaries().await[0]["questions"].as_array().unwrap().clone();
    assert_eq!(questions.len(), 1);
    assert_eq!(questions[0]["mean"], 4.0);
}
