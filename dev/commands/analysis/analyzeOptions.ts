import { parseArgs } from 'node:util';

import { ACCELERATION_TESTS, type AccelerationTest } from '@/types/acceleration';
import type { TimingLine } from '@/types/geo';

export interface LapSelector {
  fileIndex: number;
  lapNumber: number;
}

export interface AnalyzeOptions {
  filePaths: string[];
  startLine: TimingLine | null;
  comparedLaps: [LapSelector, LapSelector] | null;
  accelerationTest: AccelerationTest | null;
}

const USAGE =
  'Usage: npm run -s analyze -- [--start-line=LAT,LON,LAT2,LON2] [--compare S:L,S:L] [--accel TEST] FILE...';

function parseStartLine(text: string): TimingLine {
  const values = text.split(',').map((value) => (value.trim() === '' ? NaN : Number(value)));
  const [lat = NaN, lon = NaN, lat2 = NaN, lon2 = NaN] = values;
  const isInRange =
    Math.max(Math.abs(lat), Math.abs(lat2)) <= 90 && Math.max(Math.abs(lon), Math.abs(lon2)) <= 180;
  if (values.length !== 4 || !isInRange || (lat === lat2 && lon === lon2)) {
    throw new Error(
      `Expected --start-line=LAT,LON,LAT2,LON2 with two distinct ends, received "${text}"`,
    );
  }
  return { lat, lon, lat2, lon2 };
}

function parseComparedLaps(text: string): [LapSelector, LapSelector] {
  const match = /^(\d+):(\d+),(\d+):(\d+)$/.exec(text);
  if (!match) throw new Error(`Expected --compare S:L,S:L, such as 0:3,1:5, received "${text}"`);
  return [
    { fileIndex: Number(match[1]), lapNumber: Number(match[2]) },
    { fileIndex: Number(match[3]), lapNumber: Number(match[4]) },
  ];
}

function parseAccelerationTest(text: string): AccelerationTest {
  const test = ACCELERATION_TESTS.find((candidate) => candidate === text);
  if (test) return test;
  throw new Error(
    `Expected --accel to be one of ${ACCELERATION_TESTS.join(', ')}, received "${text}"`,
  );
}

export function parseAnalyzeOptions(args: string[]): AnalyzeOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'start-line': { type: 'string' },
      compare: { type: 'string' },
      accel: { type: 'string' },
    },
  });
  if (positionals.length === 0) throw new Error(USAGE);
  return {
    filePaths: positionals,
    startLine: values['start-line'] === undefined ? null : parseStartLine(values['start-line']),
    comparedLaps: values.compare === undefined ? null : parseComparedLaps(values.compare),
    accelerationTest: values.accel === undefined ? null : parseAccelerationTest(values.accel),
  };
}
