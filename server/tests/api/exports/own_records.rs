use serde_json::json;

use super::fixtures::*;
use crate::duty_hours::fixtures::log_entry;
use crate::logs::fixtures::{LOG_DATE, log_patient, log_procedure, log_procedure_as};
use crate::support::TestApp;

#[actix_web::test]
async fn the_file_is_a_utf_8_attachment_with_a_byte_order_mark() {
    let app = TestApp::start().await;

    let response = app.trainee.get("/exports/procedure-logs").await;

    assert!(response.bytes.starts_with("\u{feff}Trainee,Date,".as_bytes()));
    assert_eq!(response.headers["content-type"], "text/csv; charset=utf-8");
    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"procedure-logs.csv\""
    );
}

#[actix_web::test]
async fn holds_only_the_callers_logs() {
    let app = TestApp::start().await;
    log_procedure(&app, json!({})).await;
    log_procedure_as(&app, &app.peer, json!({})).await;

    let path = format!("/exports/procedure-logs?userId={}", app.peer.id);

    assert_eq!(export_column(&app.trainee, &path, "Trainee").await, ["Ana Rivera"]);
}

#[actix_web::test]
async fn a_formula_with_quotes_and_line_breaks_stays_one_text_cell() {
    let app = TestApp::start().await;
    log_procedure(&app, json!({ "notes": "=SUM(1,2)\n\"Muñoz\"" })).await;

    let notes = export_column(&app.trainee, "/exports/procedure-logs", "Notes").await;

    assert_eq!(notes, ["'=SUM(1,2)\n\"Muñoz\""]);
}

#[actix_web::test]
async fn has_words_instead_of_enum_values() {
    let app = TestApp::start().await;
    log_patient(&app, json!({ "setting": "operating_room", "ageBand": "1_11" })).await;

    let rows = export_rows(&app.trainee, "/exports/patient-logs").await;

    assert_eq!(
        get_cells(&rows[0], ["Setting", "Patient age", "Status"]),
        ["Operating room", "1 to 11 years", "Pending"]
    );
}

#[actix_web::test]
async fn a_shift_across_a_clock_change_has_local_times_and_elapsed_hours() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, "2026-03-08T00:00:00Z".parse().unwrap(), 11).await;

    let rows = export_rows(&app.trainee, "/exports/duty-entries?to=2026-03-07").await;

    assert_eq!(
        get_cells(&rows[0], ["Start", "End", "Hours"]),
        ["2026-03-07 19:00", "2026-03-08 07:00", "11"]
    );
}

#[actix_web::test]
async fn the_date_range_includes_both_ends() {
    let app = TestApp::start().await;
    for date in ["2026-03-09", LOG_DATE, "2026-03-11"] {
        log_procedure(&app, json!({ "date": date })).await;
    }

    let path = format!("/exports/procedure-logs?from={LOG_DATE}&to={LOG_DATE}");

    assert_eq!(export_column(&app.trainee, &path, "Date").await, [LOG_DATE]);
}

#[actix_web::test]
async fn refuses_a_reversed_date_range() {
    let app = TestApp::start().await;

    let response = app.trainee.get("/exports/duty-entries?from=2026-03-02&to=2026-03-01").await;

    response.assert_invalid_field("to");
}
