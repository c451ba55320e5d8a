/** At or below this speed a vehicle counts as stationary, and GPS heading is mostly noise. */
export const STATIONARY_SPEED_KMH = 5;
/** A shorter period at stationary speed is not a stop. */
export const MIN_STOP_DURATION_MS = 500;
