import { ZERO_TO_100_SCRIPT } from '@dev/simulator/scripts';
import { simulateAcceleration } from '@dev/simulator/simulateAcceleration';

import type { AccelerationPhase, AccelerationTest } from '@/types/acceleration';
import { listSamples } from '@/utils/recording';

import { AccelerationDetector } from './AccelerationDetector';

/** Returns the first `count` phases, each with the `t` at which it began. */
function listPhases(
  test: AccelerationTest,
  count: number,
  hdop = 1,
): [AccelerationPhase, number][] {
  const detector = new AccelerationDetector(test);
  const phases: [AccelerationPhase, number][] = [];
  for (const sample of listSamples(simulateAcceleration({ ...ZERO_TO_100_SCRIPT, hdop }))) {
    detector.addSample(sample);
    if (phases.at(-1)?.[0] !== detector.phase) phases.push([detector.phase, sample.t]);
  }
  return phases.slice(0, count);
}

describe('AccelerationDetector', () => {
  it('arms after 1 s at rest, runs from the first sample above 2 km/h, then waits for a stop', () => {
    expect(listPhases('0-100', 4)).toEqual([
      ['waiting', 0],
      ['armed', 1000],
      ['running', 3150],
      ['waiting', 7250],
    ]);
  });

  it('keeps 100–200 armed until the speed passes 100 km/h', () => {
    expect(listPhases('100-200', 2)).toEqual([
      ['armed', 0],
      ['running', 7250],
    ]);
  });

  it('reports weak GPS instead of armed', () => {
    expect(listPhases('0-100', 2, 2.5).map(([phase]) => phase)).toEqual(['weakGps', 'running']);
  });
});
