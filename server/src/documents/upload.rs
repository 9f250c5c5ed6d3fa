//! Streams a multipart upload to a temporary file, and checks its name, size and content.

use actix_multipart::{Field, Multipart};
use actix_web::dev::Payload;
use actix_web::http::header::ContentLength;
use actix_web::web::{Header, Query};
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use tempfile::TempPath;
use tokio::io::AsyncWriteExt;
use utoipa::{IntoParams, ToSchema};

use super::file_types::{FileType, Format};
use super::storage::{self, convert_io_error};
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::multipart::{
    BYTES_PER_MIB, FILE_FIELD, build_file_size_error, build_missing_file_error, read_next,
};
use crate::validation::{check_field, require, validate_name};

const MAX_FILE_BYTES: usize = 25 * BYTES_PER_MIB;
/// Allows for the boundaries and part headers around the file.
const MAX_FORM_BYTES: usize = MAX_FILE_BYTES + 16 * 1024;

/// Describes the request body in the OpenAPI document.
#[derive(ToSchema)]
pub struct DocumentForm {
    /// The form's only part, of at most 25 MiB.
    #[schema(value_type = String, format = Binary)]
    #[expect(dead_code, reason = "`Upload` streams the part")]
    file: Vec<u8>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UploadQuery {
    /// Replaces the part's file name, which React Native sends percent-encoded.
    name: Option<String>,
}

/// A request body that is still unread, so that a handler can authorize before receiving it.
pub struct Upload {
    form: Multipart,
    name: Option<String>,
    content_length: Option<usize>,
}

pub struct ReceivedFile {
    /// Dropping it deletes the file.
    pub temporary_path: TempPath,
    pub name: String,
    pub mime_type: &'static str,
    pub byte_count: usize,
}

impl FromRequest for Upload {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        type Parts = (Multipart, Query<UploadQuery>, Option<Header<ContentLength>>);

        let parts = Parts::from_request(request, payload);
        Box::pin(async move {
            let (form, query, content_length) = parts.await?;
            Ok(Self {
                form,
                name: query.into_inner().name,
                content_length: content_length.map(|header| header.into_inner().into_inner()),
            })
        })
    }
}

impl Upload {
    pub async fn receive_file(mut self, config: &Config) -> ApiResult<ReceivedFile> {
        if self.content_length.is_some_and(|length| length > MAX_FORM_BYTES) {
            return Err(build_file_size_error(MAX_FILE_BYTES));
        }

        let part = read_next(&mut self.form, MAX_FILE_BYTES).await?;
        let Some(mut part) = part.filter(|part| part.name() == Some(FILE_FIELD)) else {
            return Err(build_missing_file_error());
        };
        let (name, file_type) = identify_file(&part, self.name.as_deref())?;

        let (file, temporary_path) = storage::create_temporary_file(config).await?.into_parts();
        let byte_count = write_part(&mut part, file.into()).await?;
        check_field(FILE_FIELD, require(byte_count > 0, "This file is empty"))?;
        validate_content(&temporary_path, file_type).await?;

        Ok(ReceivedFile { temporary_path, name, mime_type: file_type.mime_type, byte_count })
    }
}

/// Returns the display name, which always ends in an extension of the returned type.
fn identify_file(part: &Field, name: Option<&str>) -> ApiResult<(String, &'static FileType)> {
    let part_name = part.content_disposition().and_then(|header| header.get_filename());
    let name = sanitize_file_name(name.or(part_name).unwrap_or_default());
    check_field("name", validate_name(&name, &()))?;

    if let Some(file_type) = FileType::find_by_file_name(&name) {
        return Ok((name, file_type));
    }

    // Android's document providers often give names without an extension.
    let mime_type = part.content_type().map(|mime| mime.essence_str()).unwrap_or_default();
    match FileType::find_by_mime_type(mime_type) {
        Some(file_type) => Ok((format!("{name}.{}", file_type.extension), file_type)),
        None => Err(build_type_error(
            "Choose a PDF, PNG, JPEG, text, Word, Excel or PowerPoint file",
            format!("neither name {name:?} nor Content-Type {mime_type:?} is an accepted type"),
        )),
    }
}

/// Drops directories, control characters, and the bidirectional controls that disguise extensions.
fn sanitize_file_name(path: &str) -> String {
    let is_hidden = |character: char| {
        character.is_control()
            || matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
    };
    let base_name = path.rsplit(['/', '\\']).next().unwrap_or_default();
    base_name.replace(is_hidden, "").trim().to_owned()
}

/// Returns the number of bytes written.
async fn write_part(part: &mut Field, mut file: tokio::fs::File) -> ApiResult<usize> {
    let mut byte_count = 0;
    while let Some(chunk) = read_next(part, MAX_FILE_BYTES).await? {
        byte_count += chunk.len();
        if byte_count > MAX_FILE_BYTES {
            return Err(build_file_size_error(MAX_FILE_BYTES));
        }
        file.write_all(&chunk).await.map_err(convert_io_error)?;
    }

    // Tokio reports the last write's error from `flush`, not from `sync_all`.
    file.flush().await.map_err(convert_io_error)?;
    file.sync_all().await.map_err(convert_io_error)?;
    Ok(byte_count)
}

async fn validate_content(path: &TempPath, file_type: &'static FileType) -> ApiResult<()> {
    let path = path.to_path_buf();
    if storage::run_blocking(|| file_type.matches_content(std::fs::File::open(path)?)).await? {
        return Ok(());
    }

    let message = match file_type.format {
        Format::Utf8Text => "Save the file as UTF-8 text and try again".to_owned(),
        _ => format!("This isn’t a valid {} file", file_type.extension.to_uppercase()),
    };
    Err(build_type_error(&message, format!("{FILE_FIELD} content is not {}", file_type.mime_type)))
}

fn build_type_error(message: &str, detail: String) -> ApiError {
    ApiError::new(ErrorCode::UnsupportedMediaType, message, detail).with_field(FILE_FIELD)
}
