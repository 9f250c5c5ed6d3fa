use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::{TestApp, parse_id};
use crate::templates::fixtures::get_template_path;

/// The trainee scores 100, the peer scores 50, and the nurse has not submitted.
async fn start_with_results() -> (TestApp, Value) {
    let app = TestApp::start().await;
    let quiz = create_quiz(&app).await;
    assign_quiz(&app, &quiz, &app.trainee).await.submit(&CORRECT_OPTIONS).await.expect_success();
    assign_quiz(&app, &quiz, &app.peer).await.submit(&[0, 0]).await.expect_success();
    assign_quiz(&app, &quiz, &app.nurse).await;
    (app, quiz)
}

#[actix_web::test]
async fn totals_the_attempts_and_each_scored_question() {
    let (app, quiz) = start_with_results().await;

    let results = app.admin.get(&get_results_path(&quiz)).await.expect_success();

    let expected = json!({
        "templateId": quiz["id"],
        "title": quiz["name"],
        "isArchived": false,
        "assignedCount": 3,
        "submittedCount": 2,
        "overdueCount": 0,
        "meanScore": 75.0,
        "questions": [
            { "id": quiz["questions"][0]["id"], "text": "pH 7.2", "attemptCount": 2, "correctCount": 2 },
            { "id": quiz["questions"][1]["id"], "text": "pH 7.6", "attemptCount": 2, "correctCount": 1 },
        ],
    });
    assert_eq!(results, expected);
}

#[actix_web::test]
async fn leaves_out_the_administrators_own_attempt() {
    let (app, quiz) = start_with_results().await;
    let original_results = app.admin.get(&get_results_path(&quiz)).await.expect_success();

    assign_quiz(&app, &quiz, &app.admin).await.submit(&[1]).await.expect_success();

    assert_eq!(app.admin.get(&get_results_path(&quiz)).await.body, original_results);
}

#[actix_web::test]
async fn lists_the_submitted_attempts_of_one_quiz_by_name() {
    let (app, quiz) = start_with_results().await;
    assign_quiz_to_trainee(&app).await.submit(&[1]).await.expect_success();

    let path = format!("/admin/quiz-attempts?templateId={}&isSubmitted=true", parse_id(&quiz));
    let items = app.admin.get(&path).await.expect_items();

    assert_eq!(
        items.iter().map(|item| &item["userName"]).collect::<Vec<_>>(),
        ["Ana Rivera", "Li Wen"]
    );
}

#[actix_web::test]
async fn lists_no_attempt_of_another_program() {
    let (app, _) = start_with_results().await;

    assert!(app.other_program_admin.get("/admin/quiz-attempts").await.expect_items().is_empty());
}

#[actix_web::test]
async fn lists_an_archived_quiz_only_if_it_was_assigned() {
    let (app, assigned_quiz) = start_with_results().await;

    for quiz in [&assigned_quiz, &create_quiz(&app).await] {
        app.admin.post(&(get_template_path(quiz) + "/archive"), json!({})).await.expect_success();
    }

    let items = app.admin.get("/admin/quiz-results").await.expect_items();
    assert_eq!(
        items.iter().map(|item| &item["templateId"]).collect::<Vec<_>>(),
        [&assigned_quiz["id"]]
    );
}
