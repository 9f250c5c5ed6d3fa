use uuid::Uuid;

use super::models::Thread;
use crate::error::{ApiError, ApiResult};

pub struct Addressees {
    /// `None` for a message to all of the thread's recipients.
    pub to_id: Option<Uuid>,
    pub user_ids: Vec<Uuid>,
}

/// Decides who gets a message. `thread` is as `sender_id` sees it.
pub fn resolve_addressees(
    thread: &Thread,
    sender_id: Uuid,
    requested_id: Option<Uuid>,
) -> ApiResult<Addressees> {
    let to_id = requested_id.or((sender_id != thread.author_id).then_some(thread.author_id));
    let user_ids: Vec<Uuid> = thread
        .correspondents
        .iter()
        .filter(|person| person.is_active && to_id.is_none_or(|id| id == person.id))
        .map(|person| person.id)
        .collect();

    if user_ids.is_empty() {
        return Err(ApiError::validation_failed(
            "toId",
            "This person can’t get messages in this conversation",
            format!("toId {to_id:?} matches no active correspondent in thread {}", thread.id),
        ));
    }
    Ok(Addressees { to_id, user_ids })
}
