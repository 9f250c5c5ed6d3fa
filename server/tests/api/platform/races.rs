use serde_json::Value;

use crate::auth::fixtures::*;
use crate::evaluations::fixtures::{assign_evaluation, submit_evaluation_to_sign};
use crate::support::{TestApp, TestResponse, wait_until_true};

const LOCK_EVALUATIONS_SQL: &str = "SELECT FROM evaluations FOR UPDATE";
const LOCK_SESSIONS_SQL: &str = "SELECT FROM sessions FOR UPDATE";

/// Commits `statement` only once `request_count` requests wait for its locks, so that they overlap.
async fn run_with_contended_lock<Output>(
    app: &TestApp,
    statement: &'static str,
    request_count: i64,
    requests: impl Future<Output = Output>,
) -> Output {
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query(statement).execute(&mut *transaction).await.unwrap();
    let lock_release = async {
        let query = format!(
            "SELECT count(*) >= {request_count}
             FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'"
        );
        wait_until_true(app, &query).await;
        transaction.commit().await.unwrap();
    };
    tokio::join!(requests, lock_release).0
}

/// Returns the responses in order of status.
async fn race_requests(
    app: &TestApp,
    lock_statement: &'static str,
    first_request: impl Future<Output = TestResponse>,
    second_request: impl Future<Output = TestResponse>,
) -> [TestResponse; 2] {
    let requests = async { tokio::join!(first_request, second_request) };
    let mut responses: [TestResponse; 2] =
        run_with_contended_lock(app, lock_statement, 2, requests).await.into();
    responses.sort_by_key(|response| response.status);
    responses
}

async fn refresh_session(app: &TestApp, refresh_token: &Value) -> TestResponse {
    app.send_signed_out(build_refresh_request(refresh_token)).await
}

#[actix_web::test]
async fn a_concurrent_signature_and_return_have_one_winner() {
    let app = TestApp::start().await;
    let evaluation = submit_evaluation_to_sign(&app).await;

    let [winner, loser] = race_requests(
        &app,
        LOCK_EVALUATIONS_SQL,
        evaluation.sign(&app.trainee, 1),
        evaluation.review(&app.admin, "return"),
    )
    .await;

    assert!(matches!(loser.body["code"].as_str(), Some("invalid_transition" | "not_found")));
    assert_eq!(
        app.admin.get(&evaluation.get_path()).await.body["status"],
        winner.expect_success()["status"]
    );
}

#[actix_web::test]
async fn two_concurrent_submissions_submit_once() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;
    let submit_answers = || evaluation.save(1, "submitted");

    let [_, loser] =
        race_requests(&app, LOCK_EVALUATIONS_SQL, submit_answers(), submit_answers()).await;

    loser.assert_error(409, "revision_conflict");
    assert_eq!(
        app.list_audit_actions(evaluation.id).await,
        ["assign_evaluation", "submit_evaluation"]
    );
}

#[actix_web::test]
async fn concurrent_duplicates_of_a_submission_both_succeed_and_notify_once() {
    let app = TestApp::start().await;
    let evaluation = assign_evaluation(&app).await;
    let (path, body) = (evaluation.get_path(), evaluation.build_save_body(1, "submitted"));
    let submit_answers = || app.faculty.put(&path, body.clone());

    let responses =
        race_requests(&app, LOCK_EVALUATIONS_SQL, submit_answers(), submit_answers()).await;

    assert_eq!(responses.map(|response| response.status), [200, 200]);
    assert_eq!(app.list_notification_kinds(&app.trainee).await, ["evaluation_received"]);
}

#[actix_web::test]
async fn concurrent_refreshes_with_one_token_both_succeed() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    let send_refresh = || refresh_session(&app, &account.refresh_token);

    let responses = race_requests(&app, LOCK_SESSIONS_SQL, send_refresh(), send_refresh()).await;

    assert_eq!(responses.map(|response| response.status), [200, 200]);
}

#[actix_web::test]
async fn concurrent_refreshes_with_two_tokens_of_a_session_leave_the_winner_signed_in() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    let first_session = refresh_session(&app, &account.refresh_token).await.expect_success();
    let second_session = refresh_session(&app, &account.refresh_token).await.expect_success();

    let [winner, loser] = race_requests(
        &app,
        LOCK_SESSIONS_SQL,
        refresh_session(&app, &first_session["refreshToken"]),
        refresh_session(&app, &second_session["refreshToken"]),
    )
    .await;

    loser.assert_error(401, "invalid_token");
    assert_eq!(refresh_session(&app, &winner.body["refreshToken"]).await.status, 200);
}

#[actix_web::test]
async fn a_sign_in_that_overlaps_a_deactivation_is_refused() {
    let app = TestApp::start().await;
    let account = activate_account(&app).await;
    let request = app.send_signed_out(build_sign_in_request(&account.username, PASSWORD));

    let response =
        run_with_contended_lock(&app, "UPDATE users SET is_active = false", 1, request).await;

    response.assert_error(401, "invalid_credentials");
}
