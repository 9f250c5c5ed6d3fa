pub mod access;
mod entries;
pub mod fixtures;
mod forecast;
mod rules;
mod suggestions;
mod verification;
mod violations;
