use chrono::{Days, Utc};
use precepta_server::users::Role;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::{TestApp, TestUser};

const CLEAN_SCHEDULE: &[u8] = include_bytes!("../../fixtures/schedule.csv");
const SPREADSHEET_SCHEDULE: &[u8] = include_bytes!("../../fixtures/schedule-from-spreadsheet.csv");
const HEADER: &str = "Person,Kind,Title,Date,Start,End date,End,Location";

fn build_schedule(lines: &[&str]) -> String {
    format!("{HEADER}\n{}", lines.join("\n"))
}

async fn list_entry_fields(admin: &TestUser, field: &str) -> Vec<Value> {
    admin.list_values("/admin/schedule-entries", field).await
}

/// Uses the other institution, since the first already has an Ana Rivera.
async fn import_spreadsheet_fixture(app: &TestApp) -> &TestUser {
    let admin = &app.other_institution_admin;
    admin.send(build_upload(ROSTER_PATH, CLEAN_ROSTER)).await.expect_success();
    admin.send(build_upload(SCHEDULE_PATH, SPREADSHEET_SCHEDULE)).await.expect_success();
    admin
}

#[actix_web::test]
async fn stores_a_spreadsheet_in_the_programs_time_zone() {
    let app = TestApp::start().await;

    let admin = import_spreadsheet_fixture(&app).await;

    assert_eq!(
        list_entry_fields(admin, "end").await,
        ["2027-02-01T05:00:00Z", "2027-01-08T22:00:00Z", "2027-01-16T12:00:00Z"]
    );
}

#[actix_web::test]
async fn reads_the_same_entries_from_both_fixtures() {
    let app = TestApp::start().await;
    let admin = import_spreadsheet_fixture(&app).await;

    let response = admin.send(build_upload(SCHEDULE_PATH, CLEAN_SCHEDULE)).await;

    assert_eq!(list_actions(response), ["unchanged"; 3]);
}

#[actix_web::test]
async fn reads_a_date_and_time_from_one_cell() {
    let app = TestApp::start().await;
    let file = "Person,Kind,Start,End\n\
                li.wen,call,Jan 15 2027 7:00 PM,2027-01-16T07:00\n\
                li.wen,call,2027-01-16T00:00:00Z,2027-01-16T06:00:00-06:00";

    let response = import_file(&app, SCHEDULE_PATH, file).await;

    assert_eq!(list_actions(response), ["create", "unchanged"]);
}

#[actix_web::test]
async fn asks_for_an_ambiguous_date_order() {
    let app = TestApp::start().await;

    let response =
        preview_file(&app, SCHEDULE_PATH, build_schedule(&["li.wen,call,,1/4/27,0700,,0700"]))
            .await;

    response.assert_invalid_field("dateOrder");
    assert_eq!(response.body["message"], "Is “1/4/27” (row 2, Date) January 4 or April 1?");
}

#[actix_web::test]
async fn uses_the_requested_date_order() {
    let app = TestApp::start().await;
    let path = format!("{SCHEDULE_PATH}?dateOrder=day_first");

    import_file(&app, &path, build_schedule(&["li.wen,call,,1/4/27,0700,,0700"]))
        .await
        .expect_success();

    assert_eq!(list_entry_fields(&app.admin, "end").await, ["2027-04-02T11:00:00Z"]);
}

#[actix_web::test]
async fn refuses_a_file_that_mixes_date_orders() {
    let app = TestApp::start().await;
    let file = build_schedule(&["li.wen,rotation,ICU,1/18/27,,14/2/27,"]);

    preview_file(&app, SCHEDULE_PATH, file).await.assert_invalid_field("file");
}

#[actix_web::test]
async fn names_the_row_column_and_cause_of_each_error() {
    let app = TestApp::start().await;
    app.other_program_admin.program.add_user("Dr. Ana Rivera", &[Role::Faculty]).await;
    let cases = [
        ("Ana Rivera,call,,2027-01-04,0700,,1900", "Person", "more than one person"),
        ("eva.lind,call,,2027-01-04,0700,,1900", "Person", "No one at your institution"),
        ("li.wen,vacation,,2027-01-04,0700,,1900", "Kind", "“vacation”"),
        ("li.wen,call,,2027-02-30,0700,,1900", "Date", "“2027-02-30”"),
        ("li.wen,call,,1999-01-04,0700,,1900", "Date", "from 2000"),
        ("li.wen,call,,2027-01-04,,,1900", "Start", "need a time"),
        ("li.wen,call,,2027-01-04,1900,2027-01-04,0700", "End", "after the start"),
        ("li.wen,rotation,ICU,2027-01-04,,,", "End date", "last day"),
        ("li.wen,rotation,ICU,2027-01-04,,2027-01-03,", "End date", "before the first"),
    ];

    assert_row_errors(&app, SCHEDULE_PATH, HEADER, &cases).await;
}

