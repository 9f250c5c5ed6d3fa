//! Institutions and their programs.

mod commands;
mod queries;

pub use commands::{
    AccountName, NewInstitution, NewProgram, create_institution, create_program, reset_password,
};
pub use queries::lock_program;
