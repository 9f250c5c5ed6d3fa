//! The files in `DOCUMENTS_DIRECTORY`, each named by its document's id.

use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};
use std::time::Duration;

use tempfile::{NamedTempFile, TempPath};
use uuid::Uuid;

use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Inside the documents directory, because a rename is atomic only within one volume.
const TEMPORARY_DIRECTORY_NAME: &str = "tmp";

const MAX_TEMPORARY_FILE_AGE: Duration = Duration::from_hours(24);

pub fn get_file_path(config: &Config, document_id: Uuid) -> PathBuf {
    config.documents_directory.join(document_id.to_string())
}

/// Creates a file that is deleted when it is dropped.
pub async fn create_temporary_file(config: &Config) -> ApiResult<NamedTempFile> {
    let directory = config.documents_directory.join(TEMPORARY_DIRECTORY_NAME);
    run_blocking(move || {
        std::fs::create_dir_all(&directory)?;
        remove_expired_files(&directory)?;
        NamedTempFile::new_in(directory)
    })
    .await
}

/// Removes the temporary files of processes that were killed during an upload.
fn remove_expired_files(directory: &Path) -> io::Result<()> {
    for entry in directory.read_dir()?.flatten() {
        let modified_at = entry.metadata().and_then(|metadata| metadata.modified());
        let age = modified_at.ok().and_then(|instant| instant.elapsed().ok());
        if age.is_some_and(|age| age > MAX_TEMPORARY_FILE_AGE) {
            // A concurrent upload may have removed it first.
            let _ = std::fs::remove_file(entry.path());
        }
    }
    Ok(())
}

/// Gives a received file its final name.
pub async fn persist_file(
    config: &Config,
    temporary_path: TempPath,
    document_id: Uuid,
) -> ApiResult<()> {
    let path = get_file_path(config, document_id);
    let directory = config.documents_directory.clone();
    run_blocking(move || {
        temporary_path.persist(path)?;
        // The rename survives a power loss only once its directory is synced.
        if cfg!(unix) {
            std::fs::File::open(directory)?.sync_all()?;
        }
        Ok(())
    })
    .await
}

/// Call it once the rows are gone. A file that remains is unreachable, so a failure is only logged.
pub async fn remove_files(config: &Config, document_ids: &[Uuid]) {
    for document_id in document_ids {
        if let Err(error) = tokio::fs::remove_file(get_file_path(config, *document_id)).await {
            tracing::warn!(%document_id, %error, "document file was not removed");
        }
    }
}

/// Runs a file operation off the worker thread.
pub async fn run_blocking<T: Send + 'static>(
    operation: impl FnOnce() -> io::Result<T> + Send + 'static,
) -> ApiResult<T> {
    actix_web::web::block(operation).await.map_err(ApiError::internal)?.map_err(convert_io_error)
}

pub fn convert_io_error(error: io::Error) -> ApiError {
    if !matches!(
        error.kind(),
        ErrorKind::StorageFull | ErrorKind::QuotaExceeded | ErrorKind::FileTooLarge
    ) {
        return ApiError::service_unavailable("document storage", error);
    }

    tracing::error!(%error, "the volume of DOCUMENTS_DIRECTORY is full");
    ApiError::new(
        ErrorCode::ServiceUnavailable,
        "The server has no room for this file",
        "the volume of DOCUMENTS_DIRECTORY is full",
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn names_a_full_volume_as_the_cause() {
        let error = convert_io_error(ErrorKind::StorageFull.into());

        assert_eq!(error.detail, "the volume of DOCUMENTS_DIRECTORY is full");
    }
}
