//! The import of procedures that were verified before the program used this system.

mod plan;
mod queries;
mod rows;

pub use plan::plan_import;
pub use queries::write_records;
pub use rows::LAYOUT;
