use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::TestApp;
use crate::users::fixtures::{create_activated_user, get_member, set_password, update_member};

const SPREADSHEET_ROSTER: &[u8] = include_bytes!("../../fixtures/roster-from-spreadsheet.csv");
const HEADER: &str = "Username,Name,Email,Role,PGY";

fn build_roster(lines: &str) -> String {
    format!("{HEADER}\n{lines}")
}

async fn search_members(app: &TestApp, search: &str) -> Vec<Value> {
    app.admin.get(&format!("/admin/users?search={search}")).await.expect_items()
}

#[actix_web::test]
async fn creates_the_people_of_a_spreadsheet() {
    let app = TestApp::start().await;

    import_file(&app, ROSTER_PATH, SPREADSHEET_ROSTER).await.expect_success();

    let member = &search_members(&app, "jmunoz").await[0];
    assert_eq!(
        json!([member["displayName"], member["email"], member["roles"], member["pgyLevel"]]),
        json!(["José Muñoz", "jmunoz@example.org", ["trainee"], 1])
    );
}

#[actix_web::test]
async fn reads_the_same_people_from_both_fixtures() {
    let app = TestApp::start().await;
    import_file(&app, ROSTER_PATH, SPREADSHEET_ROSTER).await.expect_success();

    let response = import_file(&app, ROSTER_PATH, CLEAN_ROSTER).await;

    assert_eq!(list_actions(response), ["unchanged"; 4]);
}

#[actix_web::test]
async fn changes_nothing_in_a_preview() {
    let app = TestApp::start().await;

    let response = preview_file(&app, ROSTER_PATH, CLEAN_ROSTER).await;

    assert_eq!(list_actions(response), ["create"; 4]);
    assert!(search_members(&app, "jmunoz").await.is_empty());
}

#[actix_web::test]
async fn writes_no_row_if_one_has_an_error() {
    let app = TestApp::start().await;
    let file = build_roster("sokafor,Sam Okafor,,trainee,1\n\nnaziz,Noor Aziz,,wizard,");

    let response = import_file(&app, ROSTER_PATH, file).await;

    response.assert_invalid_field("file");
    assert_message_contains(&response.body, "Row 4, Role: “wizard” isn’t a role");
    assert!(search_members(&app, "sokafor").await.is_empty());
}

#[actix_web::test]
async fn names_the_row_column_and_cause_of_each_error() {
    let app = TestApp::start().await;
    let cases = [
        (",Sam Okafor,,trainee,", "Username", "Enter a username"),
        ("first,,,trainee,", "Name", "blank"),
        ("second,#REF!,,trainee,", "Name", "formula"),
        ("third,Sam Okafor,sam@,trainee,", "Email", "“sam@”"),
        ("fourth,Sam Okafor,,,", "Role", "blank"),
        ("fifth,Sam Okafor,,trainee,PGY-12", "PGY", "“PGY-12”"),
        ("sixth,\u{1b}[32mSam Okafor,,trainee,", "Name", "control characters"),
    ];

    assert_row_errors(&app, ROSTER_PATH, HEADER, &cases).await;
}

#[actix_web::test]
async fn skips_an_equal_duplicate() {
    let app = TestApp::start().await;
    let file = build_roster("sam,Sam Okafor,,trainee,1\nSAM,Sam Okafor,,trainee,1");

    assert_eq!(list_actions(preview_file(&app, ROSTER_PATH, file).await), ["create", "unchanged"]);
}

#[actix_web::test]
async fn refuses_a_conflicting_duplicate() {
    let app = TestApp::start().await;
    let file = build_roster("sam,Sam Okafor,,trainee,1\nsam,Sam Ortiz,,nurse,");

    assert_eq!(list_actions(preview_file(&app, ROSTER_PATH, file).await), ["create", "error"]);
}

