import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { SAMPLE_RECORD_BYTES } from '@/formats/sampleFile';

import { findSampleFileFault, readLapTrace, readSessionRecording } from './sampleFiles';

let library: SessionLibrary;

beforeEach(async () => {
  library = await SessionLibrary.create();
});

it("reads a lap's trace from that lap's bytes only", async () => {
  const sessionId = await library.saveLaps([{}, {}, {}]);
  const { session, laps, track } = await library.getScoring(sessionId);
  const readFile = jest.spyOn(library.context.fileStore, 'readFile');
  const readRange = jest.spyOn(library.context.fileStore, 'readRange');

  const trace = await readLapTrace(library.context, session, laps[1]!, track!.layout);

  expect(trace.timeMs).toBeCloseTo(60_000, -1);
  expect(readFile).not.toHaveBeenCalled();
  // 60 s at 20 Hz, and a sample outside each crossing.
  expect(readRange.mock.lastCall?.[2]).toBeLessThanOrEqual(1203 * SAMPLE_RECORD_BYTES);
});

describe.each([
  { fault: 'absent', code: 'missing', damageBytes: () => null },
  { fault: 'truncated', code: 'damaged', damageBytes: (bytes: Uint8Array) => bytes.slice(0, 500) },
  { fault: 'zeroed', code: 'damaged', damageBytes: (bytes: Uint8Array) => bytes.fill(0) },
])('when a sample file is $fault', ({ code, damageBytes }) => {
  let damagedId: string;
  let soundId: string;

  beforeEach(async () => {
    damagedId = await library.saveLaps([{}]);
    soundId = await library.saveLaps([{ lapTimeMs: 61_000 }]);
    const { fileStore } = library.context;
    const path = await library.getFilePath(damagedId);
    const bytes = damageBytes(await fileStore.readFile(path));
    await (bytes ? fileStore.writeFile(path, bytes) : fileStore.deleteFile(path));
  });

  it(`reports its session as ${code}`, async () => {
    const { session } = await library.getScoring(damagedId);

    expect(await findSampleFileFault(library.context, session)).toBe(code);
    await expect(readSessionRecording(library.context, session)).rejects.toMatchObject({ code });
  });

  it('still reads and scores another session', async () => {
    const { session, referenceLap } = await library.getScoring(soundId);

    expect(await findSampleFileFault(library.context, session)).toBeNull();
    expect(referenceLap?.sessionId).toBe(damagedId);
  });
});
