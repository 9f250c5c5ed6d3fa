pub mod access;
mod downloads;
pub mod fixtures;
mod lists;
mod storage;
mod uploads;
