import Papa from 'papaparse';

import { createRecording, listSamples } from '@/utils/recording';
import { runToCompletion } from '@/utils/steps';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { parseText } from '@dev/testing/parseText';

import { decodeSampleFile, encodeSampleFile } from '../sampleFile';
import type { ExportedSession } from './exportedSession';
import { createExportFileName } from './exportFileName';
import { formatCsv } from './formatCsv';
import { formatVbo } from './formatVbo';

const SESSION: ExportedSession = {
  recording: decodeSampleFile(
    encodeSampleFile(simulateRecording({ laps: [{}], isLeaning: true, firstSampleTimeMs: 0 })),
  ),
  startedAtMs: Date.UTC(2025, 5, 14, 23, 59, 30, 123),
  trackName: 'Tor Poznań',
  vehicleName: 'Track R6',
  startLine: { lat: -33.5, lon: -70.25, lat2: -33.5001, lon2: -70.2501 },
  laps: [{ number: 1, startTimeMs: 10_025, timeMs: 60_000 }],
};

describe.each([
  ['CSV', formatCsv],
  ['VBO', formatVbo],
])('a %s export', (_name, formatSession) => {
  function reimportSession(changes: Partial<ExportedSession> = {}): ReturnType<typeof parseText> {
    return parseText(runToCompletion(formatSession({ ...SESSION, ...changes })));
  }

  it('imports to the same sample file, across midnight', () => {
    const bytes = encodeSampleFile(reimportSession().recording);

    expect(Buffer.from(bytes).equals(encodeSampleFile(SESSION.recording))).toBe(true);
  });

  it('keeps the start time, the track name and the start line', () => {
    const { startedAtMs, trackName, startLine } = SESSION;

    expect(reimportSession()).toMatchObject({
      format: 'kerbline',
      startedAtMs,
      trackName,
      startLine,
    });
  });

  it('has no column for an absent channel', () => {
    const channels = { hasLean: false, hasGForces: false, hasHdop: false };
    const recording = createRecording(listSamples(SESSION.recording), channels);

    const text = runToCompletion(formatSession({ ...SESSION, recording }));

    expect(text).not.toMatch(/lean|acc|hdop/i);
  });

  it.each(['=1+1', '@home', 'Spa, "GP"; wet', '[data]', 'Latitude'])(
    'keeps the track name %s',
    (trackName) => {
      expect(reimportSession({ trackName }).trackName).toBe(trackName);
    },
  );

  it('keeps a name with line breaks on one line', () => {
    const imported = reimportSession({
      trackName: 'Spa\r\n[data]\n1 2 3 4 5',
      vehicleName: 'R6\n[data]',
    });

    expect(imported.trackName).toBe('Spa [data] 1 2 3 4 5');
    expect(imported.recording.sampleCount).toBe(SESSION.recording.sampleCount);
  });
});

describe('formatCsv', () => {
  function listRows(changes: Partial<ExportedSession> = {}): string[][] {
    return Papa.parse<string[]>(runToCompletion(formatCsv({ ...SESSION, ...changes }))).data;
  }

  it.each(['=SUM(A1)', '+1', '-1', '@A1', '\t=1', '\n=1'])('escapes the formula %j', (name) => {
    expect(listRows({ vehicleName: name })).toContainEqual(['Vehicle', `'${name.trim()}`]);
  });

  it('gives each row its lap and lap time, to the millisecond', () => {
    const leadingCells = listRows().map((cells) => cells.slice(0, 3));

    expect(leadingCells).toContainEqual(['10.000', '0', '']);
    expect(leadingCells).toContainEqual(['10.050', '1', '0.025']);
  });

  it('gives the lap 0 to the rows after the last lap', () => {
    expect(listRows().map((cells) => cells.slice(0, 3))).toContainEqual(['70.050', '0', '']);
  });
});

describe('createExportFileName', () => {
  const startedAtMs = new Date(2025, 6, 7, 11, 31).getTime();

  it.each([
    [['Tor Poznań', 'Track R6'], '2025-07-07_1131_Tor-Poznań_Track-R6.csv'],
    [['../../etc/passwd', 'a\\b:c*?"<>|#%\n.exe'], '2025-07-07_1131_etc-passwd_a-b-c-exe.csv'],
    [['', '🏁'], '2025-07-07_1131.csv'],
    [['x'.repeat(80)], `2025-07-07_1131_${'x'.repeat(30)}.csv`],
  ])('turns %j into %s', (names, expectedName) => {
    expect(createExportFileName(startedAtMs, names, 'csv')).toBe(expectedName);
  });
});
