pub mod access;
mod fixtures;
mod limits;
mod procedures;
mod roster;
mod samples;
mod schedule;
mod subcompetencies;
