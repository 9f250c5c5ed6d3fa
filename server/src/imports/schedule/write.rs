use itertools::Itertools;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::plan::SchedulePlan;
use super::rows::Entry;
use crate::auth::CurrentUser;
use crate::changes::{Audience, Resource};
use crate::database::Transaction;
use crate::schedules::ScheduleKind;
use crate::users::directory::find_people;

pub async fn write_plan(
    transaction: &mut Transaction,
    admin: &CurrentUser,
    plan: &SchedulePlan,
) -> sqlx::Result<()> {
    let program_id = admin.program_id;
    let entries = &plan.entries.records;
    let deleted_entries = plan.deletions.iter().map(|(_, entry)| entry);

    let deleted_ids = deleted_entries.clone().filter_map(|entry| entry.id).collect_vec();
    delete_entries(transaction, &deleted_ids).await?;
    insert_missing_rotations(transaction, program_id, entries).await?;
    upsert_entries(transaction, program_id, entries).await?;

    let user_ids =
        entries.iter().chain(deleted_entries).map(|entry| entry.user_id).unique().collect_vec();
    for person in find_people(&mut **transaction, admin, &user_ids).await? {
        transaction.publish_owned_change(Resource::ScheduleEntries, person.id, person.program_id);
    }
    let administrators = Audience::Administrators { program_id, excluded_user_id: None };
    transaction.publish_change(Resource::ScheduleEntries, administrators);
    Ok(())
}

async fn delete_entries(connection: &mut PgConnection, entry_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM schedule_entries
         WHERE id = ANY($1)",
        entry_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_missing_rotations(
    connection: &mut PgConnection,
    program_id: Uuid,
    entries: &[Entry],
) -> sqlx::Result<()> {
    let rotation_entries = entries.iter().filter(|entry| entry.kind == ScheduleKind::Rotation);
    let names = rotation_entries.map(|entry| &entry.title).unique().cloned().collect_vec();

    sqlx::query!(
        "INSERT INTO rotations (program_id, name)
         SELECT $1, unnest($2::text[])
         ON CONFLICT (program_id, lower(name)) DO NOTHING",
        program_id,
        &names
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn upsert_entries(
    connection: &mut PgConnection,
    program_id: Uuid,
    entries: &[Entry],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH item AS (
             SELECT * FROM jsonb_populate_recordset(NULL::schedule_entries, $2)
         ), updated AS (
             UPDATE schedule_entries
             SET location = item.location
             FROM item
             WHERE schedule_entries.id = item.id
         )
         INSERT INTO schedule_entries (program_id, user_id, kind, title, location, start_at, end_at,
                                       rotation_id, start_date, end_date, is_imported)
         SELECT $1, user_id, kind, title, location, start_at, end_at,
                rotations.id, start_date, end_date, is_imported
         FROM item
         LEFT JOIN rotations
             ON kind = 'rotation' AND rotations.program_id = $1 AND lower(rotations.name) = lower(title)
         WHERE item.id IS NULL
         ON CONFLICT ON CONSTRAINT schedule_entries_are_distinct DO NOTHING",
        program_id,
        Json(entries) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}
