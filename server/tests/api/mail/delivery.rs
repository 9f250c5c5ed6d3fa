use precepta_server::auth::setup_codes::issue_setup_code;

use super::fixtures::*;
use crate::support::wait_until_true;

#[actix_web::test]
async fn sends_a_mail_after_the_smtp_server_was_down() {
    let (app, stopped_server) = start_app_with_stopped_mail().await;
    request_password_reset(&app, "ana.rivera").await;
    wait_until_true(&app, "SELECT attempt_count > 0 FROM mail_outbox").await;

    let smtp_server = stopped_server.start();

    assert_eq!(smtp_server.receive_mail().await.recipients, ["ana.rivera@example.org"]);
}

#[actix_web::test]
async fn keeps_no_copy_of_a_sent_setup_code() {
    let (app, smtp_server) = start_app_with_mail().await;
    request_password_reset(&app, "ana.rivera").await;

    smtp_server.receive_mail().await;

    wait_until_true(&app, "SELECT count(*) = 0 FROM mail_outbox").await;
}

#[actix_web::test]
async fn discards_an_unsent_mail_whose_code_was_replaced() {
    let (app, _smtp_server) = start_app_with_stopped_mail().await;
    request_password_reset(&app, "ana.rivera").await;

    issue_setup_code(&mut app.pool.acquire().await.unwrap(), app.trainee.id).await.unwrap();

    wait_until_true(&app, "SELECT count(*) = 0 FROM mail_outbox").await;
}

#[actix_web::test]
async fn keeps_user_text_out_of_headers_and_markup() {
    let (app, smtp_server) = start_app_with_mail().await;
    app.execute_sql(
        r"UPDATE users SET display_name = E'Ana\r\nBcc: eve@example.org\r\n.\r\n<b>Rivera</b>'",
    )
    .await;

    request_password_reset(&app, "ana.rivera").await;

    let mail = smtp_server.receive_mail().await;
    assert_eq!(mail.recipients, ["ana.rivera@example.org"]);
    assert!(!mail.headers.contains("eve@"), "{}", mail.headers);
    assert!(mail.headers.contains("Content-Type: text/plain"), "{}", mail.headers);
    assert_eq!(mail.body.lines().next(), Some("Hello Ana Bcc: eve@example.org . <b>Rivera</b>,"));
}
