import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { analyzeScript, createKnownTrack } from '@dev/testing/analysisFixtures';

import { getTracePointAtTime } from './interpolateTrace';

const track = createKnownTrack(BASE_CIRCUIT);

describe('a lap trace', () => {
  it.each<[string, LapChange]>([
    ['vehicleStopped', { kind: 'stop', atM: 500, durationMs: 30_000 }],
    ['offTrack', { kind: 'shortcut', range: { startM: 330, endM: 680 } }],
    ['gpsGap', { kind: 'gpsGap', atM: 480, durationMs: 3000 }],
  ])('has no measurement of the sector with a %s stretch', (reason, change) => {
    const session = analyzeScript({ laps: [{}, { changes: [change] }] }, track);

    expect(session.getTrace(2).unusableRanges.map((range) => range.reason)).toEqual([reason]);
    expect(session.laps[1]!.measurements.sectors[1]).toBeNull();
  });

  it('marks an excursion and the stop just after it as one stop', () => {
    const changes: LapChange[] = [
      { kind: 'detour', range: { startM: 5, endM: 70 }, offsetM: -20 },
      { kind: 'stop', atM: 110, durationMs: 5000 },
    ];

    const { unusableRanges } = analyzeScript({ laps: [{}, { changes }] }, track).getTrace(2);

    expect(unusableRanges).toMatchObject([
      { reason: 'vehicleStopped', endM: expect.closeTo(110, -1) },
    ]);
  });

  it('begins on the start line, also when the GPS is offset', () => {
    const trace = analyzeScript({ laps: [{}], gpsOffset: { eastM: 3, northM: 2 } }, track).getTrace(
      1,
    );

    expect(getTracePointAtTime(trace, 0)).toMatchObject({
      distanceM: 0,
      lat: expect.closeTo(BASE_CIRCUIT.origin.lat, 5),
      lon: expect.closeTo(BASE_CIRCUIT.origin.lon, 5),
    });
  });
});
