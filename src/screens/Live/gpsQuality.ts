import { MAX_VALID_HDOP } from '@/analysis/acceleration/RunRecorder';
import type { LoggerStatus } from '@/types/logger';
import type { Sample } from '@/types/recording';

export type GpsQuality = 'good' | 'fair' | 'poor' | 'none';

/** Real recordings time laps accurately up to this value. */
const MAX_FAIR_HDOP = 5;

/** `good` is the quality that an acceleration run needs. */
export function classifyGpsQuality(sample: Sample, gpsFix: LoggerStatus['gpsFix']): GpsQuality {
  if (gpsFix === 'none' || (sample.lat === 0 && sample.lon === 0)) return 'none';
  if (gpsFix === '2d' || sample.hdop > MAX_FAIR_HDOP) return 'poor';
  return sample.hdop > MAX_VALID_HDOP ? 'fair' : 'good';
}
