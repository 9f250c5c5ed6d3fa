//! Loads the input of the rules.

use std::cmp::Reverse;
use std::collections::HashMap;
use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use itertools::{Itertools, izip};
use sqlx::PgConnection;
use uuid::Uuid;

use super::rules::{DutyHistory, DutyRules, Shift, ShiftType};
use crate::auth::CurrentUser;

#[derive(Clone, Copy)]
pub enum HistorySpan {
    Full,
    /// Only the shifts that can share an averaging window with today, and one window before those.
    Recent,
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
    span: HistorySpan,
) -> sqlx::Result<Vec<DutyHistory>> {
    let rules = load_rules(connection, caller.program_id).await?;
    let mut leave_by_user = sqlx::query!(
        "SELECT user_id, start_date, end_date
         FROM leave_periods
         WHERE user_id = ANY($1)",
        user_ids
    )
    .map(|row| (row.user_id, row.start_date..=row.end_date))
    .fetch_all(&mut *connection)
    .await?
    .into_iter()
    .into_group_map();

    let cutoffs = user_ids.iter().map(|user_id| match span {
        HistorySpan::Full => None,
        HistorySpan::Recent => {
            let leave_periods = leave_by_user.get(user_id).map(Vec::as_slice).unwrap_or_default();
            Some(get_recent_cutoff(rules.get_window_length(), leave_periods, Utc::now()))
        }
    });
    let mut shifts_by_user =
        load_shifts_by_user(connection, user_ids, &cutoffs.collect_vec()).await?;

    let histories = user_ids.iter().map(|user_id| DutyHistory {
        shifts: shifts_by_user.remove(user_id).unwrap_or_default(),
        leave_periods: leave_by_user.remove(user_id).unwrap_or_default(),
        rules,
        time_zone: caller.time_zone,
    });
    Ok(histories.collect())
}

/// Like `load_histories`, for the full history of one id.
pub async fn load_history(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    user_id: Uuid,
) -> sqlx::Result<DutyHistory> {
    Ok(load_histories(connection, caller, &[user_id], HistorySpan::Full).await?.remove(0))
}

/// Goes back two windows from `now`. Leave does not count, because a window can skip it.
fn get_recent_cutoff(
    window_length: usize,
    leave_periods: &[RangeInclusive<NaiveDate>],
    now: DateTime<Utc>,
) -> DateTime<Utc> {
    let mut cutoff = now - TimeDelta::days(2 * window_length as i64);
    let mut last_uncounted_date = now.date_naive();
    for period in leave_periods.iter().sorted_by_key(|period| Reverse(*period.end())) {
        let end_date = last_uncounted_date.min(*period.end());
        if end_date >= cutoff.date_naive().max(*period.start()) {
            last_uncounted_date = *period.start() - TimeDelta::days(1);
            cutoff -= end_date - last_uncounted_date;
        }
    }
    cutoff
}

/// Of the shifts of `user_ids[index]` that start before `cutoffs[index]`, only the last is loaded:
/// free days are counted from its end. A user's shifts are one row of arrays, because sending a row
/// for each costs more than reading them.
async fn load_shifts_by_user(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    cutoffs: &[Option<DateTime<Utc>>],
) -> sqlx::Result<HashMap<Uuid, Vec<Shift>>> {
    let entries = sqlx::query!(
        r#"SELECT owner.id AS "user_id!", starts AS "starts!", ends AS "ends!",
                  shift_types AS "shift_types!: Vec<ShiftType>",
                  pgy_levels AS "pgy_levels!: Vec<Option<i32>>"
           FROM unnest($1::uuid[], $2::timestamptz[]) AS owner (id, cutoff)
           JOIN LATERAL (
               SELECT array_agg(start_at) AS starts, array_agg(end_at) AS ends,
                      array_agg(shift_type) AS shift_types, array_agg(pgy_level) AS pgy_levels
               FROM duty_entries
               WHERE user_id = owner.id AND status <> 'rejected'
                 AND start_at >= (
                     SELECT coalesce(max(start_at), '-infinity')
                     FROM duty_entries
                     WHERE user_id = owner.id AND status <> 'rejected' AND start_at < cutoff
                 )
           ) AS shifts ON starts IS NOT NULL"#,
        user_ids,
        cutoffs as _
    )
    .map(|row| {
        let shifts = izip!(row.starts, row.ends, row.shift_types, row.pgy_levels)
            .map(|(start, end, shift_type, pgy_level)| Shift { start, end, shift_type, pgy_level });
        (row.user_id, shifts.collect())
    })
    .fetch_all(connection)
    .await?;
    Ok(HashMap::from_iter(entries))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_cutoff_date(leave_dates: &[(&str, &str)]) -> String {
        let periods =
            leave_dates.iter().map(|(start, end)| start.parse().unwrap()..=end.parse().unwrap());
        let now = "2027-03-29T12:00:00Z".parse().unwrap();
        get_recent_cutoff(7, &periods.collect_vec(), now).date_naive().to_string()
    }

    #[test]
    fn ignores_leave_before_the_cutoff_and_after_today() {
        let leave_dates = [("2027-01-01", "2027-01-31"), ("2027-04-01", "2027-04-30")];

        assert_eq!(get_cutoff_date(&leave_dates), "2027-03-15");
    }

    #[test]
    fn moves_the_cutoff_back_by_all_leave_that_it_reaches() {
        let leave_dates = [("2027-03-03", "2027-03-09"), ("2027-03-20", "2027-03-26")];

        assert_eq!(get_cutoff_date(&leave_dates), "2027-03-01");
    }
}
