//! The violations that scheduled clinic and call would cause. A forecast is never stored.

mod handlers;
mod models;
mod projection;
mod queries;

use chrono::{TimeDelta, Utc};
pub use handlers::configure_routes;
use itertools::Itertools;
pub use models::{ForecastWarning, ScheduledShift, ScheduledShiftKind};
use sqlx::PgConnection;
use uuid::Uuid;

use super::history::{HistorySpan, load_histories, load_history};
use super::rules::find_violations;
use crate::auth::CurrentUser;
use crate::users::Role;
use crate::users::directory::find_people;

const FORECAST_DURATION: TimeDelta = TimeDelta::days(28);

/// Returns the warnings that `proposed_shifts` would add to the stored schedule, however far ahead.
///
/// `excluded_entry_ids` are the schedule entries that the proposal replaces. Shifts that have
/// ended, and shifts of anyone but the trainees of the administrator's program, are ignored.
pub async fn forecast_proposed_shifts(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    proposed_shifts: &[ScheduledShift],
    excluded_entry_ids: &[Uuid],
) -> sqlx::Result<Vec<ForecastWarning>> {
    let now = Utc::now();
    let upcoming_shifts =
        proposed_shifts.iter().filter(|shift| shift.end > now).copied().collect_vec();
    let user_ids = upcoming_shifts.iter().map(|shift| shift.user_id).unique().collect_vec();

    let stored_shifts =
        queries::list_upcoming_shifts(connection, &user_ids, None, excluded_entry_ids).await?;
    build_warnings(connection, admin, stored_shifts, upcoming_shifts).await
}

/// Returns the warnings that the next 28 days of the stored schedule cause.
async fn forecast_schedule(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<ForecastWarning>> {
    let horizon = Utc::now() + FORECAST_DURATION;
    let shifts = queries::list_upcoming_shifts(connection, user_ids, Some(horizon), &[]).await?;
    build_warnings(connection, caller, Vec::new(), shifts).await
}

/// Compares each trainee's logged entries plus `baseline_shifts` with and without `added_shifts`.
/// The warnings are ordered by the start of their shift.
async fn build_warnings(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    baseline_shifts: Vec<ScheduledShift>,
    added_shifts: Vec<ScheduledShift>,
) -> sqlx::Result<Vec<ForecastWarning>> {
    if added_shifts.is_empty() {
        return Ok(Vec::new());
    }

    let baseline_by_user = baseline_shifts.into_iter().into_group_map_by(|shift| shift.user_id);
    let added_by_user = added_shifts.into_iter().into_group_map_by(|shift| shift.user_id);

    let user_ids = added_by_user.keys().copied().collect_vec();
    let mut trainees = find_people(&mut *connection, caller, &user_ids).await?;
    trainees
        .retain(|person| person.program_id == caller.program_id && person.has_role(Role::Trainee));
    let trainee_ids = trainees.iter().map(|trainee| trainee.id).collect_vec();
    let recent_histories =
        load_histories(connection, caller, &trainee_ids, HistorySpan::Recent).await?;

    let mut warnings = Vec::new();
    for (trainee, mut recent_history) in trainees.iter().zip(recent_histories) {
        let baseline = baseline_by_user.get(&trainee.id).map(Vec::as_slice).unwrap_or_default();
        let added = &added_by_user[&trainee.id];

        projection::add_shifts(&mut recent_history, baseline);
        projection::add_shifts(&mut recent_history, added);
        if find_violations(&recent_history).is_empty() {
            continue;
        }

        // Which of several overlapping windows is reported can depend on any earlier window.
        let mut history = load_history(connection, caller, trainee.id).await?;
        projection::add_shifts(&mut history, baseline);
        for (finding, shift) in projection::project_findings(history, added) {
            warnings.push(ForecastWarning::new(trainee, finding, shift));
        }
    }
    warnings.sort_by_key(|warning| warning.shift.start);
    Ok(warnings)
}
