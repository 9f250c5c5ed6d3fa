//! Receives the file of an import into memory, and reads its table.

use actix_multipart::Multipart;
use actix_web::web;
use utoipa::ToSchema;

use super::reader::{self, Layout, Table, build_unreadable_file_error};
use crate::error::ApiResult;
use crate::multipart::{
    BYTES_PER_MIB, FILE_FIELD, build_file_size_error, build_missing_file_error, read_next,
};

const MAX_FILE_BYTES: usize = 5 * BYTES_PER_MIB;

#[derive(ToSchema)]
pub struct ImportForm {
    /// CSV, TSV or XLSX, of at most 5 MiB.
    #[schema(value_type = String, format = Binary)]
    #[expect(dead_code, reason = "`receive_file` streams the part")]
    file: Vec<u8>,
}

pub async fn read_upload(upload: Multipart, layout: &'static Layout) -> ApiResult<Table> {
    let bytes = receive_file(upload).await?;
    web::block(move || reader::read_table(&bytes, layout))
        .await
        .map_err(build_unreadable_file_error)?
}

/// The `MultipartForm` extractor panics in debug builds on a part with an empty name.
async fn receive_file(mut upload: Multipart) -> ApiResult<Vec<u8>> {
    let mut part = loop {
        let part =
            read_next(&mut upload, MAX_FILE_BYTES).await?.ok_or_else(build_missing_file_error)?;
        if part.name() == Some(FILE_FIELD) {
            break part;
        }
    };

    let mut bytes = Vec::new();
    while let Some(chunk) = read_next(&mut part, MAX_FILE_BYTES).await? {
        if bytes.len() + chunk.len() > MAX_FILE_BYTES {
            return Err(build_file_size_error(MAX_FILE_BYTES));
        }
        bytes.extend_from_slice(&chunk);
    }
    Ok(bytes)
}
