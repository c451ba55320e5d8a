/** `gLong` is positive under acceleration; `gLat` and `leanDeg` are positive in right turns. */
export interface Sample {
  /** Milliseconds since the logger's boot. */
  t: number;
  lat: number;
  lon: number;
  speedKmh: number;
  leanDeg: number;
  gLong: number;
  gLat: number;
  hdop: number;
}

/** The optional channels that the source measured. An absent channel holds zeros. */
export interface ChannelPresence {
  hasLean: boolean;
  hasGForces: boolean;
  hasHdop: boolean;
}

/** Samples as one typed array per channel, each of length `sampleCount`. */
export interface Recording {
  sampleCount: number;
  channels: ChannelPresence;
  t: Uint32Array;
  lat: Float64Array;
  lon: Float64Array;
  speedKmh: Float32Array;
  leanDeg: Float32Array;
  gLong: Float32Array;
  gLat: Float32Array;
  hdop: Float32Array;
}

/** The channels that a chart or a coloured path can show. */
export type MetricChannel = 'speedKmh' | 'leanDeg' | 'gLong' | 'gLat';
