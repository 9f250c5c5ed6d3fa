use chrono::{TimeDelta, Utc};
use itertools::Itertools;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{ConferenceHandouts, Document, DocumentKind, UploadTarget};
use super::upload::ReceivedFile;
use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{InstantKey, Page, PageRequest};

const UPCOMING_PERIOD_BEFORE_NOW: TimeDelta = TimeDelta::days(1);
const UPCOMING_PERIOD_AFTER_NOW: TimeDelta = TimeDelta::days(7);

/// Loads documents in upload order, without an access check.
pub async fn load_documents(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Document>> {
    sqlx::query_as!(
        Document,
        r#"SELECT id, kind AS "kind: DocumentKind", owner_id, conference_id, name, mime_type,
                  byte_count, '/documents/' || id || '/content' AS "url!", created_at
           FROM documents
           WHERE id = ANY($1)
           ORDER BY created_at, id"#,
        ids
    )
    .fetch_all(executor)
    .await
}

/// Fails with 404 unless `user` can read the document.
pub async fn load_readable_document(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<Document> {
    let readable_ids = sqlx::query_scalar!(
        "SELECT documents.id
         FROM documents
         JOIN programs ON programs.id = documents.program_id
         WHERE documents.id = $1 AND programs.institution_id = $2
           AND (kind = 'handout' OR owner_id = $3 OR documents.program_id = $4 OR EXISTS (
               SELECT FROM learning_assignments
               WHERE material_id = documents.learning_material_id AND user_id = $3
           ))",
        id,
        user.institution_id,
        user.id,
        user.get_administered_program_id()
    )
    .fetch_all(&mut *connection)
    .await?;

    let document = load_documents(connection, &readable_ids).await?.pop();
    document.ok_or_else(|| ApiError::not_found("document", id))
}

/// Fails with 404 unless the conference belongs to the institution of `user`.
pub async fn load_conference_program_id(
    pool: &Pool,
    user: &CurrentUser,
    conference_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT program_id
         FROM conferences
         WHERE id = $1 AND institution_id = $2",
        conference_id,
        user.institution_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::not_found("conference", conference_id))
}

pub async fn list_portfolio(
    pool: &Pool,
    owner_id: Uuid,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Page<Document>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id
         FROM documents
         WHERE owner_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
         ORDER BY created_at DESC, id DESC
         LIMIT $4",
        owner_id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(pool)
    .await?;

    let newest_first = load_documents(pool, &ids).await?.into_iter().rev().collect();
    Ok(page.build_page(newest_first, get_sort_key))
}

pub async fn list_handouts(
    pool: &Pool,
    conference_id: Uuid,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Page<Document>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id
         FROM documents
         WHERE conference_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) > ($2, $3))
         ORDER BY created_at, id
         LIMIT $4",
        conference_id,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(pool)
    .await?;

    Ok(page.build_page(load_documents(pool, &ids).await?, get_sort_key))
}

fn get_sort_key(document: &Document) -> InstantKey {
    (document.created_at, document.id)
}

pub async fn list_upcoming_handouts(
    pool: &Pool,
    program_id: Uuid,
    page: &PageRequest<InstantKey>,
) -> sqlx::Result<Page<ConferenceHandouts>> {
    let (cursor_at, cursor_id) = page.cursor.unzip();
    let conferences = sqlx::query!(
        r#"SELECT id, start_at,
                  ARRAY(SELECT id FROM documents WHERE conference_id = conferences.id) AS "handout_ids!"
           FROM conferences
           WHERE program_id = $1 AND start_at BETWEEN $2 AND $3 AND NOT is_cancelled
             AND ($4::timestamptz IS NULL OR (start_at, id) > ($4, $5))
           ORDER BY start_at, id
           LIMIT $6"#,
        program_id,
        Utc::now() - UPCOMING_PERIOD_BEFORE_NOW,
        Utc::now() + UPCOMING_PERIOD_AFTER_NOW,
        cursor_at,
        cursor_id,
        page.row_limit
    )
    .fetch_all(pool)
    .await?;

    let ids = conferences.iter().flat_map(|row| &row.handout_ids).copied().collect_vec();
    let mut handouts_by_conference =
        load_documents(pool, &ids).await?.into_iter().into_group_map_by(|item| item.conference_id);

    Ok(page.build_page(conferences, |row| (row.start_at, row.id)).map(|row| ConferenceHandouts {
        conference_id: row.id,
        handouts: handouts_by_conference.remove(&Some(row.id)).unwrap_or_default(),
    }))
}

pub async fn insert_document(
    connection: &mut PgConnection,
    program_id: Uuid,
    target: UploadTarget,
    file: &ReceivedFile,
) -> sqlx::Result<Uuid> {
    let (kind, owner_id, conference_id) = match target {
        UploadTarget::Portfolio { owner_id } => (DocumentKind::Portfolio, Some(owner_id), None),
        UploadTarget::Handout { conference_id } => {
            (DocumentKind::Handout, None, Some(conference_id))
        }
        UploadTarget::Attachment => (DocumentKind::Attachment, None, None),
    };

    sqlx::query_scalar!(
        "INSERT INTO documents (id, program_id, kind, owner_id, conference_id, name, mime_type, byte_count)
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7)
         RETURNING id",
        program_id,
        kind as DocumentKind,
        owner_id,
        conference_id,
        file.name,
        file.mime_type,
        file.byte_count as i64
    )
    .fetch_one(connection)
    .await
}

/// Fails with 404 unless `id` is a handout or portfolio document of `program_id`.
pub async fn delete_document(
    connection: &mut PgConnection,
    program_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM documents
         WHERE id = $1 AND program_id = $2 AND kind <> 'attachment'",
        id,
        program_id
    )
    .execute(connection)
    .await?;

    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("document", id));
    }
    Ok(())
}
