//! File operations that media and firmware share.

use std::{io, path::Path};

use axum::{body::Body, extract::Request, http::StatusCode, response::Response};
use futures_util::TryStreamExt;
use sha2::{Digest, Sha256};
use tokio::fs::File;
use tokio_util::io::ReaderStream;
use tower_http::services::ServeFile;
use utoipa::ToSchema;

const READ_BUFFER_BYTES: usize = 64 * 1024;

/// Raw bytes.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct BinaryBody(
    #[expect(dead_code, reason = "only the OpenAPI file uses this type")] Vec<u8>,
);

/// Turns a `NotFound` error into `None`.
pub fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
        other => other.map(Some),
    }
}

/// Returns the digest in lower-case hexadecimal.
pub async fn compute_sha256(path: &Path) -> io::Result<String> {
    let mut chunks = ReaderStream::with_capacity(File::open(path).await?, READ_BUFFER_BYTES);
    let mut hasher = Sha256::new();
    while let Some(chunk) = chunks.try_next().await? {
        hasher.update(&chunk);
    }
    Ok(hex::encode(hasher.finalize()))
}

/// Streams the file, or the part that the `Range` header selects. `None` if there is no such file.
pub async fn serve_file(path: &Path, request: Request) -> io::Result<Option<Response>> {
    let response = ignore_not_found(ServeFile::new(path).try_call(request).await)?;
    Ok(response
        .filter(|response| response.status() != StatusCode::NOT_FOUND)
        .map(|response| response.map(Body::new)))
}
