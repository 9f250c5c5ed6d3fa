//! Sends an export in keyset batches. Each batch borrows a connection for one query only, so a
//! slow download holds one batch in memory and nothing in the pool.

use actix_web::HttpResponse;
use actix_web::http::header::ContentDisposition;
use actix_web::web::Bytes;
use async_stream::{stream, try_stream};
use futures_util::stream::LocalBoxStream;
use futures_util::{Stream, StreamExt};

use super::csv_format::{Cells, encode_file, encode_rows};
use super::scope::{ExportScope, Member};
use crate::error::{ApiError, ApiResult};

pub const BATCH_SIZE: i64 = 500;

const FAILURE_ROW: &str = "EXPORT FAILED: this file is incomplete\r\n";

pub struct Batch<Key> {
    pub rows: Vec<Cells>,
    /// The sort key after which the next batch starts, or `None` for the last batch.
    pub next_key: Option<Key>,
}

/// Takes the result of a query with `LIMIT BATCH_SIZE`: the sort key and cells of each row.
impl<Key: Copy> From<Vec<(Key, Cells)>> for Batch<Key> {
    fn from(keyed_rows: Vec<(Key, Cells)>) -> Self {
        let next_key = keyed_rows.get(BATCH_SIZE as usize - 1).map(|(key, _)| *key);
        Self { rows: keyed_rows.into_iter().map(|(_, cells)| cells).collect(), next_key }
    }
}

pub struct Export {
    header: &'static [&'static str],
    batches: LocalBoxStream<'static, sqlx::Result<Vec<Cells>>>,
}

impl Export {
    /// Pages through the program's records with `fetch_batch`.
    pub fn for_program<Key: 'static>(
        header: &'static [&'static str],
        scope: ExportScope,
        fetch_batch: impl AsyncFn(&ExportScope, Option<Key>) -> sqlx::Result<Batch<Key>> + 'static,
    ) -> Self {
        let batches = stream_batches(async move |after_key| fetch_batch(&scope, after_key).await);
        Self { header, batches: batches.boxed_local() }
    }

    /// Pages through the records of one member after another with `fetch_batch`.
    pub fn for_members<Key: 'static>(
        header: &'static [&'static str],
        scope: ExportScope,
        fetch_batch: impl AsyncFn(&ExportScope, &Member, Option<Key>) -> sqlx::Result<Batch<Key>>
        + 'static,
    ) -> Self {
        let batches = try_stream! {
            for member in scope.list_members().await? {
                let fetch_member_batch = async |key| fetch_batch(&scope, &member, key).await;
                for await rows in stream_batches(fetch_member_batch) {
                    yield rows?;
                }
            }
        };
        Self { header, batches: batches.boxed_local() }
    }

    /// A failure aborts the response before its last chunk. It also writes `FAILURE_ROW`, because
    /// a proxy that speaks HTTP/1.0 to this server hides the abort.
    pub fn into_response(mut self, file_name: &str) -> ApiResult<HttpResponse> {
        let header = encode_file(&[self.header.iter().map(ToString::to_string).collect()])?;
        let chunks = stream! {
            yield Ok(Bytes::from(header));
            while let Some(rows) = self.batches.next().await {
                match rows.map_err(ApiError::from).and_then(|rows| encode_rows(&rows)) {
                    Ok(chunk) => yield Ok(Bytes::from(chunk)),
                    Err(error) => {
                        yield Ok(Bytes::from(FAILURE_ROW));
                        // Lets Actix flush its write buffer, which it drops on an error.
                        tokio::task::yield_now().await;
                        yield Err(error);
                        return;
                    }
                }
            }
        };

        Ok(HttpResponse::Ok()
            .content_type("text/csv; charset=utf-8")
            .insert_header(ContentDisposition::attachment(file_name))
            .streaming(chunks))
    }
}

fn stream_batches<Key>(
    fetch_batch: impl AsyncFn(Option<Key>) -> sqlx::Result<Batch<Key>>,
) -> impl Stream<Item = sqlx::Result<Vec<Cells>>> {
    try_stream! {
        let mut after_key = None;
        loop {
            let batch = fetch_batch(after_key).await?;
            yield batch.rows;
            after_key = batch.next_key;
            if after_key.is_none() {
                break;
            }
        }
    }
}
