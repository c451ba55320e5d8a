export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Brings a longitude, or the difference of two across the 180th meridian, within ±180°. */
export function wrapLongitude(degrees: number): number {
  if (degrees > 180) return degrees - 360;
  return degrees < -180 ? degrees + 360 : degrees;
}
