export const KMH_PER_METRE_PER_SECOND = 3.6;
export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;
export const KMH_PER_MPH = METRES_PER_MILE / 1000;
export const KILOGRAMS_PER_POUND = 0.45359237;
/** In m/s². */
export const STANDARD_GRAVITY = 9.80665;
