use chrono::{DateTime, Datelike, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiResult, ErrorCode};

const MAX_NAME_CHARACTERS: usize = 100;
const MAX_OUTLINE_POINTS: usize = 64;
/// Five decimal places are about one metre.
const COORDINATE_SCALE: f64 = 1e5;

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
    /// The server rounds coordinates to five decimal places.
    #[schema(max_items = 64)]
    track_outline: Vec<Coordinate>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum VehicleType {
    Bike,
    Kart,
    Quad,
    Car,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct Coordinate {
    #[schema(minimum = -90, maximum = 90)]
    lat: f64,
    #[schema(minimum = -180, maximum = 180)]
    lon: f64,
}

impl SessionSummary {
    pub fn validate(&self) -> ApiResult<()> {
        let message = if !self.track_name.as_deref().is_none_or(is_valid_name) {
            format!("trackName must have 1 to {MAX_NAME_CHARACTERS} characters, none of them NUL")
        } else if !is_valid_name(&self.vehicle_name) {
            format!("vehicleName must have 1 to {MAX_NAME_CHARACTERS} characters, none of them NUL")
        } else if !(0..=9999).contains(&self.started_at.year()) {
            "startedAt must have a four-digit year".to_owned()
        } else if self.track_outline.len() > MAX_OUTLINE_POINTS {
            format!("trackOutline must have at most {MAX_OUTLINE_POINTS} points")
        } else if self
            .track_outline
            .iter()
            .any(|point| point.lat.abs() > 90.0 || point.lon.abs() > 180.0)
        {
            "trackOutline must have lat within ±90 and lon within ±180".to_owned()
        } else {
            return Ok(());
        };
        Err(ErrorCode::InvalidRequest.with_message(message))
    }

    pub fn round_coordinates(&mut self) {
        for point in &mut self.track_outline {
            point.lat = (point.lat * COORDINATE_SCALE).round() / COORDINATE_SCALE;
            point.lon = (point.lon * COORDINATE_SCALE).round() / COORDINATE_SCALE;
        }
    }
}

fn is_valid_name(name: &str) -> bool {
    (1..=MAX_NAME_CHARACTERS).contains(&name.chars().count()) && !name.contains('\0')
}
