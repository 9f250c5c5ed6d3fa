pub mod access;
mod creation;
mod directory;
