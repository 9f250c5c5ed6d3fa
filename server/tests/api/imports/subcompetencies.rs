use serde_json::json;

use super::fixtures::*;
use crate::support::TestApp;

const FILE: &str = "Code,Title,Competency,Level 2\nPC1,History,Patient care,\"Thorough,\nfocused\"\nMK1,Science,Knowledge,";

#[actix_web::test]
async fn stores_subcompetencies_in_file_order_with_their_levels() {
    let app = TestApp::start().await;

    import_file(&app, SUBCOMPETENCIES_PATH, FILE).await.expect_success();

    let items = app.admin.get("/admin/subcompetencies").await.expect_items();
    assert_eq!(items[0]["levelDescriptions"], json!(["", "Thorough,\nfocused", "", "", ""]));
    assert_eq!(items[1]["levelDescriptions"], json!([]));
}

#[actix_web::test]
async fn changes_nothing_for_the_same_file() {
    let app = TestApp::start().await;
    import_file(&app, SUBCOMPETENCIES_PATH, FILE).await.expect_success();

    let response = import_file(&app, SUBCOMPETENCIES_PATH, FILE).await;

    assert_eq!(list_actions(response), ["unchanged"; 2]);
}

#[actix_web::test]
async fn updates_by_code_and_keeps_the_levels_that_the_file_lacks() {
    let app = TestApp::start().await;

    for file in [FILE, "Code,Title,Competency\npc1,Interview,Patient care"] {
        import_file(&app, SUBCOMPETENCIES_PATH, file).await.expect_success();
    }

    let items = app.admin.get("/admin/subcompetencies").await.expect_items();
    assert_eq!(items[0]["title"], "Interview");
    assert_eq!(items[0]["levelDescriptions"][1], "Thorough,\nfocused");
}

#[actix_web::test]
async fn marks_the_rows_past_the_programs_limit() {
    let app = TestApp::start().await;
    let lines: String = (1..=201).map(|number| format!("\nS{number},Title,Knowledge")).collect();

    let response =
        preview_file(&app, SUBCOMPETENCIES_PATH, format!("Code,Title,Competency{lines}")).await;

    assert_eq!(list_actions(response)[199..], ["create", "error"]);
}
