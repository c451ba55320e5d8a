/** WGS 84 position in degrees. */
export interface GeoPoint {
  lat: number;
  lon: number;
}

/** A segment across the track. The order of its ends does not give the direction of travel. */
export interface TimingLine {
  lat: number;
  lon: number;
  lat2: number;
  lon2: number;
}
