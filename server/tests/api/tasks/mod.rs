pub mod access;
mod counts;
mod lists;
