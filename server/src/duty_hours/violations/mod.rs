//! Stored violations: the findings of the rules, with their explanation and review.

mod handlers;
mod models;
mod queries;
mod reconciliation;

pub use handlers::configure_routes;
pub use models::Violation;
pub use queries::list_user_violations;
pub use reconciliation::reconcile_violations;
