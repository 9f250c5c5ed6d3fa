pub mod access;
mod creation;
pub mod fixtures;
