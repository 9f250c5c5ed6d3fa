use chrono::{DateTime, Utc};

use super::csv_format::{format_label, format_local_time};
use super::scope::ExportScope;
use super::streaming::{BATCH_SIZE, Batch, Export};

type SortKey = (DateTime<Utc>, i64);

/// No column holds the event's sequential id: its gaps would show where events are left out.
const HEADER: &[&str] = &["Time", "Time zone", "Done by", "Action", "About", "Record ID"];

const COMMAND_LINE_ACTOR: &str = "Server operator";

pub fn export_audit_events(scope: ExportScope) -> Export {
    Export::for_program(HEADER, scope, fetch_audit_events)
}

/// An event is about the person whose record it names. The person filter also matches the actor.
/// A reminder to an anonymous evaluator of the exporter is left out: it shows who has not answered.
async fn fetch_audit_events(
    scope: &ExportScope,
    after_key: Option<SortKey>,
) -> sqlx::Result<Batch<SortKey>> {
    let (after_time, after_id) = after_key.unwrap_or((scope.bounds.start.unwrap_or_default(), 0));
    let events = sqlx::query!(
        r#"SELECT event.id, event.created_at, action, record_id, actor_id, owner.id AS "owner_id?"
           FROM audit_events AS event
           LEFT JOIN LATERAL (
               SELECT subject_id AS id FROM evaluations WHERE id = record_id
               UNION ALL SELECT id FROM users WHERE id = record_id
               UNION ALL SELECT user_id FROM duty_entries WHERE id = record_id
               UNION ALL SELECT user_id FROM procedure_logs WHERE id = record_id
               UNION ALL SELECT user_id FROM patient_logs WHERE id = record_id
               UNION ALL SELECT user_id FROM schedule_entries WHERE id = record_id
               UNION ALL SELECT user_id FROM attendance WHERE id = record_id
               UNION ALL SELECT user_id FROM violations WHERE id = record_id
               UNION ALL SELECT user_id FROM quiz_attempts WHERE id = record_id
               UNION ALL SELECT owner_id FROM documents WHERE id = record_id
               LIMIT 1
           ) AS owner ON true
           WHERE event.program_id = $1 AND (event.created_at, event.id) > ($2, $3)
             AND event.created_at < coalesce($4::timestamptz, 'infinity')
             AND owner.id IS DISTINCT FROM $5
             AND NOT (action = 'send_reminder' AND actor_id <> $5 AND EXISTS (
                 SELECT FROM evaluations WHERE evaluator_id = record_id AND subject_id = $5 AND is_anonymous
             ))
           ORDER BY event.created_at, event.id
           LIMIT $6"#,
        scope.program_id,
        after_time,
        after_id,
        scope.bounds.end,
        scope.excluded_user_id,
        BATCH_SIZE
    )
    .fetch_all(&scope.pool)
    .await?;

    let next_key = events.get(BATCH_SIZE as usize - 1).map(|event| (event.created_at, event.id));
    let rows = events
        .into_iter()
        // In SQL, this filter could make one query scan the program's whole log.
        .filter(|event| {
            scope.user_id.is_none() || [event.actor_id, event.owner_id].contains(&scope.user_id)
        })
        .map(|event| {
            vec![
                format_local_time(event.created_at, scope.time_zone),
                scope.time_zone.name().to_owned(),
                event.actor_id.map_or(COMMAND_LINE_ACTOR.to_owned(), |id| scope.get_name(id)),
                format_label(&event.action),
                scope.get_name(event.owner_id),
                event.record_id.to_string(),
            ]
        });
    Ok(Batch { rows: rows.collect(), next_key })
}
