//! Results across evaluations: pooled anonymous summaries and the trainee summary.

mod anonymous;
mod evaluation_results;
mod question_results;
mod trainee;
mod trainee_queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(anonymous::list_anonymous_summaries).service(trainee::get_trainee_summary);
}
