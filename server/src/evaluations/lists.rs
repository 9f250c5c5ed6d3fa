//! Selects and orders the pages of evaluation lists.

use uuid::Uuid;

use super::filters::{OwnEvaluationFilter, ProgramEvaluationFilter, Relation, ReviewQueue};
use super::models::{EvaluationStatus, EvaluationSummary};
use super::queries;
use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::pagination::{InstantKey, Page, PageRequest};

pub async fn list_own_evaluations(
    pool: &Pool,
    user: &CurrentUser,
    filter: &OwnEvaluationFilter,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Page<EvaluationSummary>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    let sort_keys = sqlx::query!(
        r#"SELECT submitted_at AS "sorted_at!", id
           FROM evaluations
           WHERE (evaluator_id = $1 OR (subject_id = $2 AND evaluator_id <> $2 AND NOT is_anonymous))
             AND status IN ('submitted', 'signed', 'acknowledged')
             AND ($3::timestamptz IS NULL OR (submitted_at, id) < ($3, $4))
           ORDER BY submitted_at DESC, id DESC
           LIMIT $5"#,
        (filter.relation != Some(Relation::Subject)).then_some(user.id),
        (filter.relation != Some(Relation::Evaluator)).then_some(user.id),
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .map(|row| (row.sorted_at, row.id))
    .fetch_all(pool)
    .await?;

    load_page(pool, user, page.build_id_page(sort_keys)).await
}

/// Returns unredacted summaries of the evaluations that the trainee requested, newest first.
pub async fn list_requested_evaluations(
    pool: &Pool,
    trainee_id: Uuid,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Page<EvaluationSummary>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id
         FROM evaluations
         WHERE subject_id = $1 AND origin = 'request'
           AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
         ORDER BY created_at DESC, id DESC
         LIMIT $4",
        trainee_id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(pool)
    .await?;

    let summaries = queries::load_summaries(pool, &ids).await?;
    Ok(page.build_page(summaries, |summary| (summary.created_at, summary.id)))
}

pub async fn list_program_evaluations(
    pool: &Pool,
    admin: &CurrentUser,
    filter: &ProgramEvaluationFilter,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Page<EvaluationSummary>> {
    let sort_keys = match filter.queue {
        Some(ReviewQueue::Outstanding) => list_keys_by_due_date(pool, admin, filter, page).await?,
        _ => list_keys_newest_first(pool, admin, filter, page).await?,
    };
    load_page(pool, admin, page.build_id_page(sort_keys)).await
}

async fn list_keys_by_due_date(
    pool: &Pool,
    admin: &CurrentUser,
    filter: &ProgramEvaluationFilter,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<InstantKey>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query!(
        "SELECT due_at, id
         FROM evaluations
         WHERE program_id = $1 AND subject_id IS DISTINCT FROM $2 AND status = ANY($3)
           AND ($4::uuid IS NULL OR subject_id = $4)
           AND ($5::timestamptz IS NULL OR (due_at, id) > ($5, $6))
         ORDER BY due_at, id
         LIMIT $7",
        admin.program_id,
        admin.id,
        filter.list_statuses() as Vec<EvaluationStatus>,
        filter.subject_id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .map(|row| (row.due_at, row.id))
    .fetch_all(pool)
    .await
}

/// Merges a page of each status, because the index is in this order only within one status.
async fn list_keys_newest_first(
    pool: &Pool,
    admin: &CurrentUser,
    filter: &ProgramEvaluationFilter,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Vec<InstantKey>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query!(
        r#"SELECT sorted_at AS "sorted_at!", id
           FROM unnest($3::evaluation_status[]) AS listed_status
           CROSS JOIN LATERAL (
               SELECT coalesce(submitted_at, created_at) AS sorted_at, id
               FROM evaluations
               WHERE program_id = $1 AND subject_id IS DISTINCT FROM $2 AND status = listed_status
                 AND ($4::uuid IS NULL OR subject_id = $4)
                 AND coalesce((status = 'submitted' AND requires_subject_signature) = $5, true)
                 AND (NOT $6 OR id IN (
                     SELECT id FROM evaluations WHERE program_id = $1 AND flag_comment IS NOT NULL
                 ))
                 AND (coalesce(submitted_at, created_at), id) < (coalesce($7::timestamptz, 'infinity'), $8)
               ORDER BY sorted_at DESC, id DESC
               LIMIT $9
           ) AS newest
           ORDER BY sorted_at DESC, id DESC
           LIMIT $9"#,
        admin.program_id,
        admin.id,
        filter.list_statuses() as Vec<EvaluationStatus>,
        filter.subject_id,
        filter.get_awaiting_signature_filter(),
        filter.queue == Some(ReviewQueue::Flagged),
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .map(|row| (row.sorted_at, row.id))
    .fetch_all(pool)
    .await
}

async fn load_page(
    pool: &Pool,
    user: &CurrentUser,
    ids: Page<Uuid>,
) -> sqlx::Result<Page<EvaluationSummary>> {
    let items = queries::find_summaries(pool, user, &ids.items).await?;
    Ok(ids.with_items(items))
}
