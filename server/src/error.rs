use axum::{
    Json,
    http::{HeaderName, HeaderValue, StatusCode, header},
    response::{AppendHeaders, IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

const MAX_REJECTION_MESSAGE_BYTES: usize = 1024;

pub type ApiResult<T> = Result<T, ApiError>;

/// The stable identifier of an error. Clients choose their text by it.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    InvalidHandle,
    IncorrectCode,
    CodeExpired,
    Unauthorized,
    RouteNotFound,
    UserNotFound,
    MediaNotFound,
    InboxItemNotFound,
    FirmwareNotFound,
    MethodNotAllowed,
    RequestTimeout,
    HandleTaken,
    UploadOffsetMismatch,
    UploadLengthMismatch,
    UploadLocked,
    UploadIncomplete,
    ChecksumMismatch,
    RequestTooLarge,
    BundleTooLarge,
    QuotaExceeded,
    RangeNotSatisfiable,
    TooManyCodeRequests,
    TooManyAttempts,
    TooManyPendingItems,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        match self {
            Self::InvalidRequest
            | Self::InvalidEmail
            | Self::InvalidHandle
            | Self::IncorrectCode
            | Self::CodeExpired => StatusCode::BAD_REQUEST,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::RouteNotFound
            | Self::UserNotFound
            | Self::MediaNotFound
            | Self::InboxItemNotFound
            | Self::FirmwareNotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            Self::HandleTaken
            | Self::UploadOffsetMismatch
            | Self::UploadLengthMismatch
            | Self::UploadLocked
            | Self::UploadIncomplete
            | Self::ChecksumMismatch => StatusCode::CONFLICT,
            Self::RequestTooLarge | Self::BundleTooLarge | Self::QuotaExceeded => {
                StatusCode::PAYLOAD_TOO_LARGE
            }
            Self::RangeNotSatisfiable => StatusCode::RANGE_NOT_SATISFIABLE,
            Self::TooManyCodeRequests | Self::TooManyAttempts | Self::TooManyPendingItems => {
                StatusCode::TOO_MANY_REQUESTS
            }
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    pub fn with_message(self, message: impl Into<String>) -> ApiError {
        ApiError {
            body: ErrorBody {
                code: self,
                message: message.into(),
            },
            headers: Vec::new(),
        }
    }
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// English text for developers.
    message: String,
}

#[derive(Debug)]
pub struct ApiError {
    body: ErrorBody,
    headers: Vec<(HeaderName, HeaderValue)>,
}

impl ApiError {
    pub fn with_header(mut self, name: HeaderName, value: impl Into<HeaderValue>) -> Self {
        self.headers.push((name, value.into()));
        self
    }

    pub fn is_unauthorized(&self) -> bool {
        matches!(self.body.code, ErrorCode::Unauthorized)
    }
}

/// An unexpected failure is logged, and its cause is kept from the client.
impl<E: std::error::Error> From<E> for ApiError {
    fn from(error: E) -> Self {
        tracing::error!(%error, "request failed");
        ErrorCode::InternalError.with_message("Internal server error")
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        (
            self.body.code.get_status(),
            AppendHeaders(self.headers),
            Json(self.body),
        )
            .into_response()
    }
}

/// Gives an `ErrorBody` to the errors that axum and tower-http produce as plain text: extractor
/// rejections, unknown routes and methods, timeouts and unsatisfiable ranges.
pub async fn convert_framework_error(response: Response) -> Response {
    let status = response.status();
    let is_json = response
        .headers()
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value == "application/json");
    if is_json || !(status.is_client_error() || status.is_server_error()) {
        return response;
    }

    let code = match status {
        StatusCode::NOT_FOUND => ErrorCode::RouteNotFound,
        StatusCode::METHOD_NOT_ALLOWED => ErrorCode::MethodNotAllowed,
        StatusCode::REQUEST_TIMEOUT => ErrorCode::RequestTimeout,
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::RequestTooLarge,
        StatusCode::RANGE_NOT_SATISFIABLE => ErrorCode::RangeNotSatisfiable,
        _ if status.is_client_error() => ErrorCode::InvalidRequest,
        _ => ErrorCode::InternalError,
    };
    let (parts, body) = response.into_parts();
    let message = match axum::body::to_bytes(body, MAX_REJECTION_MESSAGE_BYTES).await {
        Ok(text) if !text.is_empty() => String::from_utf8_lossy(&text).into_owned(),
        _ => status.to_string(),
    };
    let mut error = code.with_message(message);
    if let Some(content_range) = parts.headers.get(header::CONTENT_RANGE) {
        error = error.with_header(header::CONTENT_RANGE, content_range);
    }
    error.into_response()
}
