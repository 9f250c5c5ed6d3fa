use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, merge_json, sort_statuses};
use crate::templates::fixtures::{edit_template, get_template_path};

async fn start_with_attempt() -> (TestApp, TestAttempt) {
    let app = TestApp::start().await;
    let attempt = assign_quiz_to_trainee(&app).await;
    (app, attempt)
}

#[actix_web::test]
async fn no_response_holds_a_correct_option_before_submission() {
    let app = TestApp::start().await;
    let quiz = create_quiz(&app).await;
    let attempt = assign_quiz(&app, &quiz, &app.trainee).await;

    let mut responses = vec![attempt.submit(&[]).await, attempt.submit(&[7]).await];
    for path in
        [&attempt.get_path(), &get_template_path(&quiz), "/quiz-attempts", "/tasks", "/home"]
    {
        responses.push(app.trainee.get(path).await);
    }

    for response in responses {
        assert!(!response.body.to_string().contains("correctOption"), "{}", response.body);
    }
}

#[actix_web::test]
async fn an_administrators_own_attempt_holds_no_correct_option_before_submission() {
    let app = TestApp::start().await;
    let attempt = assign_quiz(&app, &create_quiz(&app).await, &app.admin).await;

    let body = app.admin.get(&attempt.get_path()).await.expect_success();

    assert!(!body.to_string().contains("correctOption"));
}

#[actix_web::test]
async fn a_submitted_attempt_has_the_answers_and_the_correct_options() {
    let (app, attempt) = start_with_attempt().await;
    attempt.submit(&[1, 1]).await.expect_success();

    let review = app.trainee.get(&attempt.get_path()).await.expect_success();

    assert_eq!(review["answers"], attempt.build_submit_body(&[1, 1])["answers"]);
    assert_eq!(review["questions"][0]["correctOption"], 0);
}

#[actix_web::test]
async fn scores_only_multiple_choice_questions() {
    let (_app, attempt) = start_with_attempt().await;

    assert_eq!(attempt.submit(&CORRECT_OPTIONS).await.body["score"], 100.0);
}

#[actix_web::test]
async fn a_skipped_optional_question_counts_as_wrong() {
    let (_app, attempt) = start_with_attempt().await;

    assert_eq!(attempt.submit(&CORRECT_OPTIONS[..1]).await.body["score"], 50.0);
}

#[actix_web::test]
async fn refuses_a_submission_without_a_required_answer() {
    let (_app, attempt) = start_with_attempt().await;

    attempt.submit(&[]).await.assert_error(422, "missing_required_answer");
}

#[actix_web::test]
async fn a_repeated_submission_returns_the_same_result() {
    let (_app, attempt) = start_with_attempt().await;

    let result = attempt.submit(&[1, 1]).await.expect_success();

    assert_eq!(attempt.submit(&[1, 1]).await.expect_success(), result);
}

#[actix_web::test]
async fn refuses_a_second_attempt() {
    let (_app, attempt) = start_with_attempt().await;
    attempt.submit(&[1, 1]).await.expect_success();

    attempt.submit(&CORRECT_OPTIONS).await.assert_error(409, "record_locked");
}

#[actix_web::test]
async fn one_of_two_concurrent_submissions_wins() {
    let (_app, attempt) = start_with_attempt().await;

    let (first, second) = tokio::join!(attempt.submit(&[0]), attempt.submit(&[1]));

    assert_eq!(sort_statuses([first, second]), [200, 409]);
}

#[actix_web::test]
async fn scores_against_the_questions_that_were_assigned() {
    let app = TestApp::start().await;
    let quiz = create_quiz(&app).await;
    let attempt = assign_quiz(&app, &quiz, &app.trainee).await;
    let question = merge_json(quiz["questions"][0].clone(), json!({ "correctOption": 1 }));

    edit_template(&app, &quiz, json!({ "questions": [question] })).await.expect_success();

    assert_eq!(attempt.submit(&CORRECT_OPTIONS).await.body["score"], 100.0);
}

#[actix_web::test]
async fn pages_unsubmitted_attempts_before_submitted_ones() {
    let (app, unsubmitted) = start_with_attempt().await;
    let submitted = assign_quiz_to_trainee(&app).await;
    submitted.submit(&CORRECT_OPTIONS).await.expect_success();

    let ids = app.trainee.list_ids_by_cursor("/quiz-attempts").await;

    assert_eq!(ids, [unsubmitted.id, submitted.id]);
}
