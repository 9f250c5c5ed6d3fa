//! The import of a program's people.

mod plan;
mod rows;
mod write;

pub use plan::plan_import;
pub use rows::LAYOUT;
pub use write::write_plan;
