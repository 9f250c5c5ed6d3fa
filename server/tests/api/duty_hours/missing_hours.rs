use itertools::Itertools;

use super::fixtures::*;
use crate::support::{TestApp, parse_id};

#[actix_web::test]
async fn lists_the_trainees_without_hours_in_the_last_seven_days() {
    let app = TestApp::start().await;
    log_entry(&app.trainee, get_relative_instant(-5, 7), 8).await;
    let old_entry = log_entry(&app.peer, get_relative_instant(-9, 7), 8).await;

    let trainees = app.admin.get("/admin/missing-duty-hours").await.expect_items();

    assert_eq!(trainees.iter().map(parse_id).collect_vec(), [app.peer.id]);
    assert_eq!(trainees[0]["lastEntryEnd"], old_entry["end"]);
}
