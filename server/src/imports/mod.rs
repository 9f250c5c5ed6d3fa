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

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    config.service(samples::get_import_sample);
}
