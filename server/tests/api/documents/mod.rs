pub mod access;
mod downloads;
pub mod fixtures;
mod lists;
mod uploads;
