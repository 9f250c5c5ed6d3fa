use sqlx::PgConnection;
use uuid::Uuid;

use crate::config::Config;

pub struct Recipient {
    pub id: Uuid,
    pub display_name: String,
    pub username: String,
    pub program_name: String,
    pub institution_code: String,
}

/// Lists those of `user_ids` whom mail can reach: active users with an address, if `SMTP_URL` is set.
pub async fn list_recipients(
    connection: &mut PgConnection,
    config: &Config,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<Recipient>> {
    if config.smtp_url.is_none() {
        return Ok(Vec::new());
    }

    sqlx::query_as!(
        Recipient,
        "SELECT users.id, users.display_name, users.username, programs.name AS program_name,
                institutions.code AS institution_code
         FROM users
         JOIN programs ON programs.id = users.program_id
         JOIN institutions ON institutions.id = users.institution_id
         WHERE users.id = ANY($1) AND users.is_active AND users.email IS NOT NULL",
        user_ids
    )
    .fetch_all(connection)
    .await
}
