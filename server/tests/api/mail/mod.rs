pub mod access;
mod cleanup;
mod delivery;
pub mod fixtures;
mod forgot_password;
mod task_mails;
