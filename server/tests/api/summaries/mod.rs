pub mod access;
mod anonymity;
mod fixtures;
mod pooling;
mod trainee;
