import { mean, range } from 'd3-array';

import { STANDARD_GRAVITY } from '@/constants/units';
import type { Recording, Sample } from '@/types/recording';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { measureMaxError } from '@dev/testing/analysisFixtures';
import { parseText } from '@dev/testing/parseText';
import { formatPosition, formatRecordingLines } from '@dev/testing/recordingFiles';

const source = simulateRecording({ laps: [{}], isLeaning: true });

function importWithColumns(
  names: string,
  getValues: (sample: Sample) => (number | string)[],
): Recording {
  const header = `Record,Time,Latitude,Longitude,KPH,${names}`;
  const text = formatRecordingLines(source, [header], (sample) =>
    [1, sample.t / 1000, formatPosition(sample), sample.speedKmh, ...getValues(sample)].join(','),
  );
  return parseText(text).recording;
}

function getMeanDifference(actual: Float32Array, expected: Float32Array): number {
  return mean(actual, (value, index) => Math.abs(value - expected[index]!))!;
}

describe('G-forces of an import', () => {
  it.each<[string, (sample: Sample) => number[]]>([
    ['as Kerbline defines them', ({ gLong, gLat }) => [gLong, gLat]],
    ['with both signs reversed', ({ gLong, gLat }) => [-gLong, -gLat]],
    ['from a device mounted sideways', ({ gLong, gLat }) => [gLat, -gLong]],
  ])('uses measured axes %s', (_mounting, getValues) => {
    const recording = importWithColumns('GForceX,GForceY', getValues);

    expect(measureMaxError(recording.gLong, source.gLong)).toBe(0);
    expect(measureMaxError(recording.gLat, source.gLat)).toBe(0);
  });

  it.each<[string, string, (sample: Sample) => number[]]>([
    ['no G columns', 'Lap', () => [0]],
    ['G columns of zeros', 'GForceX,GForceY', () => [0, 0]],
    ['axes that measure gravity', 'GForceX,GForceY', ({ gLat }) => [-0.9, 0.7 + gLat / 10]],
  ])('derives them from GPS in a file with %s', (_content, names, getValues) => {
    const recording = importWithColumns(names, getValues);

    expect(getMeanDifference(recording.gLong, source.gLong)).toBeLessThan(0.05);
    expect(getMeanDifference(recording.gLat, source.gLat)).toBeLessThan(0.05);
  });
});

describe('lateral G of a 1 Hz phone recording', () => {
  it('comes from the heading, so that scattered positions add none', () => {
    // 20 m/s on a circle of 100 m radius, clockwise, with positions 5 m off to alternate sides.
    const rows = range(40).map((timeS) => {
      const angleRad = timeS * 0.2;
      const radiusDeg = (timeS % 3 === 0 ? 105 : 95) / 111_000;
      const headingDeg = ((angleRad * 180) / Math.PI + 90) % 360;
      return [
        timeS,
        1,
        radiusDeg * Math.cos(angleRad),
        radiusDeg * Math.sin(angleRad),
        72,
        headingDeg,
      ];
    });

    const { recording } = parseText(
      ['Time,GPS_Update,Latitude,Longitude,Speed (Km/h),Heading', ...rows].join('\n'),
    );

    const expectedG = Array(36).fill(20 ** 2 / 100 / STANDARD_GRAVITY);
    expect(measureMaxError(recording.gLat.slice(2, -2), expectedG)).toBeLessThan(0.001);
  });
});

describe('lean of an import', () => {
  it.each([1, -1])('is positive in right turns when the file has the sign %d', (sign) => {
    const recording = importWithColumns('LeanAngle', ({ leanDeg }) => [sign * leanDeg]);

    expect(recording.channels.hasLean).toBe(true);
    expect(measureMaxError(recording.leanDeg, source.leanDeg)).toBe(0);
  });

  it('keeps the negative values that a spreadsheet wrote with a minus sign', () => {
    const recording = importWithColumns('LeanAngle', ({ leanDeg }) => [
      leanDeg.toFixed(2).replace('-', '\u2212'),
    ]);

    expect(measureMaxError(recording.leanDeg, source.leanDeg)).toBeLessThan(0.01);
  });

  it('refuses negative values in accounting brackets', () => {
    const importBrackets = () =>
      importWithColumns('LeanAngle', ({ leanDeg }) => [leanDeg < 0 ? '(12.5)' : leanDeg]);

    expect(importBrackets).toThrow('Invalid value "(12.5)" on line');
  });

  it('is absent when its column holds only zeros', () => {
    expect(importWithColumns('LeanAngle', () => [0]).channels.hasLean).toBe(false);
  });
});
