//! Parsers for the text of a cell. Each fails with a message for the user.

pub mod date_times;
pub mod dates;
pub mod names;
pub mod text;
mod times;
