//! The import of a program's subcompetencies.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{ImportAction, ImportRow};
use super::plan::{DETAIL_SEPARATOR, DuplicateDetector, Plan};
use super::reader::{Column, Layout, Row, RowError, RowResult, Table};
use super::values::text::{parse_free_text, parse_name};
use crate::auth::CurrentUser;
use crate::database::Transaction;
use crate::error::ApiResult;
use crate::milestones::subcompetencies::{
    LEVEL_COUNT, MAX_SUBCOMPETENCY_COUNT, Subcompetency, SubcompetencyRequest,
    insert_subcompetency, list_program_subcompetencies, propagate_subcompetency_changes,
    update_subcompetency,
};

const CODE: Column = Column {
    label: "Code",
    aliases: &["code", "subcompetencycode", "milestonecode", "abbreviation", "id"],
};
const TITLE: Column = Column {
    label: "Title",
    aliases: &[
        "title",
        "subcompetencytitle",
        "subcompetencyname",
        "subcompetency",
        "name",
        "milestone",
    ],
};
const COMPETENCY: Column = Column {
    label: "Competency",
    aliases: &["competency", "corecompetency", "domain", "category"],
};
const LEVELS: [Column; LEVEL_COUNT] = [
    Column { label: "Level 1", aliases: &["level1", "level1description", "l1"] },
    Column { label: "Level 2", aliases: &["level2", "level2description", "l2"] },
    Column { label: "Level 3", aliases: &["level3", "level3description", "l3"] },
    Column { label: "Level 4", aliases: &["level4", "level4description", "l4"] },
    Column { label: "Level 5", aliases: &["level5", "level5description", "l5"] },
];

pub const LAYOUT: Layout =
    Layout { required_groups: &[&[CODE], &[TITLE], &[COMPETENCY]], optional_columns: &LEVELS };

pub struct SubcompetencyChange {
    /// Absent for a new subcompetency.
    id: Option<Uuid>,
    request: SubcompetencyRequest,
}

pub async fn plan_import(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    table: &Table,
) -> sqlx::Result<Plan<SubcompetencyChange>> {
    let subcompetencies = list_program_subcompetencies(connection, admin.program_id).await?;
    let stored_by_code: HashMap<_, _> =
        subcompetencies.iter().map(|stored| (stored.code.to_lowercase(), stored)).collect();
    let mut active_count = subcompetencies.iter().filter(|stored| !stored.is_archived).count();
    let mut duplicates = DuplicateDetector::new(table);

    Ok(Plan::from_table(table, |row| {
        let code = row.parse_required(CODE, parse_name)?;
        let key = code.to_lowercase();
        let stored = stored_by_code.get(&key).copied();
        let request = parse_request(row, code, stored)?;
        let texts =
            (request.title.clone(), request.competency.clone(), request.level_descriptions.clone());

        let mut import_row = describe_change(&request, stored);
        if let Some(row_number) = duplicates.find_earlier_row(row, CODE, key, &texts)? {
            import_row = import_row.into_duplicate(row_number);
        }
        if import_row.action == ImportAction::Create {
            active_count += 1;
            validate_active_count(active_count)?;
        }
        Ok((import_row, SubcompetencyChange { id: stored.map(|stored| stored.id), request }))
    }))
}

/// Writes row by row: a valid plan has at most `MAX_SUBCOMPETENCY_COUNT` changes.
pub async fn write_records(
    transaction: &mut Transaction,
    admin: &CurrentUser,
    changes: &[SubcompetencyChange],
) -> ApiResult<()> {
    for SubcompetencyChange { id, request } in changes {
        match id {
            Some(id) => update_subcompetency(transaction, admin.program_id, *id, request).await?,
            None => insert_subcompetency(transaction, admin.program_id, request).await?,
        };
    }
    propagate_subcompetency_changes(transaction, admin.program_id).await
}

/// A blank level keeps the description of `stored`.
fn parse_request(
    row: &Row,
    code: String,
    stored: Option<&Subcompetency>,
) -> RowResult<SubcompetencyRequest> {
    let parse_level = |(index, column): (usize, Column)| {
        let description = row.parse_optional(column, parse_free_text)?;
        Ok(description
            .or_else(|| stored?.level_descriptions.get(index).cloned())
            .unwrap_or_default())
    };
    Ok(SubcompetencyRequest {
        code: stored.map_or(code, |stored| stored.code.clone()),
        title: row.parse_required(TITLE, parse_name)?,
        competency: row.parse_required(COMPETENCY, parse_name)?,
        level_descriptions: LEVELS
            .into_iter()
            .enumerate()
            .map(parse_level)
            .collect::<RowResult<_>>()?,
        is_archived: false,
    })
}

fn describe_change(request: &SubcompetencyRequest, stored: Option<&Subcompetency>) -> ImportRow {
    let import_row = ImportRow {
        title: request.title.clone(),
        description: Some([&*request.code, &request.competency].join(DETAIL_SEPARATOR)),
        ..Default::default()
    };
    let Some(stored) = stored else {
        return ImportRow { action: ImportAction::Create, ..import_row };
    };
    if stored.is_archived {
        return import_row.into_unchanged("This subcompetency is archived");
    }

    let is_equal = stored.title == request.title
        && stored.competency == request.competency
        && stored.level_descriptions == request.normalize_level_descriptions();
    let action = if is_equal { ImportAction::Unchanged } else { ImportAction::Update };
    ImportRow { action, ..import_row }
}

fn validate_active_count(active_count: usize) -> RowResult<()> {
    if active_count > MAX_SUBCOMPETENCY_COUNT {
        let message =
            format!("A program can have at most {MAX_SUBCOMPETENCY_COUNT} subcompetencies");
        return Err(RowError::new(CODE, message));
    }
    Ok(())
}
