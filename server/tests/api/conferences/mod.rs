pub mod access;
mod attendance;
mod check_in;
mod cme;
pub mod fixtures;
mod management;
mod rates;
