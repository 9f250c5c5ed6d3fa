//! How supervisors and administrators verify and reject logs of both types.

mod decisions;
mod handlers;
mod pending;
mod requests;

pub use decisions::{Decision, review_log, unverify_log};
pub use handlers::configure_routes;
pub use requests::{RejectLogRequest, VerifyPatientLogRequest, VerifyProcedureLogRequest};
