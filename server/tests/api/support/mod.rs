pub mod access;
mod app;
pub mod database;
mod lists;
mod polling;
pub mod process;
mod requests;

pub use app::{INSTITUTION_CODE, TestApp, TestUser};
pub use polling::wait_until_true;
pub use requests::{TestRequest, TestResponse, merge_json, parse_id, sort_statuses};
