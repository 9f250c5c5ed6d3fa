//! Loads the input of the rules, and locks it against concurrent changes.

use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::rules::{DutyHistory, DutyRules, Shift, ShiftType};
use crate::auth::CurrentUser;

/// Serializes the changes to one user's entries, leave and violations until the transaction ends.
pub async fn lock_user_history(
    connection: &mut PgConnection,
    program_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT
         FROM pg_advisory_xact_lock_shared(hashtextextended('duty_hours:' || $1::uuid, 0)),
              pg_advisory_xact_lock(hashtextextended('duty_hours:' || $2::uuid, 0))",
        program_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Excludes `lock_user_history` for every member of the program until the transaction ends.
pub async fn lock_program_histories(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT
         FROM pg_advisory_xact_lock(hashtextextended('duty_hours:' || $1::uuid, 0))",
        program_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_rules(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<DutyRules> {
    sqlx::query_as!(
        DutyRules,
        "SELECT max_weekly_avg, avg_weeks, max_shift_hours, min_rest_hours, days_off_per_7,
                min_post_call_rest_hours, call_interval_nights, is_intern_moonlighting_allowed
         FROM programs
         WHERE id = $1",
        program_id
    )
    .fetch_one(connection)
    .await
}

/// Returns one history for each of `user_ids`, in their order. They must be distinct members of
/// the caller's program.
pub async fn load_histories(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<DutyHistory>> {
    let rules = load_rules(connection, caller.program_id).await?;
    let mut shifts_by_user = list_shifts(connection, user_ids).await?.into_iter().into_group_map();
    let mut leave_by_user = sqlx::query!(
        "SELECT user_id, start_date, end_date
         FROM leave_periods
         WHERE user_id = ANY($1)",
        user_ids
    )
    .map(|row| (row.user_id, row.start_date..=row.end_date))
    .fetch_all(connection)
    .await?
    .into_iter()
    .into_group_map();

    let histories = user_ids.iter().map(|user_id| DutyHistory {
        shifts: shifts_by_user.remove(user_id).unwrap_or_default(),
        leave_periods: leave_by_user.remove(user_id).unwrap_or_default(),
        rules,
        time_zone: caller.time_zone,
    });
    Ok(histories.collect())
}

/// Like `load_histories`, for one id.
pub async fn load_history(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    user_id: Uuid,
) -> sqlx::Result<DutyHistory> {
    Ok(load_histories(connection, caller, &[user_id]).await?.remove(0))
}

async fn list_shifts(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<(Uuid, Shift)>> {
    sqlx::query!(
        r#"SELECT user_id, start_at, end_at, shift_type AS "shift_type: ShiftType", pgy_level
           FROM duty_entries
           WHERE user_id = ANY($1) AND status <> 'rejected'"#,
        user_ids
    )
    .map(|row| {
        let shift = Shift {
            start: row.start_at,
            end: row.end_at,
            shift_type: row.shift_type,
            pgy_level: row.pgy_level,
        };
        (row.user_id, shift)
    })
    .fetch_all(connection)
    .await
}
