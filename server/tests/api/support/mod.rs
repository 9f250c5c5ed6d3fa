pub mod access;
mod app;
pub mod database;
mod requests;

pub use app::{INSTITUTION_CODE, TestApp, TestUser};
pub use requests::{TestRequest, TestResponse, merge_json, parse_id};
