use std::collections::HashMap;

use chrono::{NaiveDate, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::{self, ImportedLog, LogKey, StoredProcedureType};
use super::rows::{
    self, AGE, COUNT, DATE, NOTES, PROCEDURE, ROLE, STATUS, SUPERVISOR, VERIFIED_ROLE,
};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::imports::models::{ImportAction, ImportPeriod, ImportRow};
use crate::imports::people::{StoredUser, UserIndex};
use crate::imports::plan::{DETAIL_SEPARATOR, Plan};
use crate::imports::reader::{MAX_ROW_COUNT, Row, RowError, RowResult, Table};
use crate::imports::values::date_times::resolve_date_order;
use crate::imports::values::dates::DateOrder;
use crate::imports::values::text::{build_title_key, parse_free_text, parse_name, quote_text};
use crate::logs::ProcedureRole;
use crate::time_zones::get_local_date;
use crate::users::Role;

pub async fn plan_import(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    table: &Table,
    date_order: Option<DateOrder>,
) -> ApiResult<Plan<ImportedLog>> {
    let parser = LogParser {
        admin,
        date_order: resolve_date_order(table, &[DATE], date_order)?,
        today: get_local_date(Utc::now(), admin.time_zone),
        user_index: UserIndex::load(connection, admin.institution_id).await?,
        procedure_types: queries::load_procedure_types(connection, admin.program_id).await?,
    };
    let mut unmatched_counts = queries::count_stored_logs(connection, admin.program_id).await?;
    let mut total_count = 0;

    // Equal rows are separate procedures on one day, so each stored log matches only one of them.
    Ok(Plan::from_table(table, |row| {
        let (mut import_row, mut log) = parser.parse_log(row)?;
        total_count += log.copy_count;
        if total_count > MAX_ROW_COUNT {
            return Err(RowError::new(COUNT, "One file can hold at most 20,000 procedures"));
        }

        let unmatched_count = unmatched_counts.entry(log.key).or_default();
        let matched_count = log.copy_count.min(*unmatched_count);
        *unmatched_count -= matched_count;
        log.copy_count -= matched_count;

        if log.copy_count == 0 {
            import_row = import_row.into_unchanged("Already in their log");
        } else if matched_count > 0 {
            import_row.message = Some(format!("{matched_count} already in their log"));
        }
        Ok((import_row, log))
    }))
}

struct LogParser<'admin> {
    admin: &'admin CurrentUser,
    date_order: DateOrder,
    today: NaiveDate,
    user_index: UserIndex,
    procedure_types: HashMap<String, StoredProcedureType>,
}

impl LogParser<'_> {
    fn parse_log(&self, row: &Row) -> RowResult<(ImportRow, ImportedLog)> {
        let owner = self.resolve_owner(row)?;
        let date = row.parse_required(DATE, |text| {
            rows::parse_past_date(text, self.date_order, self.today)
        })?;
        let procedure_type = row.parse_required(PROCEDURE, |text| self.resolve_type(text))?;
        let role = match row.parse_optional(VERIFIED_ROLE, rows::parse_role)? {
            Some(verified_role) => verified_role,
            None => row.parse_required(ROLE, rows::parse_role)?,
        };
        row.parse_optional(STATUS, rows::validate_status)?;

        let supervisor_id = self.find_supervisor_id(row, owner)?;
        let log = ImportedLog {
            key: LogKey { user_id: owner.id, date, procedure_type_id: procedure_type.id, role },
            supervisor_id,
            age_band: row.parse_optional(AGE, rows::parse_age_band)?,
            notes: parse_notes(row, supervisor_id.is_some())?,
            copy_count: row.parse_optional(COUNT, rows::parse_count)?.unwrap_or(1),
        };
        Ok((describe_log(&log, owner, procedure_type), log))
    }

    fn resolve_owner(&self, row: &Row) -> RowResult<&StoredUser> {
        let (owner, column) = self.user_index.resolve_row_user(row)?;
        if owner.program_id != self.admin.program_id {
            return Err(RowError::new(
                column,
                format!("{} is in another program", owner.display_name),
            ));
        }
        if owner.id == self.admin.id {
            return Err(RowError::new(
                column,
                "Another administrator must import your own procedures",
            ));
        }
        Ok(owner)
    }

    fn resolve_type(&self, text: &str) -> Result<&StoredProcedureType, String> {
        self.procedure_types.get(&build_title_key(&parse_name(text)?)).ok_or_else(|| {
            format!(
                "{} isn’t one of your procedure types. Add it, or change the name.",
                quote_text(text)
            )
        })
    }

    fn find_supervisor_id(&self, row: &Row, owner: &StoredUser) -> RowResult<Option<Uuid>> {
        let supervisor = row.parse_optional(SUPERVISOR, |text| self.user_index.find_user(text))?;
        Ok(supervisor
            .flatten()
            .filter(|user| user.id != owner.id && user.roles.contains(&Role::Faculty))
            .map(|user| user.id))
    }
}

/// Past supervisors have often left, so one without a faculty account is named in the notes.
fn parse_notes(row: &Row, has_supervisor_account: bool) -> RowResult<String> {
    let notes = row.parse_optional(NOTES, parse_free_text)?;
    match row.get_text(SUPERVISOR).filter(|_| !has_supervisor_account) {
        Some(name) => {
            parse_free_text(&notes.into_iter().chain([format!("Supervisor: {name}")]).join("\n"))
                .map_err(|message| RowError::new(NOTES, message))
        }
        None => Ok(notes.unwrap_or_default()),
    }
}

fn describe_log(
    log: &ImportedLog,
    owner: &StoredUser,
    procedure_type: &StoredProcedureType,
) -> ImportRow {
    let role_label = match log.key.role {
        ProcedureRole::Performed => "Performed",
        ProcedureRole::Assisted => "Assisted",
        ProcedureRole::Observed => "Observed",
    };
    let title = match log.copy_count {
        1 => procedure_type.name.clone(),
        count => format!("{} × {count}", procedure_type.name),
    };
    ImportRow {
        action: ImportAction::Create,
        title,
        description: Some([&owner.display_name, role_label].join(DETAIL_SEPARATOR)),
        period: Some(ImportPeriod::Dates { start_date: log.key.date, end_date: log.key.date }),
        ..Default::default()
    }
}
