import { SERVER_BUILD_TIMEOUT_MS } from '@dev/backend/cargo';
import { startTestBackend, type TestBackend } from '@dev/backend/startTestBackend';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { SharingHarness } from '@dev/testing/SharingHarness';

import { downloadMedia } from '@/api/transfer';

import { getBundlePath } from './outbox';

const CHUNK_BYTES = 256 * 1024;
/** Its bundle takes two upload requests. */
const RECORDING = simulateRecording({ laps: Array.from({ length: 50 }, () => ({})) });

let backend: TestBackend;
let sender: SharingHarness;
let recipient: SharingHarness;

beforeAll(async () => {
  backend = await startTestBackend();
  sender = await SharingHarness.create(backend, 'sender');
  recipient = await SharingHarness.create(backend, 'recipient');
}, SERVER_BUILD_TIMEOUT_MS);

afterAll(async () => {
  sender?.runtime.dispose();
  recipient?.runtime.dispose();
  await backend?.stop();
});

/** Kills the server before the second chunk. Returns the offsets at which the upload reads. */
function killServerDuringUpload(): number[] {
  const { fileStore } = sender.context;
  const readRange = fileStore.readRange.bind(fileStore);
  const offsetsBytes: number[] = [];
  jest.spyOn(fileStore, 'readRange').mockImplementation(async (path, offsetBytes, lengthBytes) => {
    if (path.startsWith('outbox/')) offsetsBytes.push(offsetBytes);
    if (offsetsBytes.length === 2) await backend.killServer();
    return readRange(path, offsetBytes, lengthBytes);
  });
  return offsetsBytes;
}

it('resumes an upload by itself after a server restart, and delivers identical bytes', async () => {
  const sessionId = await sender.saveRecording(RECORDING);
  const offsetsBytes = killServerDuringUpload();
  await sender.runtime.sendQueue.sendSession(sessionId, 'recipient');
  await sender.takeEvent('sendFailed');
  const [send] = await sender.listPendingSends();
  const expectedBytes = await sender.context.fileStore.readFile(getBundlePath(send!.bundle!));

  await backend.restartServer();
  await sender.takeEvent('sendDelivered');

  const [item] = await recipient.fetchInboxItems();
  const bytes = await downloadMedia(
    recipient.runtime.accounts.requireAuthorization().client,
    item!,
  );
  expect(offsetsBytes.slice(0, 3)).toEqual([0, CHUNK_BYTES, CHUNK_BYTES]);
  expect(Buffer.compare(bytes, expectedBytes)).toBe(0);
});
