//! Change events: the hints on which connected apps refetch a resource.

use std::collections::HashSet;
use std::time::Duration;

use serde::{Deserialize, Serialize};
use tokio::sync::mpsc;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Pool;

/// The `NOTIFY` channel. Each payload is one `ChangeEvent` as JSON.
pub const CHANGE_CHANNEL: &str = "precepta_changes";

const MAX_BATCH_SIZE: usize = 5_000;
const BATCH_INTERVAL: Duration = Duration::from_millis(50);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Resource {
    Attendance,
    Conferences,
    Documents,
    DutyEntries,
    DutyRules,
    Evaluations,
    LearningAssignments,
    LeavePeriods,
    Messages,
    Notifications,
    PatientLogs,
    ProcedureLogs,
    ProcedureTypes,
    Quizzes,
    ScheduleEntries,
    Subcompetencies,
    Templates,
    Users,
    Violations,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Audience {
    User(Uuid),
    /// `excluded_user_id` is the person whom the record is about, who has only a subject's rights.
    Administrators {
        program_id: Uuid,
        excluded_user_id: Option<Uuid>,
    },
    Program(Uuid),
    Institution(Uuid),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub struct ChangeEvent {
    pub resource: Resource,
    pub audience: Audience,
}

pub type ChangeSender = mpsc::UnboundedSender<ChangeEvent>;

/// Starts the task that sends committed events to every server process.
///
/// `NOTIFY` holds a database-wide lock until its commit is flushed, so inside each write it would
/// serialize all commits. Batches are sent from one task instead.
pub fn spawn_publisher(pool: Pool) -> ChangeSender {
    let (sender, mut receiver) = mpsc::unbounded_channel();

    tokio::spawn(async move {
        let mut batch = Vec::new();
        while receiver.recv_many(&mut batch, MAX_BATCH_SIZE).await > 0 {
            if let Err(error) = send_events(&pool, batch.drain(..).collect()).await {
                tracing::warn!(%error, "change events were not published");
            }
            tokio::time::sleep(BATCH_INTERVAL).await;
        }
    });

    sender
}

async fn send_events(pool: &Pool, events: HashSet<ChangeEvent>) -> anyhow::Result<()> {
    let payloads = events.iter().map(serde_json::to_string).collect::<Result<Vec<_>, _>>()?;
    sqlx::query!(
        "SELECT pg_notify($1, payload)
         FROM unnest($2::text[]) AS payload",
        CHANGE_CHANNEL,
        &payloads
    )
    .execute(pool)
    .await?;
    Ok(())
}
