use super::csv_format::{format_label, format_local_time};
use super::scope::{ExportScope, Member};
use super::streaming::{BATCH_SIZE, Batch, Export};
use crate::pagination::InstantKey;

const HEADER: &[&str] =
    &["Person", "Conference", "Topic", "Start", "Location", "Method", "Recorded by", "Recorded at"];

pub fn export_attendance(scope: ExportScope) -> Export {
    Export::for_members(HEADER, scope, fetch_attendance)
}

async fn fetch_attendance(
    scope: &ExportScope,
    member: &Member,
    after_key: Option<InstantKey>,
) -> sqlx::Result<Batch<InstantKey>> {
    let (after_start, after_id) = after_key.unwrap_or_default();
    sqlx::query!(
        r#"SELECT attendance.id, title, topic, start_at, location, method::text AS "method!",
                  recorded_by, recorded_at
           FROM attendance
           JOIN conferences ON conferences.id = conference_id AND NOT is_cancelled
           WHERE user_id = $1 AND tstzrange($2, $3) @> start_at AND (start_at, attendance.id) > ($4, $5)
           ORDER BY start_at, attendance.id
           LIMIT $6"#,
        member.id,
        scope.bounds.start,
        scope.bounds.end,
        after_start,
        after_id,
        BATCH_SIZE
    )
    .map(|record| {
 let cells = vec![
                member.display_name.clone(),
                record.title,
                record.topic.unwrap_or_default(),
                format_local_time(record.start_at, scope.time_zone),
                record.location,
                format_label(&record.method),
                scope.get_name(record.recorded_by),
                format_local_time(record.recorded_at, scope.time_zone),
            ];
 ((record.start_at, record.id), cells)
 })
    .fetch_all(&scope.pool)
    .await
    .map(Batch::from)
}
