use chrono::{DateTime, Datelike, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::is_lowercase_hex;
use crate::error::{ApiResult, ErrorCode};

const MAX_NAME_CHARACTERS: usize = 100;
const MAX_OUTLINE_POINTS: usize = 64;
const DIGITS_PER_OUTLINE_POINT: usize = 4;

/// What the inbox shows of a session before it is downloaded.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionSummary {
    /// Null for a session without a track.
    #[schema(required, min_length = 1, max_length = 100)]
    track_name: Option<String>,
    #[schema(min_length = 1, max_length = 100)]
    vehicle_name: String,
    vehicle_type: VehicleType,
    started_at: DateTime<Utc>,
    #[schema(maximum = 65535)]
    lap_count: u16,
    /// Whole milliseconds. Null for a session without a valid lap.
    #[schema(required)]
    best_lap_ms: Option<u32>,
    /// The shape without its location or scale: up to 64 points on a grid of 256 by 256, each as
    /// two bytes (east, then north), in lower-case hexadecimal.
    #[schema(pattern = "^([0-9a-f]{4})*$", max_length = 256)]
    track_outline: String,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum VehicleType {
    Bike,
    Kart,
    Quad,
    Car,
}

impl SessionSummary {
    pub fn validate(&self) -> ApiResult<()> {
        let message = if !self.track_name.as_deref().is_none_or(is_valid_name) {
            format!("trackName must have 1 to {MAX_NAME_CHARACTERS} characters, none of them NUL")
        } else if !is_valid_name(&self.vehicle_name) {
            format!("vehicleName must have 1 to {MAX_NAME_CHARACTERS} characters, none of them NUL")
        } else if !(0..=9999).contains(&self.started_at.year()) {
            "startedAt must have a four-digit year".to_owned()
        } else if !is_valid_outline(&self.track_outline) {
            format!("trackOutline must be at most {MAX_OUTLINE_POINTS} points in hexadecimal")
        } else {
            return Ok(());
        };
        Err(ErrorCode::InvalidRequest.with_message(message))
    }
}

fn is_valid_name(name: &str) -> bool {
    (1..=MAX_NAME_CHARACTERS).contains(&name.chars().count()) && !name.contains('\0')
}

fn is_valid_outline(outline: &str) -> bool {
    outline.len() <= MAX_OUTLINE_POINTS * DIGITS_PER_OUTLINE_POINT
        && outline.len().is_multiple_of(DIGITS_PER_OUTLINE_POINT)
        && is_lowercase_hex(outline)
}
