mod academic_year;
pub mod access;
mod creation;
mod directory;
mod email;
pub mod fixtures;
mod invitations;
mod search;
mod updates;
