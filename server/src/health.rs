use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiResult, ErrorBody, ErrorCode},
    state::AppState,
};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    /// The server's version.
    version: &'static str,
}

/// Checks that the server can query its database.
#[utoipa::path(get, path = "/health", tag = "health", responses(
    (status = 200, description = "The database answers", body = Health),
    (status = 503, description = "`serviceUnavailable`", body = ErrorBody),
))]
async fn check_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query!("SELECT 1 AS value")
        .fetch_one(&state.pool)
        .await
        .map_err(|error| {
            tracing::error!(%error, "health check failed");
            ErrorCode::ServiceUnavailable.with_message("The database is unavailable")
        })?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
