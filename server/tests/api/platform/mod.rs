//! Behaviour that every feature shares: errors, paging, the audit table and the command line.

pub mod access;
mod audit;
mod command_line;
mod errors;
mod pagination;
