pub mod access;
mod completion;
pub mod fixtures;
mod materials;
