//! Spreadsheet imports. Each kind plans what every row would do, and then writes all rows or none.

mod csv_text;
mod handlers;
mod models;
mod people;
mod plan;
mod procedures;
mod reader;
mod roster;
mod samples;
mod schedule;
mod subcompetencies;
mod upload;
mod values;

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    handlers::configure_routes(routes);
    routes.add_route(samples::get_import_sample);
}
