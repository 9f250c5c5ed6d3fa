//! Exactly-once writes with conflict detection, for every resource that the app queues offline.

use actix_web::body::BoxBody;
use actix_web::{HttpRequest, HttpResponse, Responder, ResponseError};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::changes::Resource;
use crate::database::{Database, Pool, Transaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::validation::{check_field, validate_range};

/// Leaves room for the next revision in an `integer` column.
const MAX_REVISION: i32 = 1_000_000_000;

#[derive(Clone, Copy)]
pub struct SyncWrite {
    pub resource: Resource,
    pub user_id: Uuid,
    pub record_id: Uuid,
    pub write_id: Uuid,
    pub revision: i32,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct DeleteQuery {
    /// Identifies this write; repeating it has no further effect.
    pub write_id: Uuid,
    /// One above the revision that the client last read.
    pub revision: i32,
}

impl DeleteQuery {
    pub fn to_write(&self, resource: Resource, user_id: Uuid, record_id: Uuid) -> SyncWrite {
        SyncWrite { resource, user_id, record_id, write_id: self.write_id, revision: self.revision }
    }
}

/// Responds with the stored record, or with 204 to a repeated save of a record deleted since.
pub struct SavedRecord<Record>(pub Option<Record>);

impl<Record: Serialize> Responder for SavedRecord<Record> {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        match self.0 {
            Some(record) => HttpResponse::Ok().json(record),
            None => HttpResponse::NoContent().finish(),
        }
    }
}

/// Runs `save_record` once per `write.write_id`. A repeat is answered from `find_record`.
///
/// `save_record` authorizes the change and stores `write.revision` on the record. If it returns a
/// 4xx, its changes are rolled back and the refusal becomes the write's outcome.
pub async fn apply_save<Record>(
    database: &Database,
    write: SyncWrite,
    save_record: impl AsyncFnOnce(&mut Transaction) -> ApiResult<Record>,
    find_record: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<Option<Record>>,
) -> ApiResult<SavedRecord<Record>> {
    if let Some(record) = apply_write(database, write, save_record).await? {
        return Ok(SavedRecord(Some(record)));
    }

    let mut transaction = database.begin().await?;
    let current_record = find_record(&mut transaction).await?;
    transaction.commit().await?;
    Ok(SavedRecord(current_record))
}

/// Runs `delete_record` once per `write.write_id`. It must succeed for an unknown id.
pub async fn apply_delete(
    database: &Database,
    write: SyncWrite,
    delete_record: impl AsyncFnOnce(&mut Transaction) -> ApiResult<()>,
) -> ApiResult<HttpResponse> {
    apply_write(database, write, delete_record).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns `None` if an earlier request applied the write.
async fn apply_write<Output>(
    database: &Database,
    write: SyncWrite,
    change_record: impl AsyncFnOnce(&mut Transaction) -> ApiResult<Output>,
) -> ApiResult<Option<Output>> {
    check_field("revision", validate_range(1..=MAX_REVISION)(&write.revision, &()))?;

    let mut transaction = database.begin().await?;
    let result = match claim_write(&mut transaction, write).await? {
        Claim::Granted => change_record(&mut transaction).await,
        Claim::Denied => Err(build_denial(&mut transaction, write).await?),
        Claim::Repeated => {
            transaction.rollback().await?;
            return replay_outcome(&database.pool, write).await.map(|()| None);
        }
    };

    match result {
        Ok(output) => {
            transaction.commit().await?;
            Ok(Some(output))
        }
        Err(refusal) if refusal.status_code().is_client_error() => {
            transaction.rollback().await?;
            insert_refusal(&database.pool, write, &refusal).await?;
            // A concurrent duplicate may have stored its outcome first.
            replay_outcome(&database.pool, write).await.map(|()| None)
        }
        Err(error) => Err(error),
    }
}

enum Claim {
    Granted,
    /// The revision is stale, or the record belongs to another user.
    Denied,
    Repeated,
}

/// Registers the write and advances the revision. Both rows stay locked until the transaction
/// ends, so duplicates and competing writes wait for its outcome.
async fn claim_write(connection: &mut PgConnection, write: SyncWrite) -> sqlx::Result<Claim> {
    let claim = sqlx::query!(
        r#"WITH new_write AS (
               INSERT INTO sync_writes (user_id, write_id, record_id)
               VALUES ($1, $2, $3)
               ON CONFLICT (user_id, write_id) DO NOTHING
               RETURNING user_id, record_id
           ), new_revision AS (
               INSERT INTO sync_revisions AS stored (record_id, resource, user_id, revision)
               SELECT record_id, $4, user_id, $5
               FROM new_write
               ON CONFLICT (record_id, resource) DO UPDATE
               SET revision = excluded.revision
               WHERE stored.user_id = excluded.user_id AND stored.revision < excluded.revision
               RETURNING revision
           )
           SELECT EXISTS (SELECT FROM new_write) AS "is_new!",
                  EXISTS (SELECT FROM new_revision) AS "is_granted!""#,
        write.user_id,
        write.write_id,
        write.record_id,
        write.resource as Resource,
        write.revision
    )
    .fetch_one(connection)
    .await?;

    Ok(match (claim.is_new, claim.is_granted) {
        (false, _) => Claim::Repeated,
        (true, false) => Claim::Denied,
        (true, true) => Claim::Granted,
    })
}

async fn build_denial(connection: &mut PgConnection, write: SyncWrite) -> sqlx::Result<ApiError> {
    let stored = sqlx::query!(
        "SELECT user_id, revision
         FROM sync_revisions
         WHERE record_id = $1 AND resource = $2",
        write.record_id,
        write.resource as Resource
    )
    .fetch_one(connection)
    .await?;

    if stored.user_id != write.user_id {
        return Ok(build_not_found(write));
    }

    let conflict = ApiError::new(
        ErrorCode::RevisionConflict,
        "This was changed on another device",
        format!("revision {} is not above the stored revision {}", write.revision, stored.revision),
    );
    Ok(conflict.with_current_revision(stored.revision))
}

/// The one 404 of synced writes, so that an unknown id and another user's id look the same.
pub fn build_not_found(write: SyncWrite) -> ApiError {
    ApiError::not_found("record", write.record_id)
}

async fn insert_refusal(pool: &Pool, write: SyncWrite, refusal: &ApiError) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sync_writes (user_id, write_id, record_id, refusal)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, write_id) DO NOTHING",
        write.user_id,
        write.write_id,
        write.record_id,
        Json(refusal) as _
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns the stored outcome of the write: `Ok` if it was applied, otherwise its refusal.
async fn replay_outcome(pool: &Pool, write: SyncWrite) -> ApiResult<()> {
    let outcome = sqlx::query!(
        r#"SELECT record_id, refusal AS "refusal: Json<ApiError>"
           FROM sync_writes
           WHERE user_id = $1 AND write_id = $2"#,
        write.user_id,
        write.write_id
    )
    .fetch_one(pool)
    .await?;

    if outcome.record_id != write.record_id {
        return Err(ApiError::validation_failed(
            "writeId",
            "This change could not be saved. Try again.",
            format!("writeId {} was used for record {}", write.write_id, outcome.record_id),
        ));
    }

    match outcome.refusal {
        Some(Json(refusal)) => Err(refusal),
        None => Ok(()),
    }
}
