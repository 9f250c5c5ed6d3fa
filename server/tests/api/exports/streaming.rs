use itertools::Itertools;

use super::fixtures::export_column;
use crate::evaluations::fixtures::submit_evaluation;
use crate::support::TestApp;

const EXPORT_PATH: &str = "/exports/patient-logs";

/// All logs share their date and creation time, so only the id orders them.
async fn insert_patient_logs(app: &TestApp, log_count: i32, diagnosis_length: i32) {
    sqlx::query(
        "INSERT INTO patient_logs (id, user_id, revision, date, setting, diagnosis, age_band)
         SELECT gen_random_uuid(), $1, 1, '2026-03-10', 'icu', rpad(index::text, $3, '.'), '18_64'
         FROM generate_series(1, $2) AS index",
    )
    .bind(app.trainee.id)
    .bind(log_count)
    .bind(diagnosis_length)
    .execute(&app.pool)
    .await
    .unwrap();
}

/// Starts a 40 MB download, which exceeds the socket buffers, and reads none of its body.
async fn start_stalled_download(app: &TestApp) -> reqwest::Response {
    insert_patient_logs(app, 4_000, 10_000).await;
    let client = reqwest::Client::builder().no_proxy().build().unwrap();
    let request = client.get(format!("{}{EXPORT_PATH}", app.base_url));
    request.bearer_auth(&app.trainee.access_token).send().await.unwrap()
}

#[actix_web::test]
async fn batches_neither_skip_nor_repeat_a_log() {
    let app = TestApp::start().await;
    insert_patient_logs(&app, 1_001, 5).await;

    let diagnoses = export_column(&app.trainee, EXPORT_PATH, "Diagnosis").await;

    assert_eq!(diagnoses.len(), 1_001);
    assert!(diagnoses.iter().all_unique());
}

#[actix_web::test]
async fn batches_neither_skip_nor_repeat_an_evaluation() {
    let app = TestApp::start().await;
    submit_evaluation(&app).await;
    app.execute_sql(
        "INSERT INTO evaluations (program_id, template_id, title, kind, question_set_id, origin,
                                  requires_subject_signature, is_anonymous, evaluator_id, due_at, observed_on)
         SELECT program_id, template_id, title, kind, question_set_id, 'evaluator',
                false, false, evaluator_id, due_at, observed_on
         FROM evaluations, generate_series(1, 99)",
    )
    .await;

    let ids = export_column(&app.admin, "/admin/exports/evaluations", "Evaluation ID").await;

    assert_eq!((ids.len(), ids.iter().unique().count()), (101, 100));
}

#[actix_web::test]
async fn a_stalled_download_holds_no_connection() {
    let app = TestApp::start_with_config(|config| config.database_max_connections = 1).await;

    let _download = start_stalled_download(&app).await;

    app.peer.get("/tasks").await.expect_success();
}

#[actix_web::test]
async fn a_failure_after_the_first_rows_marks_the_file_and_aborts_the_response() {
    let app = TestApp::start().await;
    let mut download = start_stalled_download(&app).await;

    app.execute_sql("ALTER TABLE patient_logs RENAME TO missing_patient_logs").await;

    let mut content = Vec::new();
    while let Ok(chunk) = download.chunk().await {
        content.extend_from_slice(&chunk.expect("the response must not end normally"));
    }
    assert!(content.ends_with(b"EXPORT FAILED: this file is incomplete\r\n"));
}
