pub mod access;
mod daily_reminders;
pub mod fixtures;
mod manual_reminders;
mod preferences;
mod read_state;
