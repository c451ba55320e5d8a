import { MAX_VALID_HDOP } from '@/analysis/acceleration/RunRecorder';
import type { LoggerStatus } from '@/types/logger';
import type { Sample } from '@/types/recording';

export type GpsQuality = 'good' | 'weak' | 'none';

/** `good` is the quality that an acceleration run needs. */
export function classifyGpsQuality(sample: Sample, gpsFix: LoggerStatus['gpsFix']): GpsQuality {
  if (gpsFix === 'none' || (sample.lat === 0 && sample.lon === 0)) return 'none';
  return gpsFix === '2d' || sample.hdop > MAX_VALID_HDOP ? 'weak' : 'good';
}
