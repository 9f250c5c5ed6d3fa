pub mod access;
mod fixtures;
mod own_records;
mod program_records;
mod streaming;
