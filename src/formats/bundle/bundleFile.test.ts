import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording, simulateSession } from '@dev/simulator/simulateRecording';
import { createTestBundle } from '@dev/testing/createTestBundle';
import { cropRecording } from '@dev/testing/sampleEdits';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { runToCompletion } from '@/utils/steps';

import { encodeSampleFile } from '../sampleFile';
import { BundleError } from './bundleError';
import { decodeBundle, encodeBundle } from './bundleFile';
import type { BundledLap, Manifest } from './manifestSchema';

const BUNDLE = createTestBundle(simulateRecording(THREE_LAP_SCRIPT));
const BYTES = runToCompletion(encodeBundle(BUNDLE));

function replaceEntry(name: string, bytes: Uint8Array): Uint8Array {
  return zipSync({ ...unzipSync(BYTES), [name]: bytes });
}

function editManifest(edit: (manifest: Manifest) => unknown): Uint8Array {
  const manifest: Manifest = JSON.parse(strFromU8(unzipSync(BYTES)['manifest.json']!));
  edit(manifest);
  return replaceEntry('manifest.json', strToU8(JSON.stringify(manifest)));
}

function editLaps(edit: (laps: BundledLap[]) => unknown): Uint8Array {
  const laps = structuredClone(BUNDLE.session.laps);
  edit(laps);
  return replaceEntry('session.jsonl', strToU8(laps.map((lap) => JSON.stringify(lap)).join('\n')));
}

/** Returns null when `bytes` is accepted. */
function findRefusal(bytes: Uint8Array): BundleError | null {
  try {
    runToCompletion(decodeBundle(bytes));
    return null;
  } catch (error) {
    if (error instanceof BundleError) return error;
    throw error;
  }
}

describe('encoding', () => {
  it('round-trips the track, the laps and the samples', () => {
    const { track, session } = runToCompletion(decodeBundle(BYTES));

    expect(track).toEqual(BUNDLE.track);
    expect(session.laps).toEqual(BUNDLE.session.laps);
    expect(encodeSampleFile(session.recording)).toEqual(encodeSampleFile(BUNDLE.session.recording));
  });

  it('round-trips an import that was cut at the start line', () => {
    const { recording, crossingTimesMs } = simulateSession({ laps: [{}] });
    const bundle = createTestBundle(
      cropRecording(recording, crossingTimesMs[0]!, crossingTimesMs[1]!),
    );

    const { session } = runToCompletion(decodeBundle(runToCompletion(encodeBundle(bundle))));

    expect(session.laps).toMatchObject([{ invalidReason: null }]);
  });

  it('round-trips a lap in which t wraps at 32 bits', () => {
    const recording = simulateRecording({ laps: [{}], firstSampleTimeMs: 2 ** 32 - 90_000 });
    const bytes = runToCompletion(encodeBundle(createTestBundle(recording)));

    const { session } = runToCompletion(decodeBundle(bytes));

    expect(session.laps).toMatchObject([{ invalidReason: null }]);
  });

  it("leaves out the sender's note and ids", () => {
    const privateFields = { note: 'private note', id: 'private id', vehicleId: 'private vehicle' };
    const laps = BUNDLE.session.laps.map((lap) => ({ ...lap, ...privateFields }));
    const session = { ...BUNDLE.session, ...privateFields, laps };

    const entries = unzipSync(runToCompletion(encodeBundle({ ...BUNDLE, session })));

    expect(Object.keys(entries)).toEqual(['manifest.json', 'session.jsonl', 'session.kbls']);
    expect(strFromU8(entries['session.jsonl']!)).not.toContain('private');
    expect(strFromU8(entries['manifest.json']!)).not.toContain('private');
  });

  it('yields at least once per 16 KiB of samples', () => {
    const sampleBytes = BUNDLE.session.recording.sampleCount * 22;

    expect([...encodeBundle(BUNDLE)].length).toBeGreaterThan(sampleBytes / 16_384);
  });
});

