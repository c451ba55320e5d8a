export const MAX_RECORDING_DURATION_S = 12 * 60 * 60;
