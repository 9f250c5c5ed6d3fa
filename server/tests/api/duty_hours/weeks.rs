use precepta_server::users::Role;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::TestApp;

fn summarize_weeks(weeks: Vec<Value>) -> Value {
    weeks
        .iter()
        .map(|week| json!([week["userName"], week["weekStart"], week["totalHours"]]))
        .collect()
}

#[actix_web::test]
async fn groups_entries_by_person_and_local_week_across_pages() {
    let (app, _) = start_with_entry().await;
    let sunday_night = get_fixed_instant(6 * 24 + 16);
    log_entry(&app.trainee, sunday_night, 4).await;
    log_entry(&app.trainee, get_fixed_instant(8 * 24), 5).await;
    log_entry(&app.peer, get_fixed_instant(8 * 24), 6).await;

    let weeks = app.admin.list_by_cursor("/admin/duty-weeks").await;

    let expected = json!([
        ["Ana Rivera", "2026-08-10", 5.0],
        ["Ana Rivera", "2026-08-03", 12.0],
        ["Li Wen", "2026-08-10", 6.0],
    ]);
    assert_eq!(summarize_weeks(weeks), expected);
}

#[actix_web::test]
async fn leaves_a_verified_week_out_of_the_pending_weeks() {
    let (app, entry) = start_with_entry().await;
    log_entry(&app.peer, get_fixed_instant(0), 6).await;
    verify_entries(&app.admin, &[&entry]).await.expect_success();

    let weeks = app.admin.get("/admin/duty-weeks?status=pending").await.expect_items();

    assert_eq!(summarize_weeks(weeks), json!([["Li Wen", "2026-08-03", 6.0]]));
}

#[actix_web::test]
async fn leaves_out_the_administrators_own_weeks() {
    let app = TestApp::start().await;
    let chief = app.program.add_user("Chief Resident", &[Role::Trainee, Role::Admin]).await;

    log_entry(&chief, get_fixed_instant(0), 8).await;

    assert!(chief.get("/admin/duty-weeks").await.expect_items().is_empty());
}
