import type { Recording, Sample } from '@/types/recording';
import { listSamples } from '@/utils/recording';

const DEFAULT_BATTERY_PCT = 82;

function roundValue(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Returns the logger's sample message, with its line feed. */
export function formatSampleLine(sample: Sample, batteryPct = DEFAULT_BATTERY_PCT): string {
  const message = {
    t: sample.t,
    lat: roundValue(sample.lat, 7),
    lon: roundValue(sample.lon, 7),
    spd: roundValue(sample.speedKmh, 2),
    lean: roundValue(sample.leanDeg, 2),
    gx: roundValue(sample.gLong, 3),
    gy: roundValue(sample.gLat, 3),
    hdop: roundValue(sample.hdop, 2),
    bat: batteryPct,
  };
  return `${JSON.stringify(message)}\n`;
}

/** Returns the content of a `.jsonl` file. */
export function formatLoggerLines(recording: Recording): string {
  return listSamples(recording)
    .map((sample) => formatSampleLine(sample))
    .join('');
}
