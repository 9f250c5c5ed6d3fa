//! Behaviour that every feature shares: errors, limits, paging, races, isolation between programs,
//! the audit table and the command line.

pub mod access;
mod audit;
mod command_line;
mod errors;
mod foreign_ids;
mod limits;
mod pagination;
mod pool;
mod races;
#[cfg(unix)]
mod storage_faults;
