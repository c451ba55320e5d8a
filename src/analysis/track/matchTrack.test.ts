import { reverseCircuit } from '@dev/simulator/circuit';
import { ASHDOWN_PARK } from '@dev/simulator/circuits';
import { createRectangle } from '@dev/simulator/fieldCircuits';
import { createStandardLaps } from '@dev/simulator/scripts';
import { analyzeScript, createKnownTrack } from '@dev/testing/analysisFixtures';

import { moveStartLine } from './editLayout';
import { isSameCircuit } from './matchTrack';

const clockwise = { ...createRectangle(300, 217), name: 'clockwise' };
const anticlockwise = { ...reverseCircuit(clockwise), name: 'anticlockwise' };
const short = { ...createRectangle(300, 67), name: '700 m' };
const circuits = [clockwise, anticlockwise, short];
const tracks = circuits.map((circuit) => createKnownTrack(circuit));
const clockwiseTrack = tracks[0]!;
const laps = createStandardLaps(2);

describe('track matching', () => {
  it.each(circuits)('tells the $name layout from others with the same line', (circuit) => {
    expect(analyzeScript({ circuit, laps }, ...tracks).matchedTrackId).toBe(circuit.name);
  });

  it.each(circuits)('makes the $name layout a new track beside the others', (circuit) => {
    const otherTracks = tracks.filter(({ id }) => id !== circuit.name);

    const session = analyzeScript({ circuit, laps }, ...otherTracks);

    expect(session.matchedTrackId).toBeNull();
    expect(Math.abs(session.layout!.lengthM - circuit.lengthM)).toBeLessThan(1);
  });

  it('does not match a track elsewhere', () => {
    expect(analyzeScript({ circuit: ASHDOWN_PARK, laps }, ...tracks).matchedTrackId).toBeNull();
  });

  it('matches a session whose only lap has a stop', () => {
    const stoppedLap = { changes: [{ kind: 'stop', atM: 500, durationMs: 5000 } as const] };

    const session = analyzeScript({ circuit: clockwise, laps: [stoppedLap] }, ...tracks);

    expect(session.matchedTrackId).toBe(clockwise.name);
  });

  it('measures the GPS offset of a later session', () => {
    const script = { circuit: clockwise, laps, gpsOffset: { eastM: -4, northM: 7 } };

    const { gpsOffset } = analyzeScript(script, clockwiseTrack);

    expect(gpsOffset).toEqual({ eastM: expect.closeTo(-4, 1), northM: expect.closeTo(7, 1) });
  });
});

describe('isSameCircuit', () => {
  it('holds wherever the start line is', () => {
    expect(isSameCircuit(clockwiseTrack.layout, moveStartLine(clockwiseTrack.layout, 400))).toBe(
      true,
    );
  });

  it.each(tracks.slice(1))('fails for the $id layout', ({ layout }) => {
    expect(isSameCircuit(clockwiseTrack.layout, layout)).toBe(false);
  });
});
