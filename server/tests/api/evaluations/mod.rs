pub mod access;
mod assignment;
pub mod fixtures;
mod review;
mod state_flow;
mod visibility;
