//! How administrators assign quizzes and read the results.

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post};
use uuid::Uuid;

use super::models::{
    AssignQuizRequest, QuizAttemptFilter, QuizAttemptSummary, QuizResults, QuizTotals,
};
use super::{queries, results, rules};
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::changes::Resource;
use crate::database::{Database, Transaction};
use crate::error::{ApiError, ApiResult};
use crate::http::RouteRegistry;
use crate::notifications::{NewNotification, NotificationKind, insert_notifications};
use crate::pagination::{Page, PageQuery};
use crate::templates::queries::{get_template, resolve_template};
use crate::templates::questions::TemplateKind;
use crate::users::directory::resolve_program_members;
use crate::validation::{ValidJson, check_field, require};

pub fn configure_routes(routes: &mut RouteRegistry) {
    routes
        .add_route(assign_quiz)
        .add_route(list_program_quiz_attempts)
        .add_route(delete_quiz_attempt)
        .add_route(list_quiz_totals)
        .add_route(get_quiz_results);
}

/// Assigns a quiz to people in the program. Repeating the request creates no duplicates.
#[utoipa::path(
    tag = "quizzes",
    request_body = AssignQuizRequest,
    responses((status = OK, body = Page<QuizAttemptSummary>), ApiError)
)]
#[post("/admin/quiz-attempts")]
async fn assign_quiz(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<AssignQuizRequest>,
) -> ApiResult<Page<QuizAttemptSummary>> {
    let template =
        resolve_template(&database.pool, admin.program_id, "templateId", request.template_id)
            .await?;
    check_field("templateId", require(template.kind == TemplateKind::Quiz, "Choose a quiz"))?;
    resolve_program_members(&database.pool, &admin, "userIds", &request.user_ids).await?;

    let mut transaction = database.begin().await?;
    let created_ids = queries::insert_attempts(&mut transaction, &template, &request).await?;
    audit::insert_events(&mut transaction, &admin, Action::AssignQuiz, &created_ids).await?;
    notify_learners(&mut transaction, &created_ids).await?;

    let assigned_ids = queries::list_assigned_ids(&mut transaction, &request).await?;
    let attempts = queries::load_summaries(&mut *transaction, &assigned_ids).await?;
    transaction.commit().await?;
    Ok(Page::from(attempts))
}

async fn notify_learners(transaction: &mut Transaction, attempt_ids: &[Uuid]) -> sqlx::Result<()> {
    let attempts = queries::load_summaries(&mut **transaction, attempt_ids).await?;
    for attempt in &attempts {
        transaction.publish_owned_change(Resource::Quizzes, attempt.user_id, attempt.program_id);
    }

    let notifications = attempts.into_iter().map(|attempt| NewNotification {
        user_id: attempt.user_id,
        kind: NotificationKind::QuizAssigned,
        record_id: attempt.id,
        title: "Quiz to take".to_owned(),
        body: attempt.title,
    });
    insert_notifications(transaction, notifications.collect()).await
}

/// Lists the program's quiz attempts by learner name, except the caller's own.
#[utoipa::path(
    tag = "quizzes",
    params(QuizAttemptFilter, PageQuery),
    responses((status = OK, body = Page<QuizAttemptSummary>), ApiError)
)]
#[get("/admin/quiz-attempts")]
async fn list_program_quiz_attempts(
    admin: AdminUser,
    database: Data<Database>,
    filter: Query<QuizAttemptFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<QuizAttemptSummary>> {
    let page = page.parse()?;
    let attempt_ids =
        results::list_program_attempt_ids(&database.pool, &admin, &filter, &page).await?;
    let attempts = queries::load_summaries(&database.pool, &attempt_ids).await?;
    Ok(page.build_page(attempts, |attempt| (attempt.user_name.clone(), attempt.id)))
}

/// Withdraws a quiz that its learner has not submitted.
#[utoipa::path(tag = "quizzes", responses((status = NO_CONTENT), ApiError))]
#[delete("/admin/quiz-attempts/{id}")]
async fn delete_quiz_attempt(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = database.begin().await?;
    let attempt = queries::lock_attempt(&mut transaction, *id, |attempt| {
        rules::can_administer(&admin, attempt)
    })
    .await?
    .summary;
    rules::validate_unsubmitted(&attempt)?;

    queries::delete_attempt(&mut transaction, *id).await?;
    audit::insert_event(&mut transaction, &admin, Action::DeleteQuizAssignment, *id).await?;
    transaction.publish_owned_change(Resource::Quizzes, attempt.user_id, attempt.program_id);
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the totals of each quiz template that is active or has been assigned, by name.
#[utoipa::path(tag = "quizzes", params(PageQuery), responses((status = OK, body = Page<QuizTotals>), ApiError))]
#[get("/admin/quiz-results")]
async fn list_quiz_totals(
    admin: AdminUser,
    database: Data<Database>,
    page: Query<PageQuery>,
) -> ApiResult<Page<QuizTotals>> {
    let page = page.parse()?;
    let template_ids =
        results::list_quiz_template_ids(&database.pool, admin.program_id, &page).await?;
    let totals = results::load_totals(&database.pool, &admin, &template_ids).await?;
    Ok(page.build_page(totals, |quiz| (quiz.title.clone(), quiz.template_id)))
}

/// Returns the totals of a quiz template, and how often each question was answered correctly.
#[utoipa::path(tag = "quizzes", responses((status = OK, body = QuizResults), ApiError))]
#[get("/admin/quiz-results/{id}")]
async fn get_quiz_results(
    admin: AdminUser,
    database: Data<Database>,
    id: Path<Uuid>,
) -> ApiResult<Json<QuizResults>> {
    let template = get_template(&database.pool, admin.program_id, *id).await?;
    if template.kind != TemplateKind::Quiz {
        return Err(ApiError::not_found("quiz template", *id));
    }

    let totals = results::load_totals(&database.pool, &admin, &[*id]).await?.remove(0);
    let questions = results::list_question_results(&database.pool, &admin, &template).await?;
    Ok(Json(QuizResults { totals, questions }))
}
