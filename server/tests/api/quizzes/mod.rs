pub mod access;
mod assignment;
mod attempts;
pub mod fixtures;
mod results;
