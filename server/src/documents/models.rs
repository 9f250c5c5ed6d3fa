use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "document_kind", rename_all = "snake_case")]
pub enum DocumentKind {
    Portfolio,
    Handout,
    Attachment,
}

/// A stored file. Neither the record nor its content ever changes.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    pub id: Uuid,
    pub kind: DocumentKind,
    pub owner_id: Option<Uuid>,
    pub conference_id: Option<Uuid>,
    pub name: String,
    pub mime_type: String,
    pub byte_count: i64,
    /// The content's path, relative to the API's base URL. It needs the bearer token.
    pub url: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConferenceHandouts {
    pub conference_id: Uuid,
    pub handouts: Vec<Document>,
}

/// The record to which an upload is added.
#[derive(Clone, Copy)]
pub enum UploadTarget {
    Portfolio { owner_id: Uuid },
    Handout { conference_id: Uuid },
    Attachment,
}
