//! What learners do.

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, post};
use uuid::Uuid;

use super::models::{QuizAttempt, QuizAttemptSummary, SubmitQuizRequest};
use super::{queries, rules};
use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::pagination::{Page, PageQuery};
use crate::templates::answers::{parse_answers, validate_required_answers};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(list_own_quiz_attempts)
        .add_route(get_quiz_attempt)
        .add_route(submit_quiz_attempt);
}

/// Lists the caller's quizzes: those still to take, then the submitted ones.
#[utoipa::path(tag = "quizzes", params(PageQuery), responses((status = OK, body = Page<QuizAttemptSummary>), ApiError))]
#[get("/quiz-attempts")]
async fn list_own_quiz_attempts(
    user: CurrentUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<QuizAttemptSummary>> {
    let page = page.parse()?;
    let attempt_ids = queries::list_own_ids(&database.pool, user.id, &page).await?;
    let attempts = queries::load_summaries(&database.pool, &attempt_ids).await?;
    Ok(page.build_page(attempts, |attempt| {
        (attempt.submitted_at.is_none(), attempt.due_at, attempt.id)
    }))
}

/// Returns a quiz attempt to its learner or their administrator.
#[utoipa::path(tag = "quizzes", responses((status = OK, body = QuizAttempt), ApiError))]
#[get("/quiz-attempts/{id}")]
async fn get_quiz_attempt(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<QuizAttempt>> {
    let mut transaction = database.begin().await?;
    let mut attempt = queries::lock_attempt(&mut transaction, *id, |attempt| {
        attempt.user_id == user.id || rules::can_administer(&user, attempt)
    })
    .await?;
    transaction.commit().await?;

    if attempt.summary.submitted_at.is_none() {
        for question in &mut attempt.questions {
            question.correct_option = None;
        }
    }
    Ok(Json(attempt))
}

/// Submits and scores the caller's only attempt. Repeating the same answers changes nothing and
/// returns the result again; different answers get 409 `record_locked`.
#[utoipa::path(tag = "quizzes", responses((status = OK, body = QuizAttempt), ApiError))]
#[post("/quiz-attempts/{id}/submit")]
async fn submit_quiz_attempt(
    user: CurrentUser,
    database: Data<Database>,
    id: Path<Uuid>,
    request: Json<SubmitQuizRequest>,
) -> ApiResult<Json<QuizAttempt>> {
    let is_own = |attempt: &QuizAttemptSummary| attempt.user_id == user.id;

    let mut transaction = database.begin().await?;
    let attempt = queries::lock_attempt(&mut transaction, *id, is_own).await?;
    let answers = parse_answers(&attempt.questions, &request.answers)?;
    if attempt.summary.submitted_at.is_some() && attempt.answers == answers {
        return Ok(Json(attempt));
    }
    rules::validate_unsubmitted(&attempt.summary)?;
    validate_required_answers(&attempt.questions, &answers)?;

    let score = rules::compute_score(&attempt.questions, &answers);
    queries::store_submission(&mut transaction, *id, &answers, score).await?;
    let submitted_attempt = queries::lock_attempt(&mut transaction, *id, is_own).await?;

    transaction.publish_owned_change(Resource::Quizzes, user.id, attempt.summary.program_id);
    transaction.commit().await?;
    Ok(Json(submitted_attempt))
}
