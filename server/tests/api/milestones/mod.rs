pub mod access;
pub mod fixtures;
mod ratings;
mod self_assessments;
mod subcompetencies;
