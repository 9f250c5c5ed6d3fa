pub mod access;
pub mod fixtures;
mod inbox;
mod sending;