describe('an untrusted archive', () => {
  it('is refused when it is truncated anywhere', () => {
    const property = fc.property(fc.nat(BYTES.length - 1), (length) => {
      expect(findRefusal(BYTES.subarray(0, length))?.code).toBe('bundleDamaged');
    });

    fc.assert(property, { seed: 1 });
  });

  it('is refused, or unchanged in content, when any byte is altered', () => {
    const indexInHeaders = fc.integer({ min: BYTES.length - 150, max: BYTES.length - 1 });
    const index = fc.oneof(fc.nat(BYTES.length - 1), indexInHeaders);
    const property = fc.property(index, fc.integer({ min: 1, max: 255 }), (byteIndex, mask) => {
      const bytes = BYTES.map((byte, position) => (position === byteIndex ? byte ^ mask : byte));
      if (findRefusal(bytes)) return;
      expect(runToCompletion(decodeBundle(bytes)).session.laps).toEqual(BUNDLE.session.laps);
    });

    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('is refused before unpacking when its manifest is over 1 MiB', () => {
    const steps = decodeBundle(replaceEntry('manifest.json', new Uint8Array(1024 * 1024 + 1)));

    expect(() => steps.next()).toThrow(expect.objectContaining({ code: 'bundleTooLarge' }));
  });

  it('is refused at the first chunk when a zip bomb declares a small size', () => {
    const bomb = Buffer.from(zipSync({ 'manifest.json': new Uint8Array(32 * 1024 * 1024) }));
    const directoryOffset = bomb.readUInt32LE(bomb.length - 6);
    bomb.writeUInt32LE(1000, directoryOffset + 24);

    expect(() => decodeBundle(bomb).next()).toThrow('manifest.json exceeds its declared size');
  });

  it('is recognised as newer whatever else its manifest holds', () => {
    const bytes = replaceEntry('manifest.json', strToU8('{"version":2,"sessions":[]}'));

    expect(findRefusal(bytes)?.code).toBe('bundleNewerVersion');
  });

  it('is recognised as newer by its sample file', () => {
    const sampleFile = encodeSampleFile(BUNDLE.session.recording).fill(2, 4, 5);

    expect(findRefusal(replaceEntry('session.kbls', sampleFile))?.code).toBe('bundleNewerVersion');
  });

  it.each([
    ['a manifest that is not JSON', 'manifest.json', strToU8('{')],
    ['a lap that is not JSON', 'session.jsonl', strToU8('{')],
    ['a sample file without a header', 'session.kbls', strToU8('samples')],
    ['no samples', 'session.kbls', encodeSampleFile(BUNDLE.session.recording).subarray(0, 8)],
  ])('is refused for %s', (_fault, name, bytes) => {
    expect(findRefusal(replaceEntry(name, bytes))?.code).toBe('bundleDamaged');
  });

  it.each<[string, (manifest: Manifest) => unknown]>([
    ['startedAtMs', ({ session }) => (session.startedAtMs = 1e20)],
    ['one value per sector', ({ track }) => track!.layout.sectorBoundariesM.pop()],
    ['must ascend', ({ track }) => track!.layout.sectorBoundariesM.reverse()],
    ['referencePath measures', ({ track }) => (track!.layout.lengthM *= 50)],
    ['corners must lie', ({ track }) => (track!.layout.corners[0]!.endM = 1e12)],
    ['must be near referencePath', ({ track }) => (track!.layout.centroid.lat += 1)],
    ['Laps require a track', (manifest) => (manifest.track = null)],
    ['no reference-1.kbls', ({ references, session }) => references.push(session)],
  ])('is refused with "%s" when its manifest contradicts that', (message, edit) => {
    expect(findRefusal(editManifest(edit))).toMatchObject({
      code: 'bundleDamaged',
      message: expect.stringContaining(message),
    });
  });

  it.each<[string, (laps: BundledLap[]) => unknown]>([
    ['timeMs', (laps) => (laps[0]!.timeMs = -1)],
    ['spans samples', (laps) => (laps[2]!.endIndex = 1e9)],
    ['its samples span', (laps) => (laps[0]!.endIndex -= 100)],
    ['order driven', (laps) => laps.reverse()],
    ['sum to timeMs', (laps) => laps[0]!.sectorTimesMs[0]!++],
    ['one value per sector', (laps) => laps[0]!.measurements.corners.pop()],
  ])('is refused with "%s" when its laps contradict that', (message, edit) => {
    expect(findRefusal(editLaps(edit))).toMatchObject({
      code: 'bundleDamaged',
      message: expect.stringContaining(message),
    });
  });

  it('is refused when its samples are from another location', () => {
    const { recording } = BUNDLE.session;
    const sampleFile = encodeSampleFile({ ...recording, lat: recording.lat.map((lat) => lat + 1) });

    expect(findRefusal(replaceEntry('session.kbls', sampleFile))?.message).toContain(
      'No sample is near the track',
    );
  });
});
