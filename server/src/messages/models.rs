use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::validation::{validate_ids, validate_name, validate_text};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewThread {
    /// Chosen by the client. Repeating a request with the same id sends nothing more.
    #[garde(skip)]
    pub id: Uuid,
    #[garde(custom(validate_name))]
    pub subject: String,
    #[garde(custom(validate_text))]
    pub body: String,
    /// The caller's own id is ignored.
    #[garde(custom(validate_ids))]
    pub to_ids: Vec<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewMessage {
    /// Chosen by the client. Repeating a request with the same id sends nothing more.
    #[garde(skip)]
    pub id: Uuid,
    #[garde(custom(validate_text))]
    pub body: String,
    /// The one recipient whom the thread's author answers; all of them by default.
    #[garde(skip)]
    pub to_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkThreadReadRequest {
    /// The newest message that the caller has seen.
    pub last_message_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ThreadFilter {
    pub is_unread_only: Option<bool>,
}

/// A row of the inbox. Its `last` fields describe the newest message that the caller can read.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadSummary {
    pub id: Uuid,
    pub subject: String,
    pub author_id: Uuid,
    /// The author's name or, for the author, that of the first recipient.
    pub correspondent_name: String,
    pub recipient_count: i32,
    pub unread_count: i64,
    pub last_from_id: Uuid,
    pub last_from_name: String,
    pub last_body_preview: String,
    pub last_sent_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub id: Uuid,
    pub subject: String,
    pub author_id: Uuid,
    pub recipient_count: usize,
    /// The people whom the caller can write to: the author or, for the author, the recipients.
    pub correspondents: Vec<Correspondent>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Correspondent {
    pub id: Uuid,
    pub display_name: String,
    pub is_active: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub thread_id: Uuid,
    pub from_id: Uuid,
    pub from_name: String,
    /// Complete for the sender. A recipient finds only their own id here and in `readBy`.
    pub to_ids: Vec<Uuid>,
    pub read_by: Vec<Uuid>,
    /// Sent by the thread's author to all of its recipients.
    pub is_to_everyone: bool,
    pub body: String,
    pub sent_at: DateTime<Utc>,
}
