use std::collections::HashMap;

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::rows::{DATE_COLUMNS, Entry, EntryParser, TITLE, get_kind_label};
use crate::auth::CurrentUser;
use crate::duty_hours::{
    ForecastWarning, ScheduledShift, ScheduledShiftKind, forecast_proposed_shifts,
};
use crate::error::ApiResult;
use crate::imports::models::{ImportAction, ImportPeriod, ImportResult, ImportRow};
use crate::imports::people::UserIndex;
use crate::imports::plan::{DETAIL_SEPARATOR, DuplicateDetector, Plan};
use crate::imports::reader::Table;
use crate::imports::values::date_times::resolve_date_order;
use crate::imports::values::dates::DateOrder;
use crate::imports::values::text::build_title_key;
use crate::schedules::{ScheduleKind, get_rotation_instants};
use crate::time_zones::get_local_date;

pub struct SchedulePlan {
    pub entries: Plan<Entry>,
    pub deletions: Vec<(ImportRow, Entry)>,
    warnings: Vec<ForecastWarning>,
}

impl From<SchedulePlan> for ImportResult {
    fn from(plan: SchedulePlan) -> Self {
        let deletions = plan.deletions.into_iter().map(|(import_row, _)| import_row).collect();
        Self { deletions, warnings: plan.warnings, ..plan.entries.into() }
    }
}

pub async fn plan_import(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    table: &Table,
    date_order: Option<DateOrder>,
    is_replacing: bool,
) -> ApiResult<SchedulePlan> {
    let date_order = resolve_date_order(table, &DATE_COLUMNS, date_order)?;
    let parser = EntryParser { table, date_order, time_zone: admin.time_zone };
    let user_index = UserIndex::load(connection, admin.institution_id).await?;
    let parsed_entries = (table.rows.iter())
        .map(|row| parser.parse_entry(row, user_index.resolve_row_user(row)?.0.id))
        .collect_vec();

    let time_range = find_time_range(parsed_entries.iter().flatten(), admin.time_zone);
    let stored_entries = list_entries(connection, admin.program_id, time_range).await?;
    let mut unmatched_entries: HashMap<_, _> =
        stored_entries.into_iter().map(|entry| (entry.build_key(), entry)).collect();
    let mut rotation_names = load_rotation_names(connection, admin.program_id).await?;
    let mut duplicates = DuplicateDetector::new(table);

    let entries = Plan::from_inputs(table, parsed_entries, |row, entry| {
        let mut entry = entry?;
        let is_new_rotation = resolve_rotation_name(&mut entry, &mut rotation_names);
        let mut import_row = describe_entry(&entry, ImportAction::Create, &user_index);
        let key = entry.build_key();

        let stored_entry = unmatched_entries.remove(&key);
        if let Some(row_number) = duplicates.find_earlier_row(row, TITLE, key, &entry.location)? {
            import_row = import_row.into_duplicate(row_number);
        } else if let Some(stored_entry) = stored_entry {
            let is_moved = entry.location.is_some() && entry.location != stored_entry.location;
            import_row.action =
                if is_moved { ImportAction::Update } else { ImportAction::Unchanged };
            entry.id = stored_entry.id;
        } else if is_new_rotation {
            import_row.message = Some(format!("Adds {} to your rotations", entry.title));
        }
        Ok((import_row, entry))
    });
    // Frees its megabytes for the forecast.
    drop(duplicates);

    let deletions = unmatched_entries
        .into_values()
        .filter(|entry| is_replacing && entry.is_imported)
        .sorted_by_key(|entry| (entry.start_at, entry.id))
        .map(|entry| (describe_entry(&entry, ImportAction::Delete, &user_index), entry))
        .collect_vec();

    let deleted_ids = deletions.iter().filter_map(|(_, entry)| entry.id).collect_vec();
    let new_shifts = entries.records.iter().filter_map(convert_new_shift).collect_vec();
    let warnings = forecast_proposed_shifts(connection, admin, &new_shifts, &deleted_ids).await?;
    Ok(SchedulePlan { entries, deletions, warnings })
}

fn convert_new_shift(entry: &Entry) -> Option<ScheduledShift> {
    let kind = match (entry.id, entry.kind) {
        (None, ScheduleKind::Clinic) => ScheduledShiftKind::Clinic,
        (None, ScheduleKind::Call) => ScheduledShiftKind::Call,
        _ => return None,
    };
    Some(ScheduledShift { user_id: entry.user_id, kind, start: entry.start_at, end: entry.end_at })
}

/// Returns the midnights around the file's dates. A shift counts only the date on which it starts,
/// so that the last night of one block does not replace the first day of the next.
fn find_time_range<'entry>(
    entries: impl Iterator<Item = &'entry Entry>,
    time_zone: Tz,
) -> Option<(DateTime<Utc>, DateTime<Utc>)> {
    let (first_date, last_date) = entries
        .flat_map(|entry| [Some(get_local_date(entry.start_at, time_zone)), entry.end_date])
        .flatten()
        .minmax()
        .into_option()?;
    Some(get_rotation_instants(first_date, last_date, time_zone))
}

/// Gives a rotation the spelling in `rotation_names`. Returns true if it had to be added there.
fn resolve_rotation_name(entry: &mut Entry, rotation_names: &mut HashMap<String, String>) -> bool {
    if entry.kind != ScheduleKind::Rotation {
        return false;
    }

    let key = build_title_key(&entry.title);
    if let Some(name) = rotation_names.get(&key) {
        entry.title.clone_from(name);
        return false;
    }
    rotation_names.insert(key, entry.title.clone());
    true
}

fn describe_entry(entry: &Entry, action: ImportAction, user_index: &UserIndex) -> ImportRow {
    let details = [
        user_index.find_by_id(entry.user_id).map(|user| user.display_name.as_str()),
        Some(get_kind_label(entry.kind)),
        entry.location.as_deref(),
    ];
    let period = match entry.start_date.zip(entry.end_date) {
        Some((start_date, end_date)) => ImportPeriod::Dates { start_date, end_date },
        None => ImportPeriod::Instants { start: entry.start_at, end: entry.end_at },
    };
    ImportRow {
        action,
        title: entry.title.clone(),
        description: Some(details.iter().flatten().join(DETAIL_SEPARATOR)),
        period: Some(period),
        ..Default::default()
    }
}

/// Lists the entries that start in `time_range`.
async fn list_entries(
    connection: &mut PgConnection,
    program_id: Uuid,
    time_range: Option<(DateTime<Utc>, DateTime<Utc>)>,
) -> sqlx::Result<Vec<Entry>> {
    let Some((start, end)) = time_range else { return Ok(Vec::new()) };
    sqlx::query_as!(
        Entry,
        r#"SELECT id AS "id?", user_id, kind AS "kind: ScheduleKind", title, location, start_at,
                  end_at, start_date, end_date, is_imported
           FROM schedule_entries
           WHERE program_id = $1 AND end_at > $2 AND start_at >= $2 AND start_at < $3"#,
        program_id,
        start,
        end
    )
    .fetch_all(connection)
    .await
}

/// Returns the program's rotation names by `build_title_key`.
async fn load_rotation_names(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<HashMap<String, String>> {
    let names = sqlx::query_scalar!(
        "SELECT name
         FROM rotations
         WHERE program_id = $1
         FOR SHARE",
        program_id
    )
    .fetch_all(connection)
    .await?;
    Ok(names.into_iter().map(|name| (build_title_key(&name), name)).collect())
}
