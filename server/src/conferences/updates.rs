//! Writes to conferences. Callers have checked `rules`, and hold the lock of an existing row.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::requests::ConferenceDetails;
use crate::auth::AdminUser;
use crate::auth::secrets::{generate_code, generate_token};
use crate::validation::trim_optional_text;

const CODE_LENGTH: usize = 6;

/// Stores a conference with the duration of `details`, beginning at `start`.
pub async fn insert_conference(
    connection: &mut PgConnection,
    admin: &AdminUser,
    details: &ConferenceDetails,
    start: DateTime<Utc>,
    series_id: Option<Uuid>,
) -> sqlx::Result<Uuid> {
    // Repeats only if another conference of the institution has the generated code.
    loop {
        let conference_id = sqlx::query_scalar!(
            "INSERT INTO conferences (institution_id, program_id, series_id, title, topic, speaker,
                                      location, start_at, end_at, cme_template_id, cme_credit_hours,
                                      code, qr_token)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
             ON CONFLICT (institution_id, code) DO NOTHING
             RETURNING id",
            admin.institution_id,
            admin.program_id,
            series_id,
            details.title.trim(),
            trim_optional_text(details.topic.as_deref()),
            trim_optional_text(details.speaker.as_deref()),
            details.location.trim(),
            start,
            start + (details.end - details.start),
            details.cme_template_id,
            details.cme_credit_hours,
            generate_code(CODE_LENGTH),
            generate_token()
        )
        .fetch_optional(&mut *connection)
        .await?;

        if let Some(conference_id) = conference_id {
            return Ok(conference_id);
        }
    }
}

/// Sets what the conferences of a series have in common, and moves this one to `start`.
pub async fn set_shared_details(
    connection: &mut PgConnection,
    conference_id: Uuid,
    details: &ConferenceDetails,
    start: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conferences
         SET title = $2, location = $3, start_at = $4, end_at = $5,
             cme_template_id = $6, cme_credit_hours = $7
         WHERE id = $1",
        conference_id,
        details.title.trim(),
        details.location.trim(),
        start,
        start + (details.end - details.start),
        details.cme_template_id,
        details.cme_credit_hours
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_topic_and_speaker(
    connection: &mut PgConnection,
    conference_id: Uuid,
    details: &ConferenceDetails,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conferences
         SET topic = $2, speaker = $3
         WHERE id = $1",
        conference_id,
        trim_optional_text(details.topic.as_deref()),
        trim_optional_text(details.speaker.as_deref())
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_cancelled(
    connection: &mut PgConnection,
    conference_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conferences
         SET is_cancelled = true
         WHERE id = ANY($1)",
        conference_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
