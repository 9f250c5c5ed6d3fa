pub mod access;
mod calendar_feed;
mod entries;
pub mod fixtures;
mod rotations;
