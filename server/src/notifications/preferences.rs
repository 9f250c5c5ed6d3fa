//! Which categories a user gets, and on which devices.

use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::NotificationCategory;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationToggles {
    evaluations: bool,
    cme: bool,
    procedures: bool,
    patient_logs: bool,
    messages: bool,
    pd_inbox: bool,
    learning: bool,
}

impl NotificationToggles {
    fn from_muted_categories(muted_categories: &[NotificationCategory]) -> Self {
        let is_on = |category| !muted_categories.contains(&category);
        Self {
            evaluations: is_on(NotificationCategory::Evaluations),
            cme: is_on(NotificationCategory::Cme),
            procedures: is_on(NotificationCategory::Procedures),
            patient_logs: is_on(NotificationCategory::PatientLogs),
            messages: is_on(NotificationCategory::Messages),
            pd_inbox: is_on(NotificationCategory::PdInbox),
            learning: is_on(NotificationCategory::Learning),
        }
    }

    fn list_muted_categories(&self) -> Vec<NotificationCategory> {
        [
            (NotificationCategory::Evaluations, self.evaluations),
            (NotificationCategory::Cme, self.cme),
            (NotificationCategory::Procedures, self.procedures),
            (NotificationCategory::PatientLogs, self.patient_logs),
            (NotificationCategory::Messages, self.messages),
            (NotificationCategory::PdInbox, self.pd_inbox),
            (NotificationCategory::Learning, self.learning),
        ]
        .into_iter()
        .filter_map(|(category, is_on)| (!is_on).then_some(category))
        .collect()
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    user_id: Uuid,
    #[serde(flatten)]
    toggles: NotificationToggles,
    device_tokens: Vec<String>,
}

pub async fn get_preferences(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<NotificationPreferences> {
    let row = sqlx::query!(
        r#"SELECT ARRAY(SELECT category FROM muted_notification_categories WHERE user_id = $1)
                      AS "muted_categories!: Vec<NotificationCategory>",
                  ARRAY(SELECT token
                        FROM device_tokens
                        JOIN sessions ON sessions.id = session_id
                        WHERE sessions.user_id = $1 AND sessions.expires_at > now()
                        ORDER BY token) AS "device_tokens!""#,
        user_id
    )
    .fetch_one(executor)
    .await?;

    Ok(NotificationPreferences {
        user_id,
        toggles: NotificationToggles::from_muted_categories(&row.muted_categories),
        device_tokens: row.device_tokens,
    })
}

pub async fn save_toggles(
    connection: &mut PgConnection,
    user_id: Uuid,
    toggles: &NotificationToggles,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH unmuted AS (
             DELETE FROM muted_notification_categories
             WHERE user_id = $1 AND category <> ALL($2)
         )
         INSERT INTO muted_notification_categories (user_id, category)
         SELECT $1, unnest($2::notification_category[])
         ON CONFLICT (user_id, category) DO NOTHING",
        user_id,
        toggles.list_muted_categories() as Vec<NotificationCategory>
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Takes `token` from any other session: after an offline sign-out, the previous user's remains.
pub async fn save_device_token(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
    token: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH released AS (
             DELETE FROM device_tokens
             WHERE token = $2 AND session_id <> $1
         )
         INSERT INTO device_tokens (session_id, token)
         SELECT id, $2
         FROM sessions
         WHERE id = $1
         FOR KEY SHARE
         ON CONFLICT (session_id) DO UPDATE
         SET token = excluded.token",
        session_id,
        token
    )
    .execute(executor)
    .await?;
    Ok(())
}
