use std::time::Duration;

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{HeaderValue, Method, StatusCode, header},
    middleware,
};
use tower_http::{
    cors::CorsLayer,
    set_header::SetResponseHeaderLayer,
    timeout::TimeoutLayer,
    trace::{DefaultOnResponse, TraceLayer},
};
use tracing::{Level, Span};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    account, auth,
    config::Config,
    error::convert_framework_error,
    events, firmware, health, inbox,
    media::{self, UPLOAD_LENGTH, UPLOAD_OFFSET},
    sessions,
    state::AppState,
    users,
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
const MAX_JSON_BODY_BYTES: usize = 64 * 1024;
const PREFLIGHT_MAX_AGE: Duration = Duration::from_secs(3600);

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(auth::create_routes())
        .merge(account::create_routes())
        .merge(users::create_routes())
        .merge(sessions::create_routes())
        .merge(inbox::create_routes())
        .merge(events::create_routes())
        .merge(firmware::create_routes())
        .merge(health::create_routes())
        .layer(TimeoutLayer::with_status_code(
            StatusCode::REQUEST_TIMEOUT,
            REQUEST_TIMEOUT,
        ))
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        // An upload may outlast REQUEST_TIMEOUT; it has an idle timeout instead.
        .merge(media::create_routes())
}

pub fn create_router(state: AppState) -> Router {
    Router::from(create_routes())
        .layer(middleware::map_response(convert_framework_error))
        // The phones' HTTP stacks otherwise keep responses, tokens included, in a disk cache.
        .layer(SetResponseHeaderLayer::overriding(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(create_cors_layer(&state.config))
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(create_request_span)
                .on_response(DefaultOnResponse::new().level(Level::INFO)),
        )
        .with_state(state)
}

fn create_cors_layer(config: &Config) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(config.cors_origins.clone())
        .allow_methods([
            Method::GET,
            Method::HEAD,
            Method::POST,
            Method::PUT,
            Method::PATCH,
            Method::DELETE,
        ])
        .allow_headers([
            header::AUTHORIZATION,
            header::CONTENT_TYPE,
            header::RANGE,
            UPLOAD_OFFSET,
            UPLOAD_LENGTH,
        ])
        .expose_headers([
            header::CONTENT_RANGE,
            header::RETRY_AFTER,
            UPLOAD_OFFSET,
            UPLOAD_LENGTH,
        ])
        .max_age(PREFLIGHT_MAX_AGE)
}

/// Records the route template and not the URL, which can hold text that a user typed.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
