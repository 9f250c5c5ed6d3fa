//! The filters and order of evaluation lists.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::models::{EvaluationStatus, EvaluationSummary};
use super::queries;
use crate::auth::CurrentUser;
use crate::pagination::{Page, PageRequest};

type SortKey = (DateTime<Utc>, Uuid);

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Relation {
    Evaluator,
    Subject,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OwnEvaluationFilter {
    /// The caller's part in the evaluations; both by default.
    #[param(inline)]
    pub relation: Option<Relation>,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReviewQueue {
    /// Ready to acknowledge.
    Inbox,
    AwaitingSignature,
    /// Not submitted yet. Ordered by due date; every other list is newest first.
    Outstanding,
    Flagged,
    Completed,
    /// Declined or voided.
    Withdrawn,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ProgramEvaluationFilter {
    #[param(inline)]
    pub queue: Option<ReviewQueue>,
    pub status: Option<EvaluationStatus>,
    pub subject_id: Option<Uuid>,
}

impl ProgramEvaluationFilter {
    fn list_statuses(&self) -> Vec<EvaluationStatus> {
        use EvaluationStatus as Status;

        let mut statuses = match self.queue {
            Some(ReviewQueue::Inbox) => vec![Status::Submitted, Status::Signed],
            Some(ReviewQueue::AwaitingSignature) => vec![Status::Submitted],
            Some(ReviewQueue::Outstanding) => Status::UNFINISHED.to_vec(),
            Some(ReviewQueue::Flagged | ReviewQueue::Completed) => Status::COMPLETED.to_vec(),
            Some(ReviewQueue::Withdrawn) => Status::WITHDRAWN.to_vec(),
            None => {
                [Status::UNFINISHED.as_slice(), &Status::COMPLETED, &Status::WITHDRAWN].concat()
            }
        };
        statuses.retain(|status| self.status.is_none_or(|requested| requested == *status));
        statuses
    }

    fn get_awaiting_signature_filter(&self) -> Option<bool> {
        match self.queue {
            Some(ReviewQueue::Inbox) => Some(false),
            Some(ReviewQueue::AwaitingSignature) => Some(true),
            _ => None,
        }
    }
}

pub async fn list_own_evaluations(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &OwnEvaluationFilter,
    page: &PageRequest<SortKey>,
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

    load_page(pool, user, page.build_page(sort_keys, |key| *key)).await
}

/// Returns unredacted summaries of the evaluations that the trainee requested, newest first.
pub async fn list_requested_evaluations(
    pool: &PgPool,
    trainee_id: Uuid,
    page: &PageRequest<SortKey>,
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
    pool: &PgPool,
    admin: &CurrentUser,
    filter: &ProgramEvaluationFilter,
    page: &PageRequest<SortKey>,
) -> sqlx::Result<Page<EvaluationSummary>> {
    let sort_keys = match filter.queue {
        Some(ReviewQueue::Outstanding) => list_keys_by_due_date(pool, admin, filter, page).await?,
        _ => list_keys_newest_first(pool, admin, filter, page).await?,
    };
    load_page(pool, admin, page.build_page(sort_keys, |key| *key)).await
}

async fn list_keys_by_due_date(
    pool: &PgPool,
    admin: &CurrentUser,
    filter: &ProgramEvaluationFilter,
    page: &PageRequest<SortKey>,
) -> sqlx::Result<Vec<SortKey>> {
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

async fn list_keys_newest_first(
    pool: &PgPool,
    admin: &CurrentUser,
    filter: &ProgramEvaluationFilter,
    page: &PageRequest<SortKey>,
) -> sqlx::Result<Vec<SortKey>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    sqlx::query!(
        r#"SELECT coalesce(submitted_at, created_at) AS "sorted_at!", id
           FROM evaluations
           WHERE program_id = $1 AND subject_id IS DISTINCT FROM $2 AND status = ANY($3)
             AND ($4::uuid IS NULL OR subject_id = $4)
             AND ($5::boolean IS NULL OR (status = 'submitted' AND requires_subject_signature) = $5)
             AND (NOT $6 OR flag_comment IS NOT NULL)
             AND ($7::timestamptz IS NULL OR (coalesce(submitted_at, created_at), id) < ($7, $8))
           ORDER BY coalesce(submitted_at, created_at) DESC, id DESC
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
    pool: &PgPool,
    user: &CurrentUser,
    sort_keys: Page<SortKey>,
) -> sqlx::Result<Page<EvaluationSummary>> {
    let ids = sort_keys.map(|(_, id)| id);
    let items = queries::find_summaries(pool, user, &ids.items).await?;
    Ok(Page { items, next_cursor: ids.next_cursor })
}
