pub mod access;
mod closing;
pub mod fixtures;
mod processes;
mod routing;
