use crate::database::Pool;

const NOTIFICATION_RETENTION_DAYS: i32 = 90;

/// Each table has its own statement, so that no locks are held on two tables at once.
pub async fn delete_expired_rows(pool: &Pool) -> sqlx::Result<()> {
    let statements = [
        sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM setup_codes WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM throttle_counters WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM mail_outbox WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM manual_reminders WHERE expires_at <= now()"),
        sqlx::query!(
            "DELETE FROM notifications WHERE created_at <= now() - make_interval(days => $1)",
            NOTIFICATION_RETENTION_DAYS
        ),
    ];

    for statement in statements {
        statement.execute(pool).await?;
    }
    Ok(())
}