#[actix_web::test]
async fn updates_a_member_and_keeps_the_values_of_blank_cells() {
    let app = TestApp::start().await;

    let result =
        import_file(&app, ROSTER_PATH, build_roster("ana.rivera,,,,3")).await.expect_success();

    assert_eq!(result["rows"][0]["message"], "Level: PGY-2 → PGY-3");
    let member = get_member(&app, app.trainee.id).await;
    assert_eq!(json!([member["pgyLevel"], member["email"]]), json!([3, "ana.rivera@example.org"]));
}

#[actix_web::test]
async fn keeps_a_name_that_differs_only_in_its_apostrophe() {
    let app = TestApp::start().await;
    import_file(&app, ROSTER_PATH, CLEAN_ROSTER).await.expect_success();

    let response = preview_file(&app, ROSTER_PATH, build_roster("koneill,Kate O’Neill,,,")).await;

    assert_eq!(list_actions(response), ["unchanged"]);
}

#[actix_web::test]
async fn matches_by_email_without_a_username_column() {
    let app = TestApp::start().await;
    let file = "Name,Email,PGY\nAna Rivera,Ana.Rivera@example.org,3\nSam Okafor,sam@example.org,1";

    let response = import_file(&app, ROSTER_PATH, file).await;

    assert_eq!(list_actions(response), ["update", "create"]);
}

#[actix_web::test]
async fn keeps_the_email_of_an_activated_user() {
    let app = TestApp::start().await;
    let user = create_activated_user(&app, json!({})).await;
    let file = build_roster("sokafor,Samuel Okafor,other@example.org,trainee,1");

    import_file(&app, ROSTER_PATH, file).await.expect_success();

    assert_eq!(get_member(&app, user.id).await["email"], "sokafor@example.org");
}

#[actix_web::test]
async fn leaves_deactivated_people_and_other_programs_unchanged() {
    let app = TestApp::start().await;
    update_member(&app, app.peer.id, json!({ "isActive": false })).await.expect_success();
    let file = build_roster("paul.stone,Paul Stone,,nurse,\nli.wen,Li Wen,,trainee,3");

    let response = import_file(&app, ROSTER_PATH, file).await;

    assert_eq!(list_actions(response), ["unchanged"; 2]);
    assert_eq!(app.other_program_admin.get("/admin/users").await.status, 200);
}

#[actix_web::test]
async fn refuses_to_remove_the_last_administrator() {
    let app = TestApp::start().await;
    let cases = [("dana.brooks,Dana Brooks,,staff,", "Role", "needs an administrator")];

    assert_row_errors(&app, ROSTER_PATH, HEADER, &cases).await;
}

#[actix_web::test]
async fn returns_setup_codes_that_outlast_a_repeated_import() {
    let app = TestApp::start().await;
    let result = import_file(&app, ROSTER_PATH, CLEAN_ROSTER).await.expect_success();

    import_file(&app, ROSTER_PATH, CLEAN_ROSTER).await.expect_success();

    set_password(&app, &json!("jmunoz"), &result["rows"][1]["setupCode"]).await.expect_success();
}

#[actix_web::test]
async fn keeps_a_formula_as_text_in_the_setup_code_file() {
    let app = TestApp::start().await;

    let result =
        import_file(&app, ROSTER_PATH, build_roster("sam,=1+1,,nurse,")).await.expect_success();

    let setup_code = result["rows"][0]["setupCode"].as_str().unwrap();
    let last_line = result["setupCodesCsv"].as_str().unwrap().lines().last().unwrap();
    assert_eq!(last_line.replace('"', ""), format!("'=1+1,,lakeside,sam,{setup_code}"));
}

#[actix_web::test]
async fn audits_the_import_and_each_changed_user() {
    let app = TestApp::start().await;

    import_file(&app, ROSTER_PATH, build_roster("ana.rivera,,,,3")).await.expect_success();

    assert_eq!(app.list_audit_actions(app.program.id).await, ["import_roster"]);
    assert_eq!(app.list_audit_actions(app.trainee.id).await, ["update_user"]);
}
