//! Results across evaluations: pooled anonymous summaries and the trainee summary.

mod anonymous;
mod evaluation_results;
mod question_results;
mod trainee;
mod trainee_queries;

use crate::http::RouteRegistry;

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes.add_route(anonymous::list_anonymous_summaries).add_route(trainee::get_trainee_summary);
}
