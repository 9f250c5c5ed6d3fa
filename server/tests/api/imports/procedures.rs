use chrono::{Days, Utc};
use serde_json::{Value, json};

use super::fixtures::*;
use crate::logs::fixtures::create_procedure_type;
use crate::support::{TestApp, TestResponse};

const HEADER: &str = "Resident,Date,Procedure,Role,Count,Supervisor,Age,Status";
const PERFORMED_LINE: &str = "Ana Rivera,2026-03-10,paracentesis,Performed";

async fn start_app() -> TestApp {
    let app = TestApp::start().await;
    create_procedure_type(&app, json!({ "name": "Paracentesis", "requiredCount": 2 })).await;
    app
}

async fn import_lines(app: &TestApp, lines: &[&str]) -> TestResponse {
    import_file(app, PROCEDURES_PATH, format!("{HEADER}\n{}", lines.join("\n"))).await
}

async fn list_logs(app: &TestApp) -> Vec<Value> {
    app.trainee.get("/procedure-logs").await.expect_items()
}

#[actix_web::test]
async fn stores_a_verified_log_at_revision_zero() {
    let app = start_app().await;

    import_lines(&app, &[&format!("{PERFORMED_LINE},,Omar Haddad,70")]).await.expect_success();

    let log = &list_logs(&app).await[0];
    assert_eq!(
        json!([log["status"], log["revision"], log["supervisorId"], log["ageBand"]]),
        json!(["verified", 0, app.faculty.id, "65_plus"])
    );
}

#[actix_web::test]
async fn counts_equal_rows_as_separate_procedures_toward_the_threshold() {
    let app = start_app().await;

    import_lines(&app, &[PERFORMED_LINE; 2]).await.expect_success();

    let path = format!("/competency-reports?userId={}", app.trainee.id);
    assert_eq!(app.nurse.get(&path).await.expect_items()[0]["isThresholdMet"], true);
}

#[actix_web::test]
async fn adds_only_the_procedures_that_are_not_stored_yet() {
    let app = start_app().await;
    import_lines(&app, &[PERFORMED_LINE; 2]).await.expect_success();

    let response = import_lines(&app, &[PERFORMED_LINE, &format!("{PERFORMED_LINE},4")]).await;

    assert_eq!(list_actions(response), ["unchanged", "create"]);
    assert_eq!(list_logs(&app).await.len(), 5);
}

#[actix_web::test]
async fn stores_a_file_once_if_it_is_sent_twice_at_once() {
    let app = start_app().await;

    let (first, second) =
        tokio::join!(import_lines(&app, &[PERFORMED_LINE]), import_lines(&app, &[PERFORMED_LINE]));

    assert_eq!((first.status, second.status), (200, 200));
    assert_eq!(list_logs(&app).await.len(), 1);
}

#[actix_web::test]
async fn matches_a_procedure_type_that_differs_only_in_its_apostrophe() {
    let app = TestApp::start().await;
    create_procedure_type(&app, json!({ "name": "Baker’s cyst aspiration" })).await;

    let response =
        import_lines(&app, &["li.wen,2026-03-10,Baker's cyst aspiration,Assisted"]).await;

    assert_eq!(list_actions(response), ["create"]);
}

#[actix_web::test]
async fn names_a_supervisor_without_an_account_in_the_notes() {
    let app = start_app().await;

    import_lines(&app, &[&format!("{PERFORMED_LINE},,Dr. Retired")]).await.expect_success();

    assert_eq!(list_logs(&app).await[0]["notes"], "Supervisor: Dr. Retired");
}

#[actix_web::test]
async fn names_the_row_column_and_cause_of_each_error() {
    let app = start_app().await;
    let future_line =
        format!("li.wen,{},Paracentesis,Performed", Utc::now().date_naive() + Days::new(2));
    let cases = [
        ("paul.stone,2026-03-10,Paracentesis,Performed", "Resident", "another program"),
        ("dana.brooks,2026-03-10,Paracentesis,Performed", "Resident", "your own procedures"),
        (&future_line, "Date", "in the future"),
        ("li.wen,2026-03-10,Biopsy,Performed", "Procedure", "“Biopsy”"),
        ("li.wen,2026-03-10,Paracentesis,Taught", "Role", "“Taught”"),
        ("li.wen,2026-03-10,Paracentesis,Performed,0", "Count", "from 1 to 500"),
        ("li.wen,2026-03-10,Paracentesis,Performed,,,adult", "Age", "“adult”"),
        ("li.wen,2026-03-10,Paracentesis,Performed,,,,Pending", "Status", "Only verified"),
    ];

    assert_row_errors(&app, PROCEDURES_PATH, HEADER, &cases).await;
}
