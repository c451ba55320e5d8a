import type { LinkHandlers, LoggerTransport } from '@/adapters/loggerTransport';

import { encodeJsonLine } from './lineCodec';
import { LoggerClient } from './LoggerClient';

let client: LoggerClient;
let link: LinkHandlers;
const writeBytes = jest.fn<Promise<void>, [Uint8Array]>();

function receiveMessage(message: object): void {
  link.onData(encodeJsonLine(message));
}

beforeEach(async () => {
  jest.useFakeTimers();
  writeBytes.mockReset().mockResolvedValue();
  const transport: Pick<LoggerTransport, 'connect'> = {
    async connect(_deviceId, handlers) {
      link = handlers;
      return { writeBytes, disconnect: async () => undefined };
    },
  };
  client = new LoggerClient({ onMessage: jest.fn(), onDisconnect: jest.fn() });
  await client.connect(transport, 'device');
});

afterEach(() => jest.useRealTimers());

describe('LoggerClient', () => {
  it('writes a request as one JSON line', () => {
    void client.sendRequest('startSync', { sid: 3, fromSeq: 41 });

    expect(Buffer.from(writeBytes.mock.calls[0]![0]).toString()).toBe(
      '{"requestId":1,"command":"startSync","sid":3,"fromSeq":41}\n',
    );
  });

  it('matches replies that arrive out of order by requestId', async () => {
    const first = client.sendRequest('writeFirmwareChunk', { offsetBytes: 0, payload: '' });
    const second = client.sendRequest('writeFirmwareChunk', { offsetBytes: 0, payload: '' });

    receiveMessage({ requestId: 2, offsetBytes: 20 });
    receiveMessage({ requestId: 1, offsetBytes: 10 });

    expect([await first, await second]).toEqual([{ offsetBytes: 10 }, { offsetBytes: 20 }]);
  });

  it('answers getStatus with a status that has no requestId', async () => {
    const reply = client.sendRequest('getStatus', {});

    receiveMessage({ serial: 'KL-1', fw: '1.0.0', bat: 50, fix: '3d', sats: 9, storePct: 7 });

    expect((await reply).serial).toBe('KL-1');
  });

  it('keeps the valid entries of a page that has a malformed one', async () => {
    const reply = client.sendRequest('listSessions', { afterSid: 0 });

    const entry = { sid: 2, sizeBytes: 30, chunkSizeBytes: 3072, crc32: 5 };
    receiveMessage({ requestId: 1, sessions: [{ sid: 1 }, entry] });

    expect((await reply).sessions).toEqual([null, expect.objectContaining(entry)]);
  });

  it('rejects a refused request with its errorCode', async () => {
    const reply = client.sendRequest('stopRecording', {});

    receiveMessage({ requestId: 1, errorCode: 'moving' });

    await expect(reply).rejects.toMatchObject({ code: 'refused', errorCode: 'moving' });
  });

  it('rejects a reply that does not match its schema', async () => {
    const reply = client.sendRequest('listSessions', { afterSid: 0 });

    receiveMessage({ requestId: 1, sessions: 'none' });

    await expect(reply).rejects.toMatchObject({ code: 'invalidReply' });
  });

  it('rejects a request without a reply after 5 s', async () => {
    const reply = client.sendRequest('getStatus', {});

    jest.advanceTimersByTime(5000);

    await expect(reply).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects a pending request when the link drops', async () => {
    const reply = client.sendRequest('getStatus', {});

    link.onDisconnect();

    await expect(reply).rejects.toMatchObject({ code: 'disconnected' });
  });

  it('rejects a request whose write fails', async () => {
    writeBytes.mockRejectedValue(new Error('GATT error 133'));

    await expect(client.sendRequest('getStatus', {})).rejects.toMatchObject({
      code: 'writeFailed',
    });
  });
});
