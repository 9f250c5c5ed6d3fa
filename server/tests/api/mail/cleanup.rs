use precepta_server::jobs::cleanup::delete_expired_rows;

use super::fixtures::*;

#[actix_web::test]
async fn removes_expired_sessions_codes_and_mails_and_keeps_the_others() {
    let (app, _smtp_server) = start_app_with_stopped_mail().await;
    request_password_reset(&app, "ana.rivera").await;
    request_password_reset(&app, "li.wen").await;
    app.execute_sql(
        "WITH kept AS (SELECT id FROM users WHERE username = 'li.wen'),
              codes AS (UPDATE setup_codes SET expires_at = now() WHERE user_id <> (TABLE kept)),
              mails AS (UPDATE mail_outbox SET expires_at = now() WHERE user_id <> (TABLE kept))
         UPDATE sessions SET expires_at = now() WHERE user_id <> (TABLE kept)",
    )
    .await;

    delete_expired_rows(&app.database.create_pool(1)).await.unwrap();

    let owner_ids: Vec<uuid::Uuid> = sqlx::query_scalar(
        "SELECT user_id FROM sessions
         UNION ALL SELECT user_id FROM setup_codes
         UNION ALL SELECT user_id FROM mail_outbox",
    )
    .fetch_all(&app.pool)
    .await
    .unwrap();
    assert_eq!(owner_ids, [app.peer.id; 3]);
}
