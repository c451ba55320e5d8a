//! Logger firmware, read from `<FIRMWARE_DIRECTORY>/<version>/` on each request.

use std::{
    io,
    path::{self, PathBuf},
};

use axum::{
    Json,
    extract::{Path, Request, State},
    response::Response,
};
use semver::Version;
use serde::Serialize;
use tokio::fs;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiError, ApiResult, ErrorBody, ErrorCode},
    files::{BinaryBody, compute_sha256, ignore_not_found, serve_file},
    state::AppState,
};

const IMAGE_FILE_NAME: &str = "firmware.bin";

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_latest_firmware))
        .routes(routes!(download_firmware))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FirmwareRelease {
    /// A semantic version, such as `1.4.0`.
    #[schema(value_type = String)]
    version: Version,
    size_bytes: u64,
    /// The digest of the whole image file, in lower-case hexadecimal.
    sha256: String,
    release_notes: ReleaseNotes,
}

/// Plain text by language. A language without a translation is absent.
#[derive(Serialize, ToSchema)]
struct ReleaseNotes {
    en: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pl: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    de: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    it: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    es: Option<String>,
}

/// Describes the highest published firmware version.
#[utoipa::path(get, path = "/firmware/latest", tag = "firmware", responses(
    (status = 200, description = "The release", body = FirmwareRelease),
    (status = 404, description = "`firmwareNotFound`: nothing is published", body = ErrorBody),
))]
async fn get_latest_firmware(State(state): State<AppState>) -> ApiResult<Json<FirmwareRelease>> {
    for version in list_versions_descending(get_firmware_directory(&state)?).await? {
        let directory = get_release_directory(&state, &version)?;
        match read_release(&directory, version).await? {
            Some(release) => return Ok(Json(release)),
            None => tracing::warn!(
                ?directory,
                "release lacks {IMAGE_FILE_NAME} or notes.en.txt"
            ),
        }
    }
    Err(create_not_found_error())
}

/// Downloads a firmware image.
#[utoipa::path(get, path = "/firmware/{version}", tag = "firmware",
    params(
        ("version" = String, Path, description = "A semantic version"),
        ("Range" = Option<String>, Header, nullable = false, description = "One byte range"),
    ),
    responses(
        (status = 200, description = "The image", body = BinaryBody, content_type = "application/octet-stream"),
        (status = 206, description = "The range", body = BinaryBody, content_type = "application/octet-stream",
            headers(("Content-Range" = String))),
        (status = 404, description = "`firmwareNotFound`", body = ErrorBody),
        (status = 416, description = "`rangeNotSatisfiable`", body = ErrorBody),
    ),
)]
async fn download_firmware(
    State(state): State<AppState>,
    Path(version): Path<Version>,
    request: Request,
) -> ApiResult<Response> {
    let image_path = get_release_directory(&state, &version)?.join(IMAGE_FILE_NAME);
    serve_file(&image_path, request)
        .await?
        .ok_or_else(create_not_found_error)
}

fn get_firmware_directory(state: &AppState) -> ApiResult<&path::Path> {
    state
        .config
        .firmware_directory
        .as_deref()
        .ok_or_else(create_not_found_error)
}

fn get_release_directory(state: &AppState, version: &Version) -> ApiResult<PathBuf> {
    Ok(get_firmware_directory(state)?.join(version.to_string()))
}

async fn list_versions_descending(directory: &path::Path) -> io::Result<Vec<Version>> {
    let mut versions = Vec::new();
    let mut entries = fs::read_dir(directory).await?;
    while let Some(entry) = entries.next_entry().await? {
        if let Ok(version) = Version::parse(&entry.file_name().to_string_lossy()) {
            versions.push(version);
        }
    }
    versions.sort_by(|left, right| right.cmp(left));
    Ok(versions)
}

async fn read_release(
    directory: &path::Path,
    version: Version,
) -> io::Result<Option<FirmwareRelease>> {
    let image_path = directory.join(IMAGE_FILE_NAME);
    let image_metadata = ignore_not_found(fs::metadata(&image_path).await)?;
    let (Some(image_metadata), Some(en)) = (image_metadata, read_notes(directory, "en").await?)
    else {
        return Ok(None);
    };
    Ok(Some(FirmwareRelease {
        version,
        size_bytes: image_metadata.len(),
        sha256: compute_sha256(&image_path).await?,
        release_notes: ReleaseNotes {
            en,
            pl: read_notes(directory, "pl").await?,
            de: read_notes(directory, "de").await?,
            it: read_notes(directory, "it").await?,
            es: read_notes(directory, "es").await?,
        },
    }))
}

async fn read_notes(directory: &path::Path, language: &str) -> io::Result<Option<String>> {
    let notes = fs::read_to_string(directory.join(format!("notes.{language}.txt"))).await;
    Ok(ignore_not_found(notes)?.map(|text| text.trim().to_owned()))
}

fn create_not_found_error() -> ApiError {
    ErrorCode::FirmwareNotFound.with_message("No such firmware release")
}
