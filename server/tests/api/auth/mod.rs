pub mod access;
pub mod fixtures;
mod passwords;
mod session_loader;
mod sessions;
mod sign_in;
