//! The import of rotation, clinic and call entries.

mod plan;
mod rows;
mod write;

pub use plan::plan_import;
pub use rows::LAYOUT;
pub use write::write_plan;