#[actix_web::test]
async fn adds_each_missing_rotation_once() {
    let app = TestApp::start().await;
    let file = "Name,Rotation,From,To\nLi Wen,Wards,2027-01-04,2027-01-31\nAna Rivera,WARDS,2027-01-04,2027-01-31";

    import_file(&app, SCHEDULE_PATH, file).await.expect_success();

    assert_eq!(app.admin.get("/admin/rotations").await.expect_items().len(), 1);
    assert_eq!(list_entry_fields(&app.admin, "title").await, ["Wards"; 2]);
}

#[actix_web::test]
async fn matches_a_title_that_differs_only_in_its_apostrophe() {
    let app = TestApp::start().await;

    for title in ["Women's health", "Women’s health"] {
        let file = build_schedule(&[&format!("li.wen,clinic,{title},2027-01-04,1pm,,5pm")]);
        import_file(&app, SCHEDULE_PATH, file).await.expect_success();
    }

    assert_eq!(list_entry_fields(&app.admin, "title").await, ["Women's health"]);
}

#[actix_web::test]
async fn updates_the_location_of_an_entry() {
    let app = TestApp::start().await;

    for line in
        ["li.wen,clinic,,2027-01-04,1pm,,5pm,East", "li.wen,clinic,,2027-01-04,1pm,,5pm,West"]
    {
        import_file(&app, SCHEDULE_PATH, build_schedule(&[line])).await.expect_success();
    }

    assert_eq!(list_entry_fields(&app.admin, "location").await, ["West"]);
}

/// Imports four nights, enters one clinic by hand, and returns a file of the first and third night.
async fn prepare_replacement(app: &TestApp) -> String {
    let lines = [
        "li.wen,call,First,2027-01-04,1900,,0700",
        "li.wen,call,Second,2027-01-05,1900,,0700",
        "li.wen,call,Third,2027-01-06,1900,,0700",
        "li.wen,call,Fourth,2027-01-07,1900,,0700",
    ];
    import_file(app, SCHEDULE_PATH, build_schedule(&lines)).await.expect_success();
    let clinic = json!({
        "userIds": [app.peer.id],
        "kind": "clinic",
        "title": "Manual",
        "start": "2027-01-05T18:00:00Z",
        "end": "2027-01-05T20:00:00Z",
    });
    app.admin.post("/admin/schedule-entries", clinic).await.expect_success();
    build_schedule(&[lines[0], lines[2]])
}

#[actix_web::test]
async fn previews_the_deletions_of_a_replacement() {
    let app = TestApp::start().await;
    let file = prepare_replacement(&app).await;

    let response =
        import_file(&app, &format!("{SCHEDULE_PATH}?replace=true&dryRun=true"), file).await;

    assert_eq!(response.expect_success()["deletions"][0]["title"], "Second");
    assert_eq!(list_entry_fields(&app.admin, "title").await.len(), 5);
}

#[actix_web::test]
async fn replaces_only_imported_entries_within_the_files_dates() {
    let app = TestApp::start().await;
    let file = prepare_replacement(&app).await;

    import_file(&app, &format!("{SCHEDULE_PATH}?replace=true"), file).await.expect_success();

    assert_eq!(
        list_entry_fields(&app.admin, "title").await,
        ["First", "Manual", "Third", "Fourth"]
    );
}

#[actix_web::test]
async fn deletes_nothing_without_replace() {
    let app = TestApp::start().await;
    let file = prepare_replacement(&app).await;

    import_file(&app, SCHEDULE_PATH, file).await.expect_success();

    assert_eq!(list_entry_fields(&app.admin, "title").await.len(), 5);
}

#[actix_web::test]
async fn previews_the_duty_hour_limits_that_the_schedule_would_break() {
    let app = TestApp::start().await;
    let start_date = Utc::now().date_naive() + Days::new(7);
    let line = format!("li.wen,call,,{start_date},0600,{},1800", start_date + Days::new(1));

    let result = preview_file(&app, SCHEDULE_PATH, build_schedule(&[&line])).await.expect_success();

    assert_eq!(result["warnings"][0]["rule"], "shift_length");
}
