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
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    handlers::configure_routes(config);
    subcompetency_handlers::configure_routes(config);
}
