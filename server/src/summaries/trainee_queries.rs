use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Pool;
use crate::date_ranges::TimeBounds;
use crate::time_zones::get_local_date;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DutyTotals {
    shift_count: i64,
    hours: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuizScore {
    /// The attempt's id.
    id: Uuid,
    title: String,
    /// From 0 to 100.
    score: f64,
    submitted_at: DateTime<Utc>,
}

/// Returns the first date on which the user had an account, a duty entry or a visible evaluation.
pub async fn get_first_record_date(
    pool: &Pool,
    user_id: Uuid,
    time_zone: Tz,
) -> sqlx::Result<NaiveDate> {
    let first = sqlx::query!(
        r#"SELECT least(created_at, (SELECT min(start_at) FROM duty_entries WHERE user_id = $1)) AS "instant!",
                  (SELECT min(observed_on) FROM evaluations
                   WHERE subject_id = $1 AND NOT is_anonymous
                     AND status IN ('submitted', 'signed', 'acknowledged')
                  ) AS observed_on
           FROM users
           WHERE id = $1"#,
        user_id
    )
    .fetch_one(pool)
    .await?;
    Ok(get_local_date(first.instant, time_zone).min(first.observed_on.unwrap_or(NaiveDate::MAX)))
}

/// Sums the unrejected entries that start within `bounds`.
pub async fn load_duty_totals(
    pool: &Pool,
    user_id: Uuid,
    bounds: TimeBounds,
) -> sqlx::Result<DutyTotals> {
    sqlx::query_as!(
        DutyTotals,
        r#"SELECT count(*) AS "shift_count!",
                  coalesce(date_part('epoch', sum(end_at - start_at)), 0)
                      / date_part('epoch', interval '1 hour') AS "hours!"
           FROM duty_entries
           WHERE user_id = $1 AND start_at >= $2 AND start_at < $3 AND status <> 'rejected'"#,
        user_id,
        bounds.start,
        bounds.end
    )
    .fetch_one(pool)
    .await
}

/// Newest first.
pub async fn list_quiz_scores(
    pool: &Pool,
    user_id: Uuid,
    bounds: TimeBounds,
) -> sqlx::Result<Vec<QuizScore>> {
    sqlx::query_as!(
        QuizScore,
        r#"SELECT id, title, score AS "score!", submitted_at AS "submitted_at!"
           FROM quiz_attempts
           WHERE user_id = $1 AND submitted_at >= $2 AND submitted_at < $3
           ORDER BY submitted_at DESC"#,
        user_id,
        bounds.start,
        bounds.end
    )
    .fetch_all(pool)
    .await
}
