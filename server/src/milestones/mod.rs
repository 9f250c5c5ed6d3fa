//! Subcompetencies, self-assessments, and the ratings that evaluations give per review period.

mod handlers;
mod models;
mod periods;
mod report;
mod rules;
mod self_assessments;
pub mod subcompetencies;
mod subcompetency_handlers;

pub use models::MilestonePeriod;
pub use periods::ReviewPeriod;
pub use report::load_period_milestones;
pub use self_assessments::resolve_question_set_id;

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    handlers::configure_routes(routes);
    subcompetency_handlers::configure_routes(routes);
}
