pub mod access;
pub mod fixtures;
mod passwords;
mod sessions;
mod sign_in;
