import { strToU8 } from 'fflate';

import { runToCompletion } from '@/utils/steps';
import { parseText } from '@dev/testing/parseText';

import { parseRecordingFile } from './parseRecordingFile';

const DEFAULT_PARTS = {
  created: '14/06/2025 at 12:00:00',
  velocity: 'velocity kmh',
  names: 'sats time lat long velocity',
  rows: [
    '012 120000.00 +03000.00000 -00480.00000 072.000',
    '012 120000.10 +03000.00108 -00480.00000 072.000',
  ],
};

function createVbo(parts: Partial<typeof DEFAULT_PARTS> = {}): string {
  const { created, velocity, names, rows } = { ...DEFAULT_PARTS, ...parts };
  return [
    `File created on ${created}`,
    `\n[header]\nsatellites\ntime\nlatitude\nlongitude\n${velocity}`,
    '\n[comments]\nVenue : Lignano',
    names && `\n[column names]\n${names}`,
    '\n[data]',
    ...rows,
  ].join('\n');
}

function createRows(times: string[]): string[] {
  return times.map((time) => `012 ${time} +03000.0 -00480.0 0`);
}

describe('VBO', () => {
  it('converts minutes with west positive to degrees with east positive', () => {
    const { recording } = parseText(createVbo());

    expect([recording.lat[0], recording.lon[0]]).toEqual([50, 8]);
  });

  it('reads the venue and the date', () => {
    expect(parseText(createVbo())).toMatchObject({
      format: 'vbo',
      trackName: 'Lignano',
      startedAtMs: Date.UTC(2025, 5, 14, 12),
    });
  });

  it('finds columns by name in any order', () => {
    const rows = ['36 -480 3000 120000.00', '36 -480 3000.00054 120000.10'];

    const { recording } = parseText(createVbo({ names: 'Velocity LNG lat Time', rows }));

    expect([recording.lon[0], recording.speedKmh[0], recording.t[1]]).toEqual([8, 36, 100]);
  });

  it('takes the column names from the header section when they have none of their own', () => {
    expect(parseText(createVbo({ names: '' })).recording.speedKmh[0]).toBe(72);
  });

  it('accepts tabs and repeated spaces between values', () => {
    const rows = DEFAULT_PARTS.rows.map((row) => ` ${row.replace(' ', '\t').replace(' ', '   ')} `);

    expect(parseText(createVbo({ rows }))).toEqual(parseText(createVbo()));
  });

  it('converts knots', () => {
    const { recording } = parseText(createVbo({ velocity: 'velocity knots' }));

    expect(recording.speedKmh[0]).toBeCloseTo(72 * 1.852, 3);
  });

  it('continues across a minute, an hour and midnight', () => {
    const rows = createRows(['225959.90', '230000.00', '235959.90', '000000.00', '000000.10']);

    const { recording } = parseText(createVbo({ rows }));

    expect([...recording.t]).toEqual([0, 100, 3_600_000, 3_600_100, 3_600_200]);
  });

  it('finds the UTC day when the header has a local date that is a day ahead', () => {
    const rows = createRows(['230000.00', '230000.10']);

    const { startedAtMs } = parseText(createVbo({ created: '15/06/2025 @ 09:00', rows }));

    expect(startedAtMs).toBe(Date.UTC(2025, 5, 14, 23));
  });

  it.each(['2025-06-14 @ 12:00:00', '20250614-120000', '14.6.2025'])(
    'reads the date %s',
    (created) => {
      expect(parseText(createVbo({ created })).startedAtMs).toBe(Date.UTC(2025, 5, 14, 12));
    },
  );

  it('has no date when the month is invalid', () => {
    expect(parseText(createVbo({ created: '06/14/2025 at 12:00' })).startedAtMs).toBeNull();
  });

  it('accepts a header that is not UTF-8', () => {
    const latin1Text = createVbo().replace('[comments]', '[laptiming]\nStart ¬ Line\n[comments]');

    const { recording } = runToCompletion(parseRecordingFile(strToU8(latin1Text, true)));

    expect(recording.sampleCount).toBe(2);
  });
});
