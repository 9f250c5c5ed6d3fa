use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::check_in_window::{CHECK_IN_DURATION_AFTER_START, CheckInWindow};
use super::models::{Conference, ManagedConference};
use super::rates::{self, RatedConference};
use crate::auth::{AdminUser, CurrentUser};
use crate::error::{ApiError, ApiResult};
use crate::evaluations::EvaluationStatus;
use crate::pagination::{InstantKey, PageRequest};

/// Returns those of the conferences that belong to the user's institution, in the order of the ids.
pub async fn find_conferences(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    conference_ids: &[Uuid],
) -> sqlx::Result<Vec<Conference>> {
    sqlx::query!(
        r#"SELECT conferences.id, conferences.program_id, programs.name AS program_name,
                  programs.time_zone, series_id, conferences.title, topic, speaker, location,
                  start_at, end_at, cme_template_id, cme_credit_hours, is_cancelled,
                  ARRAY(
                      SELECT documents.id
                      FROM documents
                      WHERE documents.conference_id = conferences.id
                      ORDER BY documents.created_at
                  ) AS "handout_ids!",
                  attendance.recorded_at AS "attended_at?", evaluations.id AS "cme_evaluation_id?",
                  evaluations.status AS "cme_evaluation_status?: EvaluationStatus"
           FROM conferences
           JOIN programs ON programs.id = conferences.program_id
           LEFT JOIN attendance ON attendance.conference_id = conferences.id AND attendance.user_id = $2
           LEFT JOIN evaluations ON evaluations.conference_id = attendance.conference_id
                                AND evaluations.evaluator_id = $2 AND evaluations.status <> 'voided'
           WHERE conferences.id = ANY($1) AND conferences.institution_id = $3
           ORDER BY array_position($1, conferences.id)"#,
        conference_ids,
        user.id,
        user.institution_id
    )
    .map(|row| Conference {
        id: row.id,
        program_id: row.program_id,
        program_name: row.program_name,
        time_zone: row.time_zone,
        series_id: row.series_id,
        title: row.title,
        topic: row.topic,
        speaker: row.speaker,
        location: row.location,
        start: row.start_at,
        end: row.end_at,
        check_in_window: CheckInWindow::from_start(row.start_at),
        cme_template_id: row.cme_template_id,
        cme_credit_hours: row.cme_credit_hours,
        is_cancelled: row.is_cancelled,
        handout_ids: row.handout_ids,
        attended_at: row.attended_at,
        cme_evaluation_id: row.cme_evaluation_id,
        cme_evaluation_status: row.cme_evaluation_status,
    })
    .fetch_all(executor)
    .await
}

pub async fn load_conference(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    conference_id: Uuid,
) -> ApiResult<Conference> {
    find_conferences(executor, user, &[conference_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("conference", conference_id))
}

/// Loads a conference of the administrator's program. Check-ins wait until the transaction ends.
pub async fn lock_conference(
    connection: &mut PgConnection,
    admin: &AdminUser,
    conference_id: Uuid,
) -> ApiResult<Conference> {
    sqlx::query_scalar!(
        "SELECT id
         FROM conferences
         WHERE id = $1 AND program_id = $2
         FOR UPDATE",
        conference_id,
        admin.program_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("conference", conference_id))?;

    load_conference(connection, admin, conference_id).await
}

/// Locks the later conferences of the series that are not cancelled.
pub async fn lock_following_conferences(
    connection: &mut PgConnection,
    admin: &AdminUser,
    conference: &Conference,
) -> sqlx::Result<Vec<Conference>> {
    let conference_ids = sqlx::query_scalar!(
        "SELECT id
         FROM conferences
         WHERE program_id = $1 AND series_id = $2 AND start_at > $3 AND NOT is_cancelled
         ORDER BY start_at, id
         FOR UPDATE",
        conference.program_id,
        conference.series_id,
        conference.start
    )
    .fetch_all(&mut *connection)
    .await?;

    find_conferences(connection, admin, &conference_ids).await
}

/// Returns those of the conferences that belong to the administrator's program.
pub async fn find_managed_conferences(
    connection: &mut PgConnection,
    admin: &AdminUser,
    conference_ids: &[Uuid],
) -> sqlx::Result<Vec<ManagedConference>> {
    let rows = sqlx::query!(
        r#"SELECT id, code, qr_token, created_at,
                  ARRAY(
                      SELECT user_id FROM attendance WHERE conference_id = conferences.id AND user_id <> $3
                  ) AS "attendee_ids!"
           FROM conferences
           WHERE id = ANY($1) AND program_id = $2"#,
        conference_ids,
        admin.program_id,
        admin.id
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut rows_by_id: HashMap<_, _> = rows.into_iter().map(|row| (row.id, row)).collect();

    let conferences = find_conferences(&mut *connection, admin, conference_ids).await?;
    let trainees = rates::list_other_trainees(connection, admin).await?;

    let managed_conferences = conferences.into_iter().filter_map(|conference| {
        let row = rows_by_id.remove(&conference.id)?;
        let rated_conference = RatedConference {
            id: conference.id,
            start_at: conference.start,
            end_at: conference.end,
            created_at: row.created_at,
            is_cancelled: conference.is_cancelled,
        };
        let counts =
            rates::count_conference_attendance(&rated_conference, &trainees, &row.attendee_ids);
        Some(ManagedConference {
            conference,
            code: row.code,
            qr_token: row.qr_token,
            attendee_count: row.attendee_ids.len() as i64,
            attended_trainee_count: counts.attended_count,
            expected_trainee_count: counts.expected_count,
        })
    });
    Ok(managed_conferences.collect())
}

pub async fn load_managed_conference(
    connection: &mut PgConnection,
    admin: &AdminUser,
    conference_id: Uuid,
) -> ApiResult<ManagedConference> {
    find_managed_conferences(connection, admin, &[conference_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("conference", conference_id))
}

/// Lists the conferences that are not over at `instant` or still open for check-in, earliest first.
pub async fn list_upcoming_keys(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    instant: DateTime<Utc>,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<InstantKey>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query!(
        "SELECT start_at, id
         FROM conferences
         WHERE program_id = $1 AND (end_at > $2 OR start_at >= $3)
           AND ($4::timestamptz IS NULL OR (start_at, id) > ($4, $5))
         ORDER BY start_at, id
         LIMIT $6",
        program_id,
        instant,
        instant - CHECK_IN_DURATION_AFTER_START,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .map(|row| (row.start_at, row.id))
    .fetch_all(executor)
    .await
}

pub async fn list_keys_latest_first(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    max_start: Option<DateTime<Utc>>,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<InstantKey>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query!(
        "SELECT start_at, id
         FROM conferences
         WHERE program_id = $1 AND start_at <= coalesce($2::timestamptz, 'infinity')
           AND ($3::timestamptz IS NULL OR (start_at, id) < ($3, $4))
         ORDER BY start_at DESC, id DESC
         LIMIT $5",
        program_id,
        max_start,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .map(|row| (row.start_at, row.id))
    .fetch_all(executor)
    .await
}
