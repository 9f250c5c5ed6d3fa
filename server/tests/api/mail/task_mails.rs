use serde_json::json;

use super::fixtures::*;
use crate::evaluations::fixtures::assign_evaluation;
use crate::messages::fixtures::build_thread_body;
use crate::notifications::fixtures::{TestClock, save_preferences};
use crate::support::wait_until_true;

#[actix_web::test]
async fn mails_a_digest_of_what_is_due_and_unread() {
    let (app, smtp_server) = start_app_with_mail().await;
    let clock = TestClock::start(&app).await;
    clock.assign_evaluation(3, json!({})).await;
    app.admin.post("/admin/threads", build_thread_body(&[&app.faculty])).await.expect_success();

    clock.run_daily_job(2, 7).await;

    let mail = smtp_server.receive_mail().await;
    let expected_start = "Hello Omar Haddad,\n\n\
        To do:\n- Evaluation due tomorrow: Wards rotation · Ana Rivera\n\n\
        Unread:\n- Message from Dana Brooks: Retreat\n\n";
    assert!(mail.body.starts_with(expected_start), "{}", mail.body);
}

#[actix_web::test]
async fn queues_no_digest_for_a_category_that_is_off() {
    let (app, _smtp_server) = start_app_with_stopped_mail().await;
    let clock = TestClock::start(&app).await;
    save_preferences(&app.faculty, json!({ "evaluations": false })).await;
    clock.assign_evaluation(2, json!({})).await;

    clock.run_daily_job(2, 7).await;

    wait_until_true(&app, "SELECT count(*) = 0 FROM mail_outbox").await;
}

#[actix_web::test]
async fn mails_an_administrators_reminder() {
    let (app, smtp_server) = start_app_with_mail().await;
    assign_evaluation(&app).await;

    app.admin.post("/admin/reminders", json!({})).await.expect_success();

    let mail = smtp_server.receive_mail().await;
    assert!(mail.body.contains("Dana Brooks asks you to complete:\n- Evaluation"), "{}", mail.body);
}
