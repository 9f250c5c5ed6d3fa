pub mod access;
mod completion;
pub mod fixtures;
mod materials;
mod own_assignments;
