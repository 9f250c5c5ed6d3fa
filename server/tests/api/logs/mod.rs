pub mod access;
mod competency;
mod entries;
pub mod fixtures;
mod lists;
mod procedure_types;
mod review;
mod tasks;
