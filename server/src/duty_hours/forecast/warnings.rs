//! Loads the histories and schedules of trainees, and collects the warnings of their projections.

use chrono::{TimeDelta, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{ForecastWarning, ScheduledShift};
use super::{projection, queries};
use crate::auth::CurrentUser;
use crate::duty_hours::history::{HistorySpan, load_histories};
use crate::duty_hours::rules::Finding;
use crate::users::Role;
use crate::users::directory::{Person, find_people};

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
pub async fn forecast_schedule(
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
    let get_baseline =
        |trainee: &Person| baseline_by_user.get(&trainee.id).map(Vec::as_slice).unwrap_or_default();
    let added_by_user = added_shifts.into_iter().into_group_map_by(|shift| shift.user_id);

    let user_ids = added_by_user.keys().copied().collect_vec();
    let mut trainees = find_people(&mut *connection, caller, &user_ids).await?;
    trainees
        .retain(|person| person.program_id == caller.program_id && person.has_role(Role::Trainee));

    let recent_histories =
        load_histories(connection, caller, &list_ids(&trainees), HistorySpan::Recent).await?;
    let mut warnings = Vec::new();
    let mut undecided_trainees = Vec::new();
    for (trainee, history) in trainees.into_iter().zip(recent_histories) {
        let shifts = &added_by_user[&trainee.id];
        match projection::project_recent_findings(history, get_baseline(&trainee), shifts) {
            Some(findings) => warnings.extend(convert_findings(&trainee, findings)),
            None => undecided_trainees.push(trainee),
        }
    }

    let full_histories =
        load_histories(connection, caller, &list_ids(&undecided_trainees), HistorySpan::Full)
            .await?;
    for (trainee, history) in undecided_trainees.iter().zip(full_histories) {
        let shifts = &added_by_user[&trainee.id];
        let findings = projection::project_findings(history, get_baseline(trainee), shifts);
        warnings.extend(convert_findings(trainee, findings));
    }
    warnings.sort_by_key(|warning| warning.shift.start);
    Ok(warnings)
}

fn convert_findings(
    trainee: &Person,
    findings: Vec<(Finding, ScheduledShift)>,
) -> impl Iterator<Item = ForecastWarning> {
    findings.into_iter().map(|(finding, shift)| ForecastWarning::new(trainee, finding, shift))
}

fn list_ids(people: &[Person]) -> Vec<Uuid> {
    people.iter().map(|person| person.id).collect()
}
