import type { RangeMeasurement } from '@/types/analysis';

import { findDifferences } from './findDifferences';

const CORNER: RangeMeasurement = {
  timeMs: 8000,
  entryKmh: 200,
  minKmh: 60,
  exitKmh: 120,
  brakePointM: 500,
  apexM: 620,
  pathLengthM: 300,
  maxLeanDeg: null,
  peakG: null,
};

/** Lap B loses 200 ms. */
function describeLapB(changes: Partial<RangeMeasurement>): string[] {
  return findDifferences({ a: CORNER, b: { ...CORNER, timeMs: 8200, ...changes } }).map(
    ({ kind, isGain }) => `${kind} ${isGain ? 'gain' : 'loss'}`,
  );
}

it('names an earlier brake point and a slower exit in the order driven', () => {
  expect(describeLapB({ exitKmh: 100, brakePointM: 482 })).toEqual([
    'brakePoint loss',
    'exitSpeed loss',
  ]);
});

it('counts a longer line as a loss and a later brake point as a gain', () => {
  expect(describeLapB({ pathLengthM: 304, brakePointM: 510 })).toEqual([
    'brakePoint gain',
    'pathLength loss',
  ]);
});

it('keeps the two largest differences', () => {
  expect(describeLapB({ entryKmh: 198, brakePointM: 470, minKmh: 50, exitKmh: 118 })).toEqual([
    'brakePoint loss',
    'minSpeed loss',
  ]);
});

it('prefers the differences that account for the loss', () => {
  expect(describeLapB({ brakePointM: 509, minKmh: 58, exitKmh: 117 })).toEqual([
    'minSpeed loss',
    'exitSpeed loss',
  ]);
});

it('finds no difference within the noise of GPS', () => {
  expect(describeLapB({ timeMs: 8010, brakePointM: 498, pathLengthM: 301, exitKmh: 119 })).toEqual(
    [],
  );
});

it('says nothing about braking when one lap does not brake', () => {
  expect(describeLapB({ brakePointM: null, exitKmh: 110 })).toEqual(['exitSpeed loss']);
});

it('does not repeat the entry speed as the apex speed of a flat-out corner', () => {
  const a = { ...CORNER, entryKmh: 100, minKmh: 100, brakePointM: null };

  const differences = findDifferences({ a, b: { ...a, timeMs: 8200, entryKmh: 90, minKmh: 90 } });

  expect(differences.map(({ kind }) => kind)).toEqual(['entrySpeed']);
});

it('names the average speed when every other difference opposes the loss', () => {
  expect(describeLapB({ exitKmh: 123 })).toEqual(['averageSpeed loss', 'exitSpeed gain']);
});

it('names a slightly longer line when that accounts for the loss', () => {
  // 1.2 m of 300 m is 32 ms of 8 s.
  expect(describeLapB({ timeMs: 8040, pathLengthM: 301.2 })).toEqual(['pathLength loss']);
});

it('does not explain a loss of under 30 ms with a gain', () => {
  expect(describeLapB({ timeMs: 8020, exitKmh: 123 })).toEqual([]);
});
