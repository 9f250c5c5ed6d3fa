use precepta_server::users::Role;
use serde_json::json;

use super::fixtures::*;
use crate::duty_hours::fixtures::{get_fixed_instant, log_entry};
use crate::evaluations::fixtures::{assign_evaluation, assign_template, submit_evaluation};
use crate::logs::fixtures::{log_procedure, log_procedure_as};
use crate::support::{TestApp, parse_id};
use crate::templates::fixtures::create_template;

const EVALUATIONS_PATH: &str = "/admin/exports/evaluations";

#[actix_web::test]
async fn a_completed_evaluation_has_a_row_per_question() {
    let app = TestApp::start().await;
    let questions = json!([
        { "type": "scale", "text": "Punctual", "options": ["Never", "Rarely", "Often", "Always"] },
        { "type": "text", "text": "Comments" },
    ]);
    let template = create_template(&app, json!({ "questions": questions })).await;
    assign_template(&app, &template, &app.faculty, &app.trainee).await.submit().await;

    let rows = export_rows(&app.admin, EVALUATIONS_PATH).await;

    let answers =
        Vec::from_iter(rows.iter().map(|row| get_cells(row, ["Question", "Score", "Answer"])));
    assert_eq!(answers, [["Punctual", "4", "Always"], ["Comments", "", ""]]);
}

#[actix_web::test]
async fn draft_and_voided_evaluations_have_no_answers() {
    let app = TestApp::start().await;
    assign_evaluation(&app).await.save(1, "draft").await.expect_success();
    submit_evaluation(&app).await.review(&app.admin, "void").await.expect_success();

    assert_eq!(export_column(&app.admin, EVALUATIONS_PATH, "Score").await, ["", ""]);
}

#[actix_web::test]
async fn holds_nothing_of_another_program() {
    let app = TestApp::start().await;
    submit_evaluation(&app).await;
    log_procedure(&app, json!({})).await;

    for path in [EVALUATIONS_PATH, "/admin/exports/procedure-logs"] {
        assert!(export_rows(&app.other_program_admin, path).await.is_empty(), "{path}");
    }
}

#[actix_web::test]
async fn holds_nothing_about_the_administrator() {
    let app = TestApp::start().await;
    let chief = app.program.add_user("Sam Okafor", &[Role::Trainee, Role::Admin]).await;
    log_procedure_as(&app, &chief, json!({})).await.verify(&app.faculty).await.expect_success();

    assert!(export_rows(&chief, "/admin/exports/procedure-logs").await.is_empty());
    let actions = export_column(&chief, "/admin/exports/audit-events", "Action").await;
    assert!(!actions.contains(&"Verify procedure log".to_owned()));
}

#[actix_web::test]
async fn filters_by_person() {
    let app = TestApp::start().await;
    log_procedure(&app, json!({})).await;
    log_procedure_as(&app, &app.peer, json!({})).await;

    let path = format!("/admin/exports/procedure-logs?userId={}", app.peer.id);

    assert_eq!(export_column(&app.admin, &path, "Trainee").await, ["Li Wen"]);
}

#[actix_web::test]
async fn a_violation_has_its_rule_value_and_limit() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, get_fixed_instant(0), 30).await;

    let rows = export_rows(&app.admin, "/admin/exports/violations").await;

    assert_eq!(get_cells(&rows[0], ["Rule", "Measured", "Limit"]), ["Long shift", "30", "28"]);
}

#[actix_web::test]
async fn attendance_names_who_recorded_it() {
    let app = TestApp::start().await;
    let body = json!({ "title": "Grand Rounds", "location": "Hall", "start": "2026-04-01T16:00:00Z", "end": "2026-04-01T17:00:00Z" });
    let conference = app.admin.post("/admin/conferences", body).await.expect_success();
    let path = format!("/admin/conferences/{}/attendance", parse_id(&conference));
    app.admin.post(&path, json!({ "userIds": [app.trainee.id] })).await.expect_success();

    let rows = export_rows(&app.admin, "/admin/exports/attendance").await;

    assert_eq!(
        get_cells(&rows[0], ["Person", "Start", "Recorded by"]),
        ["Ana Rivera", "2026-04-01 12:00", "Dana Brooks"]
    );
}

#[actix_web::test]
async fn the_audit_log_of_a_person_names_each_actor_and_records_the_export() {
    let app = TestApp::start().await;
    submit_evaluation(&app).await;

    let rows =
        export_rows(&app.admin, &format!("/admin/exports/audit-events?userId={}", app.trainee.id))
            .await;

    let events = Vec::from_iter(rows.iter().map(|row| get_cells(row, ["Done by", "Action"])));
    let expected_events = [
        ["Dana Brooks", "Assign evaluation"],
        ["Omar Haddad", "Submit evaluation"],
        ["Dana Brooks", "Export audit events"],
    ];
    assert_eq!(events, expected_events);
}
