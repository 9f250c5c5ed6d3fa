pub mod access;
mod archiving;
mod creation;
mod editing;
pub mod fixtures;
