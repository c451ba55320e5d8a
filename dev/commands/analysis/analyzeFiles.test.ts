import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { formatLoggerLines } from '../../simulator/loggerLines';
import { EARLY_BRAKING_SCRIPT, STREAM_SCRIPTS, THREE_LAP_TIMES_MS } from '../../simulator/scripts';
import { ASHDOWN_PARK, BASE_CIRCUIT } from '../../simulator/circuits';
import { simulateRecording } from '../../simulator/simulateRecording';
import { formatRaceBoxCsv } from '../../testing/recordingFiles';
import { analyzeFiles, type AnalyzeReport } from './analyzeFiles';
import { parseAnalyzeOptions } from './analyzeOptions';

const directory = mkdtempSync(join(tmpdir(), 'kerbline-analyze-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(name: string, text: string): string {
  writeFileSync(join(directory, name), text);
  return join(directory, name);
}

async function runAnalyze(...args: string[]): Promise<AnalyzeReport> {
  return analyzeFiles(parseAnalyzeOptions(args));
}

const threeLaps = writeInput('laps.jsonl', formatLoggerLines(STREAM_SCRIPTS.threeLaps()));
const earlyBraking = writeInput(
  'early.csv',
  formatRaceBoxCsv(simulateRecording(EARLY_BRAKING_SCRIPT)),
);

describe('the analyze command', () => {
  it('times laps at the given line', async () => {
    const startLine = Object.values(BASE_CIRCUIT.startLine).join(',');

    const { sessions } = await runAnalyze(`--start-line=${startLine}`, threeLaps);

    expect(sessions[0]!.laps.map(({ timeMs }) => timeMs)).toEqual(THREE_LAP_TIMES_MS);
  });

  it('drops a malformed line', async () => {
    const recording = simulateRecording({ laps: [] });
    const damaged = writeInput('damaged.jsonl', `{"t":\n${formatLoggerLines(recording)}`);

    const { sessions } = await runAnalyze(damaged);

    expect(sessions[0]!.sampleCount).toBe(recording.sampleCount);
  });

  it('fails if the circuit does not cross the given line', async () => {
    await expect(runAnalyze('--start-line=10,10,10,10.0003', threeLaps)).rejects.toThrow(
      'laps.jsonl: its circuit does not cross --start-line',
    );
  });

  it('reads an imported format, and lists its tips', async () => {
    const { sessions } = await runAnalyze(earlyBraking);

    expect(sessions[0]!.tips).toMatchObject([{ kind: 'earlyBraking', sectorIndex: 0 }]);
  });

  it('compares laps of two files', async () => {
    const { comparison } = await runAnalyze('--compare', '1:1,0:1', threeLaps, earlyBraking);

    expect(comparison!.deltaMs.at(-1)).toBe(THREE_LAP_TIMES_MS[0]! - 60_000);
  });

  it('does not compare laps of different tracks', async () => {
    const recording = simulateRecording({ circuit: ASHDOWN_PARK, laps: [{}] });
    const otherTrack = writeInput('other.jsonl', formatLoggerLines(recording));

    await expect(runAnalyze('--compare', '0:1,1:1', threeLaps, otherTrack)).rejects.toThrow(
      'different tracks',
    );
  });

  it('lists acceleration runs', async () => {
    const launch = writeInput('launch.jsonl', formatLoggerLines(STREAM_SCRIPTS.zeroTo100()));

    const { sessions } = await runAnalyze('--accel', '0-100', launch);

    expect(sessions).toMatchObject([
      { trackId: null, accelRuns: [{ resultMs: 4200, valid: true }] },
    ]);
  });

  it('names a file that the app would refuse', async () => {
    await expect(runAnalyze(writeInput('empty.jsonl', ''))).rejects.toThrow('empty.jsonl: ');
  });

  it.each([['--start-line=1,2,3'], ['--compare=1,2'], ['--accel=0-7']])(
    'rejects %s',
    async (option) => {
      await expect(runAnalyze(option, threeLaps)).rejects.toThrow(
        `Expected ${option.split('=')[0]}`,
      );
    },
  );
});
