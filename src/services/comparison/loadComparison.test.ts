import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { simulateRecording, type RecordingScript } from '@dev/simulator/simulateRecording';
import { SessionLibrary } from '@dev/testing/SessionLibrary';
import { sum } from 'd3-array';

import { findGapSource, findKeyCorner } from '@/analysis/comparison/compareSegments';
import { findFasterSide } from '@/analysis/comparison/findFasterSide';
import { getDeltaAtDistance } from '@/analysis/trace/compareLaps';
import { getRecordOffset } from '@/formats/sampleFile';

import { loadLapCatalog } from './lapCatalog';
import { loadComparison, UnreadableLapError } from './loadComparison';

const CORNER_INDEX = 1;
const { startIndex, endIndex } = BASE_CIRCUIT.corners[CORNER_INDEX]!;
const CORNER_RANGE = {
  startM: startIndex * BASE_CIRCUIT.path.spacingM,
  endM: endIndex * BASE_CIRCUIT.path.spacingM,
};
const CORNER_LOSS: LapChange = { kind: 'timeLoss', range: CORNER_RANGE, lossMs: 400 };

/** Saves a session whose lap 1 is A and whose lap 2 is B. */
async function saveLapPair(script: RecordingScript) {
  const library = await SessionLibrary.create();
  const sessionId = await library.saveRecording(simulateRecording(script));
  const { track, options } = (await loadLapCatalog(library.context, sessionId))!;
  const pair = { a: options[0]!, b: options[1]! };
  return {
    fileStore: library.context.fileStore,
    load: () => loadComparison(library.context, track.layout, pair),
  };
}

async function compareWithStandardLap(...changes: LapChange[]) {
  return (await saveLapPair({ laps: [{}, { changes }, {}] })).load();
}

function expectWithin10Ms(actualMs: number | null | undefined, expectedMs: number): void {
  expect(Math.abs(actualMs! - expectedMs)).toBeLessThanOrEqual(10);
}

describe('with 400 ms lost in one corner', () => {
  it('has no delta before the corner and all of it after', async () => {
    const { traces } = await compareWithStandardLap(CORNER_LOSS);

    expectWithin10Ms(getDeltaAtDistance(traces.a, traces.b, CORNER_RANGE.startM - 5), 0);
    expectWithin10Ms(getDeltaAtDistance(traces.a, traces.b, CORNER_RANGE.endM + 5), 400);
  });

  it('gives the loss to that corner and its sector alone', async () => {
    const { corners, sectors } = await compareWithStandardLap(CORNER_LOSS);

    for (const { index, deltaMs } of corners)
      expectWithin10Ms(deltaMs, index === CORNER_INDEX ? 400 : 0);
    for (const { index, deltaMs } of sectors) expectWithin10Ms(deltaMs, index === 0 ? 400 : 0);
  });

  it('names the corner as the source of the gap', async () => {
    const source = findGapSource(await compareWithStandardLap(CORNER_LOSS));

    expect(source).toMatchObject({ corner: { index: CORNER_INDEX }, isMajority: true });
  });

  it('explains its sector by that corner', async () => {
    const comparison = await compareWithStandardLap(CORNER_LOSS);

    expect(findKeyCorner(comparison, comparison.sectors[0]!)?.index).toBe(CORNER_INDEX);
  });

  it('finds A faster in the corner and neither lap faster elsewhere', async () => {
    const { traces } = await compareWithStandardLap(CORNER_LOSS);
    const middleM = (CORNER_RANGE.startM + CORNER_RANGE.endM) / 2;

    expect([findFasterSide(traces, middleM), findFasterSide(traces, 700)]).toEqual(['a', null]);
  });
});

it('does not claim most of a gap that is spread over the lap for one corner', async () => {
  const range = { startM: 50, endM: 950 };

  const comparison = await compareWithStandardLap({ kind: 'timeLoss', range, lossMs: 2000 });

  expect(findGapSource(comparison)).toMatchObject({ kind: 'corner', isMajority: false });
});

it('gives the gap of a stop to its unusable range, not to a corner', async () => {
  const comparison = await compareWithStandardLap({ kind: 'stop', atM: 500, durationMs: 40_000 });

  expect(findGapSource(comparison)).toEqual({ kind: 'unusableRange' });
});

it('does not measure a corner inside a GPS gap', async () => {
  const { corners } = await compareWithStandardLap({
    kind: 'gpsGap',
    atM: CORNER_RANGE.startM,
    durationMs: 2000,
  });

  expect(corners.filter(({ deltaMs }) => deltaMs === null).map(({ index }) => index)).toEqual([
    CORNER_INDEX,
  ]);
});

it('is not detailed under 5 Hz', async () => {
  const { load } = await saveLapPair({ laps: [{}, {}], sampleRateHz: 4 });

  expect((await load()).isDetailed).toBe(false);
});

it("reads only the two laps' samples of a ten-lap session", async () => {
  const { fileStore, load } = await saveLapPair({ laps: Array(10).fill({}) });
  const readFile = jest.spyOn(fileStore, 'readFile');
  const readRange = jest.spyOn(fileStore, 'readRange');

  await load();

  // 60 s at 20 Hz, with the header and the samples beyond each crossing.
  const maxLapBytes = getRecordOffset(60 * 20 + 3);
  expect(readFile).not.toHaveBeenCalled();
  expect(sum(readRange.mock.calls, ([, , lengthBytes]) => lengthBytes)).toBeLessThanOrEqual(
    2 * maxLapBytes,
  );
});

it('names the lap whose sample file is missing', async () => {
  const { fileStore, load } = await saveLapPair({ laps: [{}, {}] });
  fileStore.files.clear();

  const error = await load().catch((reason: unknown) => reason);

  expect(error).toBeInstanceOf(UnreadableLapError);
  expect(error).toMatchObject({ side: 'a', cause: { code: 'missing' } });
});
